// Reads scenes from standard input, one JSON object a line, and prints each one's route and cuts the same way.
import { readFileSync } from 'node:fs';

import type { RouteNode } from '../src/core/model/route';
import type { SceneEnd } from '../src/core/routing/scene';
import { solve } from '../src/core/routing/solve';
import { runToEnd } from '../src/core/routing/task';
import { segmentsOf } from '../src/core/takeoff/segments';
import { sceneFrom, type SceneLine } from './sceneLine';

function nodeOf({ conn, hubLayingIn }: SceneEnd): Pick<RouteNode, 'conn' | 'hub'> {
  return { conn, hub: hubLayingIn === null ? null : { kind: 'COUPLING', layingLengthIn: hubLayingIn } };
}

function answer(line: SceneLine): object {
  const { id } = line;
  const scene = sceneFrom(line);
  const began = performance.now();
  const result = runToEnd(solve(scene, { clock: () => performance.now() }));
  const ms = performance.now() - began;
  if (result.status === 'FAILED') return { id, status: result.status, ms, failReason: result.failure.reason };

  const ends = { start: nodeOf(scene.start), end: nodeOf(scene.end) };
  const segments = segmentsOf(result.corners, scene.pipe, ends).map(
    ({ from: [x1, y1, z1], to: [x2, y2, z2], ctcIn, cutIn }) => ({ x1, y1, z1, x2, y2, z2, ctcIn, cutIn }),
  );
  return { id, status: result.status, ms, segments };
}

for (const line of readFileSync(0, 'utf8').split('\n')) {
  if (line.trim()) console.log(JSON.stringify(answer(JSON.parse(line))));
}
