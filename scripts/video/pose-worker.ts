import type { Pose } from '@/types/pose';

import { loadModel } from './model';
import type { PoseRequest, WorkerMessage } from './pool';
import { readPoses } from './poses';

const model = loadModel();
const send = (message: WorkerMessage) => process.send?.(message);

async function track({ file, sampling }: PoseRequest): Promise<Pose[]> {
  const poses: Pose[] = [];
  for await (const pose of readPoses(await model, file, sampling)) {
    poses.push(pose);
    send({ readMs: 1000 / sampling.fps });
  }
  return poses;
}

process.on('disconnect', () => process.exit());
process.on('message', (request: PoseRequest) => {
  track(request).then(
    (poses) => send({ poses }),
    (error: Error) => send({ error: error.message }),
  );
});
