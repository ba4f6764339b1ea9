import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSpendJoker } from '@/lib/hooks/use-today';
import type { JokerState } from '@/lib/rules/member';
import type { Today } from '@/lib/rules/today';
import type { IsoDate } from '@/types/records';

import { StatusRow } from './StatusRow';
import { jokerWarning } from './wording';

const STATES: Record<JokerState, { title: string; detail: string; action: string }> = {
  available: { title: 'Joker available', detail: 'One day off a week', action: 'Use joker' },
  spent: { title: 'Joker used this week', detail: 'One day off a week', action: 'Next joker Monday' },
  waiting: { title: 'New joker waiting', detail: 'Go online once to get it', action: 'Use joker' },
};

export function JokerRow({ today }: { today: Today }) {
  const { joker, unlocked, mission } = today;
  const { title, detail, action } = STATES[joker];
  const usable = joker === 'available' && !unlocked;
  const spend = useSpendJoker();
  // Midnight withdraws the question, so that an answer about one day never spends the joker on the next.
  const [askedOn, setAskedOn] = useState<IsoDate | null>(null);

  function ask() {
    spend.reset();
    setAskedOn(mission.date);
  }

  return (
    <StatusRow
      icon={Ticket}
      color={usable ? 'accent' : 'subtle'}
      title={title}
      detail={joker === 'available' && unlocked ? 'Not needed today' : detail}
    >
      <Button label={action} variant="outline" className="shrink grow" disabled={!usable} onPress={ask} />
      <ConfirmDialog
        open={usable && askedOn === mission.date}
        title="Use this week's joker?"
        message={jokerWarning(today)}
        confirmLabel="Use joker"
        busy={spend.isPending}
        error={spend.error}
        onConfirm={() => spend.mutate()}
        onCancel={() => setAskedOn(null)}
      />
    </StatusRow>
  );
}
