import { View } from 'react-native';

import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Text } from '@/components/ui/Text';
import type { NewBest } from '@/lib/rules/ladder/bests';
import { EXERCISES } from '@/lib/rules/program/exercises';
import { formatNumber } from '@/lib/utils/format';

import { Medal } from './BadgeMedal';
import { Burst } from './Burst';
import { METALS } from './insignia/metals';
import { Reveal } from './Reveal';
import { amountOf, BEST_NAMES } from './wording';

/** A gold medal for each, which lands when `shown`. */
export function NewBests({ bests, shown = true }: { bests: readonly NewBest[]; shown?: boolean }) {
  if (bests.length === 0) return null;
  return (
    <Reveal shown={shown}>
      <View
        role="list"
        aria-label="New bests"
        className="overflow-hidden rounded-xl bg-warning-soft px-3 py-1.5"
      >
        {bests.map(({ exerciseId, kind, count, previous }) => (
          <View
            key={`${exerciseId} ${kind}`}
            accessible
            role="listitem"
            className="flex-row flex-wrap items-center gap-x-3 py-1.5"
          >
            <View>
              {shown && <Burst color={METALS.gold.light} size={112} sparkling />}
              <Reveal shown={shown} fromScale={2.2}>
                <Medal
                  metal={METALS.gold}
                  icon={EXERCISE_ICONS[exerciseId]}
                  label={`+${formatNumber(count - previous)}`}
                  size={64}
                />
              </Reveal>
            </View>
            <View className="shrink grow basis-28">
              <Text variant="caption" tone="warning" className="font-semibold">
                New {BEST_NAMES[kind].toLowerCase()}
              </Text>
              <Text className="text-lg font-semibold">
                {EXERCISES[exerciseId].name}: {amountOf(exerciseId, count)}
              </Text>
              <Text variant="small" tone="muted">
                {kind === 'set' ? 'Without a break, up' : 'Up'} from {formatNumber(previous)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Reveal>
  );
}
