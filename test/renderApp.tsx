import { renderRouter } from 'expo-router/testing-library';

import { DevicesContext } from '@/features/shell/services';
import { Store } from '@/storage/store';

import { newId } from './builders';
import { openMemoryDatabase } from './memoryDatabase';

/** The whole app on a database in memory that holds `projects`. Hand in any other device that the test reaches. */
export async function renderApp({ projects = [], url = '/', devices = {} } = {}) {
  const database = await openMemoryDatabase();
  await (await Store.open(database)).addProjects(projects);
  const allDevices = { openDatabase: async () => database, newId, ...devices };
  const wrapper = ({ children }) => <DevicesContext value={allDevices}>{children}</DevicesContext>;
  renderRouter('src/app', { initialUrl: url, wrapper });
  return { database };
}
