import type { Project } from '../model/project';
import type { Route } from '../model/route';
import { CROWD } from './frame/blocks';
import { pipeworkOf } from './model/pipework';
import type { Scenery, SiteModel, Subject } from './model/types';
import type { Pixel } from './paths';
import { blocksNear, segmentsNear } from './picking';
import type { Projection } from './projection';

const MOST_ROUTES_IN_FULL = 10;
const NAMED_IN_A_CROWD = 10;

/**
 * The ids of the routes to draw with their fittings, and of the obstacles to name: the subject, and whatever is nearest
 * to the middle of the picture. So a frame's cost is bounded, and any part of a large site fills in once it is looked at.
 */
export function featuredIds(
  project: Project,
  model: SiteModel,
  { routeId }: Subject,
  projection: Projection,
): string[] {
  const middle: Pixel = [projection.width / 2, projection.height / 2];
  const routeIds = new Set([
    ...(routeId ? [routeId] : []),
    ...segmentsNear(model.lines, middle, projection).map((hit) => hit.routeId),
    ...project.routes.map(({ id }) => id),
  ]);
  const blocks = [
    ...model.blocks.filter(({ tint }) => tint === 'stressed' || tint === 'fault'),
    ...blocksNear(model.blocks, middle, projection).slice(0, model.blocks.length > CROWD ? NAMED_IN_A_CROWD : CROWD),
  ];
  return [...[...routeIds].slice(0, MOST_ROUTES_IN_FULL), ...blocks.map(({ obstacleId }) => obstacleId)].sort();
}

export function plumbingOf(
  project: Project,
  model: SiteModel,
  inFull: readonly Route[],
  routeId: string | undefined,
): Pick<Scenery, 'pipework' | 'plainLines'> {
  // A stale route whose size was cleared has a path but no fittings.
  const fitted = new Set(inFull.flatMap(({ id, size }) => (size ? [id] : [])));
  return {
    pipework: inFull.map((route) => pipeworkOf(project, route, route.id === routeId)),
    plainLines: model.lines.filter((line) => !fitted.has(line.routeId)),
  };
}
