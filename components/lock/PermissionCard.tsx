import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useRequestScreenTime } from '@/lib/hooks/use-shield';

import { ScreenTimeHelp } from './ScreenTimeHelp';

export function PermissionCard({ refused }: { refused: boolean }) {
  const request = useRequestScreenTime();
  return (
    <Card title="Screen Time">
      <Text tone="muted">
        iOS does the blocking, and asks for your permission first. Then you pick the apps.
      </Text>
      {(refused || request.isError) && <ScreenTimeHelp />}
      <Button label="Continue" busy={request.isPending} onPress={() => request.mutate()} />
    </Card>
  );
}
