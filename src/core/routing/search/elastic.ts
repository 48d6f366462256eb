import { turnOff, type Ray } from './ray';

/** How many of a route's latest segments may change length to aim at the goal. */
const ELASTIC_SEGMENTS = 8;

/** The segments before a ray that may still change length. */
export interface Elastic {
  /** How far their stretches carry the ray, and how much pipe they add. */
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly length: number;
  /** A bit for the heading of each one that is stretched, and of each one that is not, as numbered in `view`. */
  aimed: number;
  unaimed: number;
  view: readonly number[] | null;
}

export function elasticBefore(ray: Ray): Elastic {
  let x = 0;
  let y = 0;
  let z = 0;
  let length = 0;
  for (let link = ray, depth = 0; link.parent && depth < ELASTIC_SEGMENTS; link = link.parent, depth++) {
    const { stretch } = link;
    if (stretch === 0) continue;
    const { heading } = link.parent;
    x += stretch * heading.x;
    y += stretch * heading.y;
    z += stretch * heading.z;
    length += stretch * heading.length;
  }
  return { x, y, z, length, aimed: 0, unaimed: 0, view: null };
}

export function changeView(elastic: Elastic, ray: Ray, view: readonly number[]): void {
  let aimed = 0;
  let unaimed = 0;
  for (let link = ray, depth = 0; link.parent && depth < ELASTIC_SEGMENTS; link = link.parent, depth++) {
    if (link.stretch > 0) aimed |= 1 << view[link.parent.heading.index];
    else unaimed |= 1 << view[link.parent.heading.index];
  }
  elastic.aimed = aimed;
  elastic.unaimed = unaimed;
  elastic.view = view;
}

/** The same route, with its segments held at their present lengths. */
export function pinned(ray: Ray, depth: number = ELASTIC_SEGMENTS): Ray {
  if (depth === 0 || !ray.parent) return ray;
  const parent = pinned(ray.parent, depth - 1);
  if (parent === ray.parent && ray.stretch === 0) return ray;
  const copy = turnOff(parent, ray.run, ray.turn);
  copy.stage = 'CAST';
  copy.reach = ray.reach;
  return copy;
}
