import * as v from 'valibot';

import { MM_PER_INCH } from '@/core/lengths/units';
import { MAX_LAYING_LENGTH_IN } from '@/core/model/limits';
import { INLINE_KINDS, ROLES, type InlineFitting, type Role } from '@/core/model/route';
import type { LengthUnit } from '@/core/model/settings';
import { roomiestSpot, seatFittings } from '@/core/takeoff/inlineFittings';
import { misfitText } from '@/core/takeoff/refusal';
import type { Run } from '@/core/takeoff/run';
import { lengthSchema, type LengthDraft } from '@/ui/length/draft';
import { checkFields } from '@/ui/useSchemaForm';

interface TypedFitting extends Pick<InlineFitting, 'id' | 'kind' | 'from'> {
  layingLengthIn: LengthDraft;
  distanceIn: LengthDraft;
}

/** Takes only a fitting that has room on the run, among the others. */
export function inlineFittingSchema(
  run: Run,
  others: readonly InlineFitting[],
  unit: LengthUnit,
): v.GenericSchema<TypedFitting, InlineFitting> {
  return v.pipe(
    v.object({
      id: v.string(),
      kind: v.picklist(INLINE_KINDS),
      layingLengthIn: lengthSchema({ min: 0, max: MAX_LAYING_LENGTH_IN }),
      from: v.picklist(ROLES),
      distanceIn: lengthSchema({ min: 0, max: run.lengthIn }),
    }),
    checkFields((fitting) =>
      seatFittings(run, [...others, fitting])
        .misfits.filter((misfit) => misfit.fitting === fitting)
        .map(({ cause }) => ({ field: 'distanceIn', message: misfitText(cause, unit) })),
    ),
  );
}

/** The roomiest place on the run, to a whole inch or centimeter. */
export function suggestedDistance(run: Run, others: readonly InlineFitting[], from: Role, unit: LengthUnit): number {
  const stepIn = unit === 'MILLIMETERS' ? 10 / MM_PER_INCH : 1;
  const atIn = roomiestSpot(run, others);
  return Math.round((from === 'start' ? atIn : run.lengthIn - atIn) / stepIn) * stepIn;
}
