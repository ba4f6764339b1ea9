import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { reminder } from '@/lib/services/notifier';
import { parseTimeOfDay } from '@/lib/services/notifier/time-of-day';

import { queryClient, queryKeys } from './queries';
import { useTodayQuery } from './use-today';

const SCHEDULE_KEY = queryKeys.device('reminder');

/**
 * Keeps the phone's schedule equal to the profile's time, and yields the permission. It runs again on
 * foreground, since the member may have changed the permission or the time zone in the meantime.
 */
export function useReminderSchedule() {
  const { data: today } = useTodayQuery();
  const time = today?.profile.reminderTime ?? null;
  return useQuery({
    queryKey: [...SCHEDULE_KEY, time],
    queryFn: () => reminder.follow(time),
    enabled: today !== undefined,
    staleTime: 0,
  });
}

export const useAllowNotifications = () =>
  useMutation({
    mutationFn: reminder.requestPermission,
    onSettled: () => queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY }),
  });

const schema = z.object({
  time: z.string().transform(parseTimeOfDay).pipe(z.string('Enter a time such as 7:30, 19:00 or 7pm.')),
});

/** Follows `saved` when it changes, as by sync, without discarding what is being typed. */
export const useReminderForm = (saved: string | null) =>
  useForm({
    resolver: zodResolver(schema),
    values: { time: saved ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
