import type { UserProfile } from '@/types/records';

import type { AccountHistory } from './account-history';
import { shiftDate, toInstant } from './dates';
import type { Context } from './mission';
import { laterProfile } from './stats';

export type ProgramEdit = Partial<Pick<UserProfile, 'ageYears' | 'level' | 'goal' | 'excludedExercises'>>;
export type ProfileEdit = ProgramEdit & Partial<Pick<UserProfile, 'reminderTime'>>;

/** The newest version, which may not apply yet. */
export function newestProfile(history: AccountHistory): UserProfile {
  const profile = history
    .after(history.today, 'profile')
    .reduce(laterProfile, history.morning(history.today).profile);
  const [reminder] = history.on(null, 'reminder');
  return reminder ? { ...profile, reminderTime: reminder.time } : profile;
}

/** An edit always follows the one that it was made on, even in the same millisecond. */
const editTime = (atMs: number, previous: { editedAt: string } | undefined): string =>
  toInstant(previous ? Math.max(atMs, Date.parse(previous.editedAt) + 1) : atMs);

/** It applies from the day after the history's today. */
export function recordProgramEdit(
  history: AccountHistory,
  edit: ProgramEdit,
  atMs: number,
  { now, deviceId }: Context,
): void {
  const profile = newestProfile(history);
  const version = { appliesFrom: shiftDate(history.today, 1), editedAt: editTime(atMs, profile), deviceId };
  history.put({ kind: 'profile', body: { ...profile, ...edit, ...version, timezone: now.timeZone } });
}

/** The reminder is a record of its own, so that setting it undoes no other phone's edit of the program. */
export function recordReminder(
  history: AccountHistory,
  time: string | null,
  { now, deviceId }: Context,
): void {
  const editedAt = editTime(now.trustedMs, history.on(null, 'reminder')[0] ?? newestProfile(history));
  history.put({ kind: 'reminder', body: { time, editedAt, deviceId } });
}
