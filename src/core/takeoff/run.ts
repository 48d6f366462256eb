import { segmentsThrough } from '../geometry/segment';
import { directionBetween, distance, type Vec3 } from '../geometry/vector';
import type { PipeDimensions } from '../model/pipe';
import type { Role, Route, Solution } from '../model/route';
import { cornerJoints, type Joint } from './joints';

export interface Leg {
  /** From 0. People are shown it from 1. */
  index: number;
  from: Vec3;
  to: Vec3;
  direction: Vec3;
  ctcIn: number;
  /** How far along the run's center line it begins. */
  startsAtIn: number;
  joints: [Joint, Joint];
}

/** A solved route's center line, measured out from Start. */
export interface Run extends Pick<Route, Role> {
  pipe: PipeDimensions;
  legs: Leg[];
  lengthIn: number;
}

export function runOf({ start, end }: Route, { corners, dimensions: pipe }: Solution): Run {
  const joints = cornerJoints(corners, pipe, { start, end });
  const legs: Leg[] = [];
  let lengthIn = 0;
  for (const [index, [from, to]] of segmentsThrough(corners).entries()) {
    const ctcIn = distance(from, to);
    const direction = directionBetween(from, to);
    legs.push({ index, from, to, direction, ctcIn, startsAtIn: lengthIn, joints: [joints[index], joints[index + 1]] });
    lengthIn += ctcIn;
  }
  return { start, end, pipe, legs, lengthIn };
}

/** The bare straight pipe asked for at the leg's two ends. */
export function straightsOf({ start, end, legs }: Run, { index }: Leg): [number, number] {
  return [index === 0 ? start.straightIn : 0, index === legs.length - 1 ? end.straightIn : 0];
}
