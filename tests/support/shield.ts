import type { Page } from 'playwright-core';

import { shiftDate } from '@/lib/rules/time/dates';
import { createIphone } from '@/lib/services/shield/simulator/iphone';

import type { App } from './app';
import { historyBefore } from './history';
import { button } from './page';

export const TWO_APPS = ['Clips', 'Feed'];

export async function allowScreenTime(page: Page) {
  await button(page, 'Continue').click();
  await button(page, 'Allow').click();
}

/** Toggles example apps or categories in the open picker, and leaves it. */
export async function chooseInPicker(page: Page, names: string[], leaveBy = 'Done') {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await button(page, leaveBy).click();
}

/** From Home. */
export async function openBlockedApps(page: Page) {
  await page.getByRole('button', { name: /\. Blocked apps$/ }).click();
  await page.getByRole('heading', { name: 'Blocked apps' }).waitFor();
}

/** From Home and back: gives the permission and picks apps, as a member who skipped onboarding must. */
export async function pickApps(page: Page, apps = TWO_APPS) {
  await openBlockedApps(page);
  await allowScreenTime(page);
  await button(page, 'Pick apps').click();
  await chooseInPicker(page, apps);
  await page.getByRole('button', { name: /^Save/ }).click();
  await page.getByText(/^(Blocked|Open) now$/).waitFor();
  await button(page, 'Back').click();
}

/** On Blocked apps: opens an example app and returns what the simulated iPhone shows. */
export async function openExampleApp(page: Page, app: string): Promise<string> {
  await button(page, `Open ${app}`).click();
  const shown = await page.getByRole('dialog').innerText();
  await button(page, 'Close').click();
  return shown;
}

/** From Home and back: opens an example app, and says whether the shield stood in its way. */
export async function meetsShield(page: Page, app = TWO_APPS[0]): Promise<boolean> {
  // The shield follows the day's state by a moment. Home's card says when the two agree.
  const agreed =
    /^(Locked\..* \d.* blocked|Unlocked until midnight\..* \d.* open|.* Nothing is being blocked)\./;
  await page.getByRole('button', { name: agreed }).waitFor();
  await openBlockedApps(page);
  const shown = await openExampleApp(page, app);
  await button(page, 'Back').click();
  return !shown.includes(`${app} is open`);
}

/** The records of a member whose first mission, on `date`, is completed. */
export function completedOn(date: string) {
  return historyBefore(shiftDate(date, 1), 'C').filter(
    ({ kind, body }) => kind !== 'mission' || body.date === date,
  );
}

/** With the page closed: runs the simulated iPhone that it left in storage, in UTC, and opens an example app. */
export async function shieldedWhileKilled(
  { context }: App,
  atMs: number,
  name = TWO_APPS[0],
): Promise<boolean> {
  const { origins } = await context.storageState();
  const saved = origins
    .flatMap(({ localStorage }) => localStorage)
    .find((item) => item.name === 'simulated-iphone');
  const device = { nowMs: () => atMs, timeZone: () => 'UTC' };
  const iphone = createIphone(JSON.parse(saved!.value), { device, askMember: async () => false });
  iphone.wake();
  return iphone.isBlocked({ name });
}
