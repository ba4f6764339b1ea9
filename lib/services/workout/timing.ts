/** How long a met target is shown. */
export const TARGET_MET_MS = 2000;
/** The longest rest between two exercises. */
export const REST_SEC = 15;
