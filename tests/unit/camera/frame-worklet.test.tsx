import { createContext, runInContext } from 'node:vm';

import { scheduleOnRN } from 'react-native-worklets';

import { FRAME_SIDE_PX, INPUT_BYTES, INPUT_SIDE_PX, letterbox } from '@/lib/pose';
import { createFrameWorklet } from '@/lib/services/camera/frame-worklet';
import { readFrames } from '@/scripts/video/frames';
import { readPoses } from '@/scripts/video/poses';
import { bodyAt } from '@/tests/support/figure';

jest.mock('react-native-worklets', () => ({ scheduleOnRN: jest.fn((listener, value) => listener(value)) }));
jest.mock('@/scripts/video/frames');

/**
 * Rebuilds a worklet as the camera's thread does: from the source that Babel stored, in a realm of its own,
 * with a copy of what it captured. A captured function that is no worklet cannot be called there.
 */
function onCameraThread<T>(worklet: T, hostObjects: unknown[]): T {
  const realm = createContext({ Error });
  const send = (value) => {
    if (value === scheduleOnRN || hostObjects.includes(value)) return value;
    if (typeof value === 'function') {
      if (!value.__initData) throw new Error(`${value.name} is not a worklet`);
      return runInContext(`(${value.__initData.code})`, realm).bind({ __closure: send(value.__closure) });
    }
    if (value === null || typeof value !== 'object') return value;
    if (Array.isArray(value)) return value.map(send);
    expect(Object.getPrototypeOf(value)).toBe(Object.prototype);
    return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, send(field)]));
  };
  return send(worklet);
}

const [WIDTH, HEIGHT] = [480, 640];
const SHADE_STEP = 10;

/** A small squatting body that drifts sideways, each joint a square of its own shade of red. */
function pictureAt(index: number) {
  const { head, arms, legs } = bodyAt('squat', index / 30);
  const face = [-4, -2, 0, 2, 4].map((dx) => [head[0] + 2.5 * dx, head[1]]);
  const limbs = [arms, legs].flatMap((pair) => [0, 1, 2].flatMap((joint) => pair.map((limb) => limb[joint])));
  const joints = [...face, ...limbs].map(([x, y]) => [200 + 3 * index + 3 * x, 500 + 3 * y]);
  const { scale, left, top } = letterbox(WIDTH, HEIGHT);
  const pixels = new Uint8Array(FRAME_SIDE_PX * FRAME_SIDE_PX * 3);
  joints.forEach(([x, y], joint) => {
    for (let at = 0; at < 25; at++) {
      const [column, row] = [
        Math.round(left + x * scale) + (at % 5) - 2,
        Math.round(top + y * scale) + Math.floor(at / 5) - 2,
      ];
      pixels[(row * FRAME_SIDE_PX + column) * 3] = SHADE_STEP * (joint + 1);
    }
  });
  return { pixels, joints };
}

/** Finds those squares in whatever crop it is given. */
function findJoints(input: Uint8Array, output = new Float32Array(51)) {
  const found = Array.from({ length: 17 }, () => ({ x: 0, y: 0, pixels: 0 }));
  for (let at = 0; at < INPUT_SIDE_PX * INPUT_SIDE_PX; at++) {
    const joint = found[input[at * 3] / SHADE_STEP - 1];
    if (!joint) continue;
    joint.x += (at % INPUT_SIDE_PX) + 0.5;
    joint.y += Math.floor(at / INPUT_SIDE_PX) + 0.5;
    joint.pixels++;
  }
  found.forEach(({ x, y, pixels }, joint) =>
    output.set(pixels ? [y / pixels / INPUT_SIDE_PX, x / pixels / INPUT_SIDE_PX, 0.9] : [0, 0, 0], joint * 3),
  );
  return output;
}

function phone({ tickMs = 1e3, intervalMs = 0 } = {}) {
  const held = new Set<object>();
  const hold = <T extends object>(buffer: T) => {
    held.add(buffer);
    return Object.assign(buffer, { dispose: () => expect(held.delete(buffer)).toBe(true) });
  };
  // Like the real one, it answers in the same buffer every time.
  const output = new Float32Array(51);
  const model = {
    runSync: jest.fn(([input]: ArrayBuffer[]) => {
      expect(input.byteLength).toBe(INPUT_BYTES);
      return [findJoints(new Uint8Array(input), output).buffer];
    }),
  };
  const resizer = { resize: jest.fn(({ pixels }) => hold({ getPixelBuffer: () => pixels.buffer })) };
  const interval = { value: intervalMs, getDirty: () => interval.value };
  const [onPose, onFailure] = [jest.fn(), jest.fn()];
  const parts = { model, resizer, intervalMs: interval, onPose, onFailure };
  const onFrame = onCameraThread(createFrameWorklet({ ...parts, tickMs } as never), Object.values(parts));
  return {
    ...parts,
    held,
    poses: () => onPose.mock.calls.map(([pose]) => JSON.parse(JSON.stringify(pose))),
    /** The sensor lies on its side, as in a phone held upright. */
    deliver(index: number, timeMs: number, more = {}) {
      const sensor = { width: HEIGHT, height: WIDTH, orientation: 'right', timestamp: timeMs / tickMs };
      onFrame(hold({ ...sensor, pixels: pictureAt(index).pixels, ...more }) as never);
    },
  };
}

const indexes = (length: number) => Array.from({ length }, (_, index) => index);

test('gives the same keypoints as the Node path over consecutive frames, and releases every buffer', async () => {
  const camera = phone();
  for (const index of indexes(30)) camera.deliver(index, index * 125);

  jest.mocked(readFrames).mockImplementation(async function* () {
    for (const index of indexes(30)) {
      yield {
        pixels: pictureAt(index).pixels,
        channels: 3,
        width: WIDTH,
        height: HEIGHT,
        timeMs: index * 125,
      };
    }
  });
  const inNode = [];
  for await (const pose of readPoses(async (input) => findJoints(input), 'clip', { fps: 8 }))
    inNode.push(pose);

  expect(camera.onFailure).not.toHaveBeenCalled();
  expect(camera.poses()).toEqual(inNode);
  expect(camera.held.size).toBe(0);
  const [x, y] = pictureAt(29).joints[15];
  expect(Math.hypot(inNode[29].points[45] - x, inNode[29].points[46] - y)).toBeLessThan(3);
});

test('crops to the body from the second frame on, and searches afresh when the phone turns', () => {
  const camera = phone();
  const litPixels = () => new Uint8Array(camera.model.runSync.mock.lastCall![0][0]).filter(Boolean).length;
  camera.deliver(0, 0);
  const whole = litPixels();
  camera.deliver(0, 100);
  expect(litPixels()).toBeGreaterThan(2 * whole);
  camera.deliver(0, 200, { orientation: 'up' });
  expect(litPixels()).toBe(whole);
  expect(camera.poses().map(({ width, height }) => `${width}×${height}`)).toEqual([
    '480×640',
    '480×640',
    '640×480',
  ]);
});

test.each([
  ['seconds, as on iOS', 1e3],
  ['nanoseconds, as on Android', 1e-6],
])('rests the model for the interval that the counter asks for, with timestamps in %s', (_, tickMs) => {
  const camera = phone({ tickMs });
  const callsInTwoSeconds = [60, 130, 330].map((intervalMs, round) => {
    camera.intervalMs.value = intervalMs;
    camera.resizer.resize.mockClear();
    for (const frame of indexes(60)) camera.deliver(0, round * 10_000 + (frame * 1000) / 30);
    return camera.resizer.resize.mock.calls.length;
  });
  expect(callsInTwoSeconds).toEqual([30, 15, 6]);
  expect(camera.poses()[1].timeMs).toBeCloseTo(66.7, 0);
  expect(camera.held.size).toBe(0);
});

test('carries on when another camera starts from an earlier time', () => {
  const camera = phone({ intervalMs: 60 });
  camera.deliver(0, 900_000);
  camera.deliver(0, 5);
  expect(camera.onPose).toHaveBeenCalledTimes(2);
});

describe('reports the cause and releases every buffer', () => {
  const throwing = (message: string) => () => {
    throw new Error(message);
  };

  test('when the resizer throws', () => {
    const camera = phone();
    camera.resizer.resize.mockImplementationOnce(throwing('No Vulkan'));
    camera.deliver(0, 0);
    expect(camera.onFailure.mock.calls).toEqual([[{ source: 'camera', cause: 'No Vulkan' }]]);
    expect(camera.held.size).toBe(0);
  });

  test('when a frame comes in the wrong size', () => {
    const camera = phone();
    camera.deliver(0, 0, { pixels: new Uint8Array(12) });
    expect(camera.onFailure.mock.calls).toEqual([
      [{ source: 'camera', cause: expect.stringContaining('12 bytes') }],
    ]);
    expect(camera.model.runSync).not.toHaveBeenCalled();
    expect(camera.held.size).toBe(0);
  });

  test('when the model throws', () => {
    const camera = phone();
    camera.model.runSync.mockImplementationOnce(throwing('Out of memory'));
    camera.deliver(0, 0);
    expect(camera.onFailure.mock.calls).toEqual([[{ source: 'model', cause: 'Out of memory' }]]);
    expect(camera.held.size).toBe(0);
  });
});
