import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { countLabel, pipeTypeLabel } from '@/core/model/labels';
import type { BillGroup } from '@/core/pricing/bill';
import { cutRefusalOf } from '@/core/takeoff/refusal';
import { hangerSpacingText } from '@/core/takeoff/text';
import { CostRow } from '@/features/prices/CostRow';
import type { ProjectProps } from '@/features/projects/withProject';
import { routePath } from '@/features/shell/paths';
import { FieldNote } from '@/ui/Field';
import { Fold } from '@/ui/Fold';
import { useLengths } from '@/ui/length/useLengths';
import { Notice } from '@/ui/Notice';
import { List } from '@/ui/Panel';
import { Section } from '@/ui/Section';

import { PipeTotals } from './PipeTotals';
import { StickList } from './StickList';

type Props = ProjectProps & { group: BillGroup };

/** What to buy in one material and size, and how its routes share the sticks. */
export function ShoppingGroup({ project, group }: Props): ReactNode {
  const { unit } = useLengths();
  return (
    <Section title={pipeTypeLabel(group.type)}>
      <PipeTotals group={group} />
      <List>
        {group.shoppingLines.map((line) => (
          <CostRow key={line.field} project={project} line={line} />
        ))}
      </List>
      <FieldNote hint={hangerSpacingText(group.prices, unit)} />
      <PooledPlan project={project} group={group} />
    </Section>
  );
}

function PooledPlan({ project, group }: Props): ReactNode {
  const { unit } = useLengths();
  const refused = useMemo(
    () =>
      group.takeoffs
        .map(({ route }) => ({ route, message: cutRefusalOf(project, route, unit) }))
        .find(({ message }) => message),
    [project, group, unit],
  );
  if (refused?.message) {
    const open = (): void => router.push(routePath(project.id, refused.route.id, 'review'));
    return (
      <Notice
        mood="warning"
        title="Not ready to cut"
        message={refused.message}
        actions={[{ label: 'Open the route', onPress: open }]}
      />
    );
  }
  const routeCount = group.takeoffs.length;
  return (
    <Fold
      title="Cutting plan"
      summary={
        routeCount > 1
          ? `${countLabel(routeCount, 'route')} share these sticks. Cut apart, they may need more.`
          : undefined
      }
    >
      {group.isEstimate && (
        <Notice
          mood="warning"
          message="These cuts are estimates. Confirm the dimensions in My fittings before you cut."
        />
      )}
      <StickList namesRoutes group={group} />
    </Fold>
  );
}
