import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, type ReactNode } from 'react';

import { ROOM_SIDE_LABELS } from '@/core/model/labels';
import type { Project } from '@/core/model/project';
import type { Failure } from '@/core/model/route';
import type { RoomSide } from '@/core/model/site';
import { sceneOf } from '@/core/project/sceneOf';
import { removeRoomSide } from '@/core/project/siteEdits';
import { cutBlockerOf, type CutBlocker } from '@/core/project/standing';
import type { RouteProps } from '@/features/projects/withProject';
import { obstaclePath, projectPath, routePath } from '@/features/shell/paths';
import type { Action } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { useSolve } from './useSolve';

/** Says why a route has failed or can't be cut from, and offers what mends it. */
export function StandingNotice({ project, route }: RouteProps): ReactNode {
  const { solve, solveAfter, progressDialog } = useSolve(project);
  const blocker = useMemo(() => cutBlockerOf(project, route), [project, route]);

  const solveWithout = (side: RoomSide): Promise<void> => solveAfter((current) => removeRoomSide(current, side), route);

  const mend: Action = sceneOf(project, route)
    ? {
        label: route.status === 'CONVERTED' ? 'Unlock and re-solve' : 'Re-solve',
        icon: RefreshCw,
        onPress: () => solve([route]),
      }
    : { label: 'Finish the route', onPress: () => router.dismissTo(routePath(project.id, route.id)) };

  return (
    <>
      {route.failure && (
        <Notice
          mood="danger"
          title="No route found"
          message={route.failure.reason}
          actions={fixesFor(route.failure, project, solveWithout)}
        />
      )}
      {blocker && blocker.kind !== 'UNSOLVED' && (
        <Notice mood="warning" title="Re-solve before you cut" message={causeOf(blocker)} actions={[mend]} />
      )}
      {progressDialog}
    </>
  );
}

function causeOf(blocker: Exclude<CutBlocker, { kind: 'UNSOLVED' }>): string {
  switch (blocker.kind) {
    case 'STALE':
      return 'The route or the site has changed since the last solve.';
    case 'DIMENSIONS_CHANGED':
      return 'The fitting dimensions have changed since this route was converted.';
    case 'ROOM_CHANGED':
      return 'A side of the room now runs into this pipe.';
    case 'OBSTACLE_HIT':
      return `“${blocker.obstacle.name}” now runs into this pipe.`;
  }
}

function fixesFor(
  { obstacleId, roomSide }: Failure,
  project: Project,
  solveWithout: (side: RoomSide) => Promise<void>,
): Action[] {
  const link = (label: string, path: string): Action => ({ label, onPress: () => router.navigate(path) });
  if (roomSide) {
    const label = `Remove the ${ROOM_SIDE_LABELS[roomSide].toLowerCase()} and solve`;
    return [{ label, onPress: () => solveWithout(roomSide) }, link('Edit the room', projectPath(project.id, 'room'))];
  }
  const obstacle = project.obstacles.find(({ id }) => id === obstacleId);
  if (!obstacle) return [];
  if (obstacle.sourceRouteId) return [link('Plan together', projectPath(project.id, 'plan'))];
  return [link(`Edit “${obstacle.name}”`, obstaclePath(project.id, obstacle.id))];
}
