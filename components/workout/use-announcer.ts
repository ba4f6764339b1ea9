import { useEffect } from 'react';

import { haptics } from '@/lib/services/haptics';
import { playTone, type Tone } from '@/lib/services/tones';
import { createVoice } from '@/lib/services/voice';
import type { Workout } from '@/stores/workout';
import { useWorkoutPreferences } from '@/stores/workout-preferences';

import { announce } from './announcer';

const VIBRATIONS: Record<Tone, () => void> = {
  tick: haptics.rep,
  done: haptics.success,
  alert: haptics.warning,
};

function isVoiceOff(): boolean {
  const { muted, sound } = useWorkoutPreferences.getState();
  return muted || sound !== 'voice';
}

function signal(tone: Tone) {
  const preferences = useWorkoutPreferences.getState();
  if (preferences.haptics) VIBRATIONS[tone]();
  if (!preferences.muted && preferences.sound === 'tick') playTone(tone);
}

/** Speaks, ticks and vibrates along with a workout, as the member has chosen. */
export function useAnnouncer({ store }: Workout, hasCamera: boolean, withGentleForms: boolean): void {
  useEffect(() => {
    if (!hasCamera) return;
    const voice = createVoice(isVoiceOff);
    const stops = [
      announce(store, { voice, signal }, withGentleForms),
      useWorkoutPreferences.subscribe(() => isVoiceOff() && voice.hush()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [hasCamera, store, withGentleForms]);
}
