import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { View } from 'react-native';

import { ReminderStatus } from '@/components/profile/ReminderStatus';
import { Button } from '@/components/ui/Button';
import { Failure } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAllowNotifications, useReminderSchedule } from '@/lib/hooks/use-reminder';
import { useEditProfile } from '@/lib/hooks/use-today';
import { daysBetween } from '@/lib/rules/time/dates';
import type { Today } from '@/lib/rules/today';
import { useDismissal } from '@/stores/dismissed-cards';

import { PassingCard } from './PassingCard';

const TIMES = ['08:00', '12:30', '19:00'];
const OFFERED_DAYS = 7;

/** Offers the daily reminder in a member's first week, until they set one or put the card away. */
export function ReminderOffer({ today: { profile, stats } }: { today: Today }) {
  const { dismissed, dismiss } = useDismissal('reminder', profile.id);
  const edit = useEditProfile();
  const allow = useAllowNotifications();
  const mustAsk = useReminderSchedule().data === 'askable';
  const [timeToAskFor, setTimeToAskFor] = useState<string | null>(null);
  const isNew = daysBetween(stats.startedOn, stats.date) < OFFERED_DAYS;
  const { reminderTime } = profile;
  if (dismissed || !isNew || (reminderTime !== null && !edit.isSuccess)) return null;

  const save = (time: string) =>
    edit.mutate({ reminderTime: time }, { onSettled: () => setTimeToAskFor(null) });
  if (timeToAskFor !== null) {
    return (
      <PassingCard icon={Bell} title={`A reminder at ${timeToAskFor}`}>
        <Text variant="small" tone="muted">
          It comes as a notification, which your phone asks you about next.
        </Text>
        <Button
          label="Continue"
          variant="outline"
          busy={allow.isPending || edit.isPending}
          onPress={() => allow.mutate(undefined, { onSettled: () => save(timeToAskFor) })}
        />
      </PassingCard>
    );
  }
  return (
    <PassingCard icon={Bell} title="A daily reminder?" onDismiss={dismiss}>
      <Failure error={edit.error ?? allow.error} />
      {reminderTime === null ? (
        <>
          <Text variant="small" tone="muted">
            A streak is easier to keep at a set hour. You can change it in Profile.
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {TIMES.map((time) => (
              <Button
                key={time}
                label={time}
                aria-label={`Remind me at ${time}`}
                variant="outline"
                className="grow px-2"
                disabled={edit.isPending}
                onPress={() => (mustAsk ? setTimeToAskFor(time) : save(time))}
              />
            ))}
          </View>
        </>
      ) : (
        <ReminderStatus time={reminderTime} onAllow={() => allow.mutate()} />
      )}
    </PassingCard>
  );
}
