import { segmentsThrough, segmentsWithin, type Segment } from '../../geometry/segment';
import { distance, EPSILON, isSamePoint, type Vec3 } from '../../geometry/vector';
import { SPARE_IN, takeoffsAt } from '../rules/fittings';
import { shapeFault } from '../rules/shape';
import { Best } from '../search/best';
import { Estimator } from '../search/estimate';
import { HEADINGS, reverse } from '../search/headings';
import { firstTurn, pointOn, type Ray } from '../search/ray';
import type { Task } from '../task';
import { costOf, type Job } from './job';
import { searchLeg, type Effort } from './leg';
import { portsAt, portThrough, type Port } from './ports';

/** One way to pass a pass-through point, or to enter End. */
interface Gate {
  readonly entry: Port;
  readonly exit: Port | null;
  /** The estimated cost from here to End. */
  readonly costAhead: number;
}

/** A route from Start as far as one gate. */
interface Lead {
  readonly corners: Vec3[];
  readonly cost: number;
  readonly port: Port;
}

export interface Found {
  readonly corners: Vec3[];
  /** Whether the search ran out of rays that could beat it. */
  readonly isSettled: boolean;
}

/** How many ways of passing each point are carried on to the next. */
const LEADS_KEPT = 4;

/** Once one way through a point is known, each of the others gets this many nodes to find a route. */
const NODES_FOR_A_RIVAL = 1000;

function isStraightAhead(from: Ray, to: Ray): boolean {
  const run = distance(pointOn(from, 0), pointOn(to, 0)) / from.heading.length;
  const isInLine = to.heading === reverse(from.heading) && isSamePoint(pointOn(from, run), pointOn(to, 0));
  return isInLine && run <= Math.max(from.reach, to.reach);
}

function estimateBetween({ kit }: Job, from: Ray, to: Ray): number {
  if (isStraightAhead(from, to)) return distance(pointOn(from, 0), pointOn(to, 0));
  if ([from, to].some((ray) => firstTurn(ray, kit.leastTakeoff, 0) > ray.reach)) return Infinity;
  const run = firstTurn(from, kit.leastTakeoff, kit.step);
  return run * from.heading.length + new Estimator(kit, to).from(...pointOn(from, run), from.heading);
}

/** The gates of each pass-through point, then those of End. */
function stagesOf(job: Job): Gate[][] {
  const { scene, kit } = job;
  const headings = HEADINGS.filter(({ length, z }) => (kit.has45s || length === 1) && !(scene.neverRise && z > 0));
  const stages = [portsAt(job, 'end').map((entry): Gate => ({ entry, exit: null, costAhead: 0 }))];
  for (const point of [...scene.passThrough].reverse()) {
    const gates = headings.map((heading) => {
      const exit = portThrough(job, point, heading, 0);
      const costs = stages[0].map(({ entry, costAhead }) => estimateBetween(job, exit.ray, entry.ray) + costAhead);
      const beyond: Segment = [point, pointOn(exit.ray, firstTurn(exit.ray, kit.leastTakeoff, kit.step))];
      const entry = { ...portThrough(job, point, reverse(heading), 0), pipeBehind: [beyond] };
      return { entry, exit, costAhead: Math.min(...costs) };
    });
    stages.unshift(gates);
  }
  return stages;
}

/** A pass-through point is no corner, so the segments on its two sides become one. */
function joined(lead: Lead, leg: readonly Vec3[]): Vec3[] {
  return [...lead.corners.slice(0, Math.max(1, lead.corners.length - 1)), ...leg.slice(1)];
}

/** Whether a part of a route, apart from the segment that it ends with, keeps off the points still to be visited. */
function leavesWayOpen({ scene }: Job, corners: readonly Vec3[], stage: number): boolean {
  const ahead = [...scene.passThrough.slice(stage + 1), scene.end.point];
  return segmentsThrough(corners.slice(0, -1)).every(
    (segment) => !ahead.some((point) => segmentsWithin(segment, [point, point], scene.pipe.outsideDiaIn)),
  );
}

function leadThrough(job: Job, start: Port, corners: Vec3[], { ray }: Port): Lead {
  const [elbow, point] = corners.slice(-2);
  const sinceElbow = distance(elbow, point);
  const isFirstSegment = corners.length === 2;
  const needed = isFirstSegment ? start.ray.turn.lead : takeoffsAt(job.scene, corners.slice(-3))[1] + SPARE_IN;
  const port = portThrough(job, point, ray.heading, Math.max(0, needed - sinceElbow));
  if (isFirstSegment) {
    port.ray.reach = start.ray.reach - sinceElbow;
    port.ray.earliestTurn = start.ray.earliestTurn - sinceElbow;
  }
  const pipeBehind = [...segmentsThrough(corners).reverse(), ...(isFirstSegment ? [] : start.pipeBehind)];
  return { corners, cost: costOf(job, corners), port: { ray: port.ray, pipeBehind } };
}

/** Finds a route that costs less than `costToBeat`, one leg at a time from each pass-through point to the next. */
export function* findRoute(job: Job, effort: Effort, costToBeat: number = Infinity): Task<Found | null> {
  if (job.budget.isSpent) return null;
  const [start] = portsAt(job, 'start');
  let leads: Lead[] = [{ corners: [job.scene.start.point], cost: 0, port: start }];
  let isSettled = job.scene.passThrough.length === 0;
  for (const [stage, gates] of stagesOf(job).entries()) {
    const choices = leads.flatMap((lead) =>
      gates.map((gate) => {
        const promise = lead.cost + estimateBetween(job, lead.port.ray, gate.entry.ray) + gate.costAhead;
        return { lead, gate, promise };
      }),
    );
    const reached = new Map<Gate, Lead>();
    let bound = costToBeat;
    let rivals = 0;
    for (const { lead, gate, promise } of choices
      .filter(({ promise }) => promise < Infinity)
      .sort((a, b) => a.promise - b.promise)) {
      if (reached.size > 0 && (++rivals > 2 * LEADS_KEPT || reached.size >= LEADS_KEPT)) break;
      if (promise > bound + job.kit.leastTurnCost) break;
      const isValid = (leg: Vec3[]): boolean =>
        gate.exit ? leavesWayOpen(job, joined(lead, leg), stage) : !shapeFault(job.scene, joined(lead, leg));
      const best = new Best(Math.min(bound - gate.costAhead, reached.get(gate)?.cost ?? Infinity) - lead.cost, isValid);
      const leg = { from: lead.port, to: gate.entry, best };
      const straight = [pointOn(leg.from.ray, 0), pointOn(leg.to.ray, 0)];
      const length = distance(straight[0], straight[1]);
      if (isStraightAhead(leg.from.ray, leg.to.ray)) {
        if (length < best.cost + EPSILON) best.offer(straight, length);
      } else {
        const nodes = reached.size > 0 ? Math.min(effort.nodes, NODES_FOR_A_RIVAL) : effort.nodes;
        isSettled = (yield* searchLeg(job, leg, { ...effort, nodes })) && isSettled;
      }
      if (!best.corners) continue;
      const next = leadThrough(job, start, joined(lead, best.corners), gate.exit ?? gate.entry);
      reached.set(gate, next);
      if (!gate.exit) bound = next.cost;
    }
    leads = [...reached.values()].sort((a, b) => a.cost - b.cost);
  }
  return leads.length > 0 ? { corners: leads[0].corners, isSettled } : null;
}
