import { DEGREE } from '../geometry/angle';
import type { Vec3 } from '../geometry/vector';
import type { Reading } from './steadiness';

/** Assumed for the sensor and the eye together. It has not been measured on a phone. */
const BASE_ERROR_RAD = 1 * DEGREE;
/** A phone that looks nearly straight up or down has no heading to speak of. */
const STEEPEST_SIGHTING_RAD = 60 * DEGREE;

/** A direction in the project's axes, and how far out it is likely to be. */
export interface Aim {
  direction: Vec3;
  errorRad: number;
}

/**
 * Where the back camera looks, for a device turned by Rz(alpha)·Rx(beta)·Ry(gamma), in radians. On an upright phone
 * alpha and gamma swing against each other, so no one angle is the heading.
 */
export function lookOf(alpha: number, beta: number, gamma: number): Vec3 {
  const forward = Math.sin(beta) * Math.cos(gamma);
  return [
    -Math.cos(alpha) * Math.sin(gamma) - Math.sin(alpha) * forward,
    -Math.sin(alpha) * Math.sin(gamma) + Math.cos(alpha) * forward,
    -Math.cos(beta) * Math.cos(gamma),
  ];
}

/** Clockwise from +Y, seen from above. */
export function headingOf([x, y]: Vec3): number {
  return Math.atan2(x, y);
}

export function pitchOf([x, y, z]: Vec3): number {
  return Math.atan2(z, Math.hypot(x, y));
}

export function canSightAlong(look: Vec3): boolean {
  return Math.abs(pitchOf(look)) <= STEEPEST_SIGHTING_RAD;
}

/** Turns a look from the sensor's frame into the project's, given the look that was sighted along +Y. */
export function inProjectAxes([east, north, up]: Vec3, sighted: Vec3): Vec3 {
  const [sin, cos] = [Math.sin(headingOf(sighted)), Math.cos(headingOf(sighted))];
  return [east * cos - north * sin, east * sin + north * cos, up];
}

export function aimOf(sighting: Reading, target: Reading): Aim {
  return {
    direction: inProjectAxes(target.look, sighting.look),
    errorRad: Math.hypot(BASE_ERROR_RAD, sighting.wobbleRad, target.wobbleRad),
  };
}

export function likelyErrorIn({ errorRad }: Aim, distanceIn: number): number {
  return distanceIn * errorRad;
}
