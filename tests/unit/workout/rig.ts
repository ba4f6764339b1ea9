import { createWorkout } from '@/stores/workout';
import { sessionProgress, createPhone, PROGRAM_SETTINGS } from '@/tests/support/phone';
import type { CounterReading } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';

const FRAME_MS = 100;
let ids = 0;

/** Lets the writes that are under way finish. The database answers in microtasks. */
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/**
 * A workout on the real training service, fed by a counter that reads what the test tells it. The first
 * mission is 20 squats, 10 push-ups and 32 jumping jacks. Needs fake timers.
 */
export async function rig({
  at = '2026-03-04T12:00:00Z',
  extra = null as ExerciseId | null,
  done = {} as Partial<Record<ExerciseId, number>>,
} = {}) {
  const phone = createPhone(at);
  await phone.training.begin(PROGRAM_SETTINGS);
  for (const [exerciseId, count] of Object.entries(done))
    await phone.training.saveProgress(sessionProgress(exerciseId, count));

  const disk = { failure: null as string | null };
  const unlessFailing = (write) => (value) =>
    disk.failure ? Promise.reject(new Error(disk.failure)) : write(value);
  const training = {
    ...phone.training,
    saveProgress: unlessFailing(phone.training.saveProgress),
    skip: unlessFailing(phone.training.skip),
  };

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
  const open = async () => {
    const { mission } = await phone.today();
    const workout = createWorkout({ mission, extra, training, createCounter, newId: () => `go${++ids}` });
    return { ...workout, close: workout.open() };
  };

  const it = {
    phone,
    disk,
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
    /** Reps in quick succession, faster than they can be saved. */
    rep(times = 1) {
      for (let rep = 0; rep < times; rep++) it.see({ count: reading.count + 1 });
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
