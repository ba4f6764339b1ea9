import type { StoreApi } from 'zustand';

import type { Facing, PoseListener } from '@/lib/services/camera/camera';

import type { Fit } from './projection';

/** A preview that fills its parent and reports poses. The listeners must keep their identity. */
export interface PoseCameraProps extends PoseListener {
  facing: Facing;
  /** False releases the camera. */
  active: boolean;
  fit: Fit;
  /** How long the model rests between frames. A store, because it changes within a rep and must render nothing. */
  intervalMs: StoreApi<number>;
  /** Degrees clockwise that would set the interface upright, on a phone whose rotation is locked. */
  onRotation: (degrees: number) => void;
}
