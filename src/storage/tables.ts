import { groupBy } from '@/core/collections';
import type { Database, SqlValue } from '@/devices/database.types';

export type Row = { id: string } & Record<string, SqlValue>;

const OF_PROJECT = { join: '', projectId: 'projectId' };
const OF_ROUTE = { join: 'JOIN routes ON routes.id = routeId', projectId: 'routes.projectId' };

/** How each table's rows lead to their project. Parents come before their children. */
const PROJECT_LINKS = {
  projects: { join: '', projectId: 'id' },
  routes: OF_PROJECT,
  nodes: OF_ROUTE,
  passThroughPoints: OF_ROUTE,
  inlineFittings: OF_ROUTE,
  segments: OF_ROUTE,
  fittingUses: OF_ROUTE,
  obstacles: OF_PROJECT,
  openings: { join: 'JOIN obstacles ON obstacles.id = obstacleId', projectId: 'obstacles.projectId' },
  prices: OF_PROJECT,
  customFittings: OF_PROJECT,
};

type ProjectTable = keyof typeof PROJECT_LINKS;
type Table = ProjectTable | 'rememberedFittings' | 'settings';
export type ProjectRows = Record<ProjectTable, Row[]>;

const PROJECT_TABLES = Object.keys(PROJECT_LINKS) as ProjectTable[];

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 400;

function eachTable(rowsOf: (table: ProjectTable) => Row[]): ProjectRows {
  return Object.fromEntries(PROJECT_TABLES.map((table) => [table, rowsOf(table)])) as ProjectRows;
}

/** The rows of each project, in the order asked. It takes one statement for each table, however many projects. */
export async function readProjectRows(database: Database, projectIds: readonly string[]): Promise<ProjectRows[]> {
  const byProject = new Map<ProjectTable, Map<SqlValue, Row[]>>();
  // One at a time: on Android, expo-sqlite is not safe against statements that overlap.
  for (const table of PROJECT_TABLES) {
    const { join, projectId } = PROJECT_LINKS[table];
    const rows = await database.getAllAsync<Row>(
      `SELECT ${table}.*, ${projectId} AS owner FROM ${table} ${join} WHERE owner IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(projectIds)],
    );
    byProject.set(
      table,
      groupBy(rows.sort(bySeq), ({ owner }) => owner),
    );
  }
  return projectIds.map((id) => eachTable((table) => byProject.get(table)?.get(id) ?? []));
}

function bySeq(a: Row, b: Row): number {
  return Number(a.seq ?? 0) - Number(b.seq ?? 0);
}

export async function writeProjectRows(database: Database, before: ProjectRows[], after: ProjectRows[]): Promise<void> {
  for (const table of PROJECT_TABLES) {
    const [earlier, later] = [before, after].map((projects) => projects.flatMap((rows) => rows[table]));
    await writeDifference(database, table, earlier, later);
  }
}

/** Deletes the rows that have gone, and writes those that are new or changed. */
export async function writeDifference(database: Database, table: Table, before: Row[], after: Row[]): Promise<void> {
  const earlier = new Map(before.map((row) => [row.id, row]));
  const changed = after.filter((row) => !isStoredAs(row, earlier.get(row.id)));
  for (const { id } of after) earlier.delete(id);
  if (earlier.size > 0) {
    const goneIds = JSON.stringify([...earlier.keys()]);
    await database.runAsync(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [goneIds]);
  }
  for (let from = 0; from < changed.length; from += ROWS_PER_STATEMENT) {
    await upsert(database, table, changed.slice(from, from + ROWS_PER_STATEMENT));
  }
}

function isStoredAs(row: Row, stored: Row | undefined): boolean {
  return Object.keys(row).every((column) => row[column] === stored?.[column]);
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
