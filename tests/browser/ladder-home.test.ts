import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { spendJoker } from '../support/ladder';
import { confirm, exactly, press } from '../support/page';

const MONDAY = '2026-03-09';
const MINUTE_MS = 60_000;

test("Home on a new member's first Monday, into the evening", needsChromium, async (t) => {
  const app = await openApp({ at: `${MONDAY}T19:40:00Z`, history: historyBefore(MONDAY, 'CC') });
  t.after(app.close);
  const { page } = app;
  const heading = (name: string | RegExp) => app.page.getByRole('heading', { name });

  await page.getByText(/^You completed 2 of 2 missions since joining/).waitFor();
  await page.getByRole('img', { name: 'Sunday: Done' }).waitFor();
  assert.equal(await page.getByRole('img', { name: /: Missed$/ }).count(), 0);
  await press(page, 'Dismiss: Last week');

  await page
    .getByRole('button', { name: /^How to do it/ })
    .first()
    .click();
  await page.getByRole('dialog').getByText('Stop if it hurts').waitFor();
  await press(page, 'Close');

  await press(page, 'Remind me at 19:00');
  await page.getByText(/^19:00 is saved/).waitFor();

  assert.equal(await heading(/left today$/).count(), 0);
  await press(page, 'Use joker');
  await app.passTime(30 * MINUTE_MS);
  await page.getByText(/^3 h \d+ min left today$/).waitFor();
  await confirm(page, 'Cancel');
  await page.getByText(/^Your 2-day streak and \d+ XP are at stake/).waitFor();

  await spendJoker(page);
  await page.getByRole('dialog', { name: 'Well earned' }).getByText('Keep a streak for 3 days').waitFor();
  await press(page, 'Continue');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await app.relaunch();
  await app.page.getByRole('img', { name: 'Monday: Joker' }).waitFor();
  await exactly(app.page, 'Joker used, no mission XP').waitFor();
  assert.equal(await heading(/left today|Last week|reminder|Well earned/).count(), 0);
});
