import type { Box } from '@/core/geometry/box';
import { add, ORIGIN, scale, vectorFrom, type Vec3 } from '@/core/geometry/vector';
import type { Scene, SceneObstacle } from '@/core/routing/scene';

import type { Dice } from './dice';
import { doorway, drilledHole, obstacle, roomOf } from './parts';

interface Layout extends Pick<Scene, 'room' | 'obstacles'> {
  readonly startZone: Box;
  readonly endZone: Box;
}

const WALL_IN = 4.5;

const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

function units(dice: Dice, [x, y]: Vec3, count: number): SceneObstacle[] {
  return times(count, (index) => {
    const min = dice.point(ORIGIN, [x - 14, y - 14, 0]);
    return obstacle(`Unit ${index + 1}`, min, add(min, dice.point([14, 14, 24], [36, 36, 66])));
  });
}

function columns(dice: Dice, [x, y, z]: Vec3, count: number): SceneObstacle[] {
  return times(count, (index) => {
    const min = dice.point(ORIGIN, [x, y, 0]);
    return obstacle(`Column ${index + 1}`, min, add(min, [10, 10, z]));
  });
}

/** Risers, and pipes and ducts overhead. */
function services(dice: Dice, size: Vec3, count: number): SceneObstacle[] {
  return times(count, (index) => {
    const along = index % 3;
    const width = along < 2 && dice.share() < 0.08 ? dice.length(8, 16) : dice.length(0.875, 4.5);
    const min = dice.point([0, 0, along < 2 ? 70 : 0], [size[0], size[1], along < 2 ? size[2] - 6 : 30]);
    const length = dice.length(0.2, 0.8) * size[along];
    return obstacle(
      `Pipe ${index + 1}`,
      min,
      vectorFrom((axis) => min[axis] + (axis === along ? length : width)),
    );
  });
}

function partitions(dice: Dice, [x, y, z]: Vec3, count: number, isDrilled: boolean): SceneObstacle[] {
  return times(count, (index) => {
    const west = dice.length(-12, 12) + Math.round((x * (index + 1)) / (count + 1));
    const opening = isDrilled
      ? drilledHole(dice.length(20, y - 20), dice.length(20, z - 20), 5)
      : doorway(dice.length(4, y - 38), 34, 80);
    return obstacle(`Wall ${index + 1}`, [west, 0, 0], [west + WALL_IN, y, z], [opening]);
  });
}

/** The ends go in the room's west and east thirds. */
function roomWith(size: Vec3, furnish: (size: Vec3) => SceneObstacle[][]): Layout {
  const [x, y, z] = size;
  const startZone = { min: ORIGIN, max: [x / 3, y, z] } as const;
  return {
    room: roomOf(size),
    obstacles: furnish(size).flat(),
    startZone,
    endZone: { min: [(2 * x) / 3, 0, 0], max: size },
  };
}

function openSpace(reach: number): Layout {
  const endZone = { min: [-reach, -reach, -reach], max: [reach, reach, reach] } as const;
  return { room: {}, obstacles: [], startZone: { min: ORIGIN, max: ORIGIN }, endZone };
}

/** Eight by eight cells, with exactly one way between any two. */
function maze(dice: Dice): Layout {
  const cells = 8;
  const pitch = dice.length(36, 60);
  const visited = new Set<number>();
  const gaps = new Set<number>();
  const carve = (x: number, y: number): void => {
    visited.add(y * cells + x);
    const isNew = ([i, j]: number[]): boolean =>
      Math.min(i, j) >= 0 && Math.max(i, j) < cells && !visited.has(j * cells + i);
    const neighbors = [
      [x - 1, y],
      [x + 1, y],
      [x, y - 1],
      [x, y + 1],
    ];
    while (neighbors.some(isNew)) {
      const [i, j] = dice.pick(neighbors.filter(isNew));
      gaps.add(2 * (Math.max(y, j) * cells + Math.max(x, i)) + (y === j ? 0 : 1));
      carve(i, j);
    }
  };
  carve(0, 0);
  const walls = times(2 * cells * cells, (index) => {
    const min: Vec3 = [((index >> 1) % cells) * pitch, Math.floor(index / 2 / cells) * pitch, 0];
    const size: Vec3 = index % 2 === 0 ? [WALL_IN, pitch + WALL_IN, 96] : [pitch + WALL_IN, WALL_IN, 96];
    return obstacle(`Wall ${index + 1}`, min, add(min, size));
  });
  const size: Vec3 = [cells * pitch, cells * pitch, 96];
  return {
    room: roomOf(size),
    obstacles: walls.filter((_, index) => !gaps.has(index)),
    startZone: { min: ORIGIN, max: [pitch, pitch, 96] },
    endZone: { min: add(size, [-pitch, -pitch, -96]), max: size },
  };
}

/** Buildings on a plot about 800 ft square. */
function site(dice: Dice): Layout {
  return roomWith([9_900, 9_900, 600], (size) => [
    times(40, (index) => {
      const min = dice.point(ORIGIN, [size[0] - 2_000, size[1] - 2_000, 0]);
      return obstacle(`Building ${index + 1}`, min, add(min, scale(dice.point([3, 3, 2], [20, 20, 9]), 100)));
    }),
  ]);
}

export const LAYOUTS = {
  tight: () => openSpace(9),
  open: () => openSpace(60),
  utility: (dice) =>
    roomWith(dice.point([96, 96, 96], [156, 120, 96]), (size) => [units(dice, size, 4), services(dice, size, 5)]),
  drilled: (dice) =>
    roomWith(dice.point([160, 96, 96], [240, 140, 96]), (size) => [
      partitions(dice, size, 2, true),
      services(dice, size, 2),
    ]),
  rooms: (dice) =>
    roomWith(dice.point([240, 120, 96], [300, 160, 96]), (size) => [
      partitions(dice, size, 3, false),
      units(dice, size, 3),
    ]),
  basement: (dice) =>
    roomWith(dice.point([290, 190, 96], [400, 240, 96]), (size) => [
      partitions(dice, size, 1, false),
      units(dice, size, 6),
      columns(dice, size, 3),
      services(dice, size, 13),
    ]),
  plant: (dice) =>
    roomWith(dice.point([290, 190, 132], [400, 240, 132]), (size) => [
      units(dice, size, 20),
      columns(dice, size, 6),
      services(dice, size, 124),
    ]),
  maze,
  site,
  hall: (dice) =>
    roomWith([960, 720, 144], (size) => [units(dice, size, 200), columns(dice, size, 60), services(dice, size, 1_240)]),
} satisfies Record<string, (dice: Dice) => Layout>;

export type LayoutKind = keyof typeof LAYOUTS;
