import * as v from 'valibot';

import { MAX_KERF_IN, MAX_PRICE, MAX_SPACING_FT, MAX_STOCK_FT, MIN_SPACING_FT, MIN_STOCK_FT } from './limits';
import { PipeTypeSchema } from './pipe';
import { IdSchema, numberBetween } from './primitives';

/** Null is a missing price. Zero is a price. */
const PriceSchema = v.nullable(numberBetween(0, MAX_PRICE));

const SpacingFtSchema = numberBetween(MIN_SPACING_FT, MAX_SPACING_FT);

export const PriceEntrySchema = v.object({
  id: IdSchema,
  ...PipeTypeSchema.entries,
  pipePerFt: PriceSchema,
  elbow90: PriceSchema,
  elbow45: PriceSchema,
  coupling: PriceSchema,
  adapter: PriceSchema,
  union: PriceSchema,
  valve: PriceSchema,
  hanger: PriceSchema,
  stockLenFt: numberBetween(MIN_STOCK_FT, MAX_STOCK_FT),
  kerfIn: numberBetween(0, MAX_KERF_IN),
  hangerSpacingFt: SpacingFtSchema,
  riserSpacingFt: SpacingFtSchema,
});

/** Prices and shop figures for one material and size. */
export type PriceEntry = v.InferOutput<typeof PriceEntrySchema>;

export const CurrencySchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.regex(/^[A-Z]{3}$/, 'Use a three-letter code, such as USD.'),
);
