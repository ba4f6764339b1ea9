import { FRAME_SIDE_PX, INPUT_SIDE_PX } from '@/lib/pose';

import type { Graph } from './graph';
import { ACTIVATION, convolutionOptions, TENSOR_TYPE, type Tensor } from './tflite-file';

const { float32, int32, uint8 } = TENSOR_TYPE;
const IMAGE_SHAPE = [1, INPUT_SIDE_PX, INPUT_SIDE_PX, 3];

/** From RGB to brightness and two colour differences, and back. */
const TO_COLOUR_AXES = [
  [1 / 3, 1 / 3, 1 / 3],
  [1 / 2, 0, -1 / 2],
  [-1 / 4, 1 / 2, -1 / 4],
];
const TO_RGB = [
  [1, 1, -2 / 3],
  [1, 0, 4 / 3],
  [1, -1, -2 / 3],
];
/** How far the first pass may move a pixel on each axis, in grains. Coloured grain upsets MoveNet most. */
const LIMITS = [0.55, 2.2, 2.2];
/** The second pass takes the coarser grain that the first leaves, which is fainter. */
const PASSES = [
  { spacingPx: 1, strength: 1 },
  { spacingPx: 2, strength: 0.4 },
];
/** A pixel less the weighted mean of its 3 × 3 neighbourhood. */
const DETAIL = [-1, -2, -1, -2, 12, -2, -1, -2, -1].map((weight) => weight / 16);

const floats = (graph: Graph, shape: number[], values: number[]) =>
  graph.tensor(shape, float32, Float32Array.from(values));

/** Picks the given rows and columns, from a frame that is given one more of each in black. */
function crop(graph: Graph, frame: Tensor, rows: Tensor, columns: Tensor): Tensor {
  const pad = (x: Tensor, below: number, after: number) => {
    const amounts = graph.tensor([2, 2], int32, Int32Array.of(0, below, 0, after));
    return graph.emit('PAD', [x, amounts], [x.shape[0]! + below, x.shape[1]! + after], uint8);
  };
  const pick = (x: Tensor, axis: number, lines: Tensor) =>
    graph.emit('GATHER', [x, lines], x.shape.with(axis, INPUT_SIDE_PX), uint8, [[0, 'Int32', axis]]);
  const picked = pad(pick(pad(frame, 1, 0), 0, rows), 0, 3);
  const pixels = graph.reshape(picked, [1, INPUT_SIDE_PX, FRAME_SIDE_PX + 1, 3]);
  return graph.emit('CAST', [pick(pixels, 2, columns)], IMAGE_SHAPE, float32);
}

function mixChannels(graph: Graph, image: Tensor, matrix: number[][], activation: number): Tensor {
  const operands = [image, floats(graph, [3, 1, 1, 3], matrix.flat()), floats(graph, [3], [0, 0, 0])];
  return graph.emit('CONV_2D', operands, IMAGE_SHAPE, float32, convolutionOptions('CONV_2D', { activation }));
}

/** Moves each pixel towards its neighbours, by `strength` at most. That flattens grain and leaves edges. */
function smooth(graph: Graph, image: Tensor, { spacingPx, strength }: (typeof PASSES)[number]): Tensor {
  const weights = DETAIL.flatMap((weight) => Array<number>(3).fill(weight / strength));
  const detail = graph.emit(
    'DEPTHWISE_CONV_2D',
    [image, floats(graph, [1, 3, 3, 3], weights), floats(graph, [3], [0, 0, 0])],
    IMAGE_SHAPE,
    float32,
    convolutionOptions('DEPTHWISE_CONV_2D', { dilation: spacingPx, activation: ACTIVATION.withinOne }),
  );
  return graph.combine('SUB', image, graph.combine('MUL', detail, floats(graph, [1], [strength])));
}

/**
 * Adds the model's inputs, which `ModelInputs` in lib/pose lists, and the steps from them to the picture that
 * MoveNet sees: cropped, less its grain, and brightened. A phone has no JIT, and would take as long over
 * these in JavaScript as over the model.
 */
export function addPreprocessing(graph: Graph): Tensor {
  const frame = graph.input('frame', [FRAME_SIDE_PX, FRAME_SIDE_PX * 3], uint8);
  const rows = graph.input('rows', [INPUT_SIDE_PX], int32);
  const columns = graph.input('columns', [INPUT_SIDE_PX], int32);
  const grain = graph.input('grain', [1], float32);
  const gain = graph.input('gain', [1], float32);

  // Measured in units of its limit, each axis can be limited by the convolution's own clamp to ±1.
  const toLimits = TO_COLOUR_AXES.map((row, axis) => row.map((weight) => weight / LIMITS[axis]!));
  const fromLimits = TO_RGB.map((row) => row.map((weight, axis) => weight * LIMITS[axis]!));
  const inGrains = graph.combine('DIV', crop(graph, frame, rows, columns), grain);
  const smoothed = PASSES.reduce(
    (image, pass) => smooth(graph, image, pass),
    mixChannels(graph, inGrains, toLimits, ACTIVATION.none),
  );
  const rgb = mixChannels(graph, smoothed, fromLimits, ACTIVATION.relu);
  const brightened = graph.combine('MUL', rgb, graph.combine('MUL', grain, gain));
  return graph.combine('MINIMUM', brightened, floats(graph, [1], [255]));
}
