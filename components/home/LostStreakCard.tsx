import Sunrise from 'lucide-react-native/icons/sunrise';

import { Text } from '@/components/ui/Text';
import type { Today } from '@/lib/rules/today';
import { useDismissal } from '@/stores/dismissed-cards';

import { PassingCard } from './PassingCard';
import { lostStreakSentence } from './wording';

export function LostStreakCard({ today }: { today: Today }) {
  const sentence = lostStreakSentence(today);
  const { dismissed, dismiss } = useDismissal('lostStreak', today.stats.lostStreak?.missedOn ?? '');
  if (sentence === null || dismissed) return null;
  return (
    <PassingCard icon={Sunrise} title="A fresh start" onDismiss={dismiss}>
      <Text variant="small">{sentence}</Text>
    </PassingCard>
  );
}
