import type { Page } from 'playwright-core';

/** Goes through onboarding and ends on Home. */
export async function onboard(page: Page, { age = 30, level = 'Beginner', goal = 'General' } = {}) {
  await page.getByLabel('Age').fill(String(age));
  await page.getByRole('radio', { name: level }).click();
  await page.getByRole('radio', { name: goal }).click();
  await page.getByRole('button', { name: 'Create my program' }).click();
  await page.getByRole('heading', { name: "Today's mission" }).waitFor();
}
