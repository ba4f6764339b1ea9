import { formatNumber } from '@/lib/utils/format';
import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/lib/hooks/use-today';
import { EXERCISES, unitOf } from '@/lib/rules/program/exercises';
import { EXERCISE_IDS } from '@/types/exercise';

import { openExercise } from './open-exercise';

export function ExtraSessionScreen() {
  const { isPro, challenges } = useToday();
  const running = challenges.filter(({ joined, completedOn }) => isPro && joined && !completedOn);
  return (
    <Screen title="Extra session" back>
      <Text tone="muted">
        Train for as long as you like. It counts toward your challenges and badges, but not toward
        today&apos;s mission.
      </Text>
      <Card className="gap-2">
        {EXERCISE_IDS.map((id) => {
          const challenge = running.find(({ exerciseId }) => exerciseId === id);
          return (
            <LinkRow
              key={id}
              icon={EXERCISE_ICONS[id]}
              iconSize={28}
              label={EXERCISES[id].name}
              detail={
                challenge &&
                `Challenge: ${formatNumber(challenge.progress)} of ${formatNumber(challenge.goal)} ${unitOf(id, challenge.goal)}`
              }
              aside={EXERCISES[id].proOnly && !isPro && <Tag label="Pro" />}
              onPress={() => openExercise(id, isPro)}
            />
          );
        })}
      </Card>
    </Screen>
  );
}
