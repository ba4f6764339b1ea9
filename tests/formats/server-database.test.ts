import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, test, type TestContext } from 'node:test';
import { Client } from 'pg';

import { openPglite, openPostgres } from '@/server/db/open';
import { generatedSecret } from '@/server/db/upkeep';
import { keyOf } from '@/server/sync';
import { startBackend } from '@/tests/support/backend';
import { sessionRecord } from '@/tests/support/records';
import { createWorld } from '@/tests/support/services-rig';
import { emptyPglite, emptyPostgres, MIGRATIONS, needsPostgres } from '@/tests/support/stores';

import { asVersion3, withEndlessDecimals } from './version-3';

/** Samples are what a release really wrote. Never edit one: add another with each migration. */
const sample = (name: string) => readFileSync(`tests/formats/samples/${name}`, 'utf8');

const NEWEST = readdirSync(MIGRATIONS).filter((file) => file.endsWith('.sql')).length;
const DUMPED_AT = '2027-01-06T22:00:00Z';

/** XP, streak, badges, joker and reminder, on a phone that signs in. */
const SHOWN = {
  1: [913, 12, 7, 'spent', '07:30'],
  2: [446, 5, 5, 'available', '07:30'],
  3: [683, 11, 5, 'available', '07:30'],
};

const DATABASES = [
  {
    name: 'PGlite',
    options: {},
    async load(dump: string) {
      const client = await emptyPglite();
      await client.exec(dump);
      // The test, not the store, closes the client, so that it can look after a refusal.
      const close = client.close.bind(client);
      client.close = async () => {};
      return {
        query: (text: string) => client.query(text),
        open: () => openPglite(client, MIGRATIONS),
        close,
      };
    },
  },
  {
    name: 'PostgreSQL',
    options: needsPostgres,
    async load(dump: string) {
      const { url, drop } = await emptyPostgres();
      const client = new Client(url);
      await client.connect();
      await client.query(dump);
      return {
        query: (text: string) => client.query(text),
        open: () => openPostgres(url, MIGRATIONS),
        close: () => client.end().then(drop),
      };
    },
  },
];

for (const { name, options, load } of DATABASES) {
  describe(`a server database on ${name}`, options, () => {
    async function serve(t: TestContext, dump: string) {
      const database = await load(dump);
      const store = await database.open();
      const env = { AUTH_SECRET: await generatedSecret(store.db) };
      const backend = await startBackend({ db: store.db, env, now: () => Date.parse(DUMPED_AT) });
      t.after(() => backend.close().then(store.close).then(database.close));
      return { backend, database };
    }

    for (let version = 1; version <= NEWEST; version++) {
      test(`of version ${version} opens whole`, async (t) => {
        const { backend, database } = await serve(t, sample(`server-database-${version}.sql`));
        const { api, signIn } = backend;
        const { userId, email, refreshToken, passkeyAnswer, deletedUserId } = JSON.parse(
          sample(`server-member-${version}.json`),
        );
        const { records, cursor, receipt } = JSON.parse(sample(`sync-payload-${version}.json`));
        const member = await signIn(email);
        const signIns = [
          member,
          await api.call('refresh', { refreshToken }),
          await api.call('verifyPasskeySignIn', passkeyAnswer),
        ];
        assert.deepEqual(
          signIns.map((credentials) => credentials.userId),
          [userId, userId, userId],
        );
        const expected = version < 3 ? asVersion3(records) : records;
        assert.deepEqual(await member.records(), expected);
        const { rows } = await database.query(
          'SELECT key, record_count FROM records JOIN users ON id = user_id ORDER BY records.sequence',
        );
        assert.deepEqual(
          rows,
          expected.map((record) => ({ key: keyOf(record), record_count: expected.length })),
        );

        const { progress, badges, joker, profile } = await createWorld(DUMPED_AT, backend)
          .newPhone()
          .signIn(email);
        assert.deepEqual(
          [progress.totalXp, progress.currentStreak, badges.length, joker, profile.reminderTime],
          SHOWN[version],
        );

        if (deletedUserId) {
          assert.deepEqual(await api.call('wasDeleted', { userId: deletedUserId }, member.accessToken), {
            deleted: true,
          });
        }

        await member.put([sessionRecord('new')]);
        assert.deepEqual(
          (await api.call('pull', { since: cursor, ...(receipt && { receipt }) }, member.accessToken))
            .records,
          [sessionRecord('new')],
        );
      });
    }

    test('whose timestamps have endless decimals opens with them cut', async (t) => {
      const { backend } = await serve(t, withEndlessDecimals(sample('server-database-2.sql')));
      const member = await backend.signIn('member@example.com');
      assert.deepEqual(await member.records(), asVersion3(JSON.parse(sample('sync-payload-2.json')).records));
    });

    test('from a newer release is refused and left untouched', async (t) => {
      const database = await load(sample(`server-database-${NEWEST}.sql`));
      t.after(database.close);
      await database.query(
        "INSERT INTO drizzle.__drizzle_migrations (hash, created_at) SELECT 'newer', max(created_at) + 1 FROM drizzle.__drizzle_migrations",
      );
      const contents = async () =>
        (
          await database.query(
            "SELECT schema_to_xml('public', true, false, '')::text, schema_to_xml('drizzle', true, false, '')::text AS ledger",
          )
        ).rows;
      const before = await contents();
      await assert.rejects(database.open(), /newer version of the server/);
      assert.deepEqual(await contents(), before);
    });
  });
}
