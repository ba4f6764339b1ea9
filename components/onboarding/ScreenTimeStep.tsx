import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';

import { ScreenTimeHelp } from '@/components/lock/ScreenTimeHelp';
import { SimulatedPrompt } from '@/components/lock/Simulation';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useReminderSchedule } from '@/lib/hooks/use-reminder';
import { useRequestScreenTime, useShieldStatus } from '@/lib/hooks/use-shield';

import { Explanation } from './Explanation';
import { NotificationsStep } from './NotificationsStep';
import { Step, type Place } from './Step';

const POINTS = [
  { icon: Lock, text: 'The apps you pick lock each midnight, even with this app closed.' },
  { icon: LockOpen, text: "They open when you finish the day's mission, or use your weekly joker." },
  { icon: EyeOff, text: 'We never learn which apps they are, or how you use them.' },
];

export function ScreenTimeStep({ place }: { place: Place }) {
  const permission = useShieldStatus()?.permission;
  const request = useRequestScreenTime();
  const granted = permission === 'granted';
  const refused = !granted && (request.isError || permission === 'denied' || permission === 'revoked');

  const mayAskToNotify = useReminderSchedule().data === 'askable';
  const [isAtNotifications, setAtNotifications] = useState(false);
  if (granted && mayAskToNotify && !isAtNotifications) setAtNotifications(true);
  if (isAtNotifications) return <NotificationsStep place={place} />;

  const ask = () => request.mutate(undefined, { onSuccess: () => mayAskToNotify || place.onNext() });
  const buttons = (
    <>
      {refused && <Button label="Try again" variant="outline" disabled={request.isPending} onPress={ask} />}
      <Button label="Continue" busy={request.isPending} onPress={granted || refused ? place.onNext : ask} />
    </>
  );
  return (
    <Step place={place} title="Screen Time" footer={buttons}>
      {refused && <ScreenTimeHelp />}
      <Explanation icon={Hourglass} headline="iOS does the blocking" points={POINTS} />
      {granted && <Notice tone="success" message="Screen Time access is on." />}
      <SimulatedPrompt />
    </Step>
  );
}
