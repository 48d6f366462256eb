import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Target } from '@/core/drawing/model/types';
import type { ProjectProps } from '@/features/projects/withProject';
import { obstaclePath, projectPath, routePath } from '@/features/shell/paths';
import { Badge } from '@/ui/Badge';
import { Screen } from '@/ui/Screen';

import { Viewer } from './Viewer';

export function openTarget(projectId: string, target: Target): void {
  router.navigate(
    'routeId' in target ? routePath(projectId, target.routeId) : obstaclePath(projectId, target.obstacleId),
  );
}

export function SiteScreen({ project }: ProjectProps): ReactNode {
  const isBare = project.routes.length + project.obstacles.length === 0;
  const hint = isBare ? 'Nothing here yet' : 'Tap anything to open it';
  return (
    <Screen isCanvas title="Site" subtitle={project.name} parent={projectPath(project.id)}>
      <Viewer
        project={project}
        badge={<Badge mood="info" label={hint} />}
        onOpen={(target) => openTarget(project.id, target)}
      />
    </Screen>
  );
}
