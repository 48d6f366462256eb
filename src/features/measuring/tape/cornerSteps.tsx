import { Watch } from 'react-hook-form';

import { AXIS_NAMES } from '@/core/geometry/vector';
import { formatPoint } from '@/core/lengths/format';
import type { Corner } from '@/core/measuring/corners';
import { pointDraft, pointOf } from '@/ui/length/pointDraft';
import { PointFields } from '@/ui/length/PointFields';

import { Instruction } from '../Instruction';
import { PointPreview } from '../PointPreview';
import { resultStep } from '../resultStep';
import type { Step } from '../StepSheet';
import { LegField } from './LegField';
import { ModeChoice } from './ModeChoice';
import { OffsetsSketch } from './OffsetsSketch';
import { Reference } from './Reference';
import type { Wizard } from './wizard';

export function cornerStep({ request: { project }, context, send, forms }: Wizard): Step {
  const { control, handleSubmit, setValue } = forms.corner;
  const next = handleSubmit(({ corner }) => send({ type: 'CORNER_ENTERED', corner }));

  function pick({ point, directions }: Corner): void {
    setValue('corner', pointDraft(point, context.unit), { shouldValidate: true });
    AXIS_NAMES.forEach((name, axis) => forms.offsets.setValue(`${name}.sign`, directions[axis]));
  }

  return {
    place: [1, 3],
    picture: (
      <Watch
        control={control}
        name="corner"
        render={(corner) => <PointPreview project={project} label="Corner" point={pointOf(corner)} />}
      />
    ),
    content: (
      <>
        <ModeChoice mode="Corner" send={send} />
        <Reference project={project} title="Reference corner" onPick={pick}>
          <PointFields
            control={control}
            name="corner"
            label="Corner"
            hint="Where you hook the tape. 0, 0, 0 is the project’s origin."
            onSubmit={next}
          />
        </Reference>
      </>
    ),
    next: { label: 'Continue', onPress: next },
  };
}

export function offsetsStep({ request: { subject }, send, forms }: Wizard): Step {
  const next = forms.offsets.handleSubmit((offset) => send({ type: 'OFFSETS_ENTERED', offset }));
  return {
    place: [2, 3],
    picture: <OffsetsSketch form={forms.offsets} subject={subject} />,
    content: AXIS_NAMES.map((axis) => <LegField key={axis} form={forms.offsets} axis={axis} onSubmit={next} />),
    next: { label: 'Continue', onPress: next },
  };
}

export function cornerResultStep({ request, context: { corner, reached, unit } }: Wizard): Step {
  const heading = (
    <Instruction title={`${request.subject} is here`} detail={`Measured from ${formatPoint(corner, unit)}.`} />
  );
  return { ...resultStep(request, reached, heading), place: [3, 3] };
}
