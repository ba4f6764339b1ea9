import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Facing } from '@/lib/services/camera/camera';

interface WorkoutPreferences {
  muted: boolean;
  facing: Facing;
}

/** Remembered on this phone. */
export const useWorkoutPreferences = create<WorkoutPreferences>()(
  persist((): WorkoutPreferences => ({ muted: false, facing: 'front' }), {
    name: 'workout-preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
