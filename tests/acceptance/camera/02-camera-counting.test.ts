import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { needsChromium } from '@/tests/support/chromium';
import { clipCamera, loadClip, needsClips } from '@/tests/support/clip-camera';
import { puppetCamera } from '@/tests/support/figure-camera';
import { press } from '@/tests/support/page';
import { countingStarts, countShows, openMission, startWorkout, watch } from '@/tests/support/workout';

const ONE_TO_TWENTY = Array.from({ length: 20 }, (_, index) => `${index + 1} of 20 reps`);

async function assertBarIsFull(page: Page) {
  await page.getByRole('heading', { name: 'Jumping jacks' }).waitFor();
  const bar = page.getByRole('progressbar', { name: 'Squats', exact: true });
  assert.equal(await bar.getAttribute('aria-valuenow'), '20');
  assert.equal((await bar.locator('div').first().boundingBox())!.width, (await bar.boundingBox())!.width);
}

test('Camera counting', needsChromium, async (t) => {
  const { page } = await openMission(t);
  const member = await puppetCamera(page);
  const counts = await watch(page, '[role=status][aria-label$=reps]', 'aria-label');
  await startWorkout(page);
  await member.pose('squat');
  await countingStarts(page);

  await member.perform('squat', 19, { periodMs: 1200 });
  await member.pose('squat');
  await countShows(page, '19 of 20 reps');
  await member.perform('squat', 1);

  await assertBarIsFull(page);
  assert.deepEqual(await counts(), ['0 of 20 reps', ...ONE_TO_TWENTY]);
});

test('Camera counting, on real video and through a whole mission', needsClips, async (t) => {
  // 19 squats in 41 seconds, played in a loop.
  const camera = clipCamera(t, 'squat-01');
  const { page } = await openMission(t, { camera });
  const counts = await watch(page, '[role=status][aria-label$=reps]', 'aria-label');
  await startWorkout(page);
  await countShows(page, /^[1-9]\d* of/);
  const firstRepMs = performance.now();
  await countShows(page, /^(19|20) of/, 120_000);
  assert.ok(performance.now() - firstRepMs > 33_000, 'the count ran ahead of the person');

  // The person in a loop never stops, and so is counted past the target.
  await countShows(page, '21 of 20 reps');
  assert.deepEqual(
    (await counts()).filter((count) => ONE_TO_TWENTY.includes(count)),
    ONE_TO_TWENTY,
  );
  await press(page, 'Next');
  await assertBarIsFull(page);

  for (const [clip, onward] of [
    ['jumping_jack-02', 'Next'],
    ['pushup-06', 'Finish'],
  ]) {
    await press(page, 'Pause');
    loadClip(camera, clip);
    await press(page, 'Resume');
    await page.getByRole('button', { name: onward }).click({ timeout: 120_000 });
  }
  await page.getByText('+44 XP').filter({ visible: true }).first().waitFor();
  await press(page, 'Done');
  await page.reload();
  await page.getByText('Done for today', { exact: true }).waitFor();
  await page.getByText('+44 XP').waitFor();
});
