'worklet';

import type { Ring } from '../model/types';
import { polygonPath, type Pixel } from '../paths';
import { projectDirection, projectPoint, type Projection, type ViewPoint } from '../projection';
import { clamp, heading, pixelDistance, stepFrom } from './plane';

/** The light comes from over the viewer's left shoulder. */
const LIGHT: Pixel = [-0.6, -0.8];
/** Keeps a heading just short of square to a pipe, so that it tells the pipe's two ends apart. */
const HAIR = 1e-4;
/** On thinner pipe, the shade along the lit edge is too fine to see. */
const BOTH_EDGES_FROM_PX = 5;

/** A ring as the viewer sees it, in pixels. */
export interface SeenRing {
  readonly center: ViewPoint;
  readonly axis: ViewPoint;
  readonly radius: number;
}

export function seenRing(projection: Projection, ring: Ring, radius: number): SeenRing {
  return { center: projectPoint(projection, ring.center), axis: projectDirection(projection, ring.axis), radius };
}

/** The point of any of the rings that lies farthest along a heading. */
function farthestPoint(rings: readonly SeenRing[], x: number, y: number): Pixel {
  let farthest: Pixel = rings[0].center;
  let most = -Infinity;
  for (let index = 0; index < rings.length; index++) {
    const { center, axis, radius } = rings[index];
    const lean = x * axis[0] + y * axis[1];
    const spread = Math.sqrt(Math.max(1 - lean * lean, 1e-12));
    const reach = center[0] * x + center[1] * y + radius * spread;
    if (reach <= most) continue;
    most = reach;
    const stretch = radius / spread;
    farthest = [center[0] + (x - lean * axis[0]) * stretch, center[1] + (y - lean * axis[1]) * stretch];
  }
  return farthest;
}

/**
 * The silhouette of the skin over the rings, clockwise from one side of the first.
 * An open one stops at that ring's other side.
 */
export function outlineOf(rings: readonly SeenRing[], isOpen: boolean): Pixel[] {
  const way = heading(rings[0].center, rings[rings.length - 1].center);
  const side = Math.atan2(way[1], way[0]) - Math.PI / 2;
  const steps = 2 * clamp(Math.round(1.3 * Math.sqrt(rings[0].radius)), 2, 12);
  const outline: Pixel[] = [];
  const reachOut = (angle: number): void => {
    const point = farthestPoint(rings, Math.cos(angle), Math.sin(angle));
    if (outline.length === 0 || pixelDistance(outline[outline.length - 1], point) > 0.1) outline.push(point);
  };
  const stride = (Math.PI - 2 * HAIR) / steps;
  reachOut(side - HAIR);
  for (let step = 0; step <= steps; step++) reachOut(side + HAIR + step * stride);
  for (let step = 0; step < (isOpen ? 1 : steps); step++) reachOut(side + Math.PI + HAIR + step * stride);
  return outline;
}

export function discPath(ring: SeenRing): string {
  return polygonPath(outlineOf([ring], false));
}

/** A point on the half of the ring that faces the viewer, from −1 at one edge of the pipe to 1 at the other. */
function surfacePoint({ center, axis, radius }: SeenRing, way: Pixel, across: number): Pixel {
  return stepFrom(center, way, -axis[2] * radius * Math.sqrt(1 - across * across), across * radius);
}

/** How far the right side of a pipe is turned to the light, from −1 to 1. */
function litOf(way: Pixel): number {
  return way[0] * LIGHT[1] - way[1] * LIGHT[0];
}

/** The two borders of a stripe, across the pipe. */
type Stripe = (lit: number) => readonly [number, number];

function stripePath(rings: readonly SeenRing[], ways: readonly Pixel[], stripe: Stripe): string {
  const arcSteps = clamp(Math.round(rings[0].radius / 7), 1, 6);
  const left: Pixel[] = [];
  const right: Pixel[] = [];
  for (let index = 0; index < rings.length; index++) {
    const way = ways[index];
    const borders = stripe(litOf(way));
    const isLast = index === rings.length - 1;
    left.push(surfacePoint(rings[index], way, borders[0]));
    // At either end the stripe follows the curve of the ring.
    for (let step = 1; step < arcSteps && (index === 0 || isLast); step++) {
      const across = borders[0] + ((borders[1] - borders[0]) * step) / arcSteps;
      (isLast ? left : right).push(surfacePoint(rings[index], way, across));
    }
    right.push(surfacePoint(rings[index], way, borders[1]));
  }
  return polygonPath(left.concat(right.reverse()));
}

/** The stripes of shade and of shine that make a solid look round. */
export function shadingOf(rings: readonly SeenRing[]): { shade: string; shine: string } {
  const first = rings[0];
  const last = rings[rings.length - 1];
  const wayOf = ({ axis }: SeenRing): Pixel =>
    Math.abs(axis[2]) < 0.9999 ? heading([0, 0], axis) : heading(first.center, last.center);
  // Where a bend doubles back in the picture, its far part is behind its near part.
  const nearWay = wayOf(first.center[2] > last.center[2] ? first : last);
  const shown = rings.filter(
    ({ axis }) => axis[0] * nearWay[0] + axis[1] * nearWay[1] > -0.01 || Math.abs(axis[2]) < 0.8,
  );
  const ways = shown.map(wayOf);
  const isLitOnRight = litOf(nearWay) > 0;
  const hasBothEdges = first.radius >= BOTH_EDGES_FROM_PX;
  return {
    shade:
      (hasBothEdges || isLitOnRight ? stripePath(shown, ways, (lit) => [-1, -0.62 + 0.36 * lit]) : '') +
      (hasBothEdges || !isLitOnRight ? stripePath(shown, ways, (lit) => [0.62 + 0.36 * lit, 1]) : ''),
    shine: stripePath(shown, ways, (lit) => [0.45 * lit - 0.17, 0.45 * lit + 0.17]),
  };
}
