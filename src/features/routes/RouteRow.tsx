import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MATERIAL_LABELS, pipeTypeLabel } from '@/core/model/labels';
import type { Route } from '@/core/model/route';
import type { RouteProps } from '@/features/projects/withProject';
import { routePath } from '@/features/shell/paths';
import { RunsThumbnail } from '@/features/viewer/RunsThumbnail';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { SPACE } from '@/ui/theme';

import { RouteMenu } from './RouteMenu';
import { StatusBadge } from './StatusBadge';

export function pipeLabel({ material, size }: Route): string {
  return size ? pipeTypeLabel({ material, size }) : `${MATERIAL_LABELS[material]}, no size yet`;
}

export function RouteRow({ project, route, hasClash }: RouteProps & { hasClash: boolean }): ReactNode {
  const { material, solution, status } = route;
  return (
    <ListRow
      title={route.name}
      detail={pipeLabel(route)}
      picture={
        <RunsThumbnail runs={solution ? [{ material, corners: solution.corners }] : []} isStale={status === 'STALE'} />
      }
      accessory={<RouteMenu project={project} route={route} />}
      onPress={() => router.navigate(routePath(project.id, route.id))}
    >
      <Row wrap gap="xs" style={{ marginTop: SPACE.xs }}>
        <StatusBadge status={status} />
        {hasClash && <Badge mood="danger" label="Clash" />}
      </Row>
    </ListRow>
  );
}
