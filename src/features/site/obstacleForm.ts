import * as v from 'valibot';

import type { Box } from '@/core/geometry/box';
import { add, AXES, AXIS_NAMES, EPSILON, type Vec3 } from '@/core/geometry/vector';
import { MAX_COORDINATE_IN } from '@/core/model/limits';
import { NameSchema } from '@/core/model/primitives';
import { OBSTACLE_KINDS, OpeningSchema } from '@/core/model/site';
import { opensInto } from '@/core/project/openings';
import { pointSchema } from '@/ui/length/pointDraft';
import { checkFields, type FieldError } from '@/ui/useSchemaForm';

export const BOX_ENTRIES = ['CORNERS', 'SIZE'] as const;
export type BoxEntry = (typeof BOX_ENTRIES)[number];

interface BoxFields {
  entry: BoxEntry;
  min: Vec3;
  /** The max corner, or the size. */
  extent: Vec3;
}

export function boxOf({ entry, min, extent }: BoxFields): Box {
  return { min, max: entry === 'SIZE' ? add(min, extent) : extent };
}

export function boxErrors(fields: BoxFields): FieldError[] {
  const { min, max } = boxOf(fields);
  return AXES.flatMap((axis) => {
    const name = AXIS_NAMES[axis];
    const field = `extent.${name}`;
    if (max[axis] > MAX_COORDINATE_IN) return [{ field, message: 'That size reaches too far from the origin.' }];
    if (max[axis] - min[axis] > EPSILON) return [];
    return [
      {
        field,
        message:
          fields.entry === 'SIZE' ? 'A size must be more than zero.' : `Max ${name} must be more than min ${name}.`,
      },
    ];
  });
}

export const ObstacleFormSchema = v.pipe(
  v.object({
    name: NameSchema,
    kind: v.picklist(OBSTACLE_KINDS),
    entry: v.picklist(BOX_ENTRIES),
    min: pointSchema,
    extent: pointSchema,
    openings: v.array(OpeningSchema),
  }),
  checkFields((fields) => {
    const misses = fields.openings.some((opening) => !opensInto(opening, boxOf(fields)));
    const openingErrors = misses
      ? [{ field: 'openings', message: 'An opening is now off this obstacle. Move it or remove it.' }]
      : [];
    return [...boxErrors(fields), ...openingErrors];
  }),
);

export type TypedObstacle = v.InferInput<typeof ObstacleFormSchema>;
export type CheckedObstacle = v.InferOutput<typeof ObstacleFormSchema>;
