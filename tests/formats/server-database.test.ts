import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { Client } from 'pg';

import { openPglite, openPostgres } from '@/server/db/open';
import { generatedSecret } from '@/server/db/upkeep';
import { startBackend } from '@/tests/support/backend';
import { sessionRecord } from '@/tests/support/records';
import { emptyPglite, emptyPostgres, MIGRATIONS, needsPostgres } from '@/tests/support/stores';

/** Samples are what a release really wrote. Never edit one: add another with each migration. */
const sample = (name: string) => readFileSync(`tests/formats/samples/${name}`, 'utf8');

const NEWEST = readdirSync(MIGRATIONS).filter((file) => file.endsWith('.sql')).length;
const DUMPED_AT_MS = Date.parse('2027-01-06T22:00:00Z');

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
    for (let version = 1; version <= NEWEST; version++) {
      test(`of version ${version} opens whole`, async (t) => {
        const database = await load(sample(`server-database-${version}.sql`));
        const store = await database.open();
        const env = { AUTH_SECRET: await generatedSecret(store.db) };
        const { api, signIn, close } = await startBackend({ db: store.db, env, now: () => DUMPED_AT_MS });
        t.after(() => close().then(store.close).then(database.close));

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
        assert.deepEqual(await member.records(), records);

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
