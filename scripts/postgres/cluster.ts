import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import { listen } from '@/server/listen';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs. Debian keeps it off PATH. */
export const postgresPrograms: string | undefined = [
  ...(process.env.PATH ?? '').split(delimiter),
  ...(existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : []),
].find((folder) => existsSync(join(folder, 'initdb')));

export async function freePort(): Promise<number> {
  const probe = await listen(() => new Response(), '127.0.0.1', 0);
  await probe.close();
  return probe.port;
}

/** Starts an empty PostgreSQL on loopback, with its default durability. `stop` removes it. */
export async function startCluster(): Promise<{ url: string; stop: () => void }> {
  if (!postgresPrograms)
    throw new Error("PostgreSQL's initdb was not found. On Debian: apt-get install postgresql");
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  const data = join(folder, 'data');

  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  const owner = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(postgresPrograms, program), ['-D', data, ...args], {
      ...owner,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  run('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', `-h 127.0.0.1 -p ${port} -k ''`);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    stop: () => {
      run('pg_ctl', 'stop', '--mode=immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
