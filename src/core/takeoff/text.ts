import type { DimensionsOrigin } from '../catalog/catalog';
import type { Face } from '../geometry/face';
import { AXIS_NAMES, EPSILON, type Vec3 } from '../geometry/vector';
import { formatLength } from '../lengths/format';
import { INCHES_PER_FOOT } from '../lengths/units';
import { countLabel, FACE_WORDS, faceLabel, FITTING_LABELS, ROLE_LABELS } from '../model/labels';
import type { PipeDimensions } from '../model/pipe';
import type { InlineFitting } from '../model/route';
import type { LengthUnit } from '../model/settings';
import type { Prices } from '../pricing/prices';
import type { CuttingPlan, Stick } from '../stock/cuttingPlan';
import type { Seat } from './inlineFittings';
import { totalOf } from './joints';
import type { RollingOffset } from './rollingOffset';
import { roundedTerms } from './rounding';
import type { Stretch } from './stretches';

// The screens and the exports print a takeoff through these, so that they agree.

export interface Figure {
  label: string;
  text: string;
}

export const DISCLAIMER = 'This plan does not replace local code, manufacturer instructions or field checks.';

/** The way that a segment goes along each axis that it moves on. */
export function facesOf(direction: Vec3): Face[] {
  return AXIS_NAMES.flatMap((name, axis): Face[] =>
    Math.abs(direction[axis]) < EPSILON ? [] : [`${direction[axis] > 0 ? '+' : '-'}${name}`],
  );
}

/** `+X`, or `+X −Y` for a diagonal. */
export function directionLabel(direction: Vec3): string {
  return facesOf(direction).map(faceLabel).join(' ');
}

/** `east`, or `east, south`. */
export function directionWords(direction: Vec3): string {
  return facesOf(direction)
    .map((face) => FACE_WORDS[face])
    .join(', ');
}

/** `47-7/8"`, or `≈ 47-7/8"` where it rests on estimated dimensions. */
export function cutText(inches: number, unit: LengthUnit, isEstimate: boolean): string {
  return `${isEstimate ? '≈ ' : ''}${formatLength(inches, unit)}`;
}

/** A stock length or a spacing as the trade says it: `10 ft`. One that is not whole feet reads as any other length. */
export function feetText(inches: number, unit: LengthUnit): string {
  const feet = inches / INCHES_PER_FOOT;
  return unit !== 'MILLIMETERS' && Number.isInteger(feet) ? `${feet} ft` : formatLength(inches, unit);
}

/** `3 sticks of 10 ft`. */
export function sticksText({ sticks, stockIn }: CuttingPlan, unit: LengthUnit): string {
  return `${countLabel(sticks.length, 'stick')} of ${feetText(stockIn, unit)}`;
}

export function offcutText({ offcutIn }: Stick, unit: LengthUnit, isEstimate: boolean): string {
  return offcutIn > 0 ? `Offcut ${cutText(offcutIn, unit, isEstimate)}` : 'No offcut';
}

export function hangerSpacingText({ hangerSpacingFt, riserSpacingFt }: Prices, unit: LengthUnit): string {
  const [level, riser] = [hangerSpacingFt, riserSpacingFt].map((feet) => feetText(feet * INCHES_PER_FOOT, unit));
  return `One hanger for every ${level} of pipe, or every ${riser} of riser.`;
}

/** Null where the plan needs no more than the minimum by length. */
export function extraSticksReason({ sticks, minimumByLength, kerfIn }: CuttingPlan): string | null {
  if (sticks.length <= minimumByLength) return null;
  const losses = kerfIn > 0 ? 'offcuts and kerf' : 'offcuts';
  return `By length alone, ${countLabel(minimumByLength, 'stick')} would do. Each piece must come whole from one stick, so ${losses} make it ${sticks.length}.`;
}

/** Each term with its sign, then their sum. The lines add up as shown. */
export function arithmeticOf({ terms, pieces }: Stretch, unit: LengthUnit): { lines: Figure[]; sum: Figure } {
  const rounded = roundedTerms(terms, unit);
  const lines = rounded.map(({ label, inches }, index) => {
    const sign = index === 0 ? '' : terms[index].inches < 0 ? '− ' : '+ ';
    return { label, text: sign + formatLength(Math.abs(inches), unit, 'fine') };
  });
  const label = pieces.length === 1 ? 'Before rounding' : `Pipe, in ${pieces.length} pieces`;
  return { lines, sum: { label, text: `= ${formatLength(totalOf(rounded), unit, 'fine')}` } };
}

export function rollingOffsetFigures(offset: RollingOffset, unit: LengthUnit): Figure[] {
  const [rise, roll, datum] = offset.isOnRiser ? ['Rise (along Y)', 'Roll (along X)', 'X'] : ['Rise', 'Roll', 'level'];
  return [
    { label: rise, text: formatLength(offset.riseIn, unit) },
    { label: roll, text: formatLength(offset.rollIn, unit) },
    { label: 'True offset', text: formatLength(offset.trueOffsetIn, unit) },
    { label: 'Travel', text: formatLength(offset.travelIn, unit) },
    { label: 'Roll angle', text: `${offset.rollAngleDeg.toFixed(1)}° from ${datum}` },
  ];
}

/** Where a set of fitting dimensions comes from. */
export function originText(origin: DimensionsOrigin): string {
  if (origin.kind === 'CATALOG') return origin.source;
  return origin.kind === 'CUSTOM' ? 'Your own, from My fittings' : 'Estimates, not yet confirmed';
}

export function dimensionFigures(dimensions: PipeDimensions, unit: LengthUnit): Figure[] {
  const lengths = {
    'Socket depth': dimensions.socketDepthIn,
    '90° takeoff': dimensions.takeoff90In,
    '45° takeoff': dimensions.takeoff45In,
    'Coupling gap': dimensions.couplingGapIn,
  };
  return Object.entries(lengths).flatMap(([label, inches]) =>
    inches === null ? [] : [{ label, text: formatLength(inches, unit, 'fine') }],
  );
}

/** `Valve 24" from Start`. */
export function inlineFittingText({ kind, distanceIn, from }: InlineFitting, unit: LengthUnit): string {
  return `${FITTING_LABELS[kind]} ${formatLength(distanceIn, unit)} from ${ROLE_LABELS[from]}`;
}

/** `On segment 2, 12" past the center of the 90° elbow`. */
export function seatText({ leg, offsetIn }: Seat, unit: LengthUnit): string {
  const [{ name }] = leg.joints;
  return `On segment ${leg.index + 1}, ${formatLength(offsetIn, unit)} past ${leg.index === 0 ? name : `the center of the ${name}`}`;
}
