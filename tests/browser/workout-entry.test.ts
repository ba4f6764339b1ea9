import assert from 'node:assert/strict';
import { test } from 'node:test';

import { needsChromium } from '@/tests/support/chromium';
import { headingShows, press } from '@/tests/support/page';
import { openMission, startWorkout } from '@/tests/support/workout';

test('without the camera there is a way to Settings and no way to count', needsChromium, async (t) => {
  const { page } = await openMission(t, { camera: null });
  await startWorkout(page);
  await headingShows(page, 'Camera access is off');
  assert.equal(await page.getByRole('textbox').count(), 0);
  const told = page.waitForEvent('dialog').then(async (dialog) => (await dialog.dismiss(), dialog.message()));
  await press(page, 'Open Settings');
  assert.match(await told, /permissions/);
  await press(page, 'Leave workout');
  await page.getByRole('heading', { name: "Today's mission" }).waitFor();
});

test(
  'an address for a Pro exercise opens the Paywall, and one for no exercise leads Home',
  needsChromium,
  async (t) => {
    const { page, backend } = await openMission(t);
    await page.goto(`${backend.url}/workout?exercise=plank`);
    await page.waitForURL('**/paywall');
    await page.goto(`${backend.url}/workout?exercise=constructor`);
    await headingShows(page, "Today's mission");
  },
);
