import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test, type TestContext } from 'node:test';

import { sessionRecord } from '../support/records';
import { FROM_SOURCE, serverFor, spawnServer, until } from '../support/server-process';
import { tempFolder } from '../support/temp-folder';

const MIB = 1024 * 1024;

/** Runs a script with a small disk at `folder`, which no other process sees. */
const withSmallDisk = (folder: string, script: string) => [
  '--map-root-user',
  '--mount',
  ...['sh', '-c', `mount -t tmpfs -o size=120m tmpfs "$0" && ${script}`, folder],
];

const skip = !process.env.TEST_ALL
  ? 'TEST_ALL is not set'
  : spawnSync('unshare', withSmallDisk(tempFolder(), 'true')).status !== 0 &&
    'this needs Linux user namespaces';

async function smallDisk(t: TestContext) {
  const DATA_DIR = tempFolder();
  const holder = spawn('unshare', withSmallDisk(DATA_DIR, 'echo mounted && exec cat'));
  t.after(() => holder.kill());
  await once(holder.stdout, 'data');
  const inside = `/proc/${holder.pid}/root${DATA_DIR}`;
  const filler = join(inside, 'filler');
  const enter = ['nsenter', `--target=${holder.pid}`, '--user', '--mount', '--preserve-credentials', '--wd'];
  return {
    env: { DATA_DIR },
    launch: { command: [...enter, ...FROM_SOURCE] },
    leaveFree(bytes: number) {
      const { bavail, bsize } = statfsSync(inside);
      writeFileSync(filler, Buffer.alloc(bavail * bsize - bytes));
    },
    freeAll: () => rmSync(filler),
  };
}

describe('on a full disk', { skip }, () => {
  test('a first start and a failed log both stop the server with the reason, and it starts again whole', async (t) => {
    const { env, launch, leaveFree, freeAll } = await smallDisk(t);
    leaveFree(5 * MIB);
    const first = spawnServer(env, launch);
    assert.equal(await first.exited, 1);
    assert.match(first.output, /^The server stopped\. No space left on the disk of \/.*DATA_DIR/);

    freeAll();
    const second = await serverFor(t, env, launch);
    const { email, put } = await second.signIn();
    const batch = (count: number) => Array.from({ length: 1000 }, (_, id) => sessionRecord(`s${id}`, count));
    // Room for the table to grow, but not for another 16 MiB of log.
    leaveFree(15 * MIB);
    let confirmed = 0;
    await assert.rejects(async () => {
      for (; ; confirmed++) await put(batch(confirmed + 1));
    });
    await until(() => !second.running, 30_000);
    assert.equal(await second.exited, 1);
    assert.match(second.output, /^The server stopped\. The database in .* No space left on device$/m);

    freeAll();
    const third = await serverFor(t, env, launch);
    assert.deepEqual(await (await third.signIn(email)).records(), batch(confirmed));
  });
});
