import type { Box } from '../../geometry/box';
import type { KeepOut } from '../rules/keepOuts';
import { FAR_IN } from '../rules/room';
import { SLACK } from './grid';
import { LINES } from './headings';
import type { Ray } from './ray';

const BANDS = 64;

/** Where a box begins, measured along a direction. */
export function lowOf({ min, max }: Box, x: number, y: number, z: number): number {
  return x * (x > 0 ? min[0] : max[0]) + y * (y > 0 ? min[1] : max[1]) + z * (z > 0 ? min[2] : max[2]);
}

/** The run at which a ray enters a box: negative if it starts inside, and Infinity if it misses. */
export function entryInto({ min, max }: Box, { x, y, z, heading }: Ray): number {
  let entry = -Infinity;
  let exit = Infinity;
  for (let axis = 0; axis < 3; axis++) {
    const from = axis === 0 ? x : axis === 1 ? y : z;
    const low = min[axis] + SLACK - from;
    const high = max[axis] - SLACK - from;
    const move = heading.vector[axis];
    if (move === 0) {
      if (low >= 0 || high <= 0) return Infinity;
    } else {
      const near = move > 0 ? low : -high;
      const far = move > 0 ? high : -low;
      if (near > entry) entry = near;
      if (far < exit) exit = far;
    }
  }
  return entry < exit && exit > 0 ? entry : Infinity;
}

/** Space cut into parallel bands, each with a bit for every keep-out that reaches into it. */
class Bands {
  readonly bits: Int32Array;
  private readonly words: number;
  private readonly x: number;
  private readonly y: number;
  private readonly z: number;
  private readonly from: number;
  private readonly width: number;

  constructor(keepOuts: readonly KeepOut[], bounds: Box, line: number) {
    const [x, y, z] = LINES[line];
    this.x = x;
    this.y = y;
    this.z = z;
    this.from = lowOf(bounds, x, y, z);
    this.width = (1 - lowOf(bounds, -x, -y, -z) - this.from) / BANDS;
    this.words = Math.ceil(keepOuts.length / 32);
    this.bits = new Int32Array(BANDS * this.words);
    for (let index = 0; index < keepOuts.length; index++) {
      const { box } = keepOuts[index];
      const last = this.offsetAt(-lowOf(box, -x, -y, -z));
      for (let offset = this.offsetAt(lowOf(box, x, y, z)); offset <= last; offset += this.words) {
        this.bits[offset + (index >> 5)] |= 1 << (index & 31);
      }
    }
  }

  offsetOf(ray: Ray): number {
    return this.offsetAt(ray.x * this.x + ray.y * this.y + ray.z * this.z);
  }

  private offsetAt(position: number): number {
    const band = (position - this.from) / this.width;
    return (band > 0 ? (band < BANDS ? band | 0 : BANDS - 1) : 0) * this.words;
  }
}

function boundsOfObstacles(keepOuts: readonly KeepOut[]): Box {
  const min: [number, number, number] = [FAR_IN, FAR_IN, FAR_IN];
  const max: [number, number, number] = [-FAR_IN, -FAR_IN, -FAR_IN];
  for (const { box, blocker } of keepOuts) {
    if (typeof blocker === 'string') continue;
    for (let axis = 0; axis < 3; axis++) {
      if (box.min[axis] < min[axis]) min[axis] = box.min[axis];
      if (box.max[axis] > max[axis]) max[axis] = box.max[axis];
    }
  }
  return { min, max };
}

/** The keep-outs, indexed for casting. A ray stays in one band of each line square to it, and meets only boxes in both. */
export class Field {
  readonly keepOuts: readonly KeepOut[];
  private readonly bounds: Box;
  private readonly bands: (Bands | undefined)[] = LINES.map(() => undefined);

  constructor(keepOuts: readonly KeepOut[]) {
    this.keepOuts = keepOuts;
    this.bounds = boundsOfObstacles(keepOuts);
  }

  /** Sets how far the ray reaches, and what stops it. */
  cast(ray: Ray): void {
    const first = this.bandsAlong(ray.heading.across[0]);
    const second = this.bandsAlong(ray.heading.across[1]);
    const firstOffset = first.offsetOf(ray);
    const secondOffset = second.offsetOf(ray);
    for (let word = 0; word * 32 < this.keepOuts.length; word++) {
      let candidates = first.bits[firstOffset + word] & second.bits[secondOffset + word];
      while (candidates !== 0) {
        const bit = 31 - Math.clz32(candidates);
        candidates ^= 1 << bit;
        stopAt(this.keepOuts[word * 32 + bit], ray);
      }
    }
  }

  private bandsAlong(line: number): Bands {
    return (this.bands[line] ??= new Bands(this.keepOuts, this.bounds, line));
  }
}

/** Cuts the ray short if it runs into the keep-out. */
export function stopAt(keepOut: KeepOut, ray: Ray): void {
  const entry = entryInto(keepOut.box, ray);
  if (entry < ray.reach) {
    ray.reach = entry;
    ray.stop = keepOut;
  }
}
