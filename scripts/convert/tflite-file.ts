import { Builder } from 'flatbuffers';

export const TENSOR_TYPE = { float32: 0, float16: 1, int32: 2, uint8: 3 } as const;

/**
 * From TensorFlow Lite's schema, version 3: operator code, operator version, and the tag of its options.
 * The oldest runtime that must have each version is the iPhone's, TensorFlow Lite 2.17.
 */
const OPERATORS = {
  ADD: [0, 1, 11],
  CONCATENATION: [2, 1, 10],
  CONV_2D: [3, 1, 1],
  DEPTHWISE_CONV_2D: [4, 2, 2],
  DEQUANTIZE: [6, 3, 0],
  LOGISTIC: [14, 1, 0],
  MUL: [18, 1, 21],
  RESHAPE: [22, 1, 0],
  RESIZE_BILINEAR: [23, 3, 15],
  PAD: [34, 1, 0],
  GATHER: [36, 1, 23],
  SUB: [41, 1, 28],
  DIV: [42, 1, 29],
  CAST: [53, 1, 0],
  ARG_MAX: [56, 1, 40],
  MINIMUM: [57, 1, 0],
  SQRT: [75, 1, 0],
  PACK: [83, 1, 59],
  UNPACK: [88, 1, 64],
  FLOOR_DIV: [90, 1, 0],
  SQUARED_DIFFERENCE: [99, 1, 0],
  GATHER_ND: [107, 1, 0],
} as const;

export type OperatorName = keyof typeof OPERATORS;
type Kind = 'Int8' | 'Int32' | 'Offset';
export type Field = [slot: number, kind: Kind, value: number];

export const ACTIVATION = { none: 0, relu: 1, withinOne: 2, relu6: 3 } as const;

export function convolutionOptions(
  name: 'CONV_2D' | 'DEPTHWISE_CONV_2D',
  { isPadded = true, stride = 1, multiplier = 1, dilation = 1, activation = 0 },
): Field[] {
  const fields: [Kind, number][] = [
    ['Int8', isPadded ? 0 : 1],
    ['Int32', stride],
    ['Int32', stride],
    ['Int8', activation],
    ['Int32', dilation],
    ['Int32', dilation],
  ];
  if (name === 'DEPTHWISE_CONV_2D') fields.splice(3, 0, ['Int32', multiplier]);
  return fields.map((field, slot) => [slot, ...field]);
}

export interface Tensor {
  id: number;
  name: string;
  shape: number[];
  type: number;
  buffer: number;
}

export interface TfliteModel {
  description: string;
  tensors: Tensor[];
  operators: { name: OperatorName; inputs: Tensor[]; outputs: Tensor[]; options: Field[] }[];
  /** The format keeps the first one empty. */
  buffers: (ArrayBufferView | null)[];
  inputs: Tensor[];
  output: Tensor;
}

/** The bytes of a `.tflite` file. Numbers that open a field are its slot in the schema's table. */
export function serialise(model: TfliteModel): Uint8Array {
  const builder = new Builder(1 << 20);
  function table(fields: Field[]): number {
    builder.startObject(Math.max(0, ...fields.map(([slot]) => slot + 1)));
    for (const [slot, kind, value] of fields) builder[`addField${kind}`](slot, value, 0);
    return builder.endObject();
  }
  function vector(items: ArrayLike<number>, kind: Kind): number {
    builder.startVector(kind === 'Int8' ? 1 : 4, items.length, kind === 'Int8' ? 16 : 4);
    for (let i = items.length - 1; i >= 0; i--) builder[`add${kind}`](items[i]!);
    return builder.endVector();
  }
  function tables<Item>(slot: number, items: Item[], fieldsOf: (item: Item) => Field[]): Field {
    const offsets = items.map((item) => table(fieldsOf(item)));
    return [slot, 'Offset', vector(offsets, 'Offset')];
  }
  const ints = (slot: number, values: number[]): Field => [slot, 'Offset', vector(values, 'Int32')];
  const text = (slot: number, value: string): Field => [slot, 'Offset', builder.createString(value)];
  const idOf = (tensor: Tensor) => tensor.id;
  const port = (tensor: Tensor): Field[] => [text(0, tensor.name), [1, 'Int32', tensor.id]];
  const used = [...new Set(model.operators.map(({ name }) => name))];

  const subgraph = (): Field[] => [
    tables(0, model.tensors, ({ shape, type, buffer, name }) => [
      ints(0, shape),
      [1, 'Int8', type],
      [2, 'Int32', buffer],
      text(3, name),
      [8, 'Int8', 1],
    ]),
    ints(1, model.inputs.map(idOf)),
    ints(2, [model.output.id]),
    tables(3, model.operators, ({ name, inputs, outputs, options }) => {
      const fields: Field[] = [
        [0, 'Int32', used.indexOf(name)],
        ints(1, inputs.map(idOf)),
        ints(2, outputs.map(idOf)),
      ];
      const optionsTag = OPERATORS[name][2];
      if (optionsTag) fields.push([3, 'Int8', optionsTag], [4, 'Offset', table(options)]);
      return fields;
    }),
    text(4, 'main'),
  ];
  const root = table([
    tables(4, model.buffers, (data) =>
      data ? [[0, 'Offset', vector(new Int8Array(data.buffer), 'Int8')]] : [],
    ),
    [0, 'Int32', 3],
    tables(1, used, (name) => {
      const [code, version] = OPERATORS[name];
      return [
        [0, 'Int8', code],
        [2, 'Int32', version],
        [3, 'Int32', code],
      ];
    }),
    tables(2, [model], subgraph),
    text(3, model.description),
    tables(7, [model], () => [
      tables(0, model.inputs, port),
      tables(1, [model.output], port),
      text(2, 'serving_default'),
    ]),
  ]);
  builder.finish(root, 'TFL3');
  return builder.asUint8Array();
}
