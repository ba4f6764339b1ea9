import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { metalOfRank } from '@/components/ladder/insignia/rank-metal';
import { goBack } from '@/components/ui/Screen';
import { useBack } from '@/lib/hooks/use-back';
import { useMinutesLeft } from '@/lib/hooks/use-minutes-left';
import { useToday } from '@/lib/hooks/use-today';
import { useWorkout } from '@/lib/hooks/use-workout';
import { EXERCISES } from '@/lib/rules/program/exercises';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

import { needsGentleForms } from './lesson/forms';
import { SessionSummary } from './summary/SessionSummary';
import { WorkoutStage } from './stage/WorkoutStage';

function Leave() {
  useEffect(goBack, []);
  return null;
}

function Session({ extra }: { extra: ExerciseId | null }) {
  const { isPro, mission, profile, progress, assumedStats: bests } = useToday();
  // Pro that lapses during a session does not end it, and a promotion waits for its ceremony.
  const [allowed] = useState(!extra || isPro || !EXERCISES[extra].proOnly);
  const [metal] = useState(() => metalOfRank(progress.rankIndex));
  const workout = useWorkout(
    extra ? { kind: 'extra', exerciseId: extra, bests } : { kind: 'mission', mission, bests },
  );
  const outcome = useStore(workout.store, (state) => state.outcome);
  // Back from an extra session leads to its summary.
  const hasCounted = useStore(workout.store, (state) => state.count > 0);
  useBack(extra && hasCounted && !outcome ? workout.leave : null);
  const minutesLeft = useMinutesLeft();
  useEffect(() => workout.warnOfMidnight(minutesLeft), [workout, minutesLeft]);

  if (!allowed) return <Redirect href="/paywall" />;
  if (outcome === 'completed') return <Redirect href="/complete" />;
  if (!outcome)
    return <WorkoutStage workout={workout} metal={metal} withGentleForms={needsGentleForms(profile)} />;
  const { count, attempts } = workout.report();
  return outcome === 'finished' && count + attempts.length > 0 ? (
    <SessionSummary workout={workout} />
  ) : (
    <Leave />
  );
}

/** Today's mission, or with `?exercise=ID` an extra session of one exercise. */
export function WorkoutScreen() {
  const { exercise } = useLocalSearchParams();
  const extra = EXERCISE_IDS.find((id) => id === exercise) ?? null;
  if (exercise !== undefined && !extra) return <Leave />;
  return <Session key={extra} extra={extra} />;
}
