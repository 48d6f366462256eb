import fc from 'fast-check';

import { anObstacle } from '@test/builders';
import { pictureOf, viewAngles } from '@test/drawing';
import { jobWith } from '@test/runs';

import { labelsOf } from '../model/labels';
import { QUICK_VIEWS } from '../projection';
import { layOutLabels } from './labelLayout';

const corners = [
  [0, 0, 6],
  [30, 0, 6],
  [30, 0, 18],
  [30, 24, 18],
  [50, 24, 18],
];
const project = jobWith([{ corners }], { obstacles: [anObstacle([0, 20, 0], [12, 32, 40])] });
const viewport = { width: 360, height: 540 };

function labelsShown(angle, textScale) {
  const { model, projection } = pictureOf(project, angle, { viewport });
  const labels = labelsOf(model, { ...project, routeId: project.routes[0].id, selectedSegment: null, unit: 'INCHES' });
  const sizes = labels.map(({ key, text }) => [
    key,
    { width: (30 + 6 * text.length) * textScale, height: 21 * textScale },
  ]);
  const { rects } = layOutLabels(labels, Object.fromEntries(sizes), model, [], projection);
  return labels.flatMap(({ key, text }) => (rects[key] ? [{ text, ...rects[key] }] : []));
}

test('a phone has room for both ends and every length of an ordinary route', () => {
  const texts = labelsShown(QUICK_VIEWS.Corner, 1).map(({ text }) => text);
  expect(texts).toEqual(['Start +X', 'End −X', '30"', '24"', '20"', '12"', 'Column']);
});

test('a riser has no length beside it from the top', () => {
  expect(labelsShown(QUICK_VIEWS.Top, 1).map(({ text }) => text)).not.toContain('12"');
});

test('labels stay inside the picture and off each other, from any side and at any text size', () => {
  const property = fc.property(viewAngles(), fc.constantFrom(1, 1.5, 2), (angle, textScale) => {
    const shown = labelsShown(angle, textScale);
    const areApart = (a, b) =>
      a === b || a.right <= b.left || b.right <= a.left || a.bottom <= b.top || b.bottom <= a.top;
    expect(shown.length).toBeGreaterThan(1);
    expect(shown.filter(({ left, top, right, bottom }) => left < 0 || top < 0 || right > 360 || bottom > 540)).toEqual(
      [],
    );
    expect(shown.filter((a) => !shown.every((b) => areApart(a, b)))).toEqual([]);
  });
  fc.assert(property, { seed: 3 });
});
