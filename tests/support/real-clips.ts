import { existsSync } from 'node:fs';
import path from 'node:path';

export const CLIPS = path.resolve('../shared/clips');

/** Why tests on real video are left out, or false when they run. */
export const WITHOUT_CLIPS =
  (!process.env.TEST_ALL && 'real video runs in `npm run test:all`') ||
  (!existsSync(CLIPS) && `there are no real clips in ${CLIPS}`);
