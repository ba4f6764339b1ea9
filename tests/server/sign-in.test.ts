import assert from 'node:assert/strict';
import { test } from 'node:test';

import { newAddress } from '../support/backend';
import { createFakeBackend } from '../support/fake-backend';
import { createSyncedPhone } from '../support/synced-phone';

const AT = '2026-03-04T12:00:00Z';

/** A new phone, for which one kind of request fails. */
function phoneWithout(failing: string) {
  const backend = createFakeBackend({ now: () => Date.parse(AT) });
  const phone = createSyncedPhone(backend, AT);
  phone.network.through = async (request, send) =>
    request === failing ? new Response(null, { status: 503 }) : send();
  return { backend, phone, email: newAddress() };
}

test('sign-in succeeds when only /time fails', async () => {
  const { phone, email } = phoneWithout('GET /time');
  await phone.signIn(email);
  assert.equal(phone.state?.status, 'signed_in');
});

test('after a sign-in that failed past its code, that code works again and no other does', async () => {
  const { backend, phone, email } = phoneWithout('GET /profile');
  await assert.rejects(phone.signIn(email), { code: 'unavailable' });
  phone.network.mend();

  const code = backend.codeFor(email);
  await assert.rejects(phone.account.signInWithCode({ email, code: '000000' }), { code: 'wrong_code' });
  await phone.account.signInWithCode({ email, code });
  assert.equal(phone.state?.status, 'signed_in');
});
