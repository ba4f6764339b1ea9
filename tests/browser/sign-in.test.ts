import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';

import { RATE_LIMITS } from '@/server/auth/rate-limits';

import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';

const inArabicDigits = (digits: string) => digits.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

async function openWelcome(t: TestContext) {
  const app = await openApp({ signedIn: false });
  t.after(app.close);
  const { page } = app;
  return {
    ...app,
    address: page.getByLabel('E-mail address'),
    code: page.getByRole('textbox', { name: 'Code' }),
    press: (name: string) => page.getByRole('button', { name, exact: true }).click(),
    see: (text: string) => page.getByText(text).waitFor(),
  };
}

describe('Welcome', needsChromium, () => {
  test('takes a pasted address and Arabic digits, and six digits submit by themselves, once', async (t) => {
    const { page, context, backend, address, code, press, see } = await openWelcome(t);
    let guesses = 0;
    page.on('request', (request) => void (guesses += Number(request.url().endsWith('/auth/otp/verify'))));
    // Only the time fails, which is no reason to stay out.
    await context.route('**/time', (route) => route.fulfill({ status: 503 }));

    await address.fill('\u202AR&D@München.de\u202C');
    await press('Send me a code');
    await see('sent to r&d@münchen.de.');
    const sent = backend.codeFor('r&d@xn--mnchen-3ya.de');

    await code.pressSequentially(inArabicDigits(sent.slice(0, 5) + ((Number(sent[5]) + 1) % 10)));
    await see('That code is wrong');
    await code.pressSequentially('.');
    await code.press('Backspace');
    await code.press('Backspace');
    await code.pressSequentially(inArabicDigits(sent[5]));

    await page.getByLabel('Age').fill(inArabicDigits('34'));
    assert.equal(guesses, 2);
    await press('Continue');
    await page.getByLabel('Age').waitFor({ state: 'hidden' });
  });

  test('says when no passkey was used, and after too many tries still takes the last code', async (t) => {
    const { page, context, backend, email, address, code, press, see } = await openWelcome(t);
    const devtools = await context.newCDPSession(page);
    await devtools.send('WebAuthn.enable');
    await devtools.send('WebAuthn.addVirtualAuthenticator', {
      options: { protocol: 'ctap2', transport: 'internal', hasResidentKey: true, hasUserVerification: true },
    });
    await press('Use a passkey');
    await see('No passkey was used');

    for (let sent = 1; sent < RATE_LIMITS.codesToAddress.most; sent++)
      await backend.api.call('startCode', { email });
    await address.fill(email);
    await press('Send me a code');
    await press('Send a new code');
    await see('Too many tries');
    await press('Back');
    await press('I already have a code');
    await code.fill(backend.codeFor(email));
    await page.getByLabel('Age').waitFor();
  });
});
