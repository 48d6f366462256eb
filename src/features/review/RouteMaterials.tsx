import type { ReactNode } from 'react';

import { FITTING_LABELS } from '@/core/model/labels';
import type { Bill } from '@/core/pricing/bill';
import { CostRow } from '@/features/prices/CostRow';
import { TotalFigure } from '@/features/prices/TotalFigure';
import type { ProjectProps } from '@/features/projects/withProject';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { List } from '@/ui/Panel';
import { Section } from '@/ui/Section';

import { PipeTotals } from './PipeTotals';
import { StickList } from './StickList';

/** The fittings, pipe and cost in the bill of one route. */
export function RouteMaterials({ project, bill }: ProjectProps & { bill: Bill }): ReactNode {
  const { currency, cost, wholeStickCost } = bill;
  const [group] = bill.groups;
  return (
    <>
      <Section title="Fittings">
        <List>
          {group.fittings.map(({ kind, count }) => (
            <ListRow key={kind} title={FITTING_LABELS[kind]} value={`${count}`} />
          ))}
        </List>
      </Section>
      <Section title="Pipe">
        <PipeTotals group={group} />
      </Section>
      <Section title="Cost">
        <List>
          <Row wrap gap="none" align="flex-start">
            <TotalFigure label="Pipe used and fittings" total={cost} currency={currency} />
            <TotalFigure isSecondary label="With whole sticks" total={wholeStickCost} currency={currency} />
          </Row>
          {group.costLines.map((line) => (
            <CostRow key={line.field} project={project} line={line} />
          ))}
        </List>
      </Section>
      {bill.takeoffs[0].misfits.length === 0 && (
        <Section title="Cutting plan">
          <StickList group={group} />
        </Section>
      )}
    </>
  );
}
