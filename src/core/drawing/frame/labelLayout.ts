'worklet';

import type { Label, SiteModel } from '../model/types';
import { linePath, type Pixel } from '../paths';
import { projectDirection, projectPoint, type Projection, type Viewport } from '../projection';
import { arrowOf, compassRect } from './marks';
import { pipeRadiusPx } from './pieces';
import {
  heading,
  pixelBetween,
  pixelDistance,
  rectAround,
  rectsOverlap,
  spanInside,
  stepFrom,
  type Rect,
} from './plane';

const SHARES_ALONG = [0.5, 0.3, 0.7];
const EIGHTH_TURNS = [0, 1, -1, 2, -2, 3, -3, 4];
const GAPS_PX = [9, 28];
const SMALLEST_EXTENT_PX = 8;

export type LabelSizes = Readonly<Record<string, Viewport | undefined>>;

export interface LabelLayout {
  /** By key. A label that found no room is left out. */
  readonly rects: Readonly<Record<string, Rect | undefined>>;
  /** The path of the lines that tie labels to what they name. */
  readonly leaders: string;
}

/** What labels keep off. */
export interface KeepClear extends Pick<SiteModel, 'subjectLine' | 'ends'> {
  /** Whatever stands over the picture. */
  readonly overlays: readonly Rect[];
}

interface Spot {
  readonly foot: Pixel;
  readonly center: Pixel;
}

function rectAt(center: Pixel, { width, height }: Viewport, margin: number): Rect {
  const left = center[0] - width / 2;
  const top = center[1] - height / 2;
  return { left: left - margin, top: top - margin, right: left + width + margin, bottom: top + height + margin };
}

/** Where a label may stand, best first. */
function spotsFor(label: Label, size: Viewport, projection: Projection): Spot[] {
  const from = projectPoint(projection, label.anchor[0]);
  const to = projectPoint(projection, label.anchor[1]);
  const span = spanInside(from, to, { left: 0, top: 0, right: projection.width, bottom: projection.height });
  if (!span || (label.kind !== 'selected' && (label.extentIn ?? Infinity) * projection.scale < SMALLEST_EXTENT_PX))
    return [];
  if (label.radius === null)
    return [0, -1, 1].map((rows) => ({ foot: from, center: [from[0], from[1] + rows * size.height] }));

  const radiusPx = 1.25 * pipeRadiusPx(label.radius, projection.scale);
  const spotAt = (foot: Pixel, angle: number, gap: number): Spot => {
    const way: Pixel = [Math.cos(angle), Math.sin(angle)];
    const reach = (Math.abs(way[0]) * size.width + Math.abs(way[1]) * size.height) / 2;
    return { foot, center: stepFrom(foot, way, radiusPx + gap + reach, 0) };
  };
  if (pixelDistance(from, to) < SMALLEST_EXTENT_PX) {
    // A length beside a pipe seen end on would be taken for its neighbor's.
    if (label.kind === 'length') return [];
    const lean = heading([0, 0], projectDirection(projection, label.lean ?? [0, 0, 1]));
    const first = Math.atan2(lean[1], lean[0]);
    return GAPS_PX.flatMap((gap) => EIGHTH_TURNS.map((turn) => spotAt(from, first + (turn * Math.PI) / 4, gap + 4)));
  }
  const above = Math.atan((to[1] - from[1]) / (to[0] - from[0] + 1e-6)) - Math.PI / 2;
  const feet = SHARES_ALONG.map((share) => pixelBetween(from, to, span[0] + (span[1] - span[0]) * share));
  return GAPS_PX.flatMap((gap) =>
    feet.flatMap((foot) => [spotAt(foot, above, gap), spotAt(foot, above + Math.PI, gap)]),
  );
}

/** Gives each label in turn the best spot that is inside the picture, on no other label and off the subject's pipe. */
export function layOutLabels(
  labels: readonly Label[],
  sizes: LabelSizes,
  keepClear: KeepClear,
  projection: Projection,
): LabelLayout {
  const { subjectLine, ends, overlays } = keepClear;
  const pipe = (subjectLine?.corners ?? []).map((corner) => projectPoint(projection, corner));
  const pipePx = pipeRadiusPx(subjectLine?.radius ?? 0, projection.scale);
  const arrows = ends.map((end) =>
    rectAround([projectPoint(projection, end.point), ...arrowOf(end, subjectLine !== null, projection)]),
  );
  const taken = [compassRect(projection), ...overlays, ...arrows];
  const isFree = (rect: Rect): boolean =>
    rect.left >= 0 &&
    rect.top >= 0 &&
    rect.right <= projection.width &&
    rect.bottom <= projection.height &&
    !taken.some((other) => rectsOverlap(rect, other));
  const isOffPipe = (rect: Rect): boolean =>
    pipe.every((to, index) => index === 0 || !spanInside(pipe[index - 1], to, rect));

  const rects: Record<string, Rect> = {};
  let leaders = '';
  for (const label of labels) {
    const size = sizes[label.key];
    if (!size) continue;
    const spot = spotsFor(label, size, projection).find(
      ({ center }) => isFree(rectAt(center, size, 2)) && isOffPipe(rectAt(center, size, pipePx)),
    );
    if (!spot) continue;
    rects[label.key] = rectAt(spot.center, size, 0);
    taken.push(rects[label.key]);
    const edge = spanInside(spot.foot, spot.center, rects[label.key]);
    if (label.radius !== null && edge) {
      const start = stepFrom(
        spot.foot,
        heading(spot.foot, spot.center),
        label.kind === 'end' ? 4 : pipeRadiusPx(label.radius, projection.scale),
        0,
      );
      leaders += linePath([start, pixelBetween(spot.foot, spot.center, edge[0])]);
    }
  }
  return { rects, leaders };
}
