import { boxesOverlap, type Box } from './box';
import { AXES, AXIS_NAMES, EPSILON, vectorFrom, type Axis, type AxisName, type Vec3 } from './vector';

interface Opening {
  readonly through: AxisName;
  readonly box: Box;
}

export function withCoordinate(point: Vec3, axis: Axis, value: number): Vec3 {
  return vectorFrom((other) => (other === axis ? value : point[other]));
}

/** The space that an opening clears: its own box, made endless along the axis that it runs through. */
export function openingShaft({ through, box }: Opening): Box {
  const axis = AXIS_NAMES.indexOf(through) as Axis;
  return { min: withCoordinate(box.min, axis, -Infinity), max: withCoordinate(box.max, axis, Infinity) };
}

function boxLess(box: Box, hole: Box): Box[] {
  if (!boxesOverlap(box, hole)) return [box];
  const pieces: Box[] = [];
  let { min, max } = box;
  for (const axis of AXES) {
    if (hole.min[axis] > min[axis] + EPSILON) {
      pieces.push({ min, max: withCoordinate(max, axis, hole.min[axis]) });
      min = withCoordinate(min, axis, hole.min[axis]);
    }
    if (hole.max[axis] < max[axis] - EPSILON) {
      pieces.push({ min: withCoordinate(min, axis, hole.max[axis]), max });
      max = withCoordinate(max, axis, hole.max[axis]);
    }
  }
  return pieces;
}

/** The obstacle less its openings, as boxes that do not overlap. */
export function solidBoxes(obstacle: { readonly box: Box; readonly openings: readonly Opening[] }): Box[] {
  return obstacle.openings
    .map(openingShaft)
    .reduce((pieces, shaft) => pieces.flatMap((piece) => boxLess(piece, shaft)), [obstacle.box]);
}
