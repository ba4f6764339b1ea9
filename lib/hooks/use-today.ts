import { useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Today } from '@/lib/rules/today';
import { training } from '@/lib/services/training';

import { queryClient, queryKeys } from './queries';

/** Mirrors every transaction into the query cache. Returns the way to stop. */
export const mirrorTraining = (): (() => void) =>
  training.subscribe((today) => {
    queryClient.setQueryData(queryKeys.today, today);
    void queryClient.invalidateQueries({ queryKey: queryKeys.history() });
  });

/** `data` is null before onboarding. */
export const useTodayQuery = () => useQuery({ queryKey: queryKeys.today, queryFn: training.refresh });

export const TodayContext = createContext<Today | null>(null);

/** The present, on any screen that is only reached after onboarding. */
export function useToday(): Today {
  const today = use(TodayContext);
  if (!today) throw new Error('This screen needs an onboarded account.');
  return today;
}

export const useBegin = () => useMutation({ mutationFn: training.begin });
export const useEditProfile = () => useMutation({ mutationFn: training.editProfile });
export const useSpendJoker = () => useMutation({ mutationFn: training.spendJoker });
export const useJoinChallenge = () => useMutation({ mutationFn: training.joinChallenge });
export const useCelebrate = () => useMutation({ mutationFn: training.celebrate });
export const useCelebrateStar = () => useMutation({ mutationFn: training.celebrateStar });
export const useMarkShown = () => useMutation({ mutationFn: training.markShown });
