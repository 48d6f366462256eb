import { anObstacle, aProject, aRoute, newId } from '@test/builders';

import { runToEnd } from '../routing/task';
import { remarksOn } from './remarks';
import { solveRoutes } from './solving';

function remarksFor(endPoint, parts = {}) {
  const draft = aProject({
    routes: [aRoute({ start: { point: [0, 0, 30] }, end: { point: endPoint, face: '-X' } })],
    ...parts,
  });
  const project = runToEnd(solveRoutes(draft, draft.routes, () => 0))(draft);
  return remarksOn(project, project.routes[0], 'INCHES');
}

function wallWithHoleAt(y) {
  const hole = { id: newId(), through: 'X', isRound: true, box: { min: [20, y - 2, 28], max: [24, y + 2, 32] } };
  return anObstacle([20, -90, 0], [24, 90, 36], { name: 'Knee wall', openings: [hole] });
}

test('ends out of line by less than a tape can read give the real figure, and where End would line up', () => {
  expect(remarksFor([48, 0.02, 30])).toMatchObject([
    { title: 'The ends are 0.02" out of line', linedUpEnd: [48, 0, 30] },
  ]);
  expect(remarksFor([48, 0.375, 30])[0].linedUpEnd).toBeUndefined();
});

test('a route that goes over a wall and not through its hole says so', () => {
  expect(remarksFor([48, 0, 30], { obstacles: [wallWithHoleAt(60)] })).toMatchObject([{ kind: 'OPENING' }]);
  expect(remarksFor([48, 0, 30], { obstacles: [wallWithHoleAt(0)] })).toEqual([]);
});

test('a route to an end outside the room says which side it ignores', () => {
  expect(remarksFor([48, 20, 30], { room: { maxY: 10 } })).toMatchObject([
    { title: 'This route ignores the north wall' },
  ]);
});
