import path from 'node:path';

/** A folder of labelled clips, which are not part of the project. */
export const CLIPS = path.resolve(process.env.CLIPS_DIR ?? '');

/** Why tests on real video are left out, or false when they run. */
export const WITHOUT_CLIPS =
  (!process.env.TEST_ALL && 'real video runs in `npm run test:all`') ||
  (!process.env.CLIPS_DIR && 'CLIPS_DIR names no folder of real clips');
