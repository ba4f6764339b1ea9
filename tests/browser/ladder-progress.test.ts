import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { calendarDay, openProgress, spendJoker } from '../support/ladder';
import { exactly, headingShows, openTab, press } from '../support/page';

const TODAY = '2026-03-12';

describe('Progress', needsChromium, () => {
  test('tells a new member that the first mission is waiting, also after a joker on day one', async (t) => {
    const { page, close } = await openApp({ at: `${TODAY}T09:00:00Z`, history: historyBefore(TODAY, '') });
    t.after(close);
    await openTab(page, 'Progress');
    await exactly(page, 'Your first mission is waiting').waitFor();
    await exactly(page, '200 XP to go, around 15 Mar').waitFor();

    await openTab(page, 'History');
    await calendarDay(page, '12 March: Not done yet').waitFor();
    assert.equal(await page.getByRole('button', { name: /March:/ }).count(), 1);
    assert.equal(await page.getByRole('button', { name: 'Previous month' }).isDisabled(), true);

    await openTab(page, 'Badges');
    await press(page, 'Four in a month, Pro, locked');
    assert.equal(await page.getByRole('button', { name: /, locked$/ }).count(), 24);
    // The last row's explanation is on screen, with nothing over it.
    const { y, height } = await exactly(page, '0 of 4 challenges').boundingBox();
    assert.ok(y + height <= page.viewportSize().height);
    await exactly(page, '0 of 4 challenges').click({ trial: true });
    await press(page, 'Close');

    await openTab(page, 'Home');
    await spendJoker(page);
    await openProgress(page, 'Ranks');
    await exactly(page, 'Today is a joker day, so your climb starts tomorrow.').waitFor();
    await exactly(page, '200 XP to go, around 16 Mar').waitFor();
  });

  test("opens on a Captain's own rank, clear of the tab bar", async (t) => {
    const { page, close } = await openApp({
      at: `${TODAY}T09:00:00Z`,
      history: historyBefore(TODAY, 'C'.repeat(65)),
      height: 667,
    });
    t.after(close);
    await openTab(page, 'Progress');
    await page.waitForFunction(`[...document.querySelectorAll('[aria-label=Ranks] [role=listitem]')].some((row) => {
      const { x, top, bottom } = row.getBoundingClientRect();
      const isBare = (y) => row.contains(document.elementFromPoint(x + 50, y));
      return row.textContent.startsWith('Captain IYour rank') && isBare(top + 1) && isBare(bottom - 1);
    })`);
  });

  test("shows a Corporal's ranks, days, reps, badges and whole ledger", async (t) => {
    const history = historyBefore(TODAY, `${'CCCMCC'.repeat(3)}${'C'.repeat(19)}JC`);
    const { page, close } = await openApp({ at: `${TODAY}T09:00:00Z`, history });
    t.after(close);
    await press(page, 'Open your rank');
    await page.getByRole('dialog', { name: 'Corporal' }).getByRole('button', { name: 'Share' }).waitFor();
    await press(page, 'Close');
    await openTab(page, 'Progress');

    const ranks = page.getByRole('list', { name: 'Ranks' }).getByRole('listitem');
    const sheet = page.getByRole('dialog');
    const read = async (button, shown: RegExp) => {
      await button.click();
      await sheet.filter({ hasText: shown }).waitFor();
      await press(page, 'Close');
    };
    await read(ranks.nth(1), /From 200 XP6 FebReached6Days\d+Reps/);
    await read(ranks.nth(6), /What it brings.*your workouts in gold/);
    assert.equal(await ranks.count(), 10);
    assert.match(await ranks.nth(4).innerText(), /^Corporal I+\s+Your rank/);
    assert.match(await ranks.nth(5).innerText(), /^Sergeant\s+[\d,]+ XP to go, around \d+\s(Mar|Apr)$/);

    await openTab(page, 'Badges');
    await read(page.getByRole('button', { name: '50 missions, locked', exact: true }), /35 of 50 missions/);
    await read(page.getByRole('button', { name: 'First mission, earned' }), /Earned on 1 Feb/);

    await openTab(page, 'Exercises');
    const squats = history
      .filter(({ kind, body }) => kind === 'session' && body.exerciseId === 'squat')
      .map(({ body }) => body);
    const sum = (sessions) => sessions.reduce((total, { count }) => total + count, 0);
    const best = Math.max(...squats.map(({ count }) => count));
    await press(page, /^Push-ups \d+ reps$/);
    await headingShows(page, 'Push-ups');
    await press(page, 'Back');
    await press(page, `Squats ${sum(squats)} reps, best ${best}`);
    await exactly(page, /^In your first week your best was 20 reps, and now it is \d+ reps.$/).waitFor();
    await page
      .getByRole('listitem')
      .filter({ hasText: new RegExp(`^Best sessionOn .*${best} reps$`) })
      .waitFor();
    await page.getByRole('img', { name: /^Total by week. Week of 26 Jan: 20 reps./ }).waitFor();
    await openTab(page, 'How to do it');
    await page.getByText('Stop if it hurts').waitFor();
    await press(page, 'Back');
    await press(page, 'Previous week');
    const lastWeek = squats.filter(({ date }) => date >= '2026-03-02' && date <= '2026-03-08');
    await exactly(page, `${sum(lastWeek)} reps`)
      .first()
      .waitFor();

    await openTab(page, 'History');
    await calendarDay(page, '10 March: Joker').waitFor();
    await press(page, 'Previous month');
    await read(calendarDay(page, '1 February: Done'), /20 repsSquats.*Streak bonus\+5Total44 XP/);
    await calendarDay(page, '4 February: Missed').waitFor();

    await page.getByRole('button', { name: /^XP ledger/ }).click();
    await exactly(page, 'Wed 11 Mar 2026').hover();
    const oldest = exactly(page, 'Sun 1 Feb 2026');
    for (let turn = 0; turn < 500 && (await oldest.count()) === 0; turn++) await page.mouse.wheel(0, 400);
    await oldest.waitFor();
  });
});
