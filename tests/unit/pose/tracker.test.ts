import fc from 'fast-check';

import { createTracker, FRAME_BYTES, FRAME_SIDE_PX, letterbox } from '@/lib/pose';
import { answerFor, cropOf, standingAt, type SeenBody } from '@/tests/support/sighted-model';

const pixels = new Uint8Array(FRAME_BYTES);

function camera(fps = 10, size = { width: 640, height: 360 }) {
  const track = createTracker();
  let timeMs = 0;
  function frame(bodies: SeenBody[], picture = size) {
    timeMs += 1000 / fps;
    const { inputs, read } = track({ pixels, ...picture, timeMs });
    const pose = read(answerFor(inputs, bodies));
    return { pose, crop: cropOf(inputs), score: pose.points[35] };
  }
  const play = (seconds: number, ...bodies: SeenBody[]) =>
    Array.from({ length: Math.round(seconds * fps) }, () => frame(bodies));
  return { frame, play };
}

const isWhole = ({ crop }) => Math.abs(crop.side - FRAME_SIDE_PX) < 2;
/** Too small to be seen in the whole frame. */
const smallAt = (x: number, y = 280, score = 0.8) => standingAt(x, y, 70, score);
const seeded = { seed: 11, numRuns: 40 };

test('joints come back in the picture’s own pixels, for any shape of picture, from a crop that holds them', () => {
  const size = fc.integer({ min: 480, max: 1280 });
  const share = fc.integer({ min: 40, max: 60 }).map((n) => n / 100);
  fc.assert(
    fc.property(size, size, share, share, (width, height, across, down) => {
      const { scale, left, top } = letterbox(width, height);
      const body = standingAt(left + across * width * scale, top + down * height * scale, 120);
      const { pose, crop } = camera(10, { width, height }).play(0.3, body).at(-1)!;
      expect(crop.side).toBeLessThan(160);
      body.joints.forEach(([x, y], joint) => {
        const [foundX, foundY, score] = pose.points.slice(joint * 3);
        expect(Math.hypot(left + foundX * scale - x, top + foundY * scale - y)).toBeLessThan(2);
        expect(score).toBe(0.8);
      });
    }),
    seeded,
  );
});

test('bad frames do not move the crop, and the member is seen in the first good one', () => {
  const { play } = camera();
  const { crop } = play(2, smallAt(400)).at(-1)!;
  const frames = [...play(0.3), ...play(0.1, smallAt(400))];
  for (const frame of frames) expect(Math.abs(frame.crop.left - crop.left)).toBeLessThan(2);
  expect(frames.at(-1)!.score).toBe(0.8);
});

test('a member who is faint for two seconds is followed in every frame', () => {
  const { play } = camera();
  play(1, smallAt(400));
  expect(new Set(play(2, smallAt(400, 280, 0.35)).map(({ score }) => score))).toEqual(new Set([0.35]));
});

test('a small member is found within a second wherever they turn up, after any time away', () => {
  const along = fc.integer({ min: 20, max: 460 });
  const awaySeconds = fc.integer({ min: 0, max: 50 }).map((n) => n / 10);
  const fps = fc.constantFrom(7.5, 10, 15);
  fc.assert(
    fc.property(fc.boolean(), along, along, awaySeconds, fps, (isWide, from, to, away, fps) => {
      const { play } = camera(fps, isWide ? { width: 640, height: 360 } : { width: 360, height: 640 });
      const at = (place: number) => (isWide ? smallAt(place) : smallAt(280, 40 + place * 0.83));
      play(2, at(from));
      play(away);
      expect(play(1, at(to)).at(-1)!.score).toBe(0.8);
    }),
    seeded,
  );
});

test('a member too small for any part of the picture is found again where they last were', () => {
  const { play } = camera();
  play(1, smallAt(400));
  play(3, standingAt(400, 280, 40));
  play(20);
  expect(play(0.5, standingAt(400, 280, 40)).at(-1)!.score).toBe(0.8);
});

test('a coat on a chair does not hold the crop while the member stands elsewhere', () => {
  const { play } = camera();
  const coat = standingAt(80, 240, 120, 0.35);
  play(10, coat);
  expect(play(1, coat, standingAt(380, 240, 200)).at(-1)!.score).toBe(0.8);
});

test('the crop keeps room for the last rep’s reach, and then closes in', () => {
  const { play } = camera();
  const tall = play(1, standingAt(240, 240, 220)).at(-1)!.crop.side;
  const sides = play(5, standingAt(240, 300, 100)).map(({ crop }) => crop.side);
  expect(sides[3]).toBeGreaterThan(0.8 * tall);
  expect(sides.at(-1)).toBeLessThan(0.5 * tall);
});

test('a frame of another size starts from the whole frame', () => {
  const { frame, play } = camera();
  const body = standingAt(240, 240, 150);
  expect(play(0.3, body).map(isWhole)).toEqual([true, false, false]);
  expect(isWhole(frame([body], { width: 360, height: 640 }))).toBe(true);
});

test('a frame with the wrong number of bytes is refused', () => {
  const frame = { pixels: new Uint8Array(12), width: 640, height: 480, timeMs: 0 };
  expect(() => createTracker()(frame)).toThrow('12 bytes');
});
