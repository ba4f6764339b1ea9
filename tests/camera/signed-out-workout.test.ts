import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { signOut } from '../support/account-screens';
import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { puppetCamera } from '../support/figure-camera';
import { press, see } from '../support/page';
import { until } from '../support/server-process';
import { meetsShield, pickApps } from '../support/shield';
import { doSquats, firstMission } from '../support/workout';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('the workout from Welcome', needsChromium, () => {
  test('signed out, the mission still unlocks and is sent later, and a 401 keeps the lock', async (t) => {
    const app = await openApp({ history: firstMission({ squat: 19, pushup: 10, jumping_jack: 32 }) });
    t.after(app.close);
    const { page } = app;
    await pickApps(page);
    await signOut(page);
    await see(page, 'Locked');
    const body = await puppetCamera(page);
    await press(page, "Do today's mission");
    await doSquats(page, body, 1);
    await press(page, 'Done');
    await see(page, 'Unlocked until midnight');

    await app.signIn();
    const member = await app.backend.signIn(app.email);
    await until(async () => (await member.records()).some(({ kind }) => kind === 'ledger'));

    await app.relaunch(() => app.passTime(181 * DAY_MS));
    await see(app.page, /^You were signed out/);
    await see(app.page, 'Locked');
    await app.signIn();
    assert.equal(await meetsShield(app.page), true);
  });
});
