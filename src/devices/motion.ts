import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { DEGREE } from '@/core/geometry/angle';
import { lookOf } from '@/core/measuring/aim';

import type { MotionSensor } from './sight.types';

const UPDATE_INTERVAL_MS = 30;
/** iOS puts north along its frame's X axis, and Android along Y. */
const YAW_OFFSET = Platform.OS === 'ios' ? Math.PI / 2 : 0;

export const motion: MotionSensor = {
  // Expo's motion permission is the pedometer's. This sensor needs none, and on iOS asking can be fatal.
  requestAccess: () => DeviceMotion.isAvailableAsync(),

  subscribe(onSample) {
    let lastStamps = '';
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ rotation, rotationRate: rate }) => {
      // Android leaves a group out until its sensor has fired, and repeats old samples between new ones.
      if (!rotation || !rate) return;
      const stamps = `${rotation.timestamp} ${rate.timestamp}`;
      if (stamps === lastStamps) return;
      lastStamps = stamps;
      onSample({
        timeS: Math.min(rotation.timestamp, rate.timestamp),
        look: lookOf(rotation.alpha + YAW_OFFSET, rotation.beta, rotation.gamma),
        // The angles come in radians, but the rates in degrees.
        rateRadPerS: Math.hypot(rate.alpha, rate.beta, rate.gamma) * DEGREE,
      });
    });
    return () => subscription.remove();
  },
};
