import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { privacySections } from '@/lib/utils/privacy';

import { openSetting } from '../support/account-screens';
import { DEFAULT_DATE, openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { button, press, see } from '../support/page';

test(
  'a member reads Privacy before signing in, finds the notices, and exports offline',
  needsChromium,
  async (t) => {
    const app = await openApp({ history: historyBefore(DEFAULT_DATE, 'CC'), signedIn: false });
    t.after(app.close);
    const { page } = app;

    await press(page, 'Privacy');
    for (const { paragraphs } of privacySections({}).slice(0, -1)) await see(page, paragraphs[0]);
    await press(page, 'Back');
    await app.signIn();
    await openSetting(page, 'Privacy');
    await see(page, 'On the server');
    await press(page, 'Back');

    await openSetting(page, 'About and help');
    await see(page, /^Version \d/);
    await press(page, 'Open-source licences');
    await button(page, /^@date-fns\/utc/).waitFor();
    await press(page, /^MoveNet/);
    await see(page, /^Apache License Version 2\.0/);
    await press(page, 'Close');
    await press(page, 'Back');
    await see(page, 'Notices');
    await press(page, 'Back');

    await app.context.setOffline(true);
    await openSetting(page, 'Export');
    async function download(label: string, name: string) {
      const [file] = await Promise.all([page.waitForEvent('download'), press(page, label)]);
      assert.equal(file.suggestedFilename(), name);
      return readFileSync(await file.path(), 'utf8');
    }
    const csv = await download('Export CSV', `workouts-${DEFAULT_DATE}.csv`);
    assert.match(csv, /^\uFEFFDate,.*\r\n(2026-03-0[23],.*,Mission\r\n){6}$/);
    const { email, records } = JSON.parse(
      await download('Export JSON', `workout-blocker-${DEFAULT_DATE}.json`),
    );
    assert.deepEqual(
      [email, records.filter(({ body }) => body.status === 'completed').length],
      [app.email, 2],
    );
  },
);
