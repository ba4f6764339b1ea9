import { spawnSync } from 'node:child_process';

import { startCluster } from './postgres/cluster';

/** Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL. */
async function main([command, ...args]: string[]): Promise<void> {
  if (!command) throw new Error('Usage: tsx scripts/with-postgres.ts COMMAND [ARGUMENT...]');
  // Ctrl-C reaches the command too; this process stays to remove the cluster.
  process.on('SIGINT', () => undefined).on('SIGTERM', () => undefined);
  const { url, stop } = await startCluster();
  const { status, error } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: url },
  });
  stop();
  if (error) throw error;
  process.exitCode = status ?? 1;
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
