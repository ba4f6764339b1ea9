import fc from 'fast-check';

import { markSent, readOutbox } from '@/lib/db/outbox';
import { mergeRecord, recordKey } from '@/lib/rules/merging/merge';
import { historyBefore } from '@/tests/support/history';
import { sessionProgress, completeMission, createPhone, DAY_MS, stored } from '@/tests/support/training-rig';
import { LEVELS, type AccountRecord } from '@/types/records';

const NOON = '2027-01-06T12:00:00Z';
const PAST = historyBefore('2027-01-06', 'CCJCCMCCCCCCCCCC');

const outbox = async (phone, owner = 'member'): Promise<AccountRecord[]> =>
  (await phone.database.transact((sql) => readOutbox(sql, owner, 10_000))).records;

async function send(phone): Promise<AccountRecord[]> {
  const records = await outbox(phone);
  await phone.database.transact((sql) => markSent(sql, 'member', Number.MAX_SAFE_INTEGER));
  return records;
}

async function signedIn() {
  const phone = createPhone(NOON, { isPro: true });
  await phone.training.openAccount('member', PAST);
  return phone;
}

async function playOffline(days: string[]) {
  const phone = await signedIn();
  for (const [index, day] of days.entries()) {
    const { mission, joker, challenges } = await phone.today();
    if (day === 'level') await phone.training.editProfile({ level: LEVELS[index % 3] });
    if (day === 'joker' && joker === 'available') await phone.training.spendJoker();
    if (day === 'some') await phone.training.saveProgress(sessionProgress(mission.targets[0].exerciseId, 2));
    if (day === 'complete') await completeMission(phone.training);
    if (day === 'challenge') {
      await phone.training.joinChallenge(challenges[0].id);
      await phone.training.saveProgress(
        sessionProgress(challenges[0].exerciseId, Math.ceil(challenges[0].goal * 0.6), { forMission: false }),
      );
    }
    phone.pass(DAY_MS);
  }
  await phone.today();
  return phone;
}

const week = fc.array(
  fc.constantFrom('complete', 'complete', 'joker', 'some', 'level', 'challenge', 'miss'),
  { minLength: 8, maxLength: 8 },
);

const mergeAll = (records: AccountRecord[]) => {
  const merged: Record<string, AccountRecord> = {};
  for (const record of records) {
    const slot = `${record.kind}/${recordKey(record)}`;
    merged[slot] = mergeRecord(merged[slot], record);
  }
  return merged;
};

test('the merge gives one result in any order and when repeated', async () => {
  await fc.assert(
    fc.asyncProperty(fc.tuple(week, week, week), fc.infiniteStream(fc.nat()), async (weeks, random) => {
      const records = (await Promise.all(weeks.map(async (days) => outbox(await playOffline(days))))).flat();
      const shuffled = [...records, ...records]
        .map((record) => [random.next().value, record] as const)
        .sort(([a], [b]) => a - b);
      expect(mergeAll(shuffled.map(([, record]) => record))).toEqual(mergeAll(records));
    }),
    { seed: 20, numRuns: 15, endOnFailure: true },
  );
});

test('two phones that exchange their records agree, and neither loses XP', async () => {
  await fc.assert(
    fc.asyncProperty(week, week, async (daysA, daysB) => {
      const [a, b] = [await playOffline(daysA), await playOffline(daysB)];
      const before = Math.max((await a.today()).progress.totalXp, (await b.today()).progress.totalXp);
      for (const [from, to] of [
        [a, b],
        [b, a],
        [a, b],
        [b, a],
      ])
        await to.training.mergeRemote('member', await send(from));
      const [todayA, todayB] = [await a.today(), await b.today()];
      expect(todayA.stats).toEqual(todayB.stats);
      expect(todayA.progress.totalXp).toBeGreaterThanOrEqual(before);
      for (const kind of ['mission', 'session', 'ledger', 'badge', 'joker', 'challenge'])
        expect(stored(a, kind)).toEqual(stored(b, kind));
    }),
    { seed: 21, numRuns: 20, endOnFailure: true },
  );
});

test('a completion that syncs weeks late wins over the miss, and the streak is recomputed', async () => {
  const [late, other] = [await signedIn(), await signedIn()];
  await completeMission(late.training);
  for (let day = 0; day < 25; day++) {
    other.pass(DAY_MS);
    await completeMission(other.training);
  }
  expect((await other.today()).progress.currentStreak).toBe(25);
  await other.training.mergeRemote('member', await outbox(late));
  expect((await other.today()).progress.currentStreak).toBe(36);
});

test('two jokers spent offline in one week both stand', async () => {
  const [a, b] = [await playOffline(['joker', 'miss']), await playOffline(['miss', 'joker'])];
  expect(await a.training.mergeRemote('member', await outbox(b))).toMatchObject({
    joker: 'spent',
    progress: { currentStreak: 12 },
  });
});

test('the latest profile edit wins', async () => {
  const [a, b] = [await signedIn(), await signedIn()];
  await a.training.editProfile({ ageYears: 41 });
  b.pass(1000);
  await b.training.editProfile({ ageYears: 42 });
  expect((await b.training.mergeRemote('member', await outbox(a)))?.profile.ageYears).toBe(42);
  expect((await a.training.mergeRemote('member', await outbox(b)))?.profile.ageYears).toBe(42);
});

test("setting the reminder on one phone keeps the other's program edit, and the latest reminder wins", async () => {
  const [a, b] = [await signedIn(), await signedIn()];
  await a.training.editProfile({ ageYears: 41, reminderTime: '06:00' });
  b.pass(1000);
  await b.training.editProfile({ reminderTime: '07:30' });
  const profile = { ageYears: 41, reminderTime: '07:30' };
  expect(await b.training.mergeRemote('member', await outbox(a))).toMatchObject({ profile });
  expect(await a.training.mergeRemote('member', await outbox(b))).toMatchObject({ profile });
});

test('a pull for an account that is no longer shown is refused', async () => {
  const phone = await signedIn();
  expect(await phone.training.openAccount('other', [])).toBeNull();
  await expect(phone.training.mergeRemote('member', PAST)).rejects.toThrow('Another account');
});
