import { dot, EPSILON } from '../../geometry/vector';
import { allows45s, SPARE_IN, takeoffOf, TAKEOFFS_PER_ELBOW } from '../rules/fittings';
import type { Scene } from '../scene';
import { gridStepOf, stepsUp } from './grid';
import { HEADINGS, type Heading } from './headings';
import { Tours } from './tours';

export interface Turn {
  readonly heading: Heading;
  readonly takeoff: number;
  /** The least pipe between this corner and the next elbow's face. */
  readonly lead: number;
  readonly cost: number;
}

/** What a route is built from. Tables are indexed by heading. */
export interface Kit {
  readonly step: number;
  readonly has45s: boolean;
  /** Added to the cost of every elbow. */
  readonly surcharge: number;
  readonly leastTakeoff: number;
  readonly leastTurnCost: number;
  readonly turns: readonly (readonly Turn[])[];
  /** The shortest run between two elbows. */
  readonly shortestRuns: Float64Array;
  readonly tours: Tours;
}

function turnsFrom(scene: Scene, from: Heading, leastLead: number, surcharge: number): Turn[] {
  const turns: Turn[] = [];
  for (const heading of HEADINGS) {
    if (!allows45s(scene) && (heading.length > 1 || from.length > 1)) continue;
    const cosine = dot(from.vector, heading.vector) / (from.length * heading.length);
    if (cosine !== 0 && Math.abs(cosine - Math.SQRT1_2) > EPSILON) continue;
    const takeoff = takeoffOf(scene, cosine === 0 ? 90 : 45);
    const lead = Math.max(takeoff + SPARE_IN, leastLead);
    turns.push({ heading, takeoff, lead, cost: TAKEOFFS_PER_ELBOW * takeoff + surcharge });
  }
  return turns;
}

export function kitFor(scene: Scene, surcharge: number): Kit {
  const step = gridStepOf(scene);
  const has45s = allows45s(scene);
  const leastTakeoff = Math.min(takeoffOf(scene, 90), takeoffOf(scene, has45s ? 45 : 90));
  const leastTurnCost = TAKEOFFS_PER_ELBOW * leastTakeoff + surcharge;
  // Elbows less than a diameter apart would make the pipe run into itself.
  const leastLead = Math.max(leastTakeoff + SPARE_IN, scene.pipe.outsideDiaIn - leastTakeoff);
  const turns = Array.from(HEADINGS, (heading) => turnsFrom(scene, heading, leastLead, surcharge));
  const shortestRuns = Float64Array.from(HEADINGS, ({ length }) => stepsUp((leastLead + leastTakeoff) / length, step));
  const tours = new Tours({ turns, shortestRuns, has45s });
  return { step, has45s, surcharge, leastTakeoff, leastTurnCost, turns, shortestRuns, tours };
}
