import { dot, EPSILON } from '../../geometry/vector';
import { allows45s, SPARE_IN, takeoffOf, TAKEOFFS_PER_ELBOW } from '../rules/fittings';
import type { Scene } from '../scene';
import { gridStepOf, stepsUp } from './grid';
import { HEADINGS, type Heading } from './headings';

export interface Turn {
  readonly heading: Heading;
  readonly takeoff: number;
  readonly cost: number;
}

/** What a route is built from. Tables are indexed by heading. */
export interface Kit {
  readonly step: number;
  readonly has45s: boolean;
  readonly leastTakeoff: number;
  readonly leastTurnCost: number;
  readonly turns: readonly (readonly Turn[])[];
  /** The shortest run between two elbows. */
  readonly shortestRuns: readonly number[];
  /** The least cost of getting from one heading to another by at least one elbow. */
  readonly turningCosts: readonly Float64Array[];
}

function turnsFrom(scene: Scene, from: Heading, surcharge: number): Turn[] {
  const turns: Turn[] = [];
  for (const heading of HEADINGS) {
    if (!allows45s(scene) && (heading.length > 1 || from.length > 1)) continue;
    const cosine = dot(from.vector, heading.vector) / (from.length * heading.length);
    if (cosine !== 0 && Math.abs(cosine - Math.SQRT1_2) > EPSILON) continue;
    const takeoff = takeoffOf(scene, cosine === 0 ? 90 : 45);
    turns.push({ heading, takeoff, cost: TAKEOFFS_PER_ELBOW * takeoff + surcharge });
  }
  return turns;
}

/** The least pipe that a run of 1 wastes when the goal lies toward +X, +Y and +Z. */
function wasteOf({ vector, length }: Heading, has45s: boolean): number {
  const costToUndo = has45s ? Math.SQRT2 - 1 : 1;
  return Math.max(
    0,
    vector.reduce((waste, move) => waste - move * (move < 0 ? costToUndo : 1), length),
  );
}

function cheapestTurning(turns: Turn[][], wastes: number[]): Float64Array[] {
  const costs = turns.map((options) => {
    const row = new Float64Array(HEADINGS.length).fill(Infinity);
    for (const { heading, cost } of options) row[heading.index] = cost;
    return row;
  });
  for (let via = 0; via < costs.length; via++) {
    const onward = costs[via];
    for (let from = 0; from < costs.length; from++) {
      const row = costs[from];
      const toVia = row[via] + wastes[via];
      if (toVia === Infinity) continue;
      for (let to = 0; to < row.length; to++) if (toVia + onward[to] < row[to]) row[to] = toVia + onward[to];
    }
  }
  return costs;
}

/** `surcharge` is added to the cost of every elbow. */
export function kitFor(scene: Scene, surcharge: number): Kit {
  const step = gridStepOf(scene);
  const has45s = allows45s(scene);
  const leastTakeoff = Math.min(takeoffOf(scene, 90), takeoffOf(scene, has45s ? 45 : 90));
  const turns = HEADINGS.map((heading) => turnsFrom(scene, heading, surcharge));
  const shortestRuns = HEADINGS.map(({ length }) => stepsUp((2 * leastTakeoff + SPARE_IN) / length, step));
  const wastes = HEADINGS.map((heading) => shortestRuns[heading.index] * wasteOf(heading, has45s));
  const leastTurnCost = TAKEOFFS_PER_ELBOW * leastTakeoff + surcharge;
  return {
    step,
    has45s,
    leastTakeoff,
    leastTurnCost,
    turns,
    shortestRuns,
    turningCosts: cheapestTurning(turns, wastes),
  };
}
