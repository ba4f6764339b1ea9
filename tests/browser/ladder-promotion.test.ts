import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';

import { shiftDate } from '@/lib/rules/time/dates';

import { DEFAULT_DATE, openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { ceremony, promotedTo } from '../support/ladder';
import { button, exactly, headingShows, press } from '../support/page';

describe('The promotion ceremony', needsChromium, () => {
  test('is held once for each of two ranks, though the app is killed during both', async (t) => {
    const history = historyBefore(DEFAULT_DATE, 'C'.repeat(10)).filter(({ kind }) => kind !== 'ceremony');
    const app = await openApp({ history });
    t.after(app.close);
    await promotedTo(app.page, 'Trainee').waitFor();

    await promotedTo(await app.relaunch(), 'Trainee').waitFor();
    await press(app.page, 'Continue');
    await promotedTo(app.page, 'Cadet').waitFor();

    await promotedTo(await app.relaunch(), 'Cadet').waitFor();
    await press(app.page, 'Continue');
    await ceremony(app.page).waitFor({ state: 'hidden' });

    const page = await app.relaunch();
    await page.getByRole('heading', { name: 'Cadet' }).waitFor();
    assert.equal(await ceremony(page).count(), 0);
  });

  test('takes a double tap on Continue as one, over the next ceremony and over Done', async (t) => {
    const history = historyBefore(shiftDate(DEFAULT_DATE, 1), 'C'.repeat(10)).filter(
      ({ kind }) => kind !== 'ceremony',
    );
    const { page, context, backend, close } = await openApp({ history, reducedMotion: true });
    t.after(close);
    await promotedTo(page, 'Trainee').waitFor();
    await page.goto(`${backend.url}/complete`);

    for (const rank of ['Trainee', 'Cadet']) {
      await promotedTo(page, rank).waitFor();
      await button(page, 'Continue').hover();
      // Time stands still between the two taps, however slow this machine is.
      await context.clock.pauseAt((await page.evaluate<number>('Date.now()')) + 20_000);
      const tap = () => page.mouse.down().then(() => page.mouse.up());
      await tap();
      while (await promotedTo(page, rank).isVisible()) await context.clock.runFor(0);
      await tap();
      await context.clock.resume();
    }
    await press(page, 'Done');
    await headingShows(page, "Today's mission");
  });

  test("is held for Master, and then for a Master's star, which is saved as a picture", async (t) => {
    const history = historyBefore(DEFAULT_DATE, 'C'.repeat(135)).filter(
      ({ kind, body }) => kind !== 'ceremony' || body.rankIndex < 9,
    );
    const { page, close } = await openApp({ history, reducedMotion: true });
    t.after(close);
    await exactly(page, 'You have climbed the whole ladder.').waitFor();
    await press(page, 'Continue');
    await ceremony(page).getByRole('heading', { name: 'You earned your 1st star' }).waitFor();

    await press(page, 'Share');
    await page.getByRole('img', { name: /^Master 1st star: 136 days, [\d,]+ reps, 15,\d+ XP$/ }).waitFor();
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save picture')]);
    const png = await readFile(await download.path());
    assert.deepEqual(
      [download.suggestedFilename(), png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)],
      ['1st star.png', 'PNG', 1080, 1350],
    );
    await press(page, 'Close');

    await press(page, 'Continue');
    await ceremony(page).waitFor({ state: 'hidden' });
    await page.getByRole('progressbar', { name: 'XP to your 2nd star' }).waitFor();
  });
});
