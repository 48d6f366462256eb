import { FACE_NORMALS } from '../../geometry/face';
import type { Segment } from '../../geometry/segment';
import { distance, type Vec3 } from '../../geometry/vector';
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

/** The port moved to a point on its own ray, with all that it asks of the segment there. */
export function portFurtherAlong({ ray: from, pipeBehind }: Port, point: Vec3): Port {
  const length = distance(pointOn(from, 0), point);
  const run = length / from.heading.length;
  const ray = rootRay(point, from.heading, Math.max(0, from.turn.lead - length));
  ray.reach = from.reach - run;
  ray.earliestTurn = from.earliestTurn - run;
  return { ray, pipeBehind };
}

/** The pipe from a port to the nearest place for an elbow. */
export function pipeBefore({ kit }: Job, { ray }: Port): Segment {
  return [pointOn(ray, 0), pointOn(ray, Math.min(ray.reach, firstTurn(ray, kit.leastTakeoff, kit.step)))];
}
