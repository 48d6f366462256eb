import type { Scene, SceneEnd, SceneObstacle } from '../src/core/routing/scene';

type EndLine = Pick<SceneEnd, 'face' | 'conn'> & Partial<SceneEnd> & Record<'x' | 'y' | 'z', number>;

type ObstacleLine = Pick<SceneObstacle, 'name'> &
  Partial<Pick<SceneObstacle, 'openings'>> &
  Record<`${'min' | 'max'}${'X' | 'Y' | 'Z'}`, number>;

/** A scene as one line of JSON. Points and boxes are flat, and the optional settings may be left out. */
export interface SceneLine
  extends
    Pick<Scene, 'pipe' | 'elbowMode' | 'forceAlign' | 'clearanceIn' | 'gridStepIn'>,
    Partial<Pick<Scene, 'room' | 'rollingOffsets' | 'fewestElbows' | 'neverRise' | 'passThrough'>> {
  readonly id: string;
  readonly start: EndLine;
  readonly end: EndLine;
  readonly obstacles: readonly ObstacleLine[];
}

function endFrom({ x, y, z, face, conn, straightIn = 0, hubLayingIn = null }: EndLine): SceneEnd {
  return { point: [x, y, z], face, conn, straightIn, hubLayingIn };
}

export function sceneFrom(line: SceneLine): Scene {
  const { pipe, elbowMode, forceAlign, clearanceIn, gridStepIn } = line;
  const { room = {}, rollingOffsets = false, fewestElbows = false, neverRise = false, passThrough = [] } = line;
  return {
    pipe,
    elbowMode,
    forceAlign,
    clearanceIn,
    gridStepIn,
    room,
    rollingOffsets,
    fewestElbows,
    neverRise,
    passThrough,
    start: endFrom(line.start),
    end: endFrom(line.end),
    obstacles: line.obstacles.map(({ name, minX, minY, minZ, maxX, maxY, maxZ, openings = [] }, index) => ({
      id: String(index),
      name,
      box: { min: [minX, minY, minZ], max: [maxX, maxY, maxZ] },
      openings,
    })),
  };
}
