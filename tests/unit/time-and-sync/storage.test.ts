import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { StorageFull } from '@/lib/db/database';
import { historyBefore } from '@/tests/support/history';
import { DAY, HOUR, worlds } from '@/tests/support/services-rig';
import { openSqlite } from '@/tests/support/sqlite';
import { sessionProgress } from '@/tests/support/training-rig';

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
  expect([phone.blocks(), phone.authState?.status]).toEqual([false, 'signed_in']);

  world.pass(DAY);
  expect(await phone.open()).toMatchObject({ unlocked: false, mission: { date: '2027-01-07' } });
  expect(phone.blocks()).toBe(true);
  await expect(phone.app.training.saveProgress(sessionProgress('squat', 1))).rejects.toThrow(StorageFull);
  full.mockRestore();
  expect((await phone.train()).progress.currentStreak).toBe(2);
});

test('a corrupt database is set aside with the shield and its holder kept, and signing in brings the account back', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'phone-'));
  const file = join(folder, 'phone.db');
  const { world, phone, today } = await trained({ sql: openSqlite(file) });
  world.pass(DAY);
  phone.device.sql.raw.close();
  writeFileSync(file, 'no database '.repeat(1000));
  phone.device.file.sql = openSqlite(file);
  await expect(phone.open()).rejects.toThrow('not a database');

  await phone.app.auth.setDataAside();
  await phone.app.auth.restore();
  expect([await phone.open(), phone.authState?.status, phone.blocks()]).toEqual([null, 'signed_out', true]);
  await expect(phone.signIn('other@example.com')).rejects.toThrow(`Only ${ME} can sign in`);
  expect((await phone.signIn(ME)).progress.totalXp).toBe(today.progress.totalXp);
  expect([phone.blocks(), phone.device.file.setAsideEarlier.length]).toEqual([true, 1]);

  await phone.app.auth.deleteAccount();
  expect(phone.device.file.setAsideEarlier).toEqual([]);
  rmSync(folder, { recursive: true });
});

test('whichever page is zeroed, the mission opens the apps, or the data can be set aside', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'phone-'));
  const world = newWorld('2027-01-06T12:00:00Z');
  await (await world.backend.signIn(ME)).put(historyBefore('2027-01-06', 'C'.repeat(30)));
  const whole = await world.newPhone({ sql: openSqlite(join(folder, 'whole.db')) }).setUp(ME);
  const pageSize = Number(whole.device.sql.raw.get('PRAGMA page_size')!.page_size);
  const bytes = readFileSync(join(folder, 'whole.db'));

  const phones = { offered: [], unlocked: [], stuck: [] };
  for (let start = 0; start < bytes.length; start += pageSize) {
    const file = join(folder, `${start}.db`);
    writeFileSync(file, Buffer.from(bytes).fill(0, start, start + pageSize));
    const phone = Object.assign(world.newPhone({ sql: openSqlite(file) }), {
      link: 'offline',
      keychain: whole.keychain,
    });
    Object.assign(phone.system, structuredClone(whole.system));
    await phone.train().catch(phone.settle);
    phones[
      phone.app.database.damage.getState().error ? 'offered' : phone.blocks() ? 'stuck' : 'unlocked'
    ].push(phone);
  }
  expect(phones.offered.length + phones.unlocked.length).toBeGreaterThan(30);
  expect(phones.stuck.length).toBe(0);

  const opened = phones.offered.find(({ authState }) => authState?.status === 'signed_in');
  await opened.app.auth.setDataAside();
  expect([await opened.goOnline(), opened.authState.status, opened.blocks()]).toEqual([
    null,
    'signed_out',
    true,
  ]);
  await opened.signIn(ME);
  expect([(await opened.train()).progress.currentStreak, opened.blocks()]).toEqual([31, false]);
  rmSync(folder, { recursive: true });
});

test('a row that is no longer JSON is damage too, and a refusal is not', async () => {
  const { phone } = await trained();
  await phone.open();
  const { damage } = phone.app.database;
  await expect(phone.spendJoker()).rejects.toThrow('already done');
  expect(damage.getState().error).toBeNull();
  phone.device.sql.raw.exec("UPDATE records SET body = substr(body, 1, 20) WHERE kind = 'mission'");
  await expect(phone.today()).rejects.toThrow();
  expect(damage.getState().error).not.toBeNull();
});

test('a zone that Intl rejects still gives missions that sync', async () => {
  const { world, today } = await trained({ timeZone: 'Mars/Olympus Mons' });
  expect(today).toMatchObject({ unlocked: true, mission: { timeZone: expect.stringMatching(/^Etc\/GMT/) } });
  expect((await (await world.backend.signIn(ME)).records()).map(({ kind }) => kind)).toContain('ledger');
});
