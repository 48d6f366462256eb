import type { Projection } from '../../drawing/projection';
import { FACE_NORMALS } from '../../geometry/face';
import type { Segment } from '../../geometry/segment';
import { directionBetween, dot, EPSILON, pointAlong, scale, type Vec3 } from '../../geometry/vector';
import { markup, textWidth } from '../markup';
import {
  FONT_SIZE,
  hairline,
  headingOnPaper,
  lineOnPaper,
  lineThrough,
  middleOf,
  placed,
  polyline,
  solid,
  type Placement,
} from './paper';
import type { Span } from './spans';

const DIMENSION_OFFSETS = [24, 40, 58];
const LEADER_LENGTHS = [30, 54, 84];
const LEADER_HEADINGS = Array.from({ length: 16 }, (_, step): Vec3 => {
  const angle = (step * Math.PI) / 8;
  return [Math.cos(angle), Math.sin(angle), 0];
});
/** Lines start this far from the pipe, clear of its fittings. */
const STANDOFF = 12;
const LINE_HEIGHT = FONT_SIZE + 2;

const ARROWHEAD = markup`<path d="M0 0L7 -2V2Z"/>`;

function dimension(pipe: Segment, outward: Vec3, offset: number, text: string): Placement {
  const heading = directionBetween(...pipe);
  const square: Vec3 = [-heading[1], heading[0], 0];
  const squareness = dot(outward, square);
  const line: Segment = [pointAlong(pipe[0], outward, offset), pointAlong(pipe[1], outward, offset)];
  const witnesses = pipe.map((end): Segment => [
    pointAlong(end, outward, STANDOFF),
    pointAlong(end, outward, offset + 4),
  ]);
  const textCenter = pointAlong(middleOf(line), square, Math.sign(squareness) * (LINE_HEIGHT / 2 + 2));
  // Text reads from the left, or from below.
  const reading = scale(heading, Math.abs(heading[0]) > EPSILON ? Math.sign(heading[0]) : -Math.sign(heading[1]));
  return {
    footprints: [
      solid(lineThrough(textCenter, reading, textWidth(text, FONT_SIZE) - 6), LINE_HEIGHT / 2),
      { ...hairline([pointAlong(line[0], heading, 4), pointAlong(line[1], heading, -4)]), weight: 3 },
      // Neighbors may share a witness line.
      ...witnesses.map((witness) => ({ ...hairline(witness), weight: 0.4 })),
    ],
    awkwardness: offset / 12 + 30 * Math.max(0, 0.75 - Math.abs(squareness)),
    draw: () => markup`
      ${[line, ...witnesses].map((each) => polyline('hairline', each))}
      ${placed(line[0], heading, ARROWHEAD)}${placed(line[1], scale(heading, -1), ARROWHEAD)}
      ${placed(textCenter, reading, markup`<text class="strong" y="4">${text}</text>`)}`,
  };
}

/** The ways to dimension a span: drawn out along another axis, or square to it on the paper where it is a diagonal. */
export function dimensionsFor(span: Span, projection: Projection, text: string): Placement[] {
  const [x, y] = headingOnPaper(projection, span.direction);
  const axes = Object.values(FACE_NORMALS).filter((normal) => Math.abs(dot(normal, span.direction)) < EPSILON);
  const outwards =
    axes.length === 4
      ? axes.map((axis) => headingOnPaper(projection, axis))
      : [1, -1].map((side) => scale([-y, x, 0], side));
  const pipe = lineOnPaper(projection, span);
  return outwards.flatMap((outward) => DIMENSION_OFFSETS.map((offset) => dimension(pipe, outward, offset, text)));
}

function note(target: Vec3, heading: Vec3, length: number, lines: readonly string[]): Placement {
  const leader: Segment = [pointAlong(target, heading, STANDOFF), pointAlong(target, heading, length)];
  const [tipX, tipY] = pointAlong(target, heading, length + 4);
  const [across, down] = heading.map((component) => Math.round(component));
  const top = tipY + ((down - 1) * lines.length * LINE_HEIGHT) / 2;
  const rows = lines.map((text, index) => ({ text, y: top + (index + 0.5) * LINE_HEIGHT }));
  const lettering = rows.map(({ text, y }) => {
    const width = textWidth(text, FONT_SIZE);
    return solid(lineThrough([tipX + (across * width) / 2, y, 0], [1, 0, 0], width), LINE_HEIGHT / 2 + 1);
  });
  return {
    footprints: [{ ...hairline(leader), weight: 2 }, ...lettering],
    awkwardness: length / 24,
    draw: () => markup`
      ${polyline('hairline', leader)}
      <g text-anchor="${['end', 'middle', 'start'][across + 1]}">
        ${rows.map(({ text, y }, index) => markup`<text class="${index === 0 && 'strong'}" x="${tipX}" y="${y + 4}">${text}</text>`)}
      </g>`,
  };
}

/** The ways to write a few lines, the first in bold, with a leader to a point on the paper. */
export function notesFor(target: Vec3, lines: readonly string[]): Placement[] {
  return LEADER_LENGTHS.flatMap((length) => LEADER_HEADINGS.map((heading) => note(target, heading, length, lines)));
}
