import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/core/drawing/frame/plane';
import type { Pixel } from '@/core/drawing/paths';

import type { CameraControls } from './useCamera';

const TAP_SLOP_PX = 8;
/** A drag let go faster than this coasts on, for as far as it would have gone in `COAST_S`. */
const FLING_PX_PER_S = 500;
const COAST_S = 0.07;
const LONGEST_COAST_PX = 150;

/** Two fingers on the picture. */
interface Grip {
  center: Pixel;
  spread: number;
}

function gripOf({ allTouches }: GestureTouchEvent): Grip | null {
  'worklet';
  if (allTouches.length !== 2) return null;
  const [a, b] = allTouches;
  return { center: [(a.x + b.x) / 2, (a.y + b.y) / 2], spread: Math.max(1, Math.hypot(a.x - b.x, a.y - b.y)) };
}

/** In a scrolling page only a sideways drag turns the picture, and any other is left to the page. */
export function useGestures(
  controls: CameraControls,
  isInPage: boolean,
  onTap: (pixel: Pixel) => void,
): ComposedGesture {
  const grip = useSharedValue<Grip | null>(null);
  /** The finger that lifts last after a pinch neither turns nor taps. */
  const wasGripped = useSharedValue(false);

  return useMemo(() => {
    const { move, glide, takeHold } = controls;
    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP_PX)
      .onEnd(({ x, y }, isTap) => {
        if (isTap && !wasGripped.get()) scheduleOnRN(onTap, [x, y]);
      });

    const drag = Gesture.Pan()
      .onStart(() => {
        if (!wasGripped.get()) takeHold();
      })
      .onChange(({ changeX, changeY }) => {
        if (!wasGripped.get()) move({ turn: [changeX, isInPage ? 0 : changeY] });
      })
      .onEnd(({ velocityX }, isLetGo) => {
        const coast = clamp(velocityX * COAST_S, -LONGEST_COAST_PX, LONGEST_COAST_PX);
        if (isLetGo && !wasGripped.get() && Math.abs(velocityX) > FLING_PX_PER_S) glide({ turn: [coast, 0] });
      })
      // Following the touches keeps the picture under both fingers from the first pixel. The library's Pinch starts
      // late, and in a browser it gives its center on the page rather than in the view.
      .onTouchesDown((event) => {
        wasGripped.set(event.allTouches.length > 1);
        grip.set(gripOf(event));
      })
      .onTouchesMove((event) => {
        const [before, now] = [grip.get(), gripOf(event)];
        grip.set(now);
        if (!before || !now || isInPage) return;
        move({ pan: [now.center[0] - before.center[0], now.center[1] - before.center[1]] });
        move({ zoom: now.spread / before.spread, about: now.center });
      });

    if (isInPage) drag.activeOffsetX([-TAP_SLOP_PX, TAP_SLOP_PX]).failOffsetY([-TAP_SLOP_PX, TAP_SLOP_PX]);
    else drag.minDistance(TAP_SLOP_PX);
    return Gesture.Race(tap, drag);
  }, [controls, grip, isInPage, onTap, wasGripped]);
}
