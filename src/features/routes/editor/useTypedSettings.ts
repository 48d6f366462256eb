import { dequal } from 'dequal';
import { useEffect, useRef, useState } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import * as v from 'valibot';

import { pipeTypeLabel } from '@/core/model/labels';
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
  chooseHub: (role: Role, kind: Typed[Role]['hub']['kind']) => void;
  /** A male end has no hub. One that was fully entered waits in the form, for a return to female in the same pipe. */
  followConnection: (role: Role) => void;
}

/** The route's typed fields. Choices are saved as they are tapped; these are saved when editing ends. */
export function useTypedSettings({ project, route }: RouteProps): TypedSettings {
  const { draft } = useLengths();
  const editProject = useEditProject(project);
  const [saved, setSaved] = useState((): Typed => {
    const typedEnd = ({ straightIn, hub }: RouteNode): Typed[Role] => ({
      straightIn: draft(straightIn || null),
      hub: {
        kind: hub?.kind ?? NO_HUB,
        layingLengthIn: draft(hub?.layingLengthIn ?? null, 'fine'),
      } as Typed[Role]['hub'],
    });
    return {
      name: route.name,
      clearanceIn: draft(route.clearanceIn),
      start: typedEnd(route.start),
      end: typedEnd(route.end),
    };
  });
  const { control, trigger, getValues, setValue, subscribe, clearErrors } = useSchemaForm(TypedSettingsSchema, saved);
  const hubPipes = useRef({ start: '', end: '' });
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

  function chooseHub(role: Role, kind: Typed[Role]['hub']['kind']): void {
    if (kind === getValues(`${role}.hub.kind`)) return;
    setValue(`${role}.hub.kind`, kind);
    // Another fitting lays another length.
    setValue(`${role}.hub.layingLengthIn`, draft(null));
    if (kind === NO_HUB) void save();
  }

  function followConnection(role: Role): void {
    if (route[role].hub) hubPipes.current[role] = pipeTypeLabel(route.layingLengthsFor ?? route);
    const isStillGood =
      hubPipes.current[role] === pipeTypeLabel(route) && v.is(EndSchema.entries.hub, getValues(`${role}.hub`));
    if (isStillGood) void save();
    else chooseHub(role, NO_HUB);
  }

  // An error goes as soon as its field is retyped. Waiting for the blur would move the page under the next tap.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => type === 'change' && clearErrors(name as FieldPath<Typed>),
      }),
    [subscribe, clearErrors],
  );

  return { control, isUnsaved, save, chooseHub, followConnection };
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
