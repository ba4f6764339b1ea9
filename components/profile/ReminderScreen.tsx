import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { Failure, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAllowNotifications } from '@/lib/hooks/use-reminder';
import { useEditProfile, useToday } from '@/lib/hooks/use-today';
import { WARNING_TIME } from '@/lib/services/notifier/rings';

import { ReminderStatus } from './ReminderStatus';
import { TimePicker } from './TimePicker';

const FIRST_TIME = '19:00';

/** Each change is saved at once. */
export function ReminderScreen() {
  const saved = useToday().profile.reminderTime;
  const edit = useEditProfile();
  const allow = useAllowNotifications();
  const time = edit.isPending || edit.isError ? (edit.variables.reminderTime ?? null) : saved;

  const save = (reminderTime: string | null) =>
    edit.mutate(
      { reminderTime },
      { onSuccess: () => saved === null && reminderTime !== null && allow.mutate() },
    );

  return (
    <Screen title="Reminder" back>
      <Card>
        <CheckRow
          label="Remind me each day"
          checked={time !== null}
          onChange={(isOn) => save(isOn ? FIRST_TIME : null)}
        />
        {time !== null && <TimePicker label="Reminder time" value={time} onChange={save} />}
        <Text variant="small" tone="muted">
          It stays silent once the mission is done or the joker is used. When your streak is at stake, one
          more comes at {WARNING_TIME}.
        </Text>
      </Card>
      <Failure error={allow.error} />
      {edit.error ? (
        <Notice tone="destructive" title="Not saved" message={edit.error.message}>
          <Button label="Try again" variant="outline" onPress={() => save(time)} />
        </Notice>
      ) : (
        saved !== null && !allow.isPending && <ReminderStatus time={saved} onAllow={() => allow.mutate()} />
      )}
    </Screen>
  );
}
