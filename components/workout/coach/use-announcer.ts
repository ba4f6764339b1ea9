import { useEffect } from 'react';

import { haptics } from '@/lib/services/haptics';
import { playTone, type Tone } from '@/lib/services/tones';
import { createVoice, lacksVoice } from '@/lib/services/voice';
import type { Workout } from '@/stores/workout';
import { useWorkoutPreferences, wantsVoice } from '@/stores/workout-preferences';
import type { ExerciseId } from '@/types/exercise';

import { announce } from './announcer';
import { lessonOf } from '../lesson/forms';

const VIBRATIONS: Record<Tone, () => void> = {
  tick: haptics.rep,
  done: haptics.success,
  alert: haptics.warning,
  inhale: haptics.firm,
  exhale: haptics.soft,
};

const isVoiceOff = () => !wantsVoice(useWorkoutPreferences.getState());

function signal(tone: Tone) {
  const preferences = useWorkoutPreferences.getState();
  if (preferences.haptics) VIBRATIONS[tone]();
  if (!preferences.muted && (preferences.sound === 'tick' || lacksVoice.getState())) playTone(tone);
}

/** Speaks, ticks and vibrates along with a workout, as the member has chosen. */
export function useAnnouncer({ store }: Workout, hasCamera: boolean, withGentleForms: boolean): void {
  useEffect(() => {
    if (!hasCamera) return;
    const voice = createVoice(isVoiceOff);
    const lesson = (id: ExerciseId) =>
      lessonOf(id, withGentleForms, useWorkoutPreferences.getState().forms[id]);
    const stops = [
      announce(store, { voice, signal }, lesson),
      useWorkoutPreferences.subscribe(() => isVoiceOff() && voice.hush()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [hasCamera, store, withGentleForms]);
}
