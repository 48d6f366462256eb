import type { Vec3 } from '../../geometry/vector';
import type { Cell } from './cells';

/** The end of a shortest way from the goal into a free cell, for a thread that needs no elbows. */
export interface Trail {
  readonly cell: Cell;
  readonly x: number;
  readonly y: number;
  readonly z: number;
  /** Its length if it kept to the axes. */
  readonly squareLength: number;
  /** How often it has doubled back. */
  readonly hairpins: number;
  /** Its length with diagonals, up to the last hairpin. */
  readonly earlierLength: number;
  /** Its travel since then. On an axis with none, a trace of the travel before keeps the direction. */
  readonly travelX: number;
  readonly travelY: number;
  readonly travelZ: number;
}

const TRACE = 1e-3;

/** The length of the shortest way across a gap, along the axes and, where there are 45s, the diagonals. */
export function gapLength(x: number, y: number, z: number, has45s: boolean): number {
  const a = x < 0 ? -x : x;
  const b = y < 0 ? -y : y;
  const c = z < 0 ? -z : z;
  const total = a + b + c;
  if (!has45s) return total;
  const longest = a > b && a > c ? a : b > c ? b : c;
  return total - (2 - Math.SQRT2) * (2 * longest > total ? total - longest : total / 2);
}

export function trailFrom([x, y, z]: Vec3, cell: Cell): Trail {
  return { cell, x, y, z, squareLength: 0, hairpins: 0, earlierLength: 0, travelX: 0, travelY: 0, travelZ: 0 };
}

function opposes(travel: number, move: number): boolean {
  return travel * move < 0 && (move > TRACE || move < -TRACE);
}

function doublesBack(trail: Trail, x: number, y: number, z: number): boolean {
  return opposes(trail.travelX, x) || opposes(trail.travelY, y) || opposes(trail.travelZ, z);
}

function travelAfter(travel: number, move: number, isHairpin: boolean): number {
  if (opposes(travel, move)) return move;
  return travel * (isHairpin ? TRACE : 1) + (Math.abs(move) > TRACE ? move : 0);
}

/** The trail led on to the nearest point of a cell. */
export function trailInto(trail: Trail, cell: Cell): Trail {
  const x = Math.min(Math.max(trail.x, cell.min[0]), cell.max[0]);
  const y = Math.min(Math.max(trail.y, cell.min[1]), cell.max[1]);
  const z = Math.min(Math.max(trail.z, cell.min[2]), cell.max[2]);
  const isHairpin = doublesBack(trail, x - trail.x, y - trail.y, z - trail.z);
  return {
    cell,
    x,
    y,
    z,
    squareLength: squareLengthTo(trail, x, y, z),
    hairpins: trail.hairpins + (isHairpin ? 1 : 0),
    earlierLength: trail.earlierLength + (isHairpin ? gapLength(trail.travelX, trail.travelY, trail.travelZ, true) : 0),
    travelX: travelAfter(trail.travelX, x - trail.x, isHairpin),
    travelY: travelAfter(trail.travelY, y - trail.y, isHairpin),
    travelZ: travelAfter(trail.travelZ, z - trail.z, isHairpin),
  };
}

export function squareLengthTo(trail: Trail, x: number, y: number, z: number): number {
  return trail.squareLength + gapLength(x - trail.x, y - trail.y, z - trail.z, false);
}

/** Travel on two sides of a hairpin cannot share a diagonal, so each side is measured by itself. */
export function diagonalLengthTo(trail: Trail, toX: number, toY: number, toZ: number): number {
  const { earlierLength, travelX, travelY, travelZ } = trail;
  const x = toX - trail.x;
  const y = toY - trail.y;
  const z = toZ - trail.z;
  return doublesBack(trail, x, y, z)
    ? earlierLength + gapLength(travelX, travelY, travelZ, true) + gapLength(x, y, z, true)
    : earlierLength + gapLength(travelX + x, travelY + y, travelZ + z, true);
}
