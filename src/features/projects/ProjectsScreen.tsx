import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Box from 'lucide-react-native/icons/box';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { memo, useState, type ReactNode } from 'react';

import { countLabel } from '@/core/model/labels';
import { useProjectFiles } from '@/features/files/useProjectFiles';
import { projectPath } from '@/features/shell/paths';
import { useStore } from '@/features/shell/services';
import { StorageFailure } from '@/features/shell/StartupNotice';
import { RunsThumbnail } from '@/features/viewer/RunsThumbnail';
import type { ProjectSummary } from '@/storage/summaries';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { LongList } from '@/ui/LongList';
import { MenuButton } from '@/ui/Menu';
import { Screen } from '@/ui/Screen';

import { LatestProjectPicture } from './LatestProjectPicture';
import { NameDialog } from './NameDialog';
import { ProjectMenu } from './ProjectMenu';
import { PROJECT_LIST_KEY } from './queryKeys';
import { useProjectLibrary } from './useProjectLibrary';
import { WelcomePicture } from './WelcomePicture';

const DATE_FORMAT = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', year: 'numeric' });

export function ProjectsScreen(): ReactNode {
  const store = useStore();
  const library = useProjectLibrary();
  const files = useProjectFiles();
  const [isCreating, setCreating] = useState(false);
  const { data: projects, error } = useQuery({
    queryKey: PROJECT_LIST_KEY,
    queryFn: () => store.listProjects(),
    subscribed: useIsFocused(),
  });
  if (error) return <StorageFailure error={error} />;
  if (!projects) return null;

  const isEmpty = projects.length === 0;
  const openFile = { label: 'Open a file', icon: FolderOpen, onPress: files.openFile };
  const openSample = { label: 'Open a sample job', onPress: library.openSample };
  const backUp = { label: 'Back up all projects', icon: Archive, onPress: files.backUpAll };
  return (
    <Screen
      title="Projects"
      picture={!isEmpty && <LatestProjectPicture projectId={projects[0].id} />}
      pictureHeight={0}
      actions={
        <>
          <IconButton label="Settings" icon={Settings} onPress={() => router.navigate('/settings')} />
          {!isEmpty && <MenuButton title="Projects" items={[openFile, backUp, { ...openSample, icon: Box }]} />}
        </>
      }
      footer={
        <>
          {isEmpty && <Button grow {...openSample} />}
          <Button grow variant="primary" label="Create" icon={Plus} onPress={() => setCreating(true)} />
        </>
      }
    >
      {isEmpty ? (
        <EmptyState
          picture={<WelcomePicture />}
          title="No projects yet"
          message="Measure two pipe ends and what stands between them. Get the route, the cuts and the cost, with no signal needed."
        >
          <Button variant="quiet" {...openFile} />
        </EmptyState>
      ) : (
        <LongList
          items={projects}
          searchLabel="Find a project"
          renderItem={(project) => <ProjectRow project={project} />}
        />
      )}
      {isCreating && (
        <NameDialog
          title="New project"
          confirmLabel="Create project"
          onConfirm={library.create}
          onClose={() => setCreating(false)}
        />
      )}
    </Screen>
  );
}

const ProjectRow = memo(function ProjectRow({ project }: { project: ProjectSummary }): ReactNode {
  return (
    <ListRow
      title={project.name}
      detail={`${countLabel(project.routeCount, 'route')} · Updated ${DATE_FORMAT.format(new Date(project.updatedAt))}`}
      picture={<RunsThumbnail runs={project.runs} />}
      accessory={<ProjectMenu project={project} />}
      onPress={() => router.navigate(projectPath(project.id))}
    />
  );
});
