import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '@/tests/support/app';
import { needsChromium } from '@/tests/support/chromium';
import { onboard } from '@/tests/support/onboard';
import { openBlockedApps, openExampleApp } from '@/tests/support/shield';

test('Mission unlock', needsChromium, async (t) => {
  const { page, close } = await openApp();
  t.after(close);
  await onboard(page, { apps: ['Clips', 'Feed'] });
  await page.getByText('2 apps blocked').waitFor();

  await openBlockedApps(page);
  for (const app of ['Clips', 'Feed']) {
    assert.match(await openExampleApp(page, app), /Locked until you move[^]*finish today's mission/);
  }
  assert.match(await openExampleApp(page, 'Puzzles'), /Puzzles is open/);
});
