import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { mondayOutlook, type MondayOutcome } from '@/lib/rules/program/outlook';
import type { Today } from '@/lib/rules/today';

import { conditionOf, mondayReason, mondaySentence, moveOf } from './wording';

function OutcomeRow({ outcome }: { outcome: MondayOutcome }) {
  const { from, to } = outcome;
  const rises = to > from;
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border py-2.5"
    >
      <Text variant="small" className="shrink">
        {conditionOf(outcome)}
      </Text>
      <View className="shrink flex-row items-center gap-2">
        <Text
          variant="small"
          tone={rises ? 'success' : 'muted'}
          className="shrink font-semibold tabular-nums"
        >
          {moveOf(outcome)}
        </Text>
        <Icon
          of={rises ? TrendingUp : to < from ? TrendingDown : Minus}
          size={18}
          color={rises ? 'success-ink' : 'muted-foreground'}
        />
      </View>
    </View>
  );
}

/** What Monday will bring, and what would change that. */
export function MondayCard({ today }: { today: Today }) {
  const { assumedStats } = today;
  const outlook = mondayOutlook(today);
  const { outcomes } = outlook;
  return (
    <Card
      title="On Monday"
      aside={<Tag tone="muted" label={`${assumedStats.week.completed} done this week`} />}
    >
      <View className="gap-1">
        <Text variant="label">{mondaySentence(outlook)}.</Text>
        <Text variant="small" tone="muted">
          {mondayReason(outlook, assumedStats)}
        </Text>
      </View>
      {outcomes.length > 1 && (
        <View className="-mb-2">
          {outcomes.map((outcome) => (
            <OutcomeRow key={outcome.missions} outcome={outcome} />
          ))}
        </View>
      )}
    </Card>
  );
}
