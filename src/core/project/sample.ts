import type { Face } from '../geometry/face';
import type { Vec3 } from '../geometry/vector';
import type { PipeType } from '../model/pipe';
import type { NewId } from '../model/primitives';
import type { Project } from '../model/project';
import type { Connection, InlineFitting, Route, RouteSettings } from '../model/route';
import type { Obstacle, ObstacleKind } from '../model/site';
import { pricesOf, type Prices } from '../pricing/prices';
import { newProject, newRoute } from './create';

type SampleEnd = [point: Vec3, face: Face, conn: Connection];

const COPPER: PipeType = { material: 'CU_SOLDER', size: '1-1/2' };
const PVC: PipeType = { material: 'PVC', size: '2' };

const OBSTACLES: [name: string, kind: ObstacleKind, min: Vec3, max: Vec3][] = [
  ['Boiler', 'EQUIPMENT', [18, 72, 0], [48, 104, 40]],
  ['Storage tank', 'EQUIPMENT', [112, 76, 0], [140, 104, 62]],
  ['Steel column', 'COLUMN', [74, 82, 0], [82, 102, 96]],
  ['Booster pump', 'EQUIPMENT', [92, 14, 0], [116, 30, 14]],
  ['Brine tank', 'EQUIPMENT', [36, 4, 0], [54, 26, 30]],
];

const RUNS: [name: string, settings: Partial<RouteSettings>, start: SampleEnd, end: SampleEnd][] = [
  ['Boiler supply', COPPER, [[33, 90, 40], '+Z', 'MALE'], [[126, 90.5, 62], '+Z', 'MALE']],
  ['Boiler return', { ...COPPER, elbowMode: '90_45' }, [[112, 92, 10], '-X', 'MALE'], [[48, 77.25, 10], '+X', 'MALE']],
  ['Cold feed', PVC, [[0, 12, 24], '+X', 'MALE'], [[104, 22.375, 14], '+Z', 'MALE']],
];

const PRICES: [PipeType, Partial<Prices>][] = [
  [COPPER, { pipePerFt: 14.2, elbow90: 11, elbow45: 12.4, coupling: 7.5, union: 32, valve: 58, hanger: 2.4 }],
  [PVC, { pipePerFt: 1.85, elbow90: 3.6, elbow45: 3.9, coupling: 1.9, union: 14, valve: 24, hanger: 1.3 }],
];

/** A small plant room to explore, with made-up prices. Its routes are drafts, for the solver to answer like any others. */
export function sampleProject(name: string, newId: NewId): Project {
  const project = newProject(name, [], newId);
  const obstacles = OBSTACLES.map(([name, kind, min, max]): Obstacle => ({
    id: newId(),
    name,
    kind,
    box: { min, max },
    openings: [],
    sourceRouteId: null,
  }));
  const [supply, ...otherRoutes] = RUNS.map(([name, settings, ...ends]): Route => {
    const route = newRoute(project, newId);
    const [start, end] = ends.map(([point, face, conn]) => ({ point, face, conn }));
    return { ...route, ...settings, name, start: { ...route.start, ...start }, end: { ...route.end, ...end } };
  });
  const valve: InlineFitting = { id: newId(), kind: 'VALVE', layingLengthIn: 2.5, from: 'start', distanceIn: 12 };
  return {
    ...project,
    room: { minX: 0, maxX: 148, minY: 0, maxY: 108, minZ: 0, maxZ: 96 },
    obstacles,
    routes: [{ ...supply, inlineFittings: [valve] }, ...otherRoutes],
    prices: PRICES.map(([type, prices]) => ({ ...pricesOf(project, type), ...prices, id: newId() })),
  };
}
