import { aRoute, newId } from '@test/builders';
import { anyJob, aPriceEntry, FEMALE_ENDS, jobWith, moving, PVC_2 } from '@test/runs';
import fc from 'fast-check';

import { sumOf } from '../collections';
import { formatLength } from '../lengths/format';
import { parseLength } from '../lengths/parse';
import { LENGTH_UNITS } from '../model/settings';
import { extraSticksReason } from '../takeoff/text';
import { billOf } from './bill';
import { costedRoutes, coverageText, totalText } from './cost';
import { formatMoney, formatUnitPrice, toMinorUnits } from './money';
import { pricesOf, setPrices } from './prices';

const COPPER_1 = { material: 'CU_SOLDER', size: '1' };
const ELL = { corners: moving([48], [0, 36]) };
const straight = (length, rest) => ({ corners: moving([length]), ...FEMALE_ENDS, ...rest });

function bill(runs, prices = {}, unit = 'INCHES') {
  const project = jobWith(runs, { prices: [aPriceEntry(prices)] });
  return billOf(project, project.routes, unit);
}
const costText = (...args) => totalText(bill(...args).cost, 'USD');

describe('cost', () => {
  test('is the feet used and the fittings, with whole sticks and hangers beside it', () => {
    // 47-7/8 + 34-23/32 in is 6.8828 ft.
    const { cost, wholeStickCost, shoppingCost } = bill([ELL], { pipePerFt: 2, elbow90: 3.1, hanger: 0.5 });
    expect([cost, wholeStickCost, shoppingCost].map((total) => totalText(total, 'USD'))).toEqual([
      '$16.87',
      '$23.10',
      '$24.10',
    ]);
  });

  test('is partial without a price for the pipe, an elbow that the mode allows, or anything in use', () => {
    expect(costText([ELL])).toBe('— (partial)');
    expect(costText([ELL], { elbow90: 3 })).toBe('$3.00 (partial)');
    expect(costText([straight(48)], { pipePerFt: 2 })).toBe('$8.00 (partial)');
    expect(costText([straight(48, { elbowMode: '90_45' })], { pipePerFt: 2, elbow90: 3 })).toBe('$8.00 (partial)');
    expect(costText([straight(240.125)], { pipePerFt: 2, elbow90: 3 })).toBe('$40.00 (partial)');
    expect(costText([straight(48)], { pipePerFt: 2, elbow90: 3 })).toBe('$8.00');
  });

  test('takes zero as a price', () => {
    expect(costText([ELL], { pipePerFt: 0, elbow90: 0 })).toBe('$0.00');
  });

  test('counts a hub, and a valve that does not fit', () => {
    const inlineFittings = [{ id: newId(), kind: 'VALVE', layingLengthIn: 2, from: 'start', distanceIn: 48 }];
    const run = { ...ELL, inlineFittings, end: { hub: { kind: 'VALVE', layingLengthIn: 2 } } };
    expect(costText([run], { pipePerFt: 0, elbow90: 0, valve: 20 })).toBe('$40.00');
  });

  test('covers solved and converted routes, and says how many it leaves out', () => {
    const routes = ['SOLVED', 'CONVERTED', 'DRAFT', 'FAILED', 'STALE'].map((status) => aRoute({ status }));
    expect(costedRoutes({ routes })).toEqual(routes.slice(0, 2));
    expect(coverageText({ routes })).toBe('Covers 2 routes. Leaves out 3 routes that are not solved.');
  });

  test('has shown lines that add up to its shown total, in any currency', () => {
    const price = fc.nat(99_999).map((thousandths) => thousandths / 1000);
    const prices = fc.record({ pipePerFt: price, elbow90: price, elbow45: price, coupling: price, valve: price });
    fc.assert(
      fc.property(anyJob, prices, fc.constantFrom('USD', 'JPY', 'KWD'), ({ project }, entered, currency) => {
        const priced = { ...project, currency, prices: [{ ...project.prices[0], ...entered }] };
        const { groups, cost } = billOf(priced, priced.routes, 'INCHES');
        const digits = ({ amountMinor }) => Number(formatMoney(amountMinor, currency).replace(/\D/g, ''));
        expect(sumOf(groups[0].costLines, digits)).toBe(digits(cost));
      }),
      { seed: 6, numRuns: 60 },
    );
  });
});

test('money rounds half up to the currency’s own smallest unit, and a unit price keeps its fractions', () => {
  expect([toMinorUnits(1.005, 'USD'), toMinorUnits(1250.5, 'JPY'), toMinorUnits(1.2345, 'KWD')]).toEqual([
    101, 1251, 1235,
  ]);
  expect([formatMoney(125_000, 'EUR'), formatMoney(1251, 'JPY')]).toEqual(['€1,250.00', '¥1,251']);
  expect([4.5, 0.455, null].map((price) => formatUnitPrice(price, 'USD'))).toEqual(['$4.50', '$0.455', '—']);
});

describe('the cutting plan', () => {
  test('buys three sticks for three 70 in cuts, and says why two will not do', () => {
    const [{ plan }] = bill([straight(70), straight(70), straight(70)]).groups;
    expect(plan.sticks.map(({ offcutIn }) => offcutIn)).toEqual([49.875, 49.875, 49.875]);
    expect(plan.minimumByLength).toBe(2);
    expect(extraSticksReason(plan)).toMatch(/2 sticks would do.*make it 3/);
  });

  test('pools routes by material and size, with kerf for PVC and none for copper', () => {
    const { groups } = bill([straight(60), straight(60, COPPER_1), straight(60), straight(60, COPPER_1)]);
    expect(groups.map(({ type, plan }) => [type, plan.sticks.length])).toEqual([
      [PVC_2, 2],
      [COPPER_1, 1],
    ]);
  });

  test('leaves room for lengths that round up', () => {
    const fifths = Array(5).fill(straight(24, COPPER_1));
    expect(bill(fifths, {}, 'INCHES').groups[0].plan.sticks).toHaveLength(1);
    // Five cuts of 610 mm are 2 mm more than a stick.
    expect(bill(fifths, {}, 'MILLIMETERS').groups[0].plan.sticks).toHaveLength(2);
  });

  test('holds every piece, and fits when each is cut as shown', () => {
    fc.assert(
      fc.property(anyJob, fc.constantFrom(...LENGTH_UNITS), ({ project, stockIn, kerfIn }, unit) => {
        const { groups, takeoffs } = billOf(project, project.routes, unit);
        const { sticks, minimumByLength } = groups[0].plan;
        const shown = ({ cutIn }) => parseLength(formatLength(cutIn, unit), unit).inches;
        const shared = sticks.filter(({ pieces }) => pieces.length > 1);
        const used = shared.map(({ pieces }) => sumOf(pieces, shown) + kerfIn * (pieces.length - 1));
        const tags = (pieces) => pieces.map(({ tag }) => tag).sort();
        expect(Math.max(...used)).toBeLessThan(stockIn + 1e-5);
        expect(tags(sticks.flatMap(({ pieces }) => pieces))).toEqual(tags(takeoffs[0].pieces));
        expect(sticks.length).toBeGreaterThanOrEqual(minimumByLength);
      }),
      { seed: 6, numRuns: 100 },
    );
  });
});

test.each([
  ['PVC at 4 ft', straight(300), 7],
  ['small copper at 6 ft', straight(300, { material: 'CU_SOLDER', size: '1-1/2' }), 5],
  ['large copper at 10 ft', straight(300, { material: 'CU_PRESS', size: '2' }), 3],
  ['8 ft of level PVC and a 20 ft riser', { corners: moving([96], [0, 0, 240]) }, 4],
])('hangers for %s', (_, run, count) => {
  expect(bill([run]).groups[0].hangerCount).toBe(count);
});

test('saving prices keeps an entry’s key, and stores none that says nothing', () => {
  const project = jobWith([], { prices: [aPriceEntry({ pipePerFt: 2 })] });
  const changes = [{ ...pricesOf({ prices: [] }, PVC_2), elbow90: 0 }, pricesOf(project, COPPER_1)];
  expect(setPrices(project, changes, newId).prices).toEqual([{ ...project.prices[0], pipePerFt: null, elbow90: 0 }]);
});
