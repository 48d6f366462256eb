import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Pixel } from '@/core/drawing/paths';

import type { CameraControls } from './useCamera';

const TAP_SLOP_PX = 8;
/** A drag let go faster than this coasts on, for as far as it would have gone in `COAST_S`. */
const FLING_PX_PER_S = 500;
const COAST_S = 0.07;
const LONGEST_COAST_PX = 150;

/** In a scrolling page only a sideways drag turns the picture, and any other is left to the page. */
export function useGestures(
  controls: CameraControls,
  isInPage: boolean,
  onTap: (pixel: Pixel) => void,
): ComposedGesture {
  return useMemo(() => {
    const { move, glide, takeHold } = controls;
    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP_PX)
      .onEnd(({ x, y }, isTap) => {
        if (isTap) scheduleOnRN(onTap, [x, y]);
      });
    const orbit = Gesture.Pan()
      .maxPointers(1)
      .onStart(() => takeHold())
      .onChange(({ changeX, changeY }) => move({ turn: [changeX, isInPage ? 0 : changeY] }))
      .onEnd(({ velocityX }, isLetGo) => {
        const coast = Math.sign(velocityX) * Math.min(Math.abs(velocityX) * COAST_S, LONGEST_COAST_PX);
        if (isLetGo && Math.abs(velocityX) > FLING_PX_PER_S) glide({ turn: [coast, 0] });
      });
    if (isInPage)
      return Gesture.Race(
        tap,
        orbit.activeOffsetX([-TAP_SLOP_PX, TAP_SLOP_PX]).failOffsetY([-TAP_SLOP_PX, TAP_SLOP_PX]),
      );

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      if (numberOfPointers === 2) move({ zoom: scaleChange, about: [focalX, focalY] });
    });
    const pan = Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => move({ pan: [changeX, changeY] }));
    return Gesture.Race(tap, Gesture.Simultaneous(orbit.minDistance(TAP_SLOP_PX), pinch, pan));
  }, [controls, isInPage, onTap]);
}
