import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import { amountOf } from '@/components/ladder/wording';
import { Button } from '@/components/ui/Button';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { Failure } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useEditProfile } from '@/lib/hooks/use-today';
import { EXERCISES } from '@/lib/rules/program/exercises';
import { tomorrowOf } from '@/lib/rules/program/outlook';
import { targetOf } from '@/lib/rules/program/program';
import { programExercises } from '@/lib/rules/program/rotation';
import type { Today } from '@/lib/rules/today';

/** Shows the targets of the level's start, and asks before going back to them. */
export function EasierSheet({ today, onClose }: { today: Today; onClose: () => void }) {
  const { mission, assumedStats, isPro } = today;
  const { difficulty, profile } = tomorrowOf(today, true);
  const edit = useEditProfile();
  const footer = (
    <>
      <Failure error={edit.error} />
      <Button
        label={`Go back to ${difficulty}`}
        busy={edit.isPending}
        onPress={() => edit.mutate({ easier: true }, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <Sheet title="Make it easier?" footer={footer} onClose={onClose}>
      <Text tone="muted">
        Tomorrow, difficulty goes back to {difficulty}, where your level starts. Today&apos;s mission stays as
        it is.
      </Text>
      <View className="gap-1.5">
        {programExercises(profile.excludedExercises, isPro).map((id) => {
          const { name } = EXERCISES[id];
          const before = targetOf(id, mission.difficulty, assumedStats.profile.ageYears);
          const after = amountOf(id, targetOf(id, difficulty, profile.ageYears));
          return (
            <View
              key={id}
              accessible
              role="img"
              aria-label={`${name}: ${after} in place of ${before}`}
              className="flex-row items-center gap-3"
            >
              <Icon of={EXERCISE_ICONS[id]} size={32} />
              <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="label" className="shrink grow basis-20">
                  {name}
                </Text>
                <View className="shrink flex-row items-center gap-1.5">
                  <Text variant="small" tone="muted" className="tabular-nums">
                    {before}
                  </Text>
                  <Icon of={ArrowRight} size={14} color="muted-foreground" />
                  <Text variant="small" className="shrink font-semibold tabular-nums">
                    {after}
                  </Text>
                </View>
              </View>
            </View>
          );
        })}
      </View>
      <Text variant="small" tone="muted">
        You keep your XP, rank and streak. Smaller missions pay less XP, and each strong week raises
        difficulty again.
      </Text>
    </Sheet>
  );
}
