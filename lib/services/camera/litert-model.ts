import { Tensor, type CompiledModel } from '@litertjs/core';

import type { ModelInputs } from '@/lib/pose';

export type Model = (inputs: ModelInputs) => Promise<ArrayLike<number>>;

/** Calls a model that LiteRT has compiled, in the browser or in Node. */
export function asModel(compiled: CompiledModel): Model {
  const shapes = compiled.getInputDetails().map(({ shape }) => shape);
  return async (inputs) => {
    const tensors = inputs.map((input, index) => new Tensor(input, shapes[index]));
    let outputs: Tensor[] = [];
    try {
      outputs = await compiled.run(tensors);
      return outputs[0]!.toTypedArray();
    } finally {
      for (const used of [...tensors, ...outputs]) used.delete();
    }
  };
}
