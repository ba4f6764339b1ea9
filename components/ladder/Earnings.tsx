import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { unitOf } from '@/lib/rules/exercises';
import type { LedgerEntry, Target } from '@/types/records';

import { formatXp } from '@/lib/utils/format';
import { entryName, partName } from './wording';

interface Line {
  icon: LucideIcon;
  name: string;
  detail?: string;
  xp: number;
}

export const sumOf = (entries: readonly LedgerEntry[]): number =>
  entries.reduce((sum, { amount }) => sum + amount, 0);

function linesOf(entry: LedgerEntry, targets: readonly Target[]): Line[] {
  if (entry.parts.length === 0) return [{ icon: Trophy, name: entryName(entry), xp: entry.amount }];
  return entry.parts.map((part) => {
    const target = targets.find(({ exerciseId }) => exerciseId === part.source);
    return {
      icon: part.source === 'streak' ? Flame : EXERCISE_ICONS[part.source],
      name: part.source === 'streak' ? 'Streak bonus' : partName(part),
      detail: target && `${target.done} ${unitOf(target.exerciseId, target.done)}`,
      xp: part.xp,
    };
  });
}

/** The day's XP, line by line, with the mission first. */
export function Earnings({ entries, targets }: { entries: LedgerEntry[]; targets: readonly Target[] }) {
  const lines = [...entries]
    .sort((a, b) => b.parts.length - a.parts.length)
    .flatMap((entry) => linesOf(entry, targets));
  return (
    <Card role="list" aria-label="XP of today">
      {lines.map(({ icon, name, detail, xp }) => (
        <View key={name} accessible role="listitem" className="flex-row flex-wrap items-center gap-x-2">
          <Icon of={icon} color={icon === Flame ? 'warning' : 'accent'} />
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
