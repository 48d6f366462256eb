import * as v from 'valibot';

import type { Box } from '../geometry/box';
import { AXES, type Vec3 } from '../geometry/vector';
import { MAX_COORDINATE_IN, MAX_NAME_LENGTH } from './limits';

/** Makes a new key. It is handed in, because the source of randomness belongs to the device. */
export type NewId = () => string;

export function numberBetween(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export const IdSchema = v.pipe(v.string(), v.uuid());

export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const NameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter a name.'),
  v.maxLength(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
);

export const CoordinateSchema = numberBetween(-MAX_COORDINATE_IN, MAX_COORDINATE_IN);

export const PointSchema: v.GenericSchema<Vec3> = v.strictTuple([CoordinateSchema, CoordinateSchema, CoordinateSchema]);

// A route may swing past the measurable range to get around something at its edge.
const DerivedCoordinateSchema = numberBetween(-2 * MAX_COORDINATE_IN, 2 * MAX_COORDINATE_IN);

/** A point that the app worked out, such as an elbow's center. */
export const DerivedPointSchema: v.GenericSchema<Vec3> = v.strictTuple([
  DerivedCoordinateSchema,
  DerivedCoordinateSchema,
  DerivedCoordinateSchema,
]);

export const BoxSchema: v.GenericSchema<Box> = v.pipe(
  v.object({ min: DerivedPointSchema, max: DerivedPointSchema }),
  v.check(({ min, max }) => AXES.every((axis) => min[axis] < max[axis]), 'Each min must be less than its max.'),
);

export const POINT_SOURCES = ['MANUAL', 'TAPE', 'AR'] as const;
export type PointSource = (typeof POINT_SOURCES)[number];

export const MeasuredPointSchema = v.object({ point: PointSchema, source: v.picklist(POINT_SOURCES) });

/** What each way of measuring returns. */
export type MeasuredPoint = v.InferOutput<typeof MeasuredPointSchema>;
