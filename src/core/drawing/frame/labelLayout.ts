'worklet';

import type { Vec3 } from '../../geometry/vector';
import type { CenterLine, Label, SiteModel } from '../model/types';
import { linePath, type Pixel } from '../paths';
import { projectPoint, type Projection, type Viewport } from '../projection';
import { spotsFor, type Spot } from './labelSpots';
import { arrowOf, compassRect } from './marks';
import { pipeRadiusPx } from './pieces';
import { heading, pixelBetween, rectAround, rectsOverlap, spanInside, stepFrom, type Rect } from './plane';

/** Among more routes than this, there is no keeping off them all. */
const MOST_AVOIDED_LINES = 8;

export type LabelSizes = Readonly<Record<string, Viewport | undefined>>;

export interface LabelLayout {
  /** By key. A label that found no room is left out. */
  readonly rects: Readonly<Record<string, Rect | undefined>>;
  /** The path of the lines that tie labels to what they name. */
  readonly leaders: string;
}

interface SeenLine {
  readonly points: readonly Pixel[];
  readonly radiusPx: number;
}

function rectAt(center: Pixel, { width, height }: Viewport, margin: number): Rect {
  const left = center[0] - width / 2;
  const top = center[1] - height / 2;
  return { left: left - margin, top: top - margin, right: left + width + margin, bottom: top + height + margin };
}

function isOff(lines: readonly SeenLine[], { center }: Spot, size: Viewport): boolean {
  return lines.every(({ points, radiusPx }) => {
    const rect = rectAt(center, size, radiusPx + 1);
    return points.every((to, index) => index === 0 || !spanInside(points[index - 1], to, rect));
  });
}

function isFree(rect: Rect, taken: readonly Rect[], { width, height }: Viewport): boolean {
  const isInside = rect.left >= 0 && rect.top >= 0 && rect.right <= width && rect.bottom <= height;
  return isInside && !taken.some((other) => rectsOverlap(rect, other));
}

function leaderPath({ kind, radius }: Label, { foot, center }: Spot, rect: Rect, scale: number): string {
  const inside = spanInside(foot, center, rect);
  if (radius === null || !inside) return '';
  const start = stepFrom(foot, heading(foot, center), pipeRadiusPx(kind === 'end' ? 0 : radius, scale), 0);
  return linePath([start, pixelBetween(foot, center, inside[0])]);
}

/**
 * Gives each label in turn its best spot that is inside the picture, on no other label or overlay, and off the subject's
 * pipe. It keeps off other pipe too where it can.
 */
export function layOutLabels(
  labels: readonly Label[],
  sizes: LabelSizes,
  model: SiteModel,
  overlays: readonly Rect[],
  projection: Projection,
): LabelLayout {
  const { subjectLine, ends, lines } = model;
  const seenPoint = (point: Vec3): Pixel => projectPoint(projection, point);
  const seenLine = ({ corners, radius }: Pick<CenterLine, 'corners' | 'radius'>): SeenLine => ({
    points: corners.map(seenPoint),
    radiusPx: pipeRadiusPx(radius, projection.scale),
  });
  const subject = subjectLine ? [seenLine(subjectLine)] : [];
  const stubs = ends.map(({ point, behind, radius }) => ({ corners: [point, behind], radius }));
  const others = [...stubs, ...(lines.length <= MOST_AVOIDED_LINES ? lines : [])].map(seenLine);
  const arrows = ends.map((end) =>
    rectAround([seenPoint(end.point), ...arrowOf(end, subjectLine !== null, projection)]),
  );
  const taken = [compassRect(projection), ...overlays, ...arrows];

  const rects: Record<string, Rect> = {};
  let leaders = '';
  for (const label of labels) {
    const size = sizes[label.key];
    if (!size) continue;
    const spots = spotsFor(label, size, projection);
    const willDo = (spot: Spot): boolean =>
      isFree(rectAt(spot.center, size, 2), taken, projection) && isOff(subject, spot, size);
    const spot = spots.find((each) => willDo(each) && isOff(others, each, size)) ?? spots.find(willDo);
    if (!spot) continue;
    const rect = rectAt(spot.center, size, 0);
    rects[label.key] = rect;
    taken.push(rect);
    leaders += leaderPath(label, spot, rect, projection.scale);
  }
  return { rects, leaders };
}
