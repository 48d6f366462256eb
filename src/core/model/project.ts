import * as v from 'valibot';

import { countLabel } from './labels';
import { MAX_OBSTACLES, MAX_ROUTES } from './limits';
import { CustomFittingSchema } from './pipe';
import { CurrencySchema, PriceEntrySchema } from './price';
import { IdSchema, NameSchema, TimestampSchema } from './primitives';
import { RouteSchema } from './route';
import { ObstacleSchema, RoomSchema } from './site';

export const ProjectSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
  currency: CurrencySchema,
  room: RoomSchema,
  routes: v.pipe(
    v.array(RouteSchema),
    v.maxLength(MAX_ROUTES, `A project holds at most ${countLabel(MAX_ROUTES, 'route')}.`),
  ),
  obstacles: v.pipe(
    v.array(ObstacleSchema),
    v.maxLength(MAX_OBSTACLES, `A project holds at most ${countLabel(MAX_OBSTACLES, 'obstacle')}.`),
  ),
  prices: v.array(PriceEntrySchema),
  customFittings: v.array(CustomFittingSchema),
});

/** A whole job. It is never changed in place: an edit returns a new project that shares its unchanged parts. */
export type Project = v.InferOutput<typeof ProjectSchema>;

/** One user action. It throws, with a message for the user, where the action is not allowed. */
export type ProjectEdit = (project: Project) => Project;
