import { router } from 'expo-router';
import { View } from 'react-native';

import { amountOf } from '@/components/ladder/wording';
import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { availableExercises, EXERCISES } from '@/lib/rules/program/exercises';
import type { Today } from '@/lib/rules/today';
import { formatNumber } from '@/lib/utils/format';
import { EXERCISE_IDS } from '@/types/exercise';

/** Each exercise that the member can do or has done, with its total and its best session. */
export function RecordsCard({ today: { assumedStats, isPro } }: { today: Today }) {
  const { totals, bests } = assumedStats;
  const available = availableExercises(isPro);
  return (
    <Card title="Totals and bests" className="pb-1">
      <View role="list" aria-label="Totals and bests">
        {EXERCISE_IDS.filter((id) => available.includes(id) || totals[id] > 0).map((id) => (
          <View key={id} role="listitem" className="border-t border-border py-1">
            <LinkRow
              icon={EXERCISE_ICONS[id]}
              iconSize={32}
              label={EXERCISES[id].name}
              detail={
                bests[id]
                  ? `${amountOf(id, totals[id])}, best ${formatNumber(bests[id].count)}`
                  : 'Not tried yet'
              }
              onPress={() => router.navigate(`/exercise/${id}`)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
