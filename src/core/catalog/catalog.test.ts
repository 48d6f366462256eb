import * as v from 'valibot';

import { PipeDimensionsSchema } from '../model/pipe';
import { CATALOG, catalogEntry, fittingEntry, offers45, sizesOf } from './catalog';

const PVC_2 = { material: 'PVC', size: '2' } as const;

test("a takeoff is the maker's allowance plus the socket depth", () => {
  expect(catalogEntry(PVC_2).dimensions).toEqual({
    outsideDiaIn: 2 + 3 / 8,
    socketDepthIn: 1 + 5 / 32,
    takeoff90In: 1 + 9 / 32 + (1 + 5 / 32),
    takeoff45In: 21 / 32 + (1 + 5 / 32),
    couplingGapIn: 1 / 8,
  });
});

test('compression comes in three sizes and has no 45', () => {
  expect(sizesOf('CU_COMP')).toEqual(['1/2', '3/4', '1']);
  expect(offers45('CU_COMP')).toBe(false);
  expect(offers45('CU_PRESS')).toBe(true);
});

test('press and compression rows, and no others, are estimates', () => {
  for (const { material, origin } of CATALOG) {
    expect(origin.kind).toBe(material === 'CU_PRESS' || material === 'CU_COMP' ? 'ESTIMATE' : 'CATALOG');
  }
});

test('a takeoff that is not larger than its socket depth is refused', () => {
  const mixedUp = {
    outsideDiaIn: 2.375,
    socketDepthIn: 1.75,
    takeoff90In: 2.3125,
    takeoff45In: 0.625,
    couplingGapIn: 0,
  };
  expect(() => v.parse(PipeDimensionsSchema, mixedUp)).toThrow('larger than the socket depth');
});

test("the user's dimensions replace the catalog's for that material and size only", () => {
  const dimensions = { ...catalogEntry(PVC_2).dimensions, takeoff90In: 3 };
  const custom = [{ ...PVC_2, dimensions }];
  expect(fittingEntry(PVC_2, custom)).toMatchObject({ dimensions, origin: { kind: 'CUSTOM' } });
  expect(fittingEntry({ material: 'PVC', size: '3' }, custom).origin.kind).toBe('CATALOG');
});
