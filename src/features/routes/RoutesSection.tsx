import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';

import { countLabel } from '@/core/model/labels';
import { clashesOf } from '@/core/project/standing';
import { isHeldBack } from '@/core/takeoff/refusal';
import type { ProjectProps } from '@/features/projects/withProject';
import { projectPath } from '@/features/shell/paths';
import { LongList } from '@/ui/LongList';
import { Notice } from '@/ui/Notice';
import { Panel } from '@/ui/Panel';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';

import { RouteRow } from './RouteRow';
import { useSolve } from './useSolve';

export function RoutesSection({ project }: ProjectProps): ReactNode {
  const { routes } = project;
  const clashingIds = new Set(clashesOf(project).flatMap(({ routeIds }) => routeIds));
  const planTogether = {
    label: 'Plan together',
    icon: Waypoints,
    onPress: () => router.navigate(projectPath(project.id, 'plan')),
  };
  return (
    <Section title="Routes" action={routes.length > 1 ? planTogether : undefined}>
      <ResolveAllPrompt project={project} />
      {routes.length === 0 ? (
        <Panel>
          <Text tone="muted">No routes yet. Add one, and enter its two ends.</Text>
        </Panel>
      ) : (
        <LongList
          items={routes}
          searchLabel="Find a route"
          renderItem={(route) => (
            <RouteRow
              projectId={project.id}
              route={route}
              hasClash={clashingIds.has(route.id)}
              isHeldBack={isHeldBack(project, route)}
            />
          )}
        />
      )}
    </Section>
  );
}

function ResolveAllPrompt({ project }: ProjectProps): ReactNode {
  const { solve, progressDialog } = useSolve(project);
  const showToast = useToast();
  const stale = project.routes.filter(({ status }) => status === 'STALE');

  async function resolveAll(): Promise<void> {
    const unfinished = (await solve(stale))?.routes.find(({ status }) => status === 'STALE');
    if (unfinished)
      showToast({ message: `“${unfinished.name}” is missing something. Open it to finish it.`, isError: true });
  }

  if (stale.length === 0) return null;
  return (
    <>
      <Notice
        mood="warning"
        title={`${countLabel(stale.length, 'route is', 'routes are')} out of date`}
        message="Something has changed since the last solve. Re-solve before you cut."
        actions={[{ label: 'Re-solve all', icon: RefreshCw, onPress: resolveAll }]}
      />
      {progressDialog}
    </>
  );
}
