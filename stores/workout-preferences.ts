import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Facing } from '@/lib/services/camera/camera';

interface WorkoutPreferences {
  muted: boolean;
  /** What is heard unless muted, and so what unmuting brings back. */
  sound: 'voice' | 'tick';
  haptics: boolean;
  facing: Facing;
}

/** Remembered on this phone. */
export const useWorkoutPreferences = create<WorkoutPreferences>()(
  persist((): WorkoutPreferences => ({ muted: false, sound: 'voice', haptics: true, facing: 'front' }), {
    name: 'workout-preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
