import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { pipeTypeLabel } from '@/core/model/labels';
import type { Route } from '@/core/model/route';
import { routePath } from '@/features/shell/paths';
import { RunsThumbnail } from '@/features/viewer/RunsThumbnail';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { SPACE } from '@/ui/theme';

import { RouteMenu } from './RouteMenu';
import { HeldBackBadge, StatusBadge } from './StatusBadge';

interface Props {
  projectId: string;
  route: Route;
  hasClash: boolean;
  isHeldBack: boolean;
}

export const RouteRow = memo(function RouteRow({ projectId, route, hasClash, isHeldBack }: Props): ReactNode {
  const { material, solution, status } = route;
  return (
    <ListRow
      title={route.name}
      detail={pipeTypeLabel(route)}
      picture={
        <RunsThumbnail runs={solution ? [{ material, corners: solution.corners }] : []} isStale={status === 'STALE'} />
      }
      accessory={<RouteMenu projectId={projectId} route={route} />}
      onPress={() => router.navigate(routePath(projectId, route.id))}
    >
      <Row wrap gap="xs" style={{ marginTop: SPACE.xs }}>
        <StatusBadge status={status} />
        {hasClash && <Badge mood="danger" label="Clash" />}
        {isHeldBack && <HeldBackBadge />}
      </Row>
    </ListRow>
  );
});
