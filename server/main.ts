import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { inspect, parseArgs } from 'node:util';

import { createApp } from './app';
import { openEmbedded } from './db/embedded';
import { openPostgres, type Store } from './db/open';
import { generatedSecret, removeExpired } from './db/upkeep';
import { listen } from './listen';
import { codeSender } from './mail';
import { readSettings, type Settings } from './settings';

const USAGE = `Runs the Workout Blocker server. Outside production it also serves the app's browser build.

It takes no arguments. These environment variables are optional:
  PORT, HOST     Where to listen (8787 on 127.0.0.1)
  DATA_DIR       Where the embedded database is kept (.data)
  DATABASE_URL   A PostgreSQL to use in its place
  SMTP_URL       A mail server. Without one, sign-in codes are printed here

docs/backend.md has the rest, and what production needs.`;

const UPKEEP_MS = 10 * 60 * 1000;

const fromHere = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** This file runs as server/main.ts, or built, as dist/server/main.mjs. */
const WEB_BUILD = fromHere(import.meta.url.endsWith('.ts') ? '../dist/web' : '../../dist/web');
const MIGRATIONS = fromHere('migrations');

function stopWith(error: NodeJS.ErrnoException): never {
  // A connection refused at each of a host's addresses has a code but no message.
  console.error(`The server stopped. ${error.message || error.code || inspect(error)}`);
  process.exit(1);
}

async function openStore({ databaseUrl, dataDir }: Settings): Promise<Store> {
  if (databaseUrl) return openPostgres(databaseUrl, MIGRATIONS);
  return openEmbedded(resolve(dataDir), MIGRATIONS, stopWith);
}

async function main(): Promise<void> {
  if (parseArgs({ options: { help: { type: 'boolean', short: 'h' } } }).values.help)
    return console.log(USAGE);
  const settings = readSettings(process.env);
  const store = await openStore(settings);
  const { db, scrub } = store;
  const secret = settings.secret ?? (await generatedSecret(db));
  const context = { db, scrub, settings, secret, now: Date.now, sendCode: codeSender(settings) };
  // In a browser, a video file can pose as the camera, so production never serves that build.
  const webRoot = !settings.production && existsSync(WEB_BUILD) ? WEB_BUILD : undefined;
  const server = await listen(createApp(context, webRoot).fetch, settings.host, settings.port);
  const stopAsked = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  console.log(`Listening on http://${settings.host}:${server.port}`);
  if (webRoot) console.log(`Open http://localhost:${server.port} to use the app in a browser.`);

  const upkeep = setInterval(() => void removeExpired(db, Date.now()).catch(console.error), UPKEEP_MS);
  await stopAsked;
  clearInterval(upkeep);
  await server.close();
  await store.close();
}

// Exits outright, since a connection that has gone silent never finishes closing.
main().then(() => process.exit(), stopWith);
