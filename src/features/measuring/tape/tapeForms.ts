import * as v from 'valibot';

import { ORIGIN, type Vec3 } from '@/core/geometry/vector';
import { PULLS, type Baseline } from '@/core/measuring/triangulation';
import { lengthSchema } from '@/ui/length/draft';
import { coordinateSchema, pointDraft, pointSchema } from '@/ui/length/pointDraft';
import { useLengths } from '@/ui/length/useLengths';
import { useSchemaForm } from '@/ui/useSchemaForm';

import { MAX_DISTANCE_IN, type FormOf } from '../request';

const distanceSchema = lengthSchema({ min: 0, max: MAX_DISTANCE_IN });

const legSchema = v.pipe(
  v.object({ distance: distanceSchema, sign: v.picklist([1, -1]) }),
  v.transform(({ distance, sign }) => sign * distance),
);

const SCHEMAS = {
  corner: v.object({ corner: pointSchema }),
  offsets: v.pipe(
    v.object({ X: legSchema, Y: legSchema, Z: legSchema }),
    v.transform(({ X, Y, Z }): Vec3 => [X, Y, Z]),
  ),
  baseline: v.object({ a: pointSchema, b: pointSchema }),
  tapes: v.object({ pull: v.picklist(PULLS), fromA: distanceSchema, fromB: distanceSchema, z: coordinateSchema }),
};

export type TapeForms = { [Name in keyof typeof SCHEMAS]: FormOf<(typeof SCHEMAS)[Name]> };

/** One form for each step. They outlive their steps, so that Back loses nothing. */
export function useTapeForms(lastBaseline: Baseline | undefined): TapeForms {
  const { unit, draft } = useLengths();
  const [blank, origin] = [draft(null), pointDraft(ORIGIN, unit)];
  const leg = { distance: blank, sign: 1 } as const;
  const baseline = lastBaseline
    ? { a: pointDraft(lastBaseline.a, unit), b: pointDraft(lastBaseline.b, unit) }
    : { a: origin, b: { ...origin, X: blank } };
  return {
    corner: useSchemaForm(SCHEMAS.corner, { corner: origin }),
    offsets: useSchemaForm(SCHEMAS.offsets, { X: leg, Y: leg, Z: leg }),
    baseline: useSchemaForm(SCHEMAS.baseline, baseline),
    tapes: useSchemaForm(SCHEMAS.tapes, { pull: 'LEVEL', fromA: blank, fromB: blank, z: blank }),
  };
}
