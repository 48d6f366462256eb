import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { offers45 } from '@/core/catalog/catalog';
import { FORCE_ALIGNS, GRID_STEPS_IN } from '@/core/model/route';
import { forceAlignRemark } from '@/core/project/remarks';
import { Checkbox } from '@/ui/Checkbox';
import { Choice } from '@/ui/Choice';
import { Fold } from '@/ui/Fold';
import { LengthField } from '@/ui/length/LengthField';
import { useLengths } from '@/ui/length/useLengths';
import { Panel } from '@/ui/Panel';
import { Section } from '@/ui/Section';

import { RemarkNotice } from '../RouteNotices';
import type { EditorProps } from './editorProps';
import { PassThroughPoints } from './PassThroughPoints';
import { searchSummary, steeringSummary } from './summaries';

export function OptionsSection(editor: EditorProps): ReactNode {
  const conflict = forceAlignRemark(editor.route);
  return (
    <Section title="Options">
      <Panel>
        <SearchOptions {...editor} />
        {conflict && <RemarkNotice remark={conflict} />}
      </Panel>
      <Panel>
        <SteeringOptions {...editor} />
      </Panel>
    </Section>
  );
}

function SearchOptions({ route, typed: { control, save }, update }: EditorProps): ReactNode {
  const { format } = useLengths();
  const { errors } = useFormState({ control });
  return (
    <Fold
      title="Clearance, grid and Force Align"
      summary={searchSummary(route, format)}
      heldOpen={Boolean(errors.clearanceIn)}
    >
      <LengthField
        control={control}
        name="clearanceIn"
        label="Clearance"
        hint="Working room between the pipe and any obstacle."
        onCommit={save}
      />
      <Choice
        label="Grid step"
        hint="Where End is whole steps from Start, so is every elbow. The ends are never moved."
        options={GRID_STEPS_IN}
        labelOf={format}
        columns={4}
        value={route.gridStepIn}
        onChange={(gridStepIn) => update({ gridStepIn })}
      />
      <Choice
        label="Force Align"
        hint="Makes the last segment run along this axis."
        options={FORCE_ALIGNS}
        labelOf={(axis) => (axis === 'NONE' ? 'Off' : axis)}
        columns={4}
        value={route.forceAlign}
        onChange={(forceAlign) => update({ forceAlign })}
      />
    </Fold>
  );
}

function SteeringOptions(editor: EditorProps): ReactNode {
  const { route, update } = editor;
  return (
    <Fold title="Steer the run" summary={steeringSummary(route) || 'Nothing set: the shortest practical route'}>
      <Checkbox
        label="Rolling offsets"
        hint="Two rolled 45s where the run shifts sideways and up at once."
        disabled={!offers45(route.material)}
        checked={route.rollingOffsets}
        onChange={(rollingOffsets) =>
          update(rollingOffsets ? { rollingOffsets, elbowMode: '90_45' } : { rollingOffsets })
        }
      />
      <Checkbox
        label="Fewest elbows"
        hint="Even where that takes more pipe."
        checked={route.fewestElbows}
        onChange={(fewestElbows) => update({ fewestElbows })}
      />
      <Checkbox
        label="Never rise"
        hint="For relief and drain-down lines: nothing climbs from Start to End."
        checked={route.neverRise}
        onChange={(neverRise) => update({ neverRise })}
      />
      <PassThroughPoints {...editor} />
    </Fold>
  );
}
