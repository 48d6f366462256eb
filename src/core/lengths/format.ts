import { AXIS_NAMES, EPSILON, type Vec3 } from '../geometry/vector';
import type { LengthUnit } from '../model/settings';
import { INCHES_PER_FOOT, MM_PER_INCH } from './units';

/**
 * `tape` rounds to 1/16 in or 1 mm. `fine` is for fitting dimensions and a cut's arithmetic: the exact fraction where
 * there is one down to 64ths (`1-5/32"`), and otherwise thousandths (`0.91"`) or tenths of a millimeter.
 */
export type Precision = 'tape' | 'fine';

/** `49-3/16"`, `4' 1-3/16"` or `1249 mm`. */
export function formatLength(inches: number, unit: LengthUnit, precision: Precision = 'tape'): string {
  const size = Math.abs(inches);
  const text = unit === 'MILLIMETERS' ? metricText(size, precision) : imperialText(size, unit, precision);
  return inches < 0 && /[1-9]/.test(text) ? `-${text}` : text;
}

/** `X 36", Y 48", Z 0"`. */
export function formatPoint(point: Vec3, unit: LengthUnit): string {
  return AXIS_NAMES.map((name, axis) => `${name} ${formatLength(point[axis], unit)}`).join(', ');
}

/** A fraction of an inch in its lowest terms: 12 and 16 give `3/4`. */
export function formatFraction(numerator: number, denominator: number): string {
  const canHalve = numerator % 2 === 0 && denominator % 2 === 0;
  return canHalve ? formatFraction(numerator / 2, denominator / 2) : `${numerator}/${denominator}`;
}

function metricText(inches: number, precision: Precision): string {
  const steps = precision === 'tape' ? 1 : 10;
  return `${countSteps(inches * MM_PER_INCH, steps) / steps} mm`;
}

function imperialText(inches: number, unit: LengthUnit, precision: Precision): string {
  const isDecimal = precision === 'fine' && Math.abs(inches - countSteps(inches, 64) / 64) > EPSILON;
  const steps = isDecimal ? 1000 : precision === 'fine' ? 64 : 16;
  // Rounding comes before the split into feet, so that 23.99 is 2' 0" and never 1' 12".
  const total = countSteps(inches, steps);
  const feet = unit === 'FEET_INCHES' ? Math.floor(total / (steps * INCHES_PER_FOOT)) : 0;
  const rest = total - feet * steps * INCHES_PER_FOOT;
  const lead = feet > 0 ? `${feet}' ` : '';
  if (isDecimal || rest % steps === 0) return `${lead}${rest / steps}"`;
  const fraction = formatFraction(rest % steps, steps);
  return total < steps ? `${fraction}"` : `${lead}${Math.floor(rest / steps)}-${fraction}"`;
}

/** A length halfway between two marks goes up, even where arithmetic has left it a hair short. */
export function countSteps(size: number, stepsPerUnit: number): number {
  return Math.round(size * stepsPerUnit + EPSILON);
}
