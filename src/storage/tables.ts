import { dequal } from 'dequal';

import type { Database, SqlValue } from '@/devices/database.types';

export type Row = { id: string } & Record<string, SqlValue>;

const OF_ROUTES = 'routeId IN (SELECT id FROM routes WHERE projectId = ?)';

/** How each table's rows are found for one project. Parents come before their children. */
const PROJECT_FILTERS = {
  projects: 'id = ?',
  routes: 'projectId = ? ORDER BY seq',
  nodes: OF_ROUTES,
  passThroughPoints: `${OF_ROUTES} ORDER BY seq`,
  inlineFittings: `${OF_ROUTES} ORDER BY seq`,
  segments: `${OF_ROUTES} ORDER BY seq`,
  fittingUses: OF_ROUTES,
  obstacles: 'projectId = ? ORDER BY seq',
  openings: 'obstacleId IN (SELECT id FROM obstacles WHERE projectId = ?) ORDER BY seq',
  prices: 'projectId = ? ORDER BY seq',
  customFittings: 'projectId = ? ORDER BY seq',
};

type ProjectTable = keyof typeof PROJECT_FILTERS;
type Table = ProjectTable | 'rememberedFittings' | 'settings';
export type ProjectRows = Record<ProjectTable, Row[]>;

const PROJECT_TABLES = Object.keys(PROJECT_FILTERS) as ProjectTable[];

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 400;

export async function readProjectRows(database: Database, projectId: string): Promise<ProjectRows> {
  const rows: Partial<ProjectRows> = {};
  for (const table of PROJECT_TABLES) {
    rows[table] = await database.getAllAsync<Row>(`SELECT * FROM ${table} WHERE ${PROJECT_FILTERS[table]}`, [
      projectId,
    ]);
  }
  return rows as ProjectRows;
}

export async function writeProjectRows(
  database: Database,
  before: ProjectRows | null,
  after: ProjectRows,
): Promise<void> {
  for (const table of PROJECT_TABLES) await writeDifference(database, table, before?.[table] ?? [], after[table]);
}

/** Deletes the rows that have gone, and writes those that are new or changed. */
export async function writeDifference(database: Database, table: Table, before: Row[], after: Row[]): Promise<void> {
  const earlier = new Map(before.map((row) => [row.id, row]));
  const changed = after.filter((row) => !dequal(row, earlier.get(row.id)));
  for (const { id } of after) earlier.delete(id);
  if (earlier.size > 0) {
    const goneIds = JSON.stringify([...earlier.keys()]);
    await database.runAsync(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [goneIds]);
  }
  for (let from = 0; from < changed.length; from += ROWS_PER_STATEMENT) {
    await upsert(database, table, changed.slice(from, from + ROWS_PER_STATEMENT));
  }
}

// REPLACE would delete the row first, and its children with it.
async function upsert(database: Database, table: Table, rows: Row[]): Promise<void> {
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns.filter((name) => name !== 'id').map((name) => `"${name}" = excluded."${name}"`);
  await database.runAsync(
    `INSERT INTO ${table} (${columns.map((name) => `"${name}"`).join()}) VALUES ${rows.map(() => placeholders).join()}
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    rows.flatMap((row) => columns.map((name) => row[name])),
  );
}
