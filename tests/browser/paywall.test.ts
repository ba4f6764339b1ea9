import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_DATE, openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';

test(
  'the Paywall takes no money, shows a failed buy, and Pro outlasts a restart',
  needsChromium,
  async (t) => {
    const app = await openApp({ history: historyBefore(DEFAULT_DATE, 'C') });
    t.after(app.close);
    const button = (name: string | RegExp) => app.page.getByRole('button', { name });
    const profileTab = () => app.page.getByRole('tab', { name: 'Profile' });

    await profileTab().click();
    await button('Free plan').click();
    await button('Restore purchases').click();
    await app.page.getByText('No earlier purchase was found.').waitFor();
    await app.page.getByText('No charge').waitFor();
    assert.ok(await app.page.getByText('takes no money').isVisible());

    await app.page.evaluate(`Storage.prototype.setItem = () => { throw new Error('Full'); }`);
    await button(/^Buy$/).click();
    await app.page.getByRole('alert').getByText("The purchase didn't go through").waitFor();

    await app.relaunch();
    await profileTab().click();
    await button('Free plan').click();
    await app.context.setOffline(true);
    await button(/^Buy$/).click();
    await app.page.getByText('You have Pro').waitFor();
    await app.context.setOffline(false);

    await app.relaunch(() => app.passTime(30 * 86_400_000));
    // Once the server has told the date, Pro lapses until the store answers, which redraws the Paywall.
    await app.page.getByRole('tab', { name: 'Challenges' }).click();
    await app.page.getByText('3 days left').waitFor();
    await profileTab().click();
    await button('Pro plan').click();
    await button('Restore purchases').click();
    await app.page.getByText('Pro is restored.').waitFor();
  },
);

test('a failed restore is not shown after a later success', needsChromium, async (t) => {
  const { page, close, passTime } = await openApp({ history: historyBefore(DEFAULT_DATE, 'C') });
  t.after(close);
  const button = (name: string) => page.getByRole('button', { name });
  const failure = page.getByText('Could not restore');
  async function failToRestore() {
    await page.evaluate(`window.getItem = Storage.prototype.getItem;
      void (Storage.prototype.getItem = () => { throw new Error('Unreadable'); })`);
    await button('Restore purchases').click();
    await failure.waitFor();
    await page.evaluate('void (Storage.prototype.getItem = window.getItem)');
  }

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button('Free plan').click();
  await failToRestore();
  await button('Restore purchases').click();
  await page.getByText('No earlier purchase was found.').waitFor();
  assert.equal(await failure.count(), 0);

  // The hourly check finds the purchase while the failure is on screen.
  await failToRestore();
  await page.evaluate(`localStorage.setItem('billing.local-purchase', 'true')`);
  await passTime(2 * 3_600_000);
  await page.getByText('You have Pro').waitFor();
  assert.equal(await failure.count(), 0);
});
