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
    await button('Restore purchases').click();
    await app.page.getByText('No earlier purchase was found.').waitFor();
    await button('Free plan').click();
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
    await profileTab().click();
    await button('Pro plan').waitFor();
    await button('Restore purchases').click();
    await app.page.getByText('Pro is restored.').waitFor();
  },
);
