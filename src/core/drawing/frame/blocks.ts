'worklet';

import type { Block, Carving, Tint } from '../model/types';
import { linePath } from '../paths';
import { projectPoint, type Projection } from '../projection';
import {
  cornersOf,
  farEdgesPath,
  levelFacePath,
  nearEdgesPath,
  rimPath,
  seenBox,
  sideFacePath,
  type Corners,
  type SeenBox,
} from './boxes';
import { pointBetween } from './pieces';
import { isInView } from './plane';
import { draw, type Sheet } from './sheet';
import { discPath, seenRing } from './solids';
import { hides } from './veil';

// With more boxes than these in view, the finer touches only add clutter and time.
const MOST_WITH_HIDDEN_EDGES = 40;
const MOST_WITH_LIGHTING = 300;

function lightFaces(sheet: Sheet, corners: Corners, isSeam: boolean): void {
  draw(sheet, 'litFaces', levelFacePath(corners, isSeam));
  draw(sheet, 'shadedFaces', sideFacePath(corners, isSeam));
}

function drawWhole(sheet: Sheet, seen: SeenBox, tint: Tint, countInView: number): void {
  const corners = cornersOf(seen);
  const rim = rimPath(corners);
  draw(sheet, `faces-${tint}`, rim);
  draw(sheet, `edges-${tint}`, rim + nearEdgesPath(corners));
  if (countInView <= MOST_WITH_LIGHTING) lightFaces(sheet, corners, false);
  if (countInView <= MOST_WITH_HIDDEN_EDGES) draw(sheet, 'hiddenEdges', farEdgesPath(corners, seen));
}

function drawCarved(sheet: Sheet, carving: Carving, tint: Tint, projection: Projection): SeenBox[] {
  const pieces = carving.pieces.map((piece) => seenBox(projection, piece, 0));
  for (const corners of pieces.map(cornersOf)) {
    draw(sheet, `faces-${tint}`, rimPath(corners));
    lightFaces(sheet, corners, false);
  }
  for (const seam of carving.seams) lightFaces(sheet, cornersOf(seenBox(projection, seam, 0)), true);
  for (const edge of carving.edges) {
    const middle = pointBetween(edge[0], edge[1], 0.5);
    const isHidden = carving.pieces.some((piece) => hides(piece, middle, projection.toward));
    draw(sheet, isHidden ? 'hiddenEdges' : `edges-${tint}`, linePath(edge.map((end) => projectPoint(projection, end))));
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
  const solids: SeenBox[] = [];
  for (const { block, seen } of inView) {
    if (block.carving) solids.push(...drawCarved(sheet, block.carving, block.tint, projection));
    else {
      drawWhole(sheet, seen, block.tint, inView.length);
      solids.push(seen);
    }
  }
  return solids;
}

export function drawShells(sheet: Sheet, blocks: readonly Block[], shellIn: number, projection: Projection): void {
  const shells = blocks
    .map(({ box }) => seenBox(projection, box, shellIn))
    .filter(({ bounds }) => isInView(bounds, projection));
  for (const corners of shells.map(cornersOf))
    draw(sheet, 'shells', rimPath(corners) + (shells.length <= MOST_WITH_HIDDEN_EDGES ? nearEdgesPath(corners) : ''));
}
