import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { isEarned } from '@/lib/rules/missions/mission';
import type { Today } from '@/lib/rules/today';
import { reminder } from '@/lib/services/notifier';

import { queryClient, queryKeys } from './queries';
import { useTodayQuery } from './use-today';

const SCHEDULE_KEY = queryKeys.device('reminder');

const readToday = () => queryClient.getQueryData<Today>(queryKeys.today) ?? null;

/** What the schedule depends on. No rep but a mission's last changes it. */
const basisOf = ({ profile, mission, progress }: Today) => [
  profile.reminderTime,
  mission.date,
  mission.deadline,
  isEarned(mission),
  progress.currentStreak,
];

/**
 * Keeps the phone's schedule in step with the day, and yields the permission. It runs again on foreground,
 * since the member may have changed the permission or the time zone in the meantime.
 */
export function useReminderSchedule() {
  const { data: today } = useTodayQuery();
  return useQuery({
    queryKey: [...SCHEDULE_KEY, today && basisOf(today)],
    queryFn: () => reminder.follow(readToday),
    enabled: today !== undefined,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

export const useAllowNotifications = () =>
  useMutation({
    mutationFn: reminder.requestPermission,
    onSettled: () => queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY }),
  });
