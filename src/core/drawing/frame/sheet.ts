'worklet';

import type { AxisName } from '../../geometry/vector';
import type { Role } from '../../model/route';
import type { Finish, Tint } from '../model/types';

/** Pipes are drawn into this many slots, far to near. Whatever lies deeper still shares the farthest. */
export const DEPTH_SLOTS = 9;

/** Each layer is one SVG path, whose paint never changes. */
export type Layer =
  | 'floor'
  | 'openGrid'
  | 'grid'
  | 'farSides'
  | 'nearSides'
  | 'faultSide'
  | 'shadows'
  | 'plumbLines'
  | 'shells'
  | 'pipeShells'
  | 'hiddenEdges'
  | `faces-${Tint}`
  | `edges-${Tint}`
  | 'litFaces'
  | 'shadedFaces'
  | 'bores'
  | 'rollingBoxes'
  | 'faultGlow'
  | `plain-${Finish}`
  | `${Finish | 'shade' | 'shine' | 'veil'}-${number}`
  | 'arrows'
  | Role
  | 'passThrough'
  | 'clashes'
  | 'marker'
  | `origin-${AxisName}`
  | 'compass'
  | `axis-${AxisName}`;

/** One frame: the path data of each layer that has any. */
export type Sheet = Partial<Record<Layer, string>>;

export function draw(sheet: Sheet, layer: Layer, path: string): void {
  sheet[layer] = (sheet[layer] ?? '') + path;
}
