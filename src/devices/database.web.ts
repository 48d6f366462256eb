import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, type OpenDatabase } from './database.types';

// After a reload, the old page keeps its lock for a moment.
const RELOAD_GRACE_MS = 500;

let tabLock: Promise<void> | undefined;

/** Only one tab can have the database's files open, and it has them until it closes. */
function holdTabLock(onWaiting: () => void): Promise<void> {
  const timer = setTimeout(onWaiting, RELOAD_GRACE_MS);
  return new Promise<void>((resolve, reject) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request(DATABASE_NAME, holdForever).catch(reject);
  }).finally(() => clearTimeout(timer));
}

export const openDatabase: OpenDatabase = async (onWaiting) => {
  if (!window.isSecureContext) throw new Error('A browser stores data only for pages served over HTTPS or localhost.');
  await (tabLock ??= holdTabLock(onWaiting));
  // Without this, a browser that is short of space may clear the site's data. Some ask the user, so don't wait.
  void navigator.storage.persist();
  return openDatabaseAsync(DATABASE_NAME);
};
