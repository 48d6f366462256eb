import { aProject, aRoute, solvedAlong } from '@test/builders';
import { formatOneProject } from '@test/formatOne';
import fc from 'fast-check';

import { takeoffOf } from '../../takeoff/routeTakeoff';
import { isometricsOf } from './isometric';

function takeoffAlong(steps) {
  const corners = [[0, 0, 0]];
  for (const [axis, inches] of steps)
    corners.push(corners.at(-1).map((value, at) => value + (at === axis ? inches : 0)));
  const route = aRoute({ material: 'CU_SOLDER', size: '1/2' });
  const project = solvedAlong(aProject({ routes: [route] }), route, corners);
  return takeoffOf(project, project.routes[0]);
}

const drawingsOf = (takeoff) => isometricsOf(takeoff, 'INCHES').map(({ content }) => content.source);
const textsIn = (svg) => [...svg.matchAll(/<text[^>]*>([^<]*)/g)].map(([, text]) => text.replaceAll('&#34;', '"'));
const tagsIn = (svg) =>
  [...svg.matchAll(/class="tag[^>]*x="(.+?)" y="(.+?)">([^<]*)/g)].map(([, x, y, tag]) => ({ tag, x, y }));
const closestTags = (svg) =>
  Math.min(
    ...tagsIn(svg).flatMap((a, index, all) => all.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y))),
  );

test('a 25 ft run with 3 in jogs is one drawing, with room for every tag and dimension', () => {
  const lengths = [4, 3, 3, 300, -3, -3, 5];
  const drawings = drawingsOf(takeoffAlong([0, 2, 1, 0, 1, 2, 0].map((axis, index) => [axis, lengths[index]])));
  expect(drawings).toHaveLength(1);
  expect(tagsIn(drawings[0]).map(({ tag }) => tag)).toEqual(['1', '2', '3', '4a', '4b', '4c', '5', '6', '7']);
  expect(textsIn(drawings[0]).filter((text) => text.endsWith('"'))).toEqual(
    lengths.map((inches) => `${Math.abs(inches)}"`),
  );
  expect(closestTags(drawings[0])).toBeGreaterThan(30);
});

test('a rolling offset, a hub and the place of a union are given', () => {
  const project = formatOneProject();
  const [drawing] = drawingsOf(takeoffOf(project, project.routes[1]));
  expect(textsIn(drawing)).toEqual(
    expect.arrayContaining(['Rise 12"', 'Roll 8"', '20-3/8"', 'Female, adapter', '12"']),
  );
});

test('the middle of a very long run is abridged', () => {
  expect(tagsIn(drawingsOf(takeoffAlong([[0, 1000]]))[0]).map(({ tag }) => tag)).toEqual(['1a', '1b to 1h', '1i']);
});

test('however a route winds, each piece is tagged once, in order, and no two tags touch', () => {
  const turn = fc.tuple(fc.constantFrom(1, 2), fc.constantFrom(3, 14.5, 60, 250), fc.constantFrom(1, -1));
  const property = fc.property(fc.array(turn, { minLength: 1, maxLength: 16, size: 'max' }), (turns) => {
    let axis = 0;
    const takeoff = takeoffAlong(turns.map(([shift, inches, sign]) => [(axis = (axis + shift) % 3), sign * inches]));
    const drawings = drawingsOf(takeoff);
    expect(drawings.flatMap(tagsIn).map(({ tag }) => tag)).toEqual(takeoff.pieces.map(({ tag }) => tag));
    expect(Math.min(...drawings.map(closestTags))).toBeGreaterThan(23);
    expect(drawings.join()).not.toMatch(/NaN|Infinity/);
  });
  fc.assert(property, { seed: 7, numRuns: 15 });
});
