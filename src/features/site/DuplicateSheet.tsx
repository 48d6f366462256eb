import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { messageOf } from '@/core/errors';
import { ORIGIN } from '@/core/geometry/vector';
import { NameSchema, type NewId } from '@/core/model/primitives';
import type { Project } from '@/core/model/project';
import type { Duplication } from '@/core/project/duplicate';
import { freeName } from '@/core/project/names';
import { useEditProject } from '@/features/projects/useEditProject';
import { useProjectQuery } from '@/features/projects/useProjectQuery';
import type { ProjectProps } from '@/features/projects/withProject';
import { useDevices } from '@/features/shell/services';
import { SitePreview } from '@/features/viewer/SitePreview';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { pointDraft, pointOf, pointSchema } from '@/ui/length/pointDraft';
import { PointFields } from '@/ui/length/PointFields';
import { useLengths } from '@/ui/length/useLengths';
import { Panel } from '@/ui/Panel';
import { Sheet } from '@/ui/Sheet';
import { FormTextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/useSchemaForm';

const DuplicationSchema = v.object({ name: NameSchema, shift: pointSchema });

interface Props {
  title: string;
  projectId: string;
  originalName: string;
  addCopy: (project: Project, duplication: Duplication, newId: NewId) => Project;
  onClose: () => void;
}

/** Asks for the name and the shift of a route's or an obstacle's copy. */
export function DuplicateSheet(props: Props): ReactNode {
  const { data: project } = useProjectQuery(props.projectId);
  return project && <DuplicateForm {...props} project={project} />;
}

function DuplicateForm({ title, project, originalName, addCopy, onClose }: Props & ProjectProps): ReactNode {
  const { newId } = useDevices();
  const { unit } = useLengths();
  const editProject = useEditProject(project);
  const initialName = freeName(originalName, [...project.routes, ...project.obstacles]);
  const { control, handleSubmit, formState } = useSchemaForm(DuplicationSchema, {
    name: initialName,
    shift: pointDraft(ORIGIN, unit),
  });
  const typedShift = useWatch({ control, name: 'shift' });

  const trial = useMemo(() => {
    try {
      return { project: addCopy(project, { name: initialName, shift: pointOf(typedShift) ?? ORIGIN }, newId) };
    } catch (error) {
      return { project, error: messageOf(error) };
    }
  }, [addCopy, project, initialName, typedShift, newId]);

  const save = handleSubmit(async (duplication) => {
    if (await editProject((current) => addCopy(current, duplication, newId))) onClose();
  });

  return (
    <Sheet
      title={title}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      picture={
        <SitePreview
          project={trial.project}
          routeId={trial.project.routes.at(project.routes.length)?.id}
          obstacleId={trial.project.obstacles.at(project.obstacles.length)?.id}
        />
      }
      footer={<Button grow variant="primary" label="Duplicate" onPress={save} />}
    >
      <Panel>
        <FormTextField control={control} name="name" label="Name of the copy" replacesOnFocus />
        <Field
          label="Shift"
          hint="How far the copy stands from the original. Leave these at 0 for the same place."
          error={trial.error}
        >
          <PointFields control={control} name="shift" label="Shift" onSubmit={save} />
        </Field>
      </Panel>
    </Sheet>
  );
}
