import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

import { midnightWarning, NEW_DAY } from './coaching';
import { FarText } from './FarText';

export function SaveFailure({ cause, onRetry }: { cause: string | null; onRetry: () => void }) {
  if (cause === null) return null;
  return (
    <ScrollView className="max-h-[150px] grow-0">
      <Notice
        tone="destructive"
        title="Not saved yet"
        message={`${cause} Your reps are kept, and saving is tried again.`}
      >
        <Button label="Save now" variant="outline" onPress={onRetry} />
      </Notice>
    </ScrollView>
  );
}

/** One slim line, so that it takes no room from the count. */
export function DayNotice({ newDay, minutesLeft }: { newDay: boolean; minutesLeft: number | null }) {
  const text = newDay ? NEW_DAY : minutesLeft !== null && midnightWarning(minutesLeft);
  if (!text) return null;
  return (
    <View role="status" className={`rounded-lg px-2 py-1.5 ${newDay ? 'bg-primary' : 'bg-warning'}`}>
      <FarText size={14} className={`text-center font-semibold ${newDay ? 'text-white' : 'text-black'}`}>
        {text}
      </FarText>
    </View>
  );
}
