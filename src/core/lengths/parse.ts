import type { LengthUnit } from '../model/settings';
import { diagnose } from './diagnose';
import { normalizeLength } from './normalize';
import { DENOMINATORS, INCHES_PER_FOOT, MM_PER_INCH } from './units';

const MAX_CHARACTERS = 60;
const MM_PER_UNIT: Record<string, number> = { mm: 1, cm: 10, m: 1000 };

export interface LengthProblem {
  message: string;
  /** What was probably meant, as text that reads cleanly. The message names these too. */
  suggestions: string[];
}

export type ParsedLength = { ok: true; inches: number } | ({ ok: false } & LengthProblem);

/** Reads a typed length, and never guesses. A bare number is inches, or millimeters where that is the `unit`. */
export function parseLength(text: string, unit: LengthUnit = 'INCHES'): ParsedLength {
  if (text.length > MAX_CHARACTERS) return refusal(`Use ${MAX_CHARACTERS} characters or fewer.`);
  const normal = normalizeLength(text);
  const sign = normal.startsWith('-') ? '-' : '';
  const size = normal.replace(/^[-+] ?/, '');
  if (size === '') return refusal('Enter a length.');

  const inches = readSize(size, unit);
  if (!Number.isNaN(inches)) return { ok: true, inches: sign && inches > 0 ? -inches : inches };

  const { cause, readings } = diagnose(size, unit);
  const suggestions = readings.filter((reading) => readSize(reading, unit) >= 0).map((reading) => sign + reading);
  return refusal(suggestions.length > 0 ? `${cause} Did you mean ${suggestions.join(' or ')}?` : cause, suggestions);
}

function refusal(message: string, suggestions: string[] = []): ParsedLength {
  return { ok: false, message, suggestions };
}

// Each reader gives NaN for text that is not wholly its form, and NaN carries through the sums.

function readSize(text: string, unit: LengthUnit): number {
  const metric = /^(.+?) ?(mm|cm|m)\.?$/.exec(text);
  if (metric) return (readDecimal(metric[1]) * MM_PER_UNIT[metric[2]]) / MM_PER_INCH;
  if (text.endsWith("'")) return readAmount(text.slice(0, -1)) * INCHES_PER_FOOT;
  const both = /^(\d+)'(?:, | ?- ?| )?(\d.*?)"?$/.exec(text);
  if (both) return Number(both[1]) * INCHES_PER_FOOT + readAmount(both[2]);
  if (text.endsWith('"')) return readAmount(text.slice(0, -1));
  return unit === 'MILLIMETERS' ? readDecimal(text) / MM_PER_INCH : readAmount(text);
}

function readAmount(text: string): number {
  const mixed = /^(?:(\d+)(?: ?- ?| ))?(\d+)\/(\d+)$/.exec(text);
  if (!mixed) return readDecimal(text);
  const [whole, numerator, denominator] = mixed.slice(1).map((digits) => Number(digits ?? 0));
  const isOnATape = DENOMINATORS.includes(denominator) && numerator < denominator;
  return isOnATape ? whole + numerator / denominator : NaN;
}

function readDecimal(text: string): number {
  if (/^(\d+\.?\d*|\.\d+)$/.test(text)) return Number(text);
  // 1,250 is over a thousand in some countries and one and a quarter in others.
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) return NaN;
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(text)) return Number(text.replace(/,/g, ''));
  return /^\d*,\d+$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}
