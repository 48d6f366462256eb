import type { Box } from '../../geometry/box';
import type { Segment } from '../../geometry/segment';
import type { Axis, Vec3 } from '../../geometry/vector';
import type { Material } from '../../model/pipe';
import type { Role } from '../../model/route';
import type { LengthUnit } from '../../model/settings';
import type { ObstacleKind } from '../../model/site';

// A model is plain data, made once for an edit. On a phone it is copied to the UI thread, which draws each frame from it.

/** What a picture frames and stresses. With nothing named, that is the whole site. */
export interface Subject {
  readonly routeId?: string;
  readonly obstacleId?: string;
  /** A point that is being measured. */
  readonly marker?: { readonly point: Vec3; readonly label: string } | null;
}

export type Finish = Material | 'brass' | 'handle' | 'existing' | 'stale' | 'selected';

export interface Ring {
  readonly center: Vec3;
  readonly axis: Vec3;
  readonly radius: number;
}

/** The convex skin over a row of rings: a length of pipe, a socket, the bend of an elbow, the ball of a valve. */
export interface Solid {
  readonly finish: Finish;
  readonly rings: readonly Ring[];
  /** Set on pipe, as against fittings. */
  readonly segmentIndex?: number;
  /** It begins where the solid before it ends. */
  readonly isJoined?: boolean;
}

/** One route's solids at several levels of detail, finest first. */
export interface Pipework {
  readonly radius: number;
  readonly isSubject: boolean;
  readonly tiers: readonly { readonly fromScale: number; readonly solids: readonly Solid[] }[];
}

export interface CenterLine {
  readonly routeId: string;
  readonly finish: Finish;
  readonly radius: number;
  readonly corners: readonly Vec3[];
}

export type Tint = ObstacleKind | 'stressed' | 'fault';

/** What openings leave of an obstacle. */
export interface Carving {
  readonly pieces: readonly Box[];
  readonly edges: readonly Segment[];
  /** The flat boxes in which two pieces touch. */
  readonly seams: readonly Box[];
  /** The mouths of drilled holes. */
  readonly bores: readonly Ring[];
}

export interface Block {
  readonly obstacleId: string;
  readonly tint: Tint;
  readonly box: Box;
  readonly carving: Carving | null;
}

export interface RoomModel {
  /** Where a side is open, this stops a little past the site. */
  readonly box: Box;
  readonly sides: readonly { readonly axis: Axis; readonly end: keyof Box; readonly isFault: boolean }[];
}

export interface EndMark {
  readonly role: Role;
  readonly point: Vec3;
  readonly normal: Vec3 | null;
  /** The far end of the existing pipe that is drawn behind it. */
  readonly behind: Vec3;
  readonly radius: number;
}

export interface SiteModel {
  /** Fit keeps these in view. */
  readonly framed: readonly Vec3[];
  readonly room: RoomModel;
  readonly blocks: readonly Block[];
  readonly lines: readonly CenterLine[];
  readonly subjectLine: CenterLine | null;
  /** The runs that the subject must keep clear of. */
  readonly convertedLines: readonly CenterLine[];
  /** The converted run that made the subject fail. */
  readonly faultLine: CenterLine | null;
  /** How far from an obstacle the center line must stay. */
  readonly shellIn: number;
  readonly ends: readonly EndMark[];
  readonly passThrough: readonly Vec3[];
  readonly rollingBoxes: readonly Box[];
  readonly clashes: readonly Vec3[];
  readonly marker: Vec3 | null;
}

/** All that a frame shows, from whatever side. */
export interface Scenery {
  readonly model: SiteModel;
  /** The routes that are drawn in full. */
  readonly pipework: readonly Pipework[];
  /** The rest of them. */
  readonly plainLines: readonly CenterLine[];
  readonly selectedSegment: number | null;
  readonly hasShells: boolean;
  readonly unit: LengthUnit;
}

export interface Label {
  readonly key: string;
  readonly kind: 'end' | 'marker' | 'alarm' | 'length' | 'selected' | 'route' | 'name';
  readonly text: string;
  /** It stands beside this stretch, or beside the point where both ends are one. */
  readonly anchor: Segment;
  /** The radius of what it must stand clear of. With null it may sit on its anchor. */
  readonly radius: number | null;
  /** The side to try first. */
  readonly lean?: Vec3;
  /** It is left out while this many inches are too few pixels to point at. */
  readonly extentIn?: number;
  readonly target?: Target;
}

/** What a tap can land on. */
export type Target = { readonly routeId: string; readonly segmentIndex?: number } | { readonly obstacleId: string };
