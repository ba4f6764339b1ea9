import type { Bests, NewBest } from '@/lib/rules/ladder/bests';
import type { CameraFailure } from '@/lib/services/camera/camera';
import type { BodyArea, CounterReading, Hint } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';
import type { IsoDate, Mission, Target } from '@/types/records';

export type Plan =
  | { kind: 'mission'; mission: Mission; bests: Bests }
  | { kind: 'extra'; exerciseId: ExerciseId; bests: Bests }
  /** Onboarding's three squats, which are not saved. */
  | { kind: 'trial' };

/** What has long stood between the member and a count. */
export interface Help {
  hint: Hint;
  outOfView: BodyArea | null;
}

/** What the screen shows and the voice says. It changes with a rep, a hint or a second of rest, never with a mere frame. */
export interface WorkoutDisplay {
  kind: Plan['kind'];
  exerciseId: ExerciseId;
  /**
   * A `rest` comes before `exerciseId`. Once the target is `met`, counting goes on until the member stops.
   * `saving` then waits for the mission's last rep to be stored.
   */
  stage: 'rest' | 'setup' | 'counting' | 'met' | 'saving';
  /** In a mission, it includes what was done earlier that day. */
  count: number;
  /** Null in an extra session. */
  target: number | null;
  /** The mission's targets, saved or not. Empty outside a mission. */
  targets: Target[];
  /** The mission is done, and stored as done. Nothing, not even midnight, takes that back. */
  isWon: boolean;
  /** The member's bests as the workout began. */
  bests: Bests;
  /** Those that this session has passed, and for a moment the latest. */
  newBests: NewBest[];
  justPassed: NewBest | null;
  /** What is left of the rest before an exercise. */
  restSecLeft: number;
  /** How long the rest between two sets has lasted, or null outside one. */
  restedSec: number | null;
  hint: Hint | null;
  /** Advice on the last rep, which counted. */
  tip: Hint | null;
  help: Help | null;
  offersHelp: boolean;
  phase: CounterReading['phase'];
  breath: 'in' | 'out' | null;
  paused: boolean;
  camera: 'starting' | 'live' | 'stalled';
  /** The camera's picture, from its first frame on. */
  picture: { width: number; height: number } | null;
  failure: CameraFailure | null;
  saveError: string | null;
  /** Minutes to midnight, once it is near. */
  minutesLeft: number | null;
  /** Midnight has passed since this exercise began. */
  newDay: boolean;
  /** `completed`: the mission is done and saved. `finished`: an extra session or a trial has ended. */
  outcome: 'completed' | 'finished' | 'left' | null;
}

/** What the workout keeps track of without showing it. Times run only while it is not paused. */
export interface WorkoutTracking {
  /** Rises whenever an exercise begins, and so needs a new counter. */
  sessionNumber: number;
  sessionCount: number;
  isInSet: boolean;
  date: IsoDate | null;
  stageMs: number;
  sinceCountMs: number;
  sinceBestMs: number;
  sinceFrameMs: number;
  isInStartPose: boolean;
  startPoseMs: number;
  /** How long hints have kept coming without a count. */
  troubleMs: number;
  sinceHintMs: number;
  /** The latest of each since the last count. */
  refusal: Hint | null;
  outOfView: BodyArea | null;
}

export interface WorkoutState extends WorkoutDisplay {
  tracking: WorkoutTracking;
}

export function change(
  state: WorkoutState,
  shown: Partial<WorkoutDisplay>,
  tracked?: Partial<WorkoutTracking>,
): WorkoutState {
  return { ...state, ...shown, tracking: { ...state.tracking, ...tracked } };
}

export interface SessionReading extends CounterReading {
  isInSet: boolean;
  longestSet: number;
}

/** The stored mission, with the reps that are still to be stored added to its targets. */
export interface MissionProgress extends Pick<Mission, 'date' | 'status' | 'targets'> {
  /** Reps from before this mission's day are still to be stored. */
  hasEarlierWork: boolean;
  /** The latest date whose mission is known to be stored as completed. A late save can complete yesterday's. */
  completedOn: IsoDate | null;
}

export type WorkoutEvent =
  | { type: 'frame'; reading: SessionReading; width: number; height: number }
  | { type: 'timePassed'; ms: number }
  | { type: 'missionChanged'; mission: MissionProgress }
  | { type: 'saveErrorChanged'; saveError: string | null }
  | { type: 'midnightNeared'; minutesLeft: number | null }
  | { type: 'cameraFailed'; failure: CameraFailure }
  | { type: 'cameraRestarted' | 'paused' | 'resumed' | 'skipped' | 'stopped' | 'left' };
