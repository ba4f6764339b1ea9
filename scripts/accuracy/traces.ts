import { fork } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { Pose } from '@/types/pose';

import type { Sampling } from '../video/frames';
import { MODEL_FILE } from '../video/model';

export interface TraceJob {
  file: string;
  sampling: Sampling;
  cacheFile: string;
}

const ROOT = path.join(__dirname, '../..');
const CACHE_DIR = path.join(ROOT, '.cache/traces');

const digest = (parts: (string | Buffer)[]) =>
  parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest('hex');

/** Everything between a video and its poses. A change to any of it retires the cached traces. */
function pipelineDigest(): string {
  const sources = ['lib/pose', 'scripts/video'].flatMap((dir) =>
    readdirSync(path.join(ROOT, dir)).map((name) => path.join(ROOT, dir, name)),
  );
  return digest([MODEL_FILE, ...sources].map((file) => readFileSync(file)));
}

async function workThrough(queue: TraceJob[], onDone: () => void): Promise<void> {
  const worker = fork(path.join(__dirname, 'trace-worker.ts'));
  try {
    await new Promise<void>((resolve, reject) => {
      const sendNext = () => (queue.length > 0 ? worker.send(queue.pop()!) : resolve());
      worker.on('exit', (code) => reject(new Error(`the model's process ended with code ${code}`)));
      worker.on('message', ({ error }: { error?: string }) => {
        if (error) return reject(new Error(error));
        onDone();
        sendNext();
      });
      sendNext();
    });
  } finally {
    queue.length = 0;
    worker.kill();
  }
}

/** The poses in each file. The model runs, in `jobs` processes, only on files that it has not seen. */
export async function loadTraces(
  files: string[],
  sampling: Sampling,
  jobs: number,
  onProgress: (done: number, total: number) => void = () => {},
): Promise<Pose[][]> {
  mkdirSync(CACHE_DIR, { recursive: true });
  const pipeline = pipelineDigest();
  const all = files.map((file): TraceJob => {
    if (!existsSync(file)) throw new Error(`${file}: no such file`);
    const key = digest([pipeline, JSON.stringify(sampling), readFileSync(file)]);
    return { file, sampling, cacheFile: path.join(CACHE_DIR, `${key}.json`) };
  });
  // The largest go first, so that no process is left with a long clip at the end.
  const queue = all
    .filter(({ cacheFile }) => !existsSync(cacheFile))
    .sort((a, b) => statSync(a.file).size - statSync(b.file).size);
  const total = queue.length;
  let done = 0;
  const onDone = () => onProgress(++done, total);
  await Promise.all(Array.from({ length: Math.min(jobs, total) }, () => workThrough(queue, onDone)));
  return all.map(({ cacheFile }) => JSON.parse(readFileSync(cacheFile, 'utf8')) as Pose[]);
}
