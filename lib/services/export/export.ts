import type { Database } from '@/lib/db/database';
import { readWholeHistory } from '@/lib/db/whole-history';
import type { Today } from '@/lib/rules/today';
import type { SharedFile } from '@/lib/services/share/shared-file';
import { SYNC_VERSION } from '@/types/api';
import type { WorkoutSession } from '@/types/records';

import { workoutsCsv } from './workouts-csv';

/** The files in which a member takes their history away. Both are made from the phone's own data. */
export function createExports(database: Database) {
  return {
    async csv({ mission }: Today) {
      const { rows, unconfirmed } = await database.transact((sql) => readWholeHistory(sql, 'session'));
      const text = workoutsCsv([
        ...rows.map(({ body }) => JSON.parse(body) as WorkoutSession),
        ...unconfirmed.flatMap(({ sessions }) => sessions),
      ]);
      return { name: `workouts-${mission.date}.csv`, type: 'text/csv', text } satisfies SharedFile;
    },

    async json({ mission, progress }: Today) {
      const { email, rows, unconfirmed } = await database.transact(readWholeHistory);
      const head = { version: SYNC_VERSION, exportedOn: mission.date, email, progress, unconfirmed };
      // The bodies are JSON already, so they go in as they are stored, one record to a line.
      const records = rows.map(({ kind, body }) => `{"kind":${JSON.stringify(kind)},"body":${body}}`);
      const text = `${JSON.stringify(head).slice(0, -1)},"records":[\n${records.join(',\n')}\n]}\n`;
      return {
        name: `workout-blocker-${mission.date}.json`,
        type: 'application/json',
        text,
      } satisfies SharedFile;
    },
  };
}
