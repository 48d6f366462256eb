import { anObstacle } from '@test/builders';
import { FORMAT_1, formatOneProject } from '@test/formatOne';
import { aFullProject } from '@test/fullProject';

import { setCustomFitting } from '../project/fittingEdits';
import { updateRoute } from '../project/routeEdits';
import { saveObstacle, setRoom } from '../project/siteEdits';
import { cutBlockerOf } from '../project/standing';
import { tickedTagsOf } from '../takeoff/checklist';
import { takeoffOf } from '../takeoff/routeTakeoff';
import { checkFileSize, readProjectFile } from './read';
import { writeProjectFile } from './write';

function edited(edit) {
  const file = JSON.parse(FORMAT_1);
  edit(file.projects[0], file);
  return JSON.stringify(file);
}

describe('a file of format 1', () => {
  const project = formatOneProject();
  const cutsOf = (route) => takeoffOf(project, route).pieces.map(({ cutIn }) => cutIn);

  test('opens with every route as it was left', () => {
    expect(project.name).toBe('Café Müller');
    expect(project.routes.map(({ status }) => status)).toEqual([
      'SOLVED',
      'CONVERTED',
      'SOLVED',
      'STALE',
      'FAILED',
      'DRAFT',
    ]);
    expect(tickedTagsOf(takeoffOf(project, project.routes[0]))).toEqual(['1a']);
  });

  test('gives the same cuts', () => {
    const [main, rolled, press] = project.routes;
    const pvc90 = 2.4375 - 1.15625;
    expect(cutsOf(main)).toEqual([24 + 1.15625 - 1.5, 120, 120, 276 - 1.5 - pvc90 - 2 * 120.125, 36 - pvc90 - 1.5]);
    const copper45 = 1.09375 - 0.75;
    expect(cutsOf(rolled)).toEqual(
      [20 - 0.25 - copper45, 20.396 - 2 * copper45, 48 - 14.422 - copper45 - 0.25, 12 - 0.25 + 0.75].map((cut) =>
        expect.closeTo(cut, 3),
      ),
    );
    expect(cutsOf(press)).toEqual([30 + 0.875 - (2.25 - 0.875), 54 - (2.25 - 0.875)]);
  });

  const reversed = (key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  test.each([
    ['a byte-order mark', `\ufeff${FORMAT_1}`],
    ['indents and CRLF', JSON.stringify(JSON.parse(FORMAT_1), null, '\t').replaceAll('\n', '\r\n')],
    ['its keys in another order', JSON.stringify(JSON.parse(FORMAT_1), reversed)],
    ['a time zone', edited((project) => (project.updatedAt = project.updatedAt.replace('Z', '+00:00')))],
    ['a key of its own', edited((project) => (project.comment = 'Checked by Sam'))],
  ])('opens the same after an editor gives it %s', (_, text) => {
    expect(text.trimEnd()).not.toBe(JSON.stringify(JSON.parse(FORMAT_1)));
    expect(readProjectFile(text)).toEqual({ projects: [project], rejectedRoutes: [] });
  });
});

describe('what the app writes comes back as it was', () => {
  const project = formatOneProject();
  const [main, rolled] = project.routes;
  const otherElbows = { ...rolled.solution.dimensions, takeoff45In: 1.5 };

  test.each([
    ['crowded by a later obstacle', saveObstacle(project, anObstacle([5, 61, 0], [10, 70, 90])), undefined],
    ['hit by a later obstacle', saveObstacle(project, anObstacle([5, 55, 0], [10, 70, 90])), 'OBSTACLE_HIT'],
    ['close under a later ceiling', setRoom(project, { maxZ: 53 }), undefined],
    ['whose dimensions have changed', setCustomFitting(project, rolled, otherElbows), 'DIMENSIONS_CHANGED'],
  ])('a converted route %s', (_, changed, blocker) => {
    const { projects, rejectedRoutes } = readProjectFile(writeProjectFile([changed]));
    expect([projects, rejectedRoutes]).toEqual([[changed], []]);
    expect(cutBlockerOf(projects[0], projects[0].routes[1])?.kind).toBe(blocker);
  });

  test('several projects, one with a stale route that has lost its size, and any name', () => {
    const projects = [aFullProject(), updateRoute(project, main.id, { material: 'CU_COMP', name: '水 🚿 \ufffd "\\' })];
    const text = writeProjectFile(projects);
    expect(Buffer.byteLength(text)).toBe(text.length);
    expect(readProjectFile(text)).toEqual({ projects, rejectedRoutes: [] });
  });

  test('and what could not come back is not written', () => {
    expect(() => writeProjectFile([])).toThrow('no projects');
    expect(() => writeProjectFile([{ ...project, routes: [main, main] }])).toThrow('share the id');
    const huge = { ...main, checklist: { cutsKey: 'x'.repeat(50e6), tickedTags: [] } };
    expect(() => writeProjectFile([{ ...project, routes: [huge, rolled] }])).toThrow('50 MB');
  });
});

describe('a path that was tampered with yields no cuts', () => {
  test.each([
    ['a moved corner', 0, 'STALE', (route) => (route.solution.corners[1][0] += 1)],
    ['a moved end', 0, 'STALE', (route) => (route.end.point[1] += 1 / 16)],
    ['other dimensions', 0, 'STALE', (route) => (route.solution.dimensions.takeoff90In = 2)],
    ['a hole filled in', 0, 'STALE', (_, project) => (project.obstacles[0].openings = [])],
    ['a doubled corner', 0, 'DRAFT', ({ solution: { corners } }) => corners.splice(1, 0, corners[1])],
    ['a converted route with a moved end', 1, 'STALE', (route) => (route.end.point[0] += 1)],
    ['a converted route with another size', 1, 'STALE', (route) => (route.size = '1')],
    [
      'a converted route that has left its boxes',
      1,
      'STALE',
      ({ solution }) => [1, 2].forEach((at) => solution.corners[at][0]++),
    ],
    ['a converted route that lacks a box', 1, 'STALE', (_, project) => project.obstacles.pop()],
    ['a stale path that doubles back', 3, 'DRAFT', ({ solution: { corners } }) => (corners[2] = corners[0])],
  ])('%s', (_, index, status, tamper) => {
    const { projects, rejectedRoutes } = readProjectFile(edited((project) => tamper(project.routes[index], project)));
    const route = projects[0].routes[index];
    expect([route.status, rejectedRoutes]).toEqual([status, [route]]);
    expect(projects[0].obstacles.filter(({ sourceRouteId }) => sourceRouteId === route.id)).toEqual([]);
  });
});

describe('a refusal names its cause', () => {
  const many = (count, item) => Array(count).fill(item);

  test.each([
    ['It is empty', ' \n'],
    ['not a Plumbing Route Planner project file', 'Tag,Cut\n1,48'],
    ['not a Plumbing Route Planner project file', '{"name": "plumbing-route-planner", "version": 1}'],
    ['not a Plumbing Route Planner project file', 'null'],
    ['UTF-8', Buffer.from(`\ufeff${FORMAT_1}`, 'utf16le').toString()],
    [
      'UTF-8',
      Buffer.from(
        edited(() => {}),
        'latin1',
      ).toString(),
    ],
    ['damaged or was cut short', FORMAT_1.slice(0, 900)],
  ])('%s (%#)', (cause, text) => expect(() => readProjectFile(text)).toThrow(cause));

  test.each([
    ['newer version', (_, file) => Object.assign(file, { version: 2, projects: 'in a new shape' })],
    ['version is not a whole number', (_, file) => (file.version = '1')],
    ['holds no projects', (_, file) => (file.projects = [])],
    ['“Café Müller” is damaged. The field routes.0.start.face is missing', (p) => delete p.routes[0].start.face],
    ['routes.2.clearanceIn is wrong', (p) => (p.routes[2].clearanceIn = 25)],
    ['at most 500 routes', (p) => (p.routes = many(501, p.routes[5]))],
    ['at most 5,000 obstacles', (p) => (p.obstacles = many(5001, p.obstacles[1]))],
    ['more than 2,000 corners', (p) => (p.routes[0].solution.corners = many(2001, [0, 0, 0]))],
    ['share the id', (p) => (p.routes[1].end.id = p.routes[0].start.id)],
    ['2" PVC has two rows of prices', (p) => Object.assign(p.prices[1], { material: 'PVC', size: '2' })],
    ['two sets of fitting dimensions', (p) => p.customFittings.push(p.customFittings[0])],
    ['no 4" Copper Compression', (p) => (p.routes[5].size = '4')],
    ['no 2" Copper Compression', (p) => (p.prices[0].material = 'CU_COMP')],
    ['“Ice maker” allows 45° elbows', (p) => (p.routes[5].elbowMode = '90_45')],
    ['outside diameter of 1.125 in, not 3 in', (p) => (p.customFittings[0].dimensions.outsideDiaIn = 3)],
    ['needs a takeoff for a 45° elbow', (p) => (p.customFittings[0].dimensions.takeoff45In = null)],
    ['“Pool main” is marked Solved but has no path', (p) => (p.routes[0].solution = null)],
    ['“Boxed in” is marked Failed but has no reason', (p) => (p.routes[4].failure = null)],
    ['part of a converted route that is not there', (p) => p.routes.splice(1, 1)],
    ['is not a date', (p) => (p.updatedAt = '2027-01-08T00:00:00+05')],
    ['null character', (p) => (p.routes[0].name = '\0')],
  ])('%s', (cause, edit) => expect(() => readProjectFile(edited(edit))).toThrow(cause));

  test('over 50 MB', () => {
    expect(() => checkFileSize(50_000_000)).not.toThrow();
    expect(() => checkFileSize(50_000_001)).toThrow('larger than 50 MB');
  });
});
