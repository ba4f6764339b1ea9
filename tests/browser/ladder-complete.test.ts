import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DEFAULT_DATE, openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { figureCamera } from '../support/figure-camera';
import { historyBefore } from '../support/history';
import { exactly, openTab, press, shownXp, squatChallenge, withSquatsLeft } from '../support/ladder';
import { buyPro } from '../support/pro';

const DAY_MS = 86_400_000;

const heading = (page, name: string) => page.getByRole('heading', { name });

describe('Mission complete', needsChromium, () => {
  test('itemises exercises, streak and challenge to the exact total, and stays true past midnight', async (t) => {
    const history = [
      ...withSquatsLeft(historyBefore(DEFAULT_DATE, 'C'.repeat(6)), DEFAULT_DATE, 1),
      squatChallenge(DEFAULT_DATE, 1, 30),
    ];
    const { page, passTime, close } = await openApp({ history, camera: figureCamera('squat') });
    t.after(close);
    await buyPro(page);
    const xpBefore = await shownXp(page);

    await press(page, 'Resume');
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

  test('works signed out, and leaves while the mission is open', async (t) => {
    const history = withSquatsLeft(historyBefore(DEFAULT_DATE, 'C'), DEFAULT_DATE, 1);
    const { page, backend, close } = await openApp({ history, camera: figureCamera('squat') });
    t.after(close);
    await heading(page, "Today's mission").waitFor();
    await page.goto(`${backend.url}/complete`);
    await heading(page, "Today's mission").waitFor();

    await openTab(page, 'Profile');
    await press(page, 'Sign out');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('button', { name: /mission/ }).click();
    await heading(page, 'Mission complete').waitFor();
    await press(page, 'Done');
    await page.getByLabel('E-mail address').waitFor();
  });
});
