import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_DATE, openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { sessionRecord } from '../support/records';

test(
  'a week of challenges: seen for free, joined with Pro while offline, counted from that morning, replaced on Monday',
  needsChromium,
  async (t) => {
    // Done this morning on another phone, which has Pro.
    const { kind, body } = sessionRecord('morning.1', 30);
    const morning = { kind, body: { ...body, exerciseId: 'jumping_jack', asPro: true } };
    const app = await openApp({ history: [...historyBefore(DEFAULT_DATE, 'CC'), morning], camera: null });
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
    await cards().getByText('you start with the 30 reps').waitFor();
    await app.context.setOffline(true);
    await button('Join Jumping jacks').click();
    await cards().getByText('30 of 288 reps').waitFor();
    await app.context.setOffline(false);
    await button('Train now: Jumping jacks').click();
    await app.page.waitForURL(/workout.*jumping_jack/);

    await app.relaunch();
    await openTab();
    await button('Extra session').click();
    await button('Jumping jacks Challenge: 30 of 288 reps').waitFor();
    await button(/^Back$/).click();

    await app.passTime(Date.parse('2026-03-08T23:00:00Z') - app.now());
    await app.page.getByText('Last day').waitFor();
    await app.passTime(2 * 3_600_000);
    await app.page.getByText('7 days left').waitFor();
    assert.equal(await button(/^Join/).count(), 3);
    assert.notDeepEqual(await names(), thisWeek);
  },
);
