import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { createApi } from '@/lib/services/api/client';
import { RECORDS_PER_REQUEST } from '@/types/api';

import { backendFor, membersOf } from '../support/backend';
import { historyBefore } from '../support/history';
import { sorted } from '../support/records';
import { startRelay } from '../support/relay';
import { tempFolder } from '../support/temp-folder';

test('a member with 250 days of history signs in over a 256 kbit/s link', async (t) => {
  const backend = await backendFor(t);
  const history = historyBefore('2026-03-04', 'C'.repeat(250));
  assert.ok(history.length > RECORDS_PER_REQUEST);
  const { email, put } = await backend.signIn();
  await put(history);

  const link = await startRelay(backend.port, { bitsPerSec: 256_000 });
  t.after(link.close);
  const signInSlowly = membersOf(createApi(`http://127.0.0.1:${link.port}`, fetch), backend.codeFor);
  assert.deepEqual(sorted(await (await signInSlowly(email)).records()), sorted(history));
});

test('only a long page is gzipped, and only for a caller that takes it', async (t) => {
  const backend = await backendFor(t);
  const { accessToken, put } = await backend.signIn();
  const encodingFor = async (accepted: string) => {
    const headers = { Authorization: `Bearer ${accessToken}`, 'Accept-Encoding': accepted };
    return (await backend.fetch('/profile', { headers })).headers.get('Content-Encoding');
  };
  await put(historyBefore('2026-03-04', 'C'));
  assert.equal(await encodingFor('gzip'), null);
  await put(historyBefore('2026-03-04', 'C'.repeat(10)));
  assert.deepEqual([await encodingFor('zstd, br, gzip'), await encodingFor('identity')], ['gzip', null]);
});

test('no page, file, reply or error may be framed or have its type guessed', async (t) => {
  const webRoot = tempFolder();
  writeFileSync(join(webRoot, 'index.html'), '<!doctype html>');
  writeFileSync(join(webRoot, 'app.js'), '');
  const backend = await backendFor(t, { webRoot });
  for (const [path, Accept, status] of [
    ['/', 'text/html', 200],
    ['/app.js', '*/*', 200],
    ['/time', '*/*', 200],
    ['/.well-known/assetlinks.json', '*/*', 200],
    ['/profile', '*/*', 401],
    ['/nothing', '*/*', 404],
  ] as const) {
    const response = await backend.fetch(path, { headers: { Accept } });
    assert.deepEqual(
      [
        response.status,
        response.headers.get('X-Content-Type-Options'),
        response.headers.get('X-Frame-Options'),
      ],
      [status, 'nosniff', 'DENY'],
      path,
    );
  }
});

test('an idle connection stays open for longer than the minute that proxies keep theirs', async (t) => {
  const backend = await backendFor(t);
  assert.equal((await backend.fetch('/time')).headers.get('Keep-Alive'), 'timeout=65');
});
