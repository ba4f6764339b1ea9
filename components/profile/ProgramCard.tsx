import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Failure, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { asTyped, useTailoringForm } from '@/lib/hooks/use-tailoring-form';
import { useEditProfile, useToday } from '@/lib/hooks/use-today';
import { tailoringSchema } from '@/types/records';

import { TailoringFields } from './TailoringFields';

const FIELDS = tailoringSchema.keyof().options;

export function ProgramCard() {
  const { profile, tally } = useToday();
  const form = useTailoringForm(profile);
  const edit = useEditProfile();
  const { isDirty } = form.formState;
  const changesTomorrow = FIELDS.some((field) => profile[field] !== tally.profile[field]);

  const submit = form.handleSubmit((tailoring) =>
    edit.mutate(tailoring, { onSuccess: () => form.reset(asTyped(tailoring), { keepDirtyValues: false }) }),
  );
  function save() {
    // A wrong age is scrolled into view by taking the focus, which it can do only after giving it up.
    Keyboard.dismiss();
    return submit();
  }

  return (
    <Card title="Your program" className="gap-4">
      <Text variant="small" tone="subtle" className="-mt-2">
        Changes apply from tomorrow.
      </Text>
      <TailoringFields form={form} />
      <Failure error={edit.error} />
      {!isDirty && changesTomorrow && (
        <Notice
          tone="success"
          message="Saved. Your new program starts tomorrow; today's mission stays as it is."
        />
      )}
      <Button label="Save program" disabled={!isDirty} busy={edit.isPending} onPress={save} />
    </Card>
  );
}
