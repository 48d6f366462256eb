import type { Database } from '@/devices/database.types';

import { MIGRATIONS } from './migrations';

export async function inTransaction(database: Database, work: () => Promise<unknown>): Promise<void> {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    await work();
    await database.execAsync('COMMIT');
  } catch (error) {
    // After a full disk SQLite has rolled back already, and its complaint about that must not hide the cause.
    await database.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** Readies a fresh connection, and brings its schema up to date one whole step at a time. */
export async function prepareConnection(database: Database): Promise<void> {
  await database.execAsync('PRAGMA foreign_keys = ON');
  const [{ user_version: version }] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (version > MIGRATIONS.length)
    throw new Error('They were saved by a newer version of the app. Update it to open them.');
  for (let step = version; step < MIGRATIONS.length; step++) {
    await inTransaction(database, () => database.execAsync(`${MIGRATIONS[step]} PRAGMA user_version = ${step + 1};`));
  }
}

type Enqueue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work strictly in turn. On one connection, a statement would otherwise join another caller's transaction. */
export function createQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
