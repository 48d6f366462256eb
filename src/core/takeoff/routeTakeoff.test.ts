import { aProject, aRoute, newId } from '@test/builders';
import { anyJob, aPriceEntry, FEMALE_ENDS, jobWith, moving, PVC_2 } from '@test/runs';
import fc from 'fast-check';

import { sumOf } from '../collections';
import { distance } from '../geometry/vector';
import { setCustomFitting } from '../project/fittingEdits';
import { takeoffOf } from './routeTakeoff';
import { segmentsOf } from './segments';

// 2 in PVC: sockets are 1-5/32 deep, a 90 takes 1-9/32 off a cut, a 45 takes 21/32, and a coupling 1/8.

function takeoff(run, parts) {
  const project = jobWith([run], parts);
  return takeoffOf(project, project.routes[0]);
}
const cuts = (run, parts) => Object.fromEntries(takeoff(run, parts).pieces.map(({ tag, cutIn }) => [tag, cutIn]));

test('a route with no solution has no takeoff', () => {
  expect(takeoffOf(aProject(), aRoute())).toBeNull();
});

test('a male end gains a socket, a female end nothing, and an elbow takes its allowance', () => {
  expect(cuts({ corners: moving([48]) })).toEqual({ 1: 49.15625 });
  expect(cuts({ corners: moving([48], [0, 36]) })).toEqual({ 1: 47.875, 2: 34.71875 });
});

describe('worked examples from the trade', () => {
  const fittings = (socketDepthIn, allowance) => ({
    customFittings: [
      {
        ...PVC_2,
        dimensions: {
          outsideDiaIn: 2,
          socketDepthIn,
          takeoff90In: 9,
          takeoff45In: allowance + socketDepthIn,
          couplingGapIn: 0,
        },
      },
    ],
  });

  test('a 12 in offset with 1 in from each 45’s center to the pipe end', () => {
    expect(cuts({ corners: moving([20], [12, 12], [20]) }, fittings(0.625, 1))[2]).toBeCloseTo(14.970563, 6);
  });

  test('54 in between two hubs that are each 3/4 in deep', () => {
    expect(cuts({ corners: moving([54]), end: { conn: 'MALE' } }, fittings(0.75, 1))).toEqual({ 1: 55.5 });
  });

  test('a roll of 30-5/8 by 17-5/8 in, less 3 in at each end', () => {
    const { rollingOffset, pieces } = takeoff(
      { corners: moving([20], [35.334562, 17.625, 30.625], [20]) },
      fittings(1, 3),
    ).segments[1];
    expect(rollingOffset.trueOffsetIn).toBeCloseTo(35.334562, 5);
    expect(rollingOffset.travelIn).toBeCloseTo(49.970616, 5);
    expect(pieces[0].cutIn).toBeCloseTo(43.970616, 5);
  });
});

describe('rolling offsets', () => {
  const RUN = 14.422205;
  const offsets = (...moves) =>
    takeoff({ corners: moving(...moves) }).segments.map(({ rollingOffset }) => rollingOffset);
  const eightByTwelve = {
    riseIn: expect.closeTo(8, 5),
    rollIn: expect.closeTo(12, 5),
    trueOffsetIn: expect.closeTo(RUN, 5),
    travelIn: expect.closeTo(20.396078, 5),
    rollAngleDeg: expect.closeTo(33.69, 2),
  };

  test.each([
    ['east', [20], [RUN, 12, 8], false],
    ['south, and dropping', [0, -20], [12, -RUN, -8], false],
    ['northeast', [20, 20], [(RUN - 12) * Math.SQRT1_2, (RUN + 12) * Math.SQRT1_2, 8], false],
    ['up', [0, 0, 20], [12, 8, RUN], true],
  ])('an 8 by 12 in roll on a run going %s', (_, along, rolled, isOnRiser) => {
    expect(offsets(along, rolled, along)).toEqual([null, { ...eightByTwelve, isOnRiser }, null]);
  });

  test('a flat offset is not rolled', () => {
    expect(offsets([20], [12, 12], [20])).toEqual([null, null, null]);
  });
});

describe('couplings', () => {
  const straight = (length, rest) => ({ corners: moving([length]), ...FEMALE_ENDS, ...rest });

  test('25 ft is two whole sticks and the rest, less two gaps', () => {
    expect(cuts(straight(300))).toEqual({ '1a': 120, '1b': 120, '1c': 59.75 });
    expect(takeoff(straight(300)).fittings).toMatchObject([
      { kind: 'COUPLING', point: [120.0625, 0, 0] },
      { kind: 'COUPLING', point: [240.1875, 0, 0] },
    ]);
  });

  test('the stock length decides, and an exact fit needs no more pieces', () => {
    expect(cuts(straight(300), { prices: [aPriceEntry({ stockLenFt: 20 })] })).toEqual({ '1a': 240, '1b': 59.875 });
    expect(cuts(straight(120))).toEqual({ 1: 120 });
    expect(cuts(straight(240.125))).toEqual({ '1a': 120, '1b': 120 });
  });

  test('a cut just over a stick leaves no sliver: the short piece has two sockets and an inch', () => {
    expect(cuts(straight(120.0625))).toEqual({ '1a': 116.625, '1b': 3.3125 });
  });

  test('whole sticks go toward an end that asks for straight pipe', () => {
    expect(cuts(straight(130, { end: { straightIn: 30 } }))).toEqual({ '1a': 9.875, '1b': 120 });
  });

  test('tags go on past z', () => {
    expect(Object.keys(cuts(straight(28 * 120))).slice(-3)).toEqual(['1z', '1aa', '1ab']);
  });
});

test('a named hub takes its laying length off once and is a fitting, unlike a bare female end', () => {
  const run = { corners: moving([48]), start: { conn: 'FEMALE' }, end: { hub: { kind: 'VALVE', layingLengthIn: 3 } } };
  expect(cuts(run)).toEqual({ 1: 45 });
  expect(takeoff(run).fittings).toMatchObject([{ kind: 'VALVE', point: [46.5, 0, 0] }]);
});

test('a union splits its cut, with half its laying length off each side', () => {
  const inlineFittings = [{ id: newId(), kind: 'UNION', layingLengthIn: 2, from: 'end', distanceIn: 10 }];
  const run = { corners: moving([48], [0, 36]), inlineFittings };
  expect(cuts(run)).toEqual({ 1: 47.875, '2a': 23.71875, '2b': 9 });
  expect(takeoff(run).fittings).toMatchObject([
    { kind: 'ELBOW90', point: [48, 0, 0], direction: [1, 0, 0] },
    { kind: 'UNION', point: [48, 26, 0], direction: [0, 1, 0] },
  ]);
});

test('press cuts are estimates until their dimensions are confirmed', () => {
  const press = { material: 'CU_PRESS', size: '1' };
  const project = jobWith([{ corners: moving([48]), ...press }]);
  const { isEstimate, dimensions } = takeoffOf(project, project.routes[0]);
  expect(isEstimate).toBe(true);
  expect(takeoffOf(setCustomFitting(project, press, dimensions), project.routes[0]).isEstimate).toBe(false);
});

describe('any route', () => {
  const forAnyJob = (check) =>
    fc.assert(
      fc.property(anyJob, (job) => check(job, takeoffOf(job.project, job.route))),
      { seed: 6, numRuns: 300 },
    );

  test('has pieces, gaps and allowances that rebuild its center line', () => {
    forAnyJob(({ route, dimensions, turns, lengths }, { pieces, fittings, misfits }) => {
      const { socketDepthIn, couplingGapIn } = dimensions;
      const valves = route.inlineFittings.filter((valve) => !misfits.some(({ fitting }) => fitting === valve));
      const rebuilt =
        sumOf(pieces, ({ cutIn }) => cutIn) +
        fittings.filter(({ kind }) => kind === 'COUPLING').length * couplingGapIn +
        sumOf(turns, (angle) => 2 * (dimensions[`takeoff${angle}In`] - socketDepthIn)) +
        sumOf(valves, ({ layingLengthIn }) => layingLengthIn) +
        sumOf([route.start, route.end], ({ conn, hub }) =>
          conn === 'MALE' ? -socketDepthIn : (hub?.layingLengthIn ?? 0),
        );
      expect(rebuilt).toBeCloseTo(
        sumOf(lengths, (length) => length),
        6,
      );
      expect(fittings.filter(({ kind }) => kind === 'VALVE')).toHaveLength(valves.length);
      expect(fittings.filter(({ kind }) => kind !== 'ADAPTER')).toHaveLength(pieces.length - 1);
    });
  });

  test('has pieces that fit a stick, fill both their sockets and bear their own tags', () => {
    forAnyJob(({ dimensions, stockIn }, { pieces }) => {
      const lengths = pieces.map(({ cutIn }) => cutIn);
      expect(Math.max(...lengths)).toBeLessThan(stockIn + 1e-5);
      expect(Math.min(...lengths)).toBeGreaterThan(2 * dimensions.socketDepthIn - 1e-5);
      expect(new Set(pieces.map(({ tag }) => tag)).size).toBe(pieces.length);
    });
  });

  test('has no two fittings that overlap', () => {
    forAnyJob((_, { fittings }) => {
      const gaps = fittings
        .slice(1)
        .map((next, index) => distance(fittings[index].point, next.point) - fittings[index].reachIn - next.reachIn);
      expect(Math.min(...gaps)).toBeGreaterThan(-1e-5);
    });
  });

  test('stores the same cut for a segment in one piece as it shows', () => {
    forAnyJob(({ route, dimensions }, { segments }) => {
      const stored = segmentsOf(route.solution.corners, dimensions, route);
      const whole = segments.filter(({ pieces }) => pieces.length === 1);
      expect(whole.map(({ pieces }) => pieces[0].cutIn)).toEqual(whole.map(({ index }) => stored[index].cutIn));
    });
  });
});
