import assert from 'node:assert/strict';
import { test } from 'node:test';

import { needsChromium } from '@/tests/support/chromium';
import { puppetCamera } from '@/tests/support/figure-camera';
import { press } from '@/tests/support/page';
import { meetsShield, pickApps } from '@/tests/support/shield';
import { countingStarts, firstMission, openMission, readyShows, startWorkout } from '@/tests/support/workout';

test('Completion unlocks', needsChromium, async (t) => {
  const app = await openMission(t, { history: firstMission({ squat: 19, pushup: 9, jumping_jack: 31 }) });
  const { page } = app;
  await pickApps(page);
  assert.equal(await meetsShield(page), true);

  const member = await puppetCamera(page);
  await startWorkout(page);
  // The browser build fetches its model once. From the first picture on, nothing needs the network.
  await member.pose('squat');
  await readyShows(page);
  await app.context.setOffline(true);
  await member.perform('squat', 1);
  for (const [exerciseId, name] of [
    ['jumping_jack', 'Jumping jacks'],
    ['pushup', 'Push-ups'],
  ] as const) {
    await page.getByRole('heading', { name }).waitFor();
    await member.pose(exerciseId);
    await countingStarts(page);
    await member.perform(exerciseId, 1);
  }

  // 20 × 0.65 + 10 × 1.35 + 32 × 0.4, and 5 for a streak of one.
  await page.getByRole('heading', { name: 'Mission complete' }).waitFor();
  await page
    .getByText(/^\+44\b/)
    .filter({ visible: true })
    .first()
    .waitFor();
  await press(page, 'Done');
  await page.getByText('Unlocked until midnight', { exact: true }).waitFor();
  assert.equal(await meetsShield(page), false);

  const reopened = await app.relaunch(() => app.context.setOffline(false));
  await reopened.getByText('Unlocked until midnight', { exact: true }).waitFor();
  await reopened
    .getByText(/\b44\b.*XP/)
    .first()
    .waitFor();
  assert.equal(await meetsShield(reopened), false);
});
