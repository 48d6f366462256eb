import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, type ReactNode } from 'react';

import { pipeTypeLabel } from '@/core/model/labels';
import { billOf } from '@/core/pricing/bill';
import { setTicks, tickedTagsOf } from '@/core/takeoff/checklist';
import { offcutText } from '@/core/takeoff/text';
import { useEditProject } from '@/features/projects/useEditProject';
import type { RouteProps } from '@/features/projects/withProject';
import { useDevices } from '@/features/shell/services';
import { Button } from '@/ui/Button';
import { FieldNote } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { List } from '@/ui/Panel';
import { ProgressBar } from '@/ui/ProgressBar';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { ChecklistRow } from './ChecklistRow';
import { StickDrawing } from './StickDrawing';

/** A route's cuts, in the order of its cutting plan. */
export function Checklist({ project, route }: RouteProps): ReactNode {
  const { keepAwake } = useDevices();
  const { unit } = useLengths();
  const editProject = useEditProject(project);
  useFocusEffect(useCallback(() => keepAwake(), [keepAwake]));

  const bill = useMemo(() => billOf(project, [route], unit), [project, route, unit]);
  const [takeoff] = bill.takeoffs;
  const [{ plan, type }] = bill.groups;
  const ticked = tickedTagsOf(takeoff);
  const clear = (): Promise<unknown> =>
    editProject((current) => setTicks(current, takeoff, ticked, false), { undoMessage: 'Ticks cleared.' });
  return (
    <>
      <Column gap="sm">
        <Row spread wrap>
          <Text variant="heading">{pipeTypeLabel(type)}</Text>
          <Text variant="figure" aria-live="polite">
            {ticked.length} of {takeoff.pieces.length} cut
          </Text>
        </Row>
        <ProgressBar label="Pieces cut" fraction={ticked.length / takeoff.pieces.length} />
      </Column>
      {plan.sticks.map((stick, index) => (
        <Section key={index} title={`Stick ${index + 1} of ${plan.sticks.length}`}>
          <StickDrawing stick={stick} stockIn={plan.stockIn} material={type.material} />
          <List>
            {stick.pieces.map((piece) => {
              const isTicked = ticked.includes(piece.tag);
              const toggle = (): Promise<unknown> =>
                editProject((current) => setTicks(current, takeoff, [piece.tag], !isTicked));
              return (
                <ChecklistRow key={piece.tag} takeoff={takeoff} piece={piece} isTicked={isTicked} onPress={toggle} />
              );
            })}
          </List>
          <FieldNote hint={offcutText(stick, unit, false)} />
        </Section>
      ))}
      {ticked.length > 0 && <Button label="Clear all ticks" onPress={clear} />}
      <FieldNote hint="Ticks are saved as you go, and cleared if any cut changes." />
    </>
  );
}
