// @ts-check
// npm runs `prepare` when it packs, when it installs this package from git, and also after a plain
// install in a clone. Only the first two need the build.
import { execSync } from 'node:child_process';

const command = process.env.npm_command ?? '';
const startedIn = process.env.INIT_CWD ?? '';
const installingInClone =
  ['ci', 'install'].includes(command) && `${startedIn}/`.startsWith(`${process.cwd()}/`);

if (!installingInClone) {
  execSync('node scripts/install-missing.mjs && npm run -s build', {
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
