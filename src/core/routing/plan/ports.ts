import { FACE_NORMALS } from '../../geometry/face';
import type { Segment } from '../../geometry/segment';
import type { Vec3 } from '../../geometry/vector';
import type { Role } from '../../model/route';
import { endNormals, existingPipe } from '../rules/ends';
import { leadAt } from '../rules/fittings';
import { isInside, mayBeCrossedAt } from '../rules/keepOuts';
import { stepsUp } from '../search/grid';
import { headingAlong, type Heading } from '../search/headings';
import { firstTurn, pointOn, positionAlong, rootRay, type Ray } from '../search/ray';
import { highOf, lowOf } from '../space/field';
import type { Job } from './job';

/** Where a leg begins or finishes. Its ray points into the leg. */
export interface Port {
  readonly ray: Ray;
  /** The pipe that is already fixed on the other side, nearest first. */
  readonly pipeBehind: readonly Segment[];
}

/** One port, or two for an End that Force Align lets the route enter from either side. */
export function portsAt({ scene, field, kit }: Job, role: Role): Port[] {
  const { point, face } = scene[role];
  return (role === 'start' ? [FACE_NORMALS[face]] : endNormals(scene)).map((normal) => {
    const ray = rootRay(point, headingAlong(normal), leadAt(scene, scene[role]));
    field.cast(ray, (keepOut) => mayBeCrossedAt(role, keepOut));
    // Only the end's own segment may be in those, so the first elbow stands beyond them.
    const crossable = field.keepOuts.filter((keepOut) => mayBeCrossedAt(role, keepOut));
    for (const { box } of crossable.sort((a, b) => lowOf(a.box, ray.heading) - lowOf(b.box, ray.heading))) {
      if (!isInside(pointOn(ray, firstTurn(ray, kit.leastTakeoff, kit.step)), box)) continue;
      ray.earliestTurn = stepsUp(highOf(box, ray.heading) - positionAlong(ray, ray.heading), kit.step);
    }
    return { ray, pipeBehind: [existingPipe(point, normal)] };
  });
}

/** A port in the middle of a route. `lead` is the least pipe from it to the nearest elbow's face. */
export function portThrough({ field }: Job, point: Vec3, heading: Heading, lead: number): Port {
  const ray = rootRay(point, heading, lead);
  field.cast(ray);
  return { ray, pipeBehind: [] };
}
