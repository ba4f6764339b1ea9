import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { calendarDay, exactly, openTab, press } from '../support/ladder';

const TODAY = '2026-03-12';

describe('Progress', needsChromium, () => {
  test('tells a new member that the first mission is waiting, with every badge locked', async (t) => {
    const { page, close } = await openApp({ at: `${TODAY}T09:00:00Z`, history: historyBefore(TODAY, '') });
    t.after(close);
    await openTab(page, 'Progress');

    await exactly(page, 'Your first mission is waiting').waitFor();
    await calendarDay(page, '12 March: Not done yet').waitFor();
    assert.equal(await page.getByRole('img', { name: /March:/ }).count(), 1);
    assert.equal(await page.getByRole('button', { name: /, locked$/ }).count(), 24);
    assert.equal(await page.getByRole('button', { name: 'Previous month' }).isDisabled(), true);
    await exactly(page, '200 XP to go, around 15 Mar').waitFor();
  });

  test("shows a Corporal's ranks, days, reps, badges and whole ledger", async (t) => {
    const history = historyBefore(TODAY, `${'CCCMCC'.repeat(3)}${'C'.repeat(19)}JC`);
    const { page, close } = await openApp({ at: `${TODAY}T09:00:00Z`, history });
    t.after(close);
    await openTab(page, 'Progress');

    const ranks = page.getByRole('list', { name: 'Ranks' }).getByRole('listitem');
    await ranks.nth(1).getByRole('button').click();
    assert.equal(await ranks.count(), 10);
    assert.match(
      await ranks.nth(1).innerText(),
      /^Trainee\s+200 XP\s+Reached\s+6 Feb\s+Days\s+6\s+Reps\s+\d+$/,
    );
    assert.match(await ranks.nth(4).innerText(), /^Corporal\s+Your rank/);
    assert.match(await ranks.nth(5).innerText(), /^Sergeant\s+[\d,]+ XP to go, around \d+ (Mar|Apr)$/);

    await calendarDay(page, '10 March: Joker').waitFor();
    await press(page, 'Previous month');
    await calendarDay(page, '3 February: Done').waitFor();
    await calendarDay(page, '4 February: Missed').waitFor();

    const squatsBetween = (from: string, to: string) =>
      history
        .filter(
          ({ kind, body }) =>
            kind === 'session' && body.exerciseId === 'squat' && body.date >= from && body.date <= to,
        )
        .reduce((sum, { body }) => sum + body.count, 0);
    await press(page, 'Previous week');
    await exactly(page, `${squatsBetween('2026-03-02', '2026-03-08')} reps`)
      .first()
      .waitFor();

    await press(page, '50 missions, locked');
    await exactly(page, '70% of the way').waitFor();
    await press(page, 'First mission, earned');
    await exactly(page, 'Earned on 1 Feb').waitFor();

    await page.getByRole('button', { name: /^XP ledger/ }).click();
    await exactly(page, 'Wed 11 Mar 2026').hover();
    const oldest = exactly(page, 'Sun 1 Feb 2026');
    for (let turn = 0; turn < 500 && (await oldest.count()) === 0; turn++) await page.mouse.wheel(0, 400);
    await oldest.waitFor();
  });
});
