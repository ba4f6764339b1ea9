import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { spendJoker } from '../support/ladder';
import { exactly } from '../support/page';

const TUESDAY = '2026-03-03';
const DAY_MS = 86_400_000;

test('Second joker refused', needsChromium, async (t) => {
  const app = await openApp({ at: `${TUESDAY}T09:00:00Z`, history: historyBefore(TUESDAY, 'C') });
  t.after(app.close);
  await spendJoker(app.page);
  await exactly(app.page, 'Joker used this week').waitFor();

  const page = await app.relaunch(() => app.passTime(2 * DAY_MS));
  await exactly(page, 'Mission to do').waitFor();
  assert.equal(await page.getByRole('button', { name: 'Next joker Monday' }).isDisabled(), true);
  assert.equal(await page.getByRole('button', { name: 'Use joker' }).count(), 0);

  await app.passTime(4 * DAY_MS);
  await page.getByRole('button', { name: 'Use joker', disabled: false }).waitFor();
});
