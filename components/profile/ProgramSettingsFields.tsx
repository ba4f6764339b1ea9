import { Controller } from 'react-hook-form';

import { ChoiceField } from '@/components/ui/ChoiceField';
import { TextField } from '@/components/ui/TextField';
import type { ProgramSettingsForm } from '@/lib/hooks/use-program-settings-form';

const LEVELS = {
  beginner: { label: 'Beginner', detail: 'New to exercise, or back after a break' },
  intermediate: { label: 'Intermediate', detail: 'You train once or twice a week' },
  advanced: { label: 'Advanced', detail: 'You train on most days' },
};

const GOALS = {
  general: { label: 'General', detail: 'A little of everything' },
  strength: { label: 'Strength', detail: 'More push-ups, squats and holds' },
  endurance: { label: 'Endurance', detail: 'More jacks and fast movement' },
  mobility: { label: 'Mobility', detail: 'More breathing and control' },
};

/** Age, level and goal, for onboarding and for settings. */
export function ProgramSettingsFields({ form: { control } }: { form: ProgramSettingsForm }) {
  return (
    <>
      <Controller
        control={control}
        name="ageYears"
        render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
          <TextField
            ref={ref}
            label="Age"
            inputMode="numeric"
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="level"
        render={({ field }) => (
          <ChoiceField label="Fitness level" options={LEVELS} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="goal"
        render={({ field }) => (
          <ChoiceField label="Goal" options={GOALS} value={field.value} onChange={field.onChange} />
        )}
      />
    </>
  );
}
