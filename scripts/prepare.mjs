// @ts-check
// npm runs `prepare` when it packs, when it installs this package from git, and also after a plain
// install in a clone. Only the first two need the build.
import { execSync } from 'node:child_process';

const { npm_command: command = '', INIT_CWD: startedIn = '' } = process.env;
const installingInClone =
  ['ci', 'install'].includes(command) && `${startedIn}/`.startsWith(`${process.cwd()}/`);

if (!installingInClone) {
  execSync('node scripts/install-missing.mjs && npm run -s build', {
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
