import type { Graph } from './graph';
import { sizeOf, type GraphNode, type TfjsGraph, type Weight } from './tfjs-graph';
import {
  ACTIVATION,
  convolutionOptions,
  TENSOR_TYPE,
  type Field,
  type OperatorName,
  type Tensor,
} from './tflite-file';

const { float32, float16, int32 } = TENSOR_TYPE;
const ACTIVATIONS: Record<string, number> = {
  none: ACTIVATION.none,
  Relu: ACTIVATION.relu,
  Relu6: ACTIVATION.relu6,
};

type Rule = (node: GraphNode) => Tensor | Tensor[];

/** Adds a MoveNet SinglePose graph that looks at `image`, in built-in operators. Gives its keypoints. */
export function addMoveNet(graph: Graph, image: Tensor, { nodes, weights }: TfjsGraph): Tensor {
  const { tensor, emit, emitMany, reshape, combine } = graph;
  // Up to its first subtraction the graph only casts its input, and unstacks and restacks a batch of one.
  const steps = nodes.slice(nodes.findIndex(({ op }) => op === 'Sub')).filter(({ op }) => op !== 'Const');
  const values = new Map<string, Tensor[]>([[steps[0]!.input[0]!, [image]]]);

  const constant = ({ shape, data }: Weight): Tensor =>
    data instanceof Int32Array
      ? tensor(shape, int32, data)
      : emit('DEQUANTIZE', [tensor(shape, float16, data)], shape, float32);
  function value(reference = ''): Tensor {
    const [name = '', port = 0] = reference.split(':');
    if (!values.has(name)) values.set(name, [constant(weights.get(name)!)]);
    return values.get(name)![Number(port)]!;
  }
  /** A constant that repeats one value becomes a scalar, over which arithmetic is several times faster. */
  function operand(reference = ''): Tensor {
    const data = weights.get(reference)?.data;
    const isUniform = data && data.length > 1 && data.every((item) => item === data[0]);
    return isUniform ? constant({ shape: [1], data: data.slice(0, 1) }) : value(reference);
  }
  const pair = (input: string[]) => [value(input[0]), value(input[1])] as const;
  const ints = (reference = '') => [...weights.get(reference)!.data];
  const countAndAxis = (count: number, axis: number): Field[] => [
    [0, 'Int32', count],
    [1, 'Int32', axis],
  ];

  const unary =
    (name: OperatorName): Rule =>
    ({ input }) =>
      emit(name, [value(input[0])], value(input[0]).shape, float32);
  const binary =
    (name: OperatorName): Rule =>
    ({ input }) =>
      combine(name, operand(input[0]), operand(input[1]));
  const convolution =
    (name: 'CONV_2D' | 'DEPTHWISE_CONV_2D'): Rule =>
    ({ input, attr }) => {
      const isDepthwise = name === 'DEPTHWISE_CONV_2D';
      const x = value(input[0]);
      const { shape, data } = weights.get(input[1]!)!;
      const [height, width, channelsIn, k] = shape as [number, number, number, number];
      const channelsOut = isDepthwise ? channelsIn * k : k;
      const stride = Number(attr.strides?.list?.i?.[1]);
      const isPadded = atob(attr.padding?.s ?? '') === 'SAME';
      const activation = ACTIVATIONS[attr.fused_ops?.list?.s?.map(atob)[1] ?? 'none']!;
      // TensorFlow keeps filters as HWIO. TensorFlow Lite wants OHWI, or for depthwise 1HWO, the same bytes.
      const perOutput = height * width * channelsIn;
      const filter: Weight = isDepthwise
        ? { shape: [1, height, width, channelsOut], data }
        : {
            shape: [channelsOut, height, width, channelsIn],
            data: data.map((_, i) => data[(i % perOutput) * channelsOut + Math.floor(i / perOutput)]!),
          };
      const bias = input[2]
        ? value(input[2])
        : constant({ shape: [channelsOut], data: new Uint16Array(channelsOut) });
      const extent = (axis: number, span: number) =>
        Math.ceil((x.shape[axis]! - (isPadded ? 0 : span - 1)) / stride);
      const options = convolutionOptions(name, { isPadded, stride, multiplier: k, activation });
      const outputShape = [1, extent(1, height), extent(2, width), channelsOut];
      return emit(name, [x, constant(filter), bias], outputShape, float32, options);
    };

  const rules: Record<string, Rule> = {
    Identity: ({ input }) => value(input[0]),
    // Every cast in this graph is to float32.
    Cast: unary('CAST'),
    Sigmoid: unary('LOGISTIC'),
    Sqrt: unary('SQRT'),
    AddV2: binary('ADD'),
    Sub: binary('SUB'),
    Mul: binary('MUL'),
    RealDiv: binary('DIV'),
    FloorDiv: binary('FLOOR_DIV'),
    SquaredDifference: binary('SQUARED_DIFFERENCE'),
    _FusedConv2D: convolution('CONV_2D'),
    DepthwiseConv2dNative: convolution('DEPTHWISE_CONV_2D'),
    FusedDepthwiseConv2dNative: convolution('DEPTHWISE_CONV_2D'),
    ResizeBilinear({ input, attr }) {
      const [x, size] = pair(input);
      return emit('RESIZE_BILINEAR', [x, size], [1, ...ints(input[1]), x.shape[3]!], float32, [
        [2, 'Int8', Number(attr.align_corners?.b)],
        [3, 'Int8', Number(attr.half_pixel_centers?.b)],
      ]);
    },
    Reshape({ input }) {
      const [x, shape] = [value(input[0]), ints(input[1])];
      const resolved = shape.map((n) => (n < 0 ? sizeOf(x.shape) / -sizeOf(shape) : n));
      return reshape(x, resolved);
    },
    ExpandDims({ input }) {
      const [x, axis] = [value(input[0]), ints(input[1])[0]!];
      return reshape(x, x.shape.toSpliced(axis < 0 ? x.shape.length + 1 + axis : axis, 0, 1));
    },
    Squeeze({ input, attr }) {
      const x = value(input[0]);
      return reshape(x, x.shape.toSpliced(Number(attr.squeeze_dims?.list?.i?.[0]), 1));
    },
    Unpack({ input, attr }) {
      const [x, axis, count] = [value(input[0]), Number(attr.axis?.i), Number(attr.num?.i)];
      return emitMany(count, 'UNPACK', [x], x.shape.toSpliced(axis, 1), x.type, countAndAxis(count, axis));
    },
    Pack({ input, attr }) {
      const [parts, axis] = [input.map((name) => value(name)), Number(attr.axis?.i)];
      const { shape, type } = parts[0]!;
      return emit(
        'PACK',
        parts,
        shape.toSpliced(axis, 0, parts.length),
        type,
        countAndAxis(parts.length, axis),
      );
    },
    ConcatV2({ input }) {
      const [parts, axis] = [input.slice(0, -1).map((name) => value(name)), ints(input.at(-1))[0]!];
      const length = parts.reduce((sum, part) => sum + part.shape[axis]!, 0);
      return emit('CONCATENATION', parts, parts[0]!.shape.with(axis, length), parts[0]!.type, [
        [0, 'Int32', axis],
      ]);
    },
    ArgMax({ input }) {
      const [x, axis] = pair(input);
      return emit('ARG_MAX', [x, axis], x.shape.toSpliced(ints(input[1])[0]!, 1), int32, [
        [0, 'Int8', int32],
      ]);
    },
    GatherNd({ input }) {
      const [x, index] = pair(input);
      const shape = [...index.shape.slice(0, -1), ...x.shape.slice(index.shape.at(-1))];
      return emit('GATHER_ND', [x, index], shape, x.type);
    },
  };

  for (const node of steps) {
    const rule = rules[node.op];
    if (!rule) throw new Error(`no rule for ${node.op}`);
    values.set(node.name, [rule(node)].flat());
  }
  return Object.assign(value('Identity'), { name: 'keypoints' });
}
