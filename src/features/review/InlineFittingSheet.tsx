import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { withItem, withoutId } from '@/core/collections';
import { FITTING_LABELS, ROLE_LABELS } from '@/core/model/labels';
import type { Project, ProjectEdit } from '@/core/model/project';
import { INLINE_KINDS, ROLES, type InlineFitting } from '@/core/model/route';
import { routeById, updateRoute } from '@/core/project/routeEdits';
import { seatFittings } from '@/core/takeoff/inlineFittings';
import type { RouteTakeoff } from '@/core/takeoff/routeTakeoff';
import { seatText } from '@/core/takeoff/text';
import { useEditProject } from '@/features/projects/useEditProject';
import { useDevices } from '@/features/shell/services';
import { SitePreview } from '@/features/viewer/SitePreview';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { LengthField } from '@/ui/length/LengthField';
import { useLengths } from '@/ui/length/useLengths';
import { Panel } from '@/ui/Panel';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useSchemaForm } from '@/ui/useSchemaForm';

import { inlineFittingSchema, suggestedDistance } from './inlineFittingForm';

interface Props {
  project: Project;
  takeoff: RouteTakeoff;
  /** Null adds one. */
  fitting: InlineFitting | null;
  onClose: () => void;
}

function editFittings(routeId: string, change: (fittings: InlineFitting[]) => InlineFitting[]): ProjectEdit {
  return (project) =>
    updateRoute(project, routeId, { inlineFittings: change(routeById(project, routeId).inlineFittings) });
}

export function InlineFittingSheet({ project, takeoff: { route, run }, fitting, onClose }: Props): ReactNode {
  const { newId } = useDevices();
  const { unit, draft } = useLengths();
  const editProject = useEditProject(project);
  const [id] = useState(() => fitting?.id ?? newId());
  const others = useMemo(() => withoutId(route.inlineFittings, id), [route, id]);
  const schema = useMemo(() => inlineFittingSchema(run, others, unit), [run, others, unit]);
  const { control, formState, handleSubmit, setValue } = useSchemaForm(schema, {
    id,
    kind: fitting?.kind ?? 'VALVE',
    // It has no default, since a wrong one shifts two cuts unseen.
    layingLengthIn: draft(fitting?.layingLengthIn ?? null, 'fine'),
    from: fitting?.from ?? 'start',
    distanceIn: draft(fitting?.distanceIn ?? suggestedDistance(run, others, 'start', unit)),
  });
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: from } = useController({ control, name: 'from' });

  const typed = useWatch({ control });
  const preview = useMemo(() => {
    const { success, output } = v.safeParse(schema, typed);
    if (!success) return { project, seat: null };
    const withDraft = editFittings(route.id, (fittings) => withItem(fittings, output));
    return { project: withDraft(project), seat: seatFittings(run, [output]).seats[0] };
  }, [schema, typed, project, route, run]);

  async function commit(...edit: Parameters<typeof editProject>): Promise<void> {
    if (await editProject(...edit)) onClose();
  }
  const save = handleSubmit((entered) => commit(editFittings(route.id, (fittings) => withItem(fittings, entered))));
  const remove = (): Promise<void> =>
    commit(
      editFittings(route.id, (fittings) => withoutId(fittings, id)),
      { undoMessage: 'Fitting removed.' },
    );
  const suggest = (): void =>
    setValue('distanceIn', draft(suggestedDistance(run, others, from.value, unit)), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <Sheet
      title="Valve or union"
      subtitle={route.name}
      picture={<SitePreview project={preview.project} routeId={route.id} />}
      pictureHeight={160}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {fitting && <Button variant="danger" label="Remove" onPress={remove} />}
          <Button grow variant="primary" label="Save" onPress={save} />
        </>
      }
    >
      <Panel>
        <Choice
          label="Fitting"
          options={INLINE_KINDS}
          labelOf={(option) => FITTING_LABELS[option]}
          value={kind.value}
          onChange={kind.onChange}
        />
        <LengthField
          control={control}
          name="layingLengthIn"
          label="Laying length"
          autoFocus={!fitting}
          hint="Between the two pipe ends inside it: its whole length, with any adapters, less both sockets."
        />
      </Panel>
      <Panel>
        <Choice
          label="Measured from"
          options={ROLES}
          labelOf={(option) => ROLE_LABELS[option]}
          value={from.value}
          onChange={from.onChange}
        />
        <LengthField
          control={control}
          name="distanceIn"
          label="Distance to its center"
          hint="Along the pipe’s center line, around any elbows."
          onSubmit={save}
        />
        {preview.seat && <Text variant="strong">{seatText(preview.seat, unit)}</Text>}
        <Button icon={LocateFixed} label="Suggest a place" onPress={suggest} />
      </Panel>
    </Sheet>
  );
}
