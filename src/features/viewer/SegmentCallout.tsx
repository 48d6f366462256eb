import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { cutRefusalOf } from '@/core/takeoff/refusal';
import { takeoffOf } from '@/core/takeoff/routeTakeoff';
import { cutText, directionLabel, rollingOffsetFigures, type Figure } from '@/core/takeoff/text';
import type { RouteProps } from '@/features/projects/withProject';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/ui/theme';

import { steppedSegment } from './selection';

const MOST_PIECES = 4;

interface Props extends RouteProps {
  index: number;
  onSelect: (index: number | null) => void;
}

/** The selected segment's cut. */
export function SegmentCallout({ project, route, index, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const { unit, format } = useLengths();
  const takeoff = useMemo(() => takeoffOf(project, route), [project, route]);
  const refusal = useMemo(() => cutRefusalOf(project, route, unit), [project, route, unit]);
  const segment = takeoff?.segments[index];
  if (!takeoff || !segment) return null;

  const { pieces, direction, ctcIn, rollingOffset } = segment;
  const count = takeoff.segments.length;
  return (
    <ScrollView role="group" aria-label="Selected segment" style={styles.callout}>
      <Row gap="none" style={styles.head}>
        <Column fill>
          <Text variant="strong">
            Segment {index + 1} of {count}
          </Text>
        </Column>
        <IconButton
          label="Previous segment"
          icon={ChevronLeft}
          onPress={() => onSelect(steppedSegment(index, -1, count))}
        />
        <IconButton
          label="Next segment"
          icon={ChevronRight}
          onPress={() => onSelect(steppedSegment(index, 1, count))}
        />
        <IconButton label="Clear selection" icon={X} onPress={() => onSelect(null)} />
      </Row>
      <Column gap="xs" style={styles.body}>
        {refusal === null ? (
          <Row wrap gap="none" align="baseline" style={styles.figures}>
            {pieces.slice(0, MOST_PIECES).map(({ tag, cutIn }) => (
              <Row key={tag} align="baseline">
                <Text tone="muted">{pieces.length > 1 ? `Cut ${tag}` : 'Cut'}</Text>
                <Text variant={pieces.length > 1 ? 'figure' : 'readout'}>
                  {cutText(cutIn, unit, takeoff.isEstimate)}
                </Text>
              </Row>
            ))}
            {pieces.length > MOST_PIECES && <Text tone="muted">and {pieces.length - MOST_PIECES} more in Review</Text>}
          </Row>
        ) : (
          <Text variant="label" tone="warning">
            No cut. {refusal}
          </Text>
        )}
        <Figures
          figures={[
            { label: 'Center to center', text: format(ctcIn) },
            { label: 'Runs', text: directionLabel(direction) },
          ]}
        />
        {rollingOffset && refusal === null && <Figures figures={rollingOffsetFigures(rollingOffset, unit)} />}
      </Column>
    </ScrollView>
  );
}

function Figures({ figures }: { figures: readonly Figure[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap="none" style={styles.figures}>
      {figures.map(({ label, text }) => (
        <Text key={label} variant="caption" tone="muted">
          {label} <Text variant="label">{text}</Text>
        </Text>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  callout: {
    margin: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
  head: { paddingLeft: SPACE.md, backgroundColor: colors.accentWash },
  body: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  figures: { columnGap: SPACE.lg, rowGap: 2 },
}));
