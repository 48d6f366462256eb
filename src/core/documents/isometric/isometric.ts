import { scale } from '../../geometry/vector';
import { formatLength } from '../../lengths/format';
import { FITTING_LABELS, ROLE_LABELS } from '../../model/labels';
import { FITTING_KINDS, ROLES, type RouteNode } from '../../model/route';
import type { LengthUnit } from '../../model/settings';
import type { RouteTakeoff } from '../../takeoff/routeTakeoff';
import { rollingOffsetFigures } from '../../takeoff/text';
import { figuresText } from '../figuresText';
import { markup, type Block } from '../markup';
import { dimensionsFor, notesFor } from './annotations';
import { drawBest, FONT_SIZE, headingOnPaper, lineOnPaper, middleOf, PAPER_WIDTH, type Placement } from './paper';
import { fittings, offsetPlanes, pipe, stub, tag, type Mark } from './pipework';
import { spansOf } from './spans';
import { compass, legend } from './symbols';
import { viewsOf, type View } from './views';

const PADDING = 12;
const CAPTION_HEIGHT = 62;

export const ISOMETRIC_CSS = markup`
  figure { margin: 0; }
  figure > svg { display: block; width: 100%; font-size: ${FONT_SIZE}px; text-anchor: middle; }
  figcaption { height: ${CAPTION_HEIGHT}px; display: flex; align-items: flex-end; justify-content: space-between; font-size: 10px; }
  figcaption span { display: inline-flex; align-items: center; gap: 3px; margin-right: 10px; }
  .compass { flex: none; }
  .pipe, .elbow, .socket, .hairline, .beyond { fill: none; stroke: #000; }
  .pipe { stroke-width: 2.6; }
  .elbow { stroke-width: 4.4; stroke-linecap: round; }
  .socket { stroke-width: 2; }
  .hairline { stroke-width: 0.6; }
  .beyond { stroke: #777; stroke-width: 2.6; stroke-dasharray: 5 3; }
  .existing .socket { stroke: #777; }
  .outline { fill: #fff; stroke: #000; stroke-width: 1.2; stroke-linejoin: round; }
  .plane { stroke: #555; stroke-width: 0.6; }
  .level { fill-opacity: 0.09; }
  .upright { fill-opacity: 0.18; }`;

function connectionText({ conn, hub }: RouteNode): string {
  return conn === 'MALE' ? 'Male' : `Female${hub ? `, ${FITTING_LABELS[hub.kind].toLowerCase()}` : ''}`;
}

function endsOf(
  { spans, projection }: View,
  { route }: RouteTakeoff,
  number: number,
): { mark: Mark; notes: Placement[] }[] {
  return ROLES.map((role, side) => {
    const span = spans[side * (spans.length - 1)];
    const step = side ? 1 : -1;
    const point = lineOnPaper(projection, span)[side];
    const node = span.joints[side] ? null : route[role];
    const lines = node
      ? [ROLE_LABELS[role].toUpperCase(), connectionText(node)]
      : [`${side ? 'To' : 'From'} drawing ${number + step}`];
    const outward = scale(headingOnPaper(projection, span.direction), step);
    return { mark: stub(point, outward, node), notes: notesFor(point, lines) };
  });
}

function rollNotes({ spans, projection }: View, unit: LengthUnit): Placement[][] {
  return spans.flatMap((span) => {
    if (!span.rollingOffset) return [];
    const [rise, roll] = rollingOffsetFigures(span.rollingOffset, unit);
    const lines = ['Rolling offset', figuresText([rise]), figuresText([roll])];
    return [notesFor(middleOf(lineOnPaper(projection, span)), lines)];
  });
}

function picture(view: View, takeoff: RouteTakeoff, number: number, unit: LengthUnit): Block {
  const { spans, projection } = view;
  const ends = endsOf(view, takeoff, number);
  const marks = [
    ...spans.flatMap((span) => offsetPlanes(span, projection)),
    ...spans.map((span) => pipe(span, projection)),
    ...ends.map(({ mark }) => mark),
    ...spans.map((span) => fittings(span, projection)),
    ...spans.flatMap(({ links }) => links.map((link) => tag(link, projection))),
  ];
  const taken = marks.flatMap(({ footprints }) => footprints);
  const annotations = [
    ...spans.map((span) => dimensionsFor(span, projection, formatLength(span.ctcIn, unit))),
    ...ends.map(({ notes }) => notes),
    ...rollNotes(view, unit),
  ].map((placements) => drawBest(placements, taken));

  const heights = taken.flatMap(({ line, radius }) => line.flatMap(([, y]) => [y - radius, y + radius]));
  const top = Math.min(...heights) - PADDING;
  const height = Math.max(...heights) - top;
  const content = markup`
    <svg height="${height}" viewBox="0 ${top} ${PAPER_WIDTH} ${height}">${marks.map(({ drawing }) => drawing)}${annotations}</svg>`;
  return { content, height };
}

/** The route's dimensioned isometric, in as many drawings as it takes to stay legible. */
export function isometricsOf(takeoff: RouteTakeoff, unit: LengthUnit): Block[] {
  const kinds = FITTING_KINDS.filter((kind) => takeoff.fittings.some((fitting) => fitting.kind === kind));
  return viewsOf(spansOf(takeoff)).map((view, index, { length: count }) => {
    const { content, height } = picture(view, takeoff, index + 1, unit);
    const caption = markup`
      <div>
        <div>${legend(kinds)}</div>
        ${count > 1 && markup`<b>Drawing ${index + 1} of ${count}.</b>`}
        Not to scale. Dimensions are center to center: <b>cut from the cut list</b>, by tag.
      </div>`;
    return {
      content: markup`<figure>${content}<figcaption>${caption}${compass(view.projection)}</figcaption></figure>`,
      height: height + CAPTION_HEIGHT,
    };
  });
}
