import { fork, spawnSync } from 'node:child_process';
import path from 'node:path';

import type { Pose } from '@/types/pose';

import { MissingFfmpegError, type Sampling } from './frames';

export interface PoseRequest {
  file: string;
  sampling: Sampling;
}

export type Outcome = { poses: Pose[] } | { error: string };
export type WorkerMessage = Outcome | { readMs: number };

/**
 * Runs the model over videos in up to `jobs` processes. Gives one outcome per request, in order, and
 * reports how many seconds of video have been read.
 */
export function trackVideos(
  requests: PoseRequest[],
  jobs: number,
  onProgress: (readSeconds: number) => void,
): Promise<Outcome>[] {
  if (requests.length > 0 && spawnSync('ffmpeg', ['-version']).error) throw new MissingFfmpegError();
  const queue: { request: PoseRequest; finish(outcome: Outcome): void }[] = [];
  const outcomes = requests.map(
    (request) => new Promise<Outcome>((finish) => queue.push({ request, finish })),
  );
  let readMs = 0;

  function startWorker(): void {
    let task = queue.shift();
    if (!task) return;
    const worker = fork(path.join(__dirname, 'pose-worker.ts'));
    worker.send(task.request);
    worker.on('message', (message: WorkerMessage) => {
      if ('readMs' in message) return onProgress((readMs += message.readMs) / 1000);
      task?.finish(message);
      task = queue.shift();
      if (task) worker.send(task.request);
      else worker.disconnect();
    });
    worker.on('exit', () => {
      task?.finish({ error: 'the pose model stopped' });
      startWorker();
    });
  }
  for (let job = 0; job < jobs; job++) startWorker();
  return outcomes;
}
