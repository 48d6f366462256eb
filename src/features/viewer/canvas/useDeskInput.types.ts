import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { CameraControls } from './useCamera';

export interface DeskInput {
  controls: CameraControls;
  /** Null in a scrolling page, which keeps the wheel and the keys for itself. */
  canvas: RefObject<View | null> | null;
  /** What else keys do, by `KeyboardEvent.key` in lower case. */
  shortcuts: Record<string, (() => void) | undefined>;
}

/** Lets a mouse wheel, a right-button drag and the keyboard move the camera. True while the keyboard is on the canvas. */
export type UseDeskInput = (input: DeskInput) => boolean;
