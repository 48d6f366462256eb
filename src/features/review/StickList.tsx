import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BillGroup } from '@/core/pricing/bill';
import { cutText, offcutText } from '@/core/takeoff/text';
import { FieldNote } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { PagedList } from '@/ui/PagedList';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';

import { FigureLines } from './FigureLines';
import { StickDrawing } from './StickDrawing';

/** A cutting plan, stick by stick. */
export function StickList({ group, namesRoutes }: { group: BillGroup; namesRoutes?: boolean }): ReactNode {
  const { unit, format } = useLengths();
  const { plan, type, isEstimate } = group;
  return (
    <>
      <PagedList
        items={plan.sticks}
        renderItem={(stick, index) => (
          <Column key={index} testID="stick" gap="xs" style={styles.stick}>
            <Row spread wrap>
              <Text variant="strong">Stick {index + 1}</Text>
              <Text testID="offcut" variant="caption" tone="muted">
                {offcutText(stick, unit, isEstimate)}
              </Text>
            </Row>
            <StickDrawing stick={stick} stockIn={plan.stockIn} material={type.material} />
            <FigureLines
              figures={stick.pieces.map(({ route, tag, cutIn }) => ({
                label: namesRoutes ? `Cut ${tag} · ${route.name}` : `Cut ${tag}`,
                text: cutText(cutIn, unit, isEstimate),
              }))}
            />
          </Column>
        )}
      />
      <FieldNote
        hint={
          plan.kerfIn > 0
            ? `Allows ${format(plan.kerfIn, 'fine')} of kerf for each cut.`
            : 'Allows no kerf, as for a wheel cutter.'
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ stick: { padding: SPACE.md } });
