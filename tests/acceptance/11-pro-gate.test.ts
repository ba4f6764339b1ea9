import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_DATE, openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';

test('Pro gate', needsChromium, async (t) => {
  const app = await openApp({ history: historyBefore(DEFAULT_DATE, 'C') });
  t.after(app.close);
  const { page } = app;
  const plank = page.getByRole('button', { name: /^Plank/ });

  await page.getByRole('button', { name: 'Extra session' }).click();
  assert.match(await plank.innerText(), /Pro/);
  await plank.click();
  await page.getByRole('heading', { name: 'What Pro adds' }).waitFor();

  await page.getByRole('button', { name: 'Buy', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  assert.equal(await plank.innerText(), 'Plank');
  await plank.click();
  await page.waitForURL('**/workout?exercise=plank');
  await page.getByRole('heading', { name: 'Plank' }).waitFor();
});
