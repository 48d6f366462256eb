import { EPSILON } from '../../geometry/vector';
import type { KeepOut } from '../rules/keepOuts';
import { gapLength } from '../space/trail';
import { HEADINGS } from './headings';
import { positionAlong, type Ray } from './ray';

/** A ray counts as no worse than another if it costs up to this share of a lane's width more. */
const TOLERANCE = 0.1;

/** Near a port, a lane is at most this share of its distance from it wide. */
const TAPER = 0.3;

/** Rays that hit a box within this share of a lane's width hit the same spot. */
const SPOT_SHARE = 2 / 3;

/** A stretch of line that a ray has had its turns along. */
interface Claim {
  readonly from: number;
  readonly to: number;
  /** What the ray would cost at position 0 of its line. */
  readonly cost: number;
  readonly promise: number;
  readonly next: Claim | undefined;
}

/** Hashes one more number in, rounded to a whole one. */
export function mixed(hash: number, value: number): number {
  return Math.imul((hash ^ (hash >> 15)) + Math.round(value), 0x9e3779b1) >> 2;
}

/** Remembers where the search has been, so that it passes over rays that add nothing to one close beside them. */
export class Coverage {
  private readonly claims = new Map<number, Claim>();
  private readonly dodges = new Map<number, number>();
  private readonly root: Ray;
  private readonly goal: Ray;
  private readonly widest: number;
  private readonly narrowest: number;

  /** Parallel rays in one lane count as the same. Lanes are `laneWidth` wide, and narrow toward the two ends. */
  constructor(root: Ray, goal: Ray, laneWidth: number) {
    this.root = root;
    this.goal = goal;
    this.widest = laneWidth;
    this.narrowest = laneWidth / 4;
  }

  /**
   * Claims the ray's lane from `run` on. Where a ray that is no worse has claimed it already,
   * says whether that one goes just as far or further.
   */
  claim(ray: Ray, run: number): 'CLAIMED' | 'MATCHED' | 'OUTRUN' {
    const { heading, promise } = ray;
    const width = this.widthAt(ray.x + run * heading.x, ray.y + run * heading.y, ray.z + run * heading.z);
    let lane = mixed(0, heading.index + width * 1024);
    lane = mixed(lane, positionAlong(ray, HEADINGS[heading.across[0]]) / width);
    lane = mixed(lane, positionAlong(ray, HEADINGS[heading.across[1]]) / width);
    const corner = positionAlong(ray, heading) / heading.length;
    const from = corner + run * heading.length;
    const to = corner + ray.reach * heading.length;
    const cost = ray.cost - corner;
    const tolerance = TOLERANCE * width;

    const next = this.claims.get(lane);
    let isMatched = false;
    for (let claim = next; claim; claim = claim.next) {
      if (claim.from > from + width || claim.to < to - width || claim.to <= from + EPSILON) continue;
      if (claim.cost > cost + tolerance || claim.promise > promise + tolerance) continue;
      if (claim.to > to + EPSILON) return 'OUTRUN';
      isMatched = true;
    }
    if (isMatched) return 'MATCHED';
    this.claims.set(lane, { from, to, cost, promise, next });
    return 'CLAIMED';
  }

  /** False where a ray that is no worse came the same way to the same spot on the same box. */
  claimDodge(ray: Ray, { box }: KeepOut, promise: number): boolean {
    const { heading } = ray;
    const run = ray.reach > 0 ? ray.reach : 0;
    const x = ray.x + run * heading.x;
    const y = ray.y + run * heading.y;
    const z = ray.z + run * heading.z;
    const width = SPOT_SHARE * this.widthAt(x, y, z);
    let spot = mixed(mixed(0, heading.index), ray.parent?.heading.index ?? 0);
    for (let axis = 0; axis < 3; axis++) spot = mixed(spot, box.min[axis] * 64 + box.max[axis] * 16);
    spot = mixed(mixed(mixed(spot, x / width), y / width), z / width);
    if ((this.dodges.get(spot) ?? Infinity) <= promise + TOLERANCE * width) return false;
    this.dodges.set(spot, promise);
    return true;
  }

  private widthAt(x: number, y: number, z: number): number {
    const { root, goal } = this;
    const toRoot = gapLength(x - root.x, y - root.y, z - root.z, false);
    const toGoal = gapLength(x - goal.x, y - goal.y, z - goal.z, false);
    const wanted = TAPER * (toRoot < toGoal ? toRoot : toGoal);
    let width = this.widest;
    while (width > wanted && width > this.narrowest) width /= 2;
    return width;
  }
}
