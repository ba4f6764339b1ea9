import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatXp } from '@/lib/utils/format';
import type { LedgerEntry, Target } from '@/types/records';

import { sumOf } from './payments';
import { amountOf, entryName, partName } from './wording';

interface Line {
  icon: LucideIcon;
  name: string;
  detail?: string;
  xp: number;
}

function linesOf(entry: LedgerEntry, targets: readonly Target[]): Line[] {
  if (entry.cause === 'challenge') return [{ icon: Trophy, name: entryName(entry), xp: entry.amount }];
  return entry.parts.map((part) => {
    const target = targets.find(({ exerciseId }) => exerciseId === part.source);
    return {
      icon: part.source === 'streak' ? Flame : EXERCISE_ICONS[part.source],
      name: part.source === 'streak' ? 'Streak bonus' : partName(part),
      detail: target && amountOf(target.exerciseId, target.done),
      xp: part.xp,
    };
  });
}

/** XP, line by line, with the mission first. */
export function Earnings({ entries, targets = [] }: { entries: LedgerEntry[]; targets?: readonly Target[] }) {
  const lines = [...entries]
    .sort((a, b) => b.parts.length - a.parts.length)
    .flatMap((entry) => linesOf(entry, targets));
  return (
    <Card role="list" aria-label="XP earned">
      {lines.map(({ icon, name, detail, xp }) => (
        <View key={name} accessible role="listitem" className="flex-row flex-wrap items-center gap-x-2">
          <Icon of={icon} color={icon === Flame ? 'warning' : 'accent'} size={24} />
          <Text className="shrink">{name}</Text>
          {detail !== undefined && (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          )}
          <Text variant="label" className="ml-auto tabular-nums">
            +{xp}
          </Text>
        </View>
      ))}
      <View
        accessible
        role="listitem"
        className="flex-row flex-wrap justify-between border-t border-border pt-3"
      >
        <Text className="font-semibold">Total</Text>
        <Text className="font-semibold tabular-nums">{formatXp(sumOf(entries))}</Text>
      </View>
    </Card>
  );
}
