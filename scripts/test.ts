import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';

/** Runs the named suites, or all of them, side by side and on one build of the web app. */
const SUITES = ['unit', 'node', 'browser', 'acceptance'];
const asked = process.argv.length > 2 ? process.argv.slice(2) : SUITES;
const halfTheCores = Math.ceil(availableParallelism() / 2);

const testsIn = (...folders: string[]): string[] =>
  folders.flatMap((folder) =>
    readdirSync(`tests/${folder}`)
      .filter((name) => name.endsWith('.test.ts'))
      .map((name) => `tests/${folder}/${name}`),
  );

const usesCamera = (file: string): boolean => readFileSync(file, 'utf8').includes('takeCameraTurn');

const inOneProcess = (files: string[], atOnce = halfTheCores): string =>
  `node --test-reporter=spec --require tsx/cjs tests/support/side-by-side.ts ${atOnce} ${files.join(' ')}`;

/** Prints a command's output in one piece when it ends, so that the lanes do not mix. */
async function run(name: string, command: string): Promise<boolean> {
  const startMs = performance.now();
  const child = spawn(`${command} 2>&1`, { shell: true, stdio: ['ignore', 'pipe', 'inherit'] });
  const [output] = await Promise.all([child.stdout.toArray(), once(child, 'close')]);
  const passed = child.exitCode === 0;
  const seconds = Math.round((performance.now() - startMs) / 1000);
  console.log(
    `${Buffer.concat(output).toString()}\n== ${name} ${passed ? 'passed' : 'FAILED'} in ${seconds} s\n`,
  );
  if (!passed) process.exitCode = 1;
  return passed;
}

/** Camera tests play in real time, so they take turns, and every other lane yields to them. */
async function runInBrowser(files: string[]): Promise<void> {
  if (files.length === 0 || !(await run('The web build', 'npm run -s build:web'))) return;
  const others = files.filter((file) => !usesCamera(file));
  await Promise.all([
    run('Browser tests with the camera', inOneProcess(files.filter(usesCamera))),
    run('Browser tests', `nice ${inOneProcess(others)}`),
  ]);
}

/** One process for each project: two would both compile React Native. */
const jest = (project: string): string => `nice jest --runInBand --selectProjects ${project}`;

async function runRulesAndServer(): Promise<void> {
  if (asked.includes('unit')) await run('Jest on plain Node', jest('plain'));
  if (asked.includes('node'))
    await run('Server and format tests', `nice ${inOneProcess(testsIn('server', 'formats'), 1)}`);
}

async function runScreensAndTools(): Promise<void> {
  if (asked.includes('unit')) await run('Jest on React Native', jest('react-native'));
  if (asked.includes('node')) await run('Command-line tests', `nice ${inOneProcess(testsIn('cli'), 1)}`);
}

if (asked.some((suite) => !SUITES.includes(suite))) {
  console.error(`Usage: tsx scripts/test.ts [${SUITES.join('] [')}]`);
  process.exitCode = 2;
} else {
  console.log(`Running ${asked.join(', ')}. Each lane prints its results when it ends.`);
  void runInBrowser(testsIn(...['browser', 'acceptance'].filter((suite) => asked.includes(suite))));
  void runRulesAndServer();
  void runScreensAndTools();
}
