import type { SystemSignals } from '@/lib/services/clock/clock';

import type { ScreenTime } from './library';

/** True while the app has left the shield lifted, so that finding it up means that iOS put it back. */
const LIFTED_KEY = 'leftLifted';
/** When the midnight schedule had last started, as it was being registered. */
const BEFORE_REGISTERING_KEY = 'startBeforeRegistering';

const lastMidnightStartMs = (screenTime: ScreenTime): number =>
  screenTime
    .getEvents('day')
    .find(({ callbackName }) => callbackName === 'intervalDidStart')
    ?.lastCalledAt.getTime() ?? 0;

export const noteBlocking = (screenTime: ScreenTime): void => screenTime.userDefaultsSet(LIFTED_KEY, false);

/** Registering starts the schedule at once, and the block that this brings is no midnight. */
export function noteRegistering(screenTime: ScreenTime): void {
  noteBlocking(screenTime);
  screenTime.userDefaultsSet(BEFORE_REGISTERING_KEY, lastMidnightStartMs(screenTime));
}

/** The block that registering brings may still be to come. */
export function noteLifted(screenTime: ScreenTime): void {
  const awaitsFirstStart =
    screenTime.userDefaultsGet(BEFORE_REGISTERING_KEY) === lastMidnightStartMs(screenTime);
  screenTime.userDefaultsSet(LIFTED_KEY, !awaitsFirstStart && !screenTime.isShieldActive());
}

export const signalsOf = (screenTime: ScreenTime): SystemSignals => ({
  latestCallbackMs: () =>
    screenTime.isAvailable()
      ? Math.max(0, ...screenTime.getEvents().map((event) => event.lastCalledAt.getTime()))
      : 0,
  hasRelocked: () =>
    screenTime.isAvailable() &&
    Boolean(screenTime.userDefaultsGet(LIFTED_KEY)) &&
    screenTime.isShieldActive(),
});
