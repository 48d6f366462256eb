import { useEffect, useMemo, useState } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { afterMove, cameraBetween, framing, shifted, type Move } from '@/core/drawing/camera';
import { CROWD } from '@/core/drawing/frame/blocks';
import type { SiteModel } from '@/core/drawing/model/types';
import { pivotNearness } from '@/core/drawing/picking';
import {
  projectionOf,
  QUICK_VIEWS,
  type Camera,
  type Projection,
  type ViewAngle,
  type Viewport,
} from '@/core/drawing/projection';
import { ORIGIN } from '@/core/geometry/vector';

import { useStable } from './useStable';

const GLIDE = { duration: 380, easing: Easing.out(Easing.cubic) };
/** A camera that has not moved for this long is at rest. */
const PAUSE_MS = 150;

const UNPLACED: Camera = { ...QUICK_VIEWS.Corner, target: ORIGIN, scale: 0 };
const UNMEASURED: Viewport = { width: 0, height: 0 };

/** Worklets, to be called on the UI thread. */
export interface CameraControls {
  /** Follows a hand at once. */
  move: (move: Move) => void;
  glide: (move: Move) => void;
  /** Makes whatever is at the middle of the picture the point to orbit. Nothing moves. */
  takeHold: () => void;
  /** Frames the subject, from the given angle or else the present one. */
  fit: (angle: ViewAngle | null, glides: boolean) => void;
}

export interface LiveCamera {
  projection: DerivedValue<Projection>;
  /** Where the camera last came to rest, or is gliding to for a fit. Null until the picture has a size. */
  resting: Camera | null;
  controls: CameraControls;
}

/** `coveredPx` of the picture's bottom is behind something, and is left out when framing. */
export function useCamera(model: SiteModel, measured: Viewport | null, coveredPx: number): LiveCamera {
  const viewport = measured ?? UNMEASURED;
  const framed = useStable(model.framed);
  const [resting, setResting] = useState<Camera | null>(null);
  const flight = useSharedValue({ from: UNPLACED, to: UNPLACED });
  /** Where the camera is headed. */
  const goal = useSharedValue(UNPLACED);
  const progress = useSharedValue(1);
  /** The user has neither zoomed nor panned since the last fit, so the framing is still the app's to keep. */
  const isFitted = useSharedValue(true);
  const camera = useDerivedValue(() => cameraBetween(flight.get().from, flight.get().to, progress.get()));
  const projection = useDerivedValue(() => projectionOf(camera.get(), viewport));

  const { fly, fit } = useMemo(() => {
    const fly = (to: Camera, glides: boolean): void => {
      'worklet';
      const isStillTheGoal = (): boolean => goal.get() === to;
      goal.set(to);
      setTimeout(() => isStillTheGoal() && scheduleOnRN(setResting, to), glides ? GLIDE.duration : PAUSE_MS);
      if (glides) {
        flight.set({ from: camera.get(), to });
        progress.set(0);
        progress.set(withTiming(1, GLIDE));
      } else {
        // Two fingers send several events a frame, and only the last is worth drawing.
        requestAnimationFrame(() => isStillTheGoal() && flight.set({ from: to, to }));
      }
    };
    const fit = (angle: ViewAngle | null, glides: boolean): void => {
      'worklet';
      const isPlaced = goal.get().scale > 0;
      const to = framing(framed, angle ?? goal.get(), viewport, coveredPx);
      isFitted.set(true);
      if (!isPlaced) flight.set({ from: to, to });
      fly(to, isPlaced && glides);
      scheduleOnRN(setResting, to);
    };
    return { fly, fit };
  }, [camera, coveredPx, flight, framed, goal, isFitted, progress, viewport]);

  const controls = useMemo((): CameraControls => {
    const make =
      (glides: boolean) =>
      (move: Move): void => {
        'worklet';
        if (!('turn' in move)) isFitted.set(false);
        fly(afterMove(goal.get(), move, viewport), glides);
      };
    const takeHold = (): void => {
      'worklet';
      fly(shifted(camera.get(), [0, 0, isFitted.get() ? 0 : pivotNearness(model, projection.get())]), false);
    };
    return { move: make(false), glide: make(true), takeHold, fit };
  }, [camera, fit, fly, goal, isFitted, model, projection, viewport]);

  // Gliding over a crowd of boxes would take time from whoever is typing beside the picture.
  const isLight = model.blocks.length <= CROWD;
  // A changed subject is always framed anew. A changed picture size is, unless the user has chosen a framing.
  useEffect(() => isFitted.set(true), [framed, isFitted]);
  useEffect(() => {
    if (measured) scheduleOnUI(() => isFitted.get() && fit(null, isLight));
  }, [fit, isFitted, isLight, measured]);

  const first = useMemo(() => measured && framing(framed, UNPLACED, measured, 0), [framed, measured]);
  return { projection, resting: resting ?? first, controls };
}
