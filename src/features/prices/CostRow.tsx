import type { ReactNode } from 'react';

import { quantityText, type CostLine } from '@/core/pricing/cost';
import { formatMoney, formatUnitPrice } from '@/core/pricing/money';
import type { ProjectProps } from '@/features/projects/withProject';
import { ListRow } from '@/ui/ListRow';

import { openPrice } from './priceLink';

/** One priced line. A tap leads to its price's field. */
export function CostRow({ project: { id, currency }, line }: ProjectProps & { line: CostLine }): ReactNode {
  const price = `${formatUnitPrice(line.unitPrice, currency)} ${line.per === 'ft' ? 'per ft' : 'each'}`;
  return (
    <ListRow
      title={`${quantityText(line)} × ${line.label}`}
      detail={line.unitPrice === null ? 'Add its price' : price}
      value={formatMoney(line.amountMinor, currency)}
      onPress={() => openPrice(id, line.type, line.field)}
    />
  );
}
