import * as v from 'valibot';

import { boxEnlarged, type Box } from '@/core/geometry/box';
import { add, AXES, AXIS_NAMES, EPSILON, scale, vectorFrom, type AxisName, type Vec3 } from '@/core/geometry/vector';
import type { LengthUnit } from '@/core/model/settings';
import type { Opening } from '@/core/model/site';
import { thinnestAxis, throughWall } from '@/core/project/openings';
import { lengthDraft, lengthSchema, type LengthDraft } from '@/ui/length/draft';
import { coordinateSchema, pointDraft, type PointDraft } from '@/ui/length/pointDraft';
import { checkFields, type FieldError } from '@/ui/useSchemaForm';

const DIAMETER_RANGE = { min: 0.25, max: 120 };

export const OPENING_SHAPES = ['HOLE', 'RECTANGLE'] as const;

export interface TypedOpening {
  shape: (typeof OPENING_SHAPES)[number];
  through: AxisName;
  center: PointDraft;
  diameter: LengthDraft;
  from: PointDraft;
  to: PointDraft;
}

export function axesAcross(through: AxisName): AxisName[] {
  return AXIS_NAMES.filter((name) => name !== through);
}

export function typedOpening(opening: Opening | undefined, wall: Box, unit: LengthUnit): TypedOpening {
  const through = opening?.through ?? thinnestAxis(wall);
  const hole = opening?.isRound ? opening.box : null;
  const rectangle = opening && !opening.isRound ? opening.box : null;
  const across = AXIS_NAMES.indexOf(axesAcross(through)[0]);
  return {
    shape: rectangle ? 'RECTANGLE' : 'HOLE',
    through,
    center: pointDraft(hole && scale(add(hole.min, hole.max), 0.5), unit),
    diameter: lengthDraft(hole && hole.max[across] - hole.min[across], unit),
    from: pointDraft(rectangle && rectangle.min, unit),
    to: pointDraft(rectangle && rectangle.max, unit),
  };
}

/** Reads only the fields that the chosen shape and direction show. */
export function openingSchema(id: string, wall: Box): v.GenericSchema<TypedOpening, Opening> {
  const schemaFor = ({ shape, through }: TypedOpening): v.GenericSchema<unknown, Opening> => {
    const place = placeSchema(through);
    const box: v.GenericSchema<unknown, Box> =
      shape === 'HOLE'
        ? v.pipe(
            v.object({ center: place, diameter: lengthSchema(DIAMETER_RANGE) }),
            v.transform(({ center, diameter }) => boxEnlarged({ min: center, max: center }, diameter / 2)),
          )
        : v.pipe(
            v.object({ from: place, to: place }),
            v.transform(({ from, to }) => ({ min: from, max: to })),
          );
    return v.pipe(
      box,
      v.transform((bounds) => throughWall({ id, through, isRound: shape === 'HOLE', box: bounds }, wall)),
      checkFields((opening) => placementErrors(opening, wall)),
    );
  };
  return v.lazy((typed) => schemaFor(typed as TypedOpening)) as v.GenericSchema<TypedOpening, Opening>;
}

/** A place on the wall's face, which has no depth. */
function placeSchema(through: AxisName): v.GenericSchema<unknown, Vec3> {
  return v.pipe(
    v.object(v.entriesFromList(axesAcross(through), coordinateSchema)),
    v.transform((place) => vectorFrom((axis) => place[AXIS_NAMES[axis]] ?? 0)),
  );
}

function placementErrors({ isRound, box: { min, max } }: Opening, wall: Box): FieldError[] {
  return AXES.flatMap((axis) => {
    const name = AXIS_NAMES[axis];
    if (max[axis] - min[axis] < EPSILON)
      return [{ field: `to.${name}`, message: `To ${name} must be more than From ${name}.` }];
    if (max[axis] > wall.min[axis] + EPSILON && min[axis] < wall.max[axis] - EPSILON) return [];
    return [
      {
        field: `${isRound ? 'center' : 'from'}.${name}`,
        message: 'That is off this obstacle. Measure from the origin.',
      },
    ];
  });
}
