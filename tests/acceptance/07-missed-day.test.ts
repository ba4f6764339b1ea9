import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { calendarDay, openProgress, shownXp } from '../support/ladder';
import { exactly } from '../support/page';

const TODAY = '2026-03-11';

test('Missed day', needsChromium, async (t) => {
  const { page, passTime, close } = await openApp({
    at: `${TODAY}T23:30:00Z`,
    history: historyBefore(TODAY, 'CCCCC'),
  });
  t.after(close);
  await exactly(page, '5-day streak').waitFor();
  const xpBefore = await shownXp(page);

  await passTime(31 * 60_000);

  await exactly(page, '0-day streak').waitFor();
  await page.getByText('Your last streak ran for 5 days, your best so far.').waitFor();
  assert.equal(await shownXp(page), xpBefore);
  await openProgress(page, 'History');
  await calendarDay(page, '11 March: Missed').waitFor();
  await calendarDay(page, '12 March: Not done yet').waitFor();
  await exactly(page, 'Best streak: 5 days').waitFor();
});
