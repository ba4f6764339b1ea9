import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from './database';

export const database = createDatabase(() => openDatabaseAsync('workout-blocker.db'));
