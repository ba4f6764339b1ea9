import type { Exercise } from '@/types/exercise';

/** The least time for which a met target is shown. */
export const TARGET_MET_MS = 2000;
export const NEW_BEST_MS = 4000;
/** The longest rest between two exercises. */
export const REST_SEC = 15;
/** How long the demonstration stays up for someone who is already in position. Reps count meanwhile. */
export const MIN_SETUP_MS = 4000;
/** Holding the start pose this long ends a rest. Passing through it takes less. */
export const START_POSE_MS = 1500;

/** A set ends after this long without an attempt or a held second. A breath takes 10 s. */
export const SET_GAP_MS: Record<Exercise['kind'], number> = { reps: 5000, hold: 3000, cycles: 12_000 };
/** A rep that is under way keeps its set open for this long. */
export const SLOWEST_REP_MS = 8000;

/** How long trouble lasts before it gets more than a hint. */
export const HELP_AFTER_MS = 20_000;
/** Help is worded afresh at this pace, since what is out of view changes from frame to frame. */
export const HELP_REVIEW_MS = 5000;
/** After this long without a hint, the next is new trouble. */
export const TROUBLE_OVER_MS = 5000;
/** After this long without a count, help is offered without a sound. */
export const HELP_OFFER_MS = 30_000;

/** A camera that is quiet this long has stalled, and after the longer waits, failed. */
export const STALL_MS = 3000;
export const STALL_LIMIT_MS = 15_000;
/** The first frame also waits for the model to load. */
export const START_LIMIT_MS = 45_000;
