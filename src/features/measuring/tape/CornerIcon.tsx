import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { projectionOf, projectPoint, QUICK_VIEWS } from '@/core/drawing/projection';
import { isSamePoint, ORIGIN, type Vec3 } from '@/core/geometry/vector';
import { useColors } from '@/ui/theme';

import { Guide, lineThrough } from '../sketch/marks';
import { edgesBetween } from './boxEdges';

const SIZE = { width: 44, height: 44 };
const VIEW = projectionOf({ ...QUICK_VIEWS.Corner, target: ORIGIN, scale: 11 }, SIZE);
const FARTHEST: Vec3 = [-1, 1, -1];

const [SEEN_EDGES, HIDDEN_EDGES] = [false, true].map((isHidden) =>
  edgesBetween([-1, -1, -1], [1, 1, 1])
    .filter((edge) => edge.some((end) => isSamePoint(end, FARTHEST)) === isHidden)
    .map((edge) => lineThrough(...edge.map((end) => projectPoint(VIEW, end))))
    .join(''),
);

/** A box as the site's picture shows it, with one corner marked. */
export function CornerIcon({ ends }: { ends: Vec3 }): ReactNode {
  const colors = useColors();
  const [x, y] = projectPoint(VIEW, ends);
  return (
    <Svg aria-hidden {...SIZE}>
      <Guide d={HIDDEN_EDGES} />
      <Path d={SEEN_EDGES} stroke={colors.muted} strokeWidth={1.25} strokeLinecap="round" />
      <Circle cx={x} cy={y} r={4} fill={colors.accent} stroke={colors.ink} strokeWidth={1.5} />
    </Svg>
  );
}
