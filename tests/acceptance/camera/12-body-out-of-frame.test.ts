import assert from 'node:assert/strict';
import { test } from 'node:test';

import { needsChromium } from '@/tests/support/chromium';
import { clipCamera, needsClips } from '@/tests/support/clip-camera';
import { puppetCamera } from '@/tests/support/figure-camera';
import {
  bannerShows,
  doSquats,
  countShows,
  openMission,
  readCount,
  startWorkout,
} from '@/tests/support/workout';

test('Body out of frame', needsChromium, async (t) => {
  const { page } = await openMission(t);
  const member = await puppetCamera(page);
  await startWorkout(page);
  await doSquats(page, member, 2);
  await countShows(page, '2 of 20 reps');

  await member.leave();
  await bannerShows(page, 'Counting paused');
  await bannerShows(page, 'Step into view');
  assert.equal(await readCount(page), 2);

  await member.pose('squat');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  assert.equal(await readCount(page), 2);
  await member.perform('squat', 1);
  await countShows(page, '3 of 20 reps');
});

test('Body out of frame, on real video', needsClips, async (t) => {
  // After seven seconds the picture slides until the person is out of it, and stays so until the loop restarts.
  const slideAway = "trim=0:15,pad=2*iw:ih:0:0:gray,crop=iw/2:ih:'min(iw/2,max(0,t-7)*iw)':0";
  const { page } = await openMission(t, { camera: clipCamera(t, 'squat-01', slideAway) });
  await startWorkout(page);
  await countShows(page, /^[1-9]\d* of/);

  await bannerShows(page, 'Counting paused');
  await bannerShows(page, 'Step into view');
  const count = await readCount(page);
  await page.getByText('Counting paused').waitFor({ state: 'hidden' });
  assert.equal(await readCount(page), count);
  await countShows(page, `${count + 1} of 20 reps`);
});
