import type { ReactNode } from 'react';

import { countLabel } from '@/core/model/labels';
import type { BillGroup } from '@/core/pricing/bill';
import { cutText, extraSticksReason, sticksText } from '@/core/takeoff/text';
import { FieldNote } from '@/ui/Field';
import { Column } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { Panel } from '@/ui/Panel';
import { Text } from '@/ui/Text';

import { FigureLines } from './FigureLines';

export function PipeTotals({ group: { plan, pipeIn, isEstimate } }: { group: BillGroup }): ReactNode {
  const { unit } = useLengths();
  const figures = [
    { label: 'Total pipe', text: cutText(pipeIn, unit, isEstimate) },
    { label: 'Minimum by length', text: countLabel(plan.minimumByLength, 'stick') },
  ];
  return (
    <Panel testID="pipe-totals">
      <Column gap="xs">
        <Text variant="figure">Buy {sticksText(plan, unit)}</Text>
        <FigureLines figures={figures} />
        <FieldNote hint={extraSticksReason(plan) ?? undefined} />
      </Column>
    </Panel>
  );
}
