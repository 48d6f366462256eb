import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { Route } from '@/core/model/route';
import { duplicateOfRoute } from '@/core/project/duplicate';
import { deleteRoute, withRoute } from '@/core/project/routeEdits';
import { useEditProject } from '@/features/projects/useEditProject';
import { routePath } from '@/features/shell/paths';
import { DuplicateSheet } from '@/features/site/DuplicateSheet';
import { MenuButton } from '@/ui/Menu';

import { useConversion } from './useConversion';

export function RouteMenu({ projectId, route }: { projectId: string; route: Route }): ReactNode {
  const editProject = useEditProject({ id: projectId });
  const conversion = useConversion(projectId, route);
  const [isDuplicating, setDuplicating] = useState(false);
  const remove = (): Promise<unknown> =>
    editProject((current) => deleteRoute(current, route.id), { undoMessage: `Deleted “${route.name}”.` });
  const items = [
    { label: '3D View', icon: Rotate3d, onPress: () => router.navigate(routePath(projectId, route.id, 'view')) },
    route.solution && {
      label: 'Review',
      icon: ListOrdered,
      onPress: () => router.navigate(routePath(projectId, route.id, 'review')),
    },
    conversion,
    { label: 'Duplicate', detail: 'For the run beside it', icon: Copy, onPress: () => setDuplicating(true) },
    { label: 'Delete', icon: Trash, onPress: remove },
  ];
  return (
    <>
      <MenuButton title={route.name} items={items.filter((item) => item !== null)} />
      {isDuplicating && (
        <DuplicateSheet
          title="Duplicate route"
          projectId={projectId}
          originalName={route.name}
          addCopy={(current, duplication, newId) => withRoute(current, duplicateOfRoute(route, duplication, newId))}
          onClose={() => setDuplicating(false)}
        />
      )}
    </>
  );
}
