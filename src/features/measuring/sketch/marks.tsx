import type { ReactNode } from 'react';
import { Circle, Path, Text } from 'react-native-svg';

import { projectPoint, type Projection } from '@/core/drawing/projection';
import type { Segment } from '@/core/geometry/segment';
import { FONTS, useColors } from '@/ui/theme';

export type Spot = readonly [x: number, y: number, ...rest: number[]];

const ARROW_HEAD = 8;

export function lineThrough(...spots: Spot[]): string {
  return `M${spots.map(([x, y]) => `${x} ${y}`).join('L')}`;
}

export function outlineOf(edges: Segment[], view: Projection): string {
  return edges.map(([from, to]) => lineThrough(projectPoint(view, from), projectPoint(view, to))).join('');
}

/** The spot `length` beyond `to`, on the line from `from`. */
export function beyond(from: Spot, to: Spot, length: number): Spot {
  const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
  return [to[0] + length * Math.cos(angle), to[1] + length * Math.sin(angle)];
}

export function midway(a: Spot, b: Spot): Spot {
  return [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];
}

export function Arrow({
  from,
  to,
  color,
  width = 2,
}: {
  from: Spot;
  to: Spot;
  color: string;
  width?: number;
}): ReactNode {
  const angle = Math.atan2(from[1] - to[1], from[0] - to[0]);
  const barb = (turn: number): Spot => [
    to[0] + ARROW_HEAD * Math.cos(angle + turn),
    to[1] + ARROW_HEAD * Math.sin(angle + turn),
  ];
  const path = lineThrough(from, to) + lineThrough(barb(-0.5), to, barb(0.5));
  return <Path d={path} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />;
}

export function Tape({ from, to }: { from: Spot; to: Spot }): ReactNode {
  const colors = useColors();
  const path = lineThrough(from, to);
  return (
    <>
      <Path d={path} stroke={colors.onAccent} strokeWidth={7} />
      <Path d={path} stroke={colors.accent} strokeWidth={5.5} />
      <Path d={path} stroke={colors.onAccent} strokeWidth={2.5} strokeDasharray="0.8 5" />
    </>
  );
}

/** A dashed construction line. */
export function Guide({ d }: { d: string }): ReactNode {
  return <Path d={d} fill="none" stroke={useColors().outline} strokeDasharray="3 3" />;
}

/** A known point. */
export function Dot({ at: [x, y] }: { at: Spot }): ReactNode {
  return <Circle cx={x} cy={y} r={5} fill={useColors().ink} />;
}

/** The point being measured, drawn as a pipe's open end. */
export function Target({ at: [x, y], isFaint }: { at: Spot; isFaint?: boolean }): ReactNode {
  const colors = useColors();
  const ink = isFaint ? colors.outline : colors.ink;
  return (
    <>
      <Circle cx={x} cy={y} r={7} fill={colors.panel} stroke={ink} strokeWidth={isFaint ? 1 : 2.5} />
      <Circle cx={x} cy={y} r={2} fill={ink} />
    </>
  );
}

interface LabelProps {
  at: Spot;
  text: string;
  color?: string;
  anchor?: 'start' | 'middle' | 'end';
}

export function Label({ at: [x, y], text, color, anchor = 'middle' }: LabelProps): ReactNode {
  const colors = useColors();
  const type = { x, y: y + 4.5, textAnchor: anchor, fontFamily: FONTS.bold, fontSize: 13 };
  return (
    <>
      <Text {...type} fill={colors.canvas} stroke={colors.canvas} strokeWidth={4} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...type} fill={color ?? colors.ink}>
        {text}
      </Text>
    </>
  );
}
