import * as v from 'valibot';

import {
  isSamePipeType,
  PipeDimensionsSchema,
  PipeTypeSchema,
  type CustomFitting,
  type Material,
  type PipeDimensions,
  type PipeType,
  type Size,
} from '../model/pipe';
import rows from './catalog.json';

export type DimensionsOrigin = { kind: 'CATALOG'; source: string } | { kind: 'ESTIMATE' } | { kind: 'CUSTOM' };

export interface FittingEntry extends PipeType {
  dimensions: PipeDimensions;
  origin: DimensionsOrigin;
}

export const CATALOG: readonly FittingEntry[] = rows.map((row) => ({
  ...v.parse(PipeTypeSchema, row),
  dimensions: v.parse(PipeDimensionsSchema, row),
  origin: row.source === 'ESTIMATE' ? { kind: 'ESTIMATE' } : { kind: 'CATALOG', source: row.source },
}));

export function sizesOf(material: Material): Size[] {
  return CATALOG.filter((entry) => entry.material === material).map((entry) => entry.size);
}

export function offers45(material: Material): boolean {
  return CATALOG.some((entry) => entry.material === material && entry.dimensions.takeoff45In !== null);
}

export function catalogEntry(type: PipeType): FittingEntry {
  const entry = CATALOG.find((candidate) => isSamePipeType(candidate, type));
  if (!entry) throw new Error(`The catalog has no ${type.size} in ${type.material}.`);
  return entry;
}

/** The dimensions in force: the user's own where there are any, otherwise the catalog's. */
export function fittingEntry(type: PipeType, customFittings: readonly CustomFitting[]): FittingEntry {
  const custom = customFittings.find((candidate) => isSamePipeType(candidate, type));
  return custom ? { ...custom, origin: { kind: 'CUSTOM' } } : catalogEntry(type);
}
