import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { START_DIFFICULTY } from '@/lib/rules/program/program';
import { missionTargets } from '@/lib/rules/program/rotation';
import { isProAt } from '@/lib/services/billing';
import { clock } from '@/lib/services/clock';
import type { ExerciseId } from '@/types/exercise';
import type { ProgramSettings } from '@/types/records';

import { queryKeys } from './queries';

/** What onboarding has been told so far, and the first mission that would follow from it. */
export function useFirstProgram() {
  const [settings, setSettings] = useState<ProgramSettings | null>(null);
  const [excludedExercises, setExcluded] = useState<ExerciseId[]>([]);
  // A subscription belongs to the store, so a new account can have one.
  const { data: isPro = false } = useQuery({
    queryKey: queryKeys.history('pro'),
    queryFn: async () => isProAt((await clock.read()).trustedMs),
  });
  const answers = settings && { ...settings, excludedExercises };
  return {
    answers,
    setSettings,
    exercises: { excluded: excludedExercises, isPro, onChange: setExcluded },
    targets: answers ? missionTargets(answers, START_DIFFICULTY[answers.level], isPro, 0) : [],
  };
}

export type FirstProgram = ReturnType<typeof useFirstProgram>;
