import { parentPort, workerData } from 'node:worker_threads';

import { Tensor } from '@litertjs/core';

import { compileModel } from '@/scripts/video/model';

const ARRAYS = { uint8: Uint8Array, int32: Int32Array, float32: Float32Array };

const { answers, answered } = workerData;
const compiling = compileModel();

/** A phone would skip an input of the wrong size without a word. Here it is an error. */
async function run(buffers: ArrayBuffer[]): Promise<ArrayBufferLike[]> {
  const model = await compiling;
  const details = model.getInputDetails();
  const inputs = buffers.map(
    (buffer, index) => new Tensor(new ARRAYS[details[index].dtype](buffer), [...details[index].shape]),
  );
  const outputs = await model.run(inputs);
  const results = outputs.map((output) => output.toTypedArray().slice().buffer);
  for (const tensor of [...inputs, ...outputs]) tensor.delete();
  return results;
}

parentPort!.on('message', async (buffers: ArrayBuffer[]) => {
  answers.postMessage(await run(buffers).catch(String));
  Atomics.store(answered, 0, 1);
  Atomics.notify(answered, 0);
});
