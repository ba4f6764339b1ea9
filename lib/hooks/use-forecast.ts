import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { missionsToReach, rankDates } from '@/lib/rules/ladder/forecast';
import type { Today } from '@/lib/rules/today';

import { useToday } from './use-today';

/** Stands still while the screen is covered, so that no forecast is replayed for each rep of a workout. */
export function useTodayInView(): Today {
  const today = useToday();
  const [seen, setSeen] = useState(today);
  if (useIsFocused() && seen !== today) setSeen(today);
  return seen;
}

export const useMissionsToReach = (today: Today, totalXp: number) =>
  useMemo(() => missionsToReach(today, totalXp), [today, totalXp]);

export const useRankDates = (today: Today) => useMemo(() => rankDates(today), [today]);
