import type { Box } from '@/core/geometry/box';
import { FACE_NORMALS, FACES } from '@/core/geometry/face';
import { segmentEntersBox, segmentsWithin, type Segment } from '@/core/geometry/segment';
import { pointAlong, vectorFrom, type Vec3 } from '@/core/geometry/vector';
import { GRID_STEPS_IN } from '@/core/model/route';
import { keepOutsOf } from '@/core/routing/rules/keepOuts';
import type { Scene, SceneEnd } from '@/core/routing/scene';

import { Dice } from './dice';
import { LAYOUTS, type LayoutKind } from './layouts';
import { endAt, sceneBetween } from './parts';

/** From 1/2 in copper to 4 in PVC. */
const PIPES: readonly Scene['pipe'][] = [
  { outsideDiaIn: 0.625, socketDepthIn: 0.5, takeoff90In: 0.875, takeoff45In: 0.75 },
  { outsideDiaIn: 0.875, socketDepthIn: 0.75, takeoff90In: 1.25, takeoff45In: 1.09375 },
  { outsideDiaIn: 1.315, socketDepthIn: 0.875, takeoff90In: 1.5625, takeoff45In: 1.1875 },
  { outsideDiaIn: 2.375, socketDepthIn: 1.15625, takeoff90In: 2.4375, takeoff45In: 1.8125 },
  { outsideDiaIn: 4.5, socketDepthIn: 1.75, takeoff90In: 4.3125, takeoff45In: 3 },
];

/** Whether each end has open space before it, as one that somebody means to pipe to has. */
function hasUsableEnds(scene: Scene): boolean {
  const ahead = ({ point, face }: SceneEnd, from: number): Segment => [
    pointAlong(point, FACE_NORMALS[face], from),
    pointAlong(point, FACE_NORMALS[face], 8),
  ];
  return (
    !segmentsWithin(ahead(scene.start, -6), ahead(scene.end, -6), scene.pipe.outsideDiaIn) &&
    keepOutsOf(scene).every(
      ({ box, firstSegmentMayCross, lastSegmentMayCross }) =>
        (firstSegmentMayCross || !segmentEntersBox(ahead(scene.start, 0), box)) &&
        (lastSegmentMayCross || !segmentEntersBox(ahead(scene.end, 0), box)),
    )
  );
}

/** A room of one kind with two ends in it. End is on the grid for even seeds. */
export function randomScene(kind: LayoutKind, seed: number, changes: Partial<Scene> = {}): Scene {
  const dice = new Dice(seed);
  const { room, obstacles, startZone, endZone } = LAYOUTS[kind](dice);
  const drawn = {
    pipe: dice.pick(PIPES),
    clearanceIn: dice.pick([0, 0.5, 1, 1, 2]),
    gridStepIn: dice.pick(GRID_STEPS_IN),
  };
  const settings = { room, obstacles, ...drawn, ...changes };
  const step = seed % 2 === 0 ? settings.gridStepIn : 1 / 16;
  const pointIn = ({ min, max }: Box): Vec3 => dice.point(min, max);
  const endOn = (point: Vec3): SceneEnd => endAt(point, dice.pick(FACES), { conn: dice.pick(['MALE', 'FEMALE']) });
  for (;;) {
    const from = pointIn(startZone);
    const near = pointIn(endZone);
    const to = vectorFrom((axis) => from[axis] + Math.trunc((near[axis] - from[axis]) / step) * step);
    const scene = sceneBetween(endOn(from), endOn(to), settings);
    if (hasUsableEnds(scene)) return scene;
  }
}

/** Ten runs among fifty boxes, from a row of ports 3 in apart on the west wall to ports scattered over the east one. */
export function randomRuns(seed: number, changes: Partial<Scene> = {}): { id: string; scene: Scene }[] {
  const dice = new Dice(seed);
  const { room, obstacles: all, endZone } = LAYOUTS.plant(dice);
  const east = endZone.max[0];
  const obstacles = all.filter(({ box }) => box.min[0] > 30 && box.max[0] < east - 18).slice(0, 50);
  return Array.from({ length: 10 }, (_, index) => {
    const start = endAt([0, 60 + 3 * index, 48], '+X');
    const end = endAt([east, 12 + ((7 * index) % 10) * 17, dice.length(12, 84)], '-X');
    const settings = { room, obstacles, pipe: dice.pick(PIPES.slice(0, 4)), clearanceIn: dice.pick([0.5, 1, 1, 2]) };
    return { id: `Run ${index + 1}`, scene: sceneBetween(start, end, { ...settings, ...changes }) };
  });
}
