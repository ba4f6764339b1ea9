import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLocksApps } from '@/lib/hooks/use-locks-apps';
import { useSpendJoker } from '@/lib/hooks/use-today';
import { isOpen } from '@/lib/rules/missions/mission';
import type { Today } from '@/lib/rules/today';
import type { IsoDate } from '@/types/records';

import { jokerWarning } from './wording';

/** The question belongs to the screen, so it stays open while the row that asked it moves to another card. */
export function useJokerQuestion(today: Today) {
  const { joker, mission } = today;
  const usable = joker === 'available' && isOpen(mission);
  const locksApps = useLocksApps();
  const spend = useSpendJoker();
  // Midnight withdraws the question, so that an answer about one day never spends the joker on the next.
  const [askedOn, setAskedOn] = useState<IsoDate | null>(null);

  const ask = () => {
    spend.reset();
    setAskedOn(mission.date);
  };
  const dialog = (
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
  );
  return { ask: usable ? ask : undefined, dialog };
}
