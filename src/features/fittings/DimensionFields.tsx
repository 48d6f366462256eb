import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { offers45 } from '@/core/catalog/catalog';
import { FITTING_LABELS } from '@/core/model/labels';
import type { Material } from '@/core/model/pipe';
import { FieldNote } from '@/ui/Field';
import { inchesOf } from '@/ui/length/draft';
import { LengthField } from '@/ui/length/LengthField';
import { useLengths } from '@/ui/length/useLengths';
import { Panel } from '@/ui/Panel';
import { Section } from '@/ui/Section';

import type { DimensionsForm } from './dimensionsForm';
import { FittingDrawing } from './FittingDrawing';

type Control = DimensionsForm['control'];

export function DimensionFields({ control, material }: { control: Control; material: Material }): ReactNode {
  return (
    <>
      <Section title={FITTING_LABELS.ELBOW90}>
        <Panel>
          <FittingDrawing kind="ELBOW90" material={material} />
          <LengthField
            control={control}
            name="socketDepthIn"
            label="Socket depth"
            hint="How far the pipe goes in when it is pushed home."
          />
          <TakeoffField control={control} angle={90} />
        </Panel>
      </Section>
      {offers45(material) && (
        <Section title={FITTING_LABELS.ELBOW45}>
          <Panel>
            <FittingDrawing kind="ELBOW45" material={material} />
            <TakeoffField control={control} angle={45} />
            <FieldNote hint="One socket depth serves both elbows. If this one’s socket is deeper, take the difference off its center to face." />
          </Panel>
        </Section>
      )}
      <Section title={FITTING_LABELS.COUPLING}>
        <Panel>
          <FittingDrawing kind="COUPLING" material={material} />
          <LengthField
            control={control}
            name="couplingGapIn"
            label="Coupling gap"
            hint="The coupling’s whole length, less both sockets."
          />
        </Panel>
      </Section>
    </>
  );
}

function TakeoffField({ control, angle }: { control: Control; angle: 90 | 45 }): ReactNode {
  const { format } = useLengths();
  const name = `takeoff${angle}In` as const;
  const [takeoffIn, socketIn] = useWatch({ control, name: [name, 'socketDepthIn'] }).map(inchesOf);
  const hint =
    takeoffIn !== null && socketIn !== null && takeoffIn > socketIn
      ? `Less the socket, this elbow takes ${format(takeoffIn - socketIn, 'fine')} off a cut. Makers’ sheets often list that smaller figure.`
      : 'To the elbow’s open face, not to the bottom of its socket.';
  return <LengthField control={control} name={name} label={`${angle}° takeoff, center to face`} hint={hint} />;
}
