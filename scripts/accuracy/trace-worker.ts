import { renameSync, writeFileSync } from 'node:fs';

import type { Pose } from '@/types/pose';

import { loadModel } from '../video/model';
import { readPoses } from '../video/poses';
import type { TraceJob } from './traces';

const model = loadModel();

async function trace({ file, sampling, cacheFile }: TraceJob): Promise<void> {
  const poses: Pose[] = [];
  for await (const pose of readPoses(await model, file, sampling)) poses.push(pose);
  // Renaming is atomic, so an interrupted run leaves no half trace behind.
  const draft = `${cacheFile}.${process.pid}`;
  writeFileSync(draft, JSON.stringify(poses));
  renameSync(draft, cacheFile);
}

process.on('message', (job: TraceJob) => {
  trace(job).then(
    () => process.send?.({}),
    (error: Error) => process.send?.({ error: `${job.file}: ${error.message}` }),
  );
});
