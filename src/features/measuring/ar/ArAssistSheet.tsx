import { useActorRef, useSelector } from '@xstate/react';
import { dequal } from 'dequal';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { SnapshotFrom } from 'xstate';

import type { PointSource } from '@/core/model/primitives';
import { useDevices } from '@/features/shell/services';
import { pointDraft } from '@/ui/length/pointDraft';
import { useLengths } from '@/ui/length/useLengths';
import { useSchemaForm } from '@/ui/useSchemaForm';

import { Instruction } from '../Instruction';
import { METHOD_LABELS, type MeasureRequest } from '../request';
import { StepSheet, type Step } from '../StepSheet';
import { arMachine } from './arMachine';
import { arResultStep, DistanceSchema, distanceStep, LensSchema, lensStep, liveStep, type Assist } from './arSteps';
import { Unavailable } from './Unavailable';

interface Props extends MeasureRequest {
  onSwitch: (method: PointSource) => void;
}

/** Samples come up to 60 times a second, and only the steadiness indicator follows them. */
function isSameStep(a: SnapshotFrom<typeof arMachine>, b: SnapshotFrom<typeof arMachine>): boolean {
  return dequal(a.value, b.value) && a.context.refusal === b.context.refusal;
}

export function ArAssistSheet({ onSwitch, ...request }: Props): ReactNode {
  const { sights } = useDevices();
  const { unit, draft, format } = useLengths();
  const actor = useActorRef(arMachine, { input: sights[0] });
  const state = useSelector(actor, (snapshot) => snapshot, isSameStep);
  const [{ context }, { send }] = [state, actor];
  const lensForm = useSchemaForm(LensSchema, { lens: pointDraft(null, unit) });
  const distanceForm = useSchemaForm(DistanceSchema, { distanceIn: draft(null) });

  useEffect(() => {
    const changes = AppState.addEventListener('change', () => send({ type: 'INTERRUPTED' }));
    return () => changes.remove();
  }, [send]);

  function currentStep(): Step {
    const assist: Assist = { request, context, actor };
    if (state.matches('lens')) return lensStep(assist, lensForm);
    if (state.matches('live')) return liveStep(assist);
    if (state.matches('distance')) return distanceStep(assist, distanceForm);
    if (state.matches('result')) return arResultStep(assist, format);
    if (state.matches('checking')) {
      const detail = 'Allow the camera if you are asked. It is only a viewfinder, and nothing is recorded.';
      return { content: <Instruction title="Checking the camera and the motion sensor…" detail={detail} /> };
    }
    return {
      content: (
        <Unavailable
          missing={context.missing}
          sights={sights}
          onTry={(sight) => send({ type: 'SIGHT_CHOSEN', sight })}
          onSwitch={onSwitch}
        />
      ),
    };
  }

  return (
    <StepSheet
      title={`${METHOD_LABELS.AR} (beta)`}
      subject={context.sight === sights[0] ? request.subject : `${request.subject}, by ${context.sight.name}`}
      step={currentStep()}
      hasUnsavedInput={lensForm.formState.isDirty}
      onBack={state.can({ type: 'BACK' }) ? () => send({ type: 'BACK' }) : null}
      onClose={request.onClose}
    />
  );
}
