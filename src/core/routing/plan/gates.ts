import { segmentsWithin, type Segment } from '../../geometry/segment';
import { distance, isSamePoint, type Vec3 } from '../../geometry/vector';
import { SPARE_IN } from '../rules/fittings';
import { Estimator } from '../search/estimate';
import { HEADINGS, reverse, type Heading } from '../search/headings';
import { firstTurn, pointOn, type Ray } from '../search/ray';
import type { Job } from './job';
import { pipeBefore, portFurtherAlong, portsAt, portThrough, type Port } from './ports';

/** One way to pass a pass-through point, or to enter End. */
export interface Gate {
  readonly entry: Port;
  /** The estimated cost from here to End. */
  readonly costAhead: number;
  /** The same gate with the segment's spare inch before the point, which lets an elbow follow right after it. */
  readonly roomier?: Gate;
}

export function areFaceToFace(a: Ray, b: Ray): boolean {
  if (b.heading !== reverse(a.heading)) return false;
  const run = distance(pointOn(a, 0), pointOn(b, 0)) / a.heading.length;
  return isSamePoint(pointOn(a, run), pointOn(b, 0)) && run <= Math.max(a.reach, b.reach);
}

export function estimateBetween({ kit }: Job, from: Ray, to: Ray): number {
  if (areFaceToFace(from, to)) return distance(pointOn(from, 0), pointOn(to, 0));
  if ([from, to].some((ray) => firstTurn(ray, kit.leastTakeoff, 0) > ray.reach)) return Infinity;
  const run = firstTurn(from, kit.leastTakeoff, kit.step);
  return run * from.heading.length + new Estimator(kit, to).from(...pointOn(from, run), from.heading);
}

/** `pipeAhead` is what the route is sure to occupy later on. */
function gateThrough(
  job: Job,
  point: Vec3,
  heading: Heading,
  next: readonly Gate[],
  pipeAhead: readonly Segment[],
): Gate {
  const exit = portThrough(job, point, heading, 0);
  const costAhead = Math.min(...next.map((gate) => estimateBetween(job, exit.ray, gate.entry.ray) + gate.costAhead));
  const inLine = next.find(({ entry }) => areFaceToFace(exit.ray, entry.ray));
  const { ray } = inLine ? portFurtherAlong(inLine.entry, point) : portThrough(job, point, reverse(heading), 0);
  const beyond = pipeBefore(job, exit);
  const elsewhere = pipeAhead.filter((pipe) => !segmentsWithin(pipe, beyond, job.scene.pipe.outsideDiaIn));
  const pipeBehind = [beyond, ...elsewhere];
  const roomier = { ray: { ...ray, turn: { ...ray.turn, lead: Math.max(ray.turn.lead, SPARE_IN) } }, pipeBehind };
  return { entry: { ray, pipeBehind }, costAhead, roomier: { entry: roomier, costAhead } };
}

/** The gates of each pass-through point, then those of End. */
export function gatesOf(job: Job): Gate[][] {
  const { scene, kit } = job;
  const headings = HEADINGS.filter(({ length, z }) => (kit.has45s || length === 1) && !(scene.neverRise && z > 0));
  const ends = portsAt(job, 'end');
  const stages = [ends.map((entry) => ({ entry, costAhead: 0 }))];
  const pipeAhead: Segment[] =
    ends.length === 1 ? [pipeBefore(job, ends[0]), ...ends[0].pipeBehind] : [[scene.end.point, scene.end.point]];
  for (const point of [...scene.passThrough].reverse()) {
    stages.unshift(headings.map((heading) => gateThrough(job, point, heading, stages[0], pipeAhead)));
    pipeAhead.push([point, point]);
  }
  return stages;
}
