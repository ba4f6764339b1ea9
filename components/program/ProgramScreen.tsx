import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Failure, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useTodayInView } from '@/lib/hooks/use-forecast';
import { usePastDifficulty } from '@/lib/hooks/use-past';

import { DifficultyCard } from './DifficultyCard';
import { MondayCard } from './MondayCard';
import { TargetsCard } from './TargetsCard';
import { WeekCard } from './WeekCard';

export function ProgramScreen() {
  const today = useTodayInView();
  const { data: past = [], isPending, error } = usePastDifficulty(today.stats.date);
  // The chart stands at the top, and would push every card down if it came late.
  if (isPending)
    return (
      <Screen title="Program" back>
        {null}
      </Screen>
    );
  return (
    <Screen title="Program" back>
      {today.provisional && (
        <Notice
          tone="warning"
          message="Today's date is not confirmed yet, so this may change once you are online."
        />
      )}
      <Failure error={error} />
      <DifficultyCard today={today} past={past} />
      <MondayCard today={today} />
      <TargetsCard today={today} />
      <WeekCard today={today} />
      <Card title="Change your program" className="gap-2">
        <LinkRow
          icon={ListChecks}
          label="Exercises"
          detail="Leave out what hurts"
          onPress={() => router.navigate('/program-exercises')}
        />
        <LinkRow
          icon={SlidersHorizontal}
          label="About you"
          detail="Age, level and goal"
          onPress={() => router.navigate('/program-settings')}
        />
      </Card>
    </Screen>
  );
}
