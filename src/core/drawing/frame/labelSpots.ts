'worklet';

import type { Label } from '../model/types';
import type { Pixel } from '../paths';
import { projectDirection, projectPoint, type Projection, type Viewport } from '../projection';
import { pipeRadiusPx } from './pieces';
import { heading, mix, pixelBetween, pixelDistance, spanInside, stepFrom } from './plane';

const SHARES_ALONG = [0.5, 0.3, 0.7];
const EIGHTH_TURNS = [0, 1, -1, 2, -2, 3, -3, 4];
const GAPS_PX = [10, 30];
const SMALLEST_EXTENT_PX = 8;
const SHORTEST_MEASURED_PX = 10;

export interface Spot {
  /** The point that the label names. */
  readonly foot: Pixel;
  readonly center: Pixel;
}

/** Where a label may stand, best first. There is nowhere while what it names is out of view or too small to see. */
export function spotsFor(label: Label, size: Viewport, projection: Projection): Spot[] {
  const from = projectPoint(projection, label.anchor[0]);
  const to = projectPoint(projection, label.anchor[1]);
  const span = spanInside(from, to, { left: 0, top: 0, right: projection.width, bottom: projection.height });
  const isPoint = pixelDistance(from, to) < SMALLEST_EXTENT_PX;
  // A length beside a pipe that is seen end on would be taken for its neighbor's.
  if (!span || (label.kind === 'length' && pixelDistance(from, to) < SHORTEST_MEASURED_PX)) return [];
  if ((label.extentIn ?? Infinity) * projection.scale < SMALLEST_EXTENT_PX) return [];
  const feet = SHARES_ALONG.map((share) => pixelBetween(from, to, mix(span[0], span[1], share)));
  if (label.radius === null)
    return [0, -1, 1, -1.5, 1.5].flatMap((rows) =>
      feet.map((foot): Spot => ({ foot, center: [foot[0], foot[1] + rows * size.height] })),
    );

  const radiusPx = 1.25 * pipeRadiusPx(label.radius, projection.scale);
  const spotAt = (foot: Pixel, angle: number, gap: number): Spot => {
    const way: Pixel = [Math.cos(angle), Math.sin(angle)];
    const reach = (Math.abs(way[0]) * size.width + Math.abs(way[1]) * size.height) / 2;
    return { foot, center: stepFrom(foot, way, radiusPx + gap + reach, 0) };
  };
  const lean = heading([0, 0], projectDirection(projection, label.lean ?? [0, 0, 1]));
  const along = heading(from, to);
  const side = along[0] * lean[1] > along[1] * lean[0] ? 1 : -1;
  const first = isPoint ? Math.atan2(lean[1], lean[0]) : Math.atan2(side * along[0], -side * along[1]);

  const spots: Spot[] = [];
  for (const gap of GAPS_PX) {
    for (const foot of isPoint ? [] : feet) spots.push(spotAt(foot, first, gap), spotAt(foot, first + Math.PI, gap));
    for (const turn of EIGHTH_TURNS) spots.push(spotAt(feet[0], first + (turn * Math.PI) / 4, gap));
  }
  return spots;
}
