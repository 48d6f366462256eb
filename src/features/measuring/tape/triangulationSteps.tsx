import { Watch } from 'react-hook-form';

import { TAPE_ERROR_IN, THIN_SHIFT_IN, triangulate } from '@/core/measuring/triangulation';
import { FACE_WORDS, faceLabel } from '@/core/model/labels';
import { Choice } from '@/ui/Choice';
import { FieldNote } from '@/ui/Field';
import { Column } from '@/ui/layout';
import { usesKeypad } from '@/ui/length/keypadHost';
import { LengthField } from '@/ui/length/LengthField';
import { LengthRow } from '@/ui/length/LengthRow';
import { pointDraft, pointOf } from '@/ui/length/pointDraft';
import { PointFields } from '@/ui/length/PointFields';
import { Notice } from '@/ui/Notice';

import { Instruction } from '../Instruction';
import { resultStep } from '../resultStep';
import type { Step } from '../StepSheet';
import { ModeChoice } from './ModeChoice';
import { PLAN_SIZE, PlanSketch } from './PlanSketch';
import { PullChoice } from './PullChoice';
import { Reference } from './Reference';
import type { Wizard } from './wizard';

export function baselineStep({ request: { project, subject }, context, send, forms }: Wizard): Step {
  const { control, handleSubmit, setValue } = forms.baseline;
  const next = handleSubmit((baseline) => send({ type: 'BASELINE_ENTERED', baseline }));
  return {
    place: [1, 3],
    picture: (
      <Watch
        key="baseline"
        control={control}
        name={['a', 'b']}
        render={(drafts) => {
          const [a, b] = drafts.map(pointOf);
          return <PlanSketch subject={subject} baseline={a && b && { a, b }} />;
        }}
      />
    ),
    content: (
      <>
        <ModeChoice mode="Triangulation" send={send} />
        {(['a', 'b'] as const).map((name) => (
          <Reference
            key={name}
            project={project}
            title={`Reference ${name.toUpperCase()}`}
            onPick={({ point }) => setValue(name, pointDraft(point, context.unit), { shouldValidate: true })}
          >
            <PointFields control={control} name={name} label={name.toUpperCase()} onSubmit={next} />
          </Reference>
        ))}
      </>
    ),
    problem: context.problem,
    next: { label: 'Continue', onPress: next },
  };
}

export function tapesStep({ request: { subject }, context, send, forms }: Wizard): Step {
  const { control, handleSubmit } = forms.tapes;
  const next = handleSubmit((tapes) => send({ type: 'TAPES_ENTERED', tapes }));
  return {
    place: [2, 3],
    picture: <PlanSketch subject={subject} baseline={context.baseline} />,
    content: (
      <>
        <PullChoice form={forms.tapes} />
        <Column gap="xs">
          <LengthRow>
            {/* The keypad waits to be asked for, as it would push the question above out of sight. */}
            <LengthField control={control} name="fromA" label="Tape from A" autoFocus={!usesKeypad()} />
            <LengthField control={control} name="fromB" label="Tape from B" />
            <LengthField control={control} name="z" axis="Z" label="height" spokenLabel="Z height" onSubmit={next} />
          </LengthRow>
          <FieldNote hint={`Z is ${subject}’s height above the project’s origin.`} />
        </Column>
      </>
    ),
    problem: context.problem,
    next: { label: 'Continue', onPress: next },
  };
}

export function sideStep({ request, context: { baseline, tapes, side }, send, format }: Wizard): Step {
  const { subject } = request;
  const { candidates, shiftIn } = triangulate(baseline, tapes);
  const isOnTheLine = candidates.length === 1;
  const chosen = isOnTheLine ? candidates[0] : candidates.find((candidate) => candidate.side === side);

  const question = isOnTheLine ? (
    <Instruction title={`${subject} is on the line through A and B`} />
  ) : (
    <Choice
      label={`Which side of the line from A to B is ${subject} on?`}
      options={candidates.map((candidate) => candidate.side)}
      labelOf={(face) => `${faceLabel(face)} side (${FACE_WORDS[face]})`}
      value={side}
      onChange={(face) => send({ type: 'SIDE_CHOSEN', side: face })}
    />
  );
  const warning = shiftIn > THIN_SHIFT_IN && (
    <Notice
      mood="warning"
      title="Thin triangle"
      message={`${format(TAPE_ERROR_IN, 'fine')} on either tape moves this point by up to ${format(shiftIn)}. Use references whose tapes meet nearer a right angle.`}
    />
  );
  const unanswered = {
    content: (
      <>
        {question}
        {warning}
      </>
    ),
    next: { label: 'Save' },
  };
  return {
    ...(chosen ? resultStep(request, chosen.point, question, warning) : unanswered),
    place: [3, 3],
    picture: <PlanSketch subject={subject} baseline={baseline} candidates={candidates} chosen={chosen} />,
    pictureHeight: PLAN_SIZE.height,
  };
}
