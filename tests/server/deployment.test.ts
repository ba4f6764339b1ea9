import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { before, describe, test, type TestContext } from 'node:test';
import { Client } from 'pg';

import { createApi, type Fetch } from '@/lib/services/api/client';
import { freePort } from '@/scripts/postgres/cluster';
import { RATE_LIMITS } from '@/server/auth/rate-limits';

import { membersOf, newAddress } from '../support/backend';
import { createCertificate } from '../support/certificate';
import { historyBefore } from '../support/history';
import { startMailbox } from '../support/mailbox';
import { hasNginx, startNginx } from '../support/nginx';
import { createPasskey } from '../support/passkey';
import { sessionRecord, sorted } from '../support/records';
import { serverFor, until } from '../support/server-process';
import { emptyPostgres, needsPostgres } from '../support/stores';
import { tempFolder } from '../support/temp-folder';

/** The built folder, run as docs/backend.md says, where no node_modules can be found. */
const folder = join(tempFolder(), 'dist');
const launch = { command: [process.execPath, 'server/main.mjs'], cwd: folder };

before(() => {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build-server.ts', join(folder, 'server')]);
  mkdirSync(join(folder, 'web'));
  writeFileSync(join(folder, 'web/index.html'), 'The browser build');
});

const loadPage = ({ url }: { url: string }) => fetch(url, { headers: { Accept: 'text/html' } });

test('the built folder runs on Node alone, and serves the browser build except in production', async (t) => {
  const server = await serverFor(t, {}, launch);
  const member = await server.signIn();
  await member.put([sessionRecord('a')]);
  assert.deepEqual(await member.records(), [sessionRecord('a')]);
  assert.equal(await (await loadPage(server)).text(), 'The browser build');
  assert.equal(await server.stop(), 0);

  const mailbox = await startMailbox();
  t.after(mailbox.close);
  const production = await serverFor(
    t,
    { NODE_ENV: 'production', SMTP_URL: mailbox.url, AUTH_SECRET: randomUUID(), PROXY_HOPS: '0' },
    launch,
  );
  const again = await membersOf(production.api, mailbox.codeFor)(member.email);
  assert.deepEqual(await again.records(), [sessionRecord('a')]);
  assert.equal((await loadPage(production)).status, 404);
  assert.equal(production.output, `Listening on ${production.url}\n`);
});

const skip = needsPostgres.skip || (!hasNginx && 'nginx is not installed');

/** The manual's nginx site, with each of its example values replaced. */
function documentedSite(replacements: Record<string, string>): string {
  let site = /```nginx\n(.*?)```/s.exec(readFileSync('docs/backend.md', 'utf8'))![1];
  for (const [example, value] of Object.entries(replacements)) {
    assert.ok(site.includes(example), example);
    site = site.replace(example, value);
  }
  return site;
}

/** A phone at its own loopback address, which trusts this certificate alone. */
const fetchFrom =
  (localAddress: string, ca: string): Fetch =>
  async (url, { method, headers, body }) => {
    const [reply] = await once(request(url, { method, headers, localAddress, ca }).end(body), 'response');
    return new Response(Buffer.concat(await reply.toArray()), {
      status: reply.statusCode,
      headers: reply.headers,
    });
  };

async function deploy(t: TestContext, copyCount: number) {
  const certificate = createCertificate();
  const mailbox = await startMailbox({ login: true, certificate, smtps: true });
  const database = await emptyPostgres();
  t.after(mailbox.close);
  t.after(database.drop);
  const env = {
    NODE_ENV: 'production',
    AUTH_SECRET: randomUUID(),
    PUBLIC_URL: 'https://api.example.com',
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    APPLE_TEAM_ID: 'ABCDE12345',
    NODE_EXTRA_CA_CERTS: certificate.certFile,
  };
  const copies = await Promise.all(Array.from({ length: copyCount }, () => serverFor(t, env, launch)));
  const port = await freePort();
  const url = `https://127.0.0.1:${port}`;
  return {
    mailbox,
    database,
    copies,
    url,
    siteFor: (first: string, second: string) =>
      documentedSite({
        'listen 443': `listen 127.0.0.1:${port}`,
        '/etc/ssl/api.example.com.pem': certificate.certFile,
        '/etc/ssl/api.example.com.key': certificate.keyFile,
        '127.0.0.1:8787': first,
        '127.0.0.1:8788': second,
      }),
    fetch: fetchFrom('127.0.0.1', certificate.cert),
    apiFrom: (address: string) => createApi(url, fetchFrom(address, certificate.cert)),
  };
}

const hostOf = ({ url }: { url: string }) => new URL(url).host;

describe('in production, on PostgreSQL behind nginx', { skip }, () => {
  test('a member signs in by mail and by passkey, and syncs while a copy is stopped', async (t) => {
    const { mailbox, copies, url, siteFor, fetch, apiFrom } = await deploy(t, 2);
    await startNginx(t, siteFor(hostOf(copies[0]), hostOf(copies[1])));
    const api = apiFrom('127.0.0.1');

    const member = await membersOf(api, mailbox.codeFor)();
    assert.deepEqual(mailbox.logins, [{ encrypted: true }]);
    assert.match(mailbox.messages[0].text, /^From: Workout Blocker <no-reply@api\.example\.com>/m);

    const passkey = createPasskey('https://api.example.com');
    const question = await api.call('startPasskeyRegistration', {}, member.accessToken);
    await api.call('verifyPasskeyRegistration', await passkey.create(question), member.accessToken);
    const answer = await passkey.get(await api.call('startPasskeySignIn', {}));
    assert.equal((await api.call('verifyPasskeySignIn', answer)).userId, member.userId);

    const history = historyBefore('2026-03-04', 'C'.repeat(250));
    await member.put(history);
    assert.equal(await copies[0].stop(), 0);
    assert.deepEqual(sorted(await member.records()), sorted(history));

    const headers = { Authorization: `Bearer ${member.accessToken}`, 'Accept-Encoding': 'gzip' };
    const page = await fetch(`${url}/profile`, { headers });
    assert.equal(page.headers.get('Content-Encoding'), 'gzip');
    assert.equal(page.headers.get('X-Content-Type-Options'), 'nosniff');
    const tooLarge = await fetch(`${url}/profile`, { method: 'PUT', headers, body: ' '.repeat(1_100_000) });
    assert.equal((await tooLarge.json()).error, 'too_large');
  });

  test('members behind a second proxy keep their own limits, and a missing header is reported', async (t) => {
    const {
      database,
      copies: [server],
      siteFor,
      apiFrom,
    } = await deploy(t, 1);
    await server.api.call('health', {});
    assert.equal(server.output, `Listening on ${server.url}\n`);
    await server.api.call('startCode', { email: newAddress() });
    await until(() => /no public address in X-Forwarded-For/.test(server.output), 10_000);

    const inner = `127.0.0.1:${await freePort()}`;
    await startNginx(
      t,
      `${siteFor(inner, inner)}
      server {
        listen ${inner};
        location / {
          proxy_pass ${server.url};
          proxy_set_header X-Forwarded-For $proxy_add_x_forwarded_for;
        }
      }`,
    );
    const askFrom = (address: string) => apiFrom(address).call('startCode', { email: newAddress() });
    await askFrom('127.0.0.2');
    const admin = new Client(database.url);
    await admin.connect();
    await admin.query('UPDATE rate_limits SET count = $1', [RATE_LIMITS.codesFromNetwork.most]);
    await admin.end();
    await assert.rejects(askFrom('127.0.0.2'), { code: 'rate_limited' });
    await askFrom('127.0.0.3');
  });
});
