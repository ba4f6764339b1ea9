import type { Page } from 'playwright-core';

import { press } from './workout';

export const see = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).waitFor();

export const confirm = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name }).click();

/** From any tab, to Welcome. */
export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Sign out');
  await confirm(page, 'Sign out');
  await page.getByLabel('E-mail address').waitFor();
}
