import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, type OpenDatabase } from './database.types';

export const openDatabase: OpenDatabase = () => openDatabaseAsync(DATABASE_NAME);
