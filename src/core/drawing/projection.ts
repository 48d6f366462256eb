'worklet';

import { DEGREE } from '../geometry/angle';
import type { Vec3 } from '../geometry/vector';

/** Where the viewer stands, in radians. */
export interface ViewAngle {
  /** Zero is to the south, looking north, and a quarter turn is to the east. */
  readonly yaw: number;
  /** Zero is level, and a quarter turn is straight above. */
  readonly pitch: number;
}

/** An orthographic camera, so that a length looks the same wherever it lies. */
export interface Camera extends ViewAngle {
  /** The point at the middle of the picture. */
  readonly target: Vec3;
  /** Pixels to the inch. */
  readonly scale: number;
}

export interface Viewport {
  readonly width: number;
  readonly height: number;
}

/** A camera made ready to draw with. Its three directions are unit vectors of the site. */
export interface Projection extends Camera, Viewport {
  readonly right: Vec3;
  readonly down: Vec3;
  readonly toward: Vec3;
}

/** Pixels from the picture's top left corner, and toward the viewer. */
export type ViewPoint = readonly [x: number, y: number, nearness: number];

export const QUICK_VIEWS = {
  Front: { yaw: 0, pitch: 0 },
  Side: { yaw: 90 * DEGREE, pitch: 0 },
  Top: { yaw: 0, pitch: 90 * DEGREE },
  // Off the true isometric, in which a level 45 looks like a riser.
  Corner: { yaw: 32 * DEGREE, pitch: 27 * DEGREE },
} as const satisfies Record<string, ViewAngle>;

export type QuickView = keyof typeof QUICK_VIEWS;

export function projectionOf({ yaw, pitch, target, scale }: Camera, { width, height }: Viewport): Projection {
  const [sinYaw, cosYaw, sinPitch, cosPitch] = [Math.sin(yaw), Math.cos(yaw), Math.sin(pitch), Math.cos(pitch)];
  const right: Vec3 = [cosYaw, sinYaw, 0];
  const down: Vec3 = [sinYaw * sinPitch, -cosYaw * sinPitch, -cosPitch];
  const toward: Vec3 = [sinYaw * cosPitch, -cosYaw * cosPitch, sinPitch];
  return { yaw, pitch, target, scale, width, height, right, down, toward };
}

/** A direction of the site as the viewer sees it, with its length unchanged. */
export function projectDirection({ right, down, toward }: Projection, direction: Vec3): ViewPoint {
  const x = direction[0];
  const y = direction[1];
  const z = direction[2];
  return [
    x * right[0] + y * right[1],
    x * down[0] + y * down[1] + z * down[2],
    x * toward[0] + y * toward[1] + z * toward[2],
  ];
}

export function projectPoint(projection: Projection, point: Vec3): ViewPoint {
  const { target, scale, width, height } = projection;
  const seen = projectDirection(projection, [point[0] - target[0], point[1] - target[1], point[2] - target[2]]);
  return [width / 2 + seen[0] * scale, height / 2 + seen[1] * scale, seen[2] * scale];
}

/** The camera that centers the points, of which there must be at least one, and keeps `margin` pixels around them. */
export function fitCamera(points: readonly Vec3[], angle: ViewAngle, viewport: Viewport, margin: number): Camera {
  const { yaw, pitch } = angle;
  const projection = projectionOf({ yaw, pitch, target: [0, 0, 0], scale: 1 }, viewport);
  const seen = points.map((point) => projectDirection(projection, point));
  const [across, downward, deep] = [0, 1, 2].map((axis) => {
    const least = seen.reduce((value, point) => Math.min(value, point[axis]), Infinity);
    const most = seen.reduce((value, point) => Math.max(value, point[axis]), -Infinity);
    // A straight pipe seen end on has no extent at all.
    return { middle: (least + most) / 2, extentIn: Math.max(most - least, 1) };
  });
  const { right, down, toward } = projection;
  const middleOn = (axis: number): number =>
    across.middle * right[axis] + downward.middle * down[axis] + deep.middle * toward[axis];
  const roomIn = (side: number): number => Math.max(side - 2 * margin, side / 4);
  const scale = Math.min(roomIn(viewport.width) / across.extentIn, roomIn(viewport.height) / downward.extentIn);
  return { yaw, pitch, target: [middleOn(0), middleOn(1), middleOn(2)], scale };
}
