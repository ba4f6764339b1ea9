import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createDatabase } from './database';

/** expo-sqlite cannot rename a file, so one is set aside by going on to the next number. */
const FILE_NUMBER_KEY = 'database.file-number';

const readFileNumber = async () => Number(await AsyncStorage.getItem(FILE_NUMBER_KEY));
const fileName = (number: number) => (number === 0 ? 'workout-blocker.db' : `workout-blocker-${number}.db`);

let opened: SQLiteDatabase | undefined;

export const database = createDatabase({
  open: async () => (opened = await openDatabaseAsync(fileName(await readFileNumber()))),

  async setAside() {
    await AsyncStorage.setItem(FILE_NUMBER_KEY, String((await readFileNumber()) + 1));
    await opened?.closeAsync().catch(() => undefined);
  },

  async deleteThoseSetAside() {
    const numbers = Array.from({ length: await readFileNumber() }, (_, number) => number);
    // One that was deleted before rejects.
    await Promise.allSettled(numbers.map((number) => deleteDatabaseAsync(fileName(number))));
  },
});
