import { newId } from '@test/builders';
import { aPriceEntry, jobWith, moving } from '@test/runs';

import { updateRoute } from '../project/routeEdits';
import { setTicks, tickedTagsOf } from './checklist';
import { takeoffOf } from './routeTakeoff';

const takeoff = (project) => takeoffOf(project, project.routes[0]);
const ticksIn = (project) => tickedTagsOf(takeoff(project));

const fresh = jobWith([{ corners: moving([200], [0, 36]) }]);
const { id } = fresh.routes[0];
const ticked = setTicks(setTicks(fresh, takeoff(fresh), ['1a'], true), takeoff(fresh), ['2'], true);

test('two quick ticks both count, and one can be taken back', () => {
  expect(ticksIn(ticked)).toEqual(['1a', '2']);
  expect(ticksIn(setTicks(ticked, takeoff(ticked), ['1a'], false))).toEqual(['2']);
});

test('ticks outlast a new name or price', () => {
  expect(ticksIn(updateRoute({ ...ticked, prices: [aPriceEntry({ pipePerFt: 2 })] }, id, { name: 'Hot' }))).toEqual([
    '1a',
    '2',
  ]);
});

test('ticks lapse when a stock length or a valve changes the cuts', () => {
  const inlineFittings = [{ id: newId(), kind: 'VALVE', layingLengthIn: 2, from: 'start', distanceIn: 100 }];
  expect(ticksIn({ ...ticked, prices: [aPriceEntry({ stockLenFt: 12 })] })).toEqual([]);
  expect(ticksIn(updateRoute(ticked, id, { inlineFittings }))).toEqual([]);
});
