import { Colors } from '@tarikjabiri/dxf';

import { groupBy } from '../../collections';
import { boxAround } from '../../geometry/box';
import { solidBoxes, withCoordinate } from '../../geometry/openings';
import { pointAlong } from '../../geometry/vector';
import { FITTING_LABELS, pipeTypeLabel, ROLE_LABELS } from '../../model/labels';
import { listedObstacles } from '../../model/site';
import { takeoffsOf, type RouteTakeoff } from '../../takeoff/routeTakeoff';
import { DISCLAIMER } from '../../takeoff/text';
import { fullTag, jobOf, namesOf, routeMark, type ExportRequest, type Job } from '../job';
import { boxFaces, tubeFaces } from './faces';
import { layersToDxf, TEXT_HEIGHT_IN, type Layer } from './layers';

const ROUTE_COLORS = [Colors.Red, Colors.Green, Colors.Blue, Colors.Magenta, Colors.Cyan];
const GRAY = 8;

function routeLayers(job: Job, { route, type, dimensions, segments, fittings }: RouteTakeoff, color: number): Layer[] {
  const stem = `${routeMark(job, route)}-${route.name}`;
  const labels = [
    { point: segments[0].from, text: `${ROLE_LABELS.start}: ${route.name}, ${pipeTypeLabel(type)}` },
    { point: segments[segments.length - 1].to, text: ROLE_LABELS.end },
    ...fittings.map(({ kind, point }) => ({ point, text: FITTING_LABELS[kind] })),
    ...segments.flatMap(({ from, direction, pieces }) =>
      pieces.map(({ tag, offsetIn, cutIn }) => ({
        point: pointAlong(from, direction, offsetIn + cutIn / 2),
        text: fullTag(job, route, tag),
      })),
    ),
  ];
  return [
    { name: `${stem}-CENTERLINE`, color, lines: segments, points: fittings.map(({ point }) => point) },
    { name: `${stem}-PIPE`, color, faces: segments.flatMap((leg) => tubeFaces(leg, dimensions.outsideDiaIn / 2)) },
    { name: `${stem}-TEXT`, color, labels },
  ];
}

function obstacleLayers({ project, route }: Job): Layer[] {
  // A route that was asked for is drawn as pipe or left out, so its boxes never stand in for it.
  const obstacles = project.obstacles.filter(
    ({ sourceRouteId }) => !sourceRouteId || (route && sourceRouteId !== route.id),
  );
  const solids = [...groupBy(obstacles, ({ kind }) => kind)].map(([kind, ofKind]) => ({
    name: `OBSTACLE-${kind}`,
    color: GRAY,
    faces: ofKind.flatMap(solidBoxes).flatMap(boxFaces),
  }));
  const labels = listedObstacles(obstacles).map(({ name, box }) => ({
    point: withCoordinate(box.min, 2, box.max[2]),
    text: name,
  }));
  return [...solids, { name: 'OBSTACLE-TEXT', color: GRAY, labels }];
}

/** The notes stand south of everything else. */
function noteLayer(job: Job, others: readonly Layer[]): Layer {
  const { min } = boxAround(others.flatMap(({ labels = [] }) => labels.map(({ point }) => point)));
  const notes = [namesOf(job).join(', '), ...job.omissions.map((reason) => `Left out: ${reason}`), DISCLAIMER];
  const labels = notes.map((text, index) => ({
    point: pointAlong(min, [0, -1, 0], (index + 3) * 2 * TEXT_HEIGHT_IN),
    text,
  }));
  return { name: 'NOTES', color: Colors.White, labels };
}

/** The routes and the obstacles in 3D, at the project's own coordinates. */
export function writeDxf(request: ExportRequest): string {
  const job = jobOf(request);
  const layers = [
    ...takeoffsOf(job.project, job.routes).flatMap((takeoff, index) =>
      routeLayers(job, takeoff, ROUTE_COLORS[index % ROUTE_COLORS.length]),
    ),
    ...obstacleLayers(job),
  ];
  return layersToDxf([...layers, noteLayer(job, layers)], job.unit);
}
