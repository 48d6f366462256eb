import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { ELBOW_ANGLES, impossibleTakeoff } from '@/core/catalog/plausibility';
import type { PipeDimensions } from '@/core/model/pipe';
import type { LengthUnit } from '@/core/model/settings';
import { lengthDraft, lengthSchema, optionalLengthSchema, type LengthDraft } from '@/ui/length/draft';
import { checkFields } from '@/ui/useSchemaForm';

// Even two of the deepest sockets fit on half of the shortest stick, so a coupling always has pipe to hold.
const SOCKET = { min: 1 / 16, max: 4 };
const GAP = { min: 0, max: 6 };
const TAKEOFF = { min: 1 / 16, max: 24 };

interface TypedDimensions extends Record<Exclude<keyof PipeDimensions, 'outsideDiaIn'>, LengthDraft> {
  isChecked: boolean;
}

export type DimensionsForm = UseFormReturn<TypedDimensions, unknown, PipeDimensions>;

/** The outside diameter, and whether there is a 45, belong to the pipe and stay as they are in `current`. */
export function dimensionsSchema(
  current: PipeDimensions,
  unit: LengthUnit,
): v.GenericSchema<TypedDimensions, PipeDimensions> {
  return v.pipe(
    v.object({
      socketDepthIn: lengthSchema(SOCKET),
      takeoff90In: lengthSchema(TAKEOFF),
      takeoff45In: current.takeoff45In === null ? optionalLengthSchema(TAKEOFF) : lengthSchema(TAKEOFF),
      couplingGapIn: lengthSchema(GAP),
      isChecked: v.pipe(v.boolean(), v.value(true, 'Check each figure against a real fitting, then tick the box.')),
    }),
    v.transform(({ isChecked, ...measured }): PipeDimensions => ({ outsideDiaIn: current.outsideDiaIn, ...measured })),
    checkFields((dimensions) =>
      ELBOW_ANGLES.flatMap((angle) => {
        const message = impossibleTakeoff(dimensions, angle, unit);
        return message ? [{ field: `takeoff${angle}In`, message }] : [];
      }),
    ),
  );
}

export function typedDimensions(dimensions: PipeDimensions, unit: LengthUnit, isChecked: boolean): TypedDimensions {
  return {
    socketDepthIn: lengthDraft(dimensions.socketDepthIn, unit, 'fine'),
    takeoff90In: lengthDraft(dimensions.takeoff90In, unit, 'fine'),
    takeoff45In: lengthDraft(dimensions.takeoff45In, unit, 'fine'),
    couplingGapIn: lengthDraft(dimensions.couplingGapIn, unit, 'fine'),
    isChecked,
  };
}
