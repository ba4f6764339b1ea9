import type { CameraFailure } from '@/lib/services/camera/camera';
import type { BodyArea, CounterReading, Hint } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';
import type { IsoDate, Mission, Target } from '@/types/records';

export type Plan =
  | { kind: 'mission'; mission: Mission }
  /** `best` is the member's highest count in one session of the exercise, or 0. */
  | { kind: 'extra'; exerciseId: ExerciseId; best: number }
  /** Onboarding's three squats, which are not saved. */
  | { kind: 'trial' };

/** What stands between the member and a count. Without a hint, the camera sees nothing wrong. */
export interface Help {
  hint: Hint | null;
  outOfView: BodyArea | null;
}

/** What the screen shows and the voice says. It changes with a rep or a hint, never with a mere frame. */
export interface WorkoutDisplay {
  kind: Plan['kind'];
  exerciseId: ExerciseId;
  /** A `rest` comes before `exerciseId`. `saving` waits for the mission's last rep to be stored. */
  stage: 'rest' | 'setup' | 'counting' | 'saving' | 'met';
  count: number;
  /** Null in an extra session. */
  target: number | null;
  /** The mission's targets, saved or not. Empty outside a mission. */
  targets: Target[];
  /** The count to beat in an extra session, or 0. */
  best: number;
  restSecLeft: number;
  hint: Hint | null;
  /** Advice on the last rep, which counted. */
  tip: Hint | null;
  help: Help | null;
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
  date: IsoDate | null;
  stageMs: number;
  sinceCountMs: number;
  sinceFrameMs: number;
  isInStartPose: boolean;
  startPoseMs: number;
  /** The latest of each since the last count. */
  refusal: Hint | null;
  outOfView: BodyArea | null;
}

export interface WorkoutState extends WorkoutDisplay {
  tracking: WorkoutTracking;
}

/** The stored mission, with the reps that are still to be stored added to its targets. */
export type MissionProgress = Pick<Mission, 'date' | 'status' | 'targets'>;

export type WorkoutEvent =
  | { type: 'frame'; reading: CounterReading; width: number; height: number }
  | { type: 'timePassed'; ms: number }
  | { type: 'missionChanged'; mission: MissionProgress }
  | { type: 'saveErrorChanged'; saveError: string | null }
  | { type: 'midnightNeared'; minutesLeft: number | null }
  | { type: 'cameraFailed'; failure: CameraFailure }
  | { type: 'cameraRestarted' | 'paused' | 'resumed' | 'skipped' | 'left' };
