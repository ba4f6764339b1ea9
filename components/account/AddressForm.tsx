import KeyRound from 'lucide-react-native/icons/key-round';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Failure } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { passkeysAvailable, useAddressForm, usePasskeySignIn, useSendCode } from '@/lib/hooks/use-account';

interface Props {
  /** What the field starts with. */
  email: string;
  onSent: (email: string) => void;
}

export function AddressForm({ email, onSent }: Props) {
  const form = useAddressForm(email);
  const send = useSendCode();
  const passkey = usePasskeySignIn();
  const submit = form.handleSubmit(({ email }) => {
    if (send.isPending) return;
    passkey.reset();
    send.mutate(email, { onSuccess: () => onSent(email) });
  });
  const signInWithPasskey = () => {
    send.reset();
    passkey.mutate();
  };

  return (
    <Card>
      <Controller
        control={form.control}
        name="email"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label="E-mail address"
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => void submit()}
          />
        )}
      />
      <Failure error={send.error ?? passkey.error} />
      <Button label="Send me a code" busy={send.isPending} onPress={() => void submit()} />
      {passkeysAvailable() && (
        <Button
          label="Use a passkey"
          variant="outline"
          icon={KeyRound}
          busy={passkey.isPending}
          onPress={signInWithPasskey}
        />
      )}
      <Text variant="small" tone="muted" className="text-center">
        New here? The code creates your account.
      </Text>
    </Card>
  );
}
