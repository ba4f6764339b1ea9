import { parentPort, workerData } from 'node:worker_threads';

import { loadModel } from '@/scripts/video/model';

const { answers, answered } = workerData;
const loading = loadModel();

parentPort!.on('message', async (inputs: ArrayBuffer[]) => {
  answers.postMessage([(await (await loading)(new Uint8Array(inputs[0]))).buffer]);
  Atomics.store(answered, 0, 1);
  Atomics.notify(answered, 0);
});
