import type { Page } from 'playwright-core';

import { mondayOf } from '@/lib/rules/time/dates';
import type { AccountRecord } from '@/types/records';

import { confirm, openTab, press } from './page';

export async function openProgress(page: Page, part: 'Ranks' | 'Badges' | 'History' | 'Exercises') {
  await openTab(page, 'Progress');
  await openTab(page, part);
}

export async function spendJoker(page: Page) {
  await press(page, 'Use joker');
  await confirm(page, 'Use joker');
  await page.getByRole('alertdialog').waitFor({ state: 'hidden' });
}

export const ceremony = (page: Page) => page.getByRole('dialog', { name: 'Promotion' });

export const promotedTo = (page: Page, rank: string) =>
  ceremony(page).getByRole('heading', { name: `Promoted to ${rank}` });

/** A marked day of the calendar on Progress, such as "4 March: Joker". */
export const calendarDay = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** The total that the XP bar on screen stands at. */
export const shownXp = async (page: Page) =>
  Number(await page.getByRole('progressbar', { name: /^XP to / }).getAttribute('aria-valuenow'));

/** A history in which the mission of `date` has only some squats left. */
export function withSquatsLeft(history: AccountRecord[], date: string, left: number): AccountRecord[] {
  return history.map((record) => {
    if (record.kind !== 'mission' || record.body.date !== date) return record;
    const { targets } = record.body;
    if (!targets.some(({ exerciseId }) => exerciseId === 'squat')) throw new Error(`${date} has no squats.`);
    const nearlyDone = targets.map((row) => ({
      ...row,
      done: row.target - (row.exerciseId === 'squat' ? left : 0),
    }));
    return {
      kind: 'mission',
      body: { ...record.body, status: 'in_progress', activeSec: 240, targets: nearlyDone },
    };
  });
}

/** A joined challenge that a few squats complete. */
export function squatChallenge(date: string, goal: number, rewardXp: number): AccountRecord {
  const weekStart = mondayOf(date);
  const open = { completedAt: null, completedOn: null };
  return {
    kind: 'challenge',
    body: {
      id: `${weekStart}:small`,
      weekStart,
      joinedOn: date,
      exerciseId: 'squat',
      goal,
      rewardXp,
      ...open,
    },
  };
}
