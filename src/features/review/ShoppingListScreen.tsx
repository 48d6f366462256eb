import { useMemo, type ReactNode } from 'react';

import { pipeTypeLabel } from '@/core/model/labels';
import { billOf } from '@/core/pricing/bill';
import { costedRoutes, coverageText } from '@/core/pricing/cost';
import { clashesOf } from '@/core/project/standing';
import { DISCLAIMER } from '@/core/takeoff/text';
import { ExportButton } from '@/features/exports/ExportButton';
import { TotalFigure } from '@/features/prices/TotalFigure';
import type { ProjectProps } from '@/features/projects/withProject';
import { projectPath } from '@/features/shell/paths';
import { EmptyState } from '@/ui/EmptyState';
import { useLengths } from '@/ui/length/useLengths';
import { Notice } from '@/ui/Notice';
import { List } from '@/ui/Panel';
import { Screen } from '@/ui/Screen';

import { ShoppingGroup } from './ShoppingGroup';

export function ShoppingListScreen({ project }: ProjectProps): ReactNode {
  const { unit } = useLengths();
  const { groups, currency, cost, shoppingCost } = useMemo(
    () => billOf(project, costedRoutes(project), unit),
    [project, unit],
  );
  const page = { title: 'Shopping list', subtitle: project.name, parent: projectPath(project.id) };
  if (groups.length === 0) {
    return (
      <Screen {...page}>
        <EmptyState
          title="Nothing to buy yet"
          message="Solve a route, and its sticks, fittings and hangers show here."
        />
      </Screen>
    );
  }
  return (
    <Screen {...page} footer={<ExportButton grow variant="primary" project={project} />}>
      {clashesOf(project).length > 0 && (
        <Notice
          mood="warning"
          title="Some routes clash"
          message="This list buys for every solved route. If some are only options for one run, delete the others first."
        />
      )}
      <List>
        <TotalFigure
          label="Whole sticks, fittings and hangers"
          total={shoppingCost}
          currency={currency}
          note={coverageText(project)}
        />
        <TotalFigure isSecondary label="Pipe used and fittings" total={cost} currency={currency} />
      </List>
      {groups.map((group) => (
        <ShoppingGroup key={pipeTypeLabel(group.type)} project={project} group={group} />
      ))}
      <Notice message={DISCLAIMER} />
    </Screen>
  );
}
