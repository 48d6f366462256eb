import type { ReactNode } from 'react';

import type { AxisName } from '@/core/geometry/vector';

import { Text } from '../Text';
import { useColors } from '../theme';

export function AxisLetter({ axis }: { axis: AxisName }): ReactNode {
  const colors = useColors();
  return (
    <Text variant="label" style={{ color: colors.axis[axis] }}>
      {axis}
    </Text>
  );
}
