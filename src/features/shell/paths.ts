type ProjectPage = 'site' | 'room' | 'prices' | 'fittings' | 'materials' | 'plan';
export type RoutePage = 'view' | 'review' | 'checklist' | 'compare';

export function projectPath(projectId: string, page?: ProjectPage): string {
  return `/project/${projectId}${page ? `/${page}` : ''}`;
}

/** With no page, this is the route's editor. */
export function routePath(projectId: string, routeId: string, page?: RoutePage): string {
  return `/project/${projectId}/route/${routeId}${page ? `/${page}` : ''}`;
}

export const NEW_OBSTACLE = 'new';

export function obstaclePath(projectId: string, obstacleId: string): string {
  return `/project/${projectId}/obstacle/${obstacleId}`;
}
