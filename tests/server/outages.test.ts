import assert from 'node:assert/strict';
import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test, type TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';

import { openPostgres } from '@/server/db/open';
import { DEADLINE_MS, POOL_SIZE } from '@/server/db/pool';
import { users } from '@/server/db/schema';

import { sessionRecord } from '../support/records';
import { startRelay } from '../support/relay';
import { serverFor, until } from '../support/server-process';
import { emptyPostgres, MIGRATIONS, needsPostgres } from '../support/stores';
import { tempFolder } from '../support/temp-folder';

const SERVER_CONNECTIONS =
  "pg_stat_activity WHERE datname = current_database() AND application_name = 'server'";

/** An empty database, reached through a relay, and an administrator's view of the server's connections. */
async function openDatabase(t: TestContext) {
  const { url, drop } = await emptyPostgres();
  const relay = await startRelay(Number(new URL(url).port || 5432));
  const [admin, locker] = [new Client(url), new Client(url)];
  await Promise.all([admin.connect(), locker.connect()]);
  t.after(async () => {
    relay.close();
    await Promise.all([admin.end(), locker.end()]);
    await drop();
  });
  const relayed = Object.assign(new URL(url), { port: relay.port, search: 'application_name=server' });
  return {
    env: { DATABASE_URL: relayed.href },
    silence: relay.silence,
    cut: () => admin.query(`SELECT pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS}`),
    lock: (table: string) => locker.query(`BEGIN; LOCK ${table}`),
    unlock: () => locker.query('COMMIT'),
    waiting: async () =>
      (await admin.query(`SELECT FROM ${SERVER_CONNECTIONS} AND wait_event_type = 'Lock'`)).rowCount,
  };
}

const succeeds = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    () => false,
  );

describe('when PostgreSQL', { ...needsPostgres, concurrency: true }, () => {
  test('ends its connections 25 times under 12 writers, all of the pool remains', async (t) => {
    const database = await openDatabase(t);
    const server = await serverFor(t, database.env);
    const members = [];
    while (members.length < 12) members.push({ ...(await server.signIn()), confirmed: [] });

    let cutting = true;
    let writes = 0;
    const writers = members.map(async ({ put, confirmed }) => {
      for (let round = 0; cutting; round++) {
        if (!(await succeeds(put([sessionRecord(`s${round}`)])))) continue;
        confirmed.push(`s${round}`);
        writes++;
      }
    });
    try {
      for (let cut = 0; cut < 25; cut++) {
        const enough = writes + members.length;
        await until(() => writes >= enough, 30_000);
        await database.cut();
      }
    } finally {
      cutting = false;
    }
    await Promise.all(writers);

    await database.lock('users');
    const readers = members.map(({ records }) => until(() => records().catch(() => null)));
    await until(async () => (await database.waiting()) === POOL_SIZE, 30_000);
    await database.unlock();
    for (const [index, records] of (await Promise.all(readers)).entries()) {
      const kept = records.map(({ body }) => body.id);
      assert.deepEqual(
        members[index].confirmed.filter((id) => !kept.includes(id)),
        [],
      );
    }
    assert.deepEqual(await server.api.call('health', {}), { ok: true });
  });

  test('goes silent in mid-transaction, the write fails, and the account takes the next', async (t) => {
    const database = await openDatabase(t);
    const server = await serverFor(t, database.env);
    const member = await server.signIn();

    // Stops the write after it has locked the account's row.
    await database.lock('records');
    const write = fetch(`${server.url}/profile`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${member.accessToken}` },
      body: JSON.stringify({ records: [sessionRecord('lost')] }),
      signal: AbortSignal.timeout(6 * DEADLINE_MS),
    });
    await until(database.waiting);
    database.silence();
    await database.unlock();

    assert.equal((await write).status, 500);
    await until(() => succeeds(member.put([sessionRecord('next')])), 30_000);
    assert.deepEqual(await member.records(), [sessionRecord('next')]);
  });

  test('goes silent on every connection, the server answers in time, recovers, and obeys SIGTERM', async (t) => {
    const database = await openDatabase(t);
    const server = await serverFor(t, database.env);
    const { records } = await server.signIn();
    async function fillPool() {
      await database.lock('users');
      const readers = Promise.all(Array.from({ length: POOL_SIZE }, records));
      await until(async () => (await database.waiting()) === POOL_SIZE);
      await database.unlock();
      await readers;
    }
    const health = () => server.api.call('health', {});

    await fillPool();
    database.silence();
    // `internal` is the server's own answer. The app's timeout would be `unavailable`.
    await Promise.all(Array.from({ length: POOL_SIZE }, () => assert.rejects(health, { code: 'internal' })));
    assert.deepEqual(await health(), { ok: true });

    await fillPool();
    database.silence();
    const stuck = succeeds(health());
    await server.api.time();
    const stillRunning = sleep(6 * DEADLINE_MS, 'still running', { ref: false });
    assert.equal(await Promise.race([server.stop(), stillRunning]), 0);
    assert.equal(await stuck, false);
  });

  test('takes longer over a migration than a query may take, the server still starts', async (t) => {
    const { env } = await openDatabase(t);
    const migrations = tempFolder();
    cpSync(MIGRATIONS, migrations, { recursive: true });
    const slow = `--> statement-breakpoint\nSELECT pg_sleep(${DEADLINE_MS / 1000 + 1})`;
    appendFileSync(join(migrations, '0000_accounts.sql'), slow);
    const { db, close } = await openPostgres(env.DATABASE_URL, migrations);
    assert.equal(await db.$count(users).finally(close), 0);
  });
});
