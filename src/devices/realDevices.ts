import { randomUUID } from 'expo-crypto';

import { openDatabase } from './database';
import type { Devices } from './devices';
import { files } from './files';
import { printer } from './printer';

export const realDevices: Devices = {
  openDatabase,
  newId: randomUUID,
  files,
  printer,
};
