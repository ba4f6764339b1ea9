import { PGlite } from '@electric-sql/pglite';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { Client } from 'pg';

import { openPglite, openPostgres, type Store } from '@/server/db/open';

export const MIGRATIONS = 'server/migrations';

const { version } = JSON.parse(readFileSync('node_modules/@electric-sql/pglite/package.json', 'utf8'));
const IDLE_MS = 2000;
const EMPTY_CLUSTER = `.cache/pglite-${version}.tar`;

/** An empty PGlite, in memory unless given a folder. Initialising one takes seconds, so a copy is kept between runs. */
export async function emptyPglite(dataDir?: string): Promise<PGlite> {
  if (!existsSync(EMPTY_CLUSTER)) {
    const fresh = await PGlite.create();
    const partial = `${EMPTY_CLUSTER}.${process.pid}`;
    mkdirSync('.cache', { recursive: true });
    writeFileSync(partial, Buffer.from(await (await fresh.dumpDataDir('none')).arrayBuffer()));
    renameSync(partial, EMPTY_CLUSTER);
    await fresh.close();
  }
  return PGlite.create({ dataDir, loadDataDir: new Blob([readFileSync(EMPTY_CLUSTER)]) });
}

let shared: Promise<Store> | undefined;
let borrowers = 0;
let idle: NodeJS.Timeout | undefined;

/** Lends the one PGlite of this process. Its timers would keep the process alive, so an idle one is closed. */
export async function sharedPglite(): Promise<Store> {
  borrowers++;
  clearTimeout(idle);
  const store = await (shared ??= emptyPglite().then((client) => openPglite(client, MIGRATIONS)));
  const shut = () => {
    shared = undefined;
    void store.close();
  };
  return {
    db: store.db,
    async close() {
      if (--borrowers === 0) idle = setTimeout(shut, IDLE_MS).unref();
    },
  };
}

/** Options for a `describe` that needs PostgreSQL: without one it is left out by name. */
export const needsPostgres = { skip: !process.env.TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set' };

/** A new, empty database on the PostgreSQL at TEST_DATABASE_URL. */
export async function emptyPostgres(clusterUrl = process.env.TEST_DATABASE_URL!) {
  const run = async (statement: string) => {
    const client = new Client(clusterUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  return { url, drop: () => run(`DROP DATABASE ${name} WITH (FORCE)`) };
}

export async function postgresStore(clusterUrl?: string): Promise<Store> {
  const { url, drop } = await emptyPostgres(clusterUrl);
  const { db, close } = await openPostgres(url, MIGRATIONS);
  return { db, close: () => close().then(drop) };
}

/** Each database that the server runs on, for tests that run on both. */
export const STORES = [
  { name: 'PGlite', options: {}, open: sharedPglite },
  { name: 'PostgreSQL', options: needsPostgres, open: () => postgresStore() },
];
