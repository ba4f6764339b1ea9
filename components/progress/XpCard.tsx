import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Failure } from '@/components/ui/Notice';
import { useXpCurve } from '@/lib/hooks/use-history';
import type { Tally } from '@/lib/rules/tally';

import { XpChart } from './XpChart';

export function XpCard({ tally }: { tally: Tally }) {
  const { data: points = [], error } = useXpCurve(tally);
  return (
    <Card title="XP over time">
      <Failure error={error} />
      <XpChart points={points} tally={tally} />
      <LinkRow
        icon={ReceiptText}
        label="XP ledger"
        detail="Where every point came from"
        onPress={() => router.push('/ledger')}
      />
    </Card>
  );
}
