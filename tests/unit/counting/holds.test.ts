import { countPoses } from '@/scripts/replay';
import * as bodies from '@/tests/support/bodies';

import { edited, fromAround, lastReading, miscounts, viewsThatCount } from './readings';

const { emptyRoom, film, FOREARM_PLANK, HIGH_PLANK, splice, still, wallSit } = bodies;
const held = (durationMs: number, filming = {}) =>
  film(still(FOREARM_PLANK, durationMs), { yawDeg: 90, ...filming });

test('a plank counts its seconds on forearms and on hands', () => {
  const views = [FOREARM_PLANK, HIGH_PLANK].flatMap((pose) =>
    fromAround(still(pose, 10_400), [0, ...bodies.PLANK_YAWS]),
  );
  expect(miscounts('plank', views, 10)).toEqual([]);
});

test('a wall sit counts at full depth and at four fifths of it, and not at a third', () => {
  const at = (depth: number) => fromAround(still(wallSit(depth), 5400), [0, 45, 90, -70]);
  expect(miscounts('wall_sit', at(1), 5)).toEqual([]);
  // Head-on and close, a thigh looks steeper from above and flatter from below.
  expect(viewsThatCount('wall_sit', at(1 / 3))).toEqual(['0° close floor']);
  expect(miscounts('wall_sit', at(0.8), 5)).toEqual([
    'wall_sit, 0° close shelf: 0 (the thighs are near level)',
  ]);
});

test('the count is the same at any frame rate', () => {
  expect([4, 7.5, 15, 60].map((fps) => lastReading('plank', held(20_400, { fps })).count)).toEqual([
    20, 20, 20, 20,
  ]);
});

test('seconds add up across breaks, and the breaks earn nothing', () => {
  const resting = film(bodies.NEAR_MISSES['all fours']!, { yawDeg: 90 });
  expect(countPoses('plank', splice(held(4700), resting, held(5700)))).toBe(10);
});

test.each([800, 2500, 5000])('%i ms out of frame earn nothing', (awayMs) => {
  expect(countPoses('plank', splice(held(5200), emptyRoom(awayMs), held(5400)))).toBe(10);
});

test('a pause earns nothing', () => {
  const paused = held(10_400).map((pose) => ({
    ...pose,
    timeMs: pose.timeMs + (pose.timeMs > 5000 ? 60_000 : 0),
  }));
  expect(countPoses('plank', paused)).toBe(10);
});

test('sinking to the floor ends a plank at once', () => {
  const sinking = bodies.sequence(
    still(FOREARM_PLANK, 5000),
    bodies.through(600, FOREARM_PLANK, bodies.SPHINX),
    still(bodies.SPHINX, 5000),
  );
  expect(miscounts('plank', fromAround(sinking, [60, 90]), 5)).toEqual([]);
});

test('a joint lost for a frame and a stalled camera cost nothing', () => {
  const flickering = edited(held(10_400), (points, frame) => frame % 20 === 10 && points.fill(0.05, 39));
  const stalled = held(10_400).filter(({ timeMs }) => timeMs % 3000 < 2400);
  expect([countPoses('plank', flickering), countPoses('plank', stalled)]).toEqual([10, 10]);
});

test('a hold needs a confidence of 0.6', () => {
  expect([0.55, 0.62].map((score) => countPoses('plank', held(5400, { score })))).toEqual([0, 5]);
});

test('a hand-held camera does not break a hold', () => {
  const moving = (timeMs: number) => ({
    aimUpM: 0.1 * Math.sin(timeMs / 300),
    rollDeg: 2 * Math.sin(timeMs / 700),
  });
  expect(countPoses('plank', held(10_400, { moving }))).toBe(10);
});
