import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Hand from 'lucide-react-native/icons/hand';

import { Button } from '@/components/ui/Button';

import { Explanation } from './Explanation';
import { Step, type Place } from './Step';

const POINTS = [
  { icon: Hand, text: "Tap the button on a locked app, and a notification takes you to today's mission." },
  { icon: BellOff, text: 'You get no others, unless you set a daily reminder.' },
];

interface Props {
  place: Place;
  busy: boolean;
  onAsk: () => void;
}

/** The second half of the Screen Time step, since a notification is the shield's only way into the app. */
export function NotificationsStep({ place, busy, onAsk }: Props) {
  return (
    <Step
      place={place}
      title="Notifications"
      footer={<Button label="Continue" busy={busy} onPress={onAsk} />}
    >
      <Explanation icon={Bell} headline="From a locked app to your mission" points={POINTS} />
    </Step>
  );
}
