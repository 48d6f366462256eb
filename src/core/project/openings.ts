import { boxesOverlap, type Box } from '../geometry/box';
import { AXES, AXIS_NAMES, subtract, vectorFrom, type AxisName } from '../geometry/vector';
import type { Opening } from '../model/site';

/** The way through a wall is across its thickness. */
export function thinnestAxis({ min, max }: Box): AxisName {
  const size = subtract(max, min);
  return AXIS_NAMES[AXES.reduce((thinnest, axis) => (size[axis] < size[thinnest] ? axis : thinnest))];
}

/** The opening, made as deep as the wall that it passes through. */
export function throughWall(opening: Opening, wall: Box): Opening {
  const [min, max] = (['min', 'max'] as const).map((side) =>
    vectorFrom((axis) => (AXIS_NAMES[axis] === opening.through ? wall : opening.box)[side][axis]),
  );
  return { ...opening, box: { min, max } };
}

export function opensInto(opening: Opening, wall: Box): boolean {
  return boxesOverlap(throughWall(opening, wall).box, wall);
}
