import { useLocalSearchParams } from 'expo-router';
import { memo, type ComponentType, type ReactNode } from 'react';

import type { Project } from '@/core/model/project';
import type { Route } from '@/core/model/route';
import { MissingScreen } from '@/features/shell/MissingScreen';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { useProjectQuery } from './useProjectQuery';

export interface ProjectProps {
  project: Project;
}

export interface RouteProps extends ProjectProps {
  route: Route;
}

/** Hands a screen the project that its address names. */
export function withProject(Content: ComponentType<ProjectProps>): ComponentType {
  const MemoizedContent = memo(Content);
  return function ProjectLoader(): ReactNode {
    const { projectId } = useLocalSearchParams<{ projectId: string }>();
    const { data: project, error, refetch } = useProjectQuery(projectId);

    if (project) return <MemoizedContent project={project} />;
    if (project === null) return <MissingScreen what="project" />;
    if (!error) return null;
    return (
      <Screen title="Project" parent="/">
        <Notice
          mood="danger"
          title="This project could not be read"
          message={`Nothing has been changed. ${error.message}`}
          actions={[{ label: 'Try again', onPress: refetch }]}
        />
      </Screen>
    );
  };
}

/** Hands a screen the project and the route that its address names. */
export function withProjectAndRoute(Content: ComponentType<RouteProps>): ComponentType {
  return withProject(function RouteLoader({ project }): ReactNode {
    const { routeId } = useLocalSearchParams<{ routeId: string }>();
    const route = project.routes.find(({ id }) => id === routeId);
    return route ? (
      <Content key={route.id} project={project} route={route} />
    ) : (
      <MissingScreen what="route" projectId={project.id} />
    );
  });
}
