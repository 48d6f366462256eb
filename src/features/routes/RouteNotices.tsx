import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { remarksOn, type Remark } from '@/core/project/remarks';
import { updateNode } from '@/core/project/routeEdits';
import type { RouteProps } from '@/features/projects/withProject';
import { projectPath } from '@/features/shell/paths';
import type { Action } from '@/ui/Button';
import { useLengths } from '@/ui/length/useLengths';
import { Notice } from '@/ui/Notice';

import { LayingLengthsNotice } from './LayingLengthsNotice';
import { StandingNotice } from './StandingNotice';
import { useSolve } from './useSolve';

/** All that stands in the way of building the route, or that its builder should know. */
export function RouteNotices({ project, route }: RouteProps): ReactNode {
  const { unit } = useLengths();
  const { solveAfter, progressDialog } = useSolve(project);
  const remarks = useMemo(() => remarksOn(project, route, unit), [project, route, unit]);

  function actionsFor({ kind, linedUpEnd: point }: Remark): Action[] {
    if (kind === 'CLASH')
      return [{ label: 'Plan together', onPress: () => router.navigate(projectPath(project.id, 'plan')) }];
    if (!point) return [];
    return [
      {
        label: 'Line them up and solve',
        onPress: () => solveAfter((current) => updateNode(current, route.id, 'end', { point }), route),
      },
    ];
  }

  return (
    <>
      <StandingNotice project={project} route={route} />
      <LayingLengthsNotice project={project} route={route} />
      {remarks.map((remark) => (
        <RemarkNotice key={remark.kind} remark={remark} actions={actionsFor(remark)} />
      ))}
      {progressDialog}
    </>
  );
}

export function RemarkNotice({
  remark: { kind, title, message },
  actions,
}: {
  remark: Remark;
  actions?: Action[];
}): ReactNode {
  return <Notice mood={kind === 'NEAR_MISS' ? 'info' : 'warning'} title={title} message={message} actions={actions} />;
}
