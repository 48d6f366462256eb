import type { Box } from '../../geometry/box';
import { withCoordinate } from '../../geometry/openings';
import { segmentsThrough, type Segment } from '../../geometry/segment';
import { add, directionBetween, distance, ORIGIN, scale, vectorFrom, type Vec3 } from '../../geometry/vector';
import { formatLength } from '../../lengths/format';
import { faceLabel, ROLE_LABELS, ROOM_SIDE_LABELS } from '../../model/labels';
import type { Route } from '../../model/route';
import type { LengthUnit } from '../../model/settings';
import type { Obstacle } from '../../model/site';
import { clamp } from '../frame/plane';
import { pointsOf } from './framing';
import type { Label, SiteModel, Subject } from './types';

const MOST_CLASH_LABELS = 3;
const DETAILS: Label['kind'][] = ['length', 'route', 'name'];

interface Options extends Subject {
  /** Those near enough to the middle of the picture to be named. */
  readonly routes: readonly Route[];
  readonly obstacles: readonly Obstacle[];
  readonly selectedSegment: number | null;
  readonly unit: LengthUnit;
  /** A small picture labels only its subject. */
  readonly isBrief: boolean;
}

function pointLabel(key: string, kind: Label['kind'], text: string, point: Vec3): Label {
  return { key, kind, text, anchor: [point, point], radius: 0 };
}

function endLabels({ ends }: SiteModel, route: Route): Label[] {
  return ends.map(({ role, point, normal, radius }) => {
    const { face } = route[role];
    const text = face ? `${ROLE_LABELS[role]} ${faceLabel(face)}` : ROLE_LABELS[role];
    return { ...pointLabel(role, 'end', text, point), radius, lean: normal ? scale(normal, -1) : undefined };
  });
}

/** Away from a segment's two neighbors, so that its label is not taken for theirs. Up, where they pull both ways. */
function outsideOfBends(corners: readonly Vec3[], index: number): Vec3 {
  const awayFrom = (neighbor: number, own: number): Vec3 =>
    corners[neighbor] ? directionBetween(corners[neighbor], corners[own]) : ORIGIN;
  return add(add(awayFrom(index - 1, index), awayFrom(index + 2, index + 1)), [-0.01, 0, 0.1]);
}

/** Longest first, after the selected one. */
function lengthLabels({ subjectLine }: SiteModel, { selectedSegment, unit }: Options): Label[] {
  if (!subjectLine) return [];
  const { routeId, radius, corners } = subjectLine;
  return segmentsThrough(corners)
    .map((anchor, segmentIndex) => ({
      key: `segment ${segmentIndex}`,
      kind: segmentIndex === selectedSegment ? ('selected' as const) : ('length' as const),
      text: formatLength(distance(...anchor), unit),
      anchor,
      radius,
      lean: outsideOfBends(corners, segmentIndex),
      target: { routeId, segmentIndex },
    }))
    .sort(
      (a, b) =>
        Number(b.kind === 'selected') - Number(a.kind === 'selected') || distance(...b.anchor) - distance(...a.anchor),
    );
}

/** Names what made the route fail, at its point nearest to either end. */
function faultLabels({ ends }: SiteModel, text: string, { min, max }: Box): Label[] {
  const [nearest] = ends
    .map(({ point }): Segment => [point, vectorFrom((axis) => clamp(point[axis], min[axis], max[axis]))])
    .sort((a, b) => distance(...a) - distance(...b));
  return nearest ? [pointLabel(`fault ${text}`, 'alarm', text, nearest[1])] : [];
}

function faultSideLabels(model: SiteModel, { failure }: Route): Label[] {
  const { box, sides } = model.room;
  const side = sides.find(({ isFault }) => isFault);
  if (!side || !failure?.roomSide) return [];
  const onSide = (point: Vec3): Vec3 => withCoordinate(point, side.axis, box[side.end][side.axis]);
  return faultLabels(model, ROOM_SIDE_LABELS[failure.roomSide], { min: onSide(box.min), max: onSide(box.max) });
}

function routeLabels(route: Route): Label[] {
  const { id, name, solution } = route;
  const stretches = solution ? segmentsThrough(solution.corners) : pointsOf(route).map((at): Segment => [at, at]);
  const [anchor] = stretches.sort((a, b) => distance(...b) - distance(...a));
  const radius = (solution?.dimensions.outsideDiaIn ?? 0) / 2;
  const extentIn = solution ? distance(...anchor) / 3 : undefined;
  return anchor ? [{ key: id, kind: 'route', text: name, anchor, radius, extentIn, target: { routeId: id } }] : [];
}

function obstacleLabel({ id, name, box }: Obstacle): Label {
  const center = scale(add(box.min, box.max), 0.5);
  const anchor: Segment = [withCoordinate(center, 2, box.max[2]), withCoordinate(center, 2, box.min[2])];
  const extentIn = distance(box.min, box.max) / 5;
  return { key: id, kind: 'name', text: name, anchor, radius: null, extentIn, target: { obstacleId: id } };
}

/** In order of importance, since a label that finds no room is left out. */
export function labelsOf(model: SiteModel, options: Options): Label[] {
  const { routes, obstacles, routeId, obstacleId, marker } = options;
  const route = routes.find(({ id }) => id === routeId);
  const stressed = obstacles.find(({ id }) => id === (obstacleId ?? route?.failure?.obstacleId));
  const otherRoutes = routes.filter((other) => other !== route).flatMap(routeLabels);
  const stress = (obstacle: Obstacle): Label[] =>
    obstacleId
      ? [pointLabel(obstacle.id, 'marker', obstacle.name, obstacleLabel(obstacle).anchor[0])]
      : faultLabels(model, obstacle.name, obstacle.box);
  const labels = [
    ...(marker ? [pointLabel('marker', 'marker', marker.label, marker.point)] : []),
    ...(route ? [...endLabels(model, route), ...faultSideLabels(model, route)] : []),
    ...(stressed ? stress(stressed) : []),
    ...model.clashes.slice(0, MOST_CLASH_LABELS).map((at, index) => pointLabel(`clash ${index}`, 'alarm', 'Clash', at)),
    ...lengthLabels(model, options),
    ...model.passThrough.map((at, index) => pointLabel(`point ${index}`, 'route', `Point ${index + 1}`, at)),
    ...(route ? [] : otherRoutes),
    ...obstacles.filter((other) => other !== stressed).map(obstacleLabel),
    ...(route ? otherRoutes.map((label): Label => ({ ...label, kind: 'name' })) : []),
  ];
  return labels.filter(({ kind, text }) => text !== '' && !(options.isBrief && DETAILS.includes(kind)));
}
