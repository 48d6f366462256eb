import { anObstacle, newId } from '@test/builders';
import { formatOneProject } from '@test/formatOne';

import { setCustomFitting } from '../project/fittingEdits';
import { updateRoute } from '../project/routeEdits';
import { writeCsv } from './csv';
import { writeDxf } from './dxf/dxf';
import { writePdfHtml } from './pdf/pdf';

const project = formatOneProject();
const [main, rolled] = project.routes;
const valveOnElbow = { id: newId(), kind: 'VALVE', layingLengthIn: 3, from: 'start', distanceIn: 300 };
const options = { withCost: true, date: '2027-01-08', printerCss: '' };

describe.each([
  ['PDF', writePdfHtml],
  ['CSV', writeCsv],
  ['DXF', writeDxf],
])('the %s', (_, write) => {
  test.each([
    ['before the job changed', 3, project],
    ['has no path', 4, project],
    ['has no path', 5, project],
    ['estimated dimensions', 2, { ...project, customFittings: [] }],
    [
      'other fitting dimensions',
      1,
      setCustomFitting(project, rolled, { ...rolled.solution.dimensions, takeoff45In: 2 }),
    ],
    ['runs into', 1, { ...project, obstacles: [...project.obstacles, anObstacle([5, 55, 0], [10, 70, 90])] }],
    ['does not fit', 0, updateRoute(project, main.id, { inlineFittings: [valveOnElbow] })],
  ])('refuses a route, and leaves it out of the project, saying "%s" (route %i)', (reason, index, changed) => {
    const request = { project: changed, unit: 'INCHES' };
    const route = changed.routes[index];
    expect(() => write({ ...request, route }, options)).toThrow(reason);
    const text = write(request, options);
    expect(text).toMatch(new RegExp(`Left out.*“${route.name}”.*${reason}`));
    expect(text).not.toMatch(new RegExp(`\\bR${index + 1}\\b`));
  });

  test('refuses a project with nothing to cut', () => {
    expect(() => write({ project: { ...project, routes: [] }, unit: 'INCHES' }, options)).toThrow('no routes');
  });
});
