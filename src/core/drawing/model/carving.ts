import { groupBy } from '../../collections';
import { boxEdges, type Box } from '../../geometry/box';
import { solidBoxes, withCoordinate } from '../../geometry/openings';
import type { Segment } from '../../geometry/segment';
import { add, AXES, AXIS_NAMES, ORIGIN, scale, vectorFrom, type Axis } from '../../geometry/vector';
import type { Obstacle, Opening } from '../../model/site';
import type { Carving, Ring } from './types';

function axisOf([from, to]: Segment): Axis {
  return AXES.find((axis) => from[axis] !== to[axis]) ?? 0;
}

/** A stretch of line is an edge of the whole where an odd number of pieces have an edge on it. The rest are seams. */
function outerEdges(pieces: readonly Box[]): Segment[] {
  const lines = groupBy(pieces.flatMap(boxEdges), (edge) => withCoordinate(edge[0], axisOf(edge), NaN).join());
  return [...lines.values()].flatMap((edges) => {
    const axis = axisOf(edges[0]);
    const stops = [...groupBy(edges.flat(), (point) => point[axis]).values()]
      .flatMap((same) => (same.length % 2 === 1 ? [same[0]] : []))
      .sort((a, b) => a[axis] - b[axis]);
    return stops.flatMap((stop, index): Segment[] => (index % 2 === 1 ? [[stops[index - 1], stop]] : []));
  });
}

function seamsBetween(pieces: readonly Box[]): Box[] {
  const shared = pieces.flatMap((a, index) =>
    pieces.slice(index + 1).map((b) => ({
      min: vectorFrom((axis) => Math.max(a.min[axis], b.min[axis])),
      max: vectorFrom((axis) => Math.min(a.max[axis], b.max[axis])),
    })),
  );
  return shared.filter(({ min, max }) => AXES.every((axis) => min[axis] <= max[axis]));
}

function mouthsOf({ through, box }: Opening, host: Box): Ring[] {
  const axis = AXIS_NAMES.indexOf(through) as Axis;
  const across = (axis + 1) % 3;
  return [host.min, host.max].map((side) => ({
    center: withCoordinate(scale(add(box.min, box.max), 0.5), axis, side[axis]),
    axis: withCoordinate(ORIGIN, axis, 1),
    radius: (box.max[across] - box.min[across]) / 2,
  }));
}

export function carvingOf({ box, openings }: Pick<Obstacle, 'box' | 'openings'>): Carving | null {
  if (openings.length === 0) return null;
  const pieces = solidBoxes({ box, openings: openings.filter(({ isRound }) => !isRound) });
  const bores = openings.flatMap((opening) => (opening.isRound ? mouthsOf(opening, box) : []));
  return { pieces, edges: outerEdges(pieces), seams: seamsBetween(pieces), bores };
}
