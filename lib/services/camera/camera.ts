import type { Pose } from '@/types/pose';

export type Facing = 'front' | 'back';

export interface CameraFailure {
  /** `unsupported`: the phone's GPU cannot prepare the frames, so trying again is no use. */
  source: 'camera' | 'model' | 'unsupported';
  cause: string;
}

export interface PoseListener {
  /** Poses lie as the preview shows them: upright, and mirrored for the front camera. */
  onPose: (pose: Pose) => void;
  onFailure: (failure: CameraFailure) => void;
}

export function failureOf(source: CameraFailure['source'], error: unknown): CameraFailure {
  'worklet';
  return { source, cause: error instanceof Error ? error.message : String(error) };
}

/** Whether the model has rested long enough. A camera that restarts may also restart its clock. */
export function isDue(timeMs: number, lastRunMs: number, intervalMs: number): boolean {
  'worklet';
  return Math.abs(timeMs - lastRunMs) >= intervalMs;
}
