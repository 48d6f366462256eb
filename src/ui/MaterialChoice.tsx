import type { ReactNode } from 'react';

import { MATERIAL_LABELS } from '@/core/model/labels';
import { MATERIALS, type Material } from '@/core/model/pipe';

import { Choice } from './Choice';

interface Props {
  value: Material;
  hint?: string;
  onChange: (material: Material) => unknown;
}

export function MaterialChoice(props: Props): ReactNode {
  return (
    <Choice
      {...props}
      label="Material"
      options={MATERIALS}
      columns={2}
      labelOf={(material) => MATERIAL_LABELS[material]}
    />
  );
}
