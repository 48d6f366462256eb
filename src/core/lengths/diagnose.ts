import type { LengthUnit } from '../model/settings';
import { DENOMINATORS, INCHES_PER_FOOT } from './units';

interface Diagnosis {
  cause: string;
  /** Rewritings of the text, likeliest first. The parser offers those that it can read. */
  readings: string[];
}

/** Says why normalized, unsigned text is not a length. */
export function diagnose(text: string, unit: LengthUnit): Diagnosis {
  const examples = unit === 'MILLIMETERS' ? `1250, 1.25 m or 3-1/2"` : `48, 3-1/2 or 12' 3-1/2"`;
  const unreadable = { cause: `Write a length like ${examples}.`, readings: [] };
  return unclearComma(text) ?? oddFraction(text) ?? missingUnits(text, unit) ?? unreadable;
}

function unclearComma(text: string): Diagnosis | null {
  if (!/^[^,]*\d,\d{3}\D*$/.test(text)) return null;
  return { cause: 'That comma can be read two ways.', readings: [text.replace(',', ''), text.replace(',', '.')] };
}

function oddFraction(text: string): Diagnosis | null {
  const match = /^([^/]*?)(\d+)\/(\d+)(['"]?)$/.exec(text);
  if (!match) return null;
  const [, before, top, bottom, mark] = match;
  const [numerator, denominator] = [Number(top), Number(bottom)];
  const inPlace = (amount: string): string => before + amount + (mark || '"');

  if (!DENOMINATORS.includes(denominator)) {
    const withDigitRestored = DENOMINATORS.find((other) => String(other).includes(bottom));
    return {
      cause: 'Use halves, quarters, 8ths, 16ths, 32nds or 64ths.',
      readings: withDigitRestored ? [inPlace(`${top}/${withDigitRestored}`)] : [],
    };
  }
  if (numerator < denominator) return null;

  // A tape's fractions have odd numerators, which tells where the space may have been left out.
  const splits = [1, 2]
    .filter((digits) => digits < top.length && numerator % 2 === 1 && top[top.length - digits] !== '0')
    .filter((digits) => Number(top.slice(-digits)) < denominator)
    .map((digits) => `${top.slice(0, -digits)}-${top.slice(-digits)}/${bottom}`);
  const amounts = splits.length > 0 ? splits : [String(numerator / denominator)];
  return { cause: `${top}/${bottom} is not a mark on a tape.`, readings: amounts.map(inPlace) };
}

function missingUnits(text: string, unit: LengthUnit): Diagnosis | null {
  if (/^\d{1,3} \d{3}( ?mm)?$/.test(text)) {
    return { cause: 'There is a space in the number.', readings: [text.replace(' ', '')] };
  }
  if (unit === 'MILLIMETERS' && /^(\d+[ -]+)?\d+\/\d+$/.test(text)) {
    return { cause: 'A fraction needs its inch mark here.', readings: [`${text}"`] };
  }
  if (!/^\d+([ -]+\d+){1,3}(\/\d+)?"?$/.test(text)) return null;
  const [a, b, c, d] = text.split(/\D+/);
  const readings = d ? [`${a}' ${b}-${c}/${d}"`] : c ? [`${a}-${b}/${c}"`] : [];
  if (!c && Number(b) < INCHES_PER_FOOT) readings.push(`${a}' ${b}"`);
  return { cause: 'These numbers need their units.', readings };
}
