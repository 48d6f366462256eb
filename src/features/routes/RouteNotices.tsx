import { useMemo, type ReactNode } from 'react';

import { remarksOn, type Remark } from '@/core/project/remarks';
import type { RouteProps } from '@/features/projects/withProject';
import { useLengths } from '@/ui/length/useLengths';
import { Notice } from '@/ui/Notice';

import { StandingNotice } from './StandingNotice';

/** All that stands in the way of building the route, or that its builder should know. */
export function RouteNotices({ project, route }: RouteProps): ReactNode {
  const { unit } = useLengths();
  const remarks = useMemo(() => remarksOn(project, route, unit), [project, route, unit]);
  return (
    <>
      <StandingNotice project={project} route={route} />
      {remarks.map((remark) => (
        <RemarkNotice key={remark.kind} remark={remark} />
      ))}
    </>
  );
}

export function RemarkNotice({ remark }: { remark: Remark }): ReactNode {
  return (
    <Notice mood={remark.kind === 'NEAR_MISS' ? 'info' : 'warning'} title={remark.title} message={remark.message} />
  );
}
