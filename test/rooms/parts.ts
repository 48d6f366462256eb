import type { Face } from '@/core/geometry/face';
import type { Vec3 } from '@/core/geometry/vector';
import type { Room } from '@/core/model/site';
import type { Scene, SceneEnd, SceneObstacle } from '@/core/routing/scene';

type SceneOpening = SceneObstacle['openings'][number];

export function endAt(point: Vec3, face: Face, changes: Partial<SceneEnd> = {}): SceneEnd {
  return { point, face, conn: 'MALE', straightIn: 0, hubLayingIn: null, ...changes };
}

/** Its id is its name. */
export function obstacle(name: string, min: Vec3, max: Vec3, openings: SceneOpening[] = []): SceneObstacle {
  return { id: name, name, box: { min, max }, openings };
}

/** Runs along X. */
export function doorway(south: number, width: number, height: number): SceneOpening {
  return { through: 'X', isRound: false, box: { min: [0, south, 0], max: [1, south + width, height] } };
}

/** Runs along X. */
export function drilledHole(y: number, z: number, diameter: number): SceneOpening {
  const radius = diameter / 2;
  return { through: 'X', isRound: true, box: { min: [0, y - radius, z - radius], max: [1, y + radius, z + radius] } };
}

export function roomOf([maxX, maxY, maxZ]: Vec3): Room {
  return { minX: 0, minY: 0, minZ: 0, maxX, maxY, maxZ };
}

/** 2 in PVC under the default settings, in empty space. */
export function sceneBetween(start: SceneEnd, end: SceneEnd, changes: Partial<Scene> = {}): Scene {
  return {
    pipe: { outsideDiaIn: 2.375, socketDepthIn: 1.15625, takeoff90In: 2.4375, takeoff45In: 1.8125 },
    start,
    end,
    elbowMode: '90',
    forceAlign: 'NONE',
    clearanceIn: 1,
    gridStepIn: 1,
    rollingOffsets: false,
    fewestElbows: false,
    neverRise: false,
    passThrough: [],
    room: {},
    obstacles: [],
    ...changes,
  };
}
