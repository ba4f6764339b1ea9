import { TailoringFields } from '@/components/profile/TailoringFields';
import { Button } from '@/components/ui/Button';
import { Failure } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useTailoringForm } from '@/lib/hooks/use-tailoring-form';
import { useBegin } from '@/lib/hooks/use-today';

export function OnboardingScreen() {
  const form = useTailoringForm();
  const begin = useBegin();
  return (
    <Screen
      title="About you"
      footer={
        <Button label="Create my program" onPress={form.handleSubmit((values) => begin.mutate(values))} />
      }
    >
      <TailoringFields form={form} />
      <Failure error={begin.error} />
    </Screen>
  );
}
