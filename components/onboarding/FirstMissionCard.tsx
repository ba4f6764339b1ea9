import { useState } from 'react';
import { View } from 'react-native';

import { ExerciseTile } from '@/components/ladder/ExerciseTile';
import { ExercisesField } from '@/components/program/ExercisesField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { FirstProgram } from '@/lib/hooks/use-first-program';
import { minutesFor } from '@/lib/rules/ladder/forecast';

export const ASK_A_DOCTOR = 'If in doubt about an injury or your health, ask a doctor first.';

/** The mission that will open the apps, while it can still be changed. */
export function FirstMissionCard({ program: { targets, exercises } }: { program: FirstProgram }) {
  const [isChanging, setChanging] = useState(false);
  return (
    <Card
      role="group"
      aria-label="Your first mission"
      title="Your first mission"
      aside={<Tag label={`About ${minutesFor(targets)} min`} />}
    >
      <View className="flex-row flex-wrap gap-2">
        {targets.map(({ exerciseId, target }) => (
          <View key={exerciseId} accessible className="grow basis-[4.5rem] rounded-xl bg-muted">
            <ExerciseTile exerciseId={exerciseId} count={target} />
          </View>
        ))}
      </View>
      <Text variant="small" tone="muted">
        {ASK_A_DOCTOR}
      </Text>
      {isChanging ? (
        <ExercisesField {...exercises} />
      ) : (
        <Button
          label="Change exercises"
          variant="ghost"
          className="-my-2"
          onPress={() => setChanging(true)}
        />
      )}
    </Card>
  );
}
