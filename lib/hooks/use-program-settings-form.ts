import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { parseWholeNumber } from '@/types/input';
import { programSettingsSchema, type ProgramSettings } from '@/types/records';

const schema = programSettingsSchema.extend({
  ageYears: z.string().transform(parseWholeNumber).pipe(programSettingsSchema.shape.ageYears),
});

export const asTyped = ({ ageYears, level, goal }: ProgramSettings) => ({
  ageYears: String(ageYears),
  level,
  goal,
});

/** Follows `saved` when it changes, as by sync, without discarding what is being typed. */
export const useProgramSettingsForm = (saved?: ProgramSettings) =>
  useForm<z.input<typeof schema>, unknown, ProgramSettings>({
    resolver: zodResolver(schema),
    defaultValues: { ageYears: '', level: 'beginner', goal: 'general' },
    values: saved && asTyped(saved),
    resetOptions: { keepDirtyValues: true },
  });

export type ProgramSettingsForm = ReturnType<typeof useProgramSettingsForm>;
