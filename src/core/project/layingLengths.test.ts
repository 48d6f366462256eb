import { aProject, aRoute, solvedAlong } from '@test/builders';

import { cutRefusalOf } from '../takeoff/refusal';
import { updateNode, updateRoute } from './routeEdits';

const route = aRoute({ end: { point: [48, 0, 0], face: '-X', hub: { kind: 'VALVE', layingLengthIn: 3 } } });
const resized = updateRoute(aProject({ routes: [route] }), route.id, { size: '3' });

function refusalOnceSolved(project) {
  const solved = solvedAlong(project, route, [route.start.point, route.end.point]);
  return cutRefusalOf(solved, solved.routes[0], 'INCHES');
}

test('a laying length entered for other pipe holds the cuts back, through any number of changes', () => {
  expect(refusalOnceSolved(resized)).toContain('entered for 2" PVC');
  expect(refusalOnceSolved(updateRoute(resized, route.id, { material: 'CU_SOLDER' }))).toContain('entered for 2" PVC');
});

test.each([
  ['it is confirmed', updateRoute(resized, route.id, { layingLengthsFor: null })],
  ['the pipe is changed back', updateRoute(resized, route.id, { size: '2' })],
  ['the fitting is removed', updateNode(resized, route.id, 'end', { hub: null })],
])('the cuts return once %s', (_, project) => {
  expect(refusalOnceSolved(project)).toBeNull();
});
