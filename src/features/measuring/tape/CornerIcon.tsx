import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { projectionOf, projectPoint, QUICK_VIEWS } from '@/core/drawing/projection';
import { boxEdges } from '@/core/geometry/box';
import type { Segment } from '@/core/geometry/segment';
import { isSamePoint, ORIGIN, type Vec3 } from '@/core/geometry/vector';
import { useColors } from '@/ui/theme';

import { Guide, outlineOf } from '../sketch/marks';

const SIZE = { width: 44, height: 44 };
const VIEW = projectionOf({ ...QUICK_VIEWS.Corner, target: ORIGIN, scale: 11 }, SIZE);
const FARTHEST: Vec3 = [-1, 1, -1];

const EDGES = boxEdges({ min: [-1, -1, -1], max: [1, 1, 1] });
const isHidden = ([from, to]: Segment): boolean => isSamePoint(from, FARTHEST) || isSamePoint(to, FARTHEST);
const HIDDEN_EDGES = outlineOf(EDGES.filter(isHidden), VIEW);
const SEEN_EDGES = outlineOf(
  EDGES.filter((edge) => !isHidden(edge)),
  VIEW,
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
