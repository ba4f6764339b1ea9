import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test, type TestContext } from 'node:test';
import { Client } from 'pg';

import { membersOf, newAddress } from '../support/backend';
import { sessionRecord, sorted } from '../support/records';
import { spawnServer, startMailbox, startServer, until } from '../support/server-process';
import { emptyPostgres, needsPostgres } from '../support/stores';

async function start(t: TestContext, env: Record<string, string>) {
  const server = await startServer(env);
  t.after(() => server.stop());
  return server;
}

/** Several writers send batches of three, and the server is killed under them. */
async function assertSurvivesKill(t: TestContext, env: Record<string, string>) {
  const doomed = await start(t, env);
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

  const revived = await start(t, env);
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
    await revived.api.call('push', { version: 1, records }, accessToken);
  }
  assert.deepEqual(sorted(await member.records()), sorted(sent.flat()));
}

describe('the server as a process', () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'server-'));
  after(() => rmSync(DATA_DIR, { recursive: true }));

  test('with no configuration it listens on loopback, prints codes, and keeps its folder to itself', async (t) => {
    const server = await start(t, { DATA_DIR });
    assert.match(server.url, /^http:\/\/127\.0\.0\.1:\d+$/);
    await server.api.call('startCode', { email: ' Someone@Example.com ' });
    await server.codeFor('someone@example.com');
    assert.match(server.output, /^code someone@example\.com \d{6}$/m);

    const second = spawnServer({ DATA_DIR });
    assert.equal(await second.exited, 1);
    assert.match(second.output, /Another server is using/);
    assert.equal(await server.stop(), 0);
  });

  test('killed mid-write on PGlite, it loses and doubles nothing', (t) =>
    assertSurvivesKill(t, { DATA_DIR }));

  test('in production it refuses to start without mail and a secret', async () => {
    const server = spawnServer({ DATA_DIR, NODE_ENV: 'production' });
    assert.equal(await server.exited, 1);
    assert.equal(server.output, 'The server stopped. In production, set SMTP_URL and AUTH_SECRET.\n');
  });

  test('in production it mails codes, prints none, and serves no page', async (t) => {
    const mailbox = await startMailbox();
    t.after(mailbox.close);
    const server = await start(t, {
      DATA_DIR,
      NODE_ENV: 'production',
      SMTP_URL: mailbox.url,
      AUTH_SECRET: randomUUID(),
    });
    const { email } = await membersOf(server.api, mailbox.codeFor)();
    assert.deepEqual(
      mailbox.messages.map(({ to }) => to),
      [[email]],
    );
    assert.equal((await fetch(server.url, { headers: { Accept: 'text/html' } })).status, 404);
    assert.equal(server.output, `Listening on ${server.url}\n`);

    mailbox.refuse();
    await assert.rejects(server.api.call('startCode', { email: newAddress() }), /couldn't be sent/);
    await until(() => server.output.includes('Mail failed'));
    assert.doesNotMatch(server.output, /\d{6}/);
  });

  test('--help describes it and starts nothing', async () => {
    const server = spawnServer({ DATA_DIR }, ['--help']);
    assert.equal(await server.exited, 0);
    assert.match(server.output, /DATA_DIR/);
  });
});

describe('the server as processes on PostgreSQL', needsPostgres, () => {
  let database: Awaited<ReturnType<typeof emptyPostgres>>;
  before(async () => void (database = await emptyPostgres()));
  after(() => database.drop());

  test('two copies start together on an empty database, and outlive their connections', async (t) => {
    const [one, two] = await Promise.all([1, 2].map(() => start(t, { DATABASE_URL: database.url })));
    const { accessToken, put } = await one.signIn();
    await put([sessionRecord('a')]);
    const pull = () => two.api.call('pull', { since: 0 }, accessToken);
    assert.deepEqual((await pull()).records, [sessionRecord('a')]);

    const admin = new Client(database.url);
    await admin.connect();
    await admin.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
    );
    await admin.end();
    assert.equal((await until(() => pull().catch(() => null))).records.length, 1);
    assert.ok(one.running);
  });

  test('killed mid-write, it loses and doubles nothing', (t) =>
    assertSurvivesKill(t, { DATABASE_URL: database.url }));
});
