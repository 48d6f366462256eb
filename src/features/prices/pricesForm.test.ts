import { aProject, newId } from '@test/builders';
import { aPriceEntry, PVC_2 } from '@test/runs';
import * as v from 'valibot';

import { LENGTH_UNITS } from '@/core/model/settings';
import { pricesOf, setPrices } from '@/core/pricing/prices';

import { PricesFormSchema, typedPricesOf, withPricesFrom } from './pricesForm';

const PVC_3 = { material: 'PVC', size: '3' };

function saved(project, typed) {
  const { currency, entries } = v.parse(PricesFormSchema, typed);
  return setPrices({ ...project, currency }, entries, newId);
}

function stockLengthFrom(text, unit) {
  const typed = typedPricesOf(aProject(), unit);
  Object.assign(typed.entries[0].stockLenFt, { text, exactIn: null });
  return v.parse(PricesFormSchema, typed).entries[0].stockLenFt;
}

test.each(LENGTH_UNITS)('opening and saving in %s changes nothing', (unit) => {
  const project = aProject({
    prices: [aPriceEntry({ pipePerFt: 0.455, elbow90: 0, valve: 1250, stockLenFt: 3000 / 25.4 / 12, kerfIn: 0.093 })],
  });
  expect(saved(project, typedPricesOf(project, unit))).toEqual(project);
});

test.each([
  ['20', 'INCHES', 20],
  ['24 1/2', 'INCHES', 24.5],
  ['10,5', 'FEET_INCHES', 10.5],
  [`20'`, 'INCHES', 20],
  ['240 in', 'INCHES', 20],
  ['3', 'MILLIMETERS', 9.84252],
  ['3000 mm', 'MILLIMETERS', 9.84252],
])('a stock length of %j in %s is %d ft', (text, unit, feet) => {
  expect(stockLengthFrom(text, unit)).toBeCloseTo(feet, 5);
});

test.each(['0', '-10', '120', ''])('a stock length of %j is refused', (text) => {
  expect(() => stockLengthFrom(text, 'INCHES')).toThrow(/a length/);
});

describe('copying prices', () => {
  const own = aProject({
    prices: [aPriceEntry({ pipePerFt: 1, valve: 30 }), aPriceEntry({ pipePerFt: 5, stockLenFt: 20 }, PVC_3)],
  });
  const copied = (currency) => {
    const source = aProject({ currency, prices: [aPriceEntry({ pipePerFt: 0, elbow90: 3, stockLenFt: 12 })] });
    const project = saved(own, withPricesFrom(source, typedPricesOf(own, 'INCHES'), 'INCHES'));
    return [project.currency, pricesOf(project, PVC_2), pricesOf(project, PVC_3)];
  };

  test('keeps those that the other project lacks', () => {
    expect(copied('USD')).toMatchObject([
      'USD',
      { pipePerFt: 0, elbow90: 3, valve: 30, stockLenFt: 12 },
      { pipePerFt: 5, stockLenFt: 20 },
    ]);
  });

  test('never mixes two currencies', () => {
    expect(copied('CAD')).toMatchObject(['CAD', { elbow90: 3, valve: null }, { pipePerFt: null, stockLenFt: 20 }]);
  });
});
