import { catalogEntry } from '@/core/catalog/catalog';
import { convertRoute } from '@/core/project/conversion';
import { recordSolve } from '@/core/project/routeEdits';
import { sceneOf } from '@/core/project/sceneOf';

import { anObstacle, aProject, aRoute, newId, solvedAlong } from './builders';

const PVC_2 = { material: 'PVC', size: '2' };

/** A project with something in every column of every table: a converted, a solved, a failed and a blank route. */
export function aFullProject() {
  const supply = aRoute({
    name: 'Supply',
    start: { straightIn: 10, source: 'TAPE' },
    end: { hub: { kind: 'UNION', layingLengthIn: 1.25 }, source: 'AR' },
    passThrough: [{ id: newId(), point: [30, 0, 0], source: 'MANUAL' }],
    inlineFittings: [{ id: newId(), kind: 'VALVE', layingLengthIn: 3, from: 'end', distanceIn: 18 }],
    checklist: { cutsKey: 'earlier cuts', tickedTags: ['1'] },
    neverRise: true,
  });
  const straight = [
    [0, 60, 100 / 3],
    [48.1, 60, 100 / 3],
  ];
  const back = aRoute({
    name: `O'Brien's "return"; --`,
    ...{ elbowMode: '90_45', rollingOffsets: true, fewestElbows: true, forceAlign: 'X', gridStepIn: 0.5 },
    start: { point: straight[0] },
    end: { point: straight[1], face: '-X' },
  });
  const walledIn = aRoute({
    name: 'Walled in',
    layingLengthsFor: { ...PVC_2, size: '1' },
    end: { point: [102, 50, 40], hub: { kind: 'VALVE', layingLengthIn: 2 } },
  });
  const blank = aRoute({ name: 'Blank', size: null, start: { point: null, face: null, conn: null } });
  const hole = { id: newId(), through: 'X', isRound: true, box: { min: [100, 10, 10], max: [104.5, 13, 13] } };
  const wall = anObstacle([100, 0, 0], [104.5, 96, 96], { name: 'Partition', kind: 'WALL', openings: [hole] });
  const price = {
    ...{
      id: newId(),
      ...PVC_2,
      pipePerFt: 1.455,
      elbow90: 3.2,
      elbow45: null,
      coupling: 0,
      adapter: 2,
      union: 9,
      valve: 21,
      hanger: 1.1,
    },
    ...{ stockLenFt: 20, kerfIn: 0.125, hangerSpacingFt: 4, riserSpacingFt: 10 },
  };

  let project = aProject({
    currency: 'CAD',
    room: { minZ: 0, maxZ: 96, minX: -12 },
    routes: [supply, back, walledIn, blank],
    obstacles: [wall],
    prices: [price],
    customFittings: [{ ...PVC_2, dimensions: { ...catalogEntry(PVC_2).dimensions, takeoff90In: 2.5 } }],
  });
  project = convertRoute(
    solvedAlong(project, supply, [
      [0, 0, 0],
      [48, 0, 0],
      [48, 36, 0],
    ]),
    supply.id,
    newId,
  );
  project = solvedAlong(project, back, straight);
  const failure = { reason: 'End is inside "Partition".', obstacleId: wall.id, roomSide: null };
  return recordSolve(project, walledIn.id, sceneOf(project, walledIn), { status: 'FAILED', failure });
}
