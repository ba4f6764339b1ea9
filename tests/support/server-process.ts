import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';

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

/** Runs server/main.ts with these settings and no others. */
export function spawnServer(env: Record<string, string>, args: string[] = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', ...args], {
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
export async function startServer(env: Record<string, string>) {
  const server = spawnServer(env);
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

/** A loopback SMTP server. */
export async function startMailbox() {
  const messages: { to: string[]; text: string }[] = [];
  let refusing = false;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const text = Buffer.concat(await stream.toArray()).toString();
      if (refusing) return done(new Error(`Refused: ${/^Subject:.*/m.exec(text)?.[0]}`));
      messages.push({ to: envelope.rcptTo.map(({ address }) => address), text });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    refuse: () => void (refusing = true),
    /** The server has delivered a code by the time that it replies. */
    codeFor: (email: string) =>
      /code is (\d{6})/.exec(messages.findLast(({ to }) => to.includes(email))!.text)![1],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
