import { randomUUID } from 'expo-crypto';

import { camera } from './camera';
import { openDatabase } from './database';
import type { Devices } from './devices';
import { files } from './files';
import { keepAwake } from './keepAwake';
import { motion } from './motion';
import { printer } from './printer';

export const realDevices: Devices = {
  openDatabase,
  newId: randomUUID,
  keepAwake,
  files,
  printer,
  sights: [{ name: 'this device', camera, motion }],
};
