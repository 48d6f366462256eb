import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Svg, Text } from 'react-native-svg';

import type { Material } from '@/core/model/pipe';
import { useDrawingColors } from '@/ui/drawingColors';
import { FONTS, useColors } from '@/ui/theme';

const WIDTH = 310;

interface Measure {
  label: string;
  /** The ends of the measured length, each with the height at which its witness line leaves the fitting. */
  from: [x: number, y: number];
  to: [x: number, y: number];
  y: number;
}

interface Sketch {
  description: string;
  height: number;
  body: string;
  bore: string;
  pipes: string;
  centerLine: string;
  center?: [x: number, y: number];
  measures: Measure[];
}

// Each is a fitting cut open, with pipe pushed home in its sockets.
const SKETCHES = {
  ELBOW90: {
    description:
      'A 90° elbow cut open. Socket depth runs from its face to where the pipe stops. Center to face runs from where the two center lines cross to the same face.',
    height: 186,
    body: 'M170 42H112V47H82A44 44 0 0 0 38 91V121H33V170H97V121H92V108Q92 101 99 101H112V106H170Z',
    bore: 'M120 55H84A38 38 0 0 0 46 93V129H84V106Q84 93 97 93H120Z',
    pipes: 'M300 50H120V98H300M41 186V129H89V186',
    centerLine: 'M300 74H20M65 30V186',
    center: [65, 74],
    measures: [
      { label: 'Center to face', from: [65, 74], to: [170, 42], y: 20 },
      { label: 'Socket depth', from: [120, 98], to: [170, 106], y: 130 },
    ],
  },
  ELBOW45: {
    description: 'A 45° elbow cut open. Center to face runs from where the two center lines cross to its face.',
    height: 170,
    body: 'M170 42H76.7L10.8 107.9L56.1 153.2L103.3 106H170Z',
    bore: 'M120 55H82.1L55.4 81.8L82.2 108.6L97.9 93H120Z',
    pipes: 'M300 50H120V98H300M2.3 127.7L51.8 78.2L85.8 112.2L36.3 161.7',
    centerLine: 'M300 74H56M112 52L14 150',
    center: [90, 74],
    measures: [{ label: 'Center to face', from: [90, 74], to: [170, 42], y: 20 }],
  },
  COUPLING: {
    description: 'A coupling cut open. Its gap is the distance between the two pipe ends inside it.',
    height: 112,
    body: 'M80 42H210V106H80Z',
    bore: 'M130 55H160V93H130Z',
    pipes: 'M10 50H130V98H10M300 50H160V98H300',
    centerLine: 'M10 74H300',
    measures: [{ label: 'Gap', from: [130, 50], to: [160, 50], y: 20 }],
  },
} satisfies Record<string, Sketch>;

export function FittingDrawing({ kind, material }: { kind: keyof typeof SKETCHES; material: Material }): ReactNode {
  const colors = useColors();
  const { finishes } = useDrawingColors();
  const { description, height, body, bore, pipes, centerLine, center, measures }: Sketch = SKETCHES[kind];
  return (
    <View accessible role="img" aria-label={description}>
      <Svg aria-hidden width="100%" height={height} viewBox={`0 0 ${WIDTH} ${height}`}>
        <G strokeWidth={1.5} strokeLinejoin="round">
          <Path d={body} {...finishes.existing} />
          <Path d={bore} fill={colors.panel} stroke={finishes.existing.stroke} />
          <Path d={pipes} {...finishes[material]} />
        </G>
        <Path d={centerLine} stroke={colors.outline} strokeDasharray="10 3 2 3" />
        {center && <Circle cx={center[0]} cy={center[1]} r={3.5} fill={colors.ink} />}
        {measures.map(({ label, from, to, y }) => (
          <G key={label}>
            <Path d={`M${from[0]} ${y - 5}H${to[0]}v10H${from[0]}Z`} fill={colors.accent} stroke={colors.ink} />
            <Path d={`M${from.join(' ')}V${y}M${to.join(' ')}V${y}`} stroke={colors.ink} />
            <Text x={to[0] + 8} y={y + 5} fill={colors.ink} fontFamily={FONTS.bold} fontSize={15}>
              {label}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}
