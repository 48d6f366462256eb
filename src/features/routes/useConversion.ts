import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';

import type { Route } from '@/core/model/route';
import { convertRoute, unlockRoute } from '@/core/project/conversion';
import { useEditProject } from '@/features/projects/useEditProject';
import { useDevices } from '@/features/shell/services';
import type { Action } from '@/ui/Button';

/** Converting or unlocking, whichever the route's status allows. */
export function useConversion(projectId: string, route: Route): Action | null {
  const { newId } = useDevices();
  const editProject = useEditProject({ id: projectId });
  if (route.status === 'SOLVED') {
    return {
      label: 'Convert to obstacle',
      icon: Lock,
      onPress: () => editProject((current) => convertRoute(current, route.id, newId)),
    };
  }
  if (route.status === 'CONVERTED') {
    return { label: 'Unlock', icon: LockOpen, onPress: () => editProject((current) => unlockRoute(current, route.id)) };
  }
  return null;
}
