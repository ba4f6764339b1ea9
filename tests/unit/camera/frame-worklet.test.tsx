import { createTracker, FRAME_BYTES, type ModelInputs } from '@/lib/pose';
import { createFrameWorklet } from '@/lib/services/camera/frame-worklet';
import { frameOf, grainOf } from '@/tests/support/frames';
import { HostObject, onThread } from '@/tests/support/phone-camera/worklets';
import { answerFor, standingAt } from '@/tests/support/sighted-model';

jest.mock(
  'react-native-worklets',
  () => jest.requireActual('@/tests/support/phone-camera/worklets').worklets,
);

const [WIDTH, HEIGHT] = [480, 640];
const noise = grainOf(6);
const { pixels } = frameOf(WIDTH, HEIGHT, () => 100 + noise());

/** A small body that walks across the picture, and is lost for the second second. */
const bodiesAt = (timeMs: number) =>
  Math.floor(timeMs / 1000) === 1 ? [] : [standingAt(120 + timeMs / 20, 380, 80)];

const host = <T extends object>(fields: T) => Object.assign(new HostObject(), fields);

function phone({ tickMs = 1e3, intervalMs = 0 } = {}) {
  const held = new Set<object>();
  const hold = <T extends object>(buffer: T) => {
    held.add(buffer);
    return Object.assign(buffer, { dispose: () => expect(held.delete(buffer)).toBe(true) });
  };
  let nowMs = 0;
  // Like the real one, it answers in the same buffer every time.
  const output = new Float32Array(51);
  const runSync = jest.fn((buffers: ArrayBuffer[]) => {
    expect(buffers.map(({ byteLength }) => byteLength)).toEqual([FRAME_BYTES, 768, 768, 4, 4]);
    const inputs = buffers.map((buffer) => new Int32Array(buffer)) as unknown as ModelInputs;
    output.set(answerFor(inputs, bodiesAt(nowMs)));
    return [output.buffer];
  });
  const resize = jest.fn((frame) => hold({ getPixelBuffer: () => frame.pixels.buffer }));
  const interval = host({ value: intervalMs, getDirty: () => interval.value });
  const [onPose, onFailure] = [jest.fn(), jest.fn()];
  const parts = {
    model: host({ runSync }),
    resizer: host({ resize }),
    intervalMs: interval,
    onPose,
    onFailure,
  };
  const onFrame = onThread(createFrameWorklet({ ...parts, tickMs } as never));
  return {
    ...parts,
    held,
    poses: () => onPose.mock.calls.map(([pose]) => JSON.parse(JSON.stringify(pose))),
    async deliver(timeMs: number, more = {}) {
      nowMs = timeMs;
      onFrame(hold({ width: WIDTH, height: HEIGHT, timestamp: timeMs / tickMs, pixels, ...more }) as never);
    },
  };
}

const indexes = (length: number) => Array.from({ length }, (_, index) => index);

test('on the camera’s thread the tracker gives the same poses as anywhere, and every buffer is released', async () => {
  const times = indexes(30).map((index) => index * 125);
  const camera = phone();
  for (const timeMs of times) await camera.deliver(timeMs);

  const track = createTracker();
  const expected = times.map((timeMs) => {
    const { inputs, read } = track({ pixels, width: WIDTH, height: HEIGHT, timeMs });
    return read(Float32Array.from(answerFor(inputs, bodiesAt(timeMs))));
  });
  expect(camera.onFailure).not.toHaveBeenCalled();
  expect(camera.poses()).toEqual(expected);
  expect(expected.at(-1)!.points.at(-1)).toBeCloseTo(0.8);
  expect(camera.held.size).toBe(0);
});

test.each([
  ['seconds, as on iOS', 1e3],
  ['nanoseconds, as on Android', 1e-6],
])('rests the model for the interval that the counter asks for, with timestamps in %s', async (_, tickMs) => {
  const camera = phone({ tickMs });
  const callsInTwoSeconds = [];
  for (const [round, intervalMs] of [60, 130, 330].entries()) {
    camera.intervalMs.value = intervalMs;
    camera.resizer.resize.mockClear();
    for (const frame of indexes(60)) await camera.deliver(round * 10_000 + (frame * 1000) / 30);
    callsInTwoSeconds.push(camera.resizer.resize.mock.calls.length);
  }
  expect(callsInTwoSeconds).toEqual([30, 15, 6]);
  expect(camera.poses()[1].timeMs).toBeCloseTo(66.7, 0);
  expect(camera.held.size).toBe(0);
});

test('carries on when another camera starts from an earlier time', async () => {
  const camera = phone({ intervalMs: 60 });
  await camera.deliver(900_000);
  await camera.deliver(5);
  expect(camera.onPose).toHaveBeenCalledTimes(2);
});

describe('reports the cause and releases every buffer', () => {
  const throwing = (message: string) => () => {
    throw new Error(message);
  };

  test('when the resizer throws', async () => {
    const camera = phone();
    camera.resizer.resize.mockImplementationOnce(throwing('No Vulkan'));
    await camera.deliver(0);
    expect(camera.onFailure.mock.calls).toEqual([[{ source: 'camera', cause: 'No Vulkan' }]]);
    expect(camera.held.size).toBe(0);
  });

  test('when a frame comes in the wrong size', async () => {
    const camera = phone();
    await camera.deliver(0, { pixels: new Uint8Array(12) });
    expect(camera.onFailure.mock.calls).toEqual([
      [{ source: 'camera', cause: expect.stringContaining('12 bytes') }],
    ]);
    expect(camera.model.runSync).not.toHaveBeenCalled();
    expect(camera.held.size).toBe(0);
  });

  test('when the model throws', async () => {
    const camera = phone();
    camera.model.runSync.mockImplementationOnce(throwing('Out of memory'));
    await camera.deliver(0);
    expect(camera.onFailure.mock.calls).toEqual([[{ source: 'model', cause: 'Out of memory' }]]);
    expect(camera.held.size).toBe(0);
  });
});
