import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

import { HostObject } from './worklets';

const ANSWER_MS = 60_000;

/**
 * fast-tflite 3.0.1's HybridTfliteModel.cpp, running the app's real model. LiteRT answers only with a
 * promise, so it runs on a thread of its own while `runSync` waits.
 */
export class TfliteModel extends HostObject {
  private answered = new Int32Array(new SharedArrayBuffer(4));
  private channel = new MessageChannel();
  private outputs: Uint8Array[] = [];
  private worker = new Worker(
    `require('tsx/cjs'); require(${JSON.stringify(require.resolve('./model-thread'))})`,
    {
      eval: true,
      workerData: { answered: this.answered, answers: this.channel.port2 },
      transferList: [this.channel.port2],
    },
  );

  runSync(inputs: ArrayBuffer[]): ArrayBufferLike[] {
    if (inputs.some(ArrayBuffer.isView)) throw new Error('An input is a view, and not an ArrayBuffer.');
    Atomics.store(this.answered, 0, 0);
    this.worker.postMessage(inputs);
    Atomics.wait(this.answered, 0, 0, ANSWER_MS);
    const answer = receiveMessageOnPort(this.channel.port1)?.message ?? 'no answer came';
    if (typeof answer === 'string') throw new Error(`TFLite: Failed to run TFLite Model: ${answer}`);
    // Like the real one, it answers in the same buffers every time.
    return answer.map((output: ArrayBuffer, index: number) => {
      (this.outputs[index] ??= new Uint8Array(output.byteLength)).set(new Uint8Array(output));
      return this.outputs[index].buffer;
    });
  }

  close = () => this.worker.terminate();
}
