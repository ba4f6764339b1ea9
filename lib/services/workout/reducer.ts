import { shallow } from 'zustand/vanilla/shallow';

import { CUE_MS, INHALE_MS } from '@/lib/counting';
import { newBestsOf } from '@/lib/rules/ladder/bests';
import { EXERCISES } from '@/lib/rules/program/exercises';
import { isMet } from '@/lib/rules/program/program';
import type { CameraFailure } from '@/lib/services/camera/camera';
import type { ExerciseId } from '@/types/exercise';
import type { Target } from '@/types/records';

import { adviseOnReading, adviseOnWait, NO_ADVICE, NO_TROUBLE } from './advice';
import {
  change,
  type MissionProgress,
  type Plan,
  type SessionReading,
  type WorkoutDisplay,
  type WorkoutEvent,
  type WorkoutState,
} from './state';
import {
  MIN_SETUP_MS,
  NEW_BEST_MS,
  REST_SEC,
  STALL_LIMIT_MS,
  STALL_MS,
  START_LIMIT_MS,
  START_POSE_MS,
  TARGET_MET_MS,
} from './timing';

const TRIAL = { exerciseId: 'squat', target: 3 } as const;

const NEW_EXERCISE = {
  ...NO_ADVICE,
  phase: 'waiting' as const,
  restedSec: null,
  newBests: [],
  justPassed: null,
  newDay: false,
};
const NEW_SESSION = {
  ...NO_TROUBLE,
  sessionCount: 0,
  isInSet: false,
  stageMs: 0,
  sinceCountMs: 0,
  sinceBestMs: 0,
  isInStartPose: false,
  startPoseMs: 0,
};

const firstOpen = (targets: Target[]) => targets.find((target) => !isMet(target));

export const isPreparing = ({ stage }: WorkoutDisplay): boolean => stage === 'setup' || stage === 'rest';

export const isTargetMet = ({ stage }: WorkoutDisplay): boolean => stage === 'met' || stage === 'saving';

export const isRunning = ({ paused, failure, outcome }: WorkoutDisplay): boolean =>
  !paused && !failure && !outcome;

export const countsPastTarget = ({ kind, exerciseId }: WorkoutDisplay): boolean =>
  kind === 'mission' && EXERCISES[exerciseId].kind !== 'cycles';

/** Where Skip leads. An earlier skip may not be saved yet, so the search starts after this exercise. */
export function skipTarget(state: WorkoutDisplay): Target | undefined {
  if (isTargetMet(state)) return undefined;
  const { targets } = state;
  const index = targets.findIndex(({ exerciseId }) => exerciseId === state.exerciseId);
  return firstOpen([...targets.slice(index + 1), ...targets.slice(0, index)]);
}

function blankState(plan: Plan, exerciseId: ExerciseId): WorkoutState {
  return {
    ...NEW_EXERCISE,
    kind: plan.kind,
    exerciseId,
    stage: 'setup',
    count: 0,
    target: null,
    targets: [],
    isWon: false,
    bests: plan.kind === 'trial' ? { bests: {}, longestSets: {} } : plan.bests,
    restSecLeft: 0,
    paused: false,
    camera: 'starting',
    picture: null,
    failure: null,
    saveError: null,
    minutesLeft: null,
    outcome: null,
    tracking: { ...NEW_SESSION, sessionNumber: 0, date: null, sinceFrameMs: 0 },
  };
}

export function initialState(plan: Plan): WorkoutState {
  if (plan.kind === 'trial') return change(blankState(plan, TRIAL.exerciseId), TRIAL);
  if (plan.kind === 'extra') return blankState(plan, plan.exerciseId);
  const { date, status, targets } = plan.mission;
  const open = firstOpen(targets);
  const { exerciseId, done, target } = open ?? targets[0]!;
  const outcome = open && status !== 'joker' ? null : 'left';
  return change(blankState(plan, exerciseId), { count: done, target, targets, outcome }, { date });
}

function beginExercise(state: WorkoutState, next: Target, stage: 'rest' | 'setup'): WorkoutState {
  const { exerciseId, done: count, target } = next;
  const restSecLeft = stage === 'rest' ? REST_SEC : 0;
  return change(
    state,
    { ...NEW_EXERCISE, exerciseId, count, target, stage, restSecLeft },
    { ...NEW_SESSION, sessionNumber: state.tracking.sessionNumber + 1 },
  );
}

const beginCounting = (state: WorkoutState) =>
  change(state, { stage: 'counting', restSecLeft: 0, help: null }, { ...NO_TROUBLE, sinceCountMs: 0 });

const meetTarget = (state: WorkoutState) =>
  change(state, { ...NO_ADVICE, stage: 'met', phase: 'counting', restedSec: null }, { stageMs: 0 });

function noteBests(state: WorkoutState, { count, longestSet }: SessionReading): WorkoutState {
  const { exerciseId, bests, target } = state;
  const newBests = newBestsOf({ exerciseId, count, longestSet }, bests, target ?? 0);
  // A set that was told as a best session is not told again when the next set begins.
  const justPassed = newBests.find((best) =>
    state.newBests.every((told) => told.kind !== best.kind && told.count < best.count),
  );
  return justPassed
    ? change(state, { newBests, justPassed }, { sinceBestMs: 0 })
    : change(state, { newBests });
}

/** A mission's progress, which follows at once, has the last word on its count and on whether its target is met. */
function onCount(before: WorkoutState, reading: SessionReading): WorkoutState {
  const count = before.count + reading.count - before.tracking.sessionCount;
  const state = noteBests(change(before, { count }, { sessionCount: reading.count }), reading);
  if (isTargetMet(state)) return state;
  if (state.kind === 'trial' && count >= TRIAL.target) return meetTarget(state);
  const tip = reading.attempt?.hint ?? null;
  return change(beginCounting(state), { tip, hint: null, offersHelp: false, restedSec: null });
}

function onReading(state: WorkoutState, reading: SessionReading): WorkoutState {
  const { phase, cueMs, isInStartPose } = reading;
  const isNewCount = reading.count > state.tracking.sessionCount;
  if (isTargetMet(state)) return isNewCount && countsPastTarget(state) ? onCount(state, reading) : state;
  if (state.stage === 'rest' && !isNewCount) return change(state, { phase }, { isInStartPose });

  const breath = cueMs === null ? null : cueMs % CUE_MS < INHALE_MS ? 'in' : 'out';
  const read = change(state, { phase, breath });
  if (isNewCount) return onCount(read, reading);
  const isReady = state.stage === 'setup' && phase === 'counting' && state.tracking.stageMs >= MIN_SETUP_MS;
  return adviseOnReading(isReady ? beginCounting(read) : read, reading);
}

function onFrame(state: WorkoutState, { reading, width, height }: WorkoutEvent & { type: 'frame' }) {
  // React compares by identity, so an equal picture keeps the old one.
  const picture = shallow(state.picture, { width, height }) ? state.picture : { width, height };
  const { isInSet } = reading;
  return onReading(change(state, { camera: 'live', picture }, { sinceFrameMs: 0, isInSet }), reading);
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

function leave(state: WorkoutState): WorkoutState {
  if (state.isWon) return change(state, { outcome: 'completed' });
  const isUnfinished = state.kind === 'mission' || (state.kind === 'trial' && state.stage !== 'met');
  return change(state, { outcome: isUnfinished ? 'left' : 'finished' });
}

/** The member has stopped, with the target met. */
function moveOn(state: WorkoutState): WorkoutState {
  const next = firstOpen(state.targets);
  if (next) return beginExercise(state, next, 'rest');
  return state.kind === 'mission' && !state.isWon ? change(state, { stage: 'saving' }) : leave(state);
}

function hasStopped(state: WorkoutState): boolean {
  const { stageMs, isInSet, sinceFrameMs } = state.tracking;
  return stageMs >= TARGET_MET_MS && !(countsPastTarget(state) && isInSet && sinceFrameMs < STALL_MS);
}

const failCamera = (state: WorkoutState, failure: CameraFailure) =>
  change(state, { ...NO_ADVICE, failure, camera: 'starting' });

function watchCamera(state: WorkoutState): WorkoutState {
  const { sinceFrameMs } = state.tracking;
  const limitMs = state.camera === 'starting' ? START_LIMIT_MS : STALL_LIMIT_MS;
  if (sinceFrameMs >= limitMs) {
    return failCamera(state, {
      source: 'camera',
      cause: `No picture arrived for ${limitMs / 1000} seconds.`,
    });
  }
  const hasStalled = state.camera === 'live' && sinceFrameMs >= STALL_MS;
  return hasStalled ? change(state, { ...NO_ADVICE, camera: 'stalled' }) : state;
}

function onTimePassed(before: WorkoutState, ms: number): WorkoutState {
  if (before.stage === 'saving') return before;
  const { sinceFrameMs, sinceBestMs, stageMs } = before.tracking;
  const timed = change(before, sinceBestMs < NEW_BEST_MS ? {} : { justPassed: null }, {
    sinceFrameMs: sinceFrameMs + ms,
    sinceBestMs: sinceBestMs + ms,
  });
  const state = change(timed, {}, { stageMs: stageMs + ms });
  if (state.stage === 'met') return hasStopped(state) ? moveOn(state) : state;

  const watched = watchCamera(timed);
  if (watched.camera !== 'live') return watched;
  return state.stage === 'rest' ? passRest(state, ms) : adviseOnWait(state, ms);
}

function followMission(before: WorkoutState, mission: MissionProgress): WorkoutState {
  const isSame = mission.targets.every((target, index) => shallow(target, before.targets[index]));
  const targets = isSame ? before.targets : mission.targets;
  const current = targets.find(({ exerciseId }) => exerciseId === before.exerciseId);
  const open = firstOpen(targets);
  const isNewDay = mission.date !== before.tracking.date;
  const state = change(
    before,
    {
      targets,
      isWon: mission.status === 'completed',
      newDay: before.newDay || isNewDay,
      ...(current && {
        // `done` stops at the target, and the count goes on.
        count: isMet(current) ? Math.max(before.count, current.done) : current.done,
        target: current.target,
      }),
    },
    { date: mission.date },
  );

  if (!open || (current && isMet(current))) return isTargetMet(state) ? state : meetTarget(state);
  if (current && !isTargetMet(state)) return state;
  // The mission on screen has been replaced, as at midnight, and cannot go on with this exercise.
  return change(beginExercise(state, open, 'setup'), { newDay: state.newDay });
}

function onMissionChanged(state: WorkoutState, mission: MissionProgress): WorkoutState {
  if (state.kind !== 'mission' || state.isWon) return state;
  if (mission.status === 'joker') return change(state, { outcome: 'left' });
  // A mission that was finished in time stays on screen while its reps are saved after midnight.
  if (mission.date !== state.tracking.date && state.targets.every(isMet)) {
    if (mission.completedOn === state.tracking.date) return change(state, { isWon: true });
    if (mission.hasEarlierWork) return state;
  }
  return followMission(state, mission);
}

const restartCamera = (state: WorkoutState) =>
  change(state, { ...NO_ADVICE, failure: null, camera: 'starting' }, { ...NO_TROUBLE, sinceFrameMs: 0 });

/** From a pause, or from the summary of an extra session. */
function resume(state: WorkoutState): WorkoutState {
  const canResume = state.outcome ? state.kind === 'extra' : state.paused;
  return canResume ? change(restartCamera(state), { paused: false, outcome: null }) : state;
}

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
    case 'stopped':
      return state.stage === 'met' ? moveOn(state) : state;
    case 'left':
      return leave(state);
  }
}

/** The whole course of a workout. It is pure: time and storage reach it as events. */
export function reduceWorkout(before: WorkoutState, event: WorkoutEvent): WorkoutState {
  const state = apply(before, event);
  if (state.outcome) return state;
  // Time stands still in a pause, which ends the set and must not hold back a mission that is won.
  return state.stage === 'saving' || (state.stage === 'met' && !isRunning(state)) ? moveOn(state) : state;
}
