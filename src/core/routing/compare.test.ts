import { endAt, sceneBetween } from '@test/rooms/parts';
import { randomScene } from '@test/rooms/randomScene';
import { resultOf, stoppedClock } from '@test/rooms/solved';

import { compareOptions } from './compare';
import { runToEnd } from './task';

const offset = sceneBetween(endAt([0, 0, 0], '+X'), endAt([60, 12, 8], '-X'));

test('each option is reported as soon as it is solved', () => {
  const reported = [];
  const task = compareOptions(offset, { ...stoppedClock, onResult: (result) => reported.push(result) });
  while (reported.length === 0) task.next();
  expect(reported).toHaveLength(1);
  expect(runToEnd(task)).toEqual(reported);
  const elbows = reported.map(({ option, result }) => [option.key, result.corners.length - 2]);
  expect(Object.fromEntries(elbows)).toEqual({ '90': 3, '90_45': 4, rolling: 2, fewest: 2 });
});

test("solving again with an option's settings gives the same route", () => {
  const scene = randomScene('basement', 7, { fewestElbows: true });
  for (const { option, result } of runToEnd(compareOptions(scene, stoppedClock))) {
    expect(resultOf({ ...scene, ...option.settings })).toEqual(result);
  }
});

test('a pipe with no 45 is offered only what 90s can do', () => {
  const results = runToEnd(compareOptions({ ...offset, pipe: { ...offset.pipe, takeoff45In: null } }, stoppedClock));
  expect(results.map(({ option }) => option.settings)).toEqual([
    { elbowMode: '90', rollingOffsets: false, fewestElbows: false },
    { elbowMode: '90', rollingOffsets: false, fewestElbows: true },
  ]);
});
