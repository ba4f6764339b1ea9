import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AlwaysDark } from '@/components/ui/AlwaysDark';
import { goBack } from '@/components/ui/Screen';
import { useToday } from '@/lib/hooks/use-today';
import { useWorkout } from '@/lib/hooks/use-workout';
import { EXERCISES } from '@/lib/rules/exercises';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

import { SessionSummary } from './SessionSummary';
import { WorkoutStage } from './WorkoutStage';

function Leave() {
  useEffect(goBack, []);
  return null;
}

function Session({ extra }: { extra: ExerciseId | null }) {
  const { isPro } = useToday();
  // Pro that lapses during a session does not end it.
  const [allowed] = useState(!extra || isPro || !EXERCISES[extra].proOnly);
  const workout = useWorkout(extra);
  const outcome = useStore(workout.store, (state) => state.outcome);

  if (!allowed) return <Redirect href="/paywall" />;
  if (outcome === 'completed') return <Redirect href="/complete" />;
  if (outcome === 'finished' && workout.totals().count > 0) return <SessionSummary workout={workout} />;
  if (outcome) return <Leave />;
  return (
    <AlwaysDark>
      <StatusBar style="light" />
      <WorkoutStage workout={workout} onLeave={extra ? workout.finish : goBack} />
    </AlwaysDark>
  );
}

/** Today's mission, or with `?exercise=ID` an extra session of one exercise. */
export function WorkoutScreen() {
  const { exercise } = useLocalSearchParams();
  const extra = EXERCISE_IDS.find((id) => id === exercise) ?? null;
  if (exercise !== undefined && !extra) return <Leave />;
  return <Session key={extra} extra={extra} />;
}
