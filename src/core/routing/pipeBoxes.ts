import { boxAround, type Box } from '../geometry/box';
import { segmentsThrough } from '../geometry/segment';
import {
  add,
  directionBetween,
  distance,
  EPSILON,
  pointAlong,
  subtract,
  vectorFrom,
  type Vec3,
} from '../geometry/vector';
import { elbowAngles } from './elbows';

const SHORTEST_LINK_IN = 2;
const MOST_LINKS = 64;

/** How far past a corner, in radii, a pipe reaches on the outside of the turn. */
const OVERSHOOT = { 90: 1, 45: Math.SQRT2 - 1 };

/** Boxes that wholly cover the pipe: one for a segment along an axis, and a chain of small ones for any other. */
export function pipeBoxes(corners: readonly Vec3[], outsideDiaIn: number): Box[] {
  const radius = outsideDiaIn / 2;
  const overshoots = [0, ...elbowAngles(corners).map((angle) => OVERSHOOT[angle] * radius), 0];
  return segmentsThrough(corners).flatMap(([from, to], index) => {
    const direction = directionBetween(from, to);
    const length = overshoots[index] + distance(from, to) + overshoots[index + 1];
    const isAlongAxis = direction.filter((component) => Math.abs(component) > EPSILON).length === 1;
    const links = isAlongAxis ? 1 : Math.min(MOST_LINKS, Math.ceil(length / Math.max(outsideDiaIn, SHORTEST_LINK_IN)));
    const girth = vectorFrom((axis) => radius * Math.hypot(direction[(axis + 1) % 3], direction[(axis + 2) % 3]));
    const jointAt = (link: number): Vec3 => pointAlong(from, direction, (length * link) / links - overshoots[index]);
    return Array.from({ length: links }, (_, link) => {
      const { min, max } = boxAround([jointAt(link), jointAt(link + 1)]);
      return { min: subtract(min, girth), max: add(max, girth) };
    });
  });
}
