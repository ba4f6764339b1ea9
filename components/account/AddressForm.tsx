import KeyRound from 'lucide-react-native/icons/key-round';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Failure, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { passkeysAvailable, useAddressForm, usePasskeySignIn, useSendCode } from '@/lib/hooks/use-auth';
import { readableAddress } from '@/types/input';

interface Props {
  /** What the field starts with. */
  email: string;
  /** Called once this address has a code to enter. */
  onSent: (email: string) => void;
}

export function AddressForm({ email, onSent }: Props) {
  const form = useAddressForm(readableAddress(email));
  const send = useSendCode();
  const passkey = usePasskeySignIn();
  const submit = form.handleSubmit(({ email }) => {
    if (send.isPending) return;
    passkey.reset();
    send.mutate(email, { onSuccess: () => onSent(email) });
  });
  const enterCode = form.handleSubmit(({ email }) => onSent(email));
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
      {/* A phone does not say whether it has no passkey or the member closed the sheet. */}
      {passkey.data === false && (
        <Notice
          title="No passkey was used"
          message="If this phone has none, sign in with a code. You can then add one under Profile, Account."
        />
      )}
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
      <Button label="I already have a code" variant="ghost" onPress={() => void enterCode()} />
      <Text variant="small" tone="muted" className="text-center">
        New here? The code creates your account.
      </Text>
    </Card>
  );
}
