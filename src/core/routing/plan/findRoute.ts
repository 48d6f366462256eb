import { segmentsThrough } from '../../geometry/segment';
import { distance, type Vec3 } from '../../geometry/vector';
import { SPARE_IN, takeoffsAt } from '../rules/fittings';
import { ownPipeFault } from '../rules/ownPipe';
import { Best } from '../search/best';
import { reverse } from '../search/headings';
import { pointOn } from '../search/ray';
import type { Task } from '../task';
import { areFaceToFace, estimateBetween, gatesOf, type Gate } from './gates';
import { costOf, keepsTheRules, type Job } from './job';
import { searchLeg, type Effort } from './leg';
import { portFurtherAlong, portsAt, portThrough, type Port } from './ports';

export interface Found {
  readonly corners: Vec3[];
  /** Whether polishing has nothing to add. */
  readonly isSettled: boolean;
}

/** A route from Start as far as one gate, and the port by which it goes on. */
interface Beginning {
  readonly corners: Vec3[];
  readonly cost: number;
  readonly port: Port;
}

/** A stage searches this many legs, the most promising first, before the next stage takes up what they reached. */
const LEGS_AT_A_TIME = 6;

/** Once there is a route, a stage searches no more than this many legs in all. */
const MOST_LEGS_PER_STAGE = 18;

/** Once one leg of a stage is found, each of the others gets no more than this many nodes to find a route. */
const NODES_FOR_A_RIVAL = 1_000;

/** Strings legs together, in one stage for each pass-through point and a last one to End. */
class Itinerary {
  found: Found | null = null;
  private readonly job: Job;
  private readonly effort: Effort;
  private readonly start: Port;
  private readonly stages: { gates: Gate[]; legsSearched: number }[];
  private readonly costsToGates = new Map<Gate, number>();
  private costToBeat: number;

  constructor(job: Job, effort: Effort, costToBeat: number) {
    this.job = job;
    this.effort = effort;
    this.start = portsAt(job, 'start')[0];
    this.stages = gatesOf(job).map((gates) => ({ gates, legsSearched: 0 }));
    this.costToBeat = costToBeat;
  }

  search(): Task<void> {
    return this.advance(0, [{ corners: [this.job.scene.start.point], cost: 0, port: this.start }]);
  }

  private *advance(index: number, beginnings: readonly Beginning[]): Task<void> {
    if (beginnings.length === 0) return;
    const { job } = this;
    const stage = this.stages[index];
    const legs = beginnings.flatMap((from) =>
      stage.gates.map((gate) => ({
        from,
        gate,
        promise: from.cost + estimateBetween(job, from.port.ray, gate.entry.ray) + gate.costAhead,
      })),
    );
    const reached = new Map<Gate | Beginning, Beginning>();
    for (const { from, gate, promise } of legs
      .filter((leg) => leg.promise < Infinity)
      .sort((a, b) => a.promise - b.promise)) {
      const hasHadItsShare = this.found !== null && stage.legsSearched >= MOST_LEGS_PER_STAGE;
      if (job.budget.isSpent || hasHadItsShare || promise > this.costToBeat + job.kit.leastTurnCost) break;
      for (let way: Gate | undefined = gate; way; way = way.roomier) {
        const corners = yield* this.cross(index, from, way);
        if (!corners || index === this.stages.length - 1) break;
        const beginning = this.beginningThrough(way, corners);
        // Going straight on keeps every beginning, since a costlier one may be free to turn sooner.
        const isStraight = areFaceToFace(from.port.ray, way.entry.ray);
        reached.set(isStraight ? from : way, beginning);
        if (isStraight || beginning.port.ray.turn.lead === 0) break;
      }
      if (++stage.legsSearched % LEGS_AT_A_TIME === 0) {
        yield* this.advance(index + 1, [...reached.values()]);
        reached.clear();
      }
    }
    yield* this.advance(index + 1, [...reached.values()]);
  }

  /** The route as far as the gate, if this leg is the cheapest way to it so far. */
  private *cross(index: number, from: Beginning, gate: Gate): Task<Vec3[] | null> {
    const { job, effort, costsToGates } = this;
    const isLast = index === this.stages.length - 1;
    // A pass-through point is no corner, so the segments on its two sides become one.
    const joined = (leg: Vec3[]): Vec3[] => [
      ...(index === 0 ? from.corners : from.corners.slice(0, -1)),
      ...leg.slice(1),
    ];
    const isValid = (leg: Vec3[]): boolean =>
      isLast
        ? keepsTheRules(job, joined(leg))
        : !ownPipeFault(segmentsThrough(joined(leg)), job.scene.pipe.outsideDiaIn, false);
    const isStraight = areFaceToFace(from.port.ray, gate.entry.ray);
    const rivalCost = isStraight ? Infinity : (costsToGates.get(gate) ?? Infinity);
    const best = new Best(Math.min(this.costToBeat - gate.costAhead, rivalCost) - from.cost, isValid);

    let isSettled = false;
    if (isStraight) {
      const straight = [pointOn(from.port.ray, 0), pointOn(gate.entry.ray, 0)];
      const length = distance(straight[0], straight[1]);
      if (length < best.cost) best.offer(straight, length);
    } else {
      const isRival = this.stages[index].gates.some((other) => costsToGates.has(other));
      const nodes = isRival ? Math.min(effort.nodes, NODES_FOR_A_RIVAL) : effort.nodes;
      isSettled = yield* searchLeg(job, { from: from.port, to: gate.entry, best }, { ...effort, nodes });
    }
    if (!best.corners) return null;

    const corners = joined(best.corners);
    costsToGates.set(gate, costOf(job, corners));
    if (isLast) {
      this.found = { corners, isSettled: isSettled && index === 0 };
      this.costToBeat = costOf(job, corners);
    }
    return corners;
  }

  private beginningThrough(gate: Gate, corners: Vec3[]): Beginning {
    const { job, start } = this;
    const [elbow, point] = corners.slice(-2);
    const hasElbow = corners.length > 2;
    const lead = takeoffsAt(job.scene, corners.slice(-3))[1] + SPARE_IN - distance(elbow, point);
    const { ray } = hasElbow
      ? portThrough(job, point, reverse(gate.entry.ray.heading), Math.max(0, lead))
      : portFurtherAlong(start, point);
    const pipeBehind = [...segmentsThrough(corners).reverse(), ...(hasElbow ? start.pipeBehind : [])];
    return { corners, cost: costOf(job, corners), port: { ray, pipeBehind } };
  }
}

export function* findRoute(job: Job, effort: Effort, costToBeat: number = Infinity): Task<Found | null> {
  if (job.budget.isSpent) return null;
  const itinerary = new Itinerary(job, effort, costToBeat);
  yield* itinerary.search();
  return itinerary.found;
}
