import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { calendarDay, openProgress, shownXp } from '../support/ladder';
import { exactly, press } from '../support/page';
import { meetsShield, pickApps } from '../support/shield';

const MONDAY = '2026-03-09';

test('Joker use', needsChromium, async (t) => {
  // Last week's joker was spent on Friday.
  const { page, close } = await openApp({
    at: `${MONDAY}T09:00:00Z`,
    history: historyBefore(MONDAY, 'CJCC'),
  });
  t.after(close);
  await pickApps(page);
  await exactly(page, '4-day streak').waitFor();
  const xpBefore = await shownXp(page);
  const reward = (await page.getByText(/^\+\d+ XP$/).innerText()).slice(1);

  await press(page, 'Use joker');
  const dialog = page.getByRole('alertdialog');
  assert.ok((await dialog.innerText()).includes(`you give up today's ${reward}`));
  await press(page, 'Cancel');
  assert.equal(await meetsShield(page), true);

  await press(page, 'Use joker');
  await dialog.getByRole('button', { name: 'Use joker' }).click();

  await exactly(page, 'Unlocked until midnight').waitFor();
  await exactly(page, '5-day streak').waitFor();
  assert.equal(await meetsShield(page), false);
  assert.equal(await shownXp(page), xpBefore);
  await openProgress(page, 'History');
  await calendarDay(page, '9 March: Joker').waitFor();
});
