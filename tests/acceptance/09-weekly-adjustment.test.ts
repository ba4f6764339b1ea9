import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { exactly } from '../support/page';

const SUNDAY = '2026-03-08';
const MONDAY = '2026-03-09';

const AT_8 = { Squats: 25, 'Push-ups': 12, 'Jumping jacks': 40, Breathing: 12 };
const AT_10 = { Squats: 28, 'Push-ups': 13, 'Jumping jacks': 44, Breathing: 13 };

async function assertTargets(page, expected: Record<string, number>) {
  const bars = await page.getByRole('progressbar', { name: /^(?!XP to)/ }).all();
  assert.equal(bars.length, 3);
  for (const bar of bars)
    assert.equal(
      Number(await bar.getAttribute('aria-valuemax')),
      expected[await bar.getAttribute('aria-label')],
    );
}

test('Weekly adjustment', needsChromium, async (t) => {
  // Seven missions of five minutes at difficulty 8, with Monday left for the app to make.
  const history = historyBefore(MONDAY, 'CCCCCCC', { level: 'intermediate' }).filter(
    ({ kind, body }) => kind !== 'mission' || body.date !== MONDAY,
  );
  const { page, passTime, close } = await openApp({ at: `${SUNDAY}T23:30:00Z`, history });
  t.after(close);
  await exactly(page, 'Done for today').waitFor();
  await assertTargets(page, AT_8);
  const tomorrow = await page.getByRole('button', { name: /^Tomorrow:/ }).allInnerTexts();

  await passTime(31 * 60_000);

  await exactly(page, 'You completed 7 of 7 missions last week, so difficulty rises from 8 to 10.').waitFor();
  await assertTargets(page, AT_10);
  assert.equal(tomorrow.length, 3);
  for (const [amount, name] of tomorrow.map((tile) => tile.split('\n')))
    assert.equal(
      await page.getByRole('progressbar', { name }).getAttribute('aria-valuemax'),
      String(parseInt(amount)),
    );
});
