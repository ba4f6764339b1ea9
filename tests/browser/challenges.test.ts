import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_DATE, openApp } from '../support/app';
import { takeCameraTurn } from '../support/camera-turn';
import { needsChromium } from '../support/chromium';
import { figureCamera } from '../support/figure-camera';
import { historyBefore } from '../support/history';

test(
  'a week of challenges: seen for free, joined with Pro while offline, trained, replaced on Monday',
  needsChromium,
  async (t) => {
    const app = await openApp({
      history: historyBefore(DEFAULT_DATE, 'CC'),
      camera: figureCamera('jumping_jack'),
    });
    t.after(app.close);
    const button = (name: string | RegExp) => app.page.getByRole('button', { name });
    const cards = () => app.page.getByRole('group', { name: /challenge$/ });
    const names = () => cards().getByRole('heading').allInnerTexts();
    const openTab = () => app.page.getByRole('tab', { name: 'Challenges' }).click();

    await openTab();
    await app.page.getByText('5 days left').waitFor();
    assert.deepEqual(
      await cards()
        .getByText(/^\+\d+ XP$/)
        .allInnerTexts(),
      ['+20 XP', '+30 XP', '+50 XP'],
    );
    const thisWeek = await names();

    await button('Join Jumping jacks').click();
    await button(/^Buy$/).click();
    await button('Done').click();
    await app.context.setOffline(true);
    await button('Join Jumping jacks').click();
    await cards()
      .getByText(/^0 of \d+/)
      .waitFor();
    await app.context.setOffline(false);

    await app.relaunch();
    await openTab();
    await takeCameraTurn(t);
    await button('Train now: Jumping jacks').click();
    await app.page.getByRole('status', { name: /^([2-9]|\d\d) reps$/ }).waitFor();
    await button('Finish').click();
    await button('Done').click();
    await openTab();
    const progress = await cards()
      .getByText(/^[1-9]\d* of 288 reps$/)
      .innerText();
    await button('Extra session').click();
    await button(`Jumping jacks Challenge: ${progress}`).waitFor();
    await button(/^Back$/).click();

    await app.passTime(Date.parse('2026-03-08T23:00:00Z') - app.now());
    await app.page.getByText('Last day').waitFor();
    await app.passTime(2 * 3_600_000);
    await app.page.getByText('7 days left').waitFor();
    assert.equal(await button(/^Join/).count(), 3);
    assert.notDeepEqual(await names(), thisWeek);
  },
);
