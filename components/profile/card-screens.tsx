import type { ComponentType } from 'react';

import { AccountCard } from '@/components/account/AccountCard';
import { Screen } from '@/components/ui/Screen';
import { SoundCard } from '@/components/workout/coach/SoundCard';

import { ExercisesCard } from './ExercisesCard';
import { ProgramCard } from './ProgramCard';

/** For the rows of Profile that open a single card. */
const screenOf = (title: string, Content: ComponentType) =>
  function CardScreen() {
    return (
      <Screen title={title} back>
        <Content />
      </Screen>
    );
  };

export const ProgramSettingsScreen = screenOf('About you', ProgramCard);
export const ExercisesScreen = screenOf('Exercises', ExercisesCard);
export const SoundScreen = screenOf('Sound', SoundCard);
export const AccountScreen = screenOf('Account', AccountCard);
