import type { ReactNode } from 'react';

import { offers45, sizesOf } from '@/core/catalog/catalog';
import { ELBOW_MODE_LABELS, MATERIAL_LABELS } from '@/core/model/labels';
import { ELBOW_MODES } from '@/core/model/route';
import { Choice } from '@/ui/Choice';
import { MaterialChoice } from '@/ui/MaterialChoice';
import { Panel } from '@/ui/Panel';
import { Section } from '@/ui/Section';
import { FormTextField } from '@/ui/TextField';

import { LayingLengthsNotice } from '../LayingLengthsNotice';
import type { EditorProps } from './editorProps';

export function PipeSection({ project, route, typed, update, showsGaps }: EditorProps): ReactNode {
  const has45 = offers45(route.material);
  return (
    <Section title="Pipe">
      <Panel>
        <FormTextField control={typed.control} name="name" label="Route name" replacesOnFocus onBlur={typed.save} />
        <MaterialChoice
          hint="For pressure pipe. The app does not plan sloped drains yet."

          value={route.material}
          onChange={(material) => update({ material })}
        />
        <Choice
          label="Size"
          error={showsGaps && !route.size ? 'Choose a size.' : undefined}
          options={sizesOf(route.material)}
          labelOf={(size) => `${size}"`}
          columns={5}
          value={route.size}
          onChange={(size) => update({ size })}
        />
        <Choice
          label="Elbows"
          hint={has45 ? undefined : `${MATERIAL_LABELS[route.material]} has no 45° elbow.`}
          options={ELBOW_MODES}
          labelOf={(mode) => ELBOW_MODE_LABELS[mode]}
          isDisabled={(mode) => mode === '90_45' && !has45}
          columns={2}
          value={route.elbowMode}
          onChange={(elbowMode) => update({ elbowMode })}
        />
      </Panel>
      <LayingLengthsNotice project={project} route={route} />
    </Section>
  );
}
