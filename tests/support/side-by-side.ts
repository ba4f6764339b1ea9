import { createRequire } from 'node:module';
import { describe } from 'node:test';

/**
 * Runs test files side by side, as `node --test` does, but in one process. They then load Playwright, the
 * server and its database once between them, which takes longer than most of their tests.
 */
const [concurrency, ...files] = process.argv.slice(2);
const load = createRequire(`${process.cwd()}/`);

describe('in one process', { concurrency: Number(concurrency) }, () => {
  for (const file of files) describe(file, { concurrency: 1 }, () => void load(`./${file}`));
});
