import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** When each part of Mission complete begins, in order. */
const STARTS_MS = { lockOpens: 400, xpCounts: 900, flameTicks: 2200, awardsShow: 2700, over: 3500 };

type Part = keyof typeof STARTS_MS;

export const XP_COUNT_MS = 1200;

/** Plays the parts one after another. Under reduced motion, and after `skip`, all of them are over. */
export function useCelebration() {
  const [reachedMs, setReachedMs] = useState(useReducedMotion() ? STARTS_MS.over : 0);
  useEffect(() => {
    const nextMs = Object.values(STARTS_MS).find((startMs) => startMs > reachedMs);
    if (nextMs === undefined) return;
    const timer = setTimeout(() => setReachedMs(nextMs), nextMs - reachedMs);
    return () => clearTimeout(timer);
  }, [reachedMs]);
  return {
    reached: (part: Part) => reachedMs >= STARTS_MS[part],
    skip: () => setReachedMs(STARTS_MS.over),
  };
}
