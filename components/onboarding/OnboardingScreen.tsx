import { useState } from 'react';
import { View } from 'react-native';

import { ProgramSettingsFields } from '@/components/profile/ProgramSettingsFields';
import { ExercisesField } from '@/components/program/ExercisesField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFirstProgram } from '@/lib/hooks/use-first-program';
import { useSelectionDraft } from '@/lib/hooks/use-selection-draft';
import { useShieldStatus } from '@/lib/hooks/use-shield';
import { useProgramSettingsForm } from '@/lib/hooks/use-program-settings-form';
import { useBegin } from '@/lib/hooks/use-today';

import { AppsStep } from './AppsStep';
import { CameraStep } from './CameraStep';
import { ASK_A_DOCTOR } from './FirstMissionCard';
import { ScreenTimeStep } from './ScreenTimeStep';
import { SignedInAs } from './SignedInAs';
import { Step, type Place } from './Step';

const STEPS = ['about', 'camera', 'screenTime', 'apps'] as const;

/** Nothing is saved before the last step, and the answers live here, so going back keeps them. */
export function OnboardingScreen() {
  const form = useProgramSettingsForm();
  const program = useFirstProgram();
  const draft = useSelectionDraft();
  const begin = useBegin();
  const permission = useShieldStatus()?.permission;
  const [index, setIndex] = useState(0);

  const steps = STEPS.filter((step) => step !== 'screenTime' || permission !== 'unavailable');
  const place: Place = {
    number: index + 1,
    count: steps.length,
    onBack: index === 0 ? undefined : () => setIndex(index - 1),
    onNext: () => setIndex(index + 1),
  };
  const answer = form.handleSubmit((settings) => {
    program.setSettings(settings);
    place.onNext();
  });
  function finish() {
    const create = () => program.answers && begin.mutate(program.answers);
    if (permission === 'granted') draft.save.mutate(undefined, { onSuccess: create });
    else create();
  }

  switch (steps[index]) {
    case 'about':
      return (
        <Step place={place} title="About you" footer={<Button label="Continue" onPress={answer} />}>
          <SignedInAs />
          <Text tone="muted">These set your first targets. You can change them later.</Text>
          <ProgramSettingsFields form={form} />
          <View className="gap-1">
            <Text variant="label">Exercises</Text>
            <Text variant="small" tone="muted">
              Untick one that hurts or doesn’t suit you. {ASK_A_DOCTOR}
            </Text>
            <ExercisesField {...program.exercises} />
          </View>
        </Step>
      );
    case 'camera':
      return <CameraStep place={place} canSquat={!program.exercises.excluded.includes('squat')} />;
    case 'screenTime':
      return <ScreenTimeStep place={place} />;
    default:
      return (
        <AppsStep
          place={{ ...place, onNext: finish }}
          program={program}
          draft={draft}
          busy={draft.save.isPending || begin.isPending}
          error={begin.error}
        />
      );
  }
}
