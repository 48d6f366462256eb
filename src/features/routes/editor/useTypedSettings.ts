import { dequal } from 'dequal';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import * as v from 'valibot';

import { MAX_CLEARANCE_IN, MAX_END_STRAIGHT_IN, MAX_LAYING_LENGTH_IN } from '@/core/model/limits';
import { NameSchema } from '@/core/model/primitives';
import type { Project } from '@/core/model/project';
import { HUB_KINDS, ROLES, type Role, type RouteNode } from '@/core/model/route';
import { updateNode, updateRoute } from '@/core/project/routeEdits';
import { useEditProject } from '@/features/projects/useEditProject';
import type { RouteProps } from '@/features/projects/withProject';
import { lengthSchema, optionalLengthSchema } from '@/ui/length/draft';
import { useLengths } from '@/ui/length/useLengths';
import { useSchemaForm } from '@/ui/useSchemaForm';

export const NO_HUB = 'NONE';

const EndSchema = v.object({
  straightIn: optionalLengthSchema({ min: 0, max: MAX_END_STRAIGHT_IN }),
  hub: v.variant('kind', [
    v.object({ kind: v.literal(NO_HUB) }),
    v.object({ kind: v.picklist(HUB_KINDS), layingLengthIn: lengthSchema({ min: 0, max: MAX_LAYING_LENGTH_IN }) }),
  ]),
});

const TypedSettingsSchema = v.object({
  name: NameSchema,
  clearanceIn: lengthSchema({ min: 0, max: MAX_CLEARANCE_IN }),
  start: EndSchema,
  end: EndSchema,
});

type Typed = v.InferInput<typeof TypedSettingsSchema>;
type Checked = v.InferOutput<typeof TypedSettingsSchema>;

export interface TypedSettings {
  control: Control<Typed, unknown, Checked>;
  isUnsaved: boolean;
  /** Resolves to the project as saved, or to null where a field has an error or the save failed. */
  save: () => Promise<Project | null>;
  clearHub: (role: Role) => void;
}

/** The route's typed fields. Choices are saved as they are tapped; these are saved when editing ends. */
export function useTypedSettings({ project, route }: RouteProps): TypedSettings {
  const { draft } = useLengths();
  const editProject = useEditProject(project);
  const [saved, setSaved] = useState((): Typed => {
    const typedEnd = ({ straightIn, hub }: RouteNode): Typed[Role] => ({
      straightIn: draft(straightIn || null),
      hub: { kind: hub?.kind ?? NO_HUB, layingLengthIn: draft(hub?.layingLengthIn ?? null) } as Typed[Role]['hub'],
    });
    return {
      name: route.name,
      clearanceIn: draft(route.clearanceIn),
      start: typedEnd(route.start),
      end: typedEnd(route.end),
    };
  });
  const { control, trigger, getValues, setValue } = useSchemaForm(TypedSettingsSchema, saved);
  const isUnsaved = !dequal(useWatch({ control }), saved);

  async function save(): Promise<Project | null> {
    const typed = structuredClone(getValues());
    const checked = v.safeParse(TypedSettingsSchema, typed);
    void trigger();
    if (!checked.success) return null;
    const stored = await editProject((current) => withSettings(current, route.id, checked.output));
    if (stored) setSaved(typed);
    return stored;
  }

  function clearHub(role: Role): void {
    setValue(`${role}.hub.kind`, NO_HUB);
    void save();
  }

  return { control, isUnsaved, save, clearHub };
}

function withSettings(project: Project, routeId: string, { name, clearanceIn, ...ends }: Checked): Project {
  return ROLES.reduce(
    (edited, role) => {
      const { straightIn, hub } = ends[role];
      return updateNode(edited, routeId, role, { straightIn: straightIn ?? 0, hub: hub.kind === NO_HUB ? null : hub });
    },
    updateRoute(project, routeId, { name, clearanceIn }),
  );
}
