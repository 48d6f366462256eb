import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import type { Project } from '@/core/model/project';
import { ROLES, type Role, type Route } from '@/core/model/route';
import { routeById, updateRoute } from '@/core/project/routeEdits';
import { sceneOf } from '@/core/project/sceneOf';
import { useEditProject } from '@/features/projects/useEditProject';
import type { RouteProps } from '@/features/projects/withProject';
import { projectPath, routePath, type RoutePage } from '@/features/shell/paths';
import { SitePreview } from '@/features/viewer/SitePreview';
import { LeaveGuard } from '@/ui/LeaveGuard';
import { Screen } from '@/ui/Screen';
import { SPACE } from '@/ui/theme';

import { StandingNotice } from '../StandingNotice';
import { StatusBadge } from '../StatusBadge';
import { useSolve } from '../useSolve';
import { EditorActions } from './EditorActions';
import type { EditorProps } from './editorProps';
import { LockedRoute } from './LockedRoute';
import { NodeCard } from './NodeCard';
import { OptionsSection } from './OptionsSection';
import { PipeSection } from './PipeSection';
import { useTypedSettings } from './useTypedSettings';

export function RouteEditorScreen({ project, route }: RouteProps): ReactNode {
  const editProject = useEditProject(project);
  const typed = useTypedSettings({ project, route });
  const { solve, progressDialog } = useSolve(project);
  const [showsGaps, setShowsGaps] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const cardTops = useRef({ start: 0, end: 0 });

  /** The project as saved where the route can be solved. Otherwise this points out what is missing. */
  async function readyProject(): Promise<Project | null> {
    const saved = await typed.save();
    const latest = routeById(saved ?? project, route.id);
    if (sceneOf(saved ?? project, latest)) return saved;
    setShowsGaps(true);
    scrollRef.current?.scrollTo({ y: latest.size ? cardTops.current[unfinishedEnd(latest)] : 0 });
    return null;
  }

  async function open(page: RoutePage): Promise<void> {
    if (await readyProject()) router.navigate(routePath(project.id, route.id, page));
  }

  async function solveAndShow(): Promise<void> {
    const ready = await readyProject();
    if (ready && (await solve([route], ready))) router.navigate(routePath(project.id, route.id, 'view'));
  }

  const update: EditorProps['update'] = (change, options) =>
    editProject((current) => updateRoute(current, route.id, change), options);
  const editor = { project, route, typed, update, showsGaps };
  return (
    <Screen
      title={route.name}
      subtitle={project.name}
      parent={projectPath(project.id)}
      actions={
        <View style={{ marginRight: SPACE.sm, maxWidth: '45%' }}>
          <StatusBadge status={route.status} />
        </View>
      }
      picture={<SitePreview project={project} routeId={route.id} />}
      pictureHeight={170}
      scrollRef={scrollRef}
      footer={<EditorActions status={route.status} typed={typed} onOpen={open} onSolve={solveAndShow} />}
    >
      {/* The footer has the prompt for a stale route. Up here it would push the form about in the middle of an edit. */}
      {route.status !== 'STALE' && <StandingNotice project={project} route={route} />}
      {route.status === 'CONVERTED' ? (
        <LockedRoute project={project} route={route} />
      ) : (
        <>
          <PipeSection {...editor} />
          {ROLES.map((role) => (
            <View key={role} onLayout={({ nativeEvent }) => (cardTops.current[role] = nativeEvent.layout.y)}>
              <NodeCard {...editor} role={role} />
            </View>
          ))}
          <OptionsSection {...editor} />
        </>
      )}
      <LeaveGuard hasUnsavedInput={typed.isUnsaved} trySaving={typed.save} />
      {progressDialog}
    </Screen>
  );
}

function unfinishedEnd({ start }: Route): Role {
  return start.point && start.face && start.conn ? 'end' : 'start';
}
