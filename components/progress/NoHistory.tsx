import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { MissionStatus } from '@/types/records';

/** Stands in for a history until the first XP is paid. `status` is that of today's mission. */
export function NoHistory({ status }: { status: MissionStatus }) {
  const [title, message] =
    status === 'completed'
      ? ['Your first mission is done', 'Its XP shows here once this phone is online.']
      : [
          'Your first mission is waiting',
          status === 'joker'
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
