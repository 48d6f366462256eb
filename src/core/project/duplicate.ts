import * as v from 'valibot';

import type { Box } from '../geometry/box';
import { add, type Vec3 } from '../geometry/vector';
import { MAX_COORDINATE_IN } from '../model/limits';
import { PointSchema, type NewId } from '../model/primitives';
import type { Route } from '../model/route';
import type { Obstacle } from '../model/site';
import { copyOfObstacle, copyOfRoute } from './copy';

export interface Duplication {
  name: string;
  shift: Vec3;
}

/** A draft of the same run, with its ends and pass-through points moved by the shift. */
export function duplicateOfRoute(route: Route, { name, shift }: Duplication, newId: NewId): Route {
  const moved = <Item extends { point: Vec3 | null }>(item: Item): Item => ({
    ...item,
    point: item.point && shifted(item.point, shift),
  });
  const copy = copyOfRoute({ ...route, name, status: 'DRAFT', solution: null, failure: null, checklist: null }, () =>
    newId(),
  );
  return { ...copy, start: moved(copy.start), end: moved(copy.end), passThrough: copy.passThrough.map(moved) };
}

export function duplicateOfObstacle(obstacle: Obstacle, { name, shift }: Duplication, newId: NewId): Obstacle {
  const moved = <Item extends { box: Box }>(item: Item): Item => ({
    ...item,
    box: { min: shifted(item.box.min, shift), max: shifted(item.box.max, shift) },
  });
  const copy = copyOfObstacle({ ...obstacle, name }, () => newId());
  return { ...moved(copy), openings: copy.openings.map(moved) };
}

function shifted(point: Vec3, shift: Vec3): Vec3 {
  const moved = add(point, shift);
  if (v.is(PointSchema, moved)) return moved;
  throw new Error(
    `That shift takes the copy more than ${MAX_COORDINATE_IN.toLocaleString('en-US')} in from the origin.`,
  );
}
