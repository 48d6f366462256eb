import type { ReactNode } from 'react';

import { MATERIAL_LABELS } from '@/core/model/labels';
import { MATERIALS, type Material } from '@/core/model/pipe';

import { Choice } from './Choice';

export function MaterialChoice(props: { value: Material; onChange: (material: Material) => unknown }): ReactNode {
  return <Choice {...props} label="Material" options={MATERIALS} labelOf={(material) => MATERIAL_LABELS[material]} />;
}
