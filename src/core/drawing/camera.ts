'worklet';

import type { Vec3 } from '../geometry/vector';
import { pointBetween } from './frame/pieces';
import { clamp, mix } from './frame/plane';
import type { Pixel } from './paths';
import {
  fitCamera,
  projectionOf,
  QUICK_VIEWS,
  type Camera,
  type QuickView,
  type ViewAngle,
  type Viewport,
} from './projection';

const RADIANS_PER_PIXEL = 0.008;
const LOWEST_PITCH = -Math.PI / 4;
const SCALES = { least: 0.004, most: 160 };
/** A view along a run is framed no closer than this many times the Corner view, which keeps its surroundings in it. */
const MOST_CLOSE_UP = 2;
const MOST_HEADROOM_PX = 48;

/** What a hand does to the picture, in pixels. */
export type Move =
  { readonly turn: Pixel } | { readonly pan: Pixel } | { readonly zoom: number; readonly about?: Pixel };

/** The same turn, the short way round. */
function shortest(turn: number): number {
  return turn - 2 * Math.PI * Math.round(turn / (2 * Math.PI));
}

/** Moves the target by pixels: to the right, down, and toward the viewer. */
export function shifted(camera: Camera, by: Vec3): Camera {
  const { right, down, toward } = projectionOf(camera, { width: 0, height: 0 });
  const on = (axis: number): number =>
    camera.target[axis] + (by[0] * right[axis] + by[1] * down[axis] + by[2] * toward[axis]) / camera.scale;
  return { ...camera, target: [on(0), on(1), on(2)] };
}

export function afterMove(camera: Camera, move: Move, { width, height }: Viewport): Camera {
  if ('pan' in move) return shifted(camera, [-move.pan[0], -move.pan[1], 0]);
  if ('turn' in move) {
    const pitch = clamp(camera.pitch + move.turn[1] * RADIANS_PER_PIXEL, LOWEST_PITCH, Math.PI / 2);
    return { ...camera, yaw: camera.yaw - move.turn[0] * RADIANS_PER_PIXEL, pitch };
  }
  // What is under the fingers stays under them.
  const scale = clamp(camera.scale * move.zoom, SCALES.least, SCALES.most);
  const about = move.about ?? [width / 2, height / 2];
  const gain = scale / camera.scale - 1;
  return shifted({ ...camera, scale }, [(about[0] - width / 2) * gain, (about[1] - height / 2) * gain, 0]);
}

/** A step of the glide from one camera to another, which ends exactly on the second. */
export function cameraBetween(from: Camera, to: Camera, share: number): Camera {
  if (share >= 1 || from === to) return to;
  return {
    yaw: from.yaw + shortest(to.yaw - from.yaw) * share,
    pitch: mix(from.pitch, to.pitch, share),
    target: pointBetween(from.target, to.target, share),
    scale: 1 / mix(1 / from.scale, 1 / to.scale, Math.max(share, 0)),
  };
}

/** Frames the points, with room for their labels, above whatever covers the bottom `coveredPx` of the picture. */
export function framing(points: readonly Vec3[], angle: ViewAngle, viewport: Viewport, coveredPx: number): Camera {
  const uncovered = Math.max(viewport.height - coveredPx, viewport.height / 3);
  // A picture with height to spare keeps the subject out from under the axis marker.
  const headroom = clamp(uncovered - viewport.width, 0, MOST_HEADROOM_PX);
  const open = { width: viewport.width, height: uncovered - headroom };
  const margin = clamp(Math.min(open.width, open.height) * 0.12 - 14, 14, 80);
  const camera = fitCamera(points, angle, open, margin);
  const scale = Math.min(camera.scale, MOST_CLOSE_UP * fitCamera(points, QUICK_VIEWS.Corner, open, margin).scale);
  return shifted({ ...camera, scale }, [0, (viewport.height - uncovered - headroom) / 2, 0]);
}

export function isAtView({ yaw, pitch }: ViewAngle, view: QuickView): boolean {
  return Math.abs(shortest(yaw - QUICK_VIEWS[view].yaw)) + Math.abs(pitch - QUICK_VIEWS[view].pitch) < 1e-6;
}
