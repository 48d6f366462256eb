import type { Face } from '../geometry/face';
import type { Material } from './pipe';
import type { ElbowMode, FittingKind, Role, Route, RouteStatus } from './route';
import type { ObstacleKind, RoomSide } from './site';

// The trade's words for the model's enums, shared by the screens and the exports.

export const MATERIAL_LABELS: Record<Material, string> = {
  PVC: 'PVC',
  CU_SOLDER: 'Copper Solder',
  CU_PRESS: 'Copper Press',
  CU_COMP: 'Copper Compression',
};

export const ELBOW_MODE_LABELS: Record<ElbowMode, string> = { '90': '90 only', '90_45': '90 + 45' };

export const ROLE_LABELS: Record<Role, string> = { start: 'Start', end: 'End' };

export const STATUS_LABELS: Record<RouteStatus, string> = {
  DRAFT: 'Draft',
  SOLVED: 'Solved',
  FAILED: 'Failed',
  STALE: 'Needs re-solve',
  CONVERTED: 'Converted',
};

export const FITTING_LABELS: Record<FittingKind, string> = {
  ELBOW90: '90° elbow',
  ELBOW45: '45° elbow',
  COUPLING: 'Coupling',
  ADAPTER: 'Adapter',
  UNION: 'Union',
  VALVE: 'Valve',
};

export const OBSTACLE_KIND_LABELS: Record<ObstacleKind, string> = {
  WALL: 'Wall',
  COLUMN: 'Column',
  EQUIPMENT: 'Equipment',
  PIPE: 'Pipe',
  ROUTE: 'Route',
};

export const ROOM_SIDE_LABELS: Record<RoomSide, string> = {
  minZ: 'Floor',
  maxZ: 'Ceiling',
  minX: 'West wall',
  maxX: 'East wall',
  minY: 'South wall',
  maxY: 'North wall',
};

export const FACE_WORDS: Record<Face, string> = {
  '+X': 'east',
  '-X': 'west',
  '+Y': 'north',
  '-Y': 'south',
  '+Z': 'up',
  '-Z': 'down',
};

/** `−X`, with a true minus sign. */
export function faceLabel(face: Face): string {
  return face.replace('-', '−');
}

/** `2" PVC`. A nominal size is a name, so it stays in inches whatever the length setting. */
export function pipeTypeLabel({ material, size }: Pick<Route, 'material' | 'size'>): string {
  return size ? `${size}" ${MATERIAL_LABELS[material]}` : `${MATERIAL_LABELS[material]}, no size yet`;
}

/** `1 route`, `1,500 routes`. */
export function countLabel(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
