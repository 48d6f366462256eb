import { dot, EPSILON, magnitude, pointAlong, subtract, type Vec3 } from '../geometry/vector';
import type { Leg } from './run';

/** The fitter's figures for two rolled 45s and the segment between them. */
export interface RollingOffset {
  /** The shift up or down, square to the run. On a riser, the shift along Y. */
  riseIn: number;
  /** The shift sideways. On a riser, the shift along X. */
  rollIn: number;
  trueOffsetIn: number;
  /** Center to center. */
  travelIn: number;
  /** How far the elbows are rolled from level. On a riser, from the X axis. */
  rollAngleDeg: number;
  isOnRiser: boolean;
}

/** Null for a leg along an axis or in the plane of two, whose elbows need no rolling. */
export function rollingOffsetOf({ from, to, direction, ctcIn }: Leg, before: Leg | undefined): RollingOffset | null {
  if (!before || direction.some((component) => Math.abs(component) < EPSILON)) return null;
  const along = before.direction;
  const squareToRun = (vector: Vec3): Vec3 => pointAlong(vector, along, -dot(vector, along));
  const isOnRiser = Math.abs(along[2]) > 1 - EPSILON;
  const up = squareToRun(isOnRiser ? [0, 1, 0] : [0, 0, 1]);
  const shift = squareToRun(subtract(to, from));

  const riseIn = Math.abs(dot(shift, up)) / magnitude(up);
  const rollIn = magnitude(pointAlong(shift, up, -dot(shift, up) / dot(up, up)));
  const rollAngleDeg = (Math.atan2(riseIn, rollIn) * 180) / Math.PI;
  return { riseIn, rollIn, trueOffsetIn: magnitude(shift), travelIn: ctcIn, rollAngleDeg, isOnRiser };
}
