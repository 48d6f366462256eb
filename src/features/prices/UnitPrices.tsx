import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { isInUse, PIPE_TYPES } from '@/core/catalog/inUse';
import { pipeTypeLabel } from '@/core/model/labels';
import { isSamePipeType } from '@/core/model/pipe';
import { pricesOf } from '@/core/pricing/prices';
import type { ProjectProps } from '@/features/projects/withProject';
import { projectPath } from '@/features/shell/paths';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { ListRow } from '@/ui/ListRow';
import { List } from '@/ui/Panel';
import { Section } from '@/ui/Section';

import { openPrice } from './priceLink';
import { pricesSummary } from './summary';

/** The prices of the pipe in use or, until a route has a size, whichever have been entered. */
export function UnitPrices({ project }: ProjectProps): ReactNode {
  const { unit } = useLengths();
  const inUse = PIPE_TYPES.filter((type) => isInUse(project, type));
  const priced = PIPE_TYPES.filter((type) => project.prices.some((entry) => isSamePipeType(entry, type)));
  const types = inUse.length > 0 ? inUse : priced;
  return (
    <Section title="Unit prices">
      {types.length > 0 && (
        <List>
          {types.map((type) => (
            <ListRow
              key={pipeTypeLabel(type)}
              title={pipeTypeLabel(type)}
              detail={pricesSummary(pricesOf(project, type), project.currency, unit)}
              onPress={() => openPrice(project.id, type)}
            />
          ))}
        </List>
      )}
      <Row wrap>
        <Button grow icon={Tag} label="Edit prices" onPress={() => router.push(projectPath(project.id, 'prices'))} />
        <Button
          grow
          icon={Ruler}
          label="My fittings"
          onPress={() => router.push(projectPath(project.id, 'fittings'))}
        />
      </Row>
    </Section>
  );
}
