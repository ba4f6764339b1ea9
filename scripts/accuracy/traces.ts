import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import type { Pose } from '@/types/pose';

import { showProgress } from '../terminal';
import type { Sampling } from '../video/frames';
import { MODEL_FILE } from '../video/model';
import { trackVideos } from '../video/pool';

const ROOT = path.join(__dirname, '../..');
const CACHE_DIR = path.join(ROOT, '.cache/traces');

const digest = (parts: (string | Buffer)[]) =>
  parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest('hex');

/** The model, and the code between a video and its poses less its comments. A change retires the traces. */
function pipelineDigest(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(ROOT, 'scripts/video/poses.ts')],
    platform: 'node',
    bundle: true,
    minifyWhitespace: true,
    write: false,
  });
  return digest([readFileSync(MODEL_FILE), outputFiles[0]!.text]);
}

/** Renaming is atomic, so an interrupted run leaves no half trace behind. */
function save(cacheFile: string, poses: Pose[]): void {
  const draft = `${cacheFile}.${process.pid}`;
  writeFileSync(draft, JSON.stringify(poses));
  renameSync(draft, cacheFile);
}

/** The poses in each file. The model runs, in `jobs` processes, only on files that it has not seen. */
export async function loadTraces(files: string[], sampling: Sampling, jobs: number): Promise<Pose[][]> {
  mkdirSync(CACHE_DIR, { recursive: true });
  const pipeline = pipelineDigest();
  const all = files.map((file) => {
    if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`${file}: no such file`);
    const key = digest([pipeline, JSON.stringify(sampling), readFileSync(file)]);
    return { file, sampling, cacheFile: path.join(CACHE_DIR, `${key}.json`) };
  });
  // The largest go first, so that no process is left with a long clip at the end.
  const missing = all
    .filter(
      ({ cacheFile }, i) =>
        !existsSync(cacheFile) && all.findIndex((job) => job.cacheFile === cacheFile) === i,
    )
    .sort((a, b) => statSync(b.file).size - statSync(a.file).size);

  let done = 0;
  const outcomes = trackVideos(missing, jobs, () =>
    showProgress(`${done} of ${missing.length} clips tracked`),
  );
  await Promise.all(
    missing.map(async ({ file, cacheFile }, i) => {
      const outcome = await outcomes[i]!;
      if ('error' in outcome) throw new Error(`${file}: ${outcome.error}`);
      save(cacheFile, outcome.poses);
      done++;
    }),
  );
  showProgress('');
  return all.map(({ cacheFile }) => JSON.parse(readFileSync(cacheFile, 'utf8')) as Pose[]);
}
