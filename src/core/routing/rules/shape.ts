import { FACE_NORMALS } from '../../geometry/face';
import { segmentsThrough, type Segment } from '../../geometry/segment';
import {
  directionBetween,
  distance,
  dot,
  EPSILON,
  isSamePoint,
  pointAlong,
  scale,
  subtract,
  type Vec3,
} from '../../geometry/vector';
import { turnCosines } from '../elbows';
import type { Scene } from '../scene';
import { endNormals } from './ends';
import { allows45s, leadAt, shortestStraightRoute, SPARE_IN, takeoffsAt } from './fittings';
import { ownPipeFault } from './ownPipe';

interface Shape {
  readonly segments: readonly Segment[];
  readonly directions: readonly Vec3[];
  readonly lengths: readonly number[];
  /** One for each elbow. */
  readonly cosines: readonly number[];
  /** One for each corner. */
  readonly takeoffs: readonly number[];
}

type Rule = (scene: Scene, shape: Shape) => string | null;

const is45 = (cosine: number): boolean => Math.abs(cosine - Math.SQRT1_2) < EPSILON;

/** Whether a unit vector lies neither along an axis nor on a diagonal between two. */
export function isRolled(direction: Vec3): boolean {
  const components = direction.map(Math.abs).filter((component) => component > EPSILON);
  return components.length > 1 && !components.every(is45);
}

const meetsTheFaces: Rule = (scene, { directions }) => {
  if (!isSamePoint(directions[0], FACE_NORMALS[scene.start.face]))
    return 'The route does not leave Start along its face.';
  const outOfEnd = scale(directions[directions.length - 1], -1);
  const entersEnd = endNormals(scene).some((normal) => isSamePoint(normal, outOfEnd));
  return entersEnd ? null : 'The route enters End from the wrong direction.';
};

const turnsWithElbows: Rule = (scene, { cosines }) => {
  const index = cosines.findIndex((cosine) => Math.abs(cosine) >= EPSILON && !(allows45s(scene) && is45(cosine)));
  return index < 0 ? null : `No allowed elbow makes the turn after segment ${index + 1}.`;
};

const keepsToTheDirections: Rule = (scene, { directions, cosines }) => {
  const index = directions.findIndex((direction, at) => {
    const isOffset = is45(cosines[at - 1]) && is45(cosines[at]) && isSamePoint(directions[at - 1], directions[at + 1]);
    if (isRolled(direction)) return !(scene.rollingOffsets && isOffset);
    return !allows45s(scene) && direction.some((component) => is45(Math.abs(component)));
  });
  return index < 0 ? null : `Segment ${index + 1} runs at an angle that these settings do not allow.`;
};

const holdsItsFittings: Rule = (scene, { lengths, takeoffs }) => {
  const last = lengths.length - 1;
  const index = lengths.findIndex((length, at) => {
    if (last === 0) return length < shortestStraightRoute(scene) - EPSILON;
    const between = at === 0 ? leadAt(scene, scene.start) : at === last ? leadAt(scene, scene.end) : SPARE_IN;
    return length < takeoffs[at] + between + takeoffs[at + 1] - EPSILON;
  });
  return index < 0 ? null : `Segment ${index + 1} is too short for the fittings and straight pipe that it must hold.`;
};

const neverRises: Rule = (scene, { directions }) => {
  const index = scene.neverRise ? directions.findIndex((direction) => direction[2] > EPSILON) : -1;
  return index < 0 ? null : `Segment ${index + 1} climbs, and the route is set never to rise.`;
};

const passesThroughItsPoints: Rule = ({ passThrough }, { segments, directions, lengths, takeoffs }) => {
  let passed = 0;
  for (let index = 0; index < segments.length; index++) {
    const from = segments[index][0];
    for (let reached = takeoffs[index]; passed < passThrough.length; passed++) {
      const along = dot(subtract(passThrough[passed], from), directions[index]);
      const isOnBarePipe = along > reached - EPSILON && along < lengths[index] - takeoffs[index + 1] + EPSILON;
      if (!isOnBarePipe || !isSamePoint(pointAlong(from, directions[index], along), passThrough[passed])) break;
      reached = along;
    }
  }
  return passed < passThrough.length ? `The route misses pass-through point ${passed + 1}.` : null;
};

const keepsOffItself: Rule = ({ pipe }, { segments }) => ownPipeFault(segments, pipe.outsideDiaIn, true);

const RULES = [
  meetsTheFaces,
  turnsWithElbows,
  keepsToTheDirections,
  holdsItsFittings,
  neverRises,
  passesThroughItsPoints,
  keepsOffItself,
];

/** The first rule that the route would break even in an empty room, or null. */
export function shapeFault(scene: Scene, corners: readonly Vec3[]): string | null {
  if (corners.length < 2) return 'The route has no segments.';
  if (!corners.every((corner) => corner?.length === 3 && corner.every(Number.isFinite))) {
    return 'A corner of the route is not a point.';
  }
  if (!isSamePoint(corners[0], scene.start.point)) return 'The route does not begin at Start.';
  if (!isSamePoint(corners[corners.length - 1], scene.end.point)) return 'The route does not finish at End.';

  const segments = segmentsThrough(corners);
  const lengths = segments.map((segment) => distance(segment[0], segment[1]));
  const empty = lengths.findIndex((length) => length < EPSILON || length === Infinity);
  if (empty >= 0) return `Segment ${empty + 1} has no measurable length.`;

  const directions = segments.map((segment) => directionBetween(segment[0], segment[1]));
  const shape = { segments, directions, lengths, cosines: turnCosines(corners), takeoffs: takeoffsAt(scene, corners) };
  return RULES.reduce<string | null>((fault, rule) => fault ?? rule(scene, shape), null);
}
