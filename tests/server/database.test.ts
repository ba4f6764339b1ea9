import { eq, getTableName, sql } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test, type TestContext } from 'node:test';

import { RECORDS_PER_ACCOUNT } from '@/server/sync';
import { RATE_LIMITS } from '@/server/auth/rate-limits';
import type { Store } from '@/server/db/open';
import * as schema from '@/server/db/schema';
import { generatedSecret, removeExpired } from '@/server/db/upkeep';

import { backendFor, newAddress } from '../support/backend';
import { createPasskey } from '../support/passkey';
import { sessionRecord } from '../support/records';
import { STORES } from '../support/stores';

const DAY_MS = 24 * 60 * 60 * 1000;

for (const { name, options, open } of STORES) {
  describe(`what the server keeps in ${name}`, options, () => {
    let store: Store;
    const empty = () => store.db.execute(sql`TRUNCATE ${sql.join(Object.values(schema), sql`, `)}`);
    before(async () => void (store = await open()));
    beforeEach(empty);
    after(() => store.close());

    const start = (t: TestContext, env = {}) => backendFor(t, { db: store.db, env });

    async function everyRow() {
      const tables = Object.values(schema).map(async (table) => [
        getTableName(table),
        await store.db.select().from(table),
      ]);
      return Object.fromEntries(await Promise.all(tables));
    }

    test('no code or token is stored, nor the address of someone who only asked for a code', async (t) => {
      const backend = await start(t);
      const { accessToken, refreshToken } = await backend.signIn();
      const email = newAddress();
      await backend.api.call('startCode', { email });
      const rows = await everyRow();
      assert.equal(rows.codes.length, 1);
      assert.doesNotMatch(JSON.stringify(rows.codes), new RegExp(backend.codeFor(email)));
      for (const secret of [accessToken, refreshToken, email])
        assert.ok(!JSON.stringify(rows).includes(secret));
    });

    test('of a deleted account, only a hash of its id remains', async (t) => {
      const { api, signIn } = await start(t);
      const { accessToken, userId, email, put } = await signIn();
      await put([sessionRecord('a')]);
      const ask = () => api.call('startPasskeyRegistration', {}, accessToken);
      await api.call('verifyPasskeyRegistration', await createPasskey().create(await ask()), accessToken);
      await ask();
      await api.call('startCode', { email });
      const filled = (rows) => Object.keys(rows).filter((table) => rows[table].length > 0);
      assert.equal(filled(await everyRow()).length, Object.keys(schema).length - 2);

      await api.call('deleteAccount', {}, accessToken);
      const rows = await everyRow();
      assert.deepEqual(filled(rows).sort(), ['deleted_accounts', 'rate_limits']);
      assert.ok(!JSON.stringify(rows).includes(userId));
      assert.deepEqual(rows.rate_limits.map(({ rule }) => rule).sort(), [
        'codesFromNetwork',
        'guessesFromNetwork',
        'passkeyChallenges',
      ]);
    });

    test('an account that a restored backup lacks is signed out, and not called deleted', async (t) => {
      const { api, signIn } = await start(t);
      const { records, refreshToken } = await signIn();
      await empty();
      await assert.rejects(records(), { code: 'unauthorized' });
      await assert.rejects(api.call('refresh', { refreshToken }), { code: 'unauthorized' });
    });

    test('two copies share codes, tokens and rate limits', async (t) => {
      const env = { AUTH_SECRET: await generatedSecret(store.db) };
      assert.equal(await generatedSecret(store.db), env.AUTH_SECRET);
      const [one, two] = [await start(t, env), await start(t, env)];
      const email = newAddress();
      await one.api.call('startCode', { email });
      const { refreshToken } = await two.api.call('verifyCode', { email, code: one.codeFor(email) });
      assert.equal((await one.api.call('refresh', { refreshToken })).email, email);
      const sends = await Promise.allSettled(
        [one, two, one, two, one, two].map(({ api }) => api.call('startCode', { email })),
      );
      assert.equal(sends.filter(({ status }) => status === 'fulfilled').length, 4);
    });

    test('one network is limited over all addresses, and apart from others behind a proxy', async (t) => {
      const backend = await start(t, { PROXY_HOPS: '1' });
      const from = async (network: string, path: string) => {
        const body = JSON.stringify({ email: newAddress(), code: '000000' });
        return (await backend.fetch(path, { method: 'POST', body, headers: { 'X-Forwarded-For': network } }))
          .status;
      };
      for (const [rule, path, usual] of [
        ['codesFromNetwork', '/auth/otp/start', 200],
        ['guessesFromNetwork', '/auth/otp/verify', 400],
        ['passkeyChallenges', '/auth/passkey/signin/start', 200],
      ] as const) {
        await from('192.0.2.1', path);
        const count = RATE_LIMITS[rule].most - 1;
        await store.db.update(schema.rateLimits).set({ count }).where(eq(schema.rateLimits.rule, rule));
        const statuses = [
          await from('192.0.2.1:50001', path),
          await from('192.0.2.1:50002', path),
          await from('192.0.2.2', path),
        ];
        assert.deepEqual(statuses, [usual, 429, usual], rule);
      }
    });

    test('a full account takes changes but no new records', async (t) => {
      const member = await (await start(t)).signIn();
      await store.db
        .update(schema.users)
        .set({ recordCount: RECORDS_PER_ACCOUNT - 1 })
        .where(eq(schema.users.id, member.userId));
      await member.put([sessionRecord('a', 1)]);
      await assert.rejects(member.put([sessionRecord('b')]), { code: 'too_large' });
      await member.put([sessionRecord('a', 2)]);
      assert.deepEqual(await member.records(), [sessionRecord('a', 2)]);
    });

    test("upkeep removes what has expired, and no member's data", async (t) => {
      const { api, signIn } = await start(t);
      await (await signIn()).put([sessionRecord('a')]);
      await api.call('startCode', { email: newAddress() });
      await api.call('startPasskeySignIn', {});
      const leftAfter = async (days: number) => {
        await removeExpired(store.db, Date.now() + days * DAY_MS);
        return Object.entries(await everyRow())
          .flatMap(([table, rows]) => (rows.length > 0 ? [table] : []))
          .sort();
      };
      assert.deepEqual(await leftAfter(0), [
        'challenges',
        'codes',
        'rate_limits',
        'receipts',
        'records',
        'sessions',
        'users',
      ]);
      assert.deepEqual(await leftAfter(2), ['receipts', 'records', 'sessions', 'users']);
      assert.deepEqual(await leftAfter(181), ['receipts', 'records', 'users']);
    });
  });
}
