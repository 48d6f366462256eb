import { fittingEntry } from '../../catalog/catalog';
import { FACE_NORMALS } from '../../geometry/face';
import { dot, isSamePoint, scale, subtract } from '../../geometry/vector';
import type { Project } from '../../model/project';
import type { Role, Route } from '../../model/route';
import type { PlacedFitting } from '../../takeoff/placedFittings';
import { takeoffOf, type RouteTakeoff } from '../../takeoff/routeTakeoff';
import { cylinder, elbowSolids, leverSolids, straightSolids, type FittingStyle } from './fittings';
import type { Pipework, Solid } from './types';

/** How much of the existing pipe is drawn behind each end. */
export const STUB_IN = 6;
/** Stands in until a size is picked. */
const UNSIZED = { outsideDiaIn: 1, socketDepthIn: 0.75 };

const SMALLEST_SOCKET_PX = 2.5;
/** Couplings closer than this would make a run look like a string of beads. */
const SMALLEST_STICK_PX = { subject: 50, other: 200 };

/** The pipe as the route now describes it, which a stale solution may not match. */
export function pipeSizeOf(project: Project, { material, size }: Route): typeof UNSIZED {
  return size ? fittingEntry({ material, size }, project.customFittings).dimensions : UNSIZED;
}

/** What is already there behind an end, in the order of the run: pipe, with a hub for a male end to slide into. */
function existingSolids(project: Project, route: Route, role: Role): Solid[] {
  const { point, face, conn } = route[role];
  if (!point || !face) return [];
  const { outsideDiaIn, socketDepthIn } = pipeSizeOf(project, route);
  const way = role === 'start' ? 1 : -1;
  const behind = (nearIn: number, farIn: number, girth: number): Solid => {
    const stops = role === 'start' ? [-farIn, -nearIn] : [nearIn, farIn];
    return cylinder('existing', point, scale(FACE_NORMALS[face], way), stops, (girth * outsideDiaIn) / 2);
  };
  const farIn = Math.max(STUB_IN, 2 * socketDepthIn);
  if (conn !== 'MALE') return [behind(route.solution && route.status !== 'STALE' ? socketDepthIn : 0, farIn, 1)];
  const solids = [behind(0, 1.2 * socketDepthIn, 1.24), behind(1.2 * socketDepthIn, farIn, 1)];
  return role === 'start' ? solids.reverse() : solids;
}

/** A female end that names no hub has none in the takeoff, yet one slips over the existing pipe. */
function unnamedHub({ route, segments, dimensions }: RouteTakeoff, role: Role): PlacedFitting[] {
  if (route[role].conn !== 'FEMALE' || route[role].hub) return [];
  const { index, from, to, direction } = segments[role === 'start' ? 0 : segments.length - 1];
  const point = role === 'start' ? from : to;
  return [{ kind: 'COUPLING', segmentIndex: index, point, direction, reachIn: dimensions.socketDepthIn }];
}

/** Each fitting from Start to End, with the pipe that shows between them. */
function runSolids(takeoff: RouteTakeoff, fittings: readonly PlacedFitting[], isFine: boolean): Solid[] {
  const { route, segments, dimensions } = takeoff;
  const { material } = route;
  const radius = dimensions.outsideDiaIn / 2;
  const style: FittingStyle = { material, radius, socketDepthIn: dimensions.socketDepthIn, isFine };
  const solids: Solid[] = [];
  let reached = segments[0].from;

  function layPipe(to: typeof reached, segmentIndex: number): void {
    const { direction } = segments[segmentIndex];
    const lengthIn = dot(subtract(to, reached), direction);
    if (lengthIn > 0) solids.push({ ...cylinder(material, reached, direction, [0, lengthIn], radius), segmentIndex });
  }

  for (const fitting of [...unnamedHub(takeoff, 'start'), ...fittings, ...unnamedHub(takeoff, 'end')]) {
    const parts = fitting.kind.startsWith('ELBOW')
      ? elbowSolids(fitting, segments[fitting.segmentIndex + 1].direction, style)
      : straightSolids(fitting, style);
    const rings = parts.flatMap((part) => part.rings);
    layPipe(rings[0].center, fitting.segmentIndex);
    solids.push(...parts);
    reached = rings[rings.length - 1].center;
  }
  layPipe(segments[segments.length - 1].to, segments.length - 1);

  const levers = fittings.flatMap((fitting) => (fitting.kind === 'VALVE' ? leverSolids(fitting, style) : []));
  return [...solids, ...levers].map((solid) => (route.status === 'STALE' ? { ...solid, finish: 'stale' } : solid));
}

function withJoints(solids: readonly Solid[]): Solid[] {
  return solids.map((solid, index) => {
    const before = solids[index - 1]?.rings.at(-1);
    return { ...solid, isJoined: before !== undefined && isSamePoint(before.center, solid.rings[0].center) };
  });
}

export function pipeworkOf(project: Project, route: Route, isSubject: boolean): Pipework {
  const takeoff = takeoffOf(project, route);
  const radius = (takeoff?.dimensions ?? pipeSizeOf(project, route)).outsideDiaIn / 2;
  const [before, after] = [existingSolids(project, route, 'start'), existingSolids(project, route, 'end')];
  const tier = (fromScale: number, run: readonly Solid[]): Pipework['tiers'][number] => ({
    fromScale,
    solids: withJoints([...before, ...run, ...after]),
  });
  if (!takeoff) return { radius, isSubject, tiers: [tier(0, [])] };

  const { fittings, dimensions, stockIn } = takeoff;
  const withoutCouplings = fittings.filter(({ kind }) => kind !== 'COUPLING');
  const tiers = [
    tier(SMALLEST_SOCKET_PX / dimensions.socketDepthIn, runSolids(takeoff, fittings, true)),
    tier(SMALLEST_STICK_PX[isSubject ? 'subject' : 'other'] / stockIn, runSolids(takeoff, fittings, false)),
    tier(0, runSolids(takeoff, withoutCouplings, false)),
  ];
  return { radius, isSubject, tiers };
}
