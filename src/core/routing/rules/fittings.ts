import { sumOf } from '../../collections';
import { segmentsThrough } from '../../geometry/segment';
import { distance, type Vec3 } from '../../geometry/vector';
import { elbowAngles } from '../elbows';
import type { Scene, SceneEnd } from '../scene';

/** The least bare pipe between two fittings. */
export const SPARE_IN = 1;

/** An elbow costs as much as this many of its takeoffs of pipe. */
export const TAKEOFFS_PER_ELBOW = 4;

export function allows45s({ elbowMode, pipe }: Scene): boolean {
  return elbowMode === '90_45' && pipe.takeoff45In !== null;
}

export function takeoffOf({ pipe }: Scene, angle: 90 | 45): number {
  return angle === 90 ? pipe.takeoff90In : (pipe.takeoff45In ?? Infinity);
}

/** The takeoff at each corner, which is zero at Start and End. */
export function takeoffsAt(scene: Scene, corners: readonly Vec3[]): number[] {
  return [0, ...elbowAngles(corners).map((angle) => takeoffOf(scene, angle)), 0];
}

function socketAt({ pipe }: Scene, end: SceneEnd): number {
  return end.conn === 'FEMALE' ? pipe.socketDepthIn : 0;
}

/** The least distance from an end to the face of the nearest elbow. */
export function leadAt(scene: Scene, end: SceneEnd): number {
  return (end.hubLayingIn ?? 0) + Math.max(end.straightIn, SPARE_IN, socketAt(scene, end));
}

/** The least length of a route with no elbow. Its ends share their straight pipe, but not their hubs. */
export function shortestStraightRoute(scene: Scene): number {
  const { start, end } = scene;
  if (start.hubLayingIn === null && end.hubLayingIn === null) return Math.max(leadAt(scene, start), leadAt(scene, end));
  const between = Math.max(start.straightIn, end.straightIn, SPARE_IN, socketAt(scene, start) + socketAt(scene, end));
  return (start.hubLayingIn ?? 0) + between + (end.hubLayingIn ?? 0);
}

export function routeLength(corners: readonly Vec3[]): number {
  return sumOf(segmentsThrough(corners), (segment) => distance(segment[0], segment[1]));
}

/** Length plus the penalty for each elbow, in inches. */
export function routeCost(scene: Scene, corners: readonly Vec3[]): number {
  return routeLength(corners) + sumOf(takeoffsAt(scene, corners), (takeoff) => TAKEOFFS_PER_ELBOW * takeoff);
}
