import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestContext } from 'node:test';

import { until } from './server-process';
import { tempFolder } from './temp-folder';

/** Debian keeps it off a user's PATH. */
const env = { PATH: `${process.env.PATH}:/usr/sbin` };

export const hasNginx = spawnSync('nginx', ['-v'], { env }).status === 0;

/** Runs nginx for the length of one test, with `site` as the contents of its `http` block. */
export async function startNginx(t: TestContext, site: string): Promise<void> {
  const folder = tempFolder();
  const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; events {}
    http { access_log off; ${tempPaths.join(' ')} ${site} }`,
  );
  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], { env });
  let log = '';
  nginx.stderr.on('data', (chunk) => (log += chunk));
  const closed = once(nginx, 'close');
  t.after(() => (nginx.kill(), closed));
  // It writes this file once its ports are open.
  await until(() => {
    if (nginx.exitCode !== null) throw new Error(`nginx stopped. ${log}`);
    return existsSync(join(folder, 'nginx.pid'));
  });
}
