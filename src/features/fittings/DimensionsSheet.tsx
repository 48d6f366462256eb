import { useRef, useState, type ReactNode } from 'react';
import { useController, type FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { catalogEntry, fittingEntry } from '@/core/catalog/catalog';
import { doubtsAbout } from '@/core/catalog/plausibility';
import { pipeTypeLabel } from '@/core/model/labels';
import type { PipeDimensions, PipeType } from '@/core/model/pipe';
import type { Project } from '@/core/model/project';
import { setCustomFitting } from '@/core/project/fittingEdits';
import { originText } from '@/core/takeoff/text';
import { useEditProject } from '@/features/projects/useEditProject';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { Dialog } from '@/ui/Dialog';
import { FieldNote } from '@/ui/Field';
import { Column } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSchemaForm } from '@/ui/useSchemaForm';

import { DimensionFields } from './DimensionFields';
import { dimensionsSchema, typedDimensions } from './dimensionsForm';

const CONSEQUENCE = 'After a change, routes in this pipe must be solved again.';

interface Props {
  project: Project;
  type: PipeType;
  onSaved: (project: Project) => unknown;
  onClose: () => void;
}

/** Enters or confirms the fitting dimensions of one material and size. */
export function DimensionsSheet({ project, type, onSaved, onClose }: Props): ReactNode {
  const { unit } = useLengths();
  const editProject = useEditProject(project);
  // As they were on opening: the sheet stays up for a moment after it has saved others.
  const [{ dimensions, origin }] = useState(() => fittingEntry(type, project.customFittings));
  const isEstimate = origin.kind === 'ESTIMATE';
  const { control, formState, handleSubmit } = useSchemaForm(
    dimensionsSchema(dimensions, unit),
    typedDimensions(dimensions, unit, !isEstimate),
  );
  const checked = useController({ control, name: 'isChecked' });
  const scroller = useRef<ScrollView>(null);
  const [doubted, setDoubted] = useState<{ entered: PipeDimensions; doubts: string[] } | null>(null);

  async function store(entered: PipeDimensions | null, options?: { undoMessage: string }): Promise<void> {
    setDoubted(null);
    const saved = await editProject((current) => setCustomFitting(current, type, entered), options);
    if (saved) await onSaved(saved);
  }

  // A length in error takes the focus by itself. The box, at the foot of the page, has to be brought into view.
  function showBox({ isChecked, ...lengthErrors }: FieldErrors): void {
    if (isChecked && Object.keys(lengthErrors).length === 0) scroller.current?.scrollToEnd({ animated: false });
  }

  async function storeUnlessDoubted(entered: PipeDimensions): Promise<void> {
    const doubts = doubtsAbout(entered, catalogEntry(type).dimensions, unit);
    if (doubts.length > 0) setDoubted({ entered, doubts });
    else await store(entered);
  }

  const save = (): Promise<void> => handleSubmit(storeUnlessDoubted, showBox)();

  const footer = (
    <Column fill gap="sm">
      <FieldNote error={checked.fieldState.error?.message} />
      <Button variant="primary" label={isEstimate ? 'Confirm' : 'Save'} onPress={save} />
    </Column>
  );
  return (
    <Sheet
      title="Fitting dimensions"
      subtitle={pipeTypeLabel(type)}
      footer={footer}
      scrollRef={scroller}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      {isEstimate ? (
        <Notice
          mood="warning"
          title="These figures are estimates"
          message={`Before you cut, measure the fittings that you will use, and correct or confirm each figure. ${CONSEQUENCE}`}
        />
      ) : (
        <Notice title={originText(origin)} message={`These figures are in force. ${CONSEQUENCE}`} />
      )}
      <DimensionFields control={control} material={type.material} />
      <FieldNote hint="These figures apply to this project, and new projects start with them." />
      {isEstimate && (
        <Checkbox
          label="These match the fittings in hand"
          checked={checked.field.value}
          onChange={checked.field.onChange}
        />
      )}
      {origin.kind === 'CUSTOM' && (
        <Button
          label="Go back to the catalog"
          onPress={() => store(null, { undoMessage: `${pipeTypeLabel(type)} uses the catalog again.` })}
        />
      )}
      {doubted && (
        <Dialog
          title="Are these right?"
          message={doubted.doubts.join('\n\n')}
          closeLabel="Check again"
          confirm={{ label: 'They are right', onPress: () => store(doubted.entered) }}
          onClose={() => setDoubted(null)}
        />
      )}
    </Sheet>
  );
}
