import fc from 'fast-check';

import { CATALOG } from '@/core/catalog/catalog';
import { pricesOf } from '@/core/pricing/prices';

import { aProject, aRoute, newId, solvedAlong } from './builders';

export const PVC_2 = { material: 'PVC', size: '2' };
export const FEMALE_ENDS = { start: { conn: 'FEMALE' }, end: { conn: 'FEMALE' } };

const faceToward = (from, to) => {
  const axis = [0, 1, 2].find((each) => Math.abs(to[each] - from[each]) > 1e-9);
  return `${to[axis] > from[axis] ? '+' : '-'}${'XYZ'[axis]}`;
};

/** The corners of a run that starts at the origin and makes these moves. */
export const moving = (...moves) =>
  moves.reduce((corners, move) => [...corners, corners.at(-1).map((at, axis) => at + (move[axis] ?? 0))], [[0, 0, 0]]);

/** A project with a solved route for each `{ corners, ...what aRoute takes }`. */
export function jobWith(runs, parts = {}) {
  const routes = runs.map(({ corners, start, end, ...settings }) =>
    aRoute({
      ...settings,
      start: { point: corners[0], face: faceToward(corners[0], corners[1]), ...start },
      end: { point: corners.at(-1), face: faceToward(corners.at(-1), corners.at(-2)), ...end },
    }),
  );
  return routes.reduce(
    (project, route, index) => solvedAlong(project, route, runs[index].corners),
    aProject({ routes, ...parts }),
  );
}

export const aPriceEntry = (prices, type = PVC_2) => ({ ...pricesOf({ prices: [] }, type), id: newId(), ...prices });

const between = (min, max) => fc.integer({ min: min * 997, max: max * 997 }).map((steps) => steps / 997);

const anyEnd = fc.oneof(
  fc.constantFrom({ conn: 'MALE' }, { conn: 'FEMALE' }),
  between(0, 3).map((layingLengthIn) => ({ conn: 'FEMALE', hub: { kind: 'ADAPTER', layingLengthIn } })),
);

/** One route in any pipe: a level zigzag of 90s and 45s, with any ends, valves, stock length and kerf. */
export const anyJob = fc
  .record({
    entry: fc.constantFrom(...CATALOG),
    legs: fc.array(fc.tuple(between(16, 400), fc.constantFrom(90, 45)), { minLength: 1, maxLength: 6 }),
    start: anyEnd,
    end: anyEnd,
    valves: fc.array(
      fc.record({ layingLengthIn: between(0, 8), distanceIn: between(0, 300), from: fc.constantFrom('start', 'end') }),
      { maxLength: 6 },
    ),
    stockLenFt: fc.oneof(fc.constantFrom(2, 10, 20), between(2, 20)),
    kerfIn: fc.constantFrom(0, 0.1, 0.125),
  })
  .map(({ entry: { material, size, dimensions }, legs, valves, stockLenFt, kerfIn, ...ends }) => {
    const turns = legs.slice(1).map(([, angle]) => (dimensions.takeoff45In === null ? 90 : angle));
    let heading = 0;
    const moves = legs.map(([length], index) => {
      if (index > 0) heading += ((index % 2 ? 1 : -1) * turns[index - 1] * Math.PI) / 180;
      return [length * Math.cos(heading), length * Math.sin(heading)];
    });
    const inlineFittings = valves.map((valve) => ({ id: newId(), kind: 'VALVE', ...valve }));
    const prices = [aPriceEntry({ stockLenFt, kerfIn }, { material, size })];
    const project = jobWith([{ corners: moving(...moves), material, size, inlineFittings, ...ends }], { prices });
    return {
      project,
      route: project.routes[0],
      dimensions,
      turns,
      lengths: legs.map(([length]) => length),
      stockIn: stockLenFt * 12,
      kerfIn,
    };
  });
