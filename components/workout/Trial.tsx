import { useEffect } from 'react';
import { useStore } from 'zustand';

import { metalOfRank } from '@/components/ladder/insignia/rank-metal';
import { useBack } from '@/lib/hooks/use-back';
import { useWorkout } from '@/lib/hooks/use-workout';

import { WorkoutStage } from './stage/WorkoutStage';

export type TrialResult = 'succeeded' | 'abandoned' | 'unsupported';

/** Three squats that show whether this phone can count this member in this room. Nothing is saved. */
export function Trial({ onEnd }: { onEnd: (result: TrialResult) => void }) {
  const workout = useWorkout({ kind: 'trial' });
  const outcome = useStore(workout.store, (state) => state.outcome);
  const isUnsupported = useStore(workout.store, (state) => state.failure?.source === 'unsupported');
  useEffect(() => {
    if (outcome === 'finished') onEnd('succeeded');
    else if (outcome) onEnd(isUnsupported ? 'unsupported' : 'abandoned');
  }, [outcome, isUnsupported, onEnd]);

  useBack(workout.leave);

  return <WorkoutStage workout={workout} metal={metalOfRank(0)} withGentleForms />;
}
