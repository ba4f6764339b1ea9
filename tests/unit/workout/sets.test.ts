import fc from 'fast-check';

import { messageFor } from '@/components/workout/coach/message';
import { SET_GAP_MS, SLOWEST_REP_MS, TARGET_MET_MS } from '@/lib/services/workout/timing';
import { film, FOREARM_PLANK, IDLE, sequence, STANDING, still, wallSit } from '@/tests/support/bodies';

import { lastReading } from '../counting/readings';
import { rig, settle } from './rig';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const ALL_BUT_ONE = { squat: 19, pushup: 10, jumping_jack: 32 };
const STOPPED_MS = SET_GAP_MS.reps + 500;

describe('a break after a rep', () => {
  test('is a rest with a clock, in which help is only offered, after 30 s', async () => {
    const { rep, watch, state } = await rig();
    rep(4);
    await watch(4000);
    expect(state().restedSec).toBeNull();
    await watch(25_000, { hint: 'face_camera', isInStartPose: false });
    expect(state()).toMatchObject({ restedSec: 29, offersHelp: false });
    await watch(1000);
    expect(state()).toMatchObject({ restedSec: 30, offersHelp: true, help: null });
    expect(messageFor(state())).toEqual({ tone: 'quiet', title: 'Rest 0:30', detail: '16 to go' });
    rep();
    expect(messageFor(state())).toBeNull();
    expect(state()).toMatchObject({ restedSec: null, offersHelp: false });
  });

  test('has a hint for a failed attempt, and none for shaking the arms out', async () => {
    const { rep, attempt, watch, state, workout } = await rig({ extra: 'pushup' });
    rep(5);
    attempt({ isCounted: false, hint: 'start_pose' });
    await watch(STOPPED_MS, { hint: 'start_pose' });
    expect(state().hint).toBeNull();
    attempt({ isCounted: false, hint: 'go_lower' });
    await watch(500, { hint: 'go_lower' });
    expect(state().hint).toBe('go_lower');
    expect(workout.report().attempts.filter(({ isCounted }) => !isCounted)).toMatchObject([
      { hint: 'go_lower' },
    ]);
  });

  test('in a hold has a hint for a pose that is nearly right, and none for lying down', async () => {
    const { rep, watch, state } = await rig({ extra: 'plank' });
    rep(10);
    await watch(25_000, { hint: 'hips_up', depth: 0.8 });
    expect(state()).toMatchObject({ restedSec: 25, hint: null, help: null });
    await watch(500, { hint: 'hips_in_line', depth: 0.8 });
    expect(state()).toMatchObject({ hint: 'hips_in_line', help: null });
  });

  test.each([
    ['standing after a wall sit', 'wall_sit', wallSit(1), STANDING],
    ['on all fours after a plank', 'plank', FOREARM_PLANK, IDLE['all fours'].at(0)],
  ] as const)('has no hint for someone who is %s', async (_, extra, hold, rest) => {
    const { hint, depth } = lastReading(
      extra,
      film(sequence(still(hold, 3000), still(rest, 3000)), { yawDeg: 90 }),
    );
    const { rep, watch, state } = await rig({ extra });
    rep(3);
    await watch(25_000, { hint, depth });
    expect([hint === null, state()]).toMatchObject([false, { restedSec: 25, hint: null, help: null }]);
  });
});

test('the sets are the reps between rests, and the longest is saved', async () => {
  const set = fc.record({
    reps: fc.integer({ min: 1, max: 8 }),
    paceMs: fc.integer({ min: 300, max: 4500 }),
    restMs: fc.integer({ min: SET_GAP_MS.reps, max: 20_000 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(set, { minLength: 1, maxLength: 4 }), async (sets) => {
      const { rep, watch, workout, sessions } = await rig({ extra: 'squat' });
      for (const { reps, paceMs, restMs } of sets) {
        for (let done = 0; done < reps; done++) await (rep(), watch(paceMs));
        await watch(restMs);
      }
      const counts = sets.map(({ reps }) => reps);
      expect(workout.report().sets).toEqual(counts);
      expect(await sessions()).toMatchObject([{ longestSet: Math.max(...counts) }]);
      workout.close();
    }),
    { seed: 1, numRuns: 12 },
  );
});

describe('past the target', () => {
  test('the apps unlock at once, counting goes on, and the workout ends when the member stops', async () => {
    const { rep, watch, state, phone, sessions } = await rig({ done: ALL_BUT_ONE });
    await watch(1900);
    rep();
    await settle();
    const { unlocked, mission } = await phone.today();
    expect(unlocked).toBe(true);
    for (let extra = 0; extra < 4; extra++) await watch(2900).then(() => rep());
    expect(state()).toMatchObject({ count: 24, stage: 'met', outcome: null });
    await watch(STOPPED_MS);
    expect(state().outcome).toBe('completed');
    expect((await sessions()).at(-1)).toMatchObject({ count: 5, durationSec: 19, surplusSec: 17 });
    expect((await phone.today()).mission).toEqual(mission);
  });

  test('a slow last rep is waited for, but not a member who stays down', async () => {
    const { rep, watch, state } = await rig({ done: { squat: 19 } });
    rep();
    await watch(4000);
    await watch(5000, { depth: 0.8 });
    rep();
    expect(state()).toMatchObject({ exerciseId: 'squat', count: 21 });
    await watch(SLOWEST_REP_MS + 500);
    expect(state()).toMatchObject({ exerciseId: 'jumping_jack', stage: 'rest' });
  });

  test('a hold goes on until it is dropped', async () => {
    const { rep, watch, state } = await rig({ first: { exerciseId: 'plank', target: 5 } });
    for (let second = 0; second < 15; second++) await (rep(), watch(1000, { depth: 1 }));
    expect(state()).toMatchObject({ exerciseId: 'plank', count: 15 });
    await watch(SET_GAP_MS.hold);
    expect(state().stage).toBe('rest');
  });

  test('breathing ends', async () => {
    const { rep, watch, state } = await rig({ first: { exerciseId: 'breathing', target: 2 } });
    rep(2);
    await watch(TARGET_MET_MS);
    expect(state().stage).toBe('rest');
  });

  test('a tap moves on without the wait', async () => {
    const { rep, state, workout } = await rig({ done: { squat: 19 } });
    rep();
    workout.stop();
    expect(state()).toMatchObject({ exerciseId: 'jumping_jack', stage: 'rest' });
  });
});

describe('a best in a mission', () => {
  test('is shown for a moment, and not for meeting a target that has risen', async () => {
    const { rep, watch, state } = await rig({ best: 18, longestSet: 18 });
    rep(20);
    expect(state().newBests).toEqual([]);
    rep();
    expect(messageFor(state())).toMatchObject({ title: 'New best', detail: 'It was 18' });
    await watch(4500);
    expect(messageFor(state())).toMatchObject({ title: 'Done' });
  });

  test('can be a longer set, short of the target', async () => {
    const { rep, state } = await rig({ best: 20, longestSet: 8 });
    rep(9);
    expect(messageFor(state())).toMatchObject({ title: 'Longest set yet', detail: 'It was 8' });
  });
});

test('the breathing cue goes on through missed breaths and an absence, with no rest clock', async () => {
  const { rep, watch, state } = await rig({ extra: 'breathing' });
  rep();
  await watch(25_000, { cueMs: 0, hint: 'follow_cue' });
  expect(state()).toMatchObject({ stage: 'counting', breath: 'in', restedSec: null });
  await watch(5000, { cueMs: 5000, phase: 'away', hint: 'step_in' });
  expect(state()).toMatchObject({ stage: 'counting', breath: 'out', restedSec: null });
});
