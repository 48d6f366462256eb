import { Fragment, type ReactNode } from 'react';

import { fitCamera, projectionOf, projectPoint, QUICK_VIEWS, type Viewport } from '@/core/drawing/projection';
import { ORIGIN, type Vec3 } from '@/core/geometry/vector';
import { baselineProblem, type Baseline, type Candidate } from '@/core/measuring/triangulation';
import { faceLabel } from '@/core/model/labels';
import { useColors } from '@/ui/theme';

import { Arrow, beyond, Dot, Guide, Label, lineThrough, midway, Tape, Target, type Spot } from '../sketch/marks';
import { Sketch, SKETCH_SIZE } from '../sketch/Sketch';

/** Taller, to hold a point on each side of the line. */
export const PLAN_SIZE: Viewport = { ...SKETCH_SIZE, height: 204 };

const MARGIN = 32;
const EXAMPLE_BASELINE: Baseline = { a: ORIGIN, b: [100, 0, 0] };

interface Props {
  subject: string;
  baseline: Baseline | null;
  /** Until the tapes are in, an example point shows where they go. */
  candidates?: Candidate[];
  chosen?: Candidate;
}

/** The references and the tapes, seen from above. */
export function PlanSketch({ subject, baseline, candidates, chosen }: Props): ReactNode {
  const { a, b } = baseline && baselineProblem(baseline) === null ? baseline : EXAMPLE_BASELINE;
  const ends = candidates?.map(({ point, side }) => {
    const isTaped = side === chosen?.side;
    return { point, isTaped, name: isTaped ? subject : `${faceLabel(side)} side` };
  }) ?? [{ point: examplePoint({ a, b }), isTaped: true, name: subject }];

  const size = candidates ? PLAN_SIZE : SKETCH_SIZE;
  const camera = fitCamera([a, b, ...ends.map(({ point }) => point)], QUICK_VIEWS.Top, size, MARGIN);
  const spotOf = (point: Vec3): Spot => projectPoint(projectionOf(camera, size), point);
  const [spotA, spotB] = [spotOf(a), spotOf(b)];
  const [, middleY] = midway(spotA, spotB);

  return (
    <Sketch size={size} label={`Plan view of references A and B, with ${ends.map(({ name }) => name).join(' and ')}`}>
      <Guide d={lineThrough(beyond(spotB, spotA, MARGIN), beyond(spotA, spotB, MARGIN))} />
      {ends.map(({ point, isTaped, name }, index) => {
        const spot = spotOf(point);
        // Where the two points nearly touch, their names go one above and one below.
        const isAbove = ends.length === 1 ? spot[1] <= middleY : index === 0;
        return (
          <Fragment key={name}>
            {isTaped ? (
              [spotA, spotB].map((from, tape) => <Tape key={tape} from={from} to={spot} />)
            ) : (
              <Guide d={lineThrough(spotA, spot, spotB)} />
            )}
            <Target at={spot} isFaint={chosen && !isTaped} />
            <Label at={[spot[0], spot[1] + (isAbove ? -19 : 19)]} text={name} />
          </Fragment>
        );
      })}
      <Dot at={spotA} />
      <Dot at={spotB} />
      <Label at={beyond(spotB, spotA, 16)} text="A" />
      <Label at={beyond(spotA, spotB, 16)} text="B" />
      <PlanAxes at={[12, size.height - 12]} />
    </Sketch>
  );
}

function examplePoint({ a, b }: Baseline): Vec3 {
  const [dx, dy] = [b[0] - a[0], b[1] - a[1]];
  return [a[0] + 0.4 * dx - 0.55 * dy, a[1] + 0.4 * dy + 0.55 * dx, 0];
}

function PlanAxes({ at: [x, y] }: { at: Spot }): ReactNode {
  const { axis, muted } = useColors();
  return (
    <>
      <Label at={[8, 12]} anchor="start" text="From above" color={muted} />
      <Arrow from={[x, y]} to={[x + 20, y]} color={axis.X} width={1.5} />
      <Arrow from={[x, y]} to={[x, y - 20]} color={axis.Y} width={1.5} />
      <Label at={[x + 29, y]} text="X" color={axis.X} />
      <Label at={[x, y - 30]} text="Y" color={axis.Y} />
    </>
  );
}
