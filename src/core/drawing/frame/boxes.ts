'worklet';

import type { Box } from '../../geometry/box';
import { linePath, pathPoint, type Pixel } from '../paths';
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

function stride(from: Pixel, to: Pixel): string {
  return pathPoint(to[0] - from[0], to[1] - from[1]);
}

/** In relative steps, whose short numbers make a crowd of boxes quicker to print and to parse. */
export function rimPath({ rim }: SeenBox): string {
  let path = 'M' + pathPoint(rim[4][0], rim[4][1]) + 'l';
  for (let index = 4; index < 9; index++) path += stride(rim[index % 6], rim[(index + 1) % 6]);
  return path + 'Z';
}

/** The rim, and the three edges that meet at the near corner. */
export function boxPath(seen: SeenBox): string {
  const { rim, near } = seen;
  const edges = 'm' + stride(rim[4], rim[2]) + stride(rim[2], near) + stride(near, rim[0]);
  return rimPath(seen) + edges + 'm' + stride(rim[0], near) + stride(near, rim[4]);
}

export function farEdgesPath({ rim, far }: SeenBox): string {
  return linePath([rim[1], far, rim[3]]) + linePath([far, rim[5]]);
}

/** The near faces that are square to Z and to X. */
export function nearFaces({ rim, near }: SeenBox): { level: Pixel[]; side: Pixel[] } {
  return { level: [near, rim[0], rim[1], rim[2]], side: [near, rim[2], rim[3], rim[4]] };
}
