import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { createFakeBackend } from '@/tests/support/fake-backend';
import { completeMission } from '@/tests/support/phone';
import { createWorld } from '@/tests/support/services-rig';
import { SYNC_VERSION } from '@/types/api';
import { dumpOf } from '../support/sqlite';

/** Samples are what a release really sent. Never edit one: add another with each version. */
async function phoneWithSample(version: number) {
  const body = readFileSync(`tests/formats/samples/sync-payload-${version}.json`, 'utf8');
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

const EXPECTED = {
  1: { kinds: 9, shown: [913, 12, 7, 'spent', '07:30'] },
  2: { kinds: 10, shown: [446, 5, 5, 'available', '07:30'] },
};

for (let version = 1; version <= SYNC_VERSION; version++) {
  test(`a sync payload of version ${version} opens whole on the server and the phone`, async () => {
    const { phone, member, sent } = await phoneWithSample(version);
    assert.equal(new Set(sent.map(({ kind }) => kind)).size, EXPECTED[version].kinds);
    assert.deepEqual(await member.records(), sent);
    const { progress, badges, joker, profile } = await phone.today();
    assert.deepEqual(
      [progress.totalXp, progress.currentStreak, badges.length, joker, profile.reminderTime],
      EXPECTED[version].shown,
    );
  });
}

test('a sync payload from a newer release is refused, and neither side is touched', async () => {
  const { phone, member, sent } = await phoneWithSample(SYNC_VERSION);
  await completeMission(phone.app.training);
  const before = dumpOf(phone.device.sql);
  const newer = { version: SYNC_VERSION + 1, records: [{ kind: 'new' }], cursor: 999, more: false };
  phone.network.through = async (request, send) =>
    request === 'GET /profile' ? Response.json(newer) : send();
  await assert.rejects(phone.app.account.sync(), /Update the app/);
  assert.deepEqual(dumpOf(phone.device.sql), before);
  assert.deepEqual(await member.records(), sent);
});
