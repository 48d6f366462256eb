import { sumOf } from '../collections';
import type { Vec3 } from '../geometry/vector';
import { FITTING_LABELS, ROLE_LABELS } from '../model/labels';
import type { PipeDimensions } from '../model/pipe';
import type { InlineFitting, Role, RouteNode } from '../model/route';
import { elbowAngles } from '../routing/elbows';

export type Ends = Record<Role, Pick<RouteNode, 'conn' | 'hub'>>;
export type ElbowDimensions = Omit<PipeDimensions, 'couplingGapIn'>;

/** One line of a cut's arithmetic. What comes off the cut is negative. */
export interface Term {
  label: string;
  inches: number;
}

/** A point that cuts are measured from, and what it does to the cut on either side. */
export interface Joint {
  name: string;
  terms: Term[];
}

export function totalOf(terms: readonly Term[]): number {
  return sumOf(terms, ({ inches }) => inches);
}

/** Center to center, less takeoffs and laying lengths, plus each socket that the pipe enters. */
export function cutBetween(first: Joint, second: Joint, ctcIn: number): number {
  return ctcIn + totalOf(first.terms) + totalOf(second.terms);
}

export function elbowTakeoff(pipe: ElbowDimensions, angle: 90 | 45): number {
  const takeoffIn = pipe[`takeoff${angle}In`];
  if (takeoffIn === null) throw new Error('This route turns 45°, but its material has no 45° elbow.');
  return takeoffIn;
}

/** The joint at each corner: Start, each elbow, then End. */
export function cornerJoints(corners: readonly Vec3[], pipe: ElbowDimensions, ends: Ends): Joint[] {
  const elbows = elbowAngles(corners).map((angle) => ({
    name: FITTING_LABELS[`ELBOW${angle}`],
    terms: [
      { label: `${angle}° elbow takeoff`, inches: -elbowTakeoff(pipe, angle) },
      { label: `${angle}° elbow socket`, inches: pipe.socketDepthIn },
    ],
  }));
  return [endJoint('start', ends, pipe), ...elbows, endJoint('end', ends, pipe)];
}

export function inlineJoint({ kind, layingLengthIn }: InlineFitting): Joint {
  const name = FITTING_LABELS[kind];
  return { name, terms: [{ label: `${name}, half its laying length`, inches: -layingLengthIn / 2 }] };
}

function endJoint(role: Role, ends: Ends, pipe: ElbowDimensions): Joint {
  const { conn, hub } = ends[role];
  const name = ROLE_LABELS[role];
  const withTerm = (label: string, inches: number): Joint => ({ name, terms: [{ label, inches }] });
  if (conn === 'MALE') return withTerm(`Socket at ${name} (male)`, pipe.socketDepthIn);
  if (hub) return withTerm(`${FITTING_LABELS[hub.kind]} at ${name}, laying length`, -hub.layingLengthIn);
  return withTerm(`Nothing at ${name} (female)`, 0);
}
