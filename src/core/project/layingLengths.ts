import { isSamePipeType } from '../model/pipe';
import type { Hub, Route } from '../model/route';

/** The hubs, valves and unions, whose laying lengths the user entered. */
export function enteredFittings({ start, inlineFittings, end }: Route): Hub[] {
  return [start.hub, ...inlineFittings, end.hub].filter((fitting) => fitting !== null);
}

/** A laying length belongs to one material and size, so a change of pipe is noted until the user has checked them. */
export function withPipeChangeNoted(before: Route, after: Route): Route {
  const { material, size } = before;
  const measuredFor = after.layingLengthsFor ?? (size && { material, size });
  const needsCheck = measuredFor && !isSamePipeType(measuredFor, after) && enteredFittings(after).length > 0;
  return { ...after, layingLengthsFor: needsCheck ? measuredFor : null };
}
