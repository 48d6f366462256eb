import type { Face } from '../geometry/face';
import type { Vec3 } from '../geometry/vector';
import type { PipeType } from '../model/pipe';
import type { NewId } from '../model/primitives';
import type { Project } from '../model/project';
import type { Connection, Route, RouteSettings } from '../model/route';
import type { Obstacle, ObstacleKind } from '../model/site';
import { newProject, newRoute } from './create';

type SampleEnd = [point: Vec3, face: Face, conn: Connection];

const COPPER: PipeType = { material: 'CU_SOLDER', size: '1-1/2' };
const PVC: PipeType = { material: 'PVC', size: '2' };

const OBSTACLES: [name: string, kind: ObstacleKind, min: Vec3, max: Vec3][] = [
  ['Boiler', 'EQUIPMENT', [12, 78, 0], [44, 114, 42]],
  ['Storage tank', 'EQUIPMENT', [124, 84, 0], [154, 114, 62]],
  ['Softener', 'EQUIPMENT', [136, 14, 0], [156, 34, 50]],
  ['Steel column', 'COLUMN', [76, 86, 0], [86, 98, 96]],
  ['Air handler', 'EQUIPMENT', [56, 6, 0], [92, 36, 40]],
  ['Supply duct', 'EQUIPMENT', [64, 12, 40], [84, 30, 96]],
];

const RUNS: [name: string, settings: Partial<RouteSettings>, start: SampleEnd, end: SampleEnd][] = [
  ['Boiler supply', COPPER, [[28, 92, 42], '+Z', 'FEMALE'], [[139, 94.5, 62], '+Z', 'FEMALE']],
  [
    'Boiler return',
    { ...COPPER, elbowMode: '90_45' },
    [[124, 92, 12], '-X', 'FEMALE'],
    [[44, 82.25, 12], '+X', 'FEMALE'],
  ],
  ['Cold feed', PVC, [[0, 22, 18], '+X', 'MALE'], [[146, 24.375, 50], '+Z', 'MALE']],
];

/** A small plant room to explore. Its routes are drafts, for the solver to answer like any others. */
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
  const routes = RUNS.map(([name, settings, ...ends]): Route => {
    const route = newRoute(project, newId);
    const [start, end] = ends.map(([point, face, conn]) => ({ point, face, conn }));
    return { ...route, ...settings, name, start: { ...route.start, ...start }, end: { ...route.end, ...end } };
  });
  return { ...project, room: { minX: 0, maxX: 168, minY: 0, maxY: 120, minZ: 0, maxZ: 96 }, obstacles, routes };
}
