import { useStore } from 'zustand';

import { useSpoken } from '@/components/ui/use-spoken';
import { lacksVoice } from '@/lib/services/voice';
import { useWorkoutPreferences, wantsVoice } from '@/stores/workout-preferences';

/** Has a screen reader say `text`, unless the workout's own voice does. */
export function useReadOut(text: string | null, urgent = false): void {
  const isWanted = useWorkoutPreferences(wantsVoice);
  const hasVoice = !useStore(lacksVoice) && isWanted;
  useSpoken(hasVoice ? null : text, urgent);
}
