import fc from 'fast-check';

import { StorageFull } from '@/lib/db/database';
import { STALL_MS } from '@/lib/services/workout/timing';
import { forgetReports, useMissionReports } from '@/stores/mission-reports';
import { DAY_MS, sessionProgress } from '@/tests/support/training-rig';

import { rig, settle } from './rig';

beforeEach(() => jest.useFakeTimers());
beforeEach(forgetReports);
afterEach(() => jest.clearAllTimers());

const ALL_BUT_ONE = { squat: 19, pushup: 10, jumping_jack: 32 };

describe('a mission', () => {
  test('shows each rep at once, and saves it', async () => {
    const { rep, state, saved } = await rig();
    rep(3);
    expect(state()).toMatchObject({ exerciseId: 'squat', count: 3, target: 20, stage: 'counting' });
    await settle();
    expect(state().count).toBe(3);
    expect(await saved()).toEqual(['squat 3', 'jumping_jack 0', 'pushup 0']);
  });

  test('starts each exercise from its own saved progress, and moves on by itself', async () => {
    const { rep, state } = await rig({ done: { squat: 18, jumping_jack: 4 } });
    expect(state().count).toBe(18);
    rep(2);
    expect(state()).toMatchObject({ exerciseId: 'squat', stage: 'met', count: 20 });
    await settle(STALL_MS);
    expect(state()).toMatchObject({ exerciseId: 'jumping_jack', stage: 'rest', count: 4, target: 32 });
  });

  test('keeps the demonstration up for four seconds for someone already in position', async () => {
    const { watch, state } = await rig();
    await watch(3500);
    expect(state().stage).toBe('setup');
    await watch(1000);
    expect(state().stage).toBe('counting');
  });

  test('keeps the demonstration up until the start pose', async () => {
    const { watch, state } = await rig();
    await watch(20_000, { phase: 'waiting', hint: 'start_pose' });
    expect(state()).toMatchObject({ stage: 'setup', hint: 'start_pose' });
  });

  test('completes with the last rep, and keeps surplus reps out of the target', async () => {
    const { rep, state, phone, sessions } = await rig({ done: ALL_BUT_ONE });
    rep(2);
    await settle();
    expect(await phone.today()).toMatchObject({ unlocked: true });
    expect(state()).toMatchObject({ count: 21, isWon: true, outcome: null });
    await settle(STALL_MS);
    expect(state().outcome).toBe('completed');
    expect(await sessions()).toContainEqual(expect.objectContaining({ exerciseId: 'squat', count: 2 }));
  });

  test('moves a skipped exercise to the end, with its progress', async () => {
    const { rep, state, saved, workout } = await rig();
    rep(5);
    workout.skip();
    expect(state()).toMatchObject({ exerciseId: 'jumping_jack', stage: 'setup', count: 0 });
    workout.skip();
    await settle();
    expect(await saved()).toEqual(['pushup 0', 'squat 5', 'jumping_jack 0']);
    workout.skip();
    expect(state()).toMatchObject({ exerciseId: 'squat', count: 5 });
  });

  test('cannot skip the only exercise left', async () => {
    const { state, workout } = await rig({ done: ALL_BUT_ONE });
    workout.skip();
    await settle(STALL_MS);
    expect(state()).toMatchObject({ exerciseId: 'squat', outcome: null });
  });

  test('closes when there is nothing left to do, or the joker is spent', async () => {
    expect((await rig({ done: { ...ALL_BUT_ONE, squat: 20 } })).state().outcome).toBe('left');
    const { phone, state } = await rig();
    await phone.training.spendJoker();
    expect(state().outcome).toBe('left');
  });

  test('follows progress that arrives from elsewhere', async () => {
    const { phone, rep, state } = await rig();
    rep(2);
    await phone.training.saveProgress(sessionProgress('squat', 7));
    await settle();
    expect(state().count).toBe(9);
  });
});

test('within a set, frames and passing time change nothing that React sees', async () => {
  const { watch, rep, workout } = await rig();
  rep();
  await settle();
  const [onChange, onFrame] = [jest.fn(), jest.fn()];
  workout.store.subscribe(onChange);
  workout.onFrame(onFrame);
  for (let frame = 0; frame < 40; frame++) {
    await watch(100, {
      depth: frame / 100,
      frameIntervalMs: frame % 20 < 15 ? 60 : 0,
      meanConfidence: 0.7 + frame / 1000,
      isInStartPose: frame % 9 < 4,
      outOfView: frame % 2 ? 'feet' : null,
    });
  }
  expect(onFrame).toHaveBeenCalledTimes(40);
  expect(workout.frameIntervalMs.getState()).toBe(0);
  expect(onChange).not.toHaveBeenCalled();
});

test('a session records its unpaused time in frame, and its confidence', async () => {
  const { see, rep, workout, sessions } = await rig();
  see({}, 50);
  rep();
  workout.pause();
  see({}, 10);
  workout.resume();
  see({ phase: 'away' }, 600);
  see({ phase: 'counting', meanConfidence: 0.71 }, 30);
  workout.close();
  await settle();
  expect(await sessions()).toMatchObject([{ count: 1, durationSec: 8, avgConfidence: 0.71 }]);
});

test('a rep is saved in one transaction of a few statements', async () => {
  const { rep, phone } = await rig({ done: { squat: 3 } });
  const methods = ['execAsync', 'runAsync', 'getFirstAsync', 'getAllAsync'] as const;
  const [controls, ...others] = methods.map((method) => jest.spyOn(phone.sql, method).mock);
  rep();
  await settle();
  expect(controls!.calls).toEqual([['BEGIN'], ['COMMIT']]);
  expect(others.flatMap(({ calls }) => calls).length).toBeLessThanOrEqual(3);
});

test('an exercise that was only looked at leaves no session', async () => {
  const { see, workout, sessions } = await rig();
  see({}, 100);
  workout.close();
  await settle();
  expect(await sessions()).toEqual([]);
});

test('a camera failure loses no reps', async () => {
  const { rep, state, workout, saved } = await rig();
  rep(4);
  workout.onFailure({ source: 'camera', cause: 'In use' });
  expect(state()).toMatchObject({ count: 4, failure: { cause: 'In use' } });
  workout.restartCamera();
  rep();
  await settle();
  expect(await saved()).toContain('squat 5');
});

describe('a failed save', () => {
  test('says what to do while counting goes on, and is reported and retried', async () => {
    const { disk, rep, state, saved, reportError } = await rig();
    disk.failure = 'Error finalizing statement';
    rep(3);
    await settle(6000);
    expect(state()).toMatchObject({
      count: 3,
      saveError: 'The app keeps trying, so leave it open.',
    });
    expect(reportError.mock.calls).toEqual([[new Error('Error finalizing statement')]]);
    disk.failure = null;
    await settle(3000);
    expect(state()).toMatchObject({ count: 3, saveError: null });
    expect(await saved()).toContain('squat 3');
  });

  test('asks for storage only when that is full', async () => {
    const { disk, rep, state, reportError } = await rig();
    disk.failure = new StorageFull(null);
    rep();
    await settle();
    expect(state().saveError).toMatch(/^Free up some storage/);
    expect(reportError).not.toHaveBeenCalled();
  });

  test('keeps the rep strips for a member who leaves before it succeeds', async () => {
    const { disk, rep, state, workout } = await rig({ done: ALL_BUT_ONE });
    disk.failure = 'Locked.';
    rep();
    await settle(STALL_MS);
    expect(state().stage).toBe('saving');
    workout.leave();
    expect(useMissionReports.getState()).toMatchObject({
      date: '2026-03-04',
      reports: [{ exerciseId: 'squat', attempts: [{ isCounted: true }] }],
    });
  });

  test('holds back the completion until it succeeds', async () => {
    const { disk, rep, state, workout } = await rig({ done: ALL_BUT_ONE });
    disk.failure = 'The disk is full.';
    rep();
    await settle(10_000);
    expect(state()).toMatchObject({ stage: 'saving', outcome: null });
    disk.failure = null;
    workout.retrySave();
    await settle();
    expect(state().outcome).toBe('completed');
  });

  test('is still retried after the screen has gone', async () => {
    const { disk, rep, workout, saved } = await rig();
    disk.failure = 'The disk is full.';
    rep(2);
    workout.close();
    await settle(5000);
    disk.failure = null;
    await settle(3000);
    expect(await saved()).toContain('squat 2');
  });
});

describe('at midnight', () => {
  const at = '2026-03-04T23:59:00Z';

  test('later reps feed the new mission', async () => {
    const { phone, rep, state, saved } = await rig({ at });
    rep(12);
    await settle();
    phone.pass(120_000);
    rep(2);
    await settle();
    expect(state()).toMatchObject({ exerciseId: 'squat', count: 2, newDay: true });
    expect(await saved()).toEqual(['squat 2', 'breathing 0', 'pushup 0']);
  });

  test('an exercise that the new mission lacks gives way to its first', async () => {
    const { phone, rep, state } = await rig({ at, done: { squat: 20 } });
    rep(5);
    await settle();
    phone.pass(120_000);
    await phone.today();
    expect(state()).toMatchObject({ exerciseId: 'squat', stage: 'setup', count: 0, newDay: true });
  });

  test('a mission finished just before it still ends on Mission complete', async () => {
    const { phone, rep, state } = await rig({ at, done: ALL_BUT_ONE });
    rep();
    await settle(500);
    phone.pass(120_000);
    await phone.today();
    expect(state()).toMatchObject({ stage: 'met', count: 20, newDay: false });
    await settle(STALL_MS);
    expect(state().outcome).toBe('completed');
  });
});

describe('saves that succeed only after midnight', () => {
  async function failingAt2331(done) {
    const it = await rig({ at: '2026-03-04T23:31:00Z', done });
    it.disk.failure = 'Locked.';
    return {
      ...it,
      async passMidnight() {
        await settle(STALL_MS);
        it.phone.pass(40 * 60_000);
        await it.phone.today();
      },
      mend: () => ((it.disk.failure = null), settle(3000)),
      filed: async () =>
        (await it.sessions()).map(({ date, exerciseId, count }) => `${date} ${exerciseId} ${count}`),
    };
  }

  test('complete the day on which the mission was finished', async () => {
    const { rep, state, phone, passMidnight, mend, filed } = await failingAt2331({
      ...ALL_BUT_ONE,
      pushup: 8,
    });
    rep();
    await settle(STALL_MS);
    rep(3);
    await passMidnight();
    expect(state()).toMatchObject({ stage: 'saving', exerciseId: 'pushup', count: 11, newDay: false });
    await mend();
    expect(state().outcome).toBe('completed');
    expect(await phone.today()).toMatchObject({
      mission: { date: '2026-03-05', status: 'pending' },
      progress: { currentStreak: 1 },
    });
    expect((await filed()).slice(-2)).toEqual(['2026-03-04 squat 1', '2026-03-04 pushup 3']);
  });

  test('file each rep under the day on which it was counted', async () => {
    const { rep, state, passMidnight, mend, filed } = await failingAt2331({});
    rep(12);
    await passMidnight();
    rep(2);
    expect(state()).toMatchObject({ count: 2, newDay: true });
    await mend();
    expect(state().count).toBe(2);
    expect(await filed()).toEqual(['2026-03-04 squat 12', '2026-03-05 squat 2']);
  });
});

test('a best that is set across midnight is kept whole', async () => {
  const { rep, phone, state } = await rig({ at: '2026-03-04T23:59:00Z', extra: 'squat', best: 4 });
  rep(3);
  await settle();
  phone.pass(120_000);
  rep(3);
  await settle();
  expect(state().newBests).toMatchObject([{ count: 6, previous: 4 }]);
  expect((await phone.today()).assumedStats.bests.squat!.count).toBe(6);
});

test.each([
  ['a mission', null, ['pushup 1']],
  ['an extra session', 'pushup', ['pushup 0']],
] as const)('%s paused on Monday and resumed on Thursday counts no rep twice', async (_, extra, progress) => {
  const it = await rig({ at: '2026-03-02T12:00:00Z', extra, done: { squat: 20, jumping_jack: 32 } });
  it.rep(9);
  it.workout.pause();
  await settle();
  it.phone.pass(3 * DAY_MS);
  await it.phone.today();
  it.workout.resume();
  it.rep();
  await settle();
  expect(await it.saved()).toEqual(expect.arrayContaining(progress));
  expect(it.state()).toMatchObject({ exerciseId: 'pushup', count: extra ? 10 : 1 });
  const pushups = (await it.sessions()).filter(({ exerciseId }) => exerciseId === 'pushup');
  expect(pushups.map(({ date, count }) => `${date} ${count}`)).toEqual(['2026-03-02 9', '2026-03-05 1']);
});

describe('during the last "Done"', () => {
  test.each([
    ['leaving', (workout) => workout.leave()],
    ['going to the background', (workout) => workout.pause()],
    ['losing the camera', (workout) => workout.onFailure({ source: 'camera', cause: 'In use' })],
  ])('%s leads to Mission complete', async (_, act) => {
    const { rep, state, workout } = await rig({ done: ALL_BUT_ONE });
    rep();
    await settle(500);
    act(workout);
    expect(state().outcome).toBe('completed');
  });

  test('of an earlier exercise, leaving just leaves', async () => {
    const { rep, state, workout } = await rig({ done: { squat: 19 } });
    rep();
    await settle(500);
    workout.leave();
    expect(state().outcome).toBe('left');
  });
});

test('a completed mission leaves each attempt for its summary', async () => {
  const { attempt, rep } = await rig({ done: { squat: 19, jumping_jack: 32, pushup: 9 } });
  attempt({ isCounted: false, depth: 0.6, hint: 'go_lower' });
  rep();
  await settle(STALL_MS);
  rep();
  await settle(STALL_MS);
  expect(useMissionReports.getState()).toMatchObject({
    date: '2026-03-04',
    reports: [
      { exerciseId: 'squat', attempts: [{ hint: 'go_lower' }, { isCounted: true }] },
      { exerciseId: 'pushup', attempts: [{ isCounted: true }] },
    ],
  });
});

describe('the trial', () => {
  test('ends after three squats, and saves and pays nothing', async () => {
    const { rep, state, saved, sessions } = await rig({ trial: true });
    rep(4);
    expect(state()).toMatchObject({ exerciseId: 'squat', count: 3, target: 3, stage: 'met' });
    await settle(STALL_MS);
    expect(state().outcome).toBe('finished');
    expect([await saved(), await sessions()]).toEqual([['squat 0', 'jumping_jack 0', 'pushup 0'], []]);
  });

  test('can be given up', async () => {
    const { rep, state, workout } = await rig({ trial: true });
    rep(2);
    workout.leave();
    expect(state().outcome).toBe('left');
  });
});

test('an extra session has no target and never feeds the mission', async () => {
  const { rep, state, workout, saved, sessions } = await rig({ extra: 'squat', done: { squat: 3 } });
  rep(25);
  await settle(STALL_MS);
  expect(state()).toMatchObject({ count: 25, target: null, stage: 'counting' });
  workout.leave();
  await settle();
  expect(state().outcome).toBe('finished');
  expect(await saved()).toContain('squat 3');
  expect(await sessions()).toContainEqual(expect.objectContaining({ count: 25, missionId: null }));
});

test('a finished extra session can be taken up again, as the same session', async () => {
  const { rep, state, workout, sessions } = await rig({ extra: 'squat' });
  rep(4);
  workout.leave();
  workout.resume();
  rep(3);
  await settle();
  expect(state()).toMatchObject({ count: 7, outcome: null });
  expect(workout.report().sets).toEqual([4, 3]);
  expect(await sessions()).toMatchObject([{ count: 7, longestSet: 4 }]);
});

test('every rep is saved exactly once, whatever interrupts it', async () => {
  const steps = fc.array(
    fc.constantFrom('rep', 'rep', 'rep', 'skip', 'pause', 'fail', 'mend', 'wait', 'reopen'),
    {
      maxLength: 40,
      size: 'max',
    },
  );
  await fc.assert(
    fc.asyncProperty(steps, async (steps) => {
      const it = await rig({ done: { squat: 16 } });
      const reps = { squat: 16, pushup: 0, jumping_jack: 0 };
      for (const step of [...steps, 'mend', 'wait']) {
        if (step === 'rep') {
          reps[it.state().exerciseId]++;
          it.rep();
        } else if (step === 'skip') it.workout.skip();
        else if (step === 'pause') [it.workout.pause, it.workout.resume].forEach((act) => act());
        else if (step === 'fail' || step === 'mend') it.disk.failure = step === 'fail' ? 'Full.' : null;
        else if (step === 'wait') await settle(3000);
        else await (it.workout.close(), it.reopen());
      }
      const { mission } = await it.phone.today();
      for (const { exerciseId, done, target } of mission.targets)
        expect(done).toBe(Math.min(target, reps[exerciseId]));
      expect(it.state().targets).toEqual(mission.targets);
      const total = (await it.sessions()).reduce((sum, { count }) => sum + count, 0);
      expect(total).toBe(reps.squat + reps.pushup + reps.jumping_jack);
      it.workout.close();
    }),
    { seed: 1, numRuns: 40 },
  );
});
