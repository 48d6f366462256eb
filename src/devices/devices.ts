import type { NewId } from '@/core/model/primitives';

import type { OpenDatabase } from './database.types';
import type { Files } from './files.types';
import type { Printer } from './printer.types';
import type { Sight } from './sight.types';

/** All that the app needs from the machine that it runs on. An entry point hands these in. */
export interface Devices {
  openDatabase: OpenDatabase;
  newId: NewId;
  /** Keeps the screen on until the function that it returns is called. */
  keepAwake: () => () => void;
  files: Files;
  printer: Printer;
  /** AR Assist tries the first, and offers the others where that one is unavailable. */
  sights: readonly Sight[];
}
