import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import type { RouteTakeoff } from '@/core/takeoff/routeTakeoff';
import { useSelectedSegment } from '@/features/viewer/selection';
import { FieldNote } from '@/ui/Field';
import { List } from '@/ui/Panel';
import { scrollIntoView } from '@/ui/scrollIntoView';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';

import { SegmentColumns } from './SegmentColumns';
import { SegmentRow } from './SegmentRow';

interface Props {
  takeoff: RouteTakeoff;
  scroller: RefObject<ScrollView | null>;
}

export function SegmentTable({ takeoff: { route, segments, isEstimate }, scroller }: Props): ReactNode {
  const [selected, select] = useSelectedSegment(route);
  const selectedRow = useRef<View>(null);

  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      if (selectedRow.current && scroller.current) scrollIntoView(selectedRow.current, scroller.current, SPACE.md);
    });
    return () => cancelAnimationFrame(frame);
  }, [selected, scroller]);

  const heading = (label: string): ReactNode => (
    <Text aria-hidden variant="label" tone="muted">
      {label}
    </Text>
  );
  return (
    <Section title="Segments">
      <List>
        <SegmentColumns
          index={heading('#')}
          direction={heading('Direction')}
          centerToCenter={heading('Centers')}
          cut={heading('Cut')}
        />
        {segments.map((segment, index) => (
          <SegmentRow
            key={index}
            ref={index === selected ? selectedRow : undefined}
            segment={segment}
            isEstimate={isEstimate}
            isSelected={index === selected}
            onPress={() => select(index === selected ? null : index)}
          />
        ))}
      </List>
      <FieldNote hint="Tap a row for its arithmetic. c-c is center to center." />
    </Section>
  );
}
