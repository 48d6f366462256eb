import { sumOf } from '../../collections';
import { projectDirection, projectPoint, type Projection } from '../../drawing/projection';
import { segmentsWithin, type Segment } from '../../geometry/segment';
import { add, directionBetween, ORIGIN, pointAlong, scale, type Vec3 } from '../../geometry/vector';
import { markup, type Markup } from '../markup';

// A point on the paper is a vector in pixels whose Z is 0, so that the site's geometry serves here too.

export const PAPER_WIDTH = 720;
export const FONT_SIZE = 12;

export function onPaper(projection: Projection, point: Vec3): Vec3 {
  const [x, y] = projectPoint(projection, point);
  return [x, y, 0];
}

export function lineOnPaper(projection: Projection, { from, to }: { from: Vec3; to: Vec3 }): Segment {
  return [onPaper(projection, from), onPaper(projection, to)];
}

export function headingOnPaper(projection: Projection, direction: Vec3): Vec3 {
  const [x, y] = projectDirection(projection, direction);
  return directionBetween(ORIGIN, [x, y, 0]);
}

export function middleOf([from, to]: Segment): Vec3 {
  return scale(add(from, to), 0.5);
}

export function lineThrough(center: Vec3, heading: Vec3, length: number): Segment {
  return [pointAlong(center, heading, -length / 2), pointAlong(center, heading, length / 2)];
}

export function polyline(className: string, points: readonly Vec3[]): Markup {
  return markup`<path class="${className}" d="M${points.map(([x, y]) => markup`${x} ${y} `)}"/>`;
}

/** Content drawn along +X from the origin, moved to the point and turned to the heading. */
export function placed([x, y]: Vec3, heading: Vec3, content: Markup): Markup {
  const degrees = (Math.atan2(heading[1], heading[0]) * 180) / Math.PI;
  return markup`<g transform="translate(${x} ${y}) rotate(${degrees})">${content}</g>`;
}

/** The paper that something covers: all within `radius` of a line. */
export interface Footprint {
  line: Segment;
  radius: number;
  /** How much it matters that nothing else is drawn there. Two that weigh under 1 may overlap freely. */
  weight: number;
}

export const solid = (line: Segment, radius: number): Footprint => ({ line, radius, weight: 10 });
export const hairline = (line: Segment): Footprint => ({ line, radius: 1, weight: 1 });

/** One way to draw a dimension or a note. */
export interface Placement {
  footprints: Footprint[];
  /** How much worse it is than the ideal, even on empty paper. One hairline crossing another counts 1. */
  awkwardness: number;
  draw(): Markup;
}

/** The first of the cheapest items. One whose cost cannot be under the best so far, by `floorOf`, is not costed. */
export function leastBy<Item>(
  items: readonly Item[],
  costOf: (item: Item) => number,
  floorOf: (item: Item) => number = () => 0,
): Item {
  let best = { item: items[0], cost: Infinity };
  for (const item of items) {
    const cost = floorOf(item) < best.cost ? costOf(item) : Infinity;
    if (cost < best.cost) best = { item, cost };
  }
  return best.item;
}

function crowding({ line, radius, weight }: Footprint, taken: readonly Footprint[]): number {
  const isOffPaper = line.some(([x]) => x < radius || x > PAPER_WIDTH - radius);
  const met = taken.filter((other) => segmentsWithin(line, other.line, radius + other.radius));
  return sumOf(met, (other) => Math.floor(weight * other.weight)) + (isOffPaper ? 100 * weight : 0);
}

/** Draws the placement that is least in the way, and adds it to what is `taken`. */
export function drawBest(placements: readonly Placement[], taken: Footprint[]): Markup {
  const best = leastBy(
    placements,
    ({ footprints, awkwardness }) => awkwardness + sumOf(footprints, (footprint) => crowding(footprint, taken)),
    ({ awkwardness }) => awkwardness,
  );
  taken.push(...best.footprints);
  return best.draw();
}
