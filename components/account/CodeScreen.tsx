import { Controller } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Failure, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useCodeForm, useCodeSignIn, useSendCode } from '@/lib/hooks/use-auth';
import { codeSchema, readableAddress } from '@/types/input';

const codeIn = (text: string) => codeSchema.safeParse(text).data;

export function CodeScreen({ email, onBack }: { email: string; onBack: () => void }) {
  const form = useCodeForm(email);
  const signIn = useCodeSignIn();
  const resend = useSendCode();
  const submit = form.handleSubmit((answer) => {
    if (signIn.isPending) return;
    resend.reset();
    signIn.mutate(answer);
  });
  const sendAgain = () => {
    signIn.reset();
    resend.mutate(email, { onSuccess: () => form.reset() });
  };

  return (
    <Screen title="Check your e-mail" back={onBack}>
      <Text tone="muted">
        Enter the six digits that we sent to <Text variant="label">{readableAddress(email)}</Text>.
      </Text>
      <Controller
        control={form.control}
        name="code"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label="Code"
            value={value}
            onChangeText={(text) => {
              if (signIn.isPending) return;
              onChange(text);
              // The same wrong code is not sent again, since each try counts against it.
              if (codeIn(text) === codeIn(value)) return;
              signIn.reset();
              if (codeIn(text)) void submit();
            }}
            error={fieldState.error?.message}
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            onSubmitEditing={() => void submit()}
            className="min-h-14 text-center text-[1.5rem] font-semibold tracking-widest"
          />
        )}
      />
      <Failure error={signIn.error ?? resend.error} />
      {resend.isSuccess && (
        <Notice tone="success" message="A new code is on its way. Earlier ones no longer work." />
      )}
      <Button label="Sign in" busy={signIn.isPending} onPress={() => void submit()} />
      <Button label="Send a new code" variant="ghost" busy={resend.isPending} onPress={sendAgain} />
    </Screen>
  );
}
