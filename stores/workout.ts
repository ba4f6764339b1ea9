import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { CameraFailure } from '@/lib/services/camera/camera';
import { initialState, isRunning, reduceWorkout, skipTarget } from '@/lib/services/workout/reducer';
import { createSaveQueue, type WorkoutTraining } from '@/lib/services/workout/save-queue';
import { trackSession } from '@/lib/services/workout/session-tracker';
import type { Plan, WorkoutDisplay, WorkoutEvent, WorkoutState } from '@/lib/services/workout/state';
import type { Counter, CounterReading } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';
import type { Pose } from '@/types/pose';

import { forgetReports, keepReport } from './mission-reports';

const TICK_MS = 250;

export interface WorkoutOptions {
  plan: Plan;
  training: WorkoutTraining;
  createCounter: (exerciseId: ExerciseId) => Counter;
  newId: () => string;
  elapsedMs: () => number;
  reportError: (error: unknown) => void;
}

type Frame = [pose: Pose, reading: CounterReading];

const displayOf = ({ tracking: _tracking, ...display }: WorkoutState): WorkoutDisplay => display;

/** One visit to the Workout screen. It joins the reducer to the counter, the clock and storage. */
export function createWorkout({
  plan,
  training,
  createCounter,
  newId,
  elapsedMs,
  reportError,
}: WorkoutOptions) {
  const saves = createSaveQueue(training, {
    elapsedMs,
    onChange: () => dispatch(...saveEvents()),
    onFault: reportError,
  });
  const latestFrame = createStore<{ frame?: Frame }>(() => ({}));
  const newSession = (exerciseId: ExerciseId) =>
    trackSession({ id: newId(), exerciseId, forMission: plan.kind === 'mission' }, createCounter(exerciseId));

  let state = initialState(plan);
  let session = newSession(state.exerciseId);
  const store = createStore<WorkoutDisplay>(() => displayOf(state));
  const frameIntervalMs = createStore<number>(() => 0);

  function saveEvents(): WorkoutEvent[] {
    const events: WorkoutEvent[] = [{ type: 'saveErrorChanged', saveError: saves.error() }];
    if (plan.kind === 'mission')
      events.push({ type: 'missionChanged', mission: saves.progress(plan.mission) });
    return events;
  }

  function save({ tracking: { date } } = state) {
    if (plan.kind === 'trial' || session.totals.count === 0) return;
    saves.saveProgress({ ...session.totals });
    if (date) keepReport(date, session.report());
  }

  /** Applies the events as one change, which React hears of only if it shows. */
  function dispatch(...events: WorkoutEvent[]) {
    const before = state;
    state = events.reduce(reduceWorkout, before);
    if (state.tracking.sessionNumber !== before.tracking.sessionNumber) {
      save(before);
      session = newSession(state.exerciseId);
    } else if (isRunning(before) && !isRunning(state)) {
      session.interrupt();
      save();
    }
    const display = displayOf(state);
    if (!shallow(store.getState(), display)) store.setState(display);
  }

  function onPose(pose: Pose) {
    if (!isRunning(state)) return;
    const countBefore = session.totals.count;
    const reading = session.push(pose, state.stage);
    frameIntervalMs.setState(reading.frameIntervalMs);
    latestFrame.setState({ frame: [pose, reading] });

    const frame: WorkoutEvent = { type: 'frame', reading, width: pose.width, height: pose.height };
    if (reading.count === countBefore) return dispatch(frame);
    save();
    dispatch(frame, ...saveEvents());
  }

  return {
    store,
    frameIntervalMs,
    onPose,
    onFailure: (failure: CameraFailure) => dispatch({ type: 'cameraFailed', failure }),
    restartCamera: () => dispatch({ type: 'cameraRestarted' }),
    retrySave: saves.retry,
    pause: () => dispatch({ type: 'paused' }),
    resume: () => dispatch({ type: 'resumed' }),
    /** Moves on from a met target without waiting. */
    stop: () => dispatch({ type: 'stopped' }),
    leave: () => dispatch({ type: 'left' }),
    warnOfMidnight: (minutesLeft: number | null) => dispatch({ type: 'midnightNeared', minutesLeft }),

    /** Moves the exercise to the end of the mission, and starts the next. */
    skip: () => {
      if (skipTarget(state)) saves.skip(state.exerciseId);
      dispatch({ type: 'skipped' });
    },

    /** What the camera has seen of the present exercise. */
    report: () => session.report(),

    /** For what moves with every frame, outside React. Returns the way to stop. */
    onFrame: (listener: (...frame: Frame) => void): (() => void) =>
      latestFrame.subscribe(({ frame }) => frame && listener(...frame)),

    /** Lets time pass, from the moment that the camera may be used. Returns the way to stop. */
    run: (): (() => void) => {
      dispatch({ type: 'cameraRestarted' });
      const timer = setInterval(() => dispatch({ type: 'timePassed', ms: TICK_MS }), TICK_MS);
      return () => clearInterval(timer);
    },

    /** Starts following the account. Returns the way to stop, which saves the last of the duration. */
    open: (): (() => void) => {
      // What was seen of this date may have been another account's.
      if (plan.kind === 'mission' && plan.mission.status === 'pending') forgetReports();
      const unfollow = saves.follow();
      return () => {
        unfollow();
        save();
      };
    },
  };
}

export type Workout = ReturnType<typeof createWorkout>;
