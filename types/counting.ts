import type { Pose } from './pose';

/** Why the counter is not counting. The screen owns the wording. */
export type Hint =
  | 'step_in'
  | 'move_back'
  | 'move_closer'
  | 'more_light'
  | 'turn_sideways'
  | 'face_camera'
  | 'start_pose'
  | 'go_lower'
  | 'come_up'
  | 'hips_in_line'
  | 'hold_still'
  | 'steady_phone'
  | 'arms_higher'
  | 'feet_wider'
  | 'curl_higher'
  | 'knees_further'
  | 'punch_further'
  | 'lift_shoulders'
  | 'follow_cue';

export interface CounterReading {
  /** Whole reps, held seconds or breaths since the counter was made. Never falls. */
  count: number;
  /** `waiting` until the start pose is seen; `away` after 3 s out of frame. */
  phase: 'waiting' | 'counting' | 'away';
  /** 0 at rest, 1 at the depth that counts. For a hold, how near the pose is; for a breath, the shoulder rise. */
  depth: number;
  /** At most one, and steady enough to show as it is. */
  hint: Hint | null;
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
