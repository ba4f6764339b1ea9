import { countPoses } from '@/scripts/replay';
import * as bodies from '@/tests/support/bodies';

import { edited, hintsOf, lastReading, miscounts } from './readings';

const {
  emptyRoom,
  film,
  FOREARM_PLANK,
  fromAround,
  HIGH_PLANK,
  sequence,
  SPHINX,
  splice,
  still,
  through,
  wallSit,
} = bodies;
const held = (durationMs: number, filming = {}) =>
  film(still(FOREARM_PLANK, durationMs), { yawDeg: 90, ...filming });

test('a plank counts its seconds on forearms and on hands', () => {
  const views = [FOREARM_PLANK, HIGH_PLANK].flatMap((pose) =>
    fromAround(still(pose, 10_400), [0, ...bodies.PLANK_YAWS]),
  );
  expect(miscounts('plank', views, 10)).toEqual([]);
});

test('a wall sit counts at full depth and at four fifths of it, and not at a third', () => {
  const at = (depth: number, places?) =>
    fromAround(still(wallSit(depth), 5400), [0, 45, 90, -70], {}, places);
  expect(miscounts('wall_sit', [...at(1), ...at(0.8)], 5)).toEqual([]);
  expect(miscounts('wall_sit', at(1 / 3, bodies.ACROSS_THE_ROOM), 0)).toEqual([]);
});

test('slouching is no wall sit from the side', () => {
  expect(miscounts('wall_sit', fromAround(bodies.SLOUCHING, [45, 90, -70]), 0)).toEqual([]);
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

test.each(Object.entries({ 'the forearms': SPHINX, 'the floor': bodies.PRONE }))(
  'sinking onto %s ends a plank at once, from every side',
  (_, rest) => {
    const sinking = sequence(
      still(FOREARM_PLANK, 5000),
      through(600, FOREARM_PLANK, rest),
      still(rest, 9000),
    );
    expect(miscounts('plank', fromAround(sinking, [0, ...bodies.PLANK_YAWS]), 5)).toEqual([]);
  },
);

test('hips that settle from too high into a plank do not end it', () => {
  const high = bodies.AMATEURS.find(([name]) => name === 'with high hips and a hanging head')![2].at(0);
  const settling = sequence(
    still(high, 3000),
    through(3000, high, FOREARM_PLANK),
    still(FOREARM_PLANK, 3200),
  );
  expect(miscounts('plank', fromAround(settling, bodies.PLANK_YAWS), 9)).toEqual([]);
});

test('a knee plank counts when it is entered from all fours, where the hips come down into it', () => {
  const allFours = bodies.IDLE['all fours']!;
  const entering = sequence(
    allFours,
    through(700, allFours.at(0), bodies.KNEE_PLANK),
    still(bodies.KNEE_PLANK, 5000),
  );
  expect(miscounts('plank', fromAround(entering, [25, 45, 90, -90], {}, bodies.ACROSS_THE_ROOM), 5)).toEqual(
    [],
  );
});

test('lifting the hips again resumes it', () => {
  const [down, up] = [through(300, FOREARM_PLANK, SPHINX), through(300, SPHINX, FOREARM_PLANK)];
  const twice = sequence(
    still(FOREARM_PLANK, 3000),
    down,
    still(SPHINX, 4000),
    up,
    still(FOREARM_PLANK, 3000),
  );
  expect(miscounts('plank', fromAround(twice, [0, ...bodies.PLANK_YAWS]), 6)).toEqual([]);
});

describe('a low plank seen from above, which one picture cannot tell from lying', () => {
  const low = bodies.blend(FOREARM_PLANK, SPHINX, 0.5);
  const view = { yawDeg: 90, ...bodies.PLACES.shelf };

  test('is asked for another view when it is first seen', () => {
    const poses = film(still(low, 5000), view);
    expect([countPoses('plank', poses), hintsOf('plank', poses)]).toEqual([0, ['lower_phone']]);
  });

  test('counts when the hips were seen to rise into it', () => {
    const rising = sequence(still(bodies.PRONE, 2000), through(500, bodies.PRONE, low), still(low, 5000));
    expect(countPoses('plank', film(rising, view))).toBe(5);
  });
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
