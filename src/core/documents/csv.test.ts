import { formatOneProject } from '@test/formatOne';
import Papa from 'papaparse';

import { updateRoute } from '../project/routeEdits';
import { writeCsv } from './csv';

const project = formatOneProject();
const [main, rolled] = project.routes;
const rowsOf = (request, withCost = true) =>
  Papa.parse(writeCsv({ project, unit: 'INCHES', ...request }, { withCost })).data;

test('each piece has a row, with its cut as a tape reads and as a number', () => {
  expect(
    rowsOf({ route: main })
      .filter(([mark]) => mark === 'R1')
      .map((row) => row.slice(2, 9)),
  ).toEqual([
    ['2" PVC', '1a', 'east (+X)', 'Start to Valve', '24"', '23-11/16"', '23.6875'],
    ['2" PVC', '1b', 'east (+X)', 'Valve to Coupling', '276"', '120"', '120'],
    ['2" PVC', '1c', 'east (+X)', 'Coupling to Coupling', '', '120"', '120'],
    ['2" PVC', '1d', 'east (+X)', 'Coupling to 90° elbow', '', '33"', '33'],
    ['2" PVC', '2', 'north (+Y)', '90° elbow to End', '36"', '33-1/4"', '33.25'],
  ]);
});

test('millimeters are whole, and a rolling offset has its figures', () => {
  const row = rowsOf({ route: rolled, unit: 'MILLIMETERS' }).find((cells) => cells[3] === '2');
  expect(row.slice(6, 9)).toEqual(['518 mm', '501 mm', '501']);
  expect(row[9]).toBe('Rise 305 mm, Roll 203 mm, True offset 366 mm, Travel 518 mm, Roll angle 56.3° from level');
});

test('prices are plain numbers, a missing one makes the total partial, and all can be left out', () => {
  expect(rowsOf({ route: main })).toContainEqual(['2" PVC', '10 ft stick', '3', 'each', '20', '60']);
  expect(rowsOf({ route: main })).toContainEqual(['Total', '', '', '', '', '93.97']);
  expect(rowsOf({})).toContainEqual(['Total (partial)', '', '', '', '', '189']);
  expect(rowsOf({}, false)).toContainEqual(['2" PVC', '10 ft stick', '3', 'each']);
  expect(rowsOf({}, false).join()).not.toMatch(/CAD|Total|Cost/);
});

test('Excel is told that the file is UTF-8', () => {
  expect(writeCsv({ project, unit: 'INCHES' }, { withCost: true })).toMatch(/^\ufeffProject,Café Müller\r\n/);
});

const cellsNamed = (name) =>
  rowsOf({ project: { ...updateRoute(project, main.id, { name }), name } })
    .flat()
    .filter((cell) => cell.endsWith(name));

test.each([
  '=SUM(A1:A9)',
  '=1\n+2',
  '+Hot',
  '-2 level',
  '@home',
  '3/4',
  '1-1/2',
  '007',
  '1E5',
  'March 3',
  '4 May',
  '2 PM',
])('the name %j stays text', (name) => expect(new Set(cellsNamed(name))).toEqual(new Set([`'${name}`])));

test.each(['Hot, "main"', '12 Elm St', 'Marina 2'])('the name %j is left as it is', (name) => {
  expect(new Set(cellsNamed(name))).toEqual(new Set([name]));
});
