import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { PIPE_TYPES } from '@/core/catalog/inUse';
import { INCHES_PER_FOOT, MM_PER_INCH } from '@/core/lengths/units';
import { MAX_KERF_IN, MAX_SPACING_FT, MAX_STOCK_FT, MIN_SPACING_FT, MIN_STOCK_FT } from '@/core/model/limits';
import { isSamePipeType, PipeTypeSchema } from '@/core/model/pipe';
import { CurrencySchema } from '@/core/model/price';
import type { Project } from '@/core/model/project';
import type { LengthUnit } from '@/core/model/settings';
import { PRICE_FIELDS, pricesOf, type PriceField } from '@/core/pricing/prices';
import { parsePrice, priceText } from '@/core/pricing/typedPrice';
import { lengthDraft, lengthSchema, type LengthDraft } from '@/ui/length/draft';

const METERS_PER_FOOT = (INCHES_PER_FOOT * MM_PER_INCH) / 1000;
const BARE_NUMBER = /^[\d\s.,/¼-¾+-]+$/;

/** Sticks and spacings are spoken of in feet or meters, so that is what a bare number means in their fields. */
export function longUnitOf(unit: LengthUnit): 'm' | 'ft' {
  return unit === 'MILLIMETERS' ? 'm' : 'ft';
}

function feetDraft(feet: number, unit: LengthUnit): LengthDraft {
  const isMetric = unit === 'MILLIMETERS';
  const text = `${Number((isMetric ? feet * METERS_PER_FOOT : feet).toFixed(3))}`;
  return { text, unit: isMetric ? unit : 'FEET_INCHES', exactIn: feet * INCHES_PER_FOOT };
}

function feetSchema(minFt: number, maxFt: number): v.GenericSchema<LengthDraft, number> {
  return v.pipe(
    v.custom<LengthDraft>((draft) => typeof draft === 'object'),
    v.transform((draft) =>
      BARE_NUMBER.test(draft.text.trim()) ? { ...draft, text: `${draft.text} ${longUnitOf(draft.unit)}` } : draft,
    ),
    lengthSchema({ min: minFt * INCHES_PER_FOOT, max: maxFt * INCHES_PER_FOOT }),
    v.transform((inches) => inches / INCHES_PER_FOOT),
  );
}

const TypedPriceSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const parsed = parsePrice(dataset.value);
    if (parsed.ok) return parsed.price;
    addIssue({ message: parsed.message });
    return NEVER;
  }),
);

export const PricesFormSchema = v.object({
  currency: CurrencySchema,
  /** One for each of `PIPE_TYPES`. */
  entries: v.array(
    v.object({
      ...PipeTypeSchema.entries,
      ...v.entriesFromList(PRICE_FIELDS, TypedPriceSchema),
      stockLenFt: feetSchema(MIN_STOCK_FT, MAX_STOCK_FT),
      kerfIn: lengthSchema({ min: 0, max: MAX_KERF_IN }),
      hangerSpacingFt: feetSchema(MIN_SPACING_FT, MAX_SPACING_FT),
      riserSpacingFt: feetSchema(MIN_SPACING_FT, MAX_SPACING_FT),
    }),
  ),
});

type TypedPrices = v.InferInput<typeof PricesFormSchema>;
export type PricesForm = UseFormReturn<TypedPrices, unknown, v.InferOutput<typeof PricesFormSchema>>;

export function typedPricesOf(project: Project, unit: LengthUnit): TypedPrices {
  const entries = PIPE_TYPES.map((type) => {
    const prices = pricesOf(project, type);
    return {
      ...type,
      ...priceTexts((field) => priceText(prices[field])),
      stockLenFt: feetDraft(prices.stockLenFt, unit),
      kerfIn: lengthDraft(prices.kerfIn, unit, 'fine'),
      hangerSpacingFt: feetDraft(prices.hangerSpacingFt, unit),
      riserSpacingFt: feetDraft(prices.riserSpacingFt, unit),
    };
  });
  return { currency: project.currency, entries };
}

/** A price that the source lacks is kept, unless it is in another currency than the copied ones. */
export function withPricesFrom(source: Project, typed: TypedPrices, unit: LengthUnit): TypedPrices {
  const copied = typedPricesOf(source, unit);
  const entries = typed.entries.map((own, index) => {
    const theirs = copied.entries[index];
    const kept = (field: PriceField): string => (hasCurrency(typed, source.currency) ? own[field] : '');
    const shopFigures = source.prices.some((entry) => isSamePipeType(entry, own)) ? theirs : own;
    return { ...shopFigures, ...priceTexts((field) => theirs[field] || kept(field)) };
  });
  return { ...copied, entries };
}

export function hasCurrency(typed: TypedPrices, currency: string): boolean {
  return v.safeParse(CurrencySchema, typed.currency).output === currency;
}

function priceTexts(textOf: (field: PriceField) => string): Record<PriceField, string> {
  return Object.fromEntries(PRICE_FIELDS.map((field) => [field, textOf(field)])) as Record<PriceField, string>;
}
