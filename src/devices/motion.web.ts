import { DEGREE } from '@/core/geometry/angle';
import type { Vec3 } from '@/core/geometry/vector';
import { lookOf } from '@/core/measuring/aim';

import type { MotionSensor } from './sight.types';

// expo-sensors gives no rotation on web, so this listens to the browser's own events.

const FIRST_SAMPLE_WAIT_MS = 1_500;

export const motion: MotionSensor = {
  requestAccess: async () => (await isAllowed()) && sendsSamples(),

  subscribe(onSample) {
    let look: Vec3 | null = null;
    // Orientation fires only on a change. Motion fires all the time, so it sets the pace.
    const onOrientation = (event: DeviceOrientationEvent): void => {
      const angles = inRadians(event);
      if (angles) look = lookOf(...angles);
    };
    const onMotion = ({ rotationRate, timeStamp }: DeviceMotionEvent): void => {
      const rates = rotationRate && inRadians(rotationRate);
      if (look && rates) onSample({ timeS: timeStamp / 1000, look, rateRadPerS: Math.hypot(...rates) });
    };
    window.addEventListener('deviceorientation', onOrientation);
    window.addEventListener('devicemotion', onMotion);
    return () => {
      window.removeEventListener('deviceorientation', onOrientation);
      window.removeEventListener('devicemotion', onMotion);
    };
  },
};

async function isAllowed(): Promise<boolean> {
  // Outside a secure context there are no motion events at all.
  const events = window.DeviceMotionEvent as { requestPermission?: () => Promise<PermissionState> } | undefined;
  return events !== undefined && (await events.requestPermission?.()) !== 'denied';
}

/** A browser has the events whether or not it has a sensor, so the only test is to listen. */
function sendsSamples(): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finish(false), FIRST_SAMPLE_WAIT_MS);
    const stop = motion.subscribe(() => finish(true));
    function finish(hasSample: boolean): void {
      clearTimeout(timer);
      stop();
      resolve(hasSample);
    }
  });
}

function inRadians({ alpha, beta, gamma }: DeviceMotionEventRotationRate): [number, number, number] | null {
  return alpha === null || beta === null || gamma === null ? null : [alpha * DEGREE, beta * DEGREE, gamma * DEGREE];
}
