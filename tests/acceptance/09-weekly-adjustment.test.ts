import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { exactly } from '../support/ladder';

const SUNDAY = '2026-03-08';
const MONDAY = '2026-03-09';

async function targets(page) {
  const card = ['Squats', 'Push-ups', 'Jumping jacks', 'Breathing'].map(async (name) => {
    const bar = page.getByRole('progressbar', { name });
    return (await bar.count()) > 0 ? [[name, Number(await bar.getAttribute('aria-valuemax'))]] : [];
  });
  return Object.fromEntries((await Promise.all(card)).flat());
}

test('Weekly adjustment', needsChromium, async (t) => {
  // Seven missions of five minutes at difficulty 8, with Monday left for the app to make.
  const history = historyBefore(MONDAY, 'CCCCCCC', { level: 'intermediate' }).filter(
    ({ kind, body }) => kind !== 'mission' || body.date !== MONDAY,
  );
  const { page, passTime, close } = await openApp({ at: `${SUNDAY}T23:30:00Z`, history });
  t.after(close);
  await exactly(page, 'Unlocked until midnight').waitFor();
  assert.deepEqual(await targets(page), { Squats: 25, 'Jumping jacks': 40, Breathing: 12 });

  await passTime(31 * 60_000);

  await exactly(page, 'You completed 7 of 7 missions last week, so difficulty rises from 8 to 10.').waitFor();
  assert.deepEqual(await targets(page), { 'Push-ups': 13, 'Jumping jacks': 44, Breathing: 13 });
});
