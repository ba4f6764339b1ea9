import fc from 'fast-check';

import { postureChances, POSTURES } from '@/lib/counting/holds/posture';
import { MOVING_IDS } from '@/scripts/accuracy/figures';
import { filmJoints } from '@/scripts/accuracy/recordings';
import { anyBody, anySighting } from '@/scripts/postures/sightings';
import { countPoses } from '@/scripts/replay';
import { film, seededRandom, SETS } from '@/tests/support/bodies';
import { runs } from '@/tests/support/runs';
import { EXERCISE_IDS } from '@/types/exercise';

import { edited, lastReading, readings } from './readings';

const SEEDED = { seed: 20_270_106, numRuns: runs({ quick: 30, all: 200 }) };
const anyId = fc.constantFrom(...EXERCISE_IDS);
const oddNumber = fc.oneof(fc.constantFrom(NaN, Infinity, -Infinity, 0, -1, 1e308), fc.double());
const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);

const anySet = fc
  .record({
    id: fc.constantFrom(...(Object.keys(SETS) as (keyof typeof SETS)[])),
    reps: fc.integer({ min: 1, max: 6 }),
    range: between(0.85, 1),
    yawDeg: between(70, 100),
    heightM: between(0.1, 1.3),
    distanceM: between(2.7, 4.5),
    rollDeg: between(-5, 5),
    fps: fc.integer({ min: 12, max: 30 }),
    seed: fc.nat(1000),
  })
  .map(({ id, reps, range, ...filming }) => ({
    id,
    reps,
    poses: () => film(SETS[id].of(reps, range), filming),
  }));

test('any good set from any fair camera counts exactly', () => {
  fc.assert(
    fc.property(anySet, ({ id, reps, poses }) => lastReading(id, poses()).count === reps),
    SEEDED,
  );
});

test('mirroring, resizing the picture and moving the clock change no count', () => {
  fc.assert(
    fc.property(anySet, between(0.25, 6), fc.nat(), ({ id, poses }, scale, offsetMs) => {
      const changed = poses().map(({ points, width, height, timeMs, brightness }) => ({
        points: points.map((value, i) => [(width - value) * scale, value * scale, value][i % 3]!),
        width: width * scale,
        height: height * scale,
        timeMs: timeMs + offsetMs,
        brightness,
      }));
      expect(lastReading(id, changed).count).toBe(lastReading(id, poses()).count);
    }),
    SEEDED,
  );
});

test('whatever is spoiled in a frame, readings stay in range and the count never falls', () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(54), oddNumber), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(anySet, anyId, damage, ({ poses }, id, blows) => {
      const spoiled = edited(poses(), () => {});
      for (const [frame, at, value] of blows) {
        const pose = spoiled[frame % spoiled.length]!;
        if (at < 51) (pose.points as number[])[at] = value;
        else pose[(['timeMs', 'width', 'height', 'brightness'] as const)[at - 51]!] = value;
      }
      const isShare = (value: number) => value >= 0 && value <= 1;
      return readings(id, spoiled).every(
        ({ count, depth, meanConfidence }, i, all) =>
          Number.isInteger(count) &&
          count >= (all[i - 1]?.count ?? 0) &&
          isShare(depth) &&
          isShare(meanConfidence),
      );
    }),
    SEEDED,
  );
});

test.each(EXERCISE_IDS)('degenerate keypoints count no %s', (id) => {
  const frames = film(SETS.squat.of(6));
  const random = seededRandom(5);
  const fills: ((i: number, frame: number) => number)[] = [
    () => NaN,
    () => 0,
    (i) => (i % 3 === 2 ? 0.9 : NaN),
    (i) => (i % 3 === 2 ? 0.9 : Infinity),
    (i, frame) => (i % 3 === 2 ? 0.9 : 200 + 100 * Math.sin(frame / 4)),
    (i) => (i % 3 === 2 ? 0.9 : 200 + random()),
    // The model's wild guesses, which it does not score highly.
    (i) => (i % 3 === 2 ? 0.55 : 480 * random()),
  ];
  const spoiled = fills.map((fill) =>
    edited(frames, (points, frame) => points.forEach((_, i) => (points[i] = fill(i, frame)))),
  );
  const empty = frames.map((pose) => ({ ...pose, points: [] }));
  expect([...spoiled, empty].map((poses) => countPoses(id, poses))).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);
});

test('no body that keeps still counts a rep, whatever its posture and wherever the phone stands', () => {
  const place = fc.record({
    yawDeg: fc.constantFrom(0, 10, 45, 90, 165, 180),
    heightM: between(0.1, 1.5),
    seed: fc.nat(),
  });
  fc.assert(
    fc.property(place, ({ yawDeg, heightM, seed }) => {
      const poses = filmJoints(Array(330).fill(anyBody().joints), yawDeg, heightM, seed);
      expect(MOVING_IDS.filter((id) => countPoses(id, poses) > 0)).toEqual([]);
    }),
    { ...SEEDED, numRuns: runs({ quick: 100, all: 1000 }) },
  );
});

test('the stored weights fit the postures as they are generated and read today', () => {
  const sightings = Array.from({ length: 2000 }, anySighting);
  const known = sightings.filter(
    ({ posture, body }) => postureChances(body)[POSTURES.indexOf(posture)]! > 0.5,
  );
  expect(known.length / sightings.length).toBeGreaterThan(0.9);
});
