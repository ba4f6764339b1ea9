import { TENSOR_TYPE, type Field, type OperatorName, type Tensor, type TfliteModel } from './tflite-file';

/** A TensorFlow Lite graph under construction. Operators run in the order in which they are added. */
export function createGraph() {
  const tensors: Tensor[] = [];
  const operators: TfliteModel['operators'] = [];
  const buffers: TfliteModel['buffers'] = [null];
  const inputs: Tensor[] = [];

  function tensor(shape: number[], type: number, data?: ArrayBufferView): Tensor {
    const id = tensors.length;
    tensors.push({ id, name: `t${id}`, shape, type, buffer: data ? buffers.push(data) - 1 : 0 });
    return tensors[id]!;
  }

  function input(name: string, shape: number[], type: number): Tensor {
    const added = Object.assign(tensor(shape, type), { name });
    inputs.push(added);
    return added;
  }

  function emitMany(
    count: number,
    name: OperatorName,
    operands: Tensor[],
    shape: number[],
    type: number,
    options: Field[] = [],
  ): Tensor[] {
    const outputs = Array.from({ length: count }, () => tensor(shape, type));
    operators.push({ name, inputs: operands, outputs, options });
    return outputs;
  }

  const emit = (name: OperatorName, operands: Tensor[], shape: number[], type: number, options?: Field[]) =>
    emitMany(1, name, operands, shape, type, options)[0]!;

  function reshape(x: Tensor, shape: number[]): Tensor {
    if (String(x.shape) === String(shape)) return x;
    const wanted = tensor([shape.length], TENSOR_TYPE.int32, Int32Array.from(shape));
    return emit('RESHAPE', [x, wanted], shape, x.type);
  }

  /** An operator on two tensors, element by element, with broadcasting. */
  function combine(name: OperatorName, a: Tensor, b: Tensor): Tensor {
    const rank = Math.max(a.shape.length, b.shape.length);
    const shape = Array.from({ length: rank }, (_, axis) =>
      Math.max(a.shape.at(axis - rank) ?? 1, b.shape.at(axis - rank) ?? 1),
    );
    return emit(name, [a, b], shape, a.type);
  }

  const finish = (description: string, output: Tensor): TfliteModel => ({
    description,
    tensors,
    operators,
    buffers,
    inputs,
    output,
  });

  return { tensor, input, emit, emitMany, reshape, combine, finish };
}

export type Graph = ReturnType<typeof createGraph>;
