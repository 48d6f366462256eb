import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { camera } from '@/devices/camera';
import { motion } from '@/devices/motion';
import { routePath } from '@/features/shell/paths';
import { Store } from '@/storage/store';
import { aProject, aRoute } from '@test/builders';
import { closeTo } from '@test/closeTo';
import { PHONE_POSES } from '@test/phonePoses';
import { renderApp } from '@test/renderApp';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() }, CameraView: 'CameraView' }));

// There is no permission call here, so asking for the pedometer's would fail these tests.
jest.mock('expo-sensors', () => {
  const listeners = new Set();
  const addListener = (listener) => listeners.add(listener) && { remove: () => listeners.delete(listener) };
  return { DeviceMotion: { listeners, addListener, setUpdateInterval() {}, isAvailableAsync: async () => true } };
});

const hardwareInUse = () => [screen.UNSAFE_queryAllByType('CameraView').length, DeviceMotion.listeners.size];

async function press(text) {
  const matches = await screen.findAllByText(text);
  await act(async () => fireEvent.press(matches.at(-1)));
}

async function tapKeys(label, ...keys) {
  fireEvent(await screen.findByLabelText(label), 'focus');
  for (const key of keys) await act(async () => fireEvent.press(screen.getByLabelText(key)));
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

function hold(pose, degreesPerSecond = 1) {
  const [alpha, beta, gamma] = pose[Platform.OS];
  act(() => {
    for (let count = 0; count < 7; count++) {
      jest.advanceTimersByTime(200);
      const timestamp = Date.now() / 1000;
      const rotationRate = { alpha: degreesPerSecond, beta: 0, gamma: 0, timestamp };
      DeviceMotion.listeners.forEach((listener) =>
        listener({ rotation: { alpha, beta, gamma, timestamp }, rotationRate }),
      );
    }
  });
}

/** Opens one way of measuring on the Start card, and gives a check of the node as stored. */
async function measureStart(method) {
  const route = aRoute({ start: { point: null } });
  const project = aProject({ routes: [route] });
  const devices = { sights: [{ name: 'this device', camera, motion }] };
  const { database } = await renderApp({ projects: [project], url: routePath(project.id, route.id), devices });
  const [onStartCard] = await screen.findAllByText(method);
  await act(async () => fireEvent.press(onStartCard));
  return async (node) => {
    await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
    const stored = await (await Store.open(database)).loadProject(project.id);
    expect(stored.routes[0].start).toMatchObject(node);
  };
}

test('Manual entry is typed on the keypad', async () => {
  const expectStart = await measureStart('Manual');
  await tapKeys('X', 'Minus', '4', '8');
  await tapKeys('Y', '1', '2', 'Feet', '3', '1/2');
  await tapKeys('Z', '1', '32nds', '5/32');
  await press('Save');
  await expectStart({ point: [-48, 147.5, 1.15625], source: 'MANUAL' });
});

test('the Tape Wizard triangulates', async () => {
  const expectStart = await measureStart('Tape Wizard');
  await press('Triangulation');
  await tapKeys('B X', '1', '0', '0');
  await press('Continue');
  await tapKeys('Tape from A', '6', '0');
  await tapKeys('Tape from B', '8', '0');
  await tapKeys('Z height', '9');
  await press('Continue');
  await press('+Y side (north)');
  await press('Save');
  await expectStart({ point: [36, 48, 9], source: 'TAPE' });
});

test('AR Assist reads the phone’s sensors, and lets go of them and the camera', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const expectStart = await measureStart('AR Assist');
  for (const axis of 'XYZ') await tapKeys(`Lens ${axis}`, '5', '0');
  await press('Continue');
  expect(hardwareInUse()).toEqual([1, 1]);

  // +Y is due east here, so a heading of 30° is 60° to its left.
  hold(PHONE_POSES[1]);
  await press('Set +Y');
  hold(PHONE_POSES[3], 3);
  await press('Take reading');
  expect(screen.getByText(/the phone was moving/)).toBeTruthy();
  hold(PHONE_POSES[3]);
  await press('Take reading');
  expect(hardwareInUse()).toEqual([0, 0]);

  await tapKeys('Distance', '1', '0', '0');
  await press('Continue');
  await press('Save');
  await expectStart({ point: closeTo([50 - 81.3798, 50 + 46.9846, 50 - 34.202], 3), source: 'AR' });
});

test('a denied camera leads to the phone’s settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await measureStart('AR Assist');
  await screen.findByText('AR Assist unavailable — use Manual or Tape Wizard');
  expect(screen.getByText('Open settings')).toBeTruthy();
  expect(hardwareInUse()).toEqual([0, 0]);
});
