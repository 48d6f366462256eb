import { boxAround, boxEnlarged, type Box } from '../../geometry/box';
import { FACE_NORMALS } from '../../geometry/face';
import { pointAlong, type Vec3 } from '../../geometry/vector';
import { checkRoute } from '../check';
import { failureBecause } from '../failure/failure';
import { pipeBoxes } from '../pipeBoxes';
import { endNormals } from '../rules/ends';
import { leadAt, takeoffOf } from '../rules/fittings';
import { isInside } from '../rules/keepOuts';
import type { Scene, SceneEnd, SceneObstacle, SolveResult } from '../scene';
import { gridStepOf, stepsUp } from '../search/grid';
import { solve, SOLVE_LIMITS } from '../solve';
import type { Clock, Task } from '../task';

export interface Run {
  readonly id: string;
  /** What a failure calls this run when it is in another's way. */
  readonly name?: string;
  readonly scene: Scene;
}

export interface PlacedRun {
  readonly run: Run;
  readonly corners: Vec3[];
}

/** The boxes around a diagonal are fatter than its pipe, so a run may need this much more clearance, in diameters. */
const ALLOWANCES = [0, 0.25, 1, 4];

/** Where the others make a run this hard to place, another order is the better hope. */
const LIMITS_AMONG_OTHERS = { ...SOLVE_LIMITS, nodes: 20_000 };

function asObstacles({ id, name = 'Another run', scene }: Run, boxes: Box[]): SceneObstacle[] {
  return boxes.map((box) => ({ id, name, box, openings: [], sourceRouteId: id, clearanceIn: scene.clearanceIn }));
}

function pipeOf({ run, corners }: PlacedRun): SceneObstacle[] {
  return asObstacles(run, pipeBoxes(corners, run.scene.pipe.outsideDiaIn));
}

/** The space that a run needs whatever path it takes: each port up to its first elbow, and each pass-through point. */
function portsOf(run: Run): SceneObstacle[] {
  const { scene } = run;
  const diameter = scene.pipe.outsideDiaIn;
  const stub = (end: SceneEnd, normal: Vec3): Box[] => {
    const length = stepsUp(leadAt(scene, end) + takeoffOf(scene, 90), gridStepOf(scene)) + diameter / 2;
    return pipeBoxes([end.point, pointAlong(end.point, normal, length)], diameter);
  };
  return asObstacles(run, [
    ...stub(scene.start, FACE_NORMALS[scene.start.face]),
    ...endNormals(scene).flatMap((normal) => stub(scene.end, normal)),
    ...scene.passThrough.map((point) => boxEnlarged(boxAround([point]), diameter / 2)),
  ]);
}

/** The run's scene with the placed runs, and the ports of those still waiting, as obstacles. */
export function sceneAmong({ scene }: Run, placed: readonly PlacedRun[], waiting: readonly Run[]): Scene {
  const holdsAnEnd = ({ box }: SceneObstacle): boolean =>
    isInside(scene.start.point, box) || isInside(scene.end.point, box);
  const ports = waiting.flatMap(portsOf).filter((port) => !holdsAnEnd(port));
  return { ...scene, obstacles: [...scene.obstacles, ...placed.flatMap(pipeOf), ...ports] };
}

/** The first of the placed runs that would no longer pass its own check beside the newcomer. */
export function crowdedBy(newcomer: PlacedRun, placed: readonly PlacedRun[]): PlacedRun | undefined {
  const obstacles = pipeOf(newcomer).map((obstacle) => ({ ...obstacle, clearanceIn: 0 }));
  return placed.find(({ run, corners }) => checkRoute({ ...run.scene, obstacles }, corners) !== null);
}

export function* placeRun(
  run: Run,
  placed: readonly PlacedRun[],
  waiting: readonly Run[],
  clock: Clock,
): Task<SolveResult> {
  const scene = sceneAmong(run, placed, waiting);
  const crowded = new Set<string>();
  for (const allowance of ALLOWANCES) {
    const extraIn = allowance * scene.pipe.outsideDiaIn;
    const obstacles = scene.obstacles.map((obstacle) =>
      crowded.has(obstacle.id)
        ? { ...obstacle, clearanceIn: Math.max(obstacle.clearanceIn ?? 0, scene.clearanceIn) + extraIn }
        : obstacle,
    );
    const result = yield* solve(
      { ...scene, obstacles },
      { clock, limits: placed.length > 0 ? LIMITS_AMONG_OTHERS : SOLVE_LIMITS },
    );
    const neighbor = result.status === 'SOLVED' && crowdedBy({ run, corners: result.corners }, placed);
    if (!neighbor) return result;
    crowded.add(neighbor.run.id);
  }
  return { status: 'FAILED', failure: failureBecause('The route cannot keep its clearance from the other runs.') };
}
