import { readOwner } from '@/lib/db/accounts';
import type { Plan } from '@/lib/services/workout/state';
import { createWorkout } from '@/stores/workout';
import { sessionProgress, createPhone, PROGRAM_SETTINGS } from '@/tests/support/training-rig';
import type { Attempt, CounterReading } from '@/types/counting';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';
import type { Target } from '@/types/records';

const FRAME_MS = 100;
let ids = 0;

/** Lets the writes that are under way finish. The database answers in microtasks. */
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/**
 * A workout on the real training service, fed by a counter that reads what the test tells it. The first
 * mission is 20 squats, 32 jumping jacks and 10 push-ups, unless `first` replaces the squats. Needs fake timers.
 */
export async function rig({
  at = '2026-03-04T12:00:00Z',
  extra = null as ExerciseId | null,
  /** The member's best session and longest set, in every exercise. */
  best = 0,
  longestSet = 0,
  trial = false,
  first = null as Pick<Target, 'exerciseId' | 'target'> | null,
  done = {} as Partial<Record<ExerciseId, number>>,
} = {}) {
  const phone = createPhone(at);
  await phone.training.begin(PROGRAM_SETTINGS);
  if (first) {
    const { mission } = await phone.today();
    const targets = [{ ...first, done: 0 }, ...mission.targets.slice(1)];
    const body = { ...mission, targets, status: 'in_progress' as const };
    await phone.training.mergeRemote(await readOwner(phone.sql), [{ kind: 'mission', body }]);
  }
  for (const [exerciseId, count] of Object.entries(done))
    await phone.training.saveProgress(sessionProgress(exerciseId, count));

  const disk = { failure: null as string | Error | null };
  const unlessFailing = (write) => (value) =>
    disk.failure
      ? Promise.reject(typeof disk.failure === 'string' ? new Error(disk.failure) : disk.failure)
      : write(value);
  const training = {
    ...phone.training,
    saveProgress: unlessFailing(phone.training.saveProgress),
    skip: unlessFailing(phone.training.skip),
  };

  const reportError = jest.fn();
  let reading: CounterReading;
  let timeMs = 0;
  const createCounter = () => {
    const own = (reading = {
      count: 0,
      phase: 'counting',
      depth: 0,
      hint: null,
      attempt: null,
      outOfView: null,
      isInStartPose: true,
      meanConfidence: 0.8,
      trackedJoints: [],
      cueMs: null,
      frameIntervalMs: 60,
    });
    return { push: () => ({ ...own }) };
  };
  const tableOf = (count: number, more = {}) =>
    Object.fromEntries(
      EXERCISE_IDS.flatMap((id) => (count > 0 ? [[id, { count, date: '2026-03-01', ...more }]] : [])),
    );
  const bests = {
    bests: tableOf(best),
    longestSets: tableOf(longestSet, { neededBreak: longestSet < best }),
  };
  const open = async () => {
    const { mission } = await phone.today();
    const plan: Plan = trial
      ? { kind: 'trial' }
      : extra
        ? { kind: 'extra', exerciseId: extra, bests }
        : { kind: 'mission', mission, bests };
    const workout = createWorkout({
      plan,
      training,
      createCounter,
      newId: () => `go${++ids}`,
      elapsedMs: () => phone.now.uptimeMs,
      reportError,
    });
    const stops = [workout.open(), workout.run()];
    // The screen reads the time as it opens.
    await phone.today();
    return { ...workout, close: () => stops.forEach((stop) => stop()) };
  };

  const it = {
    phone,
    disk,
    reportError,
    workout: await open(),
    state: () => it.workout.store.getState(),
    reopen: async () => void (it.workout = await open()),
    /** Delivers frames that read like this. */
    see(change: Partial<CounterReading> = {}, frames = 1) {
      Object.assign(reading, change);
      for (let frame = 0; frame < frames; frame++) {
        it.workout.onPose({
          timeMs: (timeMs += FRAME_MS),
          width: 480,
          height: 640,
          points: [],
          brightness: 0.5,
        });
      }
    },
    /** Lets time pass with the camera running, and every frame reading like this. */
    async watch(ms: number, change: Partial<CounterReading> = {}) {
      for (let passedMs = 0; passedMs < ms; passedMs += FRAME_MS) {
        it.see(change);
        await settle(FRAME_MS);
      }
    },
    /** One rep, counted or not. */
    attempt(attempt: Partial<Attempt>) {
      const whole = { isCounted: true, depth: 2, durationMs: 2000, hint: null, ...attempt };
      const own = reading;
      it.see({ count: own.count + Number(whole.isCounted), attempt: whole });
      own.attempt = null;
    },
    /** Reps in quick succession, faster than they can be saved. */
    rep(times = 1) {
      for (let rep = 0; rep < times; rep++) it.attempt({});
    },
    saved: async () =>
      (await phone.today()).mission.targets.map(({ exerciseId, done }) => `${exerciseId} ${done}`),
    sessions: async () =>
      (
        await phone.sql.getAllAsync<{ body: string }>(
          "SELECT body FROM records WHERE kind = 'session' ORDER BY rowid",
          [],
        )
      ).map(({ body }) => JSON.parse(body)),
  };
  return it;
}
