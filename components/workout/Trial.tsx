import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'zustand';

import { metalOfRank } from '@/components/ladder/insignia/rank-metal';
import { useWorkout } from '@/lib/hooks/use-workout';

import { WorkoutStage } from './WorkoutStage';

/** Three squats that prove the camera, the room and the member to each other. Nothing is saved. */
export function Trial({ onEnd }: { onEnd: (succeeded: boolean) => void }) {
  const workout = useWorkout({ kind: 'trial' });
  const outcome = useStore(workout.store, (state) => state.outcome);
  useEffect(() => {
    if (outcome) onEnd(outcome === 'finished');
  }, [outcome, onEnd]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      workout.leave();
      return true;
    });
    return () => back.remove();
  }, [workout]);

  return <WorkoutStage workout={workout} metal={metalOfRank(0)} withGentleForms />;
}
