import { CUE_MS, cueLevel } from '@/lib/counting';
import { JOINT } from '@/lib/pose/joints';
import { countPoses } from '@/scripts/replay';
import {
  breaths,
  emptyRoom,
  film,
  posture,
  repeat,
  SEATED,
  sequence,
  SHOULDERS_M,
  splice,
  still,
  through,
  type Motion,
} from '@/tests/support/bodies';

import { edited, hintsOf, readings } from './readings';

/** Each joint jitters by 0.5% of the shoulders' width. */
const seated = (motion: Motion, filming = {}) =>
  film(motion, { distanceM: 1.6, heightM: 0.9, jitterM: 0.005 * SHOULDERS_M, ...filming });

test('the cue rises for four seconds and falls for six', () => {
  expect([0, 2000, 4000, 7000, CUE_MS, CUE_MS + 4000].map((ms) => Number(cueLevel(ms).toFixed(3)))).toEqual([
    0, 0.5, 1, 0.5, 0, 1,
  ]);
});

test.each([0, 500, 1000])(
  'a rise of 2.5%% of shoulder width counts every time, %i ms behind the cue',
  (lagMs) => {
    const counts = [0, 20, -25].map((yawDeg) =>
      countPoses('breathing', seated(breaths(20, 0.025, lagMs), { yawDeg, seed: lagMs + yawDeg + 30 })),
    );
    expect(counts).toEqual([20, 20, 20]);
  },
);

test.each([
  [2000, 2000],
  [1500, 1500],
  [2000, 6000],
  [4000, 1500],
  [3000, 4000],
])('shoulders that lift in %i ms, wait for the cue and drop in %i ms count', (liftMs, dropMs) => {
  const full = posture({ shrugM: 0.03 * SHOULDERS_M }, SEATED);
  const breath = sequence(
    through(liftMs, SEATED, full),
    still(full, 4000 - liftMs),
    through(dropMs, full, SEATED),
    still(SEATED, 6000 - dropMs),
  );
  const counts = [0, 500, 1000].map((lagMs) =>
    countPoses('breathing', seated(sequence(still(SEATED, lagMs), repeat(12, breath), still(SEATED, 400)))),
  );
  expect(counts).toEqual([12, 12, 12]);
});

test('deep breaths count while the member slowly slumps', () => {
  const motion = breaths(6, 0.08);
  const slumping = {
    ...motion,
    at: (ms: number) => ({ ...motion.at(ms), shrugM: motion.at(ms).shrugM - ms / 2e6 }),
  };
  expect(countPoses('breathing', seated(slumping))).toBe(6);
});

test('sitting still or breathing quietly counts nothing, and asks for the shoulders', () => {
  expect(countPoses('breathing', seated(still(SEATED, 300_000)))).toBe(0);
  expect(countPoses('breathing', seated(breaths(10, 0.007)))).toBe(0);
  expect(hintsOf('breathing', seated(still(SEATED, 12_000)))).toEqual(['lift_shoulders']);
});

test.each([
  ['against it', 5000, 10_000],
  ['three seconds late', 3000, 10_000],
  ['three seconds early', -3000, 10_000],
  ['every three seconds', 0, 3000],
  ['every five seconds', 0, 5000],
  ['every six seconds', 0, 6000],
  ['every twenty seconds', 0, 20_000],
])('breathing off the cue, %s, counts nothing', (_, lagMs, cycleMs) => {
  const poses = seated({ ...breaths(1, 0.05, lagMs, cycleMs), durationMs: 60_400 });
  expect(countPoses('breathing', poses)).toBe(0);
  expect(hintsOf('breathing', poses)).toContain('follow_cue');
});

test('a phone tipped in time with the cue counts nothing', () => {
  const poses = seated(still(SEATED, 30_400), { moving: (ms: number) => ({ aimUpM: -0.04 * cueLevel(ms) }) });
  expect([countPoses('breathing', poses), hintsOf('breathing', poses)[0]]).toEqual([0, 'steady_phone']);
});

test('a first frame that places the shoulders low does not fill the gauge', () => {
  const poses = edited(seated(still(SEATED, 4000)), (points, frame) => {
    if (frame === 0)
      for (const joint of [JOINT.leftShoulder, JOINT.rightShoulder]) points[joint * 3 + 1]! += 8;
  });
  expect(Math.max(...readings('breathing', poses).map(({ depth }) => depth))).toBeLessThan(0.5);
});

test('the cue starts when the member is in place', () => {
  const all = readings('breathing', splice(emptyRoom(2000), seated(breaths(1, 0.04))));
  const at = (timeMs: number) => all.find((reading) => reading.timeMs >= timeMs)!;
  expect(at(1000).cueMs).toBeNull();
  expect(at(6060).cueMs).toBeCloseTo(4000, -2);
  expect(at(6060).depth).toBeGreaterThan(0.9);
  expect(all.at(-1)!.count).toBe(1);
});

test.each([
  ['two missed breaths', seated(still(SEATED, 50_400)), 2],
  ['time out of the room', emptyRoom(50_400), 0],
])('the cue keeps its time through %s, and breaths count again', (_, lapse, refusals) => {
  const poses = seated(breaths(5, 0.04)).map((pose, frame) =>
    pose.timeMs > 10_200 && pose.timeMs < 29_000 ? lapse[frame]! : pose,
  );
  const all = readings('breathing', poses);
  const isOnTime = ({ cueMs, timeMs }: (typeof all)[0]) =>
    cueMs !== null && Math.abs(cueLevel(cueMs) - cueLevel(timeMs)) < 0.001;
  expect(all.every(isOnTime)).toBe(true);
  expect(all.filter(({ attempt }) => attempt && !attempt.isCounted)).toHaveLength(refusals);
  expect(all.at(-1)!.count).toBe(3);
});
