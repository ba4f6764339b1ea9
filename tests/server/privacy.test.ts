import assert from 'node:assert/strict';
import { test } from 'node:test';

import { privacySections } from '@/lib/utils/privacy';

import { backendFor } from '../support/backend';

const PRODUCTION = { NODE_ENV: 'production', SMTP_URL: 'smtp://127.0.0.1', AUTH_SECRET: 's'.repeat(32) };
const ENTITIES = { '&#39;': "'", '&quot;': '"', '&lt;': '<', '&gt;': '>', '&amp;': '&' };

async function readPage(t, env: Record<string, string>) {
  const backend = await backendFor(t, { env });
  const response = await backend.fetch('/privacy', { headers: { Accept: 'text/html' } });
  assert.equal(response.status, 200);
  assert.match(response.headers.get('Content-Type')!, /^text\/html/);
  const blocks = (await response.text()).matchAll(/<(h2|p)>([^<]*)<\/\1>/g);
  return [...blocks].map(([, , text]) => text.replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]));
}

test("production serves the app's privacy text, with the operator's name as text", async (t) => {
  const operator = { name: '<script>alert(1)</script> & "Söhne"', email: 'help@example.com' };
  const page = await readPage(t, {
    ...PRODUCTION,
    OPERATOR_NAME: operator.name,
    OPERATOR_EMAIL: operator.email,
  });
  assert.deepEqual(
    page,
    privacySections(operator).flatMap(({ title, paragraphs }) => [title, ...paragraphs]),
  );
  assert.deepEqual(page.slice(-2), [
    `Workout Blocker is operated by ${operator.name}.`,
    'For questions or requests about your data, write to help@example.com.',
  ]);
});

test('without those settings it names nobody', async (t) => {
  assert.deepEqual((await readPage(t, {})).slice(-2), [
    'The operator has not given a name.',
    'No contact address is set.',
  ]);
});
