import { DxfWriter, point3d, Units, type vec3_t } from '@tarikjabiri/dxf';

import type { Vec3 } from '../../geometry/vector';
import { MM_PER_INCH } from '../../lengths/units';
import type { LengthUnit } from '../../model/settings';
import type { Quad } from './faces';

export const TEXT_HEIGHT_IN = 1.5;

/** All in inches. */
export interface Layer {
  name: string;
  /** An AutoCAD color index. */
  color: number;
  lines?: readonly { from: Vec3; to: Vec3 }[];
  faces?: readonly Quad[];
  points?: readonly Vec3[];
  labels?: readonly { point: Vec3; text: string }[];
}

/** A line break would end the value, and CAD reads `^`, `%%`, `%<` and `\` as the start of a code. */
function literalText(text: string): string {
  return text.replace(/[\u0000-\u001f\u007f-\u009f\u2028\u2029]/g, ' ').replace(/[\^\\]|%(?=[%<])/g, '$& ');
}

function layerName(name: string): string {
  return name.replace(/[^\w\u00c0-\u1fff\u3040-\ud7ff]+/g, '-').replace(/-$/, '');
}

export function layersToDxf(layers: readonly Layer[], unit: LengthUnit): string {
  const isMetric = unit === 'MILLIMETERS';
  // Rounding keeps exponents out of the file.
  const length = (inches: number): number => Math.round(inches * (isMetric ? MM_PER_INCH : 1) * 1e6) / 1e6;
  const at = ([x, y, z]: Vec3): vec3_t => point3d(length(x), length(y), length(z));

  const dxf = new DxfWriter();
  dxf.setUnits(isMetric ? Units.Millimeters : Units.Inches);
  dxf.setVariable('$MEASUREMENT', { 70: Number(isMetric) });
  // This version of DXF is always UTF-8, but some readers look at the version only once they have found a code page.
  dxf.setVariable('$DWGCODEPAGE', { 3: 'ANSI_1252' });
  for (const { name, color, lines = [], faces = [], points = [], labels = [] } of layers) {
    const options = { layerName: dxf.addLayer(layerName(name), color).name };
    for (const { from, to } of lines) dxf.addLine(at(from), at(to), options);
    for (const [a, b, c, d] of faces) dxf.add3dFace(at(a), at(b), at(c), at(d), options);
    for (const { x, y, z } of points.map(at)) dxf.addPoint(x, y, z, options);
    for (const { point, text } of labels) dxf.addText(at(point), length(TEXT_HEIGHT_IN), literalText(text), options);
  }
  return dxf.stringify();
}
