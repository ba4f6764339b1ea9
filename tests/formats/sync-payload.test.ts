import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { createFakeBackend } from '@/tests/support/fake-backend';
import { sessionRecord, sorted } from '@/tests/support/records';
import { createWorld } from '@/tests/support/services-rig';
import { dumpOf } from '@/tests/support/sqlite';
import { completeMission, stored } from '@/tests/support/training-rig';
import { SYNC_VERSION } from '@/types/api';
import { recordSchema } from '@/types/records';

/** An earlier payload's sample is what the server's sample of that version holds, and is tested with it. */
async function phoneWithSample() {
  const body = readFileSync(`tests/formats/samples/sync-payload-${SYNC_VERSION}.json`, 'utf8');
  const backend = createFakeBackend();
  const member = await backend.signIn();
  await backend.fetch('/profile', {
    method: 'PUT',
    body,
    headers: { Authorization: `Bearer ${member.accessToken}` },
  });
  const phone = createWorld('2027-01-06T22:00:00Z', backend).newPhone();
  await phone.signIn(member.email);
  return { phone, member, sent: JSON.parse(body).records };
}

test('a sync payload with every kind of record opens whole on the server and the phone', async () => {
  const { phone, member, sent } = await phoneWithSample();
  const kinds = [...new Set<string>(sent.map(({ kind }) => kind))];
  assert.equal(kinds.length, recordSchema.options.length);
  assert.deepEqual(await member.records(), sent);
  const onPhone = kinds.flatMap((kind) => stored(phone.device, kind).map((body) => ({ kind, body })));
  assert.deepEqual(sorted(onPhone), sorted(sent));
});

for (const [release, payload, message] of [
  ['a newer', { version: SYNC_VERSION + 1, records: [{ kind: 'new' }] }, /Update the app/],
  ['an older', { version: SYNC_VERSION - 1, records: [sessionRecord('old')] }, /server is older/],
] as const) {
  test(`a sync payload from ${release} release is refused, and neither side is touched`, async () => {
    const { phone, member, sent } = await phoneWithSample();
    await completeMission(phone.app.training);
    const before = dumpOf(phone.device.sql);
    const page = { ...payload, cursor: 999, more: false, restored: false };
    phone.network.through = async (request, send) =>
      request === 'GET /profile' ? Response.json(page) : send();
    await assert.rejects(phone.app.auth.sync(), message);
    assert.deepEqual(dumpOf(phone.device.sql), before);
    assert.deepEqual(await member.records(), sent);
  });
}
