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
  /** The low and high side of each keep-out on each axis, in one array for the sake of the cache. */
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
        this.sides[6 * index + 2 * axis + 1] = max[axis] - SLACK;
      }
    }
  }

  /** Sets how far the ray reaches and what stops it, ignoring the keep-outs that it may cross. */
  cast(ray: Ray, mayCross?: (keepOut: KeepOut) => boolean): void {
    const first = this.bandsAlong(ray.heading.across[0]);
    const second = this.bandsAlong(ray.heading.across[1]);
    const firstOffset = first.offsetOf(ray);
    const secondOffset = second.offsetOf(ray);
    for (let word = 0; word < first.words; word++) {
      let candidates = first.bits[firstOffset + word] & second.bits[secondOffset + word];
      while (candidates !== 0) {
        const bit = 31 - Math.clz32(candidates);
        candidates ^= 1 << bit;
        const index = word * 32 + bit;
        const entry = this.entryInto(index, ray);
        if (entry < ray.reach && !mayCross?.(this.keepOuts[index])) {
          ray.reach = entry;
          ray.stop = this.keepOuts[index];
        }
      }
    }
  }

  /** The run at which a ray enters a keep-out: negative if it starts inside, and Infinity if it misses. */
  private entryInto(index: number, ray: Ray): number {
    const { heading } = ray;
    let entry = -Infinity;
    let exit = Infinity;
    for (let axis = 0; axis < 3; axis++) {
      const from = axis === 0 ? ray.x : axis === 1 ? ray.y : ray.z;
      const move = axis === 0 ? heading.x : axis === 1 ? heading.y : heading.z;
      const low = this.sides[6 * index + 2 * axis] - from;
      const high = this.sides[6 * index + 2 * axis + 1] - from;
      const near = move < 0 ? -high : low;
      const far = move < 0 ? -low : high;
      if (far <= 0 || (move === 0 && near >= 0)) return Infinity;
      if (move !== 0 && near > entry) entry = near;
      if (move !== 0 && far < exit) exit = far;
    }
    return entry < exit ? entry : Infinity;
  }

  private bandsAlong(normal: number): Bands {
    return (this.bands[normal] ??= new Bands(this.keepOuts, this.bounds, HEADINGS[normal]));
  }
}
