import { useEffect } from 'react';
import { useStore } from 'zustand';

import { findVoice, lacksVoice } from '@/lib/services/voice';
import { useWorkoutPreferences, wantsVoice } from '@/stores/workout-preferences';

/** The member has chosen the voice, and this phone has none that the app may use. */
export function useLacksVoice(): boolean {
  useEffect(() => void findVoice(), []);
  const isWanted = useWorkoutPreferences(wantsVoice);
  return useStore(lacksVoice) && isWanted;
}
