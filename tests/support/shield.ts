import type { Page } from 'playwright-core';

export const TWO_APPS = ['Clips', 'Feed'];

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export async function allowScreenTime(page: Page) {
  await button(page, 'Allow Screen Time').click();
  await button(page, 'Allow').click();
}

/** Toggles example apps or categories in the open picker, and leaves it. */
export async function chooseInPicker(page: Page, names: string[], leaveBy = 'Done') {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await button(page, leaveBy).click();
}

/** From Home. */
export async function openBlockedApps(page: Page) {
  await page.getByRole('button', { name: /^(Locked|Unlocked until midnight)\./ }).click();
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
  await openBlockedApps(page);
  const shown = await openExampleApp(page, app);
  await button(page, 'Back').click();
  return !shown.includes(`${app} is open`);
}
