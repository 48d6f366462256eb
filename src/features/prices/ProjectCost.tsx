import { router } from 'expo-router';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, type ReactNode } from 'react';

import { countLabel } from '@/core/model/labels';
import { coverageText, projectCostLines, sumLines } from '@/core/pricing/cost';
import type { ProjectProps } from '@/features/projects/withProject';
import { projectPath } from '@/features/shell/paths';
import { ListRow } from '@/ui/ListRow';
import { List } from '@/ui/Panel';
import { Section } from '@/ui/Section';

import { openPrice } from './priceLink';
import { TotalFigure } from './TotalFigure';

export function ProjectCost({ project }: ProjectProps): ReactNode {
  const lines = useMemo(() => projectCostLines(project), [project]);
  const missing = lines.filter(({ unitPrice }) => unitPrice === null);
  return (
    <Section title="Cost">
      <List>
        <TotalFigure
          label="Pipe used and fittings"
          total={sumLines(lines)}
          currency={project.currency}
          note={coverageText(project)}
        />
        {missing.length > 0 && (
          <ListRow
            icon={Tag}
            title={`Add ${countLabel(missing.length, 'missing price')}`}
            onPress={() => openPrice(project.id, missing[0].type, missing[0].field)}
          />
        )}
        {lines.length > 0 && (
          <ListRow
            icon={ShoppingCart}
            title="Shopping list"
            detail="Whole sticks, fittings, hangers and cutting plan"
            onPress={() => router.push(projectPath(project.id, 'materials'))}
          />
        )}
      </List>
    </Section>
  );
}
