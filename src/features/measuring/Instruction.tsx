import type { ReactNode } from 'react';

import { FieldNote } from '@/ui/Field';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** What to do at this step. */
export function Instruction({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <Column gap="none">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <FieldNote hint={detail} />
    </Column>
  );
}
