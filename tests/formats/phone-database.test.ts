import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { toRecord } from '@/lib/db/account-history';
import { readOwner } from '@/lib/db/accounts';
import { DATABASE_VERSION, migrate } from '@/lib/db/migrations';
import { readOutbox } from '@/lib/db/outbox';
import { recordKey } from '@/lib/rules/merging/merge';
import type { Today } from '@/lib/rules/today';
import { createPast } from '@/lib/services/past/past';
import { sessionRecord } from '@/tests/support/records';
import { createWorld } from '@/tests/support/services-rig';
import { dumpOf, openSqlite } from '@/tests/support/sqlite';
import { createPhone, sessionProgress, stored } from '@/tests/support/training-rig';
import { recordSchema } from '@/types/records';

import { asVersion3, withEndlessDecimals } from './version-3';

/** Samples are what a release really wrote. Never edit one: add another with each migration. */
function load(name: string | number, alter = (dump: string) => dump) {
  const sql = openSqlite();
  sql.raw.exec(alter(readFileSync(`tests/formats/samples/phone-database-${name}.sql`, 'utf8')));
  return sql;
}

/** Launches the app, offline, in the boot in which the sample was taken. */
function launch(name: string | number, at: string, timeZone: string, elapsedMs: number) {
  const phone = createWorld(at).newPhone({ timeZone, sql: load(name), isPro: true });
  phone.device.time.elapsed = () => ({ elapsedMs });
  return { ...phone.launch(), today: phone.today };
}

const figuresOf = ({ progress, stats, provisional }: Today) => ({
  xp: progress.totalXp,
  streak: progress.currentStreak,
  difficulty: stats.difficulty,
  days: stats.recent.map((outcome) => outcome[0]).join(''),
  provisional,
});

test('a phone database of version 1 opens whole', async () => {
  const phone = createPhone('2027-01-06T22:00:00Z', {
    sql: load(1),
    timeZone: 'Pacific/Kiritimati',
    isPro: true,
  });
  phone.now = { ...phone.now, boot: 1, uptimeMs: 180_000_000 };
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

test('one of version 1 with two provisional days opens whole, before and after the server answers', async () => {
  const { database, clock, today } = launch('1-offline', '2027-01-06T13:00:40Z', 'Europe/Paris', 3_620_000);
  const targets = [
    { exerciseId: 'squat', target: 21, done: 4 },
    { exerciseId: 'pushup', target: 10, done: 0 },
    { exerciseId: 'jumping_jack', target: 34, done: 0 },
  ];
  const days = 'cccccccccjmmccc';
  assert.deepEqual(figuresOf(await today()), { xp: 749, streak: 4, difficulty: 5, days, provisional: true });
  assert.deepEqual((await today()).mission.targets, targets);

  await clock.confirm();
  assert.deepEqual(figuresOf(await today()), {
    xp: 810,
    streak: 4,
    difficulty: 5,
    days: `${days}c`,
    provisional: false,
  });
  assert.deepEqual((await today()).mission.targets, targets);
  const marks = await createPast(database).dayMarks({ from: '2026-12-29', to: '2027-01-02' });
  assert.deepEqual(marks, { '2026-12-29': 'completed', '2026-12-30': 'joker', '2027-01-02': 'completed' });
});

test("version 1's untouched mission stays as it was, through a pull that has no bearing on it", async () => {
  const sql = load('1-offline');
  sql.raw.exec(`DELETE FROM local_state WHERE name = 'provisional';
    UPDATE records SET body = json_set(body, '$.status', 'pending') WHERE kind = 'mission' AND key = '2027-01-04'`);
  const [before] = stored({ sql }, 'mission').slice(-1);
  const phone = createPhone('2027-01-04T20:00:00Z', { sql, timeZone: 'Europe/Paris' });
  const owner = await phone.database.transact(readOwner);
  assert.deepEqual((await phone.training.mergeRemote(owner, [sessionRecord('other')]))?.mission, before);
});

test('a phone database of version 2 opens whole', async () => {
  const { database, clock, today } = launch(2, '2027-01-06T21:00:20Z', 'Australia/Sydney', 20_000);
  const figures = { xp: 446, streak: 5, difficulty: 1, days: 'cccjcmccccc' };
  assert.deepEqual(figuresOf(await today()), { ...figures, provisional: true });

  await clock.confirm();
  const { mission, profile, badges, stats } = await today();
  assert.deepEqual(figuresOf(await today()), { ...figures, provisional: false });
  assert.deepEqual(mission.targets[0], { exerciseId: 'squat', target: 16, done: 4 });
  assert.deepEqual(
    [profile.ageYears, profile.excludedExercises, profile.reminderTime, badges.length, stats.lastSkipDate],
    [41, ['crunch'], '07:30', 5, '2027-01-04'],
  );
  const { records } = await database.transact(async (sql) => readOutbox(sql, await readOwner(sql), 100));
  assert.equal(
    records.filter(({ kind }) => kind === 'ledger').length,
    1,
    'the unsent payment is still queued',
  );
});

for (const name of [1, '1-offline', 2]) {
  test(`every record of sample ${name} becomes one of version 3, even with endless decimals`, async () => {
    const rowsOf = ({ raw }) => raw.all('SELECT kind, key, body FROM records ORDER BY rowid');
    const recordsOf = (sql) => rowsOf(sql).map(toRecord);
    const expected = asVersion3(recordsOf(load(name)));
    const sql = load(name, withEndlessDecimals);
    await migrate(sql);
    assert.deepEqual(recordsOf(sql), expected);
    assert.deepEqual(
      rowsOf(sql).map(({ key }) => key),
      expected.map(recordKey),
    );
  });
}

test('a challenge joined under version 2 keeps its progress, and is paid once', async () => {
  const sql = load(2);
  sql.raw.exec(`DELETE FROM records WHERE key LIKE 'challenge:%';
    UPDATE records SET body = json_set(body, '$.goal', 136, '$.completedAt', null, '$.completedOn', null)
    WHERE kind = 'challenge'`);
  const phone = createPhone('2027-01-06T22:00:00Z', { sql, timeZone: 'Australia/Sydney', isPro: true });
  phone.now = { ...phone.now, boot: 1, uptimeMs: 871_200_000 };
  const figures = ({ challenges: [{ exerciseId, progress }], stats }: Today) => [
    exerciseId,
    progress,
    stats.totalXp,
  ];
  assert.deepEqual(figures(await phone.today()), ['wall_sit', 130, 426]);
  for (const seconds of [6, 200]) {
    await phone.training.saveProgress(
      sessionProgress('wall_sit', seconds, { id: `new${seconds}`, forMission: false }),
    );
    assert.deepEqual(figures(await phone.today()), ['wall_sit', 136, 446]);
  }
});

test('a phone database of version 3 opens whole', async () => {
  const { database, clock, today } = launch(3, '2027-01-06T21:00:20Z', 'Australia/Sydney', 20_000);
  const figures = { xp: 683, streak: 11, difficulty: 4, days: 'cccjccccccc' };
  assert.deepEqual(figuresOf(await today()), { ...figures, provisional: true });

  await clock.confirm();
  const { mission, profile, stats } = await today();
  assert.deepEqual(figuresOf(await today()), { ...figures, provisional: false });
  assert.deepEqual(mission.targets[0], { exerciseId: 'squat', target: 20, done: 4 });
  assert.deepEqual(
    [profile.ageYears, profile.goal, profile.excludedExercises, profile.reminderTime],
    [41, 'strength', ['crunch'], '07:30'],
  );
  assert.deepEqual([stats.bests.breathing?.count, stats.longestSets.pushup?.count], [45, 7]);
  const { records } = await database.transact(async (sql) => readOutbox(sql, await readOwner(sql), 100));
  assert.equal(
    records.filter(({ kind }) => kind === 'ledger').length,
    1,
    'the unsent payment is still queued',
  );
});

test('a phone database from a newer release is refused and left untouched', async () => {
  const phone = createPhone('2027-01-06T22:00:00Z', { sql: load(DATABASE_VERSION) });
  phone.sql.raw.exec(`PRAGMA user_version = ${DATABASE_VERSION + 1}`);
  const before = dumpOf(phone.sql);
  await assert.rejects(phone.today(), /newer version of the app/);
  assert.deepEqual(dumpOf(phone.sql), before);
});
