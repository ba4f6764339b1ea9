import type { TestContext } from 'node:test';

import type { Page } from 'playwright-core';

import type { ExerciseId } from '@/types/exercise';
import type { AccountRecord } from '@/types/records';

import { DEFAULT_DATE, openApp, type PhoneOptions } from './app';
import type { Puppet } from './figure-camera';
import { historyBefore } from './history';
import { press } from './page';

/** A beginner's first mission (20 squats, 32 jumping jacks, 10 push-ups), with some of it done. */
export function firstMission(done: Partial<Record<ExerciseId, number>> = {}): AccountRecord[] {
  return historyBefore(DEFAULT_DATE, '').map((record) => {
    if (record.kind !== 'mission' || Object.keys(done).length === 0) return record;
    const targets = record.body.targets.map((target) => ({ ...target, done: done[target.exerciseId] ?? 0 }));
    return { kind: 'mission', body: { ...record.body, targets, status: 'in_progress' } };
  });
}

/** Opens Home on that mission, until the test ends. */
export async function openMission(t: TestContext, options: PhoneOptions = {}) {
  const app = await openApp({ history: firstMission(), ...options });
  t.after(() => app.close());
  await app.page.getByRole('heading', { name: "Today's mission" }).waitFor();
  return app;
}

export const startWorkout = (page: Page) => press(page, /^(Start|Resume)\b/);

const counter = (page: Page) => page.getByRole('status', { name: /^\d+ (of \d+ )?(rep|second|breath)s?$/ });

export const readCount = async (page: Page) => parseInt((await counter(page).getAttribute('aria-label'))!);

/** Waits for the count as a screen reader says it: "3 of 20 reps". */
export const countShows = (page: Page, name: string | RegExp, timeout?: number) =>
  page.getByRole('status', { name, exact: true }).waitFor({ timeout });

export const bannerShows = (page: Page, text: string) =>
  page.getByRole('alert').filter({ hasText: text }).waitFor();

/** Waits until the camera sees the start pose and the demonstration has made way for the count. */
export const countingStarts = (page: Page) => counter(page).waitFor();

/** Waits until the camera sees the start pose. A rep counts from then on, while the demonstration is still up. */
export const readyShows = (page: Page) =>
  page.getByText('Ready', { exact: true }).or(counter(page)).waitFor();

/** Stands up, waits to be seen, and does so many squats. */
export async function doSquats(page: Page, member: Puppet, times: number) {
  await member.pose('squat');
  await readyShows(page);
  await member.perform('squat', times);
}

/** Records every value that an attribute of the matching element takes, however briefly. */
export async function watch(
  page: Page,
  selector: string,
  attribute: string,
): Promise<() => Promise<string[]>> {
  const seen = await page.evaluateHandle(
    ([selector, attribute]) => {
      const values: string[] = [];
      new MutationObserver(() => {
        const value = document.querySelector(selector)?.getAttribute(attribute);
        if (value && value !== values.at(-1)) values.push(value);
      }).observe(document.body, { subtree: true, childList: true, attributeFilter: [attribute] });
      return values;
    },
    [selector, attribute],
  );
  return () => seen.jsonValue();
}
