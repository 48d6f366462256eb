import { use, useMemo } from 'react';

import { formatLength, type Precision } from '@/core/lengths/format';
import type { LengthUnit } from '@/core/model/settings';

import { lengthDraft, type LengthDraft } from './draft';
import { LengthUnitContext } from './unitContext';

export interface Lengths {
  unit: LengthUnit;
  format: (inches: number, precision?: Precision) => string;
  draft: (inches: number | null, precision?: Precision) => LengthDraft;
}

/** Shows lengths in the unit that the user has chosen. */
export function useLengths(): Lengths {
  const unit = use(LengthUnitContext);
  return useMemo(
    () => ({
      unit,
      format: (inches, precision) => formatLength(inches, unit, precision),
      draft: (inches, precision) => lengthDraft(inches, unit, precision),
    }),
    [unit],
  );
}
