'worklet';

import type { Block, Carving, Tint } from '../model/types';
import { linePath } from '../paths';
import { projectPoint, type Projection } from '../projection';
import { boxPath, farEdgesPath, nearFaces, rimPath, seenBox, type SeenBox } from './boxes';
import { boxCoverage, stackDepths } from './depthOrder';
import { pointBetween } from './pieces';
import { isInView } from './plane';
import { draw, type Sheet } from './sheet';
import { discPath, seenRing } from './solids';
import { hides } from './veil';

/** More boxes than this are a crowd. Ordering them and drawing their hidden edges would cost much and clear up little. */
export const CROWD = 40;
const MOST_SLOTS = 4;
const MOST_WITH_LIGHTING = 120;

export function blockSlotCount(blockCount: number): number {
  return blockCount > CROWD ? 1 : Math.min(blockCount, MOST_SLOTS);
}

/** A seam is drawn backward, which takes its area out of the faces that it lies on. */
function lightFaces(sheet: Sheet, slot: number, seen: SeenBox, isSeam: boolean): void {
  const { level, side } = nearFaces(seen);
  draw(sheet, `litFaces-${slot}`, linePath(isSeam ? level.reverse() : level));
  draw(sheet, `shadedFaces-${slot}`, linePath(isSeam ? side.reverse() : side));
}

function drawWhole(sheet: Sheet, slot: number, seen: SeenBox, tint: Tint, countInView: number): void {
  draw(sheet, `${tint}-${slot}`, boxPath(seen));
  if (countInView <= MOST_WITH_LIGHTING) lightFaces(sheet, slot, seen, false);
  if (countInView <= CROWD) draw(sheet, 'hiddenEdges', farEdgesPath(seen));
}

function drawCarved(sheet: Sheet, slot: number, carving: Carving, tint: Tint, projection: Projection): SeenBox[] {
  const pieces = carving.pieces.map((piece) => seenBox(projection, piece, 0));
  for (const piece of pieces) {
    draw(sheet, `${tint}-pieces-${slot}`, linePath(piece.rim));
    lightFaces(sheet, slot, piece, false);
  }
  for (const seam of carving.seams) lightFaces(sheet, slot, seenBox(projection, seam, 0), true);
  for (const edge of carving.edges) {
    const middle = pointBetween(edge[0], edge[1], 0.5);
    const isHidden = carving.pieces.some((piece) => hides(piece, middle, projection.toward));
    const path = linePath(edge.map((end) => projectPoint(projection, end)));
    draw(sheet, isHidden ? 'hiddenEdges' : `${tint}-${slot}`, path);
  }
  for (const bore of carving.bores)
    draw(sheet, 'bores', discPath(seenRing(projection, bore, bore.radius * projection.scale)));
  return pieces;
}

/** Returns the solid boxes in view, which may hide pipe. */
export function drawBlocks(sheet: Sheet, blocks: readonly Block[], projection: Projection): SeenBox[] {
  const inView = blocks
    .map((block) => ({ block, seen: seenBox(projection, block.box, 0) }))
    .filter(({ seen }) => isInView(seen.bounds, projection));
  const lastSlot = blockSlotCount(blocks.length) - 1;
  const depths =
    lastSlot > 0 && stackDepths(inView, (a, b) => boxCoverage(a.block.box, b.block.box, projection.toward));
  return inView.flatMap(({ block, seen }, index) => {
    const slot = depths ? Math.min(depths[index], lastSlot) : 0;
    if (block.carving) return drawCarved(sheet, slot, block.carving, block.tint, projection);
    drawWhole(sheet, slot, seen, block.tint, inView.length);
    return seen;
  });
}

export function drawShells(sheet: Sheet, blocks: readonly Block[], shellIn: number, projection: Projection): void {
  const shells = blocks
    .map(({ box }) => seenBox(projection, box, shellIn))
    .filter(({ bounds }) => isInView(bounds, projection));
  for (const shell of shells) draw(sheet, 'shells', shells.length <= CROWD ? boxPath(shell) : rimPath(shell));
}
