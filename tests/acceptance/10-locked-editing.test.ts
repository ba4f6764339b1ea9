import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '@/tests/support/app';
import { needsChromium } from '@/tests/support/chromium';
import { onboard } from '@/tests/support/onboard';
import { openBlockedApps } from '@/tests/support/shield';

test('Locked editing', needsChromium, async (t) => {
  const { page, close } = await openApp();
  t.after(close);
  await onboard(page);
  await page.getByText('Locked', { exact: true }).waitFor();

  await openBlockedApps(page);
  await page.getByText('2 apps', { exact: true }).waitFor();
  assert.equal(await page.getByRole('button', { name: 'Edit' }).isDisabled(), true);
});
