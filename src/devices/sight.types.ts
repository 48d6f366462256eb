import type { ComponentType } from 'react';

import type { MotionSample } from '@/core/measuring/steadiness';

export interface MotionSensor {
  /** Resolves to whether there is a sensor to read. A browser may ask the user, so call it from a tap. */
  requestAccess(): Promise<boolean>;
  /** Returns the function that stops the sensor. Zero heading may differ from one subscription to the next. */
  subscribe(onSample: (sample: MotionSample) => void): () => void;
}

export interface PreviewProps {
  onFailure: () => void;
}

export interface Camera {
  /** Resolves to false, or rejects, where there is no camera or the user refuses it. */
  requestAccess(): Promise<boolean>;
  /** Fills its box. The camera is on for as long as this is rendered. */
  Preview: ComponentType<PreviewProps>;
}

/** What AR Assist aims with. */
export interface Sight {
  /** Completes "Use …". */
  name: string;
  camera: Camera;
  motion: MotionSensor;
  /** Shown under the viewfinder. */
  Controls?: ComponentType;
}
