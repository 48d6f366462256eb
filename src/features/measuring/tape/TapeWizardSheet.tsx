import { useMachine } from '@xstate/react';
import { useEffect, type ReactNode } from 'react';

import type { Baseline } from '@/core/measuring/triangulation';
import { useLengths } from '@/ui/length/useLengths';

import { METHOD_LABELS, type MeasureRequest } from '../request';
import { StepSheet } from '../StepSheet';
import { cornerResultStep, cornerStep, offsetsStep } from './cornerSteps';
import { useTapeForms } from './tapeForms';
import { tapeMachine } from './tapeMachine';
import { baselineStep, sideStep, tapesStep } from './triangulationSteps';

const STEPS = {
  corner: cornerStep,
  offsets: offsetsStep,
  result: cornerResultStep,
  baseline: baselineStep,
  tapes: tapesStep,
  side: sideStep,
};

/** By project, until the app closes: a job's points are mostly taken from the same two marks. */
const lastBaselines = new Map<string, Baseline>();

export function TapeWizardSheet(request: MeasureRequest): ReactNode {
  const { project, subject, onClose } = request;
  const { unit, format } = useLengths();
  const [state, send] = useMachine(tapeMachine, { input: { unit } });
  const forms = useTapeForms(lastBaselines.get(project.id));
  const dirtyForms = Object.values(forms).filter((form) => form.formState.isDirty);

  useEffect(() => {
    const onEdit = { formState: { values: true }, callback: () => send({ type: 'EDITED' }) };
    const stops = [forms.baseline.subscribe(onEdit), forms.tapes.subscribe(onEdit)];
    return () => stops.forEach((stop) => stop());
  }, [forms.baseline, forms.tapes, send]);

  useEffect(() => {
    if (state.matches('side')) lastBaselines.set(project.id, state.context.baseline);
  }, [project.id, state]);

  return (
    <StepSheet
      title={METHOD_LABELS.TAPE}
      subject={subject}
      step={STEPS[state.value]({ request, context: state.context, send, forms, format })}
      hasUnsavedInput={dirtyForms.length > 0}
      onBack={state.can({ type: 'BACK' }) ? () => send({ type: 'BACK' }) : null}
      onClose={onClose}
    />
  );
}
