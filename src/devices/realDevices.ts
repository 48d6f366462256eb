import { randomUUID } from 'expo-crypto';

import { openDatabase } from './database';
import type { Devices } from './devices';

export const realDevices: Devices = {
  openDatabase,
  newId: randomUUID,
};
