import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { withItem } from '@/core/collections';
import type { Box } from '@/core/geometry/box';
import { OBSTACLE_KIND_LABELS } from '@/core/model/labels';
import { OBSTACLE_KINDS, type Obstacle, type ObstacleKind } from '@/core/model/site';
import { freeName } from '@/core/project/names';
import { throughWall } from '@/core/project/openings';
import { deleteObstacle, saveObstacle } from '@/core/project/siteEdits';
import { useEditProject } from '@/features/projects/useEditProject';
import type { ProjectProps } from '@/features/projects/withProject';
import { MissingScreen } from '@/features/shell/MissingScreen';
import { NEW_OBSTACLE, projectPath } from '@/features/shell/paths';
import { useDevices } from '@/features/shell/services';
import { SitePreview } from '@/features/viewer/SitePreview';
import { IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { FormScreen } from '@/ui/FormScreen';
import { pointDraft, pointOf } from '@/ui/length/pointDraft';
import { useLengths } from '@/ui/length/useLengths';
import { Panel } from '@/ui/Panel';
import { FormTextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/useSchemaForm';

import { BoxSection } from './BoxSection';
import { boxErrors, boxOf, ObstacleFormSchema, type TypedObstacle } from './obstacleForm';
import { OpeningsSection } from './OpeningsSection';

export function ObstacleScreen({ project }: ProjectProps): ReactNode {
  const { obstacleId } = useLocalSearchParams<{ obstacleId: string }>();
  const [existing] = useState(() =>
    project.obstacles.find(({ id, sourceRouteId }) => id === obstacleId && !sourceRouteId),
  );
  if (!existing && obstacleId !== NEW_OBSTACLE) return <MissingScreen what="obstacle" projectId={project.id} />;
  return <ObstacleEditor project={project} existing={existing} />;
}

function ObstacleEditor({ project, existing }: ProjectProps & { existing?: Obstacle }): ReactNode {
  const { newId } = useDevices();
  const { unit } = useLengths();
  const editProject = useEditProject(project);
  const [id] = useState(() => existing?.id ?? newId());
  const [isDone, setDone] = useState(false);
  const nameFor = (kind: ObstacleKind): string => freeName(OBSTACLE_KIND_LABELS[kind], project.obstacles);
  const form = useSchemaForm(ObstacleFormSchema, {
    name: existing?.name ?? nameFor('EQUIPMENT'),
    kind: existing?.kind ?? 'EQUIPMENT',
    entry: 'CORNERS',
    min: pointDraft(existing?.box.min ?? null, unit),
    extent: pointDraft(existing?.box.max ?? null, unit),
    openings: existing?.openings ?? [],
  });
  const { control, handleSubmit, getValues, setValue, formState } = form;
  const { kind, openings, box } = useWatch({
    control,
    compute: (typed) => ({ kind: typed.kind, openings: typed.openings, box: typedBox(typed) }),
  });
  const name = useWatch({ control, name: 'name' });
  const draft = useMemo(() => box && obstacleOf({ id, name, kind, box, openings }), [id, name, kind, box, openings]);
  const preview = useMemo(
    () => (draft ? { ...project, obstacles: withItem(project.obstacles, draft) } : project),
    [project, draft],
  );

  const save = handleSubmit(async (fields) => {
    const obstacle = obstacleOf({ ...fields, id, box: boxOf(fields) });
    setDone(Boolean(await editProject((current) => saveObstacle(current, obstacle))));
  });

  async function remove(): Promise<void> {
    setDone(
      Boolean(
        await editProject((current) => deleteObstacle(current, id), { undoMessage: `Deleted “${existing?.name}”.` }),
      ),
    );
  }

  function chooseKind(chosen: ObstacleKind): void {
    if (getValues('name') === nameFor(kind)) setValue('name', nameFor(chosen));
    setValue('kind', chosen, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={existing ? 'Edit obstacle' : 'New obstacle'}
      subtitle={project.name}
      parent={projectPath(project.id)}
      actions={existing && <IconButton label="Delete obstacle" icon={Trash} onPress={remove} />}
      picture={<SitePreview project={preview} obstacleId={draft?.id} />}
      pictureHeight={170}
      isDirty={formState.isDirty}
      isDone={isDone}
      onSave={save}
    >
      <Panel>
        <Choice
          label="Kind"
          options={OBSTACLE_KINDS}
          labelOf={(option) => OBSTACLE_KIND_LABELS[option]}
          columns={3}
          value={kind}
          onChange={chooseKind}
        />
        <FormTextField control={control} name="name" label="Name" replacesOnFocus />
      </Panel>
      {/* A wall may still need its openings. */}
      <BoxSection project={preview} form={form} onSubmit={kind === 'WALL' ? undefined : save} />
      <OpeningsSection
        project={project}
        obstacle={draft}
        error={formState.errors.openings?.message ?? formState.errors.openings?.root?.message}
        onChange={(changed) => setValue('openings', changed, { shouldDirty: true, shouldValidate: true })}
      />
    </FormScreen>
  );
}

function typedBox(typed: TypedObstacle): Box | null {
  const [min, extent] = [pointOf(typed.min), pointOf(typed.extent)];
  const fields = min && extent && { entry: typed.entry, min, extent };
  return fields && boxErrors(fields).length === 0 ? boxOf(fields) : null;
}

function obstacleOf({ id, name, kind, box, openings }: Omit<Obstacle, 'sourceRouteId'>): Obstacle {
  return { id, name, kind, box, openings: openings.map((opening) => throughWall(opening, box)), sourceRouteId: null };
}
