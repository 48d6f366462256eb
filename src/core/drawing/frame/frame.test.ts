import fc from 'fast-check';

import { anObstacle, aProject, aRoute, newId } from '@test/builders';
import { pictureOf, viewAngles } from '@test/drawing';
import { anyJob, jobWith } from '@test/runs';

import { convertRoute } from '../../project/conversion';
import { projectionOf, QUICK_VIEWS } from '../projection';
import { drawFrame } from './frame';

const EAST = [
  [0, 0, 12],
  [40, 0, 12],
];
const northAt = (z) => ({
  corners: [
    [13, -20, z],
    [13, 20, z],
  ],
  material: 'CU_SOLDER',
});
const check = (...property) => fc.assert(fc.property(...property), { seed: 11, numRuns: 60 });

/** SVG's nonzero rule, for paths of absolute, straight lines in tenths of a pixel. */
function fills(path, pixel) {
  const [x, y] = [pixel[0] * 10 + 0.01, pixel[1] * 10 + 0.01];
  let winding = 0;
  for (const at of path
    .split('M')
    .slice(1)
    .map((part) => part.match(/-?\d+/g).map(Number))) {
    for (let index = 0; index < at.length; index += 2) {
      const [x1, y1, x2, y2] = [0, 1, 2, 3].map((step) => at[(index + step) % at.length]);
      if (y1 < y !== y2 < y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)) winding += Math.sign(y2 - y1);
    }
  }
  return winding !== 0;
}

/** The slotted layers with one of these names that paint a point of the site, nearest first. */
function paintsAt({ sheet, pixelOf }, point, names) {
  return Object.keys(sheet)
    .map((layer) => layer.match(/^(.*)-(\d+)$/))
    .filter((match) => match && names.includes(match[1]) && fills(sheet[match[0]], pixelOf(point)))
    .sort((a, b) => a[2] - b[2])
    .map((match) => match[1]);
}

test('pipe is drawn at its true diameter', () => {
  const picture = pictureOf(jobWith([{ corners: EAST }]), QUICK_VIEWS.Front);
  // 2 in PVC is 2.375 in across.
  const across = [-1.22, -1.16, 1.16, 1.22].map((up) => paintsAt(picture, [10, 0, 12 + up], ['PVC']).length);
  expect(across).toEqual([0, 1, 1, 0]);
});

test('where two pipes cross, the higher covers the lower from any side above', () => {
  check(viewAngles(35), fc.constantFrom(-4, 4), (angle, above) => {
    const picture = pictureOf(jobWith([{ corners: EAST }, northAt(12 + above)]), angle);
    const crossing = [13 - (above * Math.sin(angle.yaw)) / Math.tan(angle.pitch), 0, 12];
    const paints = [...new Set(paintsAt(picture, crossing, ['PVC', 'CU_SOLDER']))];
    expect(paints).toEqual(above > 0 ? ['CU_SOLDER', 'PVC'] : ['PVC', 'CU_SOLDER']);
  });
});

test('pipe is dimmed just where a box stands between it and the viewer', () => {
  const [min, max] = [
    [15, 4, 0],
    [25, 12, 30],
  ];
  const project = jobWith([{ corners: EAST }], { obstacles: [anObstacle(min, max)] });
  const outcomes = new Set();
  check(viewAngles(), fc.integer({ min: 4, max: 36 }), (angle, x) => {
    const picture = pictureOf(project, angle);
    const { toward } = picture.projection;
    const sightLine = Array.from({ length: 600 }, (_, step) =>
      [x, 0, 12].map((at, axis) => at + (toward[axis] * step) / 10),
    );
    const meets = (slack) =>
      sightLine.some((point) => point.every((at, axis) => at > min[axis] - slack && at < max[axis] + slack));
    fc.pre(meets(0.2) === meets(-0.2));
    outcomes.add(meets(0));
    expect(paintsAt(picture, [x, 0, 12], ['veil']).length > 0).toBe(meets(0));
  });
  expect(outcomes.size).toBe(2);
});

test('a run has no gap and no broken number from any side, end on included', () => {
  const corners = [
    [0, 0, 6],
    [12, 0, 6],
    [20, 8, 6],
    [20, 20, 6],
    [20, 20, 30],
  ];
  const valve = { id: newId(), kind: 'VALVE', layingLengthIn: 2, from: 'end', distanceIn: 10 };
  const project = jobWith([{ corners, elbowMode: '90_45', inlineFittings: [valve] }]);
  const centerLine = corners
    .slice(1)
    .flatMap((to, index) =>
      Array.from({ length: 12 }, (_, step) => to.map((at, axis) => at + ((corners[index][axis] - at) * step) / 12)),
    );
  check(fc.oneof(viewAngles(), fc.constantFrom(...Object.values(QUICK_VIEWS))), (angle) => {
    const picture = pictureOf(project, angle);
    expect(Object.values(picture.sheet).filter((path) => !/^(M[-\d AZlm]+)*$/.test(path))).toEqual([]);
    expect(centerLine.filter((point) => paintsAt(picture, point, ['PVC']).length === 0)).toEqual([]);
  });
});

test('any job gives well-formed paths at any zoom, since a phone throws on one that is not', () => {
  const property = fc.property(anyJob, viewAngles(), fc.constantFrom(0, 0.004, 2, 160), ({ project }, angle, scale) => {
    const { scenery } = pictureOf(project, angle);
    const projection = projectionOf({ ...angle, target: [0, 0, 0], scale }, { width: 360, height: 540 });
    expect(Object.values(drawFrame(scenery, 8, projection).sheet).join('')).toMatch(/^[-\d MAZlm]+$/);
  });
  fc.assert(property, { seed: 11, numRuns: 16 });
});

test('only the selected segment is highlighted', () => {
  const project = jobWith([{ corners: [...EAST, [40, 30, 12]] }, northAt(20)]);
  const picture = pictureOf(project, QUICK_VIEWS.Top, { selectedSegment: 0 });
  const points = [
    [30, 0, 12],
    [40, 20, 12],
    [13, 10, 20],
  ];
  expect(points.map((point) => paintsAt(picture, point, ['selected']).length)).toEqual([1, 0, 0]);
});

test('a door is left open, and the wall around it has edges but no seams', () => {
  const door = { id: newId(), through: 'Y', isRound: false, box: { min: [30, 0, 0], max: [60, 4, 80] } };
  const wall = anObstacle([0, 0, 0], [100, 4, 96], { kind: 'WALL', openings: [door] });
  const picture = pictureOf(aProject({ obstacles: [wall] }), QUICK_VIEWS.Front, { subject: {} });
  const points = [
    [10, 0, 40],
    [45, 0, 40],
    [45, 0, 90],
  ];
  expect(points.map((point) => paintsAt(picture, point, ['WALL-pieces']).length)).toEqual([1, 0, 1]);
  // An arch has eight corners, so eight edges on each face and eight between them.
  expect(picture.model.blocks[0].carving.edges).toHaveLength(24);
});

test('a converted route is drawn as pipe, a stale one as stale, and a clash is marked', () => {
  const clashing = jobWith([{ corners: EAST }, northAt(12)]);
  expect(pictureOf(clashing, QUICK_VIEWS.Top).model.clashes).toEqual([[13, 0, 12]]);

  const picture = pictureOf(convertRoute(clashing, clashing.routes[1].id, newId), QUICK_VIEWS.Top);
  const names = ['PVC', 'CU_SOLDER', 'stale'];
  expect(picture.model.blocks).toEqual([]);
  expect(paintsAt(picture, [13, 10, 12], names)).toEqual(['CU_SOLDER']);
  expect(paintsAt(picture, [30, 0, 12], names)).toEqual(['stale']);
});

test('a failed route stresses the obstacle or the side of the room that is to blame', () => {
  const boiler = anObstacle([40, 30, 0], [60, 50, 30]);
  const blaming = (cause) => {
    const route = aRoute({ status: 'FAILED', failure: { reason: '', obstacleId: null, roomSide: null, ...cause } });
    return pictureOf(aProject({ routes: [route], obstacles: [boiler] }), QUICK_VIEWS.Corner);
  };
  const layers = Object.keys(blaming({ obstacleId: boiler.id }).sheet);
  expect(layers.filter((layer) => /^(fault|COLUMN)/.test(layer))).toEqual(['fault-0']);
  const { sheet, pixelOf } = blaming({ roomSide: 'minZ' });
  expect(fills(sheet.faultSide, pixelOf([10, 10, 0]))).toBe(true);
});
