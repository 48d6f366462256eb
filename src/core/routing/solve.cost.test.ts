import { endAt, obstacle, roomOf, sceneBetween } from '@test/rooms/parts';
import { cornersOf, costOf } from '@test/rooms/solved';

import { add } from '../geometry/vector';
import { checkRoute } from './check';

// Elbows on small pipe cost little, so that a great many poor routes look as promising as the best.
const pipe = { outsideDiaIn: 0.625, socketDepthIn: 0.5, takeoff90In: 0.875, takeoff45In: 0.75 };

/** The solver's cost over that of a valid route, which is given as its moves from Start. */
function costRatio(scene, moves) {
  const known = moves.reduce((corners, move) => [...corners, add(corners.at(-1), move)], [scene.start.point]);
  expect(checkRoute(scene, known)).toBeNull();
  return costOf(scene, cornersOf(scene)) / costOf(scene, known);
}

test('a long diagonal is found between two decks that force no detour', () => {
  const obstacles = [obstacle('Lower', [0, 0, 66], [234, 138, 90]), obstacle('Upper', [0, 90, 150], [234, 234, 174])];
  const settings = { pipe, obstacles, room: roomOf([234, 234, 234]), elbowMode: '90_45', gridStepIn: 6 };
  const scene = sceneBetween(endAt([114, 234, 234], '+Y'), endAt([114, 0, 0], '-X'), settings);
  // prettier-ignore
  const moves = [[0, 6, 0], [-6, 0, -6], [0, 0, -78], [0, -150, -150], [0, -90, 0], [6, 0, 0]];
  expect(costRatio(scene, moves)).toBeLessThan(1.02);
});

test('the end of a wall is rounded with 45s, although running straight at the wall looks costly', () => {
  const obstacles = [obstacle('Wall', [60.75, 0, 0], [65.25, 70, 96])];
  const settings = { pipe, obstacles, room: roomOf([120, 96, 96]), elbowMode: '90_45', clearanceIn: 0.5 };
  const scene = sceneBetween(
    endAt([120.1875, 35.5625, 46.625], '+X'),
    endAt([18.4375, 35.5625, 49.25], '+Z'),
    settings,
  );
  // prettier-ignore
  const moves = [[1.875, 0, 0], [0, 0, 4.5], [-35.25, 35.25, 0], [-33.125, 0, 0], [-35.25, -35.25, 0], [0, 0, -1.875]];
  expect(costRatio(scene, moves)).toBeLessThan(1.02);
});
