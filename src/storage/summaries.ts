import * as v from 'valibot';

import { MATERIALS } from '@/core/model/pipe';
import { DerivedPointSchema } from '@/core/model/primitives';
import type { Database } from '@/devices/database.types';

import { childrenBy, cornersFrom } from './fromRows';
import type { Row } from './tables';

const RUNS_PER_THUMBNAIL = 4;

const ProjectSummarySchema = v.object({
  id: v.string(),
  name: v.string(),
  updatedAt: v.string(),
  routeCount: v.number(),
  // One damaged project must not keep the others from being listed. Opening it reports the damage.
  runs: v.fallback(
    v.array(
      v.object({ material: v.picklist(MATERIALS), corners: v.pipe(v.array(DerivedPointSchema), v.minLength(2)) }),
    ),
    [],
  ),
});

/** A project as the list shows it. `runs` are its first few paths, for the thumbnail. */
export type ProjectSummary = v.InferOutput<typeof ProjectSummarySchema>;

const THUMBNAIL_ROUTES = `
  SELECT id, projectId, material FROM (
    SELECT id, projectId, material, row_number() OVER (PARTITION BY projectId ORDER BY seq) AS place
    FROM routes WHERE solvedAt IS NOT NULL
  ) WHERE place <= ${RUNS_PER_THUMBNAIL}`;

export async function readSummaries(database: Database): Promise<ProjectSummary[]> {
  const select = (sql: string): Promise<Row[]> => database.getAllAsync<Row>(sql, []);
  const projects = await select(`
    SELECT id, name, updatedAt, (SELECT count(*) FROM routes WHERE projectId = projects.id) AS routeCount
    FROM projects ORDER BY updatedAt DESC, rowid DESC`);
  const routesOf = childrenBy('projectId', await select(THUMBNAIL_ROUTES));
  const segments = await select(
    `SELECT * FROM segments WHERE routeId IN (SELECT id FROM (${THUMBNAIL_ROUTES})) ORDER BY seq`,
  );
  const segmentsOf = childrenBy('routeId', segments);
  return projects.map((project) => {
    const runs = routesOf(project).map((route) => ({ ...route, corners: cornersFrom(segmentsOf(route)) }));
    return v.parse(ProjectSummarySchema, { ...project, runs });
  });
}
