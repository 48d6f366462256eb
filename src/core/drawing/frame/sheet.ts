'worklet';

import type { AxisName } from '../../geometry/vector';
import type { Role } from '../../model/route';
import type { Finish, Tint } from '../model/types';

/** Things that cover each other are drawn into depth slots, numbered from the front. */
type Slot = number;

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
  | `${Tint | `${Tint}-pieces` | 'litFaces' | 'shadedFaces'}-${Slot}`
  | 'bores'
  | 'rollingBoxes'
  | 'faultGlow'
  | `plain-${Finish}`
  | `${Finish | 'shade' | 'shine' | 'veil'}-${Slot}`
  | 'arrows'
  | Role
  | 'passThrough'
  | 'clashes'
  | 'marker'
  | 'origin'
  | 'compass'
  | `axis-${AxisName}`;

/** One frame: the path data of each layer that has any. */
export type Sheet = Partial<Record<Layer, string>>;

export function draw(sheet: Sheet, layer: Layer, path: string): void {
  sheet[layer] = (sheet[layer] ?? '') + path;
}
