import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import type { Page } from 'playwright-core';

import { openApp } from '@/tests/support/app';
import { needsChromium } from '@/tests/support/chromium';
import { button } from '@/tests/support/page';
import { allowScreenTime, chooseInPicker } from '@/tests/support/shield';

const atStep = (page: Page, step: number) => page.getByText(`Step ${step} of 4`).waitFor();
const choices = async (page: Page) => (await page.getByRole('button').allInnerTexts()).filter(Boolean);

describe('onboarding', needsChromium, () => {
  test('a wrong age stops it, going back keeps every answer, and day one can do without squats', async (t) => {
    const { page, close } = await openApp();
    t.after(close);
    const age = page.getByLabel('Age', { exact: true });
    await age.fill('12');
    await button(page, 'Continue').click();
    await page.getByRole('alert').getByText('from 13 to 99').waitFor();
    await age.fill(' 64 ');
    await page.getByRole('radio', { name: 'Advanced' }).click();
    await button(page, 'Continue').click();
    await page.getByText('Camera access is on.').waitFor();
    await button(page, 'Continue').click();
    await allowScreenTime(page);
    await button(page, 'Pick apps').click();
    await chooseInPicker(page, ['Clips', 'Games']);
    await page.getByText('1 category').waitFor();

    for (const step of [3, 2, 1]) {
      await button(page, 'Back').click();
      await atStep(page, step);
    }
    assert.equal(await age.inputValue(), ' 64 ');
    assert.equal(await page.getByRole('radio', { name: 'Advanced' }).isChecked(), true);
    for (const step of [2, 3, 4]) {
      await button(page, 'Continue').click();
      await atStep(page, step);
    }
    // Difficulty 12, for a member over 60.
    const firstMission = page.getByRole('group', { name: 'Your first mission' });
    assert.match(await firstMission.innerText(), /About 4 min\s+21 reps\s+Squats[^]*ask a doctor/);
    await button(page, 'Change exercises').click();
    for (const name of ['Squats', 'Jumping jacks']) await page.getByRole('checkbox', { name }).click();
    await page.getByText('Keep at least three exercises.').waitFor();
    assert.match(
      await firstMission.innerText(),
      /About 5 min\s+34 reps\s+Jumping jacks\s+10 breaths\s+Breathing\s+10 reps\s+Push-ups/,
    );

    await button(page, 'Create my program').click();
    await page.getByText('1 app, 1 category blocked').waitFor();
    assert.deepEqual(await page.getByText(/^0 \/ \d+ (reps|breaths)$/).allInnerTexts(), [
      '0 / 34 reps',
      '0 / 10 breaths',
      '0 / 10 reps',
    ]);
  });

  test('Continue alone opens each prompt; a refusal shows the way to Settings, and blocking stays off', async (t) => {
    const { page, context, close } = await openApp({ camera: null });
    t.after(close);
    // The camera has yet to be asked for.
    await context.clearPermissions();
    await page.getByLabel('Age', { exact: true }).fill('30');
    await button(page, 'Continue').click();
    await atStep(page, 2);
    assert.deepEqual(await choices(page), ['Continue']);
    await button(page, 'Continue').click();
    await page.getByText('Camera access is off').waitFor();
    await button(page, 'Open Settings').waitFor();
    await button(page, 'Continue').click();

    await atStep(page, 3);
    assert.deepEqual(await choices(page), ['Continue']);
    await button(page, 'Continue').click();
    await button(page, "Don't allow").click();
    await page.getByText('Screen Time access is off').waitFor();
    await button(page, 'Open Settings').waitFor();
    await button(page, 'Continue').click();

    await page.getByText('Blocking stays off for now').waitFor();
    assert.equal(await button(page, 'Pick apps').count(), 0);
    await button(page, 'Create my program').click();
    await page.getByText('Nothing is being blocked').waitFor();
    await button(page, 'Turn blocking on').waitFor();
  });
});
