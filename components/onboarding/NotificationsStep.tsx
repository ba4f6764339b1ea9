import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Hand from 'lucide-react-native/icons/hand';

import { Button } from '@/components/ui/Button';
import { Failure } from '@/components/ui/Notice';
import { useAllowNotifications, useReminderSchedule } from '@/lib/hooks/use-reminder';

import { Explanation } from './Explanation';
import { RefusedNotice } from './RefusedNotice';
import { Step, type Place } from './Step';

const POINTS = [
  { icon: Hand, text: "Tap the button on a locked app, and a notification takes you to today's mission." },
  { icon: BellOff, text: 'You get no others, unless you set a daily reminder.' },
];

/** The second half of the Screen Time step, since a notification is the shield's only way into the app. */
export function NotificationsStep({ place }: { place: Place }) {
  const refused = useReminderSchedule().data === 'refused';
  const allow = useAllowNotifications();
  const ask = () =>
    allow.mutate(undefined, { onSuccess: (answer) => answer === 'refused' || place.onNext() });
  const button = (
    <Button label="Continue" busy={allow.isPending} onPress={allow.isIdle ? ask : place.onNext} />
  );
  return (
    <Step place={place} title="Notifications" footer={button}>
      {refused && (
        <RefusedNotice
          title="Notifications are off"
          message="Your apps still lock, and you open this one yourself. To change that, open Settings and turn on Notifications."
        />
      )}
      <Failure error={allow.error} />
      <Explanation icon={Bell} headline="From a locked app to your mission" points={POINTS} />
    </Step>
  );
}
