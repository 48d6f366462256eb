import type { ReactNode } from 'react';

import { FITTING_LABELS, pipeTypeLabel } from '@/core/model/labels';
import { enteredFittings } from '@/core/project/layingLengths';
import { updateRoute } from '@/core/project/routeEdits';
import { useEditProject } from '@/features/projects/useEditProject';
import type { RouteProps } from '@/features/projects/withProject';
import { useLengths } from '@/ui/length/useLengths';
import { Notice } from '@/ui/Notice';

export function LayingLengthsNotice({ project, route }: RouteProps): ReactNode {
  const { format } = useLengths();
  const editProject = useEditProject(project);
  if (!route.layingLengthsFor || !route.size) return null;

  const lengths = enteredFittings(route).map(
    ({ kind, layingLengthIn }) => `${FITTING_LABELS[kind].toLowerCase()} ${format(layingLengthIn, 'fine')}`,
  );
  const confirm = (): Promise<unknown> =>
    editProject((current) => updateRoute(current, route.id, { layingLengthsFor: null }));
  return (
    <Notice
      mood="warning"
      title="Check the laying lengths"
      message={`These were entered for ${pipeTypeLabel(route.layingLengthsFor)}: ${lengths.join(', ')}. Correct any that differ. The cuts are held back until you confirm them.`}
      actions={[{ label: `They are right for ${pipeTypeLabel(route)}`, onPress: confirm }]}
    />
  );
}
