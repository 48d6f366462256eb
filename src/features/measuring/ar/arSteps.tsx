import Crosshair from 'lucide-react-native/icons/crosshair';
import * as v from 'valibot';

import { DEGREE } from '@/core/geometry/angle';
import { pointAlong } from '@/core/geometry/vector';
import { likelyErrorIn } from '@/core/measuring/aim';
import { lengthSchema } from '@/ui/length/draft';
import { usesKeypad } from '@/ui/length/keypadHost';
import { LengthField } from '@/ui/length/LengthField';
import { pointSchema } from '@/ui/length/pointDraft';
import { PointFields } from '@/ui/length/PointFields';
import type { Lengths } from '@/ui/length/useLengths';
import { Notice } from '@/ui/Notice';

import { Instruction } from '../Instruction';
import { MAX_DISTANCE_IN, type FormOf, type MeasureRequest } from '../request';
import { resultStep } from '../resultStep';
import type { Step } from '../StepSheet';
import type { ArActor, ArContext, Refusal } from './arMachine';
import { StanceSketch } from './StanceSketch';
import { Steadiness } from './Steadiness';
import { Viewfinder } from './Viewfinder';

export const LensSchema = v.object({ lens: pointSchema });
export const DistanceSchema = v.object({ distanceIn: lengthSchema({ min: 1, max: MAX_DISTANCE_IN }) });

const REFUSALS: Record<Refusal, string> = {
  MOVING: 'No reading: the phone was moving. Brace it, wait for Steady, and tap lightly.',
  TOO_STEEP: 'No reading: the camera was pointing too far up or down. Hold the phone upright.',
  INTERRUPTED: 'The sensor was paused, so sight along +Y again.',
};

/** What each of AR Assist's steps is built from. */
export interface Assist {
  request: MeasureRequest;
  context: ArContext;
  actor: ArActor;
}

export function lensStep({ request, actor }: Assist, { control, handleSubmit }: FormOf<typeof LensSchema>): Step {
  const next = handleSubmit(({ lens }) => actor.send({ type: 'LENS_ENTERED', lens }));
  return {
    place: [1, 5],
    picture: <StanceSketch subject={request.subject} measuring="lens" />,
    content: (
      <>
        <Instruction
          title="Where is the phone’s lens?"
          detail="Stand at a known spot, and brace the phone on something solid. Z is the lens’s height, not the floor’s."
        />
        <PointFields control={control} name="lens" label="Lens" autoFocus={!usesKeypad()} onSubmit={next} />
      </>
    ),
    next: { label: 'Continue', onPress: next },
  };
}

export function liveStep({ request: { subject }, context, actor }: Assist): Step {
  const { sight, sighting, refusal } = context;
  return {
    place: [sighting ? 3 : 2, 5],
    picture: <Viewfinder camera={sight.camera} onFailure={() => actor.send({ type: 'CAMERA_FAILED' })} />,
    pictureHeight: 240,
    content: (
      <>
        <Steadiness actor={actor} />
        {sighting ? (
          <Instruction
            title={`Aim the crosshair at ${subject}`}
            detail="Turn the phone, and keep its lens where it is."
          />
        ) : (
          <Instruction
            title="Sight along +Y"
            detail="Point the camera the way the project’s +Y (north) runs, parallel to a side wall."
          />
        )}
        {sight.Controls && <sight.Controls />}
      </>
    ),
    problem: refusal && REFUSALS[refusal],
    next: {
      label: sighting ? 'Take reading' : 'Set +Y',
      icon: Crosshair,
      onPress: () => actor.send({ type: 'CAPTURE' }),
    },
  };
}

export function distanceStep({ request: { subject }, actor }: Assist, form: FormOf<typeof DistanceSchema>): Step {
  const next = form.handleSubmit(({ distanceIn }) => actor.send({ type: 'DISTANCE_ENTERED', distanceIn }));
  return {
    place: [4, 5],
    picture: <StanceSketch subject={subject} measuring="distance" />,
    content: (
      <>
        <Instruction title={`How far is ${subject} from the lens?`} detail="In a straight line, by laser or tape." />
        <LengthField control={form.control} name="distanceIn" label="Distance" autoFocus onSubmit={next} />
      </>
    ),
    next: { label: 'Continue', onPress: next },
  };
}

export function arResultStep({ request, context: { lens, aim, distanceIn } }: Assist, format: Lengths['format']): Step {
  const point = pointAlong(lens, aim.direction, distanceIn);
  const error = (
    <Notice
      mood="warning"
      title={`Likely error: ±${format(likelyErrorIn(aim, distanceIn))}`}
      message={`That is ${(aim.errorRad / DEGREE).toFixed(1)}° at ${format(distanceIn)}, and steel nearby can add more. Check with a tape before you cut.`}
    />
  );
  return {
    ...resultStep(request, point, <Instruction title={`${request.subject} is about here`} />, error),
    place: [5, 5],
  };
}
