import type { Pose } from './pose';

/** What would make the counter count, or a tip on form. The screen owns the wording. */
export type Hint =
  | 'step_in'
  | 'move_back'
  | 'move_closer'
  | 'more_light'
  | 'turn_sideways'
  | 'face_camera'
  | 'lower_phone'
  | 'start_pose'
  | 'go_lower'
  | 'come_up'
  | 'hips_in_line'
  | 'hips_up'
  | 'knees_back'
  | 'chest_up'
  | 'hold_still'
  | 'steady_phone'
  | 'arms_higher'
  | 'feet_wider'
  | 'curl_higher'
  | 'knees_further'
  | 'punch_further'
  | 'lift_shoulders'
  | 'follow_cue';

export type BodyArea = 'head' | 'hands' | 'hips' | 'feet';

/** One rep or breath, whether or not it counted. */
export interface Attempt {
  isCounted: boolean;
  /** How far it went: 1 is the least that counts, and a full rep is about 2. */
  depth: number;

  /** Why it was refused. On one that counted, a tip on form or null. */
  hint: Hint | null;
}

export interface CounterReading {
  /** Whole reps, held seconds or breaths since the counter was made. Never falls. */
  count: number;
  /** `waiting` until the start pose is seen; `away` after 3 s out of frame. */
  phase: 'waiting' | 'counting' | 'away';
  /** 0 at rest, 1 at the depth that counts. For a hold, how near the pose is; for a breath, the shoulder rise. */
  depth: number;
  /** At most one, and steady enough to show as it is. */
  hint: Hint | null;
  /** The rep or breath that this frame ended. Holds have none. */
  attempt: Attempt | null;
  /** What the picture lacks of a member who is partly in it. */
  outOfView: BodyArea | null;
  /** The member is in view and in the start pose, or for a hold, in the pose. */
  isInStartPose: boolean;
  /** Mean pose confidence over the frames spent counting, 0 to 1. */
  meanConfidence: number;
  /** COCO indexes of the joints that this exercise is judged by. */
  trackedJoints: readonly number[];
  /** Breathing only: milliseconds into the 10 s cue, which the counter starts and the circle follows. */
  cueMs: number | null;
  /** How long the model may rest before the next frame. */
  frameIntervalMs: number;
}

export interface Counter {
  /** Takes frames in order. A gap in `timeMs`, such as a pause, earns nothing. */
  push(pose: Pose): CounterReading;
}
