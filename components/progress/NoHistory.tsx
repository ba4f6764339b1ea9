import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Today } from '@/lib/rules/today';

/** Stands in for a history until the first XP is paid. */
export function NoHistory({ today: { assumedStats, mission } }: { today: Today }) {
  const [title, message] =
    assumedStats.missions > 0
      ? ['Your first mission is done', 'Its XP shows here once this phone is online.']
      : [
          'Your first mission is waiting',
          mission.status === 'joker'
            ? 'Today is a joker day, so your climb starts tomorrow.'
            : 'Complete it from Home, and your climb starts here.',
        ];
  return (
    <Card className="items-center gap-1 border-0 bg-accent-soft">
      <Text variant="label" className="text-center">
        {title}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {message}
      </Text>
    </Card>
  );
}
