import type { Page } from 'playwright-core';

import { confirm, openTab, press } from './page';

/** From any tab, to the screen behind a row of Profile. Back leads to the tabs again. */
export async function openSetting(page: Page, row: string) {
  await openTab(page, 'Profile');
  await press(page, new RegExp(`^${row}\\b`));
}

export const openAccount = (page: Page) => openSetting(page, 'Account');

/** From any tab, to Welcome. */
export async function signOut(page: Page) {
  await openAccount(page);
  await press(page, 'Sign out');
  await confirm(page, 'Sign out');
  await page.getByLabel('E-mail address').waitFor();
}
