import { LINES } from './headings';
import type { Ray } from './ray';

interface Stretch {
  from: number;
  to: number;
  base: number;
  promise: number;
  next: Stretch | undefined;
}

export class Coverage {
  private readonly lines = new Map<number, Stretch>();
  private readonly width: number;
  constructor(width: number) {
    this.width = width;
  }

  /** 0 new, 1 covered with same end, 2 covered and passed */
  claim(ray: Ray, first: number, promise: number): number {
    const { heading, x, y, z } = ray;
    const { width } = this;
    const u = LINES[heading.across[0]];
    const v = LINES[heading.across[1]];
    const key =
      (Math.imul(Math.round((x * u[0] + y * u[1] + z * u[2]) / width), 0x9e3779b1) +
        Math.imul(Math.round((x * v[0] + y * v[1] + z * v[2]) / width), 0x85ebca77) +
        Math.imul(heading.index, 0xc2b2ae3d)) >>
      2;
    const along = (x * heading.x + y * heading.y + z * heading.z) / heading.length;
    const from = along + first * heading.length;
    const to = along + ray.reach * heading.length;
    const base = ray.cost - along;
    const head = this.lines.get(key);
    let result = 0;
    for (let s = head; s; s = s.next) {
      if (s.from <= from + width && s.to >= to - 1e-6 && s.base <= base + 1e-6 && s.promise <= promise + 1e-6) {
        if (s.to > to + 1e-6) return 2;
        result = 1;
      }
    }
    if (result) return result;
    this.lines.set(key, { from, to, base, promise, next: head });
    return 0;
  }
}
