import type { Page } from 'playwright-core';

/** Buys Pro from any tab, and ends on Home. */
export async function buyPro(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Free plan' }).click();
  await page.getByRole('button', { name: 'Buy', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
}
