import { useEffect, useEffectEvent, useState } from 'react';

import type { Move } from '@/core/drawing/camera';
import type { Pixel } from '@/core/drawing/paths';

import type { UseDeskInput } from './useDeskInput.types';

const STRIDE_PX = 32;
const ARROWS: Record<string, Pixel | undefined> = {
  ArrowLeft: [-STRIDE_PX, 0],
  ArrowRight: [STRIDE_PX, 0],
  ArrowUp: [0, -STRIDE_PX],
  ArrowDown: [0, STRIDE_PX],
};
const ZOOMS: Record<string, number | undefined> = { '+': 1.25, '=': 1.25, '-': 0.8, _: 0.8 };
const WHEEL_LINE_PX = 32;
const RIGHT_OR_MIDDLE_BUTTON = 0b110;

function moveFor({ key, shiftKey }: KeyboardEvent): Move | undefined {
  const [stride, zoom] = [ARROWS[key], ZOOMS[key]];
  if (stride) return shiftKey ? { pan: stride } : { turn: stride };
  return zoom === undefined ? undefined : { zoom };
}

function zoomFor({ deltaY, deltaMode, ctrlKey }: WheelEvent): number {
  const pixels = deltaMode === WheelEvent.DOM_DELTA_PIXEL ? deltaY : deltaY * WHEEL_LINE_PX;
  // A pinch on a trackpad arrives as the wheel with Ctrl held, in much smaller steps.
  return Math.exp(-pixels * (ctrlKey ? 0.01 : 0.002));
}

export const useDeskInput: UseDeskInput = ({ controls, canvas, shortcuts }) => {
  const [hasKeyboard, setHasKeyboard] = useState(false);
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const [move, shortcut] = [moveFor(event), shortcuts[event.key.toLowerCase()]];
    if (event.ctrlKey || event.metaKey || event.altKey || !(move ?? shortcut)) return;
    event.preventDefault();
    if (move) controls.glide(move);
    shortcut?.();
  });
  const onWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    controls.move({ zoom: zoomFor(event), about: [event.offsetX, event.offsetY] });
  });
  const onMouseMove = useEffectEvent(({ buttons, movementX, movementY }: MouseEvent) => {
    if (buttons & RIGHT_OR_MIDDLE_BUTTON) controls.move({ pan: [movementX, movementY] });
  });

  useEffect(() => {
    const element = canvas?.current as unknown as HTMLElement | null | undefined;
    if (!element) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    element.addEventListener('keydown', (event) => onKeyDown(event), options);
    element.addEventListener('wheel', (event) => onWheel(event), options);
    element.addEventListener('mousemove', (event) => onMouseMove(event), options);
    element.addEventListener('contextmenu', (event) => event.preventDefault(), options);
    element.addEventListener('focus', () => setHasKeyboard(element.matches(':focus-visible')), options);
    element.addEventListener('blur', () => setHasKeyboard(false), options);
    return () => listening.abort();
  }, [canvas]);

  return hasKeyboard;
};
