import type { ReactNode } from 'react';

import { sumOf } from '@/core/collections';
import { countLabel } from '@/core/model/labels';
import type { Project } from '@/core/model/project';
import { takeoffsOf, type RouteTakeoff } from '@/core/takeoff/routeTakeoff';
import { cutText } from '@/core/takeoff/text';
import { RunsThumbnail } from '@/features/viewer/RunsThumbnail';
import { useLengths } from '@/ui/length/useLengths';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { List } from '@/ui/Panel';

interface Props {
  /** As it would be with the plan applied. */
  project: Project;
  routeIds: readonly string[];
  ordersTried: number;
}

export function PlannedRuns({ project, routeIds, ordersTried }: Props): ReactNode {
  const { unit } = useLengths();
  const takeoffs = takeoffsOf(
    project,
    project.routes.filter(({ id }) => routeIds.includes(id)),
  );

  function materialText(runs: RouteTakeoff[]): string {
    const pipeIn = sumOf(
      runs.flatMap(({ pieces }) => pieces),
      ({ cutIn }) => cutIn,
    );
    const elbowCount = sumOf(runs, ({ segments }) => segments.length - 1);
    return `${cutText(
      pipeIn,
      unit,
      runs.some(({ isEstimate }) => isEstimate),
    )} of pipe, ${countLabel(elbowCount, 'elbow')}`;
  }

  const search = ordersTried > 1 ? `, the cheapest of ${ordersTried} orders tried` : '';
  return (
    <>
      <Notice
        mood="success"
        title={`All ${takeoffs.length} runs fit`}
        message={`${materialText(takeoffs)} in all${search}. Applying converts the runs, so that later routes go around them.`}
      />
      <List>
        {takeoffs.map((takeoff) => {
          const { id, name, material, solution } = takeoff.route;
          const runs = solution ? [{ material, corners: solution.corners }] : [];
          return (
            <ListRow key={id} title={name} detail={materialText([takeoff])} picture={<RunsThumbnail runs={runs} />} />
          );
        })}
      </List>
    </>
  );
}
