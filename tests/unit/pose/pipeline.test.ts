import fc from 'fast-check';

import {
  decodeOutput,
  fillInput,
  FRAME_SIDE_PX,
  INPUT_BYTES,
  INPUT_SIDE_PX,
  letterbox,
  WHOLE_FRAME,
  type LetterboxedFrame,
} from '@/lib/pose';
import { nextCrop } from '@/lib/pose/crop';
import { emptyRoom, film, seededRandom, STANDING, still } from '@/tests/support/bodies';

/** A letterboxed frame of a picture whose grey level at each of its own pixels is `shade`. */
function frameOf(
  width: number,
  height: number,
  shade: (x: number, y: number) => number,
  channels: 3 | 4 = 3,
): LetterboxedFrame {
  const { scale, left, top } = letterbox(width, height);
  const pixels = new Uint8ClampedArray(FRAME_SIDE_PX ** 2 * channels).fill(255);
  for (let at = 0; at < FRAME_SIDE_PX ** 2; at++) {
    const x = ((at % FRAME_SIDE_PX) + 0.5 - left) / scale;
    const y = (Math.floor(at / FRAME_SIDE_PX) + 0.5 - top) / scale;
    pixels.fill(
      x >= 0 && x < width && y >= 0 && y < height ? shade(x, y) : 0,
      at * channels,
      at * channels + 3,
    );
  }
  return { pixels, channels, width, height, timeMs: 5 };
}

function inputOf(frame: LetterboxedFrame, crop = WHOLE_FRAME) {
  const input = new Uint8Array(INPUT_BYTES).fill(99);
  fillInput(input, frame, crop);
  return input;
}

const shadeAt = (input: Uint8Array, column: number, row: number) =>
  input[(row * INPUT_SIDE_PX + column) * 3]!;

/** Stands in for the model: every joint is at the middle of the white pixels. */
function findWhite(input: Uint8Array): number[] {
  let [x, y, found] = [0, 0, 0];
  for (let at = 0; at < INPUT_SIDE_PX ** 2; at++) {
    if (input[at * 3] === 255)
      [x, y, found] = [x + (at % INPUT_SIDE_PX) + 0.5, y + Math.floor(at / INPUT_SIDE_PX) + 0.5, found + 1];
  }
  return Array.from({ length: 17 }, () => [y / found / INPUT_SIDE_PX, x / found / INPUT_SIDE_PX, 0.9]).flat();
}

test('a point comes back where it was, for any picture shape and any crop around it', () => {
  const size = fc.integer({ min: 400, max: 1920 });
  const share = fc.integer({ min: 25, max: 75 }).map((n) => n / 100);
  fc.assert(
    fc.property(
      size,
      size,
      share,
      share,
      fc.integer({ min: 80, max: 480 }),
      (width, height, across, down, side) => {
        const [x, y] = [width * across, height * down];
        const { scale, left, top } = letterbox(width, height);
        const frame = frameOf(width, height, (u, v) => (Math.hypot(u - x, v - y) * scale < 12 ? 255 : 40));
        const crop = { left: left + x * scale - side * down, top: top + y * scale - side * across, side };
        const { points } = decodeOutput(findWhite(inputOf(frame, crop)), frame, crop).pose;
        expect(Math.hypot(points[0]! - x, points[1]! - y) * scale).toBeLessThan(1);
      },
    ),
    { seed: 11, numRuns: 15 },
  );
});

test('RGB and RGBA give the same input, black where the crop overhangs', () => {
  const crop = { left: -100, top: 380, side: 200 };
  const [rgb, rgba] = ([3, 4] as const).map((channels) =>
    inputOf(
      frameOf(480, 480, () => 120, channels),
      crop,
    ),
  );
  expect(Buffer.compare(rgb!, rgba!)).toBe(0);
  expect([shadeAt(rgb!, 96, 95), shadeAt(rgb!, 95, 95), shadeAt(rgb!, 96, 96)]).toEqual([120, 0, 0]);
});

test('grain is smoothed away and an edge is not', () => {
  const random = seededRandom(1);
  const input = inputOf(frameOf(480, 480, (x) => (x < 240 ? 60 : 180) + 24 * (random() - 0.5)));
  const rows = Array.from({ length: 150 }, (_, i) => i + 20);
  const error = (column: number, shade: number) =>
    rows.reduce((sum, row) => sum + Math.abs(shadeAt(input, column, row) - shade), 0) / rows.length;
  expect(Math.max(error(40, 60), error(150, 180))).toBeLessThan(3);
  expect(Math.max(error(95, 60), error(96, 180))).toBeLessThan(8);
});

test('fine detail from a clean camera is not taken for grain', () => {
  const stripes = (x: number) => (x < 120 ? 100 : 100 + 10 * (Math.floor(x / 5) % 2));
  const input = inputOf(frameOf(480, 480, stripes));
  const row = Array.from({ length: INPUT_SIDE_PX }, (_, column) => shadeAt(input, column, 100));
  expect(new Set(row)).toEqual(new Set([100, 110]));
});

test('brightness leaves out the black bars', () => {
  const { pose } = decodeOutput(
    new Float32Array(51),
    frameOf(1920, 1080, () => 102),
    WHOLE_FRAME,
  );
  expect(pose).toMatchObject({ brightness: expect.closeTo(0.4, 3), width: 1920, height: 1080, timeMs: 5 });
});

test('the next crop closes in on a body and holds all of it', () => {
  const [pose] = film(still(STANDING, 0), { distanceM: 5, aimRightM: 1 });
  const crop = nextCrop(pose!);
  const { scale, left, top } = letterbox(pose!.width, pose!.height);
  const shares = pose!.points
    .flatMap((value, i) => [[left + value * scale - crop.left], [top + value * scale - crop.top], []][i % 3]!)
    .map((px) => px / crop.side);
  expect(crop.side).toBeLessThan(FRAME_SIDE_PX / 2);
  expect(shares.every((share) => share > 0.05 && share < 0.95)).toBe(true);
});

test('with no one in view, or nonsense from the model, the next crop is the whole frame', () => {
  const [room] = emptyRoom(0);
  const filled = (value: number) => ({
    ...room!,
    points: Array.from({ length: 51 }, (_, i) => (i % 3 === 2 ? 0.9 : value)),
  });
  expect([room!, filled(NaN), filled(100)].map(nextCrop)).toEqual([WHOLE_FRAME, WHOLE_FRAME, WHOLE_FRAME]);
});
