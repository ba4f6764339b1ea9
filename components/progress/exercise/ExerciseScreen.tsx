import { Redirect, useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import { openExercise } from '@/components/extra/open-exercise';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { TopTabs } from '@/components/ui/TopTabs';
import { Demonstration } from '@/components/workout/lesson/Demonstration';
import { useTodayInView } from '@/lib/hooks/use-forecast';
import { EXERCISES } from '@/lib/rules/program/exercises';
import { isOpen } from '@/lib/rules/missions/mission';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

import { Growth, NotTried } from './Growth';
import { MarksCard } from './MarksCard';
import { WeeksCard } from './WeeksCard';

function ExercisePage({ exerciseId }: { exerciseId: ExerciseId }) {
  const today = useTodayInView();
  const { stats, isPro, mission } = today;
  const { name, proOnly } = EXERCISES[exerciseId];
  const firstDoneOn = stats.firstDoneOn[exerciseId];
  const marks = <MarksCard exerciseId={exerciseId} today={today} />;
  const demonstration = <Demonstration exerciseId={exerciseId} />;
  const footer = (
    <>
      {isOpen(mission) && (
        <Text maxFontSizeMultiplier={1.3} tone="muted" className="text-center text-[12px] leading-[16px]">
          An extra session, outside the mission
        </Text>
      )}
      <Button label="Train now" icon={Play} onPress={() => openExercise(exerciseId, isPro)} />
    </>
  );
  return (
    <Screen back scroll={false} title={name} aside={proOnly && !isPro && <Tag label="Pro" />} footer={footer}>
      {firstDoneOn ? (
        <TopTabs
          pages={{
            'Your progress': (
              <>
                <Growth exerciseId={exerciseId} from={firstDoneOn} to={stats.date} />
                {marks}
                <WeeksCard exerciseId={exerciseId} from={firstDoneOn} to={stats.date} />
              </>
            ),
            'How to do it': <Card>{demonstration}</Card>,
          }}
        />
      ) : (
        <ScrollColumn>
          <NotTried exerciseId={exerciseId} isWaiting={today.assumedStats.totals[exerciseId] > 0} />
          {marks}
          <Card title="How to do it">{demonstration}</Card>
        </ScrollColumn>
      )}
    </Screen>
  );
}

export function ExerciseScreen() {
  const { id } = useLocalSearchParams();
  const exerciseId = EXERCISE_IDS.find((one) => one === id);
  return exerciseId ? (
    <ExercisePage key={exerciseId} exerciseId={exerciseId} />
  ) : (
    <Redirect href="/progress" />
  );
}
