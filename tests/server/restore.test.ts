import { eq } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';

import { receipts, records, sessions, users } from '@/server/db/schema';

import { backendFor, newAddress } from '../support/backend';
import { completeMission, DAY_MS, PROGRAM_SETTINGS } from '../support/phone';
import { sharedPglite } from '../support/stores';
import { createSyncedPhone, type SyncedPhone } from '../support/synced-phone';

const MONDAY = '2026-03-02T12:00:00Z';

async function trainFor(phone: SyncedPhone, days: number) {
  for (let day = 0; day < days; day++) {
    await completeMission(phone.training);
    await phone.account.sync();
    phone.pass(DAY_MS);
  }
  return (await phone.today()).progress;
}

/** A member on the real server, whose rows can be backed up and put back. */
async function member(t: TestContext) {
  const { db, close } = await sharedPglite();
  t.after(close);
  const backend = await backendFor(t, { db });
  const email = newAddress();

  async function backUp() {
    const [user] = await db.select().from(users).where(eq(users.email, email));
    const tables = user ? [records, receipts, sessions] : [];
    const rows = await Promise.all(
      tables.map((table) => db.select().from(table).where(eq(table.userId, user.id))),
    );
    return async function restore() {
      await db.delete(users).where(eq(users.email, email));
      if (user) await db.insert(users).values(user);
      for (const [index, table] of tables.entries()) await db.insert(table).values(rows[index]);
    };
  }

  async function newPhone(at = MONDAY) {
    const phone = createSyncedPhone(backend, at);
    await phone.signIn(email);
    await phone.training.begin(PROGRAM_SETTINGS);
    return phone;
  }

  const onNewPhone = async ({ now }: SyncedPhone) =>
    (await (await newPhone(new Date(now.trustedMs).toISOString())).today()).progress;
  return { email, backUp, newPhone, onNewPhone };
}

describe('after the server is restored from a backup', () => {
  test('a phone notices, and sends everything again', async (t) => {
    const { backUp, newPhone, onNewPhone } = await member(t);
    const phone = await newPhone();
    await trainFor(phone, 3);
    const restore = await backUp();
    const progress = await trainFor(phone, 5);
    await restore();
    await phone.account.sync();
    assert.deepEqual(await onNewPhone(phone), progress);
  });

  test("it notices also once another phone's writes have passed its cursor, and gets those", async (t) => {
    const { backUp, newPhone, onNewPhone } = await member(t);
    const phone = await newPhone();
    await trainFor(phone, 1);
    const other = await newPhone();
    const restore = await backUp();
    await trainFor(phone, 2);
    await restore();
    other.pass(3 * DAY_MS);
    await trainFor(other, 4);
    phone.pass(4 * DAY_MS);
    await phone.account.sync();
    const { progress } = await phone.today();
    assert.deepEqual([progress.currentStreak, await onNewPhone(phone)], [7, progress]);
  });

  test('an account younger than the backup is not erased, and comes back whole under its new id', async (t) => {
    const { email, backUp, newPhone, onNewPhone } = await member(t);
    const restore = await backUp();
    const phone = await newPhone();
    const progress = await trainFor(phone, 3);
    await restore();
    await assert.rejects(phone.account.sync(), { code: 'unauthorized' });
    await phone.signIn(email);
    await phone.account.sync();
    assert.deepEqual([phone.shieldLifted, await onNewPhone(phone)], [false, progress]);
  });
});
