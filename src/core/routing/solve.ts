import { FACE_NORMALS } from '../geometry/face';
import { directionBetween, type Vec3 } from '../geometry/vector';
import { checkRoute } from './check';
import { endNormals } from './rules/ends';
import { leadAt, routeCost, takeoffsAt } from './rules/fittings';
import { keepOutsOf } from './rules/keepOuts';
import { shapeFault } from './rules/shape';
import type { Scene, SolveResult } from './scene';
import { Field, stopAt } from './search/field';
import { headingAlong } from './search/headings';
import { kitFor } from './search/kit';
import { rootRay, type Ray } from './search/ray';
import { Search, type Best } from './search/search';
import { T } from './search/tune';
import type { Clock, Task } from './task';

export const SOLVE_LIMITS = { nodes: 200_000, ms: 5_000 };
export const NO_PATH_REASON = 'No path within limits — widen grid step or move obstacles';

export function* solve(
  scene: Scene,
  { clock, limits = SOLVE_LIMITS }: { clock: Clock; limits?: typeof SOLVE_LIMITS },
): Task<SolveResult> {
  const straight = [scene.start.point, scene.end.point];
  if (!checkRoute(scene, straight)) return { status: 'SOLVED', corners: straight };
  const began = clock();
  const field = new Field(keepOutsOf(scene));
  const kit = kitFor(scene, 1e-4);
  const root = rootRay(scene.start.point, headingAlong(FACE_NORMALS[scene.start.face]), leadAt(scene, scene.start));
  for (const k of field.keepOuts) if (!k.firstSegmentMayCross) stopAt(k, root);
  const best: Best = { cost: Infinity, corners: null };
  const pair = (
    from: Ray,
    to: Ray,
    w: number,
    merge: number,
    b: Best,
    before: Vec3[] = [],
    after: Vec3[] = [],
  ): Search[] => {
    const offer = (c: Vec3[], cost: number): void => {
      const corners = [...before, ...c, ...after];
      if (!shapeFault(scene, corners)) {
        b.cost = cost;
        b.corners = corners;
        if (T.log) console.log('found', w, merge, before.length, after.length, routeCost(scene, corners), T.pops);
      }
    };
    return [
      new Search(kit, field, from, to, w, merge, b, offer),
      new Search(kit, field, to, from, w, merge, b, (c, cost) => offer(c.reverse(), cost)),
    ];
  };
  for (const normal of endNormals(scene)) {
    const goal = rootRay(scene.end.point, headingAlong(normal), leadAt(scene, scene.end));
    for (const k of field.keepOuts) if (!k.lastSegmentMayCross) stopAt(k, goal);
    if (goal.reach < goal.lead || root.reach < root.lead) continue;
    const was = best.cost;
    if (pair(root, goal, 1 + 1e-9, 0, best).some((s) => s.run(T.n1) && best.corners)) continue;
    const searches = pair(root, goal, T.w, T.merge, best);
    for (let n = 0; (n < T.n2 || !best.corners) && n < limits.nodes / 2 && clock() - began < limits.ms; n += 100) {
      const done = searches.map((s) => s.run(100));
      if (done.every(Boolean) || (done.some(Boolean) && !best.corners && n > T.n2)) break;
      yield n / limits.nodes;
    }
    if (best.cost === was) continue;
    for (let i = 1; T.pol && best.corners && i < best.corners.length - 2; i++) {
      for (const flip of [false, true]) {
        const c: Vec3[] = flip ? [...best.corners].reverse() : best.corners;
        if (i >= c.length - 2) break;
        const from = rootRay(c[i], headingAlong(directionBetween(c[i], c[i + 1])), takeoffsAt(scene, c)[i] + 1);
        field.cast(from);
        const b: Best = { cost: routeCost(scene, c.slice(i)) + 1e-4 * (c.length - i - 2), corners: null };
        const old = b.cost;
        const ss = flip
          ? pair(root, from, 1 + 1e-9, 0, b, [], c.slice(0, i).reverse()).reverse()
          : pair(from, goal, 1 + 1e-9, 0, b, c.slice(0, i));
        ss[0].run(T.pol);
        if (b.corners) {
          best.corners = b.corners;
          best.cost += b.cost - old;
        }
      }
    }
  }
  return best.corners
    ? { status: 'SOLVED', corners: best.corners }
    : { status: 'FAILED', failure: { reason: NO_PATH_REASON, obstacleId: null, roomSide: null } };
}
