import type { Mission } from '@/types/records';
import type { ClockReading } from '@/types/time';

import { LONGEST_DAY_MS } from '../time/zones';
import { isEarned } from './mission';

/** The state of this phone's blocked apps. */
export interface Lock {
  /** In trusted time, and null while locked. */
  openUntilMs: number | null;
  /** The same moment as the device's own clock will show it. */
  openUntilDeviceMs: number | null;
  /** Whether a list of apps, or the account that it follows, may be changed. */
  editable: boolean;
}

/**
 * `leftOpenUntilMs` is the end of a day that another account earned on this phone. `mission` is null
 * before onboarding.
 */
export function lockOf(mission: Mission | null, leftOpenUntilMs: number | null, now: ClockReading): Lock {
  const earnedUntilMs = mission && isEarned(mission) ? Date.parse(mission.deadline) : 0;
  const untilMs = Math.max(earnedUntilMs, leftOpenUntilMs ?? 0);
  const isOpen = untilMs > now.assumedMs;
  return {
    openUntilMs: isOpen ? untilMs : null,
    openUntilDeviceMs: isOpen ? now.deviceMs + untilMs - now.assumedMs : null,
    editable: isOpen && now.confirmed,
  };
}

/** Whether a day that another account earned is still running. */
export const isStillOpen = (untilMs: number, now: ClockReading): boolean =>
  !now.relocked && now.assumedMs < untilMs && untilMs <= now.assumedMs + LONGEST_DAY_MS;
