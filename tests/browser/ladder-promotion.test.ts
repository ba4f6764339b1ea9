import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DEFAULT_DATE, openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { ceremony, promotedTo } from '../support/ladder';
import { exactly, press } from '../support/page';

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

  test("is held for Master, and then for a Master's star", async (t) => {
    const history = historyBefore(DEFAULT_DATE, 'C'.repeat(135)).filter(
      ({ kind, body }) => kind !== 'ceremony' || body.rankIndex < 9,
    );
    const { page, close } = await openApp({ history, reducedMotion: true });
    t.after(close);
    await exactly(page, 'You have climbed the whole ladder.').waitFor();
    await press(page, 'Continue');
    await ceremony(page).getByRole('heading', { name: 'You earned your 1st star' }).waitFor();
    await press(page, 'Continue');
    await ceremony(page).waitFor({ state: 'hidden' });
    await page.getByRole('progressbar', { name: 'XP to your 2nd star' }).waitFor();
  });
});
