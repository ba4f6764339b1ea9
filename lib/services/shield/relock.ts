import type { DeviceActivitySchedule } from 'react-native-device-activity';

import type { ScreenTime } from './library';
import { SELECTION_ID } from './selection';
import { noteRegistering } from './signals';

type Time = [hour: number, minute: number, second: number];

const daily = (...[from, to]: [Time, Time]): DeviceActivitySchedule => ({
  intervalStart: { hour: from[0], minute: from[1], second: from[2] },
  intervalEnd: { hour: to[0], minute: to[1], second: to[2] },
  repeats: true,
});

/**
 * iOS runs these with the app killed, and each blocks when it starts. `day` is the midnight relock.
 * The checks make up for a lost callback or a flight west.
 */
const SCHEDULES = {
  day: daily([0, 0, 0], [23, 59, 59]),
  check0: daily([0, 15, 0], [5, 59, 0]),
  check1: daily([6, 0, 0], [11, 59, 0]),
  check2: daily([12, 0, 0], [17, 59, 0]),
  check3: daily([18, 0, 0], [23, 59, 0]),
};

/** Tells the schedules to block, the checks not before `openUntilDeviceMs`. */
export function aimRelock(screenTime: ScreenTime, openUntilDeviceMs: number | null): void {
  for (const activityName of Object.keys(SCHEDULES)) {
    // The guard reads the device's clock, so on `day` a rewind of a year would lift the lock for a year.
    const guarded = activityName !== 'day' && openUntilDeviceMs !== null;
    screenTime.configureActions({
      activityName,
      callbackName: 'intervalDidStart',
      actions: [
        {
          type: 'blockSelection',
          familyActivitySelectionId: SELECTION_ID,
          ...(guarded && { neverTriggerBefore: new Date(openUntilDeviceMs) }),
        },
      ],
    });
  }
}

/** Registers only what is missing, since starting a schedule fires it. */
export async function registerRelock(screenTime: ScreenTime): Promise<void> {
  const running = screenTime.getActivities();
  const missing = Object.entries(SCHEDULES).filter(([name]) => !running.includes(name));
  if (!running.includes('day')) noteRegistering(screenTime);
  await Promise.allSettled(
    missing.map(async ([name, schedule]) => screenTime.startMonitoring(name, schedule, [])),
  );
}

export function registeredRelock(screenTime: ScreenTime) {
  const running = screenTime.getActivities();
  return {
    any: running.length > 0,
    midnight: running.includes('day'),
    all: Object.keys(SCHEDULES).every((name) => running.includes(name)),
  };
}
