'worklet';

import type { Vec3 } from '../../geometry/vector';
import type { CenterLine, Scenery, SiteModel } from '../model/types';
import { linePath } from '../paths';
import { projectPoint, type Projection } from '../projection';
import { drawBlocks, drawShells } from './blocks';
import { boxPath, farEdgesPath, seenBox } from './boxes';
import { drawAxes, drawMarks } from './marks';
import { backgroundRadiusPx } from './pieces';
import { bandsPath, drawPipes } from './pipes';
import { drawRoom } from './room';
import { draw, type Layer, type Sheet } from './sheet';

const MOST_SHADOWS = 12;

interface Frame {
  readonly sheet: Sheet;
  readonly slotsNeeded: number;
}

/** Shadows straight down, and plumb lines to them, tell how high the pipe runs. */
function drawHeights(sheet: Sheet, model: SiteModel, projection: Projection): void {
  const onFloor = (point: Vec3): Vec3 => [point[0], point[1], model.room.box.min[2]];
  const casters = model.lines.length <= MOST_SHADOWS ? model.lines : model.subjectLine ? [model.subjectLine] : [];
  for (const { corners, radius } of projection.toward[2] > 0.05 ? casters : [])
    draw(sheet, 'shadows', bandsPath(corners.map(onFloor), backgroundRadiusPx(radius, projection.scale), projection));

  const hung = model.subjectLine?.corners ?? model.ends.map(({ point }) => point).concat(model.passThrough);
  for (const point of model.marker ? [...hung, model.marker] : hung)
    draw(sheet, 'plumbLines', linePath([projectPoint(projection, onFloor(point)), projectPoint(projection, point)]));
}

export function drawFrame(scenery: Scenery, slotCount: number, projection: Projection): Frame {
  const { model } = scenery;
  const sheet: Sheet = {};
  const drawLine = (layer: Layer, { corners, radius }: CenterLine, marginPx: number): void =>
    draw(sheet, layer, bandsPath(corners, backgroundRadiusPx(radius, projection.scale) + marginPx, projection));

  drawRoom(sheet, model.room, scenery.unit, projection);
  drawHeights(sheet, model, projection);
  const boxes = drawBlocks(sheet, model.blocks, projection);
  if (scenery.hasShells) {
    drawShells(sheet, model.blocks, model.shellIn, projection);
    for (const line of model.convertedLines) drawLine('pipeShells', line, model.shellIn * projection.scale);
  }
  for (const box of model.rollingBoxes) {
    const seen = seenBox(projection, box, 0);
    draw(sheet, 'rollingBoxes', boxPath(seen) + farEdgesPath(seen));
  }
  if (model.faultLine) drawLine('faultGlow', model.faultLine, 5);
  for (const line of scenery.plainLines) drawLine(`plain-${line.finish}`, line, 0);
  const slotsNeeded = drawPipes(sheet, scenery, boxes, slotCount, projection);
  drawMarks(sheet, model, projection);
  drawAxes(sheet, projection);
  return { sheet, slotsNeeded };
}
