import type { Vec3 } from '../../geometry/vector';
import { SPARE_IN } from '../rules/fittings';
import type { KeepOut } from '../rules/keepOuts';
import { stepsUp } from './grid';
import type { Heading } from './headings';
import type { Turn } from './kit';

/** A corner and the heading out of it. With its ancestors it is a route so far. Distances along it are runs. */
export interface Ray {
  readonly parent: Ray | null;
  /** The elbow at this corner, and how far along the parent it stands. */
  readonly turn: Turn;
  readonly run: number;
  readonly heading: Heading;
  readonly x: number;
  readonly y: number;
  readonly z: number;
  /** Of the route up to and including this corner's elbow. */
  readonly cost: number;
  /** The least pipe between this corner and the next elbow's face. */
  readonly lead: number;
  /** How much of `run` was added to line up with the goal. It may be taken back and worked out afresh. */
  stretch: number;
  /** A ray that was moved to pass a box does not turn until it gets there. */
  earliestTurn: number;
  stage: 'NEW' | 'CAST' | 'TURNED';
  reach: number;
  stop: KeepOut | null;
}

function rayAt(
  parent: Ray | null,
  turn: Turn,
  run: number,
  x: number,
  y: number,
  z: number,
  cost: number,
  lead: number,
): Ray {
  const { heading } = turn;
  return {
    parent,
    turn,
    run,
    heading,
    x,
    y,
    z,
    cost,
    lead,
    stretch: 0,
    earliestTurn: 0,
    stage: 'NEW',
    reach: Infinity,
    stop: null,
  };
}

export function rootRay(point: Vec3, heading: Heading, lead: number): Ray {
  return rayAt(null, { heading, takeoff: 0, cost: 0 }, 0, point[0], point[1], point[2], 0, lead);
}

export function turnOff(parent: Ray, run: number, turn: Turn): Ray {
  const { heading } = parent;
  const x = parent.x + run * heading.x;
  const y = parent.y + run * heading.y;
  const z = parent.z + run * heading.z;
  return rayAt(parent, turn, run, x, y, z, parent.cost + run * heading.length + turn.cost, turn.takeoff + SPARE_IN);
}

/** The shortest run along a ray that holds its fittings, up to an elbow with this takeoff. */
export function shortestRun(ray: Ray, takeoff: number, step: number): number {
  return stepsUp((ray.lead + takeoff) / ray.heading.length, step);
}

/** Where the first elbow with this takeoff is worth placing. */
export function firstTurn(ray: Ray, takeoff: number, step: number): number {
  const shortest = shortestRun(ray, takeoff, step);
  return shortest > ray.earliestTurn ? shortest : ray.earliestTurn;
}

export function cornersTo(ray: Ray): Vec3[] {
  const corners: Vec3[] = [];
  for (let link: Ray | null = ray; link; link = link.parent) corners.push([link.x, link.y, link.z]);
  return corners.reverse();
}
