import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import { lockFolder } from '@/server/db/folder-lock';

import { tempFolder } from '../support/temp-folder';

test('of servers that start at the same moment, exactly one gets the folder', async (t) => {
  const project = process.cwd();
  t.after(() => process.chdir(project));
  const folder = tempFolder();
  const attempts = await Promise.allSettled([1, 2, 3, 4].map(() => lockFolder(folder)));
  const unlocks = attempts.flatMap((attempt) => (attempt.status === 'fulfilled' ? [attempt.value] : []));
  unlocks.forEach((unlock) => unlock());
  assert.equal(unlocks.length, 1);
  assert.deepEqual(readdirSync(folder), []);
});
