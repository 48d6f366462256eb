'worklet';

import type { Vec3 } from '../../geometry/vector';
import type { Finish, Pipework, Solid } from '../model/types';
import type { Pixel } from '../paths';
import type { Projection } from '../projection';
import { isInView, mix, pixelDistance, rectAround, type Rect } from './plane';
import { outlineOf, seenRing, type SeenRing } from './solids';

const THINNEST_RADIUS_PX = { foreground: 3, background: 1.8 };
const LEAST_LIP_PX = 1;
const SHORTEST_PX = 0.75;

/** A solid, or half of a long one, as it lies in the picture. */
export interface Piece {
  readonly finish: Finish;
  readonly rings: readonly SeenRing[];
  /** The centers of its first and last rings, on the site. */
  readonly spine: readonly [Vec3, Vec3];
  readonly outline: readonly Pixel[];
  readonly bounds: Rect;
  /** Its first ring is the middle of a pipe, where no edge is drawn. */
  readonly isHalf: boolean;
  /** The piece before it in the run, and how far the run leans toward the viewer there. Two halves have no lean. */
  readonly joint: { readonly piece: Piece; readonly lean: number | null } | null;
}

/** Pipe is drawn at its true diameter until that is too thin to see. */
export function pipeRadiusPx(radiusIn: number, scale: number): number {
  return Math.max(radiusIn * scale, THINNEST_RADIUS_PX.foreground);
}

/** Other routes than the subject may grow thinner, so that it stands out among them. */
export function backgroundRadiusPx(radiusIn: number, scale: number): number {
  return Math.max(radiusIn * scale, THINNEST_RADIUS_PX.background);
}

export function pointBetween(from: Vec3, to: Vec3, share: number): Vec3 {
  return [mix(from[0], to[0], share), mix(from[1], to[1], share), mix(from[2], to[2], share)];
}

function lengthPx(from: SeenRing, to: SeenRing): number {
  return Math.hypot(pixelDistance(from.center, to.center), to.center[2] - from.center[2]);
}

function pieceOf(
  finish: Finish,
  rings: SeenRing[],
  spine: Piece['spine'],
  isHalf: boolean,
  joint: Piece['joint'],
): Piece {
  const outline = outlineOf(rings, isHalf);
  return { finish, rings, spine, outline, bounds: rectAround(outline), isHalf, joint };
}

/** From a square cut just past the middle of a pipe, so that the halves leave no gap, to one of its ends. */
function halfRings(end: SeenRing, other: SeenRing, way: number): SeenRing[] {
  const { axis, radius } = end;
  const flat = way / Math.sqrt(axis[0] * axis[0] + axis[1] * axis[1]);
  const center = pointBetween(end.center, other.center, 0.5 + 0.6 / pixelDistance(end.center, other.center));
  return [
    { center, axis: [axis[0] * flat, axis[1] * flat, 0], radius },
    { center: end.center, axis: [axis[0] * way, axis[1] * way, axis[2] * way], radius },
  ];
}

/**
 * A run that comes toward the viewer stacks each solid on the one before, and would use up the depth slots.
 * The halves of a long pipe do not overlap, so the stack starts again at each.
 */
function splitPieces(solid: Solid, finish: Finish, rings: SeenRing[], before: Piece | null): Piece[] {
  const first = rings[0];
  const last = rings[rings.length - 1];
  const from = solid.rings[0].center;
  const to = solid.rings[rings.length - 1].center;
  const joint = solid.isJoined && before ? { piece: before, lean: first.axis[2] } : null;
  const isLong = solid.segmentIndex !== undefined && pixelDistance(first.center, last.center) > 4 * first.radius;
  if (!isLong) return [pieceOf(finish, rings, [from, to], false, joint)];
  const middle = pointBetween(from, to, 0.5);
  const half = pieceOf(finish, halfRings(first, last, -1), [middle, from], true, joint);
  return [half, pieceOf(finish, halfRings(last, first, 1), [middle, to], true, { piece: half, lean: null })];
}

/** What is in view of one route, in as much detail as the zoom can show. */
export function piecesOf(pipework: Pipework, projection: Projection, selectedSegment: number | null): Piece[] {
  const pipePx = (pipework.isSubject ? pipeRadiusPx : backgroundRadiusPx)(pipework.radius, projection.scale);
  const radiusPx = (girth: number): number => Math.max(girth * pipePx, girth > 1.15 ? pipePx + LEAST_LIP_PX : 0);
  const solids = pipework.tiers.find(({ fromScale }) => projection.scale >= fromScale)?.solids ?? [];
  const pieces: Piece[] = [];
  for (const solid of solids) {
    const finish = pipework.isSubject && solid.segmentIndex === selectedSegment ? 'selected' : solid.finish;
    const rings = solid.rings.map((ring) => seenRing(projection, ring, radiusPx(ring.radius / pipework.radius)));
    // From far off, pipe is drawn much too thick, and a short piece of it would be a mere washer.
    const isSpeck = rings.length === 2 && lengthPx(rings[0], rings[1]) < SHORTEST_PX;
    if (!isSpeck) pieces.push(...splitPieces(solid, finish, rings, pieces[pieces.length - 1] ?? null));
  }
  return pieces.filter(({ bounds }) => isInView(bounds, projection));
}
