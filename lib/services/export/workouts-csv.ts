import { unparse } from 'papaparse';

import { EXERCISES, unitOf } from '@/lib/rules/program/exercises';
import type { WorkoutSession } from '@/types/records';

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** No ids, which a spreadsheet can take for numbers or formulas, and no decimals, whose mark depends on the country. */
const COLUMNS: Record<string, (session: WorkoutSession) => string | number | undefined> = {
  Date: ({ date }) => date,
  'Started (UTC)': ({ startedAt }) => startedAt.slice(0, 19).replace('T', ' '),
  Exercise: ({ exerciseId }) => EXERCISES[exerciseId].name,
  Count: ({ count }) => count,
  Unit: ({ exerciseId }) => unitOf(exerciseId, 0),
  'Longest set': ({ longestSet }) => longestSet,
  'Duration (seconds)': ({ durationSec }) => durationSec,
  'Part of': ({ missionId }) => (missionId === null ? 'Extra session' : 'Mission'),
};

/** A row for each session, oldest first. */
export function workoutsCsv(sessions: WorkoutSession[]): string {
  const cells = Object.values(COLUMNS);
  const rows = [...sessions]
    .sort((a, b) => Number(a.startedAt > b.startedAt) - Number(a.startedAt < b.startedAt))
    .map((session) => cells.map((cell) => cell(session)));
  return `${BYTE_ORDER_MARK}${unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: true })}\r\n`;
}
