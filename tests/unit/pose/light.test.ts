import fc from 'fast-check';

import { WHOLE_FRAME } from '@/lib/pose/crop';
import { brightnessOf, correctionFor } from '@/lib/pose/light';
import { frameOf, grainOf } from '@/tests/support/frames';

const correctionOf = (shade: (x: number, y: number) => number, crop = WHOLE_FRAME) =>
  correctionFor(frameOf(480, 270, shade), crop);

test('brightness leaves out the black bars', () => {
  expect(brightnessOf(frameOf(1920, 1080, () => 102))).toBeCloseTo(0.4, 3);
});

test('the grain rises with the camera’s, up to a limit, and the black bars do not hide it', () => {
  const grains = [0, 4, 9, 40].map((levels) => {
    const noise = grainOf(levels);
    return Math.round(correctionOf(() => 120 + noise()).grain);
  });
  expect(grains).toEqual([0, 1, 4, 7]);
});

test('fine detail from a clean camera is not taken for grain', () => {
  expect(correctionOf((x) => (x < 180 ? 255 : 100 + 30 * (Math.floor(x / 3) % 2))).grain).toBeLessThan(0.1);
});

test('a dim picture is brightened, up to a limit, and a bright one is left as it is', () => {
  expect([0, 30, 110, 240].map((shade) => correctionOf(() => shade).gain)).toEqual([2.5, 2.5, 2, 1]);
});

test('the gain suits the member’s corner of the room, whatever their skin, and not a window elsewhere', () => {
  const gains = [20, 60, 100].map((skin) => {
    const shade = (x: number) => (x > 300 ? 255 : Math.abs(x - 100) < 40 ? skin : 110);
    return correctionOf(shade, { left: 0, top: 140, side: 200 }).gain;
  });
  expect(gains).toEqual([2, 2, 2]);
});

test('any crop of any picture gets a correction that the model can divide by', () => {
  const size = fc.integer({ min: 1, max: 4000 });
  const place = fc.integer({ min: -600, max: 600 });
  const { pixels } = frameOf(480, 480, () => 0);
  fc.assert(
    fc.property(size, size, place, place, (width, height, left, top) => {
      const frame = { pixels, width, height, timeMs: 0 };
      expect(correctionFor(frame, { left, top, side: 96 })).toEqual({ grain: 0.01, gain: 2.5 });
    }),
    { seed: 3, numRuns: 200 },
  );
});
