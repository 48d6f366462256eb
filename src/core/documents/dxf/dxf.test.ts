import { formatOneProject } from '@test/formatOne';
import Parser from 'dxf-parser';

import { updateRoute } from '../../project/routeEdits';
import { writeDxf } from './dxf';

const project = formatOneProject();
const [main, rolled] = project.routes;
const read = (request) => new Parser().parseSync(writeDxf({ project, unit: 'INCHES', ...request }));
const on = ({ entities }, layer, type) => entities.filter((entity) => entity.layer === layer && entity.type === type);
// The parser returns only three of a face's four corners.
const cornersOf = ({ vertices }) => vertices.map(({ x, y, z }) => [x, y, z]);

test('a route is its center line, its fittings and its tags, in inches', () => {
  const dxf = read({});
  expect(dxf.header.$INSUNITS).toBe(1);
  expect(on(dxf, 'R1-Pool-main-CENTERLINE', 'LINE').flatMap(cornersOf).map(String)).toEqual([
    '0,0,12',
    '300,0,12',
    '300,0,12',
    '300,36,12',
  ]);
  expect(on(dxf, 'R1-Pool-main-CENTERLINE', 'POINT').map(({ position }) => position.x)).toEqual([
    24, 145.5625, 265.6875, 300, 300,
  ]);
  expect(on(dxf, 'R1-Pool-main-TEXT', 'TEXT').map(({ text }) => text)).toEqual(
    expect.arrayContaining(['Valve', 'Union', 'R1-1a', 'R1-2']),
  );
  expect(Object.keys(dxf.tables.layer.layers)).toEqual(['0', ...new Set(dxf.entities.map(({ layer }) => layer))]);
});

test('with the millimeter setting, it is in millimeters', () => {
  const dxf = read({ route: main, unit: 'MILLIMETERS' });
  expect(dxf.header.$INSUNITS).toBe(4);
  expect(cornersOf(on(dxf, 'R1-Pool-main-CENTERLINE', 'LINE')[1])[1]).toEqual([7620, 914.4, 304.8]);
});

test("the pipe's skin is at its outside diameter", () => {
  const skin = on(read({}), 'R1-Pool-main-PIPE', '3DFACE').slice(0, 12).flatMap(cornersOf);
  expect(skin.map(([, y, z]) => Math.hypot(y, z - 12))).toEqual(Array(36).fill(expect.closeTo(2.375 / 2, 5)));
});

test('an obstacle is a closed box, with its openings cut out', () => {
  const dxf = read({});
  const tank = on(dxf, 'OBSTACLE-EQUIPMENT', '3DFACE').flatMap(cornersOf).map(String);
  const corners = [200, 224].flatMap((x) => [200, 224].flatMap((y) => [0, 60].map((z) => `${x},${y},${z}`)));
  expect([tank.length, new Set(tank)]).toEqual([6 * 3, new Set(corners)]);
  expect(on(dxf, 'OBSTACLE-WALL', '3DFACE').flatMap(cornersOf)).toContainEqual([104, 92, 80]);
});

test("a converted route is an obstacle only in another route's file", () => {
  const hasBoxes = (route) => 'OBSTACLE-ROUTE' in read({ route }).tables.layer.layers;
  expect([main, rolled, undefined].map(hasBoxes)).toEqual([true, false, false]);
});

test('a name cannot break the file, or become a code', () => {
  const dxf = read({ project: updateRoute(project, main.id, { name: '<Hôt>\n0\nEOF %%c' }) });
  expect(dxf.entities).toHaveLength(read({}).entities.length);
  expect(on(dxf, 'R1-Hôt-0-EOF-c-TEXT', 'TEXT')[0].text).toBe('Start: <Hôt> 0 EOF % %c, 2" PVC');
});
