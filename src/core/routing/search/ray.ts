import type { Vec3 } from '../../geometry/vector';
import type { KeepOut } from '../rules/keepOuts';
import { SLACK, stepsUp } from './grid';
import type { Heading } from './headings';
import type { Turn } from './kit';

/** A corner and the heading out of it. With its ancestors it is a route so far. Distances along it are runs. */
export interface Ray {
  readonly parent: Ray | null;
  /** The elbow at this corner. */
  readonly turn: Turn;
  /** How far along the parent the corner stands. */
  readonly run: number;
  readonly heading: Heading;
  readonly x: number;
  readonly y: number;
  readonly z: number;
  /** Of the route up to and including this corner's elbow. */
  readonly cost: number;
  /** The estimated cost of a whole route by way of this ray. */
  promise: number;
  /** How much of `run` was added to aim at the goal. It may be taken back and worked out afresh. */
  stretch: number;
  /** No elbow stands before this run. */
  earliestTurn: number;
  /** The dodge that made this ray: how many segments back one was lengthened or, if negative, shortened. */
  slide: number;
  /** How many visits to its block of space the ray has been set back for. */
  visitsCharged: number;
  /** A ray is cast only once it is taken from the queue. When it has had its turns, it is left with its dodges. */
  stage: 'NEW' | 'CAST' | 'STOPPED';
  reach: number;
  stop: KeepOut | null;
}

function rayAt(parent: Ray | null, turn: Turn, run: number, x: number, y: number, z: number, cost: number): Ray {
  const { heading } = turn;
  // prettier-ignore
  return {
    parent, turn, run, heading, x, y, z, cost,
    promise: cost, stretch: 0, earliestTurn: 0, slide: 0, visitsCharged: 0, stage: 'NEW', reach: Infinity, stop: null,
  };
}

export function rootRay(point: Vec3, heading: Heading, lead: number): Ray {
  const ray = rayAt(null, { heading, takeoff: 0, lead, cost: 0 }, 0, point[0], point[1], point[2], 0);
  ray.stage = 'CAST';
  return ray;
}

export function turnOff(parent: Ray, run: number, turn: Turn): Ray {
  const { heading } = parent;
  const x = parent.x + run * heading.x;
  const y = parent.y + run * heading.y;
  const z = parent.z + run * heading.z;
  return rayAt(parent, turn, run, x, y, z, parent.cost + run * heading.length + turn.cost);
}

/** The shortest run along a ray that holds its fittings, up to an elbow with this takeoff. */
export function shortestRun(ray: Ray, takeoff: number, step: number): number {
  return stepsUp((ray.turn.lead + takeoff) / ray.heading.length, step);
}

/** The first run at which an elbow with this takeoff may stand. */
export function firstTurn(ray: Ray, takeoff: number, step: number): number {
  const shortest = shortestRun(ray, takeoff, step);
  return shortest > ray.earliestTurn ? shortest : ray.earliestTurn;
}

/** Whether the route's last three elbows stand as close together as they can. A fourth seldom pays. */
export function endsInWriggle(ray: Ray, step: number): boolean {
  const { parent } = ray;
  if (!parent?.parent?.parent) return false;
  return (
    ray.run <= shortestRun(parent, ray.turn.takeoff, step) + SLACK &&
    parent.run <= shortestRun(parent.parent, parent.turn.takeoff, step) + SLACK
  );
}

export function pointOn({ x, y, z, heading }: Ray, run: number): Vec3 {
  return [x + run * heading.x, y + run * heading.y, z + run * heading.z];
}

/** Where the ray's corner stands, measured along a heading. */
export function positionAlong(ray: Ray, { x, y, z }: Heading): number {
  return ray.x * x + ray.y * y + ray.z * z;
}

export function cornersTo(ray: Ray): Vec3[] {
  const corners: Vec3[] = [];
  for (let link: Ray | null = ray; link; link = link.parent) corners.push([link.x, link.y, link.z]);
  return corners.reverse();
}
