import type { ExerciseId } from '@/types/exercise';
import type { AccountRecord, Bodies, IsoDate, ProgramEdit, UserProfile } from '@/types/records';

import type { AccountHistory } from '../history/account-history';
import { shiftDate, toInstant } from '../time/dates';
import { difficultyAtLevel, START_DIFFICULTY } from './program';

export type ProfileEdit = ProgramEdit & Partial<Pick<UserProfile, 'reminderTime'>>;

type Field = keyof ProfileEdit;

/** The first profile with the edits since. For each field, its own latest edit wins. */
export interface Profile extends UserProfile {
  excludedExercises: ExerciseId[];
  /** Whether difficulty goes back to the level's start on the next morning, which uses this up. */
  easier: boolean;
  editedMs: Partial<Record<Field, number>>;
}

/** An edit as the member made it, of any number of fields. */
export interface TimedEdit {
  change: ProfileEdit;
  atMs: number;
}

const fieldsOf = (change: ProfileEdit) => Object.keys(change) as Field[];

export const firstProfile = (record: UserProfile): Profile =>
  withEdits({ ...record, excludedExercises: [], easier: false, editedMs: {} }, [record]);

function asEdit(record: UserProfile | Bodies['edit']): TimedEdit {
  const atMs = Date.parse(record.editedAt);
  if ('change' in record) return { change: record.change, atMs };
  const { ageYears, level, goal, excludedExercises = [], reminderTime } = record;
  return { change: { ageYears, level, goal, excludedExercises, reminderTime }, atMs };
}

/** Returns `profile` itself if it has a later edit of every field in question. */
export function withEdits(profile: Profile, records: readonly (UserProfile | Bodies['edit'])[]): Profile {
  let edited = profile;
  for (const { change, atMs } of records.map(asEdit)) {
    for (const field of fieldsOf(change)) {
      if (atMs <= (edited.editedMs[field] ?? 0)) continue;
      edited = { ...edited, [field]: change[field], editedMs: { ...edited.editedMs, [field]: atMs } };
    }
  }
  return edited;
}

/** With the edits that do not apply yet. */
export function newestProfile(history: AccountHistory): Profile {
  const { today } = history;
  const later = [...history.after(today, 'profile'), ...history.after(today, 'edit')];
  const profile = withEdits(history.morning(today).profile, later);
  const [reminder] = history.on(null, 'reminder');
  if (!reminder) return profile;
  const editedMs = { ...profile.editedMs, reminderTime: Date.parse(reminder.editedAt) };
  return { ...profile, reminderTime: reminder.time, editedMs };
}

/** The difficulty on the morning from which the profile `to` applies. */
export function difficultyAfterEdit(difficulty: number, from: Profile, to: Profile): number {
  const atLevel = difficultyAtLevel(difficulty, from.level, to.level);
  return to.easier ? Math.min(atLevel, START_DIFFICULTY[to.level]) : atLevel;
}

/**
 * What a form's values change. The fields that it left as they were must not undo another phone's edits,
 * and an edit always follows the one that it was made on, even in the same millisecond.
 */
export function editOf(profile: Profile, values: ProfileEdit, nowMs: number): TimedEdit {
  const fields = fieldsOf(values).filter(
    (field) => values[field] !== undefined && String(values[field]) !== String(profile[field]),
  );
  return {
    change: Object.fromEntries(fields.map((field) => [field, values[field]])),
    atMs: Math.max(nowMs, ...fields.map((field) => (profile.editedMs[field] ?? 0) + 1)),
  };
}

/** One for each field. The reminder changes at once, and the program from the day after `madeOn`. */
export function editRecords({ change, atMs }: TimedEdit, madeOn: IsoDate, deviceId: string): AccountRecord[] {
  const author = { editedAt: toInstant(atMs), deviceId };
  const appliesFrom = shiftDate(madeOn, 1);
  return fieldsOf(change).map((field) =>
    field === 'reminderTime'
      ? { kind: 'reminder', body: { time: change.reminderTime ?? null, ...author } }
      : { kind: 'edit', body: { change: { [field]: change[field] }, appliesFrom, ...author } },
  );
}
