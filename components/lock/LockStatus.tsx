import { Card } from '@/components/ui/Card';
import { useToday } from '@/lib/hooks/use-today';

export function LockStatus() {
  return <Card title={useToday().unlocked ? 'Unlocked until midnight' : 'Locked'} />;
}
