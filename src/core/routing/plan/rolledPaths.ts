import { add, dot, EPSILON, magnitude, ORIGIN, pointAlong, scale, subtract, type Vec3 } from '../../geometry/vector';
import { SPARE_IN } from '../rules/fittings';
import { HEADINGS, volume, type Heading } from '../search/headings';
import type { Turn } from '../search/kit';

/** A chain of headings across a gap, with a rolled offset in the middle of one of them. */
interface RolledChain {
  /** The first has no elbow, and carries only the first heading and its lead. */
  readonly turns: readonly Turn[];
  readonly rolledIndex: number;
  readonly takeoff45: number;
  /** The least pipe between the last elbow's face and the end of the chain. */
  readonly lastLead: number;
}

export interface RolledPath {
  /** The move along each segment. The rolled one follows the one at the chain's `rolledIndex`. */
  readonly moves: Vec3[];
  readonly length: number;
  /** The part of the segment before the offset that could as well come after it. */
  readonly play: Vec3;
}

/** The rolled segment, and what each of the chain's headings takes beyond its least length. */
interface Solution {
  readonly rolled: Vec3;
  readonly extras: Partial<Record<number, number>>;
}

const UNITS = HEADINGS.map(({ vector, length }) => scale(vector, 1 / length));
const unitOf = ({ index }: Heading): Vec3 => UNITS[index];

/** How far to go along `direction` so that what is left of the gap lies at 45° to `axis`. */
function runsOntoCone(gap: Vec3, direction: Vec3, axis: Vec3): number[] {
  const a = 2 * dot(direction, axis) ** 2 - 1;
  const halfB = dot(gap, direction) - 2 * dot(gap, axis) * dot(direction, axis);
  const c = 2 * dot(gap, axis) ** 2 - dot(gap, gap);
  if (Math.abs(a) < EPSILON) return [-c / (2 * halfB)];
  const root = Math.sqrt(halfB * halfB - a * c);
  return [(root - halfB) / a, (-root - halfB) / a];
}

/** One segment takes up the slack, and the offset rolls to whatever angle closes the gap. */
function withFreeRoll(gap: Vec3, headings: readonly Heading[], axis: Heading): Solution[] {
  const solutions: Solution[] = [];
  for (let index = 0; index < headings.length; index++) {
    const direction = unitOf(headings[index]);
    for (const extra of runsOntoCone(gap, direction, unitOf(axis))) {
      const goesForward = dot(gap, axis.vector) > extra * dot(direction, axis.vector);
      if (extra >= 0 && extra < Infinity && goesForward) {
        solutions.push({ rolled: pointAlong(gap, direction, -extra), extras: { [index]: extra } });
      }
    }
  }
  return solutions;
}

/** Two segments take up the slack, and the offset rolls halfway between two planes, which shortens both the most. */
function withEvenRoll(gap: Vec3, headings: readonly Heading[], axis: Heading): Solution[] {
  const sideways = axis.across.map((index) => unitOf(HEADINGS[index]));
  const direction = sideways.reduce(
    (sum, side) => pointAlong(sum, side, (dot(gap, side) < 0 ? -1 : 1) * Math.SQRT1_2),
    unitOf(axis),
  );
  const solutions: Solution[] = [];
  for (const [i, u] of headings.entries()) {
    for (let j = i + 1; j < headings.length; j++) {
      const v = headings[j];
      const travel = volume(u, v, gap[0], gap[1], gap[2]) / volume(u, v, direction[0], direction[1], direction[2]);
      if (!(travel > 0 && travel < magnitude(gap))) continue;
      const rolled = scale(direction, travel);
      const [alongU, alongV] = [u, v].map((heading) => dot(subtract(gap, rolled), unitOf(heading)));
      const cosine = dot(unitOf(u), unitOf(v));
      const extraU = (alongU - cosine * alongV) / (1 - cosine * cosine);
      const extraV = alongV - cosine * extraU;
      if (extraU >= 0 && extraV >= 0)
        solutions.push({
          rolled,
          extras: { [i]: extraU, [j]: extraV },
        });
    }
  }
  return solutions;
}

/** The ways in which the chain crosses the gap through empty space. */
export function rolledPaths(gap: Vec3, { turns, rolledIndex, takeoff45, lastLead }: RolledChain): RolledPath[] {
  const headings = turns.map(({ heading }) => heading);
  const axis = headings[rolledIndex];
  const leastLength = ({ lead, takeoff }: Pick<Turn, 'lead' | 'takeoff'>, index: number): number =>
    index + 1 < turns.length ? lead + turns[index + 1].takeoff : takeoff + lastLead;
  const leastMoves = turns.map((turn, index) =>
    scale(unitOf(turn.heading), index === rolledIndex ? turn.lead + takeoff45 : leastLength(turn, index)),
  );
  const afterOffset = scale(unitOf(axis), leastLength({ lead: takeoff45 + SPARE_IN, takeoff: takeoff45 }, rolledIndex));
  const rest = subtract(gap, leastMoves.reduce(add, afterOffset));

  return [...withFreeRoll(rest, headings, axis), ...withEvenRoll(rest, headings, axis)]
    .filter(({ rolled }) => magnitude(rolled) >= 2 * takeoff45 + SPARE_IN)
    .map(({ rolled, extras }) => {
      const moves = leastMoves.map((move, index) => pointAlong(move, unitOf(headings[index]), extras[index] ?? 0));
      moves.splice(rolledIndex + 1, 0, rolled, afterOffset);
      const length = moves.reduce((sum, move) => sum + magnitude(move), 0);
      return { moves, length, play: pointAlong(ORIGIN, unitOf(axis), extras[rolledIndex] ?? 0) };
    });
}
