import { boxAround, type Box } from '../../geometry/box';
import { AXES, type Vec3 } from '../../geometry/vector';
import type { ElbowMode } from '../../model/route';
import { checkRoute } from '../check';
import { routeCost } from '../rules/fittings';
import { keepOutsOf, type Blocker } from '../rules/keepOuts';
import { passagesThrough, type Passage } from '../rules/passages';
import type { Scene } from '../scene';
import { gridStepOf, SLACK, stepsUp } from '../search/grid';
import { kitFor, type Kit } from '../search/kit';
import { Field } from '../space/field';
import { Walls } from '../space/walls';
import type { Budget } from './budget';

/** Makes fewer elbows win among routes that cost the same. */
const TIE_BREAK_IN = 1e-4;

/** What the searches of one solve share. */
export interface Job {
  readonly scene: Scene;
  readonly kit: Kit;
  readonly field: Field;
  readonly budget: Budget;
  /** The openings that a route must leave the grid for, or that have no width to spare. */
  readonly narrowPassages: ReadonlyMap<Blocker, readonly Passage[]>;
  readonly walls: Walls;
}

function boundsOf({ start, end, passThrough, obstacles }: Scene): Box {
  const points = boxAround([start.point, end.point, ...passThrough]);
  const min: [number, number, number] = [...points.min];
  const max: [number, number, number] = [...points.max];
  for (const { box } of obstacles) {
    for (let axis = 0; axis < 3; axis++) {
      if (box.min[axis] < min[axis]) min[axis] = box.min[axis];
      if (box.max[axis] > max[axis]) max[axis] = box.max[axis];
    }
  }
  return { min, max };
}

function isNarrow(scene: Scene, { through, box, fit }: Passage): boolean {
  const step = gridStepOf(scene);
  if (fit === 'CLOSED' || step === 0) return fit === 'CENTERED';
  const { point } = scene.start;
  return AXES.some(
    (axis) => axis !== through && point[axis] + stepsUp(box.min[axis] - point[axis], step) > box.max[axis] + SLACK,
  );
}

export function jobFor(scene: Scene, budget: Budget): Job {
  const field = new Field(keepOutsOf(scene), boundsOf(scene));
  const narrowPassages = new Map<Blocker, Passage[]>();
  for (const obstacle of scene.obstacles.filter(({ openings }) => openings.length > 0)) {
    const passages = passagesThrough(scene, obstacle).filter((passage) => isNarrow(scene, passage));
    if (passages.length > 0) narrowPassages.set(obstacle, passages);
  }
  return { scene, kit: kitFor(scene, TIE_BREAK_IN), field, budget, narrowPassages, walls: new Walls(field) };
}

/** The cost that the job's searches minimize. */
export function costOf({ scene, kit }: Job, corners: readonly Vec3[]): number {
  return routeCost(scene, corners) + kit.surcharge * (corners.length - 2);
}

/** The route check, on the keep-outs that the job already has. Every route that the solver keeps has passed it. */
export function keepsTheRules({ scene, field }: Job, corners: readonly Vec3[]): boolean {
  return checkRoute(scene, corners, field.keepOuts) === null;
}

/** The same job with other elbows, or another price on them. */
export function withElbows(job: Job, elbowMode: ElbowMode, surcharge: number = job.kit.surcharge): Job {
  return { ...job, kit: kitFor({ ...job.scene, elbowMode }, surcharge) };
}
