import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, test, type TestContext } from 'node:test';
import { Client } from 'pg';

import { SYNC_VERSION } from '@/types/api';

import { sessionRecord, sorted } from '../support/records';
import { FROM_SOURCE, serverFor, spawnServer, until } from '../support/server-process';
import { emptyPglite, emptyPostgres, needsPostgres } from '../support/stores';
import { tempFolder } from '../support/temp-folder';

/** Several writers send batches of three, and the server is killed under them. */
async function assertSurvivesKill(t: TestContext, env: Record<string, string>) {
  const doomed = await serverFor(t, env);
  const { put, accessToken, email } = await doomed.signIn();
  const sent: ReturnType<typeof sessionRecord>[][] = [];
  const confirmed: typeof sent = [];
  const writers = Array.from({ length: 8 }, async () => {
    for (;;) {
      const batch = [1, 2, 3].map((part) => sessionRecord(`${sent.length}.${part}`));
      sent.push(batch);
      await put(batch);
      confirmed.push(batch);
    }
  });
  const stopped = Promise.allSettled(writers);
  await until(() => confirmed.length >= 20);
  await doomed.stop('SIGKILL');
  await stopped;

  const revived = await serverFor(t, env);
  const member = await revived.signIn(email);
  const kept = new Set((await member.records()).map(({ body }) => body.id));
  const keptOf = (batch) => batch.filter(({ body }) => kept.has(body.id)).length;
  assert.ok(
    confirmed.every((batch) => keptOf(batch) === 3),
    'a confirmed write was lost',
  );
  assert.ok(
    sent.every((batch) => keptOf(batch) % 3 === 0),
    'a write was kept in part',
  );

  for (const records of sent.filter((batch) => !confirmed.includes(batch))) {
    await revived.api.call('push', { version: SYNC_VERSION, records }, accessToken);
  }
  assert.deepEqual(sorted(await member.records()), sorted(sent.flat()));
}

describe('the server as a process', () => {
  // Longer than a socket's path may be.
  const DATA_DIR = join(tempFolder(), 'long-'.repeat(25));
  before(async () => {
    mkdirSync(DATA_DIR);
    await (await emptyPglite(join(DATA_DIR, 'postgres'))).close();
  });

  test('with no configuration it listens on loopback, prints codes, and keeps its folder to itself', async (t) => {
    const server = await serverFor(t, { DATA_DIR });
    assert.match(server.url, /^http:\/\/127\.0\.0\.1:\d+$/);
    await server.api.call('startCode', { email: ' Someone@Example.com ' });
    await server.codeFor('someone@example.com');
    assert.match(server.output, /^code someone@example\.com \d{6}$/m);

    const second = spawnServer({ DATA_DIR, TMPDIR: tempFolder() });
    t.after(() => second.stop());
    await until(() => !second.running || second.output);
    assert.match(second.output, /Another server is using/);
    assert.equal(await second.exited, 1);
    assert.equal(await server.stop(), 0);
    assert.deepEqual(readdirSync(DATA_DIR), ['postgres']);
  });

  test('killed mid-write on PGlite, it loses and doubles nothing', (t) =>
    assertSurvivesKill(t, { DATA_DIR }));

  test("a deleted account is in none of the embedded database's files, and the others are whole", async (t) => {
    const filesWith = (text: string) =>
      readdirSync(DATA_DIR, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .filter((file) => readFileSync(file).includes(text));
    const first = await serverFor(t, { DATA_DIR });
    const [leaving, staying] = [await first.signIn(), await first.signIn()];
    await leaving.put([sessionRecord('of-the-one-who-left')]);
    await staying.put([sessionRecord('kept')]);
    await first.stop();
    assert.notDeepEqual(filesWith(leaving.email), []);

    const second = await serverFor(t, { DATA_DIR });
    await second.api.call('deleteAccount', {}, leaving.accessToken);
    await second.stop('SIGKILL');
    assert.deepEqual([leaving.email, 'of-the-one-who-left'].flatMap(filesWith), []);

    const third = await serverFor(t, { DATA_DIR });
    assert.deepEqual(await (await third.signIn(staying.email)).records(), [sessionRecord('kept')]);
  });

  test('in production it refuses to start without mail and a secret', async () => {
    const server = spawnServer({ DATA_DIR, NODE_ENV: 'production' });
    assert.equal(await server.exited, 1);
    assert.equal(server.output, 'The server stopped. In production, set SMTP_URL and AUTH_SECRET.\n');
  });

  test('--help describes it and starts nothing', async () => {
    const server = spawnServer({ DATA_DIR }, { command: [...FROM_SOURCE, '--help'] });
    assert.equal(await server.exited, 0);
    assert.match(server.output, /DATA_DIR/);
  });
});

describe('the server as processes on PostgreSQL', needsPostgres, () => {
  let database: Awaited<ReturnType<typeof emptyPostgres>>;
  before(async () => void (database = await emptyPostgres()));
  after(() => database.drop());

  test('two copies start together on an empty database', async (t) => {
    const [one, two] = await Promise.all([1, 2].map(() => serverFor(t, { DATABASE_URL: database.url })));
    const { accessToken, put } = await one.signIn();
    await put([sessionRecord('a')]);
    assert.deepEqual((await two.api.call('pull', { since: 0 }, accessToken)).records, [sessionRecord('a')]);
  });

  test('a migration that waits for a lock gives up and says why', async (t) => {
    const env = { DATABASE_URL: database.url };
    await serverFor(t, env);
    const backup = new Client(database.url);
    await backup.connect();
    t.after(() => backup.end());
    await backup.query('BEGIN; LOCK drizzle.__drizzle_migrations');
    const waiting = spawnServer(env);
    assert.equal(await waiting.exited, 1);
    assert.match(
      waiting.output,
      /^The server stopped\. The database could not be migrated: it stayed locked/,
    );
  });

  test('killed mid-write, it loses and doubles nothing', (t) =>
    assertSurvivesKill(t, { DATABASE_URL: database.url }));
});
