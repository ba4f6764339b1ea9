import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createTracker, INPUT_SIDE_PX, JOINT, type LetterboxedFrame } from '@/lib/pose';
import { sampledLines, WHOLE_FRAME } from '@/lib/pose/crop';
import { createGraph } from '@/scripts/convert/graph';
import { addPreprocessing } from '@/scripts/convert/preprocess';
import { serialise } from '@/scripts/convert/tflite-file';
import { loadModel, MODEL_FILE } from '@/scripts/video/model';

import { frameOf, grainOf, squatFrames } from '../support/frames';

/** The converter's graph and the bundled file, on LiteRT, which cannot start inside Jest. */

const graph = createGraph();
const preprocessing = graph.finish('', addPreprocessing(graph));
const mean = (values: number[]) => values.reduce((a, b) => a + b) / values.length;

/** Gives the way to read the picture that MoveNet would see. */
async function preprocess(frame: LetterboxedFrame, { crop = WHOLE_FRAME, grain = 0.01, gain = 1 }) {
  const model = await loadModel(serialise(preprocessing));
  const rgb = await model([
    frame.pixels,
    sampledLines(crop.top, crop.side),
    sampledLines(crop.left, crop.side),
    Float32Array.of(grain),
    Float32Array.of(gain),
  ]);
  return (column: number, row: number) =>
    [0, 1, 2].map((channel) => Math.round(rgb[(row * INPUT_SIDE_PX + column) * 3 + channel]));
}

test('a clean crop reaches MoveNet unchanged, and black where it overhangs the frame', async () => {
  const frame = frameOf(480, 480, (x, y, channel) => [Math.floor(x), Math.floor(y) - 300, 77][channel]);
  const at = await preprocess(frame, { crop: { left: -100, top: 380, side: 192 } });
  assert.deepEqual(at(100, 99), [0, 179, 77]);
  assert.deepEqual(at(191, 0), [91, 80, 77]);
  assert.deepEqual([...at(99, 99), ...at(100, 100)], [0, 0, 0, 0, 0, 0]);
});

test('grain is smoothed away and an edge is not', async () => {
  const noise = grainOf(9);
  const at = await preprocess(
    frameOf(480, 480, (x) => (x < 240 ? 60 : 180) + noise()),
    { grain: 5 },
  );
  const error = (column: number, shade: number) =>
    mean(Array.from({ length: 150 }, (_, i) => at(column, i + 20).map((v) => Math.abs(v - shade))).flat());
  assert.ok(Math.max(error(40, 60), error(150, 180)) < 1.5, 'of the 4.5 that it had');
  assert.ok(Math.max(error(95, 60), error(96, 180)) < 5);
});

test('the gain brightens, as far as white', async () => {
  const at = await preprocess(
    frameOf(480, 480, (x, y, channel) => [20, 100, 200][channel]),
    { gain: 2 },
  );
  assert.deepEqual(at(96, 96), [40, 200, 255]);
});

test('the bundled model finds the same joints in a dim, grainy room as in a bright one', async () => {
  const model = await loadModel();
  async function jointsIn(frames: LetterboxedFrame[]) {
    const track = createTracker();
    const joints: number[][] = [];
    for (const frame of frames) {
      const { inputs, read } = track(frame);
      const { points } = read(await model(inputs));
      for (const joint of [JOINT.leftShoulder, JOINT.leftHip, JOINT.leftKnee, JOINT.leftAnkle]) {
        joints.push(points.slice(joint * 3, joint * 3 + 3));
      }
    }
    return joints;
  }
  const bright = await jointsIn(squatFrames(8));
  const dim = await jointsIn(squatFrames(8, { light: 0.3, grain: 8 }));
  const [brightScore, dimScore] = [bright, dim].map((joints) => mean(joints.map(([, , score]) => score)));
  const apartPx = mean(dim.map(([, y], i) => Math.abs(y - bright[i][1])));
  assert.ok(brightScore > 0.6 && dimScore > 0.6, `scores of ${brightScore} and ${dimScore}`);
  assert.ok(apartPx < 5, `${apartPx} px apart`);
});

test('the bundled file holds the converter’s constants, and its README names it', () => {
  const file = readFileSync(MODEL_FILE);
  const constants = preprocessing.buffers.flatMap((data) => (data ? [Buffer.from(data.buffer)] : []));
  assert.ok(
    constants.every((bytes) => file.includes(bytes)),
    'Convert the model again.',
  );
  const readme = readFileSync(path.join(path.dirname(MODEL_FILE), 'README.md'), 'utf8');
  assert.ok(readme.includes(createHash('sha256').update(file).digest('hex')));
});
