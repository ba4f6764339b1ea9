import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';

import { openSetting } from '../support/account-screens';
import { DEFAULT_DATE, openApp, type App } from '../support/app';
import { needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';

describe('Profile and settings', needsChromium, () => {
  let app: App;
  beforeEach(async () => {
    app = await openApp({ history: historyBefore(DEFAULT_DATE, 'C') });
  });
  afterEach(() => app.close());

  const press = (name: string) => app.page.getByRole('button', { name }).click();
  const openTab = (name: string) => app.page.getByRole('tab', { name }).click();
  const field = (name: string) => app.page.getByRole('textbox', { name });

  test('an age out of range or not whole gets a message at the field', async () => {
    await openSetting(app.page, 'About you');
    const message = app.page.getByRole('alert').filter({ hasText: 'a whole number from 13 to 99' });
    for (const age of ['12', '100', '30.5', '3e1', 'abc', '']) {
      await field('Age').fill(age);
      await press('Save program');
      await message.waitFor();
      assert.equal(await field('Age').inputValue(), age);
      await field('Age').fill('30');
      await message.waitFor({ state: 'hidden' });
    }
  });

  test("the reminder takes its time from the browser's picker, which says that it cannot ring", async () => {
    const toggle = () => app.page.getByRole('checkbox', { name: 'Remind me each day' }).click();
    await openSetting(app.page, 'Reminder Off');
    await toggle();
    await app.page.getByLabel('Reminder time').pressSequentially('0645A');
    await app.page.getByText("06:45 is saved for the phone app. A browser can't show reminders.").waitFor();
    await app.page.getByLabel('Reminder time').clear();

    await app.relaunch();
    await openSetting(app.page, 'Reminder 06:45');
    assert.equal(await app.page.getByLabel('Reminder time').inputValue(), '06:45');
    await toggle();
    await press('Back');
    await app.page.getByRole('button', { name: 'Reminder Off' }).waitFor();
  });

  test("a new level, saved offline, leaves today's mission alone and shapes tomorrow's", async () => {
    const targets = async () => {
      await openTab('Home');
      const bars = await app.page
        .getByRole('progressbar', { name: /Squats|Push-ups|Jumping jacks|Breathing/ })
        .all();
      return Promise.all(bars.map(async (bar) => Number(await bar.getAttribute('aria-valuemax'))));
    };
    const todays = await targets();
    assert.equal(todays.length, 3);

    await openSetting(app.page, 'About you');
    await app.context.setOffline(true);
    await field('Age').fill(' 13 ');
    await app.page.getByRole('radio', { name: 'Advanced' }).click();
    await press('Save program');
    const pending = app.page.getByText('Your new program starts tomorrow');
    await pending.waitFor();
    await app.context.setOffline(false);
    await press('Back');
    assert.deepEqual(await targets(), todays);

    await openSetting(app.page, 'About you');
    await pending.waitFor();
    await app.passTime(86_400_000);
    await pending.waitFor({ state: 'hidden' });
    await press('Back');
    // Difficulty 12 gives 1.2 times the base targets of 25, 12 and 40.
    for (const target of await targets()) assert.ok([30, 14, 48].includes(target), String(target));
  });

  test('an exercise is left out from tomorrow, and three must stay', async () => {
    const box = (name: string) => app.page.getByRole('checkbox', { name });
    await openSetting(app.page, 'Exercises');
    await box('Squats').click();
    await app.page.getByText('Saved for tomorrow').waitFor();
    await box('Push-ups').click();
    await app.page.getByText('Keep at least three exercises.').waitFor();
    assert.deepEqual([await box('Squats').isChecked(), await box('Push-ups').isChecked()], [false, true]);
    await press('Back');
    await app.page.getByRole('button', { name: 'Exercises 3 of 4' }).waitFor();

    await openTab('Home');
    const squats = app.page.getByRole('progressbar', { name: 'Squats' });
    await squats.waitFor();
    await app.passTime(86_400_000);
    await squats.waitFor({ state: 'hidden' });
  });

  test('a screen that cannot be drawn offers a way back to Home', async () => {
    await openTab('Profile');
    // The browser fails, for good, on a number that only the Challenges tab shows: the goal of 288 jumping jacks.
    await app.page.evaluate(`{
      const working = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format').get;
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
        get() {
          return (number) => {
            if (number === 288) throw new Error('Broken');
            return working.call(this)(number);
          };
        },
      });
      undefined;
    }`);
    await openTab('Challenges');
    await app.page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
    await press('Back to Home');
    await app.page.getByRole('heading', { name: "Today's mission" }).waitFor();
    await app.page.waitForURL((url) => url.pathname === '/');
    assert.equal(await app.page.getByRole('tab', { selected: true }).innerText(), 'Home');
  });
});
