import Ticket from 'lucide-react-native/icons/ticket';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { JokerState } from '@/lib/rules/member';
import type { Today } from '@/lib/rules/today';

import { useJokerQuestion } from './use-joker-question';

const STATES: Record<JokerState, { title: string; detail: string; action: string }> = {
  available: { title: 'Joker available', detail: 'One day off a week', action: 'Use joker' },
  spent: { title: 'Joker used this week', detail: 'One day off a week', action: 'Next joker Monday' },
  waiting: { title: 'New joker waiting', detail: 'Go online once to get it', action: 'Use joker' },
};

/** `onUse` is absent while the joker can't be used. */
export function JokerStatus({ joker, onUse }: { joker: JokerState; onUse?: () => void }) {
  const { title, detail, action } = STATES[joker];
  const usable = onUse !== undefined;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View accessible className="shrink grow-[9] basis-40 flex-row items-center gap-3">
        <Icon of={Ticket} color={usable ? 'accent' : 'muted-foreground'} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="small" tone="muted">
            {joker === 'available' && !usable ? 'Not needed today' : detail}
          </Text>
        </View>
      </View>
      <Button label={action} variant="outline" className="shrink grow" disabled={!usable} onPress={onUse} />
    </View>
  );
}

/** The joker with its question, for a screen on which it has one place. */
export function JokerRow({ today }: { today: Today }) {
  const { ask, dialog } = useJokerQuestion(today);
  return (
    <>
      <JokerStatus joker={today.joker} onUse={ask} />
      {dialog}
    </>
  );
}
