import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Failure, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { asTyped, useProgramSettingsForm } from '@/lib/hooks/use-program-settings-form';
import { useEditProfile, useToday } from '@/lib/hooks/use-today';
import { programSettingsSchema } from '@/types/records';

import { LeaveQuestion } from './LeaveQuestion';
import { ProgramSettingsFields } from './ProgramSettingsFields';

const FIELDS = programSettingsSchema.keyof().options;

export function AboutYouScreen() {
  const { profile, stats } = useToday();
  const form = useProgramSettingsForm(profile);
  const edit = useEditProfile();
  const { isDirty } = form.formState;
  const changesTomorrow = FIELDS.some((field) => profile[field] !== stats.profile[field]);

  const submit = form.handleSubmit((settings) =>
    edit.mutate(settings, { onSuccess: () => form.reset(asTyped(settings), { keepDirtyValues: false }) }),
  );
  function save() {
    // A wrong age is scrolled into view by taking the focus, which it can do only after giving it up.
    Keyboard.dismiss();
    return submit();
  }

  const footer = (
    <>
      <Failure error={edit.error} />
      <Button label="Save program" disabled={!isDirty} busy={edit.isPending} onPress={save} />
    </>
  );
  const isSaved = !isDirty && changesTomorrow;
  return (
    <Screen
      title="About you"
      back
      footer={isSaved ? <Notice tone="success" message="Saved. Your new program starts tomorrow." /> : footer}
    >
      <Text tone="muted">Changes apply from tomorrow. Today&apos;s mission stays as it is.</Text>
      <ProgramSettingsFields form={form} />
      <LeaveQuestion hasChanges={isDirty && !edit.isPending} />
    </Screen>
  );
}
