import { shallow } from 'zustand/vanilla/shallow';

import { CUE_MS, INHALE_MS } from '@/lib/counting';
import { isMet } from '@/lib/rules/program';
import type { CameraFailure } from '@/lib/services/camera/camera';
import type { CounterReading } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';
import type { Target } from '@/types/records';

import type {
  MissionProgress,
  Plan,
  WorkoutDisplay,
  WorkoutEvent,
  WorkoutState,
  WorkoutTracking,
} from './state';
import {
  HELP_AFTER_MS,
  HELP_REVIEW_MS,
  MIN_SETUP_MS,
  REST_SEC,
  STALL_LIMIT_MS,
  STALL_MS,
  START_LIMIT_MS,
  START_POSE_MS,
  TARGET_MET_MS,
} from './timing';

const TRIAL = { exerciseId: 'squat', target: 3 } as const;

const NO_ADVICE = { hint: null, tip: null, help: null, breath: null } as const;
const NO_TROUBLE = { sinceCountMs: 0, refusal: null, outOfView: null } as const;
const NEW_SESSION = { ...NO_TROUBLE, sessionCount: 0, stageMs: 0, isInStartPose: false, startPoseMs: 0 };

function change(
  state: WorkoutState,
  shown: Partial<WorkoutDisplay>,
  tracked?: Partial<WorkoutTracking>,
): WorkoutState {
  return { ...state, ...shown, tracking: { ...state.tracking, ...tracked } };
}

/** React compares by identity, so an equal value keeps the old one. */
const keepIfEqual = <Value>(old: Value, next: Value): Value => (shallow(old, next) ? old : next);

const firstOpen = (targets: Target[]) => targets.find((target) => !isMet(target));

export const isTargetMet = ({ stage }: WorkoutDisplay): boolean => stage === 'met' || stage === 'saving';

/** The mission is done, and stored as done. Nothing, not even midnight, takes that back. */
export const isMissionWon = ({ kind, stage, targets }: WorkoutDisplay): boolean =>
  kind === 'mission' && stage === 'met' && targets.every(isMet);

/** Where Skip leads. An earlier skip may not be saved yet, so the search starts after this exercise. */
export function skipTarget(state: WorkoutDisplay): Target | undefined {
  if (isTargetMet(state)) return undefined;
  const { targets } = state;
  const index = targets.findIndex(({ exerciseId }) => exerciseId === state.exerciseId);
  return firstOpen([...targets.slice(index + 1), ...targets.slice(0, index)]);
}

function blankState(kind: Plan['kind'], exerciseId: ExerciseId): WorkoutState {
  return {
    ...NO_ADVICE,
    kind,
    exerciseId,
    stage: 'setup',
    count: 0,
    target: null,
    targets: [],
    best: 0,
    restSecLeft: 0,
    phase: 'waiting',
    paused: false,
    camera: 'starting',
    picture: null,
    failure: null,
    saveError: null,
    minutesLeft: null,
    newDay: false,
    outcome: null,
    tracking: { ...NEW_SESSION, sessionNumber: 0, date: null, sinceFrameMs: 0 },
  };
}

export function initialState(plan: Plan): WorkoutState {
  if (plan.kind === 'trial') return change(blankState('trial', TRIAL.exerciseId), TRIAL);
  if (plan.kind === 'extra') return change(blankState('extra', plan.exerciseId), { best: plan.best });
  const { date, status, targets } = plan.mission;
  const open = firstOpen(targets);
  const { exerciseId, done, target } = open ?? targets[0]!;
  const outcome = open && status !== 'joker' ? null : 'left';
  return change(blankState('mission', exerciseId), { count: done, target, targets, outcome }, { date });
}

function beginExercise(state: WorkoutState, next: Target, stage: 'rest' | 'setup'): WorkoutState {
  const { exerciseId, done: count, target } = next;
  const restSecLeft = stage === 'rest' ? REST_SEC : 0;
  return change(
    state,
    { ...NO_ADVICE, exerciseId, count, target, stage, restSecLeft, phase: 'waiting', newDay: false },
    { ...NEW_SESSION, sessionNumber: state.tracking.sessionNumber + 1 },
  );
}

const beginCounting = (state: WorkoutState) =>
  change(state, { stage: 'counting', restSecLeft: 0, help: null }, NO_TROUBLE);

const meetTarget = (state: WorkoutState, stage: 'met' | 'saving') =>
  change(state, { ...NO_ADVICE, stage, phase: 'counting' }, { stageMs: 0 });

function reviewHelp(state: WorkoutState): WorkoutState {
  const { sinceCountMs, refusal, outOfView } = state.tracking;
  if (sinceCountMs < HELP_AFTER_MS) return state;
  const hint = state.hint ?? refusal;
  const help = { hint, outOfView: hint === 'move_back' ? outOfView : null };
  return change(state, { help: keepIfEqual(state.help, help) });
}

/** A mission's count comes from its saved progress. Any other is the counter's own. */
function onCount(state: WorkoutState, { count, attempt }: CounterReading): WorkoutState {
  const counted = change(beginCounting(state), { tip: attempt?.hint ?? null }, { sessionCount: count });
  if (state.kind === 'mission') return counted;
  if (state.target === null || count < state.target) return change(counted, { count });
  return meetTarget(change(counted, { count: state.target }), 'met');
}

function onReading(state: WorkoutState, reading: CounterReading): WorkoutState {
  const { phase, hint, cueMs, attempt, isInStartPose } = reading;
  const isNewCount = reading.count > state.tracking.sessionCount;
  if (state.stage === 'rest' && !isNewCount) return change(state, { phase }, { isInStartPose });

  const breath = cueMs === null ? null : cueMs % CUE_MS < INHALE_MS ? 'in' : 'out';
  const isRefused = attempt !== null && !attempt.isCounted;
  const read = change(
    state,
    { phase, hint, breath, tip: isRefused ? null : state.tip },
    {
      refusal: isRefused ? attempt.hint : state.tracking.refusal,
      outOfView: reading.outOfView ?? state.tracking.outOfView,
    },
  );
  if (isNewCount) return onCount(read, reading);
  const isReady = state.stage === 'setup' && phase === 'counting' && state.tracking.stageMs >= MIN_SETUP_MS;
  if (isReady) return beginCounting(read);
  return hint === state.hint ? read : reviewHelp(read);
}

function onFrame(state: WorkoutState, { reading, width, height }: WorkoutEvent & { type: 'frame' }) {
  const picture = keepIfEqual(state.picture, { width, height });
  const live = change(state, { camera: 'live', picture }, { sinceFrameMs: 0 });
  return isTargetMet(state) ? live : onReading(live, reading);
}

function passRest(state: WorkoutState, ms: number): WorkoutState {
  const { stageMs, isInStartPose } = state.tracking;
  // A frame that misreads the pose sets the time back a little, not to zero.
  const heldMs = state.tracking.startPoseMs + (isInStartPose ? ms : -ms);
  const startPoseMs = Math.max(0, Math.min(START_POSE_MS, heldMs));
  if (startPoseMs === START_POSE_MS && stageMs >= MIN_SETUP_MS) return beginCounting(state);
  const restSecLeft = Math.ceil(REST_SEC - stageMs / 1000);
  return change(state, restSecLeft > 0 ? { restSecLeft } : { stage: 'setup', restSecLeft: 0 }, {
    startPoseMs,
  });
}

function passWithoutCount(state: WorkoutState, ms: number): WorkoutState {
  const before = state.tracking.sinceCountMs;
  const waited = change(state, {}, { sinceCountMs: before + ms });
  const isReviewDue = Math.floor((before + ms) / HELP_REVIEW_MS) > Math.floor(before / HELP_REVIEW_MS);
  return isReviewDue ? reviewHelp(waited) : waited;
}

function moveOn(state: WorkoutState): WorkoutState {
  const next = firstOpen(state.targets);
  return next ? beginExercise(state, next, 'rest') : leave(state);
}

function watchCamera(state: WorkoutState, ms: number): WorkoutState {
  const sinceFrameMs = state.tracking.sinceFrameMs + ms;
  const limitMs = state.camera === 'starting' ? START_LIMIT_MS : STALL_LIMIT_MS;
  if (sinceFrameMs >= limitMs) {
    return failCamera(state, {
      source: 'camera',
      cause: `No picture arrived for ${limitMs / 1000} seconds.`,
    });
  }
  const hasStalled = state.camera === 'live' && sinceFrameMs >= STALL_MS;
  return change(state, hasStalled ? { ...NO_ADVICE, camera: 'stalled' } : {}, { sinceFrameMs });
}

function onTimePassed(before: WorkoutState, ms: number): WorkoutState {
  if (before.stage === 'saving') return before;
  const stageMs = before.tracking.stageMs + ms;
  if (before.stage === 'met')
    return stageMs < TARGET_MET_MS ? change(before, {}, { stageMs }) : moveOn(before);

  const watched = watchCamera(before, ms);
  if (watched.camera !== 'live') return watched;
  const state = change(watched, {}, { stageMs });
  return state.stage === 'rest' ? passRest(state, ms) : passWithoutCount(state, ms);
}

function onMissionChanged(before: WorkoutState, mission: MissionProgress): WorkoutState {
  if (before.kind !== 'mission' || isMissionWon(before)) return before;
  if (mission.status === 'joker') return change(before, { outcome: 'left' });

  const isSame = mission.targets.every((target, index) => shallow(target, before.targets[index]));
  const targets = isSame ? before.targets : mission.targets;
  const current = targets.find(({ exerciseId }) => exerciseId === before.exerciseId);
  const open = firstOpen(targets);
  const isNewDay = mission.date !== before.tracking.date;
  const state = change(
    before,
    {
      targets,
      newDay: before.newDay || isNewDay,
      ...(current && { count: current.done, target: current.target }),
    },
    { date: mission.date },
  );

  if (!open) return meetTarget(state, mission.status === 'completed' ? 'met' : 'saving');
  if (current && isMet(current)) return state.stage === 'met' ? state : meetTarget(state, 'met');
  if (current && !isTargetMet(state)) return state;
  // The mission on screen has been replaced, as at midnight, and cannot go on with this exercise.
  return change(beginExercise(state, open, 'setup'), { newDay: state.newDay });
}

const failCamera = (state: WorkoutState, failure: CameraFailure) =>
  change(state, { ...NO_ADVICE, failure, camera: 'starting', picture: null });

const restartCamera = (state: WorkoutState) =>
  change(state, { ...NO_ADVICE, failure: null, camera: 'starting' }, { ...NO_TROUBLE, sinceFrameMs: 0 });

const resume = (state: WorkoutState) =>
  state.paused ? change(restartCamera(state), { paused: false }) : state;

function leave(state: WorkoutState): WorkoutState {
  if (isMissionWon(state)) return change(state, { outcome: 'completed' });
  const isUnfinished = state.kind === 'mission' || (state.kind === 'trial' && state.stage !== 'met');
  return change(state, { outcome: isUnfinished ? 'left' : 'finished' });
}

export const isRunning = ({ paused, failure, outcome }: WorkoutDisplay): boolean =>
  !paused && !failure && !outcome;

function apply(state: WorkoutState, event: WorkoutEvent): WorkoutState {
  switch (event.type) {
    case 'frame':
      return isRunning(state) ? onFrame(state, event) : state;
    case 'timePassed':
      return isRunning(state) ? onTimePassed(state, event.ms) : state;
    case 'missionChanged':
      return state.outcome ? state : onMissionChanged(state, event.mission);
    case 'saveErrorChanged':
      return change(state, { saveError: event.saveError });
    case 'midnightNeared':
      return change(state, { minutesLeft: event.minutesLeft });
    case 'cameraFailed':
      return failCamera(state, event.failure);
    case 'cameraRestarted':
      return restartCamera(state);
    case 'paused':
      return change(state, { ...NO_ADVICE, paused: true });
    case 'resumed':
      return resume(state);
    case 'skipped': {
      const next = skipTarget(state);
      return next ? beginExercise(resume(state), next, 'setup') : state;
    }
    case 'left':
      return leave(state);
  }
}

/** The whole course of a workout. It is pure: time and storage reach it as events. */
export function reduceWorkout(before: WorkoutState, event: WorkoutEvent): WorkoutState {
  const state = apply(before, event);
  // Time stands still in a pause, which must not hold back a mission that is won.
  return isMissionWon(state) && !isRunning(state) ? leave(state) : state;
}
