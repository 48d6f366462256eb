'worklet';

import type { Box } from '../../geometry/box';
import { pathPoint, type Pixel } from '../paths';
import { projectPoint, type Projection } from '../projection';
import { rectAround, type Rect } from './plane';

/** From any side, a box is a hexagon with its nearest corner inside. */
export interface SeenBox {
  readonly box: Box;
  readonly near: Pixel;
  readonly far: Pixel;
  /** From the near corner: along X, X and Y, Y, Y and Z, Z, then Z and X. */
  readonly rim: readonly Pixel[];
  readonly bounds: Rect;
}

function moved(from: Pixel, by: Pixel): Pixel {
  return [from[0] + by[0], from[1] + by[1]];
}

/** The edge that leaves the near corner along an axis. */
function edgeOf({ right, down, toward, scale }: Projection, { min, max }: Box, marginIn: number, axis: number): Pixel {
  const length = (max[axis] - min[axis] + 2 * marginIn) * (toward[axis] > 0 ? -scale : scale);
  return [right[axis] * length, down[axis] * length];
}

export function seenBox(projection: Projection, box: Box, marginIn: number): SeenBox {
  const { toward } = projection;
  const near = projectPoint(projection, [
    toward[0] > 0 ? box.max[0] + marginIn : box.min[0] - marginIn,
    toward[1] > 0 ? box.max[1] + marginIn : box.min[1] - marginIn,
    toward[2] > 0 ? box.max[2] + marginIn : box.min[2] - marginIn,
  ]);
  const x = edgeOf(projection, box, marginIn, 0);
  const y = edgeOf(projection, box, marginIn, 1);
  const z = edgeOf(projection, box, marginIn, 2);
  const alongX = moved(near, x);
  const alongY = moved(near, y);
  const alongZ = moved(near, z);
  const rim = [alongX, moved(alongX, y), alongY, moved(alongY, z), alongZ, moved(alongZ, x)];
  return { box, near, far: moved(rim[1], z), rim, bounds: rectAround(rim) };
}

/** A box's corners as path data, printed once for all the shapes that use them: the rim's six, then the near one. */
export type Corners = readonly string[];

export function cornersOf({ rim, near }: SeenBox): Corners {
  const corners = rim.map((point) => pathPoint(point[0], point[1]));
  corners.push(pathPoint(near[0], near[1]));
  return corners;
}

export function rimPath(at: Corners): string {
  return 'M' + at[0] + at[1] + at[2] + at[3] + at[4] + at[5] + 'Z';
}

export function nearEdgesPath(at: Corners): string {
  return 'M' + at[2] + at[6] + at[0] + 'M' + at[6] + at[4];
}

export function farEdgesPath(at: Corners, { far }: SeenBox): string {
  const corner = pathPoint(far[0], far[1]);
  return 'M' + at[1] + corner + at[3] + 'M' + corner + at[5];
}

/** The face square to Z. Drawn backward, it takes its area out of the path. */
export function levelFacePath(at: Corners, isBackward: boolean): string {
  return 'M' + at[6] + (isBackward ? at[2] + at[1] + at[0] : at[0] + at[1] + at[2]);
}

/** The face square to X. */
export function sideFacePath(at: Corners, isBackward: boolean): string {
  return 'M' + at[6] + (isBackward ? at[4] + at[3] + at[2] : at[2] + at[3] + at[4]);
}
