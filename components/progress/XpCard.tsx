import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Failure } from '@/components/ui/Notice';
import { useXpCurve } from '@/lib/hooks/use-past';
import type { Stats } from '@/lib/rules/history/stats';

import { XpChart } from './XpChart';

export function XpCard({ stats }: { stats: Stats }) {
  const { data: points = [], error } = useXpCurve(stats);
  return (
    <Card title="XP over time">
      <Failure error={error} />
      <XpChart points={points} stats={stats} />
      <LinkRow
        icon={ReceiptText}
        label="XP ledger"
        detail="Where every point came from"
        onPress={() => router.push('/ledger')}
      />
    </Card>
  );
}
