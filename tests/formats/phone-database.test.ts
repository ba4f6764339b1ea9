import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { DATABASE_VERSION } from '@/lib/db/migrations';
import { readOutbox } from '@/lib/db/outbox';
import { createPhone } from '@/tests/support/phone';
import { dumpOf, openSqlite } from '@/tests/support/sqlite';
import { recordSchema } from '@/types/records';

/** Samples are what a release really wrote. Never edit one: add another with each migration. */
function openSample(version: number) {
  const sql = openSqlite();
  sql.raw.exec(readFileSync(`tests/formats/samples/phone-database-${version}.sql`, 'utf8'));
  const phone = createPhone('2027-01-06T22:00:00Z', { sql, timeZone: 'Pacific/Kiritimati', isPro: true });
  phone.now = { ...phone.now, boot: 1, uptimeMs: 180_000_000 };
  return phone;
}

for (let version = 1; version <= 1; version++) {
  test(`a phone database of version ${version} opens whole`, async () => {
    const phone = openSample(version);
    const today = await phone.today();
    assert.deepEqual(today.progress, {
      totalXp: 913,
      rankIndex: 2,
      currentStreak: 12,
      bestStreak: 12,
      lastCountedDate: '2027-01-06',
    });
    assert.deepEqual(today.mission.targets[0], { exerciseId: 'plank', target: 30, done: 4 });
    assert.deepEqual(
      [today.profile.goal, today.profile.reminderTime, today.joker],
      ['strength', '07:30', 'spent'],
    );
    assert.deepEqual(
      [today.badges.length, today.uncelebratedRanks, today.challenges[0].progress],
      [7, [], 120],
    );
    assert.deepEqual([today.stats.totals.squat, today.stats.lastSkipDate], [193, '2027-01-05']);

    const rows = phone.sql.raw.all('SELECT kind, body FROM records') as {
      kind: string;
      body: string;
    }[];
    const kinds = rows.map(({ kind, body }) => recordSchema.parse({ kind, body: JSON.parse(body) }).kind);
    assert.equal(new Set(kinds).size, 9);

    const { records } = await phone.database.transact((sql) => readOutbox(sql, 'member', 100));
    assert.equal(
      records.filter(({ kind }) => kind === 'ledger').length,
      2,
      'the unsent payments are still queued',
    );
  });
}

test('a phone database from a newer release is refused and left untouched', async () => {
  const phone = openSample(1);
  phone.sql.raw.exec(`PRAGMA user_version = ${DATABASE_VERSION + 1}`);
  const before = dumpOf(phone.sql);
  await assert.rejects(phone.today(), /newer version of the app/);
  assert.deepEqual(dumpOf(phone.sql), before);
});
