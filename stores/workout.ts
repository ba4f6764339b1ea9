import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { CUE_MS, INHALE_MS } from '@/lib/counting';
import { isMet } from '@/lib/rules/program';
import type { CameraFailure } from '@/lib/services/camera/camera';
import type { Counter, CounterReading, Hint } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';
import type { Pose } from '@/types/pose';
import type { Mission, Target } from '@/types/records';

import { trackSession } from '@/lib/services/workout/session-tracker';
import { createSaves, type WorkoutTraining } from '@/lib/services/workout/save-queue';

/** How long the demonstration stays up for someone who is already in position. Reps count meanwhile. */
const MIN_SETUP_SEC = 4;
/** How long a met target is shown before the next exercise. */
export const TARGET_MET_MS = 2000;

/** What the screen shows. It changes with a rep or a hint, never with a mere frame. */
export interface WorkoutDisplay {
  exerciseId: ExerciseId;
  stage: 'setup' | 'counting' | 'met';
  count: number;
  /** Null in an extra session. */
  target: number | null;
  /** The mission's targets, saved or not. Empty in an extra session. */
  targets: Target[];
  hint: Hint | null;
  phase: CounterReading['phase'];
  breath: 'in' | 'out' | null;
  paused: boolean;
  frameIntervalMs: number;
  /** The camera's picture, from its first frame on. */
  picture: { width: number; height: number } | null;
  failure: CameraFailure | null;
  saveError: string | null;
  /** Midnight has passed since this exercise began. */
  newDay: boolean;
  /** `closed`: the mission was settled some other way. `finished`: the member ended an extra session. */
  outcome: 'completed' | 'closed' | 'finished' | null;
}

export interface WorkoutOptions {
  mission: Mission;
  /** Makes it an extra session of this exercise. */
  extra: ExerciseId | null;
  training: WorkoutTraining;
  createCounter: (exerciseId: ExerciseId) => Counter;
  newId: () => string;
}

type FrameListener = (pose: Pose, reading: CounterReading) => void;

const fresh = (exerciseId: ExerciseId) =>
  ({ exerciseId, stage: 'setup', phase: 'waiting', hint: null, breath: null, frameIntervalMs: 0 }) as const;

/** One visit to the Workout screen: turns poses into saved reps, and moves from exercise to exercise. */
export function createWorkout({ mission, extra, training, createCounter, newId }: WorkoutOptions) {
  const saves = createSaves(training, mission, () => update());
  const frameListeners = new Set<FrameListener>();
  const newSession = (exerciseId: ExerciseId) =>
    trackSession({ id: newId(), exerciseId, forMission: !extra }, createCounter(exerciseId));

  const first = mission.targets.find((target) => !isMet(target));
  let session = newSession(extra ?? (first ?? mission.targets[0]!).exerciseId);
  let date = mission.date;
  let metTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<WorkoutDisplay>(() => ({
    ...fresh(session.totals.exerciseId),
    ...progress([]),
    paused: false,
    picture: null,
    failure: null,
    newDay: false,
    outcome: !extra && (!first || mission.status === 'joker') ? 'closed' : null,
  }));

  function progress(shown: Target[]) {
    const { targets, error: saveError } = saves.read();
    if (extra) return { count: session.totals.count, target: null, targets: shown, saveError };
    const current = targets.find(({ exerciseId }) => exerciseId === session.totals.exerciseId);
    const same = targets.every((target, index) => shallow(target, shown[index]));
    return {
      count: current?.done ?? 0,
      target: current?.target ?? 0,
      targets: same ? shown : targets,
      saveError,
    };
  }

  function set(change: Partial<WorkoutDisplay>) {
    const next = { ...store.getState(), ...change };
    if (!shallow(store.getState(), next)) store.setState(next);
  }

  function save() {
    if (session.totals.count > 0) saves.log({ ...session.totals });
  }

  function switchTo(exerciseId: ExerciseId) {
    save();
    session = newSession(exerciseId);
    return fresh(exerciseId);
  }

  /** Applies a change together with whatever follows from the mission as it now stands. */
  function update(change: Partial<WorkoutDisplay> = {}) {
    const state = { ...store.getState(), ...change };
    const saved = saves.read();
    if (!extra && !state.outcome) {
      const open = saved.targets.filter((target) => !isMet(target));
      const isOpen = open.some(({ exerciseId }) => exerciseId === state.exerciseId);
      if (saved.date !== date) {
        date = saved.date;
        stopMetTimer();
        state.newDay = true;
        if (open[0] && (!isOpen || state.stage === 'met')) Object.assign(state, switchTo(open[0].exerciseId));
      } else if (saved.status === 'joker') {
        state.outcome = 'closed';
      } else if (!isOpen && state.stage !== 'met') {
        Object.assign(state, { stage: 'met', phase: 'counting', hint: null, breath: null });
        metTimer = setTimeout(() => {
          stopMetTimer();
          update();
        }, TARGET_MET_MS);
      } else if (state.stage === 'met' && metTimer === undefined) {
        if (open[0]) Object.assign(state, switchTo(open[0].exerciseId), { newDay: false });
        else if (saved.status === 'completed') state.outcome = 'completed';
      }
    }
    set({ ...state, ...progress(state.targets) });
  }

  function stopMetTimer() {
    clearTimeout(metTimer);
    metTimer = undefined;
  }

  function halt(change: Partial<WorkoutDisplay>) {
    session.interrupt();
    save();
    set({ hint: null, breath: null, ...change });
  }

  function onPose(pose: Pose) {
    const { paused, failure, outcome, stage, picture } = store.getState();
    if (paused || failure || outcome) return;
    const countBefore = session.totals.count;
    const reading = session.push(pose);
    for (const listener of frameListeners) listener(pose, reading);

    const { phase, hint, cueMs, count, frameIntervalMs } = reading;
    const size = { width: pose.width, height: pose.height };
    const change: Partial<WorkoutDisplay> = {
      frameIntervalMs,
      picture: shallow(picture, size) ? picture : size,
    };
    if (stage !== 'met') {
      const started = count > 0 || (phase === 'counting' && session.totals.durationSec >= MIN_SETUP_SEC);
      change.stage = started ? 'counting' : stage;
      change.hint = hint;
      change.phase = phase;
      change.breath = cueMs === null ? null : cueMs % CUE_MS < INHALE_MS ? 'in' : 'out';
    }
    if (count === countBefore) return set(change);
    save();
    update(change);
  }

  return {
    store,
    onPose,
    onFailure: (failure: CameraFailure) => halt({ failure, picture: null }),
    retryCamera: () => set({ failure: null }),
    retrySave: saves.retry,
    pause: () => halt({ paused: true }),
    resume: () => set({ paused: false }),

    /** Moves the exercise to the end of the mission, and starts the next. */
    skip: () => {
      const { exerciseId, targets } = store.getState();
      // An earlier skip may not be saved yet, so the search starts after this exercise.
      const index = targets.findIndex((target) => target.exerciseId === exerciseId);
      const next = [...targets.slice(index + 1), ...targets.slice(0, index)].find((target) => !isMet(target));
      if (!next) return;
      stopMetTimer();
      saves.skip(exerciseId);
      update({ ...switchTo(next.exerciseId), paused: false, newDay: false });
    },

    /** Ends an extra session. */
    finish: () => halt({ outcome: 'finished' }),
    totals: () => session.totals,

    /** For what moves with every frame, outside React. Returns the way to stop. */
    onFrame: (listener: FrameListener): (() => void) => {
      frameListeners.add(listener);
      return () => frameListeners.delete(listener);
    },

    /** Starts following the account. Returns the way to stop, which saves the last of the duration. */
    open: (): (() => void) => {
      const unfollow = saves.follow();
      return () => {
        unfollow();
        stopMetTimer();
        save();
      };
    },
  };
}

export type Workout = ReturnType<typeof createWorkout>;
