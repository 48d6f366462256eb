import { vectorFrom, type Vec3 } from '@/core/geometry/vector';

const MODULUS = 2_147_483_647;

/** Seeded chance that gives the same numbers on every engine. Lengths come in sixteenths, as a tape reads them. */
export class Dice {
  private state: number;

  constructor(seed: number) {
    this.state = ((Math.imul(seed + 1, 0x9e3779b1) >>> 0) % (MODULUS - 1)) + 1;
  }

  share(): number {
    this.state = (this.state * 48_271) % MODULUS;
    return this.state / MODULUS;
  }

  length(min: number, max: number): number {
    return Math.round(16 * (min + this.share() * (max - min))) / 16;
  }

  point(min: Vec3, max: Vec3): Vec3 {
    return vectorFrom((axis) => this.length(min[axis], max[axis]));
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.share() * items.length)];
  }
}
