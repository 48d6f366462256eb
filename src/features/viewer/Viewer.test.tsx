import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import * as reanimated from 'react-native-reanimated';
import * as worklets from 'react-native-worklets';

import { QUICK_VIEWS } from '@/core/drawing/projection';
import { convertRoute } from '@/core/project/conversion';
import { useDrawingColors } from '@/ui/drawingColors';
import { useColors } from '@/ui/theme';
import { anObstacle, newId } from '@test/builders';
import { pictureOf } from '@test/drawing';
import { jobWith } from '@test/runs';
import { workletFaults } from '@test/worklets';

import { layersOf } from './canvas/layers';
import { Viewer } from './Viewer';

// The real libraries, with a spy on each way of handing a function to the UI thread.
function mockRecording(library, names) {
  const actual = jest.requireActual(library);
  return { __esModule: true, ...actual, ...Object.fromEntries(names.map((name) => [name, jest.fn(actual[name])])) };
}
jest.mock('react-native-worklets', () => mockRecording('react-native-worklets', ['scheduleOnUI']));
jest.mock('react-native-reanimated', () =>
  mockRecording('react-native-reanimated', [
    'useDerivedValue',
    'useAnimatedProps',
    'useAnimatedStyle',
    'useAnimatedReaction',
  ]),
);

const hidden = { includeHiddenElements: true };
const corners = [
  [0, 0, 12],
  [48, 0, 12],
  [48, 36, 12],
];
const project = jobWith([{ corners }], { obstacles: [anObstacle([10, 10, 0], [20, 20, 40])] });

const settle = async () => {
  for (let turn = 0; turn < 3; turn++) await act(() => jest.advanceTimersByTimeAsync(250));
};
const layOut = (element, width, height) =>
  act(() => element.props.onLayout({ nativeEvent: { layout: { width, height } } }));
const gestures = () => screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();

function numbersIn(layer) {
  const [path] = screen.UNSAFE_root.findAll(({ props }) => props.testID === layer && props.jestAnimatedProps);
  return path.props.jestAnimatedProps.value.d.match(/-?\d+/g).map(Number);
}

async function showViewer(props) {
  render(<Viewer project={project} routeId={project.routes[0].id} {...props} />);
  layOut(screen.UNSAFE_root.findAll(({ props }) => props.onLayout)[0], 360, 540);
  await settle();
  for (const label of screen.getAllByTestId('label', hidden)) layOut(label, 60, 20);
  await settle();
}

beforeEach(() => jest.useFakeTimers());

test('Top reaches the native paths through their animated props, and a tap picks the segment under it', async () => {
  const onSelectSegment = jest.fn();
  await showViewer({ onSelectSegment });
  const [, fromY, , toY] = numbersIn('axis-Z');
  expect(toY).toBeLessThan(fromY);

  fireEvent.press(screen.getByRole('button', { name: 'Top' }));
  await settle();
  expect(numbersIn('axis-Z').slice(2, 4)).toEqual(numbersIn('axis-Z').slice(0, 2));
  expect(screen.getByLabelText('Top view of Route 1.')).toBeOnTheScreen();

  const [endX, endY] = numbersIn('end');
  const tap = gestures().find(({ handlerName }) => handlerName === 'TapGestureHandler');
  tap.handlers.onEnd({ x: endX / 10, y: endY / 10 + 60 }, true);
  await settle();
  expect(onSelectSegment).toHaveBeenCalledWith(1);
});

test('everything that the UI thread runs, however deep, is a worklet with all that it needs', async () => {
  await showViewer({ selectedSegment: 0 });
  const callbacks = gestures().flatMap(({ handlers }) =>
    Object.values(handlers).filter((each) => typeof each === 'function'),
  );
  const spies = Object.values({ ...reanimated, ...worklets }).filter(jest.isMockFunction);
  const sent = spies.flatMap(({ mock }) => mock.calls.flat()).filter((each) => typeof each === 'function');
  const ours = sent.filter((worklet) => !worklet.__initData?.location.includes('node_modules'));
  const reached = new Set();
  expect([...ours, ...callbacks].flatMap((worklet) => workletFaults(worklet, worklet.name, reached))).toEqual([]);
  const names = [...reached].map(({ name }) => name).join();
  for (const deepest of ['farthestPoint', 'clipToSide', 'spotsFor', 'fitCamera', 'segmentsNear', 'afterMove'])
    expect(names).toContain(deepest);
});

test('the worklet check finds a plain helper, one defined too late, and a default parameter', () => {
  const plain = () => 1;
  const faulty = (angle = QUICK_VIEWS.Top) => {
    'worklet';
    return plain() + late() + angle.yaw;
  };
  function late() {
    'worklet';
    return 2;
  }
  expect(workletFaults(faulty)).toEqual([
    'worklet does not capture QUICK_VIEWS',
    'worklet captures late before it is defined',
    'worklet > plain is not a worklet',
  ]);
});

test('every layer that is drawn has a paint', () => {
  const opening = (isRound, y) => ({
    id: newId(),
    through: 'X',
    isRound,
    box: { min: [70, y, 9], max: [74, y + 6, 15] },
  });
  const wall = anObstacle([70, 0, 0], [74, 60, 40], {
    kind: 'WALL',
    openings: [opening(true, 10), opening(false, 30)],
  });
  const valve = { id: newId(), kind: 'VALVE', layingLengthIn: 2, from: 'start', distanceIn: 10 };
  const crossing = {
    corners: [
      [20, -20, 12],
      [20, 20, 12],
    ],
    material: 'CU_PRESS',
    inlineFittings: [valve],
  };
  const site = jobWith([{ corners }, crossing], { obstacles: [wall], room: { minZ: 0, maxZ: 96, minX: 0 } });
  const [inks, colors] = renderHook(() => [useDrawingColors(), useColors()]).result.current;
  const subjects = [
    { routeId: site.routes[0].id },
    { obstacleId: wall.id },
    { marker: { point: [5, 5, 5], label: 'Start' } },
  ];

  for (const shown of [site, convertRoute(site, site.routes[1].id, newId)]) {
    for (const subject of subjects) {
      const { sheet, scenery, slotsNeeded } = pictureOf(shown, QUICK_VIEWS.Corner, { subject, selectedSegment: 0 });
      const painted = layersOf(scenery, slotsNeeded, inks, colors).map(([layer]) => layer);
      expect(Object.keys(sheet).filter((layer) => sheet[layer] && !painted.includes(layer))).toEqual([]);
    }
  }
});
