import Ruler from 'lucide-react-native/icons/ruler';
import { useMemo, useState, type ReactNode, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { pipeTypeLabel } from '@/core/model/labels';
import type { InlineFitting } from '@/core/model/route';
import { billOf } from '@/core/pricing/bill';
import { cutRefusalOf } from '@/core/takeoff/refusal';
import { dimensionFigures, originText } from '@/core/takeoff/text';
import { DimensionsSheet } from '@/features/fittings/DimensionsSheet';
import type { RouteProps } from '@/features/projects/withProject';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { Notice } from '@/ui/Notice';
import { Panel } from '@/ui/Panel';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { FigureLines } from './FigureLines';
import { InlineFittings, MisfitNotices } from './InlineFittings';
import { InlineFittingSheet } from './InlineFittingSheet';
import { RouteMaterials } from './RouteMaterials';
import { SegmentTable } from './SegmentTable';

type OpenSheet = { kind: 'DIMENSIONS' } | { kind: 'INLINE'; fitting: InlineFitting | null };

/** Review's figures, for a route whose solution is in force. */
export function RouteCuts({
  project,
  route,
  scroller,
}: RouteProps & { scroller: RefObject<ScrollView | null> }): ReactNode {
  const { unit } = useLengths();
  const bill = useMemo(() => billOf(project, [route], unit), [project, route, unit]);
  const [takeoff] = bill.takeoffs;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = (): void => setSheet(null);
  const editDimensions = (): void => setSheet({ kind: 'DIMENSIONS' });
  const editInline = (fitting: InlineFitting | null): void => setSheet({ kind: 'INLINE', fitting });
  return (
    <>
      <MisfitNotices takeoff={takeoff} onEdit={editInline} />
      {takeoff.isEstimate && (
        <Notice
          mood="warning"
          title="These cuts are estimates"
          message={`The dimensions of ${pipeTypeLabel(takeoff.type)} fittings are typical figures, not a maker’s. Check them against yours before you cut.`}
          actions={[{ label: 'Confirm dimensions', icon: Ruler, onPress: editDimensions }]}
        />
      )}
      {!cutRefusalOf(project, route, unit) && <SegmentTable takeoff={takeoff} scroller={scroller} />}
      <InlineFittings takeoff={takeoff} onEdit={editInline} />
      <RouteMaterials project={project} bill={bill} />
      <Section title="Dimensions used">
        <Panel>
          <Column gap="xs">
            <Text variant="strong">{originText(takeoff.origin)}</Text>
            <FigureLines figures={dimensionFigures(takeoff.dimensions, unit)} />
          </Column>
          <Button icon={Ruler} label="Enter my fittings" onPress={editDimensions} />
        </Panel>
      </Section>
      {sheet?.kind === 'DIMENSIONS' && (
        <DimensionsSheet project={project} type={takeoff.type} onSaved={close} onClose={close} />
      )}
      {sheet?.kind === 'INLINE' && (
        <InlineFittingSheet project={project} takeoff={takeoff} fitting={sheet.fitting} onClose={close} />
      )}
    </>
  );
}
