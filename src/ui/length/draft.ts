import * as v from 'valibot';

import { EPSILON } from '@/core/geometry/vector';
import { formatLength, type Precision } from '@/core/lengths/format';
import { parseLength, type ParsedLength } from '@/core/lengths/parse';
import type { LengthUnit } from '@/core/model/settings';

/** What a length field holds. */
export interface LengthDraft {
  text: string;
  /** What a bare number means, and the unit that messages speak in. */
  unit: LengthUnit;
  /** The value that `text` was rounded from. It stands until the field is retyped, so that saving never rounds. */
  exactIn: number | null;
}

interface Range {
  min: number;
  max: number;
}

export function lengthDraft(inches: number | null, unit: LengthUnit, precision?: Precision): LengthDraft {
  return { text: inches === null ? '' : formatLength(inches, unit, precision), unit, exactIn: inches };
}

export function readDraft({ text, unit, exactIn }: LengthDraft): ParsedLength {
  return exactIn === null ? parseLength(text, unit) : { ok: true, inches: exactIn };
}

export function isBlank({ text }: LengthDraft): boolean {
  return text.trim() === '';
}

/** Null while the field is empty or can't be read. */
export function inchesOf(draft: LengthDraft): number | null {
  const parsed = readDraft(draft);
  return parsed.ok ? parsed.inches : null;
}

/** What a retyped field was understood to say, in the first form that differs from its text. */
export function echoOf(draft: LengthDraft): string | null {
  const inches = draft.exactIn === null ? inchesOf(draft) : null;
  if (inches === null) return null;
  const units: LengthUnit[] = draft.unit === 'MILLIMETERS' ? [draft.unit] : [draft.unit, 'INCHES', 'FEET_INCHES'];
  return units.map((unit) => formatLength(inches, unit, 'fine')).find((form) => form !== draft.text) ?? null;
}

export function lengthSchema(range: Range): v.GenericSchema<LengthDraft, number> {
  return v.pipe(optionalLengthSchema(range), v.number('Enter a length.'));
}

/** An empty field gives null. */
export function optionalLengthSchema({ min, max }: Range): v.GenericSchema<LengthDraft, number | null> {
  return v.pipe(
    v.custom<LengthDraft>((draft) => typeof draft === 'object'),
    v.rawTransform(({ dataset: { value: draft }, addIssue, NEVER }) => {
      if (isBlank(draft)) return null;
      const parsed = readDraft(draft);
      // A limit typed in millimeters can come out a hair past itself in inches.
      if (parsed.ok && parsed.inches > min - EPSILON && parsed.inches < max + EPSILON) {
        return Math.min(max, Math.max(min, parsed.inches));
      }
      const [from, to] = [min, max].map((limit) => formatLength(limit, draft.unit, 'fine'));
      addIssue({ message: parsed.ok ? `Use a length from ${from} to ${to}.` : parsed.message });
      return NEVER;
    }),
  );
}
