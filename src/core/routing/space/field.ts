import type { Box } from '../../geometry/box';
import type { KeepOut } from '../rules/keepOuts';
import { SLACK } from '../search/grid';
import { HEADINGS, LINE_COUNT, reverse, type Heading } from '../search/headings';
import { positionAlong, type Ray } from '../search/ray';

const BAND_COUNT = 128;

/** Where a box begins, measured along a heading. */
export function lowOf({ min, max }: Box, { x, y, z }: Heading): number {
  return x * (x > 0 ? min[0] : max[0]) + y * (y > 0 ? min[1] : max[1]) + z * (z > 0 ? min[2] : max[2]);
}

export function highOf(box: Box, heading: Heading): number {
  return -lowOf(box, reverse(heading));
}

/**
 * A box's sides are numbered low X, high X, low Y and so on. These are the two by which each heading can enter one,
 * which for a heading along an axis are the same.
 */
const FACED_SIDES = HEADINGS.map(({ vector }) => {
  const sides = vector.flatMap((move, axis) => (move === 0 ? [] : [2 * axis + (move > 0 ? 0 : 1)]));
  return { sideA: sides[0], sideB: sides[sides.length - 1] };
});

/** Where the ray's corner stands, measured in the direction that enters a box by this side. */
function positionToward({ x, y, z }: Ray, side: number): number {
  const position = side < 2 ? x : side < 4 ? y : z;
  return side & 1 ? -position : position;
}

/** Space cut into parallel bands, each with a bit for every keep-out that reaches into it. */
class Bands {
  readonly bits: Int32Array;
  private readonly normal: Heading;
  readonly words: number;
  private readonly from: number;
  private readonly width: number;

  constructor(keepOuts: readonly KeepOut[], bounds: Box, normal: Heading) {
    this.normal = normal;
    this.from = lowOf(bounds, normal);
    this.width = (highOf(bounds, normal) + 1 - this.from) / BAND_COUNT;
    this.words = Math.ceil(keepOuts.length / 32);
    this.bits = new Int32Array(BAND_COUNT * this.words);
    for (let index = 0; index < keepOuts.length; index++) {
      const { box } = keepOuts[index];
      const last = this.offsetAt(highOf(box, normal));
      for (let offset = this.offsetAt(lowOf(box, normal)); offset <= last; offset += this.words) {
        this.bits[offset + (index >> 5)] |= 1 << (index & 31);
      }
    }
  }

  offsetOf(ray: Ray): number {
    return this.offsetAt(positionAlong(ray, this.normal));
  }

  private offsetAt(position: number): number {
    const band = (position - this.from) / this.width;
    return (band > 0 ? (band < BAND_COUNT ? band | 0 : BAND_COUNT - 1) : 0) * this.words;
  }
}

/** The keep-outs, indexed for casting. A ray stays within two bands, and can only meet the boxes that are in both. */
export class Field {
  readonly keepOuts: readonly KeepOut[];
  /** Holds every obstacle and every point that the route must visit. */
  readonly bounds: Box;
  /** Where each keep-out's six sides stand, each measured inward. One array, for the sake of the cache. */
  private readonly sides: Float64Array;
  private readonly bands = new Array<Bands | undefined>(LINE_COUNT);

  constructor(keepOuts: readonly KeepOut[], bounds: Box) {
    this.keepOuts = keepOuts;
    this.bounds = bounds;
    this.sides = new Float64Array(6 * keepOuts.length);
    for (let index = 0; index < keepOuts.length; index++) {
      const { min, max } = keepOuts[index].box;
      for (let axis = 0; axis < 3; axis++) {
        this.sides[6 * index + 2 * axis] = min[axis] + SLACK;
        this.sides[6 * index + 2 * axis + 1] = SLACK - max[axis];
      }
    }
  }

  /** Sets how far the ray reaches and what stops it, ignoring the keep-outs that it may cross. */
  cast(ray: Ray, mayCross?: (keepOut: KeepOut) => boolean): void {
    const { sides } = this;
    const { across, index: heading } = ray.heading;
    const first = this.bandsAlong(across[0]);
    const second = this.bandsAlong(across[1]);
    const firstOffset = first.offsetOf(ray);
    const secondOffset = second.offsetOf(ray);
    const { sideA, sideB } = FACED_SIDES[heading];
    const fromA = positionToward(ray, sideA);
    const fromB = positionToward(ray, sideB);
    for (let word = 0; word < first.words; word++) {
      let candidates = first.bits[firstOffset + word] & second.bits[secondOffset + word];
      while (candidates !== 0) {
        const bit = 31 - Math.clz32(candidates);
        candidates ^= 1 << bit;
        const index = word * 32 + bit;
        const nearA = sides[6 * index + sideA] - fromA;
        const nearB = sides[6 * index + sideB] - fromB;
        // Negative for a ray that starts inside.
        const entry = nearA > nearB ? nearA : nearB;
        if (entry >= ray.reach) continue;
        const ahead = entry > 0 ? entry : 0;
        if (-sides[6 * index + (sideA ^ 1)] - fromA <= ahead || -sides[6 * index + (sideB ^ 1)] - fromB <= ahead)
          continue;
        if (this.passesBeside(ray, index) || mayCross?.(this.keepOuts[index])) continue;
        ray.reach = entry;
        ray.stop = this.keepOuts[index];
      }
    }
  }

  /** Whether the ray misses a keep-out on an axis along which it does not move. */
  private passesBeside({ x, y, z, heading }: Ray, index: number): boolean {
    const { sides } = this;
    const at = 6 * index;
    return (
      (heading.x === 0 && (x <= sides[at] || -x <= sides[at + 1])) ||
      (heading.y === 0 && (y <= sides[at + 2] || -y <= sides[at + 3])) ||
      (heading.z === 0 && (z <= sides[at + 4] || -z <= sides[at + 5]))
    );
  }

  private bandsAlong(normal: number): Bands {
    return (this.bands[normal] ??= new Bands(this.keepOuts, this.bounds, HEADINGS[normal]));
  }
}
