import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { closeTo } from '@test/closeTo';
import { PHONE_POSES } from '@test/phonePoses';

import { motion } from './motion';

jest.mock('expo-sensors', () => ({ DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() } }));

const group = ([alpha, beta, gamma], timestamp = 1) => ({ alpha, beta, gamma, timestamp });

function samplesFrom(...events) {
  const samples = [];
  motion.subscribe((sample) => samples.push(sample));
  events.forEach(DeviceMotion.addListener.mock.lastCall[0]);
  return samples;
}

test.each(PHONE_POSES)('finds where the camera looks in the pose $pose', (pose) => {
  const [sample] = samplesFrom({ rotation: group(pose[Platform.OS]), rotationRate: group([0, 0, 0]) });
  expect(sample.look).toEqual(closeTo(pose.look));
});

test('takes the rate as degrees a second, about all three axes together', () => {
  const [sample] = samplesFrom({ rotation: group([0, 0, 0]), rotationRate: group([1, -2, 2]) });
  expect(sample.rateRadPerS).toBeCloseTo(0.05236, 5);
});

test('passes over half-filled and repeated events, and keeps time by the older sensor', () => {
  const event = (turnedAt, ratedAt) => ({
    rotation: group([0, 0, 0], turnedAt),
    rotationRate: group([0, 0, 0], ratedAt),
  });
  const { rotation, rotationRate } = event(1, 1);
  const samples = samplesFrom({ rotation }, { rotationRate }, event(2, 2), event(2, 2), event(2, 3), event(4, 3));
  expect(samples.map(({ timeS }) => timeS)).toEqual([2, 2, 3]);
});
