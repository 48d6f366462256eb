import { sumOf } from '../../collections';
import { segmentsThrough } from '../../geometry/segment';
import { distance, EPSILON, type Vec3 } from '../../geometry/vector';

function heightOf(corners: readonly Vec3[]): number {
  return sumOf(segmentsThrough(corners), ([from, to]) => distance(from, to) * (from[2] + to[2] - 2 * corners[0][2]));
}

/** The best route found so far. Of equally cheap ones it keeps the highest, which passes over rather than under. */
export class Best {
  corners: Vec3[] | null = null;
  /** What a route must stay under to be worth offering. */
  cost: number;
  private readonly isValid: (corners: Vec3[]) => boolean;

  constructor(costToBeat: number, isValid: (corners: Vec3[]) => boolean) {
    this.cost = costToBeat - EPSILON;
    this.isValid = isValid;
  }

  offer(corners: Vec3[], cost: number): void {
    const isTie = cost > this.cost - 2 * EPSILON;
    if (this.corners && isTie && heightOf(corners) < heightOf(this.corners) + EPSILON) return;
    if (!this.isValid(corners)) return;
    this.corners = corners;
    this.cost = cost + EPSILON;
  }
}
