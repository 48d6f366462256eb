import { groupBy } from '../collections';
import { boxAround } from '../geometry/box';
import { distance, ORIGIN, type Vec3 } from '../geometry/vector';
import type { Material } from '../model/pipe';
import { linePath } from './paths';
import { fitCamera, projectionOf, projectPoint, QUICK_VIEWS, type Viewport } from './projection';

const GRID_SHARES = [0, 0.25, 0.5, 0.75, 1];

export interface ThumbnailRun {
  readonly material: Material;
  readonly corners: readonly Vec3[];
}

interface Thumbnail {
  floor: string;
  grid: string;
  shadow: string;
  pipes: { material: Material; path: string }[];
}

/** The center lines of the runs over a patch of floor, from the Corner view. */
export function drawThumbnail(runs: readonly ThumbnailRun[], viewport: Viewport): Thumbnail {
  const points = runs.flatMap(({ corners }) => corners);
  const { min, max } = boxAround(points.length > 0 ? points : [ORIGIN]);
  const border = (distance(min, max) || 12) / 8;
  const floorZ = min[2] - border;
  const across = (axis: number, share: number): number =>
    min[axis] - border + share * (max[axis] - min[axis] + 2 * border);
  const onFloor = (east: number, north: number): Vec3 => [across(0, east), across(1, north), floorZ];
  const floor = [onFloor(0, 0), onFloor(1, 0), onFloor(1, 1), onFloor(0, 1)];

  const projection = projectionOf(fitCamera([...points, ...floor], QUICK_VIEWS.Corner, viewport, 4), viewport);
  const through = (line: readonly Vec3[]): string => linePath(line.map((point) => projectPoint(projection, point)));
  const linesAt = (share: number): string =>
    through([onFloor(share, 0), onFloor(share, 1)]) + through([onFloor(0, share), onFloor(1, share)]);
  return {
    floor: through(floor),
    grid: GRID_SHARES.map(linesAt).join(''),
    shadow: runs.map(({ corners }) => through(corners.map(([x, y]) => [x, y, floorZ]))).join(''),
    pipes: [...groupBy(runs, ({ material }) => material)].map(([material, alike]) => ({
      material,
      path: alike.map(({ corners }) => through(corners)).join(''),
    })),
  };
}
