import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { button, confirm, press, see } from '../support/page';

const SATURDAY = '2026-03-07';

test('Program foretells Monday, and makes the missions easier from tomorrow', needsChromium, async (t) => {
  const app = await openApp({
    at: `${SATURDAY}T12:00:00Z`,
    history: historyBefore(SATURDAY, 'C'.repeat(19)),
  });
  t.after(app.close);
  const { page } = app;
  const picture = (name: string) => page.getByRole('img', { name, exact: true }).waitFor();

  await press(page, 'Program One more mission to difficulty 10');
  await picture('Difficulty by week: 4, 6, 8');
  assert.equal(await page.getByRole('listitem').count(), 2);

  await press(page, /^About you/);
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await press(page, 'Back');
  await confirm(page, 'Discard changes');

  await press(page, 'Make it easier');
  await picture('Squats: 20 reps in place of 25');
  await press(page, 'Go back to 4');
  await press(page, 'Undo');
  await see(page, 'One more mission, and difficulty rises to 10.');

  await press(page, 'Make it easier');
  await press(page, 'Go back to 4');
  await see(page, 'One more mission, and difficulty rises to 6.');
  await button(page, 'Squats 20 reps tomorrow 25 reps').waitFor();

  await app.passTime(13 * 3_600_000);
  await picture('Difficulty 4 of 20');
  await button(page, 'Squats 23 reps tomorrow 20 reps').waitFor();
  assert.equal(await button(page, /Make it easier|Undo/).count(), 0);
});
