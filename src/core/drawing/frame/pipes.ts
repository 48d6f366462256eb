'worklet';

import type { Vec3 } from '../../geometry/vector';
import type { Scenery } from '../model/types';
import { linePath, polygonPath, type Pixel } from '../paths';
import { projectPoint, type Projection } from '../projection';
import type { SeenBox } from './boxes';
import { pieceCoverage, stackDepths } from './depthOrder';
import { piecesOf, type Piece } from './pieces';
import { heading, isInView, rectAround, rectsOverlap, stepFrom } from './plane';
import { draw, type Sheet } from './sheet';
import { discPath, shadingOf } from './solids';
import { veilPath } from './veil';

// Radii under these are too small for the touch to show.
const SHADED_FROM_PX = 2.9;
const RIMMED_FROM_PX = 4.5;

/** A flat band along each segment: a shadow, a shell, or a run that is too far off to need its fittings. */
export function bandsPath(corners: readonly Vec3[], radiusPx: number, projection: Projection): string {
  const points = corners.map((corner) => projectPoint(projection, corner));
  let path = '';
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    const way = heading(from, to);
    const bevel = 0.42 * radiusPx;
    const cap = (end: typeof from, sign: number): ReturnType<typeof stepFrom>[] => [
      stepFrom(end, way, sign * bevel, -sign * radiusPx),
      stepFrom(end, way, sign * radiusPx, -sign * bevel),
      stepFrom(end, way, sign * radiusPx, sign * bevel),
      stepFrom(end, way, sign * bevel, sign * radiusPx),
    ];
    const band = cap(from, -1).concat(cap(to, 1));
    if (isInView(rectAround(band), projection)) path += polygonPath(band);
  }
  return path;
}

/** The piece's outline, and the rim of whichever end is turned to the viewer. */
function bodyPath({ rings, outline, isHalf }: Piece): string {
  const first = rings[0];
  const last = rings[rings.length - 1];
  return (
    (isHalf ? linePath(outline) : polygonPath(outline)) +
    (first.axis[2] * first.radius < -1 && first.radius >= RIMMED_FROM_PX ? discPath(first) : '') +
    (last.axis[2] * last.radius > 1 && last.radius >= RIMMED_FROM_PX ? discPath(last) : '')
  );
}

/** Returns how many depth slots the pipes need. With fewer than that, the deepest share the last. */
export function drawPipes(
  sheet: Sheet,
  scenery: Scenery,
  boxes: readonly SeenBox[],
  slotCount: number,
  projection: Projection,
): number {
  const { pipework, selectedSegment } = scenery;
  const runs = pipework.map((run) => piecesOf(run, projection, selectedSegment));
  const depths = stackDepths(runs.flat(), pieceCoverage);
  let index = 0;
  for (const pieces of runs) {
    const bounds = rectAround(
      pieces.flatMap(({ bounds: { left, top, right, bottom } }): Pixel[] => [
        [left, top],
        [right, bottom],
      ]),
    );
    const nearby = boxes.filter((box) => rectsOverlap(bounds, box.bounds));
    for (const piece of pieces) {
      const slot = Math.min(depths[index++], slotCount - 1);
      draw(sheet, `${piece.finish}-${slot}`, bodyPath(piece));
      if (piece.finish !== 'selected') draw(sheet, `veil-${slot}`, veilPath(piece, nearby, projection.toward));
      if (piece.rings[0].radius < SHADED_FROM_PX) continue;
      const { shade, shine } = shadingOf(piece.rings);
      draw(sheet, `shade-${slot}`, shade);
      draw(sheet, `shine-${slot}`, shine);
    }
  }
  return Math.max(-1, ...depths) + 1;
}
