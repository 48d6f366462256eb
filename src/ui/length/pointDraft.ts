import * as v from 'valibot';

import { AXES, type AxisName, type Vec3 } from '@/core/geometry/vector';
import { MAX_COORDINATE_IN } from '@/core/model/limits';
import type { LengthUnit } from '@/core/model/settings';

import { lengthDraft, lengthSchema, type LengthDraft } from './draft';

export type PointDraft = Record<AxisName, LengthDraft>;

export const coordinateSchema = lengthSchema({ min: -MAX_COORDINATE_IN, max: MAX_COORDINATE_IN });

export const pointSchema: v.GenericSchema<PointDraft, Vec3> = v.pipe(
  v.object({ X: coordinateSchema, Y: coordinateSchema, Z: coordinateSchema }),
  v.transform(({ X, Y, Z }): Vec3 => [X, Y, Z]),
);

export function pointDraft(point: Vec3 | null, unit: LengthUnit): PointDraft {
  const [X, Y, Z] = AXES.map((axis) => lengthDraft(point && point[axis], unit));
  return { X, Y, Z };
}

/** Null until all three coordinates can be read and are in range. */
export function pointOf(draft: PointDraft): Vec3 | null {
  const result = v.safeParse(pointSchema, draft);
  return result.success ? result.output : null;
}
