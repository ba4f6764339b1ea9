import { countPoses } from '@/scripts/replay';
import { OVERLAPS } from '@/scripts/accuracy/figures';
import * as bodies from '@/tests/support/bodies';
import { EXERCISE_IDS } from '@/types/exercise';

import { edited, lastReading, miscounts, readings } from './readings';

const { ACROSS_THE_ROOM, film, fromAround, padded, sequence, SETS, splice, still, swings } = bodies;
const REP_IDS = Object.keys(SETS) as (keyof typeof SETS)[];
const SIDE_ON = { yawDeg: 80 };

describe.each(REP_IDS)('%s', (id) => {
  const { of, yaws } = SETS[id];
  const set = film(of(6), SIDE_ON);

  test('counts every rep, from every side that works', () => {
    expect(miscounts(id, fromAround(of(3), yaws), 3)).toEqual([]);
  });

  test('counts four fifths of the usual range', () => {
    expect(miscounts(id, fromAround(of(3, 0.8), yaws), 3)).toEqual([]);
  });

  test('counts a first rep that stalls for 2 s on its way back', () => {
    const views = bodies.stalledReps(id).flatMap((rep, seed) => fromAround(rep, yaws, { seed }));
    expect(miscounts(id, views, 1)).toEqual([]);
  });

  test('does not count a third of the usual range, even after good reps', () => {
    const thirds = fromAround(of(3, 1 / 3), yaws, {}, ACROSS_THE_ROOM);
    expect(miscounts(id, thirds, 0)).toEqual([]);
    expect(countPoses(id, film(sequence(of(2), of(4, 1 / 3)), SIDE_ON))).toBe(2);
  });

  test('counts the same at any frame rate, with more jitter, and on a tilted phone', () => {
    const filmings = [
      { fps: 10 },
      { fps: 30 },
      { fps: 60 },
      { jitterM: 0.018 },
      { rollDeg: 8 },
      { rollDeg: -8 },
    ];
    const counts = filmings
      .map((filming) => film(of(5), { ...SIDE_ON, ...filming }))
      .map((poses) => [lastReading(id, poses).count, countPoses(id, poses)]);
    expect(counts).toEqual(filmings.map(() => [5, 5]));
  });

  test('counts as no other exercise', () => {
    const views = fromAround(of(2), yaws);
    const others = EXERCISE_IDS.filter((other) => other !== id && other !== OVERLAPS[id]);
    expect(others.flatMap((other) => miscounts(other, views, 0))).toEqual([]);
  });

  test('is not thrown by left and right changing places', () => {
    const swapped = edited(set, (points, frame) => {
      if (frame % 7 > 2) return;
      for (let at = 3; at < 51; at += 6) points.splice(at + 3, 0, ...points.splice(at, 3));
    });
    expect(countPoses(id, swapped)).toBe(6);
  });

  test('is not thrown by joints lost for a frame', () => {
    const lost = edited(set, (points, frame) => {
      if (frame % 11 === 10) points.fill(0.05, 15);
    });
    expect(countPoses(id, lost)).toBe(6);
  });

  test('is not thrown by dropped, repeated or frozen frames', () => {
    const dropped = set.filter((_, frame) => frame % 4 !== 3);
    const repeated = set.flatMap((pose) => [pose, pose]);
    const frozen = set.map((pose, frame) => ({
      ...set[frame - (frame % 5 === 4 ? 1 : 0)]!,
      timeMs: pose.timeMs,
    }));
    expect([dropped, repeated, frozen].map((poses) => lastReading(id, poses).count)).toEqual([6, 6, 6]);
  });

  test('counts nothing from a still body with jitter and flickering joints', () => {
    expect([1, 2, 3].map((seed) => countPoses(id, bodies.flickering(of(1).at(0), seed)))).toEqual([0, 0, 0]);
  });

  test('counts nothing from a phone that is swung or lifted', () => {
    const wave = (timeMs: number) => Math.sin(timeMs / 250);
    const movements = [
      (timeMs: number) => ({ rollDeg: 50 * wave(timeMs) }),
      (timeMs: number) => ({ aimUpM: 0.5 * wave(timeMs), aimRightM: 0.4 * wave(timeMs * 0.7) }),
      (timeMs: number) => ({ heightM: 1 + 0.35 * wave(timeMs) }),
      (timeMs: number) => ({ distanceM: 3.2 + wave(timeMs) }),
    ];
    const motion = still(of(1).at(0), 3200);
    const views = movements.flatMap((moving) => fromAround(motion, [yaws[0]!, 90], { moving }));
    expect(miscounts(id, views, 0)).toEqual([]);
  });

  test('counts nothing under a confidence of 0.6', () => {
    expect([0.55, 0.65].map((score) => countPoses(id, film(of(4), { ...SIDE_ON, score })))).toEqual([0, 4]);
  });

  test('fills the gauge in each rep and empties it between', () => {
    const depths = readings(id, film(of(1), SIDE_ON)).map(({ depth }) => depth);
    expect([depths[0], Math.max(...depths)]).toEqual([0, 1]);
    expect(depths.at(-1)).toBeLessThan(0.4);
  });
});

test('counts a long run of very fast climbers, also at 10 frames a second', () => {
  const views = [15, 10].flatMap((fps) =>
    fromAround(bodies.runningClimbers(12, 330), [60, 90, -90], { fps }),
  );
  expect(miscounts('mountain_climber', views, 12)).toEqual([]);
});

test('a jack does not pay for the waves after it', () => {
  const round = sequence(SETS.jumping_jack.of(1), bodies.IDLE['waving both arms']!);
  expect(miscounts('jumping_jack', fromAround(bodies.repeat(8, round), [0, 45, 90]), 8)).toEqual([]);
});

test('counts very slow and very quick reps', () => {
  const count = (id: 'squat' | 'pushup', periodMs: number) =>
    countPoses(
      id,
      film(padded(swings(id === 'squat' ? bodies.squat : bodies.pushup, 3, periodMs)), { yawDeg: 40 }),
    );
  expect([count('squat', 20_000), count('squat', 800), count('pushup', 9000), count('pushup', 500)]).toEqual([
    3, 3, 3, 3,
  ]);
});

test('does not count the rep that was under way when it began', () => {
  const fromTheBottom = film(SETS.squat.of(3), SIDE_ON).filter(({ timeMs }) => timeMs > 1700);
  expect(countPoses('squat', fromTheBottom)).toBe(2);
});

test('does not count pulses at the bottom of a squat', () => {
  const { squat, through } = bodies;
  const down = through(1000, squat(0), squat(0.7));
  const pulsing = sequence(down, swings(squat, 6, 900, 1, 0.7), through(1000, squat(0.7), squat(0)));
  expect(countPoses('squat', film(padded(pulsing), SIDE_ON))).toBe(1);
});

test('keeps counting when the member steps nearer or further between reps', () => {
  const spot = (forwardM: number) => bodies.posture({ forwardM });
  const squatsAt = (forwardM: number) => swings((extent) => ({ ...bodies.squat(extent), forwardM }), 2, 2000);
  const walk = (fromM: number, toM: number) => padded(bodies.through(2000, spot(fromM), spot(toM)), 300);
  const motion = sequence(squatsAt(0), walk(0, -2), squatsAt(-2), walk(-2, 0), squatsAt(0));
  expect(miscounts('squat', fromAround(padded(motion), [0]), 6)).toEqual([]);
});

test('turning the phone or moving it away starts afresh, and counts nothing itself', () => {
  const top = (filming = {}) => film(still(bodies.HIGH_PLANK, 2000), { ...SIDE_ON, ...filming });
  const smaller = top().map((pose) => ({
    ...pose,
    width: pose.width * 0.7,
    height: pose.height * 0.7,
    points: pose.points.map((value, i) => (i % 3 === 2 ? value : value * 0.7)),
  }));
  for (const changed of [smaller, top({ distanceM: 4.4 })]) {
    expect(lastReading('pushup', splice(top(), changed)).depth).toBeLessThan(0.3);
    const backAgain = splice(top(), changed, top(), film(SETS.pushup.of(2), SIDE_ON));
    expect(lastReading('pushup', backAgain).count).toBe(2);
  }
});

test('a rep shows within 150 ms of the knees passing back through 150°', () => {
  const crossingMs = 600 + 2200 * (1 - Math.acos(1 - (2 * 30) / 113) / (2 * Math.PI));
  const shown = readings('squat', film(SETS.squat.of(1), SIDE_ON)).find(({ count }) => count === 1)!;
  expect(shown.timeMs - crossingMs).toBeLessThan(150);
  expect(shown.timeMs).toBeGreaterThan(600 + 1100);
});

describe('another person', () => {
  const member = film(SETS.squat.of(6), { aimRightM: 0.7 });
  const other = film(swings(bodies.squat, 15, 1000), { aimRightM: -0.7, distanceM: 3.5, seed: 2 });
  const takingOver = (isOthers: (timeMs: number) => boolean, poses = member) =>
    poses.map((pose, frame) => (isOthers(pose.timeMs) ? other[frame]! : pose));

  test('costs no rep by drawing the model away for moments', () => {
    expect(
      countPoses(
        'squat',
        takingOver((timeMs) => timeMs % 1700 > 1350),
      ),
    ).toBe(6);
  });

  test('adds none of their own', () => {
    const resting = film(still(bodies.STANDING, 13_000), { aimRightM: 0.7 });
    expect(
      countPoses(
        'squat',
        takingOver((timeMs) => timeMs % 6000 > 3300, resting),
      ),
    ).toBe(0);
  });

  test('is not mistaken for the member, who is found in a new place after bad frames', () => {
    const guesses = film(still(bodies.STANDING, 800), { aimRightM: -0.7, score: 0.4 });
    const elsewhere = film(SETS.squat.of(2), { aimRightM: -0.7 });
    expect(countPoses('squat', splice(member, guesses, elsewhere))).toBe(8);
  });

  test('does not stop the member from carrying on in a new place', () => {
    const elsewhere = film(padded(SETS.squat.of(2), 3000), { aimRightM: -0.7 });
    expect(countPoses('squat', splice(member, elsewhere))).toBe(8);
  });
});
