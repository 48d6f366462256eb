import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AXIS_NAMES, type Vec3 } from '@/core/geometry/vector';

import { Row } from '../layout';
import { Text } from '../Text';
import { SPACE, useColors } from '../theme';
import { AxisLetter } from './AxisLetter';
import { useLengths } from './useLengths';

/** A point's three figures. Null shows as not measured. */
export function PointReadout({ point }: { point: Vec3 | null }): ReactNode {
  const colors = useColors();
  const { format } = useLengths();
  return (
    <Row wrap align="stretch">
      {AXIS_NAMES.map((name, axis) => (
        <View key={name} accessible style={[styles.coordinate, { borderLeftColor: colors.axis[name] }]}>
          <AxisLetter axis={name} />
          <Text variant="figure" tone={point ? 'ink' : 'muted'}>
            {point ? format(point[axis]) : '—'}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  coordinate: { flexGrow: 1, minWidth: '28%', paddingLeft: SPACE.sm, borderLeftWidth: 2 },
});
