import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { WeekDifficulty } from '@/lib/hooks/use-past';
import { mondayOf } from '@/lib/rules/time/dates';
import { MAX_DIFFICULTY } from '@/lib/rules/program/program';
import type { Today } from '@/lib/rules/today';
import { classes } from '@/lib/theme/classes';
import { formatDate } from '@/lib/utils/format';

import { Easier } from './Easier';
import { trendSentence } from './wording';

const STEPS = Array.from({ length: MAX_DIFFICULTY }, (_, index) => index + 1);
const STEP_PX = 4;

function Scale({ difficulty }: { difficulty: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Difficulty ${difficulty} of ${MAX_DIFFICULTY}`}
      className="gap-2"
    >
      <View className="flex-row items-baseline gap-1.5">
        <Text variant="display">{difficulty}</Text>
        <Text tone="muted">of {MAX_DIFFICULTY}</Text>
      </View>
      <View className="flex-row gap-[3px]">
        {STEPS.map((step) => (
          <View
            key={step}
            className={classes(
              'h-[10px] flex-1 rounded-[3px]',
              step <= difficulty ? 'bg-accent' : 'bg-border',
            )}
          />
        ))}
      </View>
    </View>
  );
}

function Weeks({ weeks }: { weeks: readonly WeekDifficulty[] }) {
  const last = weeks.length - 1;
  return (
    <View
      accessible
      role="img"
      aria-label={`Difficulty by week: ${weeks.map(({ difficulty }) => difficulty).join(', ')}`}
      className="gap-1"
    >
      <View className="flex-row items-end gap-1.5 border-b border-border">
        {weeks.map(({ monday, difficulty }, index) => (
          <View key={monday} className="flex-1 gap-0.5">
            {/* The figure is part of the drawing, so it keeps its size under large text. */}
            <Text
              allowFontScaling={false}
              tone={index === last ? 'accent' : 'muted'}
              className="text-center text-[11px] font-medium tabular-nums leading-[14px]"
            >
              {difficulty}
            </Text>
            <View
              className={classes('rounded-t', index === last ? 'bg-accent' : 'bg-accent/30')}
              style={{ height: difficulty * STEP_PX }}
            />
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption" tone="muted">
          {weeks[0] && `Week of ${formatDate(weeks[0].monday, 'd MMM')}`}
        </Text>
        <Text variant="caption" tone="muted">
          This week
        </Text>
      </View>
    </View>
  );
}

/** Where difficulty stands on its scale, and how it got there. */
export function DifficultyCard({ today, past }: { today: Today; past: readonly WeekDifficulty[] }) {
  const { mission, stats } = today;
  const weeks = [...past, { monday: mondayOf(stats.date), difficulty: mission.difficulty }];
  return (
    <Card title="Difficulty">
      <Scale difficulty={mission.difficulty} />
      <Text variant="small" tone="muted">
        {trendSentence(weeks)}
      </Text>
      {past.length > 0 && <Weeks weeks={weeks} />}
      <Easier today={today} />
    </Card>
  );
}
