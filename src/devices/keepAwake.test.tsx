import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const settle = () => new Promise((resolve) => setTimeout(resolve));

test('a refused hold is asked for again on return, and is let go only once that has been answered', async () => {
  let grant;
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('Battery is low'));
  activateKeepAwakeAsync.mockReturnValueOnce(new Promise((resolve) => (grant = resolve)));

  const release = keepAwake();
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange('background');
  onChange('active');
  release();
  await settle();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  grant();
  await settle();
  expect(deactivateKeepAwake.mock.calls).toEqual([activateKeepAwakeAsync.mock.lastCall]);
});
