import { dequal } from 'dequal';

import { withItem } from '../collections';
import { INCHES_PER_FOOT } from '../lengths/units';
import { isSamePipeType, SIZES, type PipeType } from '../model/pipe';
import type { PriceEntry } from '../model/price';
import type { NewId } from '../model/primitives';
import type { Project } from '../model/project';
import type { FittingKind } from '../model/route';

/** The prices and shop figures in force for one material and size. */
export type Prices = Omit<PriceEntry, 'id'>;

export const FITTING_PRICE_FIELDS = {
  ELBOW90: 'elbow90',
  ELBOW45: 'elbow45',
  COUPLING: 'coupling',
  ADAPTER: 'adapter',
  UNION: 'union',
  VALVE: 'valve',
} as const satisfies Record<FittingKind, keyof Prices>;

export const PRICE_FIELDS = ['pipePerFt', ...Object.values(FITTING_PRICE_FIELDS), 'hanger'] as const;
export type PriceField = (typeof PRICE_FIELDS)[number];

export function pricesOf({ prices }: Pick<Project, 'prices'>, type: PipeType): Prices {
  return prices.find((entry) => isSamePipeType(entry, type)) ?? defaultPrices(type);
}

export function stockLengthIn({ stockLenFt }: Prices): number {
  return stockLenFt * INCHES_PER_FOOT;
}

/** Each takes the place of the project's entry for its material and size. One that changes nothing is not stored. */
export function setPrices(project: Project, changes: readonly Prices[], newId: NewId): Project {
  let { prices } = project;
  for (const change of changes) {
    const stored = prices.find((entry) => isSamePipeType(entry, change));
    if (stored || !dequal(change, defaultPrices(change)))
      prices = withItem(prices, { ...change, id: stored?.id ?? newId() });
  }
  return { ...project, prices };
}

function defaultPrices({ material, size }: PipeType): Prices {
  const isPvc = material === 'PVC';
  const copperSpacingFt = SIZES.indexOf(size) <= SIZES.indexOf('1-1/2') ? 6 : 10;
  return {
    material,
    size,
    pipePerFt: null,
    elbow90: null,
    elbow45: null,
    coupling: null,
    adapter: null,
    union: null,
    valve: null,
    hanger: null,
    stockLenFt: 10,
    // PVC is sawn. Copper is parted with a wheel, which removes nothing.
    kerfIn: isPvc ? 1 / 8 : 0,
    hangerSpacingFt: isPvc ? 4 : copperSpacingFt,
    riserSpacingFt: 10,
  };
}
