/** How long a met target is shown. */
export const TARGET_MET_MS = 2000;
/** The longest rest between two exercises. */
export const REST_SEC = 15;
/** How long the demonstration stays up for someone who is already in position. Reps count meanwhile. */
export const MIN_SETUP_MS = 4000;
/** Holding the start pose this long ends a rest. Passing through it takes less. */
export const START_POSE_MS = 1500;

export const HELP_AFTER_MS = 20_000;
/** Help is worded afresh at this pace, since what is out of view changes from frame to frame. */
export const HELP_REVIEW_MS = 5000;

/** A camera that is quiet this long has stalled, and after the longer waits, failed. */
export const STALL_MS = 3000;
export const STALL_LIMIT_MS = 15_000;
/** The first frame also waits for the model to load. */
export const START_LIMIT_MS = 45_000;
