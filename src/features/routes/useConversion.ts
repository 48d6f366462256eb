import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { convertRoute, unlockRoute } from '@/core/project/conversion';
import { useEditProject } from '@/features/projects/useEditProject';
import type { RouteProps } from '@/features/projects/withProject';
import { useDevices } from '@/features/shell/services';
import type { Action } from '@/ui/Button';

/** Converting or unlocking, whichever the route's status allows. */
export function useConversion({ project, route }: RouteProps): Action | null {
  const { newId } = useDevices();
  const editProject = useEditProject(project);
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
