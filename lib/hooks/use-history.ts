import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { LEDGER_PAGE_SIZE, type LedgerCursor, type XpSpan } from '@/lib/db/history';
import { history } from '@/lib/services/history';
import type { IsoDate } from '@/types/records';

import { queryKeys } from './queries';

export type { XpPoint } from '@/lib/db/history';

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
  usePast(['xp', span.startedOn, span.date, span.totalXp], () => history.xpCurve(span));

export const useMonth = (month: string) => usePast(['month', month], () => history.month(month));

export const useWeekTotals = (monday: IsoDate) => usePast(['week', monday], () => history.weekTotals(monday));

export const useLedger = () =>
  useInfiniteQuery({
    queryKey: queryKeys.history('ledger'),
    queryFn: ({ pageParam }) => history.ledgerPage(pageParam),
    initialPageParam: null as LedgerCursor | null,
    getNextPageParam: (page): LedgerCursor | undefined => page[LEDGER_PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    ...useWhileInView(),
  });
