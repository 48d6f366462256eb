import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { pipeTypeLabel } from '@/core/model/labels';
import { cutBlockerOf } from '@/core/project/standing';
import { DISCLAIMER } from '@/core/takeoff/text';
import { ExportButton } from '@/features/exports/ExportButton';
import type { RouteProps } from '@/features/projects/withProject';
import { RouteNotices } from '@/features/routes/RouteNotices';
import { StatusBadge } from '@/features/routes/StatusBadge';
import { routePath } from '@/features/shell/paths';
import { useSelectedSegment } from '@/features/viewer/selection';
import { SitePreview } from '@/features/viewer/SitePreview';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { RouteCuts } from './RouteCuts';
import { useCutGate } from './useCutGate';

export function ReviewScreen({ project, route }: RouteProps): ReactNode {
  const [selected, select] = useSelectedSegment(route);
  const scroller = useRef<ScrollView>(null);
  const gate = useCutGate(project);
  const blocker = useMemo(() => cutBlockerOf(project, route), [project, route]);
  const { material, size } = route;
  const openChecklist = (): Promise<void> =>
    gate.guard([route], () => router.push(routePath(project.id, route.id, 'checklist')));

  return (
    <Screen
      title="Review"
      subtitle={route.name}
      parent={routePath(project.id, route.id, 'view')}
      scrollRef={scroller}
      picture={<SitePreview project={project} routeId={route.id} selectedSegment={selected} onSelectSegment={select} />}
      footer={
        <>
          <ExportButton grow project={project} route={route} />
          <Button grow variant="primary" icon={ListChecks} label="Cut checklist" onPress={openChecklist} />
        </>
      }
    >
      <Row spread wrap>
        {size && <Text variant="heading">{pipeTypeLabel({ material, size })}</Text>}
        <StatusBadge status={route.status} />
      </Row>
      <RouteNotices project={project} route={route} />
      {!blocker && <RouteCuts project={project} route={route} scroller={scroller} />}
      {blocker?.kind === 'UNSOLVED' && (
        <EmptyState title="No cuts yet" message="The cuts, fittings and cost show here once the route is solved.">
          <Button label="Edit the route" onPress={() => router.dismissTo(routePath(project.id, route.id))} />
        </EmptyState>
      )}
      {blocker && blocker.kind !== 'UNSOLVED' && (
        <EmptyState
          title="Cuts held back"
          message="The last ones may no longer be right. New ones show here after a re-solve."
        />
      )}
      <Notice message={DISCLAIMER} />
      {gate.dialog}
    </Screen>
  );
}
