import type { PathProps } from 'react-native-svg';

import type { Scenery } from '@/core/drawing/frame/frame';
import { DEPTH_SLOTS, type Layer } from '@/core/drawing/frame/sheet';
import type { Finish, Tint } from '@/core/drawing/model/types';
import { UNITS_PER_PIXEL } from '@/core/drawing/paths';
import { AXIS_NAMES } from '@/core/geometry/vector';
import type { DrawingColors } from '@/ui/drawingColors';
import type { Colors } from '@/ui/theme';

type PaintedLayer = [Layer, PathProps];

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

function roomLayers({ model }: Scenery, inks: DrawingColors): PaintedLayer[] {
  const { fault } = inks.obstacles;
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
  const isStressed = (tint: Tint): boolean => tint === 'stressed' || tint === 'fault';
  const { fault } = inks.obstacles;
  return [
    ...when(hasShells, ['shells', { ...wash(inks.shell, 0.07), ...line(inks.shell, 1, 0.35) }]),
    ...when(hasShells && model.convertedLines.length, ['pipeShells', wash(inks.shell, 0.16)]),
    ...tints.map((tint): PaintedLayer => [`faces-${tint}`, wash(inks.obstacles[tint], isStressed(tint) ? 0.32 : 0.2)]),
    ...when(
      tints.length,
      ['litFaces', wash(inks.litFace)],
      ['shadedFaces', wash(inks.shadow)],
      ['hiddenEdges', line(inks.room, 1, 0.4)],
    ),
    ...when(
      model.blocks.some(({ carving }) => carving),
      ['bores', { ...wash(colors.canvas, 0.8), ...line(colors.muted, 1.25) }],
    ),
    ...tints.map((tint): PaintedLayer => [`edges-${tint}`, line(inks.obstacles[tint], isStressed(tint) ? 2 : 1, 0.85)]),
    ...when(model.rollingBoxes.length, ['rollingBoxes', { ...line(colors.ink, 1, 0.6), ...dashed(4, 3) }]),
    ...when(model.faultLine, ['faultGlow', wash(fault, 0.55)]),
  ];
}

function pipeLayers({ model, pipework, plainLines, selectedSegment }: Scenery, inks: DrawingColors): PaintedLayer[] {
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
    ...Array.from({ length: finishes.size > 0 ? DEPTH_SLOTS : 0 }, (_, slot) => slotLayers(slot)).flat(),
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
export function layersOf(scenery: Scenery, inks: DrawingColors, colors: Colors): PaintedLayer[] {
  return [
    ...roomLayers(scenery, inks),
    ...AXIS_NAMES.map((name): PaintedLayer => [`origin-${name}`, line(colors.axis[name], 1.5, 0.7)]),
    ...obstacleLayers(scenery, inks, colors),
    ...pipeLayers(scenery, inks),
    ...markLayers(scenery, colors),
  ];
}
