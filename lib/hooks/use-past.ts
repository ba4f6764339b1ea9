import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { LEDGER_PAGE_SIZE, type ExerciseRange, type LedgerCursor, type XpSpan } from '@/lib/db/past';
import { statusOn, type DateRange } from '@/lib/rules/history/calendar';
import type { Today } from '@/lib/rules/today';
import { past } from '@/lib/services/past';
import type { IsoDate } from '@/types/records';

import { queryKeys } from './queries';

export type { WeekDifficulty } from '@/lib/db/difficulty';
export type { ExerciseRange, ExerciseWeek, XpPoint } from '@/lib/db/past';

/**
 * Every saved rep marks these stale, so they are read only while their screen is in view. They leave the
 * cache with that screen, so that the next account on this phone never sees them.
 */
const useWhileInView = () => ({ enabled: useIsFocused(), gcTime: 0 });

const usePast = <Data>(key: (string | number)[], queryFn: () => Promise<Data>) =>
  useQuery({
    queryKey: queryKeys.history(...key),
    queryFn,
    placeholderData: keepPreviousData,
    ...useWhileInView(),
  });

export const useXpCurve = (span: XpSpan) =>
  usePast(['xp', span.startedOn, span.date, span.totalXp], () => past.xpCurve(span));

/** The status of any date from `from` to `to`. It is undefined for a blank one, and for all while they load. */
export function useDayStatuses(today: Today, { from, to }: DateRange) {
  const { data, error, isPlaceholderData } = usePast(['days', from, to], () => past.dayMarks({ from, to }));
  const statusOf = (date: IsoDate) => (data && !isPlaceholderData ? statusOn(date, data, today) : undefined);
  return { statusOf, error };
}

export const useActivity = ({ from, to }: DateRange) =>
  usePast(['activity', from, to], () => past.activity({ from, to }));

export const useExerciseWeeks = (range: ExerciseRange) =>
  usePast(['exercise', range.exerciseId, range.from, range.to], () => past.exerciseWeeks(range));

export const usePastDifficulty = (date: IsoDate) =>
  usePast(['difficulty', date], () => past.pastDifficulty(date));

export const useLedger = () =>
  useInfiniteQuery({
    queryKey: queryKeys.history('ledger'),
    queryFn: ({ pageParam }) => past.ledgerPage(pageParam),
    initialPageParam: null as LedgerCursor | null,
    getNextPageParam: (page): LedgerCursor | undefined => page[LEDGER_PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    ...useWhileInView(),
  });
