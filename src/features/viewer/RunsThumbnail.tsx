import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { viewBoxOf, UNITS_PER_PIXEL } from '@/core/drawing/paths';
import { drawThumbnail, type ThumbnailRun } from '@/core/drawing/thumbnail';
import { useDrawingColors } from '@/ui/drawingColors';
import { RADIUS, themedStyles } from '@/ui/theme';

interface Props {
  runs: readonly ThumbnailRun[];
  size?: number;
  isStale?: boolean;
}

/** A small sketch of some runs over a patch of floor, cheap enough for every row of a list. */
export function RunsThumbnail({ runs, size = 56, isStale = false }: Props): ReactNode {
  const styles = useStyles();
  const colors = useDrawingColors();
  const viewport = { width: size, height: size };
  const { floor, grid, shadow, pipes } = drawThumbnail(runs, viewport);
  const bore = Math.max(2, size / 24) * UNITS_PER_PIXEL;
  return (
    <View aria-hidden style={[styles.tile, viewport]}>
      <Svg width="100%" height="100%" viewBox={viewBoxOf(viewport)}>
        <Path d={floor} fill={colors.floor} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={grid} stroke={colors.grid} strokeWidth={0.75 * UNITS_PER_PIXEL} />
          <Path d={shadow} stroke={colors.shadow} strokeWidth={bore} />
          {pipes.map(({ material, path }) => {
            const { fill, stroke } = colors.finishes[isStale ? 'stale' : material];
            return (
              <G key={material} strokeDasharray={isStale ? [bore * 1.5, bore * 2.5] : undefined}>
                <Path d={path} stroke={stroke} strokeWidth={bore + 1.6 * UNITS_PER_PIXEL} />
                <Path d={path} stroke={fill} strokeWidth={bore} />
              </G>
            );
          })}
        </G>
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
    backgroundColor: colors.canvas,
    overflow: 'hidden',
  },
}));
