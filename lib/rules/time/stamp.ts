import { millisecondsInHour } from 'date-fns/constants';

import type { ClockReading } from '@/types/time';

/** What the clocks said at a moment, kept so that its true time can be worked out later. */
export type Stamp = Pick<ClockReading, 'trustedMs' | 'assumedMs' | 'deviceMs' | 'uptimeMs' | 'boot'>;

type Clocks = Pick<ClockReading, 'trustedMs' | 'deviceMs'>;

export const stampOf = ({ trustedMs, assumedMs, deviceMs, uptimeMs, boot }: ClockReading): Stamp => ({
  trustedMs,
  assumedMs,
  deviceMs,
  uptimeMs,
  boot,
});

/** The reading of `ms` ago, in the same run of the app. */
export const readingBefore = (now: ClockReading, ms: number): ClockReading => ({
  ...now,
  trustedMs: now.trustedMs - ms,
  assumedMs: now.assumedMs - ms,
  deviceMs: now.deviceMs - ms,
  uptimeMs: now.uptimeMs - ms,
  relocked: false,
});

const leadOf = ({ deviceMs, trustedMs }: Clocks): number => deviceMs - trustedMs;

/** How fast the device's clock has been since `before`. One that has gained hours was moved, perhaps only now. */
function usualLead(before: Clocks, now: Clocks): number {
  const earlierLeadMs = Math.max(leadOf(before), 0);
  return leadOf(now) - earlierLeadMs > millisecondsInHour ? earlierLeadMs : leadOf(now);
}

/**
 * When a stamp was really made, between the confirmed readings `before` and `now`. Within one boot that is
 * exact. Across a restart the time spent switched off is unknown, so the device's clock is believed, less
 * its usual error, within the bounds that uptime proves.
 */
export function trueTime(stamp: Stamp, before: Clocks, now: ClockReading): number {
  const latestMs = now.trustedMs - (now.uptimeMs - stamp.uptimeMs);
  if (stamp.boot === now.boot) return latestMs;
  const leadMs = usualLead(before, now);
  const believedMs = Math.max(stamp.deviceMs - leadMs, stamp.assumedMs - Math.max(leadMs, 0));
  return Math.min(Math.max(believedMs, stamp.trustedMs), latestMs);
}
