import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { RETRY_MS } from '@/lib/services/sync/scheduler';
import { DEFAULT_DATE, openApp } from '@/tests/support/app';
import { needsChromium } from '@/tests/support/chromium';
import { historyBefore } from '@/tests/support/history';
import { button, press, see } from '@/tests/support/page';
import {
  allowScreenTime,
  chooseInPicker,
  completedOn,
  meetsShield,
  openBlockedApps,
  openExampleApp,
  pickApps,
} from '@/tests/support/shield';

const DAY_MS = 86_400_000;

describe('the lock', needsChromium, () => {
  test('a second phone asks for the apps, and again after Screen Time is turned off', async (t) => {
    const { page, close } = await openApp({ history: historyBefore(DEFAULT_DATE, 'C') });
    t.after(close);
    await see(page, 'No apps are blocked yet');
    await see(page, 'Nothing is being blocked');
    await pickApps(page);
    await see(page, '2 apps blocked');

    await openBlockedApps(page);
    await press(page, 'Turn off Screen Time access');
    assert.match(await openExampleApp(page, 'Clips'), /Clips is open/);
    await press(page, 'Back');
    await page.getByRole('alert').getByText('Screen Time access is off').waitFor();
    await see(page, 'Nothing is being blocked');
    assert.equal(await page.getByRole('button', { name: 'Start' }).isEnabled(), true);

    await press(page, 'Turn blocking on');
    await allowScreenTime(page);
    await press(page, 'Pick apps');
    await chooseInPicker(page, ['Social']);
    await button(page, 'Save and lock').dblclick();
    await see(page, 'Blocked now');
    assert.match(await openExampleApp(page, 'Chatter'), /Locked until you move/);
    assert.equal(await button(page, 'Edit').isDisabled(), true);
    assert.equal(await page.getByText('the list cannot change').count(), 0);
  });

  test('the list is edited while unlocked, and midnight locks it under an open app', async (t) => {
    const app = await openApp({ history: completedOn(DEFAULT_DATE) });
    t.after(app.close);
    const { page } = app;
    await pickApps(page);
    await openBlockedApps(page);
    await press(page, 'Edit');
    await chooseInPicker(page, ['Clips', 'Feed'], 'Cancel');
    await press(page, 'Edit');
    await chooseInPicker(page, ['Puzzles']);
    await press(page, 'Save');
    await see(page, 'Open now');
    await see(page, '3 apps');

    await press(page, 'Edit');
    await chooseInPicker(page, ['Clips', 'Feed', 'Puzzles']);
    await see(page, 'Not saved');
    await app.passTime(DAY_MS / 2);
    await see(page, "You can edit this list once today's mission is done.");
    await see(page, '3 apps');
    await press(page, 'Back');
    await see(page, '3 apps blocked');
    await page.getByRole('button', { name: 'Start' }).waitFor();
    assert.equal(await meetsShield(page, 'Puzzles'), true);
  });

  test('a moved date changes nothing, and an offline restart opens a provisional day', async (t) => {
    const app = await openApp({ history: completedOn(DEFAULT_DATE) });
    t.after(app.close);
    await pickApps(app.page);
    await app.context.clock.setSystemTime(app.now() + 3 * DAY_MS);
    assert.equal(await meetsShield(app.page), false);
    await see(app.page, 'Unlocked until midnight');

    await app.context.route('**/time', (route) => route.abort());
    const page = await app.relaunch();
    await see(page, "Today's date is not confirmed");
    await see(page, '2 apps blocked');

    await app.context.unroute('**/time');
    await app.passTime(RETRY_MS.longest);
    await see(page, 'Unlocked until midnight');
    await see(page, '2 apps open');
  });
});
