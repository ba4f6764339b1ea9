import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useKeyboardShown } from '@/lib/hooks/use-keyboard-shown';
import { useShieldStatus } from '@/lib/hooks/use-shield';
import { useTodayQuery } from '@/lib/hooks/use-today';
import { useAuth } from '@/stores/auth';

import { AddressForm } from './AddressForm';
import { CodeScreen } from './CodeScreen';
import { OldHistoryScreen } from './OldHistoryScreen';
import { Pitch } from './Pitch';
import { SignedOutMission } from './SignedOutMission';

export function WelcomeScreen() {
  const today = useTodayQuery().data;
  const reason = useAuth((state) => state.reason);
  const oldHistoryOf = useAuth((state) => state.oldHistoryOf);
  const hasApps = Boolean(useShieldStatus()?.selection);
  const isBack = Boolean(today) || hasApps;
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  // On a small phone the keyboard would cover the form's button.
  const typing = useKeyboardShown();

  const backToAddress = () => setStep({ email, sent: false });
  if (oldHistoryOf) return <OldHistoryScreen email={oldHistoryOf} onBack={backToAddress} />;
  if (sent) return <CodeScreen email={email} onBack={backToAddress} />;
  return (
    <Screen title={isBack ? 'Welcome back' : undefined}>
      {!isBack && !typing && <Pitch />}
      {reason === 'expired' && (
        <Notice tone="warning" message="You were signed out. Your progress is still on this phone." />
      )}
      {reason === 'deleted' && !today && (
        <Notice tone="success" message="Your account and its data are deleted." />
      )}
      {isBack && !typing && <SignedOutMission today={today ?? null} />}
      <AddressForm email={email} onSent={(address) => setStep({ email: address, sent: true })} />
      <Button label="Privacy" variant="ghost" onPress={() => router.push('/your-privacy')} />
    </Screen>
  );
}
