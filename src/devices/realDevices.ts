import { randomUUID } from 'expo-crypto';

import { camera } from './camera';
import { openDatabase } from './database';
import type { Devices } from './devices';
import { files } from './files';
import { motion } from './motion';
import { printer } from './printer';

export const realDevices: Devices = {
  openDatabase,
  newId: randomUUID,
  files,
  printer,
  sights: [{ name: 'this device', camera, motion }],
};
