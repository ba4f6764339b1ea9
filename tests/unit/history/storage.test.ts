import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { StorageFull } from '@/lib/db/database';
import { DAY, HOUR } from '@/tests/support/device';
import { sessionProgress } from '@/tests/support/phone';
import { openSqlite } from '@/tests/support/sqlite';
import { worlds } from '@/tests/support/world';

const newWorld = worlds();
const ME = 'me@example.com';

async function trained(options = {}) {
  const world = newWorld('2027-01-06T12:00:00Z');
  const phone = await world.newPhone(options).setUp(ME);
  const today = await phone.train();
  phone.kill();
  return { world, phone, today };
}

/** Every write fails, and as in SQLite, that ends the transaction. */
const fillStorage = ({ device: { sql } }) =>
  jest.spyOn(sql, 'runAsync').mockImplementation(async () => {
    sql.raw.exec('ROLLBACK');
    throw new Error('Error code 13: database or disk is full');
  });

test('with storage full the app opens, an earned day stays open, and midnight still locks', async () => {
  const { world, phone, today } = await trained();
  const full = fillStorage(phone);
  phone.link = 'offline';
  world.pass(HOUR);
  expect(await phone.open()).toMatchObject({ unlocked: true, progress: today.progress });
  expect([phone.blocks(), phone.session?.status]).toEqual([false, 'signed_in']);

  world.pass(DAY);
  expect(await phone.open()).toMatchObject({ unlocked: false, mission: { date: '2027-01-07' } });
  expect(phone.blocks()).toBe(true);
  await expect(phone.app.training.saveProgress(sessionProgress('squat', 1))).rejects.toThrow(StorageFull);
  full.mockRestore();
  expect((await phone.train()).progress.currentStreak).toBe(2);
});

test('a corrupt database is set aside with the shield kept, and signing in brings the account back', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'phone-'));
  const file = join(folder, 'phone.db');
  const { world, phone, today } = await trained({ sql: openSqlite(file) });
  world.pass(DAY);
  phone.device.sql.raw.close();
  writeFileSync(file, 'no database '.repeat(1000));
  phone.device.file.sql = openSqlite(file);
  await expect(phone.open()).rejects.toThrow('not a database');

  await phone.app.database.setAside();
  await phone.account().restore();
  expect([await phone.open(), phone.session?.status, phone.blocks()]).toEqual([null, 'signed_out', true]);
  expect((await phone.signIn(ME)).progress.totalXp).toBe(today.progress.totalXp);
  expect([phone.blocks(), phone.device.file.setAsideEarlier.length]).toEqual([true, 1]);

  await phone.account().deleteAccount();
  expect(phone.device.file.setAsideEarlier).toEqual([]);
  rmSync(folder, { recursive: true });
});

test('a zone that Intl rejects still gives missions that sync', async () => {
  const { world, today } = await trained({ timeZone: 'Mars/Olympus Mons' });
  expect(today).toMatchObject({ unlocked: true, mission: { timeZone: expect.stringMatching(/^Etc\/GMT/) } });
  expect((await (await world.backend.signIn(ME)).records()).map(({ kind }) => kind)).toContain('ledger');
});
