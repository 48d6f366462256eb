import fc from 'fast-check';

import { framing } from '@/core/drawing/camera';
import { drawFrame } from '@/core/drawing/frame/frame';
import { siteModelOf } from '@/core/drawing/model/siteModel';
import { projectionOf, projectPoint } from '@/core/drawing/projection';
import { plumbingOf } from '@/core/drawing/scenery';

const degrees = (min, max) => fc.integer({ min, max }).map((value) => (value * Math.PI) / 180);

export const viewAngles = (lowest = -45) => fc.record({ yaw: degrees(-180, 180), pitch: degrees(lowest, 90) });

/** One frame, by default of the project's first route. */
export function pictureOf(
  project,
  angle,
  { subject = { routeId: project.routes[0].id }, viewport = { width: 900, height: 700 }, ...options } = {},
) {
  const model = siteModelOf(project, subject);
  const plumbing = plumbingOf(project, model, project.routes, subject.routeId);
  const scenery = { model, ...plumbing, selectedSegment: null, hasShells: true, unit: 'INCHES', ...options };
  const projection = projectionOf(framing(model.framed, angle, viewport, 0), viewport);
  const pixelOf = (point) => projectPoint(projection, point);
  return { model, scenery, projection, pixelOf, ...drawFrame(scenery, Infinity, projection) };
}
