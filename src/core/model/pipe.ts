import * as v from 'valibot';

import { numberBetween } from './primitives';

export const MATERIALS = ['PVC', 'CU_SOLDER', 'CU_PRESS', 'CU_COMP'] as const;
export type Material = (typeof MATERIALS)[number];

export const SIZES = ['1/2', '3/4', '1', '1-1/4', '1-1/2', '2', '2-1/2', '3', '4'] as const;
export type Size = (typeof SIZES)[number];

export const PipeTypeSchema = v.object({ material: v.picklist(MATERIALS), size: v.picklist(SIZES) });

/** A material in one nominal size: the key of dimensions, prices and cutting plans. */
export type PipeType = v.InferOutput<typeof PipeTypeSchema>;

export function isSamePipeType(a: PipeType, b: { material: Material; size: Size | null }): boolean {
  return a.material === b.material && a.size === b.size;
}

const FittingLengthSchema = numberBetween(1 / 16, 24);

export const PipeDimensionsSchema = v.pipe(
  v.object({
    outsideDiaIn: FittingLengthSchema,
    socketDepthIn: FittingLengthSchema,
    /** From the elbow's center to its face. */
    takeoff90In: FittingLengthSchema,
    /** Null where the material has no 45. */
    takeoff45In: v.nullable(FittingLengthSchema),
    /** The whole distance between the two pipe ends inside a coupling. */
    couplingGapIn: numberBetween(0, 24),
  }),
  v.check(
    ({ socketDepthIn, takeoff90In, takeoff45In }) => Math.min(takeoff90In, takeoff45In ?? Infinity) > socketDepthIn,
    'A takeoff runs from center to face, so it must be larger than the socket depth.',
  ),
);
export type PipeDimensions = v.InferOutput<typeof PipeDimensionsSchema>;

export const CustomFittingSchema = v.object({ ...PipeTypeSchema.entries, dimensions: PipeDimensionsSchema });

/** Dimensions that the user entered or confirmed. They take the place of the catalog's. */
export type CustomFitting = v.InferOutput<typeof CustomFittingSchema>;
