import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocksApps } from '@/lib/hooks/use-locks-apps';
import { useSpendJoker } from '@/lib/hooks/use-today';
import type { JokerState } from '@/lib/rules/account';
import { isOpen } from '@/lib/rules/mission';
import type { Today } from '@/lib/rules/today';
import type { IsoDate } from '@/types/records';

import { jokerWarning } from './wording';

const STATES: Record<JokerState, { title: string; detail: string; action: string }> = {
  available: { title: 'Joker available', detail: 'One day off a week', action: 'Use joker' },
  spent: { title: 'Joker used this week', detail: 'One day off a week', action: 'Next joker Monday' },
  waiting: { title: 'New joker waiting', detail: 'Go online once to get it', action: 'Use joker' },
};

export function JokerRow({ today }: { today: Today }) {
  const { joker, mission } = today;
  const { title, detail, action } = STATES[joker];
  const usable = joker === 'available' && isOpen(mission);
  const locksApps = useLocksApps();
  const spend = useSpendJoker();
  // Midnight withdraws the question, so that an answer about one day never spends the joker on the next.
  const [askedOn, setAskedOn] = useState<IsoDate | null>(null);

  function ask() {
    spend.reset();
    setAskedOn(mission.date);
  }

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
      <Button label={action} variant="outline" className="shrink grow" disabled={!usable} onPress={ask} />
      <ConfirmDialog
        open={usable && askedOn === mission.date}
        title="Use this week's joker?"
        message={jokerWarning(today, locksApps)}
        confirmLabel="Use joker"
        busy={spend.isPending}
        error={spend.error}
        onConfirm={() => spend.mutate()}
        onCancel={() => setAskedOn(null)}
      />
    </View>
  );
}
