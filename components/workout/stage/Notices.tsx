import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { Workout } from '@/stores/workout';

import { midnightWarning, NEW_DAY } from '../coach/coaching';
import { FarText } from '../readout/FarText';
import { useReadOut } from '../coach/use-read-out';

export function SaveFailure({ advice, onRetry }: { advice: string | null; onRetry: () => void }) {
  if (advice === null) return null;
  return (
    <ScrollView tabIndex={0} className="max-h-[150px] shrink grow-0">
      <Notice tone="destructive" title="Your reps are not saved yet" message={advice}>
        <Button label="Save now" variant="outline" onPress={onRetry} />
      </Notice>
    </ScrollView>
  );
}

function DayNotice({ newDay, minutesLeft }: Pick<WorkoutDisplay, 'newDay' | 'minutesLeft'>) {
  const text = newDay ? NEW_DAY : minutesLeft !== null && midnightWarning(minutesLeft);
  useReadOut(text || null);
  if (!text) return null;
  return (
    <View
      role="status"
      className={`self-center rounded-xl px-3 py-1.5 ${newDay ? 'bg-accent-soft' : 'bg-warning-soft'}`}
    >
      <FarText size={17} className={`text-center ${newDay ? 'text-accent-ink' : 'text-warning-ink'}`}>
        {text}
      </FarText>
    </View>
  );
}

export function Notices({ workout, state }: { workout: Workout; state: WorkoutDisplay }) {
  return (
    <>
      <SaveFailure advice={state.saveError} onRetry={workout.retrySave} />
      <DayNotice {...state} />
    </>
  );
}
