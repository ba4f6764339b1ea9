import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_DATE, openApp } from '@/tests/support/app';
import { needsChromium } from '@/tests/support/chromium';
import { completedOn, meetsShield, pickApps, shieldedWhileKilled } from '@/tests/support/shield';

test('Daily relock', needsChromium, async (t) => {
  const app = await openApp({ at: `${DEFAULT_DATE}T23:40:00Z`, history: completedOn(DEFAULT_DATE) });
  t.after(app.close);
  const passTo = (instant: string) => app.passTime(Date.parse(instant) - app.now());
  await pickApps(app.page);
  await app.page.getByText('Unlocked until midnight').waitFor();
  await app.page.getByText('2 apps open').waitFor();
  assert.equal(await meetsShield(app.page), false);

  const page = await app.relaunch(async () => {
    await passTo(`${DEFAULT_DATE}T23:59:00Z`);
    assert.equal(await shieldedWhileKilled(app, Date.parse(`${DEFAULT_DATE}T23:59:00Z`)), false);
    await passTo('2026-03-05T00:01:00Z');
    assert.equal(await shieldedWhileKilled(app, app.now()), true);
  });

  await page.getByText('2 apps blocked').waitFor();
  await page.getByRole('button', { name: 'Start' }).waitFor();
  assert.equal(await meetsShield(page), true);

  await page.getByRole('img', { name: 'Wednesday: Done' }).waitFor();
  await page.getByRole('img', { name: 'Thursday: Not done yet' }).waitFor();
});
