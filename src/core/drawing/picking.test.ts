import { anObstacle } from '@test/builders';
import { pictureOf } from '@test/drawing';
import { jobWith } from '@test/runs';

import { targetAt } from './picking';
import { QUICK_VIEWS } from './projection';
import { featuredIds } from './scenery';

const wall = anObstacle([-20, -44, 0], [100, -40, 96]);
const tank = anObstacle([60, 0, 0], [80, 20, 50]);
const project = jobWith(
  [
    {
      corners: [
        [0, 0, 12],
        [40, 0, 12],
        [40, 30, 12],
      ],
    },
    {
      corners: [
        [20, -20, 20],
        [20, 20, 20],
      ],
    },
  ],
  { obstacles: [wall, tank] },
);
const [low, high] = project.routes;

function tap(view, point, subject = {}) {
  const { model, projection, pixelOf } = pictureOf(project, QUICK_VIEWS[view], { subject });
  return targetAt(pixelOf(point), { model, labels: [], layout: { rects: {} } }, projection);
}

test('a tap on or beside a pipe picks its segment, and one on the bare floor picks nothing', () => {
  expect(tap('Top', [8, 0, 12])).toEqual({ routeId: low.id, segmentIndex: 0 });
  expect(tap('Top', [43, 15, 12])).toEqual({ routeId: low.id, segmentIndex: 1 });
  expect(tap('Top', [0, 25, 0])).toBeNull();
});

test("at a crossing the upper pipe is picked, except in the lower one's own view", () => {
  expect(tap('Top', [20, 0, 12]).routeId).toBe(high.id);
  expect(tap('Top', [20, 0, 12], { routeId: low.id }).routeId).toBe(low.id);
});

test('a tank can be tapped through the wall in front of it', () => {
  expect(tap('Front', [70, 0, 30])).toEqual({ obstacleId: tank.id });
  expect(tap('Front', [70, 0, 80])).toEqual({ obstacleId: wall.id });
});

test('a large site features its subject and what is nearest to the middle of the picture', () => {
  const row = jobWith(
    Array.from({ length: 41 }, (_, index) => ({
      corners: [
        [0, index * 12, 12],
        [40, index * 12, 12],
      ],
    })),
  );
  const { model, projection } = pictureOf(row, QUICK_VIEWS.Top, { subject: {} });
  const ids = featuredIds(row, model, { routeId: row.routes[0].id }, projection);
  expect(row.routes.flatMap(({ id }, index) => (ids.includes(id) ? [index] : []))).toEqual([
    0, 16, 17, 18, 19, 20, 21, 22, 23, 24,
  ]);
});
