import { boxAround, boxEdges, boxEnlarged, boxesOverlap, type Box } from '../geometry/box';
import { solidBoxes } from '../geometry/openings';
import { segmentBridge, segmentEntersBox, segmentsThrough, segmentsWithin, type Segment } from '../geometry/segment';
import { add, AXES, directionBetween, EPSILON, scale, vectorFrom, type Vec3 } from '../geometry/vector';
import type { SceneObstacle } from './scene';

interface Run {
  readonly id: string;
  readonly corners: readonly Vec3[];
  readonly outsideDiaIn: number;
}

export interface Clash {
  readonly routeIds: [string, string];
  readonly point: Vec3;
}

function firstContact(ours: readonly Segment[], theirs: readonly Segment[], reach: number): Vec3 | null {
  for (const segment of ours) {
    const other = theirs.find((candidate) => segmentsWithin(segment, candidate, reach));
    if (other) return scale(add(...segmentBridge(segment, other)), 0.5);
  }
  return null;
}

/** One clash for each pair of runs whose pipes run into each other. */
export function findClashes(runs: readonly Run[]): Clash[] {
  const pipes = runs.map(({ id, corners, outsideDiaIn }) => ({
    id,
    radius: outsideDiaIn / 2,
    segments: segmentsThrough(corners),
    bounds: boxEnlarged(boxAround(corners), outsideDiaIn / 2),
  }));
  const clashes: Clash[] = [];
  for (const [index, ours] of pipes.entries()) {
    for (const theirs of pipes.slice(index + 1)) {
      if (!boxesOverlap(ours.bounds, theirs.bounds)) continue;
      const point = firstContact(ours.segments, theirs.segments, ours.radius + theirs.radius);
      if (point) clashes.push({ routeIds: [ours.id, theirs.id], point });
    }
  }
  return clashes;
}

/** Whether the segment comes within `radius` of one of the box's faces or edges, or of its inside. */
function comesWithin(segment: Segment, box: Box, radius: number): boolean {
  const thickened = AXES.map((across) => ({
    min: vectorFrom((axis) => box.min[axis] - (axis === across ? radius : 0)),
    max: vectorFrom((axis) => box.max[axis] + (axis === across ? radius : 0)),
  }));
  return (
    thickened.some((slab) => segmentEntersBox(segment, slab)) ||
    boxEdges(box).some((edge) => segmentsWithin(segment, edge, radius))
  );
}

/** The pipe is cut square at an end, so that end's segment cannot reach a box that lies behind it. */
function liesBehind(box: Box, end: Vec3, nextCorner: Vec3): boolean {
  const normal = directionBetween(end, nextCorner);
  return AXES.some(
    (axis) =>
      (normal[axis] > 1 - EPSILON && box.max[axis] < end[axis] + EPSILON) ||
      (normal[axis] < EPSILON - 1 && box.min[axis] > end[axis] - EPSILON),
  );
}

/** The first of the obstacles that the bare pipe runs into, or null. */
export function obstacleHitBy<T extends Pick<SceneObstacle, 'box' | 'openings'>>(
  corners: readonly Vec3[],
  outsideDiaIn: number,
  obstacles: readonly T[],
): T | null {
  const radius = outsideDiaIn / 2;
  const bounds = boxEnlarged(boxAround(corners), radius);
  const segments = segmentsThrough(corners);
  const isHit = (solid: Box): boolean => {
    const shell = boxEnlarged(solid, radius);
    return segments.some(
      (segment, index) =>
        segmentEntersBox(segment, shell) &&
        !(index === 0 && liesBehind(solid, segment[0], segment[1])) &&
        !(index === segments.length - 1 && liesBehind(solid, segment[1], segment[0])) &&
        comesWithin(segment, solid, radius),
    );
  };
  return obstacles.find((obstacle) => boxesOverlap(bounds, obstacle.box) && solidBoxes(obstacle).some(isHit)) ?? null;
}
