import type { Projection } from '../../drawing/projection';
import type { Segment } from '../../geometry/segment';
import { isSamePoint, pointAlong, scale, type Vec3 } from '../../geometry/vector';
import type { RouteNode } from '../../model/route';
import { markup, textWidth, type Markup } from '../markup';
import {
  FONT_SIZE,
  hairline,
  headingOnPaper,
  lineOnPaper,
  lineThrough,
  middleOf,
  onPaper,
  placed,
  polyline,
  solid,
  type Footprint,
} from './paper';
import type { Link, Span } from './spans';
import { FITTING_HALVES, SOCKET, straightFitting } from './symbols';

const TAG_RADIUS = 9;
const STUB_LENGTH = 30;

/** Something whose place on the paper the pipe decides. */
export interface Mark {
  drawing: Markup;
  footprints: Footprint[];
}

/** The shaded triangles, level and upright, by which an isometric shows where a diagonal lies. */
export function offsetPlanes({ from, to }: Span, projection: Projection): Mark[] {
  const below: Vec3 = [to[0], to[1], from[2]];
  const beside: Vec3 = [to[0], from[1], from[2]];
  return [
    { className: 'level', corner: beside, tip: below },
    { className: 'upright', corner: below, tip: to },
  ]
    .filter(({ corner, tip }) => !isSamePoint(from, corner) && !isSamePoint(corner, tip))
    .map(({ className, corner, tip }) => {
      const [a, b, c] = [from, corner, tip].map((point) => onPaper(projection, point));
      return { drawing: polyline(`plane ${className}`, [a, b, c]), footprints: [hairline([a, b]), hairline([b, c])] };
    });
}

export function pipe(span: Span, projection: Projection): Mark {
  const line = lineOnPaper(projection, span);
  return { drawing: polyline('pipe', line), footprints: [solid(line, 7)] };
}

export function fittings(span: Span, projection: Projection): Mark {
  const ends = lineOnPaper(projection, span);
  const heading = headingOnPaper(projection, span.direction);
  const halves = span.joints.map(
    (kind, side) => kind && placed(ends[side], scale(heading, side ? -1 : 1), FITTING_HALVES[kind]),
  );
  const couplings = span.links
    .slice(1)
    .map(({ from }) => placed(onPaper(projection, from), heading, straightFitting('COUPLING')));
  return { drawing: markup`${halves}${couplings}`, footprints: [] };
}

export function tag(link: Link, projection: Projection): Mark {
  const center = middleOf(lineOnPaper(projection, link));
  const [x, y] = center;
  const width = Math.max(2 * TAG_RADIUS, textWidth(link.tag, FONT_SIZE) + 8);
  return {
    drawing: markup`
      <rect class="outline" x="${x - width / 2}" y="${y - TAG_RADIUS}" width="${width}" height="${2 * TAG_RADIUS}" rx="${TAG_RADIUS}"/>
      <text class="tag strong" x="${x}" y="${y + 4.2}">${link.tag}</text>`,
    footprints: [solid(lineThrough(center, [1, 0, 0], width - 2 * TAG_RADIUS), TAG_RADIUS + 1)],
  };
}

/** The dashed pipe beyond an end of the drawing, with the hub where that is an end of the route. */
export function stub(point: Vec3, outward: Vec3, node: RouteNode | null): Mark {
  const line: Segment = [point, pointAlong(point, outward, STUB_LENGTH)];
  const symbol = node && (node.hub ? straightFitting(node.hub.kind) : SOCKET);
  // A female end's own socket opens outward. A male end slides into one that opens toward the run.
  const heading = scale(outward, node?.conn === 'FEMALE' ? -1 : 1);
  return {
    drawing: markup`
      ${polyline('beyond', line)}
      <g class="${node?.conn === 'MALE' && 'existing'}">${symbol && placed(point, heading, symbol)}</g>`,
    footprints: [solid(line, 6)],
  };
}
