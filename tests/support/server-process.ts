import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createApi } from '@/lib/services/api/client';

import { membersOf } from './backend';

/** Polls until `read` gives something. */
export async function until<T>(read: () => T | Promise<T>, timeoutMs = 120_000): Promise<NonNullable<T>> {
  for (const startedMs = Date.now(); Date.now() - startedMs < timeoutMs; await sleep(10)) {
    const value = await read();
    if (value) return value;
  }
  throw new Error(`Still waiting for ${read}`);
}

export const FROM_SOURCE = [process.execPath, '--import', 'tsx', 'server/main.ts'];

export interface Launch {
  command?: string[];
  cwd?: string;
}

/** Runs the server with these settings and no others. */
export function spawnServer(env: Record<string, string>, { command = FROM_SOURCE, cwd }: Launch = {}) {
  const child = spawn(command[0], command.slice(1), {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const server = {
    /** Both streams. */
    output: '',
    running: true,
    exited: once(child, 'close').then(([code]) => {
      server.running = false;
      return code as number | null;
    }),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return server.exited;
    },
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (server.output += chunk));
  return server;
}

/** Starts the server as a process, and waits until it listens. `codeFor` reads the codes that it prints. */
export async function startServer(env: Record<string, string>, launch?: Launch) {
  const server = spawnServer(env, launch);
  const url = await until(() => {
    if (!server.running) throw new Error(server.output);
    return /^Listening on (\S+)$/m.exec(server.output)?.[1];
  });
  const taken = new Map<string, number>();
  async function codeFor(email: string) {
    const index = taken.get(email) ?? 0;
    taken.set(email, index + 1);
    const lines = () => server.output.split('\n').filter((line) => line.startsWith(`code ${email} `));
    return (await until(() => lines()[index])).slice(-6);
  }
  const api = createApi(url, fetch);
  return Object.assign(server, { url, api, codeFor, signIn: membersOf(api, codeFor) });
}

/** The same, for the length of one test. */
export async function serverFor(t: TestContext, env: Record<string, string>, launch?: Launch) {
  const server = await startServer(env, launch);
  t.after(() => server.stop('SIGKILL'));
  return server;
}
