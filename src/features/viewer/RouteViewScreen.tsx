import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { RouteProps } from '@/features/projects/withProject';
import { routePath } from '@/features/shell/paths';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { SitePreview } from './SitePreview';

export function RouteViewScreen({ project, route }: RouteProps): ReactNode {
  const review = (): void => router.push(routePath(project.id, route.id, 'review'));
  return (
    <Screen
      isCanvas
      title="3D View"
      subtitle={route.name}
      parent={routePath(project.id, route.id)}
      footer={<Button grow variant="primary" label="Review" onPress={review} />}
    >
      <SitePreview project={project} routeId={route.id} />
    </Screen>
  );
}
