import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue, type ReactNode } from 'react';

import type { Project } from '@/core/model/project';
import { newRoute } from '@/core/project/create';
import { withRoute } from '@/core/project/routeEdits';
import { ExportButton } from '@/features/exports/ExportButton';
import { ProjectCost } from '@/features/prices/ProjectCost';
import { UnitPrices } from '@/features/prices/UnitPrices';
import { RoutesSection } from '@/features/routes/RoutesSection';
import { routePath } from '@/features/shell/paths';
import { useDevices } from '@/features/shell/services';
import { SiteSection } from '@/features/site/SiteSection';
import { SitePreview } from '@/features/viewer/SitePreview';
import { openTarget } from '@/features/viewer/SiteScreen';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { ProjectMenu } from './ProjectMenu';
import { useEditProject } from './useEditProject';
import type { ProjectProps } from './withProject';

export function ProjectScreen({ project }: ProjectProps): ReactNode {
  const { newId } = useDevices();
  const editProject = useEditProject(project);
  const deferred = useDeferredValue<Project | null>(project, null);
  const isBare = project.routes.length === 0 && project.obstacles.length === 0;

  async function addRoute(): Promise<void> {
    const route = newRoute(project, newId);
    if (await editProject((current) => withRoute(current, route))) router.navigate(routePath(project.id, route.id));
  }

  return (
    <Screen
      title={project.name}
      parent="/"
      actions={<ProjectMenu project={project} onDeleted={() => router.dismissTo('/')} />}
      picture={<SitePreview project={project} onOpen={(target) => openTarget(project.id, target)} />}
      pictureHeight={isBare ? 0 : undefined}
      footer={
        <>
          {project.routes.some(({ solution }) => solution) && <ExportButton grow project={project} />}
          <Button grow variant="primary" label="Add route" icon={Plus} onPress={addRoute} />
        </>
      }
    >
      <RoutesSection project={project} />
      {deferred && <LowerSections project={deferred} />}
    </Screen>
  );
}

/** These follow a frame behind the routes, so that a large project opens at once. */
const LowerSections = memo(function LowerSections({ project }: ProjectProps): ReactNode {
  return (
    <>
      <SiteSection project={project} />
      <ProjectCost project={project} />
      <UnitPrices project={project} />
    </>
  );
});
