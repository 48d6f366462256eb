'worklet';

import { shifted } from './camera';
import { seenBox } from './frame/boxes';
import type { LabelLayout } from './frame/labelLayout';
import { pipeRadiusPx, pointBetween } from './frame/pieces';
import { pixelDistance, rectAround, rectsOverlap, shareNearest } from './frame/plane';
import { hides } from './frame/veil';
import type { Block, CenterLine, Label, SiteModel, Target } from './model/types';
import type { Pixel } from './paths';
import { projectPoint, type Projection } from './projection';

/** Half of a thumb's target. */
const REACH_PX = 24;
/** Behind any site. */
const FAR_IN = 1e5;

interface Approach {
  /** From the pixel to the edge of the thing, and zero on it. */
  readonly gapPx: number;
  readonly nearness: number;
}

interface SegmentHit extends Approach {
  readonly routeId: string;
  readonly segmentIndex: number;
}

function byApproach(a: Approach, b: Approach): number {
  return Math.abs(a.gapPx - b.gapPx) > 1e-6 ? a.gapPx - b.gapPx : b.nearness - a.nearness;
}

/** Every segment, beginning with the closest to the pixel. Of two that are both under it, the one on top leads. */
export function segmentsNear(lines: readonly CenterLine[], pixel: Pixel, projection: Projection): SegmentHit[] {
  return lines
    .flatMap(({ routeId, corners, radius }) => {
      const points = corners.map((corner) => projectPoint(projection, corner));
      return points.slice(1).map((to, segmentIndex) => {
        const closest = pointBetween(points[segmentIndex], to, shareNearest(points[segmentIndex], to, pixel));
        const gapPx = Math.max(0, pixelDistance(closest, pixel) - pipeRadiusPx(radius, projection.scale));
        return { routeId, segmentIndex, gapPx, nearness: closest[2] };
      });
    })
    .sort(byApproach);
}

/** Every obstacle, beginning with the one whose center is closest to the pixel. */
export function blocksNear(
  blocks: readonly Block[],
  pixel: Pixel,
  projection: Projection,
): (Approach & { obstacleId: string })[] {
  return blocks
    .map(({ obstacleId, box }) => {
      const center = projectPoint(projection, pointBetween(box.min, box.max, 0.5));
      return { obstacleId, gapPx: pixelDistance(center, pixel), nearness: center[2] };
    })
    .sort(byApproach);
}

/** Obstacles show through each other, so of several the smallest is meant: a larger one can be tapped elsewhere. */
function blockAt(blocks: readonly Block[], pixel: Pixel, projection: Projection): Block | null {
  const { width, height, scale, toward } = projection;
  const behind = shifted(projection, [pixel[0] - width / 2, pixel[1] - height / 2, -FAR_IN * scale]).target;
  const areaOf = ({ box }: Block): number => {
    const { left, top, right, bottom } = seenBox(projection, box, 0).bounds;
    return (right - left) * (bottom - top);
  };
  const hit = blocks.filter(({ box, carving }) =>
    (carving?.pieces ?? [box]).some((piece) => hides(piece, behind, toward)),
  );
  return hit.sort((a, b) => areaOf(a) - areaOf(b))[0] ?? null;
}

interface Shown {
  readonly model: SiteModel;
  readonly labels: readonly Label[];
  readonly layout: LabelLayout;
}

/** What a tap means: a label, else pipe within reach, else an obstacle. In a route's picture, only its own pipe counts. */
export function targetAt(pixel: Pixel, { model, labels, layout }: Shown, projection: Projection): Target | null {
  const label = labels.find(({ key, target }) => {
    const rect = layout.rects[key];
    return target && rect && rectsOverlap(rect, rectAround([pixel]));
  });
  if (label?.target) return label.target;
  const [segment] = segmentsNear(model.subjectLine ? [model.subjectLine] : model.lines, pixel, projection);
  const block = blockAt(model.blocks, pixel, projection);
  // Where an obstacle can be opened too, a pipe in front of it must leave some of it to tap.
  const reachPx = block && !model.subjectLine ? REACH_PX / 2 : REACH_PX;
  if (segment && segment.gapPx <= reachPx) return { routeId: segment.routeId, segmentIndex: segment.segmentIndex };
  return block && { obstacleId: block.obstacleId };
}

/** How many pixels toward the viewer the thing at the middle of the picture lies. Orbiting turns about it. */
export function pivotNearness({ lines, blocks }: SiteModel, projection: Projection): number {
  const middle: Pixel = [projection.width / 2, projection.height / 2];
  const pipe = segmentsNear(lines, middle, projection).find(({ gapPx }) => gapPx < Math.min(middle[0], middle[1]));
  return (pipe ?? blocksNear(blocks, middle, projection)[0])?.nearness ?? 0;
}
