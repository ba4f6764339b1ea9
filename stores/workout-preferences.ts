import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Facing } from '@/lib/services/camera/camera';
import type { ExerciseId } from '@/types/exercise';

interface WorkoutPreferences {
  muted: boolean;
  /** What is heard unless muted, and so what unmuting brings back. */
  sound: 'voice' | 'tick';
  haptics: boolean;
  facing: Facing;
  /** The id of the form that the member last chose for each exercise. */
  forms: Partial<Record<ExerciseId, string>>;
}

const DEFAULTS: WorkoutPreferences = {
  muted: false,
  sound: 'voice',
  haptics: true,
  facing: 'front',
  forms: {},
};

export const wantsVoice = ({ muted, sound }: WorkoutPreferences): boolean => !muted && sound === 'voice';

/** Remembered on this phone. */
export const useWorkoutPreferences = create<WorkoutPreferences>()(
  persist(() => DEFAULTS, {
    name: 'workout-preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
