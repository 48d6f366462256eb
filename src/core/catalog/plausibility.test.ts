import { CATALOG, catalogEntry } from './catalog';
import { doubtsAbout, impossibleTakeoff } from './plausibility';

const objections = (entered, usual) =>
  [
    impossibleTakeoff(entered, 90, 'INCHES'),
    impossibleTakeoff(entered, 45, 'INCHES'),
    ...doubtsAbout(entered, usual, 'INCHES'),
  ].filter(Boolean);

test('no catalog row is refused or doubted', () => {
  expect(CATALOG.flatMap(({ dimensions }) => objections(dimensions, dimensions))).toEqual([]);
});

test('in every row, a takeoff that is out by one socket, or a whole coupling given as its gap, is caught', () => {
  for (const { dimensions } of CATALOG) {
    const { socketDepthIn: socket } = dimensions;
    const slips = [
      ['takeoff90In', -socket],
      ['takeoff90In', socket],
      ['takeoff45In', -socket],
      ['takeoff45In', socket],
      ['couplingGapIn', 2 * socket],
    ];
    for (const [field, error] of slips.filter(([name]) => dimensions[name] !== null)) {
      expect(objections({ ...dimensions, [field]: dimensions[field] + error }, dimensions)).not.toEqual([]);
    }
  }
});

test('an allowance that is larger than the socket is still refused as a takeoff, with the figure to enter', () => {
  const { dimensions } = catalogEntry({ material: 'PVC', size: '2' });
  expect(impossibleTakeoff({ ...dimensions, takeoff90In: 1 + 9 / 32 }, 90, 'INCHES')).toMatch('enter 2-7/16"');
});

test('a long-radius elbow is doubted but possible', () => {
  const { dimensions } = catalogEntry({ material: 'CU_SOLDER', size: '3/4' });
  expect(objections({ ...dimensions, takeoff90In: 1.875 }, dimensions)).toEqual([
    expect.stringContaining('takes 1-1/8" off a cut, where 1/2" is usual'),
  ]);
});
