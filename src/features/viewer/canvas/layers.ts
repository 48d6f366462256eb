import type { PathProps } from 'react-native-svg';

import { blockSlotCount, CROWD } from '@/core/drawing/frame/blocks';
import type { Layer } from '@/core/drawing/frame/sheet';
import type { Finish, Scenery, Tint } from '@/core/drawing/model/types';
import { UNITS_PER_PIXEL } from '@/core/drawing/paths';
import { AXIS_NAMES } from '@/core/geometry/vector';
import type { DrawingColors } from '@/ui/drawingColors';
import type { Colors } from '@/ui/theme';

export type PaintedLayer = [Layer, PathProps];

function line(stroke: string, widthPx: number, strokeOpacity = 1): PathProps {
  return { stroke, strokeWidth: widthPx * UNITS_PER_PIXEL, strokeOpacity };
}

function wash(fill: string, fillOpacity = 1): PathProps {
  return { fill, fillOpacity };
}

function dashed(onPx: number, offPx: number): PathProps {
  return { strokeDasharray: [onPx * UNITS_PER_PIXEL, offPx * UNITS_PER_PIXEL] };
}

function when(isNeeded: unknown, ...layers: PaintedLayer[]): PaintedLayer[] {
  return isNeeded ? layers : [];
}

function farToNear(slotCount: number, layersIn: (slot: number) => PaintedLayer[]): PaintedLayer[] {
  return Array.from({ length: slotCount }, (_, index) => layersIn(slotCount - 1 - index)).flat();
}

function roomLayers({ model }: Scenery, inks: DrawingColors): PaintedLayer[] {
  const fault = inks.obstacles.fault.stroke;
  return [
    ['openGrid', line(inks.grid, 1, 0.3)],
    ['farSides', { ...wash(inks.room, 0.08), ...line(inks.room, 1, 0.7) }],
    ['floor', { ...wash(inks.floor), ...line(inks.room, 1.5) }],
    ['grid', line(inks.grid, 1)],
    ['nearSides', line(inks.room, 1, 0.25)],
    ...when(
      model.room.sides.some(({ isFault }) => isFault),
      ['faultSide', { ...wash(fault, 0.16), ...line(fault, 2) }],
    ),
    ['shadows', wash(inks.shadow)],
    ['plumbLines', { ...line(inks.room, 1, 0.8), ...dashed(1.5, 4) }],
  ];
}

function obstacleLayers({ model, hasShells }: Scenery, inks: DrawingColors, colors: Colors): PaintedLayer[] {
  const present = new Set(model.blocks.map(({ tint }) => tint));
  const tints = (Object.keys(inks.obstacles) as Tint[]).filter((tint) => present.has(tint));
  const slotCount = blockSlotCount(model.blocks.length);
  const edgeOf = (tint: Tint): PathProps => {
    const { stroke } = inks.obstacles[tint];
    return tint === 'stressed' || tint === 'fault'
      ? line(stroke, 2)
      : line(stroke, 1, model.blocks.length > CROWD ? 0.45 : 0.9);
  };
  const faceOf = (tint: Tint): PathProps => wash(inks.obstacles[tint].fill, 0.62);
  const carved = new Set(model.blocks.flatMap(({ tint, carving }) => (carving ? [tint] : [])));
  // The light and shade go under the tint, whose path then carries the edges too.
  const slotLayers = (slot: number): PaintedLayer[] => [
    [`litFaces-${slot}`, wash(inks.litFace)],
    [`shadedFaces-${slot}`, wash(inks.shadedFace)],
    ...[...carved].map((tint): PaintedLayer => [`${tint}-pieces-${slot}`, faceOf(tint)]),
    ...tints.map((tint): PaintedLayer => [`${tint}-${slot}`, { ...faceOf(tint), ...edgeOf(tint) }]),
  ];
  const hasBores = model.blocks.some(({ carving }) => carving?.bores.length);
  return [
    ...when(hasShells, ['shells', { ...wash(inks.shell, 0.07), ...line(inks.shell, 1, 0.35) }]),
    ...when(hasShells && model.convertedLines.length, ['pipeShells', wash(inks.shell, 0.16)]),
    ['hiddenEdges', line(inks.room, 1, 0.8)],
    ...farToNear(slotCount, slotLayers),
    ...when(hasBores, ['bores', { ...wash(colors.canvas, 0.8), ...line(colors.muted, 1.25) }]),
    ...when(model.rollingBoxes.length, ['rollingBoxes', { ...line(colors.ink, 1, 0.6), ...dashed(4, 3) }]),
    ...when(model.faultLine, ['faultGlow', wash(inks.obstacles.fault.stroke, 0.55)]),
  ];
}

function pipeLayers(
  { model, pipework, plainLines, selectedSegment }: Scenery,
  slotCount: number,
  inks: DrawingColors,
): PaintedLayer[] {
  const paintOf = (finish: Finish): PathProps => ({
    ...inks.finishes[finish],
    ...(finish === 'stale' && dashed(4, 3)),
    ...(finish === 'selected' && { strokeWidth: 1.5 * UNITS_PER_PIXEL }),
  });
  const finishes = new Set(pipework.flatMap(({ tiers }) => tiers[0].solids.map(({ finish }) => finish)));
  if (selectedSegment !== null) finishes.add('selected');
  const slotLayers = (slot: number): PaintedLayer[] => [
    ...[...finishes].map((finish): PaintedLayer => [`${finish}-${slot}`, paintOf(finish)]),
    [`shade-${slot}`, wash(inks.shade, 0.24)],
    [`shine-${slot}`, wash(inks.shine, 0.5)],
    ...when(model.blocks.length, [`veil-${slot}`, { ...wash(inks.veil, 0.55), ...line(inks.veil, 1, 0.4) }]),
  ];
  const plainFinishes = new Set(plainLines.map(({ finish }) => finish));
  return [
    ...[...plainFinishes].map((finish): PaintedLayer => [`plain-${finish}`, paintOf(finish)]),
    ...farToNear(slotCount, slotLayers),
  ];
}

function markLayers({ model }: Scenery, colors: Colors): PaintedLayer[] {
  const { ink, panel, danger, accent, onAccent } = colors;
  return [
    ...when(
      model.ends.length,
      ['arrows', { ...wash(ink), ...line(colors.canvas, 0.75) }],
      ['start', { ...wash(ink), ...line(panel, 1.5) }],
      ['end', { ...wash(ink), ...line(panel, 1.5) }],
    ),
    ...when(model.passThrough.length, ['passThrough', { ...wash(panel), ...line(ink, 2) }]),
    ...when(model.clashes.length, ['clashes', { ...wash(danger, 0.2), ...line(danger, 2) }]),
    ...when(model.marker, ['marker', { ...wash(accent), ...line(onAccent, 2) }]),
    ['compass', { ...wash(panel, 0.9), ...line(colors.rule, 1) }],
    ...AXIS_NAMES.map((name): PaintedLayer => [`axis-${name}`, line(colors.axis[name], 1.75)]),
  ];
}

/** The layers that the scenery can use, bottom first. */
export function layersOf(scenery: Scenery, slotCount: number, inks: DrawingColors, colors: Colors): PaintedLayer[] {
  return [
    ...roomLayers(scenery, inks),
    ['origin', line(colors.muted, 1.5)],
    ...obstacleLayers(scenery, inks, colors),
    ...pipeLayers(scenery, slotCount, inks),
    ...markLayers(scenery, colors),
  ];
}
