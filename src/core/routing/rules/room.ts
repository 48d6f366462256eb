import type { Box } from '../../geometry/box';
import { FACE_NORMALS } from '../../geometry/face';
import { withCoordinate } from '../../geometry/openings';
import { EPSILON, type Axis, type Vec3 } from '../../geometry/vector';
import { ROOM_SIDES, type RoomSide } from '../../model/site';
import type { Scene, SceneEnd } from '../scene';

/** Well past anything that can be measured, yet small enough to keep sums exact to `EPSILON`. */
export const FAR_IN = 1e6;

const PLACES: Record<RoomSide, { axis: Axis; outward: 1 | -1 }> = {
  minX: { axis: 0, outward: -1 },
  maxX: { axis: 0, outward: 1 },
  minY: { axis: 1, outward: -1 },
  maxY: { axis: 1, outward: 1 },
  minZ: { axis: 2, outward: -1 },
  maxZ: { axis: 2, outward: 1 },
};

export interface RoomAndEnds extends Pick<Scene, 'room'> {
  readonly start: Pick<SceneEnd, 'point' | 'face'>;
  readonly end: Pick<SceneEnd, 'point' | 'face'>;
}

/** The sides that bound this route, each with all that lies beyond it as a box. */
export function standingSides({ room, start, end }: RoomAndEnds): { side: RoomSide; box: Box }[] {
  return ROOM_SIDES.flatMap((side) => {
    const position = room[side];
    if (position === undefined) return [];
    const { axis, outward } = PLACES[side];
    const isTakenAway = [start, end].some(({ point, face }) => {
      const depth = (point[axis] - position) * outward;
      const heading = FACE_NORMALS[face][axis] * outward;
      return heading > 0 ? depth > -EPSILON : heading === 0 && depth > EPSILON;
    });
    if (isTakenAway) return [];
    const min: Vec3 = [-FAR_IN, -FAR_IN, -FAR_IN];
    const max: Vec3 = [FAR_IN, FAR_IN, FAR_IN];
    const box =
      outward > 0
        ? { min: withCoordinate(min, axis, position), max }
        : { min, max: withCoordinate(max, axis, position) };
    return [{ side, box }];
  });
}
