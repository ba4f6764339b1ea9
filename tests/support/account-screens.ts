import type { Page } from 'playwright-core';

import { confirm, openTab, press } from './page';

/** From any tab, to Welcome. */
export async function signOut(page: Page) {
  await openTab(page, 'Profile');
  await press(page, 'Sign out');
  await confirm(page, 'Sign out');
  await page.getByLabel('E-mail address').waitFor();
}
