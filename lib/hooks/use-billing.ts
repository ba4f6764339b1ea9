import { useMutation, useQuery } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { subscription } from '@/lib/services/billing';
import { training } from '@/lib/services/training';

import { queryKeys } from './queries';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 15 * millisecondsInMinute;

/** Screens read Pro from `today`, which follows only at the next transaction. */
const thenRefresh =
  <T>(action: () => Promise<T>) =>
  () =>
    action().finally(training.refresh);

/** Asks the store at launch, on foreground and hourly, and keeps trying while it does not answer. */
export function useProChecks(): void {
  useQuery({
    queryKey: queryKeys.billing('check'),
    queryFn: thenRefresh(() => subscription.check().then(() => null)),
    refetchOnWindowFocus: 'always',
    refetchInterval: millisecondsInHour,
    retry: true,
    retryDelay: (failures) => Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS),
    notifyOnChangeProps: [],
  });
}

export const useOffer = () =>
  useQuery({ queryKey: queryKeys.billing('offer'), queryFn: subscription.getOffer, staleTime: 0 });

export const useBuyPro = () => useMutation({ mutationFn: thenRefresh(subscription.buy) });
export const useRestorePro = () => useMutation({ mutationFn: thenRefresh(subscription.restore) });
