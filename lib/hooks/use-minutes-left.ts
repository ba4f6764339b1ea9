import { useEffect } from 'react';

import { training } from '@/lib/services/training';

import { useToday } from './use-today';

const MINUTE_MS = 60_000;
const WARNING_MS = 15 * MINUTE_MS;

/** A failed read only delays the warning: the next saved rep reads the time again. */
const readTime = () => void training.refresh().catch(() => undefined);

/** Minutes to midnight, in the last quarter of an hour of a day whose mission is still open; otherwise null. */
export function useMinutesLeft(): number | null {
  const { remainingMs, unlocked } = useToday();
  useEffect(readTime, []);
  useEffect(() => {
    const waitMs = remainingMs > WARNING_MS ? remainingMs - WARNING_MS : remainingMs % MINUTE_MS || MINUTE_MS;
    const timer = setTimeout(readTime, waitMs);
    return () => clearTimeout(timer);
  }, [remainingMs]);
  return unlocked || remainingMs > WARNING_MS ? null : Math.max(1, Math.ceil(remainingMs / MINUTE_MS));
}
