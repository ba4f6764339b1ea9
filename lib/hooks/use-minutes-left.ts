import { useEffect } from 'react';

import { isOpen } from '@/lib/rules/missions/mission';
import { training } from '@/lib/services/training';

import { useToday } from './use-today';

const MINUTE_MS = 60_000;

/** A failed read only delays the warning: the next saved rep reads the time again. */
const readTime = () => void training.refresh().catch(() => undefined);

/** Minutes to midnight, in the last `withinMin` of a day whose mission is still open; otherwise null. */
export function useMinutesLeft(withinMin = 15): number | null {
  const warningMs = withinMin * MINUTE_MS;
  const { remainingMs, mission } = useToday();
  useEffect(readTime, []);
  useEffect(() => {
    const waitMs = remainingMs > warningMs ? remainingMs - warningMs : remainingMs % MINUTE_MS || MINUTE_MS;
    const timer = setTimeout(readTime, waitMs);
    return () => clearTimeout(timer);
  }, [remainingMs, warningMs]);
  return !isOpen(mission) || remainingMs > warningMs ? null : Math.max(1, Math.ceil(remainingMs / MINUTE_MS));
}
