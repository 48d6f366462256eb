import * as v from 'valibot';

import { FACES } from '../geometry/face';
import {
  MAX_CLEARANCE_IN,
  MAX_END_STRAIGHT_IN,
  MAX_INLINE_FITTINGS,
  MAX_LAYING_LENGTH_IN,
  MAX_PASS_THROUGH_POINTS,
} from './limits';
import { MATERIALS, PipeDimensionsSchema, PipeTypeSchema, SIZES } from './pipe';
import {
  DerivedPointSchema,
  IdSchema,
  MeasuredPointSchema,
  NameSchema,
  numberBetween,
  POINT_SOURCES,
  PointSchema,
  TimestampSchema,
} from './primitives';
import { ROOM_SIDES } from './site';

export const ROLES = ['start', 'end'] as const;
export type Role = (typeof ROLES)[number];

/** Describes the new run's end. Male slides into an existing hub; female slips over an existing pipe. */
export const CONNECTIONS = ['MALE', 'FEMALE'] as const;
export type Connection = (typeof CONNECTIONS)[number];

export const ELBOW_MODES = ['90', '90_45'] as const;
export type ElbowMode = (typeof ELBOW_MODES)[number];

export const FORCE_ALIGNS = ['NONE', 'X', 'Y', 'Z'] as const;
export type ForceAlign = (typeof FORCE_ALIGNS)[number];

export const GRID_STEPS_IN = [0.5, 1, 2, 6] as const;

const ROUTE_STATUSES = ['DRAFT', 'SOLVED', 'FAILED', 'STALE', 'CONVERTED'] as const;
export type RouteStatus = (typeof ROUTE_STATUSES)[number];

export const INLINE_KINDS = ['VALVE', 'UNION'] as const;
export const HUB_KINDS = ['COUPLING', 'ADAPTER', 'UNION', 'VALVE'] as const;
export const FITTING_KINDS = ['ELBOW90', 'ELBOW45', ...HUB_KINDS] as const;
export type FittingKind = (typeof FITTING_KINDS)[number];

/** The distance between the two pipe ends inside a straight fitting. */
const LayingLengthSchema = numberBetween(0, MAX_LAYING_LENGTH_IN);

const HubSchema = v.object({ kind: v.picklist(HUB_KINDS), layingLengthIn: LayingLengthSchema });
export type Hub = v.InferOutput<typeof HubSchema>;

const RouteNodeSchema = v.pipe(
  v.object({
    id: IdSchema,
    point: v.nullable(PointSchema),
    source: v.picklist(POINT_SOURCES),
    face: v.nullable(v.picklist(FACES)),
    conn: v.nullable(v.picklist(CONNECTIONS)),
    /** Straight pipe wanted from this end, or from the bottom of its hub's socket, to the first elbow's face. */
    straightIn: numberBetween(0, MAX_END_STRAIGHT_IN),
    hub: v.nullable(HubSchema),
  }),
  v.check(({ conn, hub }) => hub === null || conn === 'FEMALE', 'Only a female end has a hub.'),
);
export type RouteNode = v.InferOutput<typeof RouteNodeSchema>;

const PassThroughPointSchema = v.object({ id: IdSchema, ...MeasuredPointSchema.entries });

const InlineFittingSchema = v.object({
  id: IdSchema,
  kind: v.picklist(INLINE_KINDS),
  layingLengthIn: LayingLengthSchema,
  /** The fitting's center lies `distanceIn` along the run's center line from this end. */
  from: v.picklist(ROLES),
  distanceIn: v.pipe(v.number(), v.finite(), v.minValue(0)),
});
export type InlineFitting = v.InferOutput<typeof InlineFittingSchema>;

const SolutionSchema = v.object({
  solvedAt: TimestampSchema,
  /** Start, the center of each elbow, then End. */
  corners: v.pipe(v.array(DerivedPointSchema), v.minLength(2)),
  /** The fitting dimensions that this solve used. */
  dimensions: PipeDimensionsSchema,
});
export type Solution = v.InferOutput<typeof SolutionSchema>;

const FailureSchema = v.object({
  reason: v.string(),
  /** What holds or blocks an end, where that is known. */
  obstacleId: v.nullable(v.string()),
  roomSide: v.nullable(v.picklist(ROOM_SIDES)),
});
export type Failure = v.InferOutput<typeof FailureSchema>;

const RouteSettingsSchema = v.object({
  material: v.picklist(MATERIALS),
  size: v.nullable(v.picklist(SIZES)),
  elbowMode: v.picklist(ELBOW_MODES),
  forceAlign: v.picklist(FORCE_ALIGNS),
  clearanceIn: numberBetween(0, MAX_CLEARANCE_IN),
  gridStepIn: v.picklist(GRID_STEPS_IN),
  /** Has an effect only in 90 + 45 mode. */
  rollingOffsets: v.boolean(),
  fewestElbows: v.boolean(),
  neverRise: v.boolean(),
});
export type RouteSettings = v.InferOutput<typeof RouteSettingsSchema>;

export const RouteSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  ...RouteSettingsSchema.entries,
  start: RouteNodeSchema,
  end: RouteNodeSchema,
  passThrough: v.pipe(v.array(PassThroughPointSchema), v.maxLength(MAX_PASS_THROUGH_POINTS)),
  inlineFittings: v.pipe(v.array(InlineFittingSchema), v.maxLength(MAX_INLINE_FITTINGS)),
  /** The pipe that the laying lengths were entered for, from a change of pipe until they have been checked. */
  layingLengthsFor: v.nullable(PipeTypeSchema),
  status: v.picklist(ROUTE_STATUSES),
  /** Present while the route is solved, stale or converted. */
  solution: v.nullable(SolutionSchema),
  /** Present while the route is failed. */
  failure: v.nullable(FailureSchema),
  /** The pieces ticked off at the saw. They count only while `cutsKey` still describes the route's cuts. */
  checklist: v.nullable(v.object({ cutsKey: v.string(), tickedTags: v.array(v.string()) })),
});
export type Route = v.InferOutput<typeof RouteSchema>;
