import { Controller } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Failure } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { TextField } from '@/components/ui/TextField';
import { useAllowNotifications, useReminderForm } from '@/lib/hooks/use-reminder';
import { useEditProfile, useToday } from '@/lib/hooks/use-today';

import { ReminderStatus } from './ReminderStatus';

export function ReminderCard() {
  const saved = useToday().profile.reminderTime;
  const form = useReminderForm(saved);
  const edit = useEditProfile();
  const allow = useAllowNotifications();

  const save = (reminderTime: string | null) =>
    edit.mutate(
      { reminderTime },
      {
        onSuccess() {
          form.reset({ time: reminderTime ?? '' }, { keepDirtyValues: false });
          Keyboard.dismiss();
          if (reminderTime !== null) allow.mutate();
        },
      },
    );
  const submit = form.handleSubmit(({ time }) => save(time));

  return (
    <Card title="Daily reminder" aside={saved === null && <Tag label="Off" tone="muted" />}>
      <Controller
        control={form.control}
        name="time"
        render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
          <TextField
            ref={ref}
            label="Reminder time"
            placeholder="7:30 or 7pm"
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            onSubmitEditing={() => void submit()}
            error={fieldState.error?.message}
          />
        )}
      />
      <Failure error={edit.error ?? allow.error} />
      {saved !== null && <ReminderStatus time={saved} onAllow={() => allow.mutate()} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Set reminder"
          variant="outline"
          className="shrink grow"
          busy={edit.isPending}
          onPress={submit}
        />
        {saved !== null && (
          <Button label="Turn off" variant="ghost" className="shrink grow" onPress={() => save(null)} />
        )}
      </View>
    </Card>
  );
}
