import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { projectionOf, projectPoint, QUICK_VIEWS } from '@/core/drawing/projection';
import { boxAround, boxEdges } from '@/core/geometry/box';
import { AXES, AXIS_NAMES, ORIGIN, scale, vectorFrom, type Vec3 } from '@/core/geometry/vector';
import { faceAlong } from '@/core/measuring/corners';
import { FACE_WORDS } from '@/core/model/labels';
import { inchesOf } from '@/ui/length/draft';
import { useLengths } from '@/ui/length/useLengths';
import { useColors } from '@/ui/theme';

import { Arrow, beyond, Dot, Guide, Label, midway, outlineOf, Target, type Spot } from '../sketch/marks';
import { Sketch, SKETCH_SIZE } from '../sketch/Sketch';
import type { TapeForms } from './tapeForms';

/** Not to scale, so that a short leg stays as clear as a long one. */
const LEG_LENGTHS: Vec3 = [80, 84, 62];

/** The way from the corner to the point, one axis at a time. */
export function OffsetsSketch({ form, subject }: { form: TapeForms['offsets']; subject: string }): ReactNode {
  const colors = useColors();
  const { format } = useLengths();
  const drafts = useWatch({ control: form.control, name: AXIS_NAMES });
  const end = vectorFrom((axis) => drafts[axis].sign * LEG_LENGTHS[axis]);
  const [eastward, northward, upward] = drafts.map(({ sign }) => sign);
  // Seen from the southeast or the southwest, whichever keeps the legs from folding back over each other.
  const yaw = QUICK_VIEWS.Corner.yaw * eastward * northward;
  const view = projectionOf({ ...QUICK_VIEWS.Corner, yaw, target: scale(end, 0.5), scale: 1 }, SKETCH_SIZE);
  const spotOf = (point: Vec3): Spot => projectPoint(view, point);
  const stops = [0, 1, 2, 3].map((legsDone) => spotOf(vectorFrom((axis) => (axis < legsDone ? end[axis] : 0))));

  const legs = AXES.map((axis) => {
    const name = AXIS_NAMES[axis];
    const inches = inchesOf(drafts[axis].distance);
    const way = FACE_WORDS[faceAlong(name, drafts[axis].sign)];
    const text = inches === null ? `${name} ${way}` : `${name} ${format(inches)} ${way}`;
    return { text, color: colors.axis[name], from: stops[axis], to: stops[axis + 1] };
  });
  // Each label goes on the side of its leg that the other two legs leave free.
  const nudges: Spot[] = [
    [-6 * eastward, 14 * northward],
    [6 * eastward * northward * upward, 14 * upward],
    [10 * eastward, 0],
  ];

  return (
    <Sketch label={`From the corner to ${subject}: ${legs.map(({ text }) => text).join(', ')}`}>
      <Guide d={outlineOf(boxEdges(boxAround([ORIGIN, end])), view)} />
      {legs.map(({ from, to, color }, axis) => (
        <Arrow key={axis} from={from} to={beyond(from, to, axis === 2 ? -10 : -1)} color={color} width={3} />
      ))}
      <Dot at={stops[0]} />
      <Target at={stops[3]} />
      <Label
        at={[stops[0][0] - 10 * eastward, stops[0][1] - 6 * northward]}
        anchor={eastward > 0 ? 'end' : 'start'}
        text="Corner"
      />
      <Label at={[stops[3][0], stops[3][1] - 18 * upward]} text={subject} />
      {legs.map(({ from, to, ...label }, axis) => {
        const [[x, y], [dx, dy]] = [midway(from, to), nudges[axis]];
        return <Label key={axis} {...label} at={[x + dx, y + dy]} anchor={dx > 0 ? 'start' : 'end'} />;
      })}
    </Sketch>
  );
}
