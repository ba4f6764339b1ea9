import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useKeyboardShown } from '@/lib/hooks/use-keyboard-shown';
import { useTodayQuery } from '@/lib/hooks/use-today';
import { useSession } from '@/stores/session';

import { AddressForm } from './AddressForm';
import { CodeScreen } from './CodeScreen';
import { Pitch } from './Pitch';
import { SignedOutMission } from './SignedOutMission';

export function WelcomeScreen() {
  const today = useTodayQuery().data;
  const reason = useSession((session) => session.reason);
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  // On a small phone the keyboard would cover the form's button.
  const typing = useKeyboardShown();

  if (sent) return <CodeScreen email={email} onBack={() => setStep({ email, sent: false })} />;
  return (
    <Screen title={today ? 'Welcome back' : undefined}>
      {!today && !typing && <Pitch />}
      {reason === 'expired' && (
        <Notice tone="warning" message="You were signed out. Your progress is still on this phone." />
      )}
      {reason === 'deleted' && !today && (
        <Notice tone="success" message="Your account and its data are deleted." />
      )}
      {today && !typing && <SignedOutMission today={today} />}
      <AddressForm email={email} onSent={(address) => setStep({ email: address, sent: true })} />
    </Screen>
  );
}
