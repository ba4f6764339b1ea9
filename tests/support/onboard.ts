import type { Page } from 'playwright-core';

import { button } from './page';
import { allowScreenTime, chooseInPicker, TWO_APPS } from './shield';

/** Goes through onboarding and ends on Home, with two example apps blocked. */
export async function onboard(
  page: Page,
  { age = 30, level = 'Beginner', goal = 'General', apps = TWO_APPS } = {},
) {
  await page.getByLabel('Age', { exact: true }).fill(String(age));
  await page.getByRole('radio', { name: level }).click();
  await page.getByRole('radio', { name: goal }).click();
  await button(page, 'Continue').click();

  await page.getByText('Step 2 of 4').waitFor();
  await button(page, 'Continue').click({ trial: true });
  const cameraAnswer = page.getByText(/^Camera access is o/);
  if (!(await cameraAnswer.isVisible())) await button(page, 'Continue').click();
  await cameraAnswer.waitFor();
  await button(page, 'Continue').click();

  await page.getByText('Step 3 of 4').waitFor();
  // Another account on this phone may have allowed it, and picked the apps.
  if (await page.getByText('Screen Time access is on.').isVisible()) await button(page, 'Continue').click();
  else await allowScreenTime(page);

  await page.getByRole('heading', { name: 'Your list' }).waitFor();
  if (apps.length > 0 && (await button(page, 'Pick apps').isVisible())) {
    await button(page, 'Pick apps').click();
    await chooseInPicker(page, apps);
    await button(page, 'Edit apps').waitFor();
  }
  await button(page, 'Create my program').click();
  await page.getByRole('heading', { name: "Today's mission" }).waitFor();
}
