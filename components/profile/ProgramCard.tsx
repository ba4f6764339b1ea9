import { Keyboard } from 'react-native';

import { LeaveQuestion } from '@/components/program/LeaveQuestion';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Failure, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { asTyped, useProgramSettingsForm } from '@/lib/hooks/use-program-settings-form';
import { useEditProfile, useToday } from '@/lib/hooks/use-today';
import { programSettingsSchema } from '@/types/records';

import { ProgramSettingsFields } from './ProgramSettingsFields';

const FIELDS = programSettingsSchema.keyof().options;

export function ProgramCard() {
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

  return (
    <Card title="Your program" className="gap-4">
      <Text variant="small" tone="muted" className="-mt-2">
        Changes apply from tomorrow.
      </Text>
      <ProgramSettingsFields form={form} />
      <Failure error={edit.error} />
      {!isDirty && changesTomorrow && (
        <Notice
          tone="success"
          message="Saved. Your new program starts tomorrow; today's mission stays as it is."
        />
      )}
      <Button label="Save program" disabled={!isDirty} busy={edit.isPending} onPress={save} />
      <LeaveQuestion hasChanges={isDirty && !edit.isPending} />
    </Card>
  );
}
