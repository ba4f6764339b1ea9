import { eq } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';

import { receipts, records, signIns, users } from '@/server/db/schema';

import { backendFor, newAddress } from '../support/backend';
import { sharedPglite } from '../support/stores';
import { createWorld, DAY, type Phone } from '../support/services-rig';

const MONDAY = '2026-03-02T12:00:00Z';

async function trainFor(phone: Phone, days: number) {
  for (let day = 0; day < days; day++) {
    await phone.train();
    phone.world.pass(DAY);
  }
  return (await phone.today()).progress;
}

/** A member on the real server, whose rows can be backed up and put back. */
async function member(t: TestContext) {
  const { db, close } = await sharedPglite();
  t.after(close);
  const world = createWorld(MONDAY, await backendFor(t, { db }));
  const email = newAddress();

  async function backUp() {
    const [user] = await db.select().from(users).where(eq(users.email, email));
    const tables = user ? [records, receipts, signIns] : [];
    const rows = await Promise.all(
      tables.map((table) => db.select().from(table).where(eq(table.userId, user.id))),
    );
    return async function restore() {
      await db.delete(users).where(eq(users.email, email));
      if (user) await db.insert(users).values(user);
      for (const [index, table] of tables.entries()) await db.insert(table).values(rows[index]);
    };
  }

  const newPhone = () => world.newPhone().setUp(email);
  const onNewPhone = async () => (await (await newPhone()).today()).progress;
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
    await phone.app.auth.sync();
    assert.deepEqual(await onNewPhone(), progress);
  });

  test("it notices also once another phone's writes have passed its cursor, and gets those", async (t) => {
    const { backUp, newPhone, onNewPhone } = await member(t);
    const phone = await newPhone();
    await trainFor(phone, 1);
    const other = await newPhone();
    const restore = await backUp();
    await trainFor(phone, 2);
    await restore();
    await trainFor(other, 4);
    await phone.app.auth.sync();
    const { progress } = await phone.today();
    assert.deepEqual([progress.currentStreak, await onNewPhone()], [7, progress]);
  });

  test('an account younger than the backup comes back whole under its new id, if the member keeps it', async (t) => {
    const { email, backUp, newPhone, onNewPhone } = await member(t);
    const restore = await backUp();
    const phone = await newPhone();
    const progress = await trainFor(phone, 3);
    await restore();
    await assert.rejects(phone.app.auth.sync(), { code: 'unauthorized' });
    await phone.signIn(email);
    await phone.app.auth.chooseOldHistory('keep');
    await phone.sync();
    assert.deepEqual([phone.blocks(), await onNewPhone()], [true, progress]);
  });
});
