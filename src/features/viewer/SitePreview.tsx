import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Vec3 } from '@/core/geometry/vector';
import type { Project } from '@/core/model/project';

import { RunsThumbnail } from './RunsThumbnail';

interface Props {
  project: Project;
  routeId?: string;
  obstacleId?: string;
  marker?: { point: Vec3; label: string } | null;
  selectedSegment?: number | null;
  onSelectSegment?: (index: number | null) => void;
}

/** The picture beside an editor. It fills its box. */
export function SitePreview({ project, routeId }: Props): ReactNode {
  const [size, setSize] = useState(0);
  const runs = project.routes.flatMap(({ id, material, solution }) =>
    solution && id === (routeId ?? id) ? [{ material, corners: solution.corners }] : [],
  );
  return (
    <View
      style={{ flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      {size > 0 && <RunsThumbnail runs={runs} size={size} />}
    </View>
  );
}
