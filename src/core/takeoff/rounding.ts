import { sumOf } from '../collections';
import { EPSILON } from '../geometry/vector';
import { countSteps } from '../lengths/format';
import { MM_PER_INCH } from '../lengths/units';
import type { LengthUnit } from '../model/settings';
import { totalOf, type Term } from './joints';

/** The length that a piece has once it is cut as shown: to 1/16 in or 1 mm. */
export function roundedToTape(inches: number, unit: LengthUnit): number {
  const marksPerInch = unit === 'MILLIMETERS' ? MM_PER_INCH : 16;
  return countSteps(inches, marksPerInch) / marksPerInch;
}

/**
 * The terms to 1/32 in or 0.1 mm, such that they add up to their exact total rounded the same way.
 * Where plain rounding would not, those nearest to halfway between two marks go the other way.
 */
export function roundedTerms(terms: readonly Term[], unit: LengthUnit): Term[] {
  const marksPerInch = unit === 'MILLIMETERS' ? MM_PER_INCH * 10 : 32;
  const exact = terms.map(({ inches }) => inches * marksPerInch);
  const marks = exact.map((count) => Math.floor(count + EPSILON));
  const lacking = Math.round(totalOf(terms) * marksPerInch) - sumOf(marks, (count) => count);
  const byRemainder = [...marks.keys()].sort((a, b) => exact[b] - marks[b] - (exact[a] - marks[a]));
  for (const index of byRemainder.slice(0, lacking)) marks[index]++;
  return terms.map(({ label }, index) => ({ label, inches: marks[index] / marksPerInch }));
}
