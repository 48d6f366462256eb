import { pipeTypeLabel } from '../model/labels';
import type { Project } from '../model/project';
import type { Route } from '../model/route';
import type { LengthUnit } from '../model/settings';
import { cutRefusalOf } from '../takeoff/refusal';
import { takeoffOf } from '../takeoff/routeTakeoff';

/** One route, or else the whole project. */
export interface ExportRequest {
  project: Project;
  route?: Route;
  unit: LengthUnit;
}

/** What an export holds. */
export interface Job extends ExportRequest {
  routes: Route[];
  /** A sentence for each route that is left out, with the reason. */
  omissions: string[];
}

function estimateRefusalOf(project: Project, route: Route): string | null {
  const takeoff = takeoffOf(project, route);
  return takeoff?.isEstimate
    ? `“${route.name}” rests on estimated dimensions for ${pipeTypeLabel(takeoff.type)}. Confirm them in My fittings.`
    : null;
}

/** Every export starts here. It throws where no route may be cut from. */
export function jobOf(request: ExportRequest): Job {
  const { project, route, unit } = request;
  const asked = route ? [route] : project.routes;
  const refusals = asked.map((each) => cutRefusalOf(project, each, unit) ?? estimateRefusalOf(project, each));
  const routes = asked.filter((_, index) => !refusals[index]);
  if (routes.length === 0) throw new Error(refusals[0] ?? 'This project has no routes yet.');
  return { ...request, routes, omissions: refusals.filter((refusal) => refusal !== null) };
}

export function namesOf({ project, route }: ExportRequest): string[] {
  return route ? [project.name, route.name] : [project.name];
}

/** `R2`, by the route's place in the project. Two routes may share a name, but never this. */
export function routeMark({ project }: Job, route: Route): string {
  return `R${project.routes.findIndex(({ id }) => id === route.id) + 1}`;
}

/** A piece's tag, led by its route's mark where the export is of the whole project. */
export function fullTag(job: Job, route: Route, tag: string): string {
  return job.route ? tag : `${routeMark(job, route)}-${tag}`;
}
