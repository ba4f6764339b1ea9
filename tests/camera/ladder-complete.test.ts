import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { signOut } from '../support/account-screens';
import { DEFAULT_DATE, openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { puppetCamera } from '../support/figure-camera';
import { historyBefore } from '../support/history';
import { ceremony, promotedTo, shownXp, squatChallenge, withSquatsLeft } from '../support/ladder';
import { exactly, press } from '../support/page';
import { buyPro } from '../support/pro';
import { countShows, doSquats } from '../support/workout';
import { PROBES } from '../support/workout-probes';

const DAY_MS = 86_400_000;

const heading = (page, name: string) => page.getByRole('heading', { name });

describe('Mission complete', needsChromium, () => {
  test('itemises exercises, streak and challenge to the exact total, and stays true past midnight', async (t) => {
    const history = [
      ...withSquatsLeft(historyBefore(DEFAULT_DATE, 'C'.repeat(6)), DEFAULT_DATE, 1),
      squatChallenge(DEFAULT_DATE, 1, 30),
    ];
    const { page, passTime, close } = await openApp({ history });
    t.after(close);
    await buyPro(page);
    const xpBefore = await shownXp(page);

    const member = await puppetCamera(page);
    await press(page, 'Resume');
    await doSquats(page, member, 1);
    await heading(page, 'Mission complete').waitFor();
    await heading(page, 'Mission complete').click();
    const shownAtTap = await shownXp(page);
    const lines = await page.getByRole('list', { name: 'XP earned' }).getByRole('listitem').allInnerTexts();
    const rows = lines.map((line) => line.split('\n'));
    const total = parseInt(rows.pop().at(-1));
    assert.deepEqual(rows.slice(3), [
      ['Streak bonus', '+35'],
      ['Squats challenge', '+30'],
    ]);
    assert.equal(
      rows.reduce((sum, row) => sum + Number(row.at(-1)), 0),
      total,
    );
    assert.equal(shownAtTap, xpBefore + total, 'A tap skips the count');
    await exactly(page, `+${total} XP`).waitFor();
    await exactly(page, 'You earned 30 XP.').waitFor();
    await exactly(page, 'Keep a streak for 7 days').waitFor();

    await passTime(DAY_MS / 2);
    await exactly(page, "That was Wednesday's. A new day has begun since.").waitFor();
    await press(page, 'Done');
    await press(page, 'Start');
  });

  test('opens after a kill in the reps past the target, though midnight has passed', async (t) => {
    const history = withSquatsLeft(historyBefore(DEFAULT_DATE, ''), DEFAULT_DATE, 1);
    const app = await openApp({
      history,
      reducedMotion: true,
      initScript: PROBES,
    });
    t.after(app.close);
    const member = await puppetCamera(app.page);
    await press(app.page, 'Resume');
    // The member never stops, so the workout is still open when the kill comes.
    void doSquats(app.page, member, 100).catch(() => 'the page was closed');
    await app.page.waitForFunction("probes.spoken.some((words) => words.includes('Mission complete'))");
    assert.match(app.page.url(), /workout$/);

    const page = await app.relaunch(() => app.passTime(DAY_MS / 2));
    for (const text of ['Mission complete', '+44 XP', 'First mission']) await exactly(page, text).waitFor();
    await press(page, 'Done');
    await exactly(page, 'Mission to do').waitFor();
  });

  test('works signed out, and leaves while the mission is open', async (t) => {
    const history = withSquatsLeft(historyBefore(DEFAULT_DATE, 'C'), DEFAULT_DATE, 1);
    const { page, backend, close } = await openApp({ history });
    t.after(close);
    await heading(page, "Today's mission").waitFor();
    await page.goto(`${backend.url}/complete`);
    await heading(page, "Today's mission").waitFor();

    await signOut(page);
    const member = await puppetCamera(page);
    await page.getByRole('button', { name: /mission/ }).click();
    await doSquats(page, member, 1);
    await heading(page, 'Mission complete').waitFor();
    await press(page, 'Done');
    await page.getByLabel('E-mail address').waitFor();
  });
});

test(
  'a ceremony waits for the end of the workout in which a challenge earned it, and is still under reduced motion',
  needsChromium,
  async (t) => {
    const history = [...historyBefore(DEFAULT_DATE, 'JCCC'), squatChallenge(DEFAULT_DATE, 1, 50)];
    const { page, close } = await openApp({ history, reducedMotion: true });
    t.after(close);
    await buyPro(page);
    await page.evaluate('window.buzzes = []; navigator.vibrate = (pattern) => buzzes.push(pattern); 0');
    await page.getByRole('button', { name: /^Extra session/ }).click();
    const member = await puppetCamera(page);
    await page.getByRole('button', { name: /^Squats/ }).click();
    await doSquats(page, member, 2);
    await countShows(page, '2 reps');
    assert.equal(await ceremony(page).count(), 0);

    await press(page, 'Finish');
    await exactly(page, 'Challenge complete').waitFor();
    await press(page, 'Done');
    await promotedTo(page, 'Trainee').waitFor();
    await page.evaluate('buzzes.length = 0');
    await page.waitForFunction('buzzes.length > 0');
    const picture = await page.screenshot();
    assert.ok(picture.equals(await page.screenshot()), 'Nothing moves');
  },
);
