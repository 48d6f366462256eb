import type { Box } from '../geometry/box';
import type { Face } from '../geometry/face';
import type { Vec3 } from '../geometry/vector';
import type { PipeDimensions } from '../model/pipe';
import type { Connection, ElbowMode, Failure, ForceAlign } from '../model/route';
import type { Opening, Room } from '../model/site';

export interface SceneEnd {
  readonly point: Vec3;
  readonly face: Face;
  readonly conn: Connection;
  /** Bare straight pipe wanted at this end, between any hub and the first elbow's face. */
  readonly straightIn: number;
  /** The laying length of a female end's named hub, or null where it names none. */
  readonly hubLayingIn: number | null;
}

export interface SceneObstacle {
  readonly id: string;
  readonly name: string;
  readonly box: Box;
  readonly openings: readonly Pick<Opening, 'through' | 'box' | 'isRound'>[];
  /** The run that this box is a part of. */
  readonly sourceRouteId?: string | null;
  /** The clearance that the obstacle asks for itself. It applies where it is more than the route's. */
  readonly clearanceIn?: number;
}

/** Everything that decides a route's path. Equal scenes give equal routes. */
export interface Scene {
  readonly pipe: Omit<PipeDimensions, 'couplingGapIn'>;
  readonly start: SceneEnd;
  readonly end: SceneEnd;
  readonly elbowMode: ElbowMode;
  readonly forceAlign: ForceAlign;
  readonly clearanceIn: number;
  readonly gridStepIn: number;
  readonly rollingOffsets: boolean;
  readonly fewestElbows: boolean;
  readonly neverRise: boolean;
  readonly passThrough: readonly Vec3[];
  readonly room: Room;
  readonly obstacles: readonly SceneObstacle[];
}

/** `corners` holds Start, the center of each elbow, then End. */
export type SolveResult = { status: 'SOLVED'; corners: Vec3[] } | { status: 'FAILED'; failure: Failure };
