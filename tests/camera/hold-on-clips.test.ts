import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_DATE } from '@/tests/support/app';
import { clipCamera, loadClip, needsClips } from '@/tests/support/clip-camera';
import { historyBefore } from '@/tests/support/history';
import { press } from '@/tests/support/page';
import { meetsShield, pickApps } from '@/tests/support/shield';
import { openMission, startWorkout, watch } from '@/tests/support/workout';

const targets = [
  { exerciseId: 'plank', target: 32, done: 0 },
  { exerciseId: 'pushup', target: 10, done: 5 },
  { exerciseId: 'squat', target: 20, done: 16 },
];
const history = historyBefore(DEFAULT_DATE, '', { isPro: true }).map((record) =>
  record.kind === 'mission'
    ? { ...record, body: { ...record.body, targets, status: 'in_progress' } }
    : record,
);

test(
  'a minute of lying on the floor earns nothing, and a real plank then leads to the unlock',
  needsClips,
  async (t) => {
    // Face down, and then propped on the forearms, in a loop.
    const camera = clipCamera(t, 'none-15');
    const { page } = await openMission(t, { camera, history });
    await pickApps(page);
    assert.equal(await meetsShield(page), true);
    const counts = await watch(page, '[role=status][aria-label$=seconds]', 'aria-label');
    await startWorkout(page);

    await page.getByText('Lift your hips off the floor').first().waitFor();
    await page.waitForTimeout(60_000);
    assert.deepEqual(
      (await counts()).filter((count) => count !== '0 of 32 seconds'),
      [],
    );

    for (const [clip, onward] of [
      ['more/plank-q01', 'Next'],
      ['pushup-06', 'Next'],
      ['squat-01', 'Finish'],
    ]) {
      await press(page, 'Pause');
      loadClip(camera, clip);
      await press(page, 'Resume');
      await page.getByRole('button', { name: onward }).click({ timeout: 120_000 });
    }
    assert.ok((await counts()).includes('32 of 32 seconds'));
    await page.getByRole('heading', { name: 'Mission complete' }).waitFor();
    await press(page, 'Done');
    await page.getByText('Unlocked until midnight', { exact: true }).waitFor();
    assert.equal(await meetsShield(page), false);
  },
);
