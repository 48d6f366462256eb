import type { CustomFitting } from '../model/pipe';
import type { NewId } from '../model/primitives';
import type { Project } from '../model/project';
import type { Route, RouteNode, RouteSettings } from '../model/route';
import { numberedName } from './names';

const DEFAULT_ROUTE_SETTINGS: RouteSettings = {
  material: 'PVC',
  size: null,
  elbowMode: '90',
  forceAlign: 'NONE',
  clearanceIn: 1,
  gridStepIn: 1,
  rollingOffsets: false,
  fewestElbows: false,
  neverRise: false,
};

export function newProject(name: string, customFittings: CustomFitting[], newId: NewId): Project {
  const now = new Date().toISOString();
  return {
    id: newId(),
    name,
    createdAt: now,
    updatedAt: now,
    currency: 'USD',
    // With no floor, routes dive under equipment.
    room: { minZ: 0 },
    routes: [],
    obstacles: [],
    prices: [],
    customFittings,
  };
}

/** Takes its pipe from the project's last route. Whatever steers one particular run starts afresh. */
export function newRoute({ routes }: Pick<Project, 'routes'>, newId: NewId): Route {
  const { material, size, elbowMode, clearanceIn, gridStepIn, rollingOffsets } =
    routes.at(-1) ?? DEFAULT_ROUTE_SETTINGS;
  return {
    id: newId(),
    name: numberedName('Route', routes, routes.length + 1),
    ...DEFAULT_ROUTE_SETTINGS,
    ...{ material, size, elbowMode, clearanceIn, gridStepIn, rollingOffsets },
    start: newNode(newId),
    end: newNode(newId),
    passThrough: [],
    inlineFittings: [],
    layingLengthsFor: null,
    status: 'DRAFT',
    solution: null,
    failure: null,
    checklist: null,
  };
}

// The face and connection have no default, since a wrong one shifts a cut unseen.
function newNode(newId: NewId): RouteNode {
  return { id: newId(), point: null, source: 'MANUAL', face: null, conn: null, straightIn: 0, hub: null };
}
