import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { RunsThumbnail } from '@/features/viewer/RunsThumbnail';

// prettier-ignore
const RUNS: ComponentProps<typeof RunsThumbnail>['runs'] = [
  { material: 'CU_SOLDER', corners: [[0, 0, 0], [0, 0, 30], [40, 0, 30], [40, 36, 30], [40, 36, 0]] },
  { material: 'PVC', corners: [[20, -14, 8], [20, 18, 8], [58, 18, 8]] },
];

export function WelcomePicture(): ReactNode {
  return (
    <View style={{ alignItems: 'center' }}>
      <RunsThumbnail runs={RUNS} size={200} />
    </View>
  );
}
