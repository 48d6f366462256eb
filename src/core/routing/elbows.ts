import { directionBetween, dot, type Vec3 } from '../geometry/vector';

/** The cosine of the turn at each elbow. */
export function turnCosines(corners: readonly Vec3[]): number[] {
  return corners
    .slice(1, -1)
    .map((elbow, index) => dot(directionBetween(corners[index], elbow), directionBetween(elbow, corners[index + 2])));
}

/** The angle of each elbow of a valid route, from Start to End. */
export function elbowAngles(corners: readonly Vec3[]): (90 | 45)[] {
  return turnCosines(corners).map((cosine) => (cosine > Math.SQRT1_2 / 2 ? 45 : 90));
}
