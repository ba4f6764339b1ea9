import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { tailoringSchema, type Tailoring } from '@/types/records';

const typedAge = z
  .string()
  .trim()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN));

const schema = tailoringSchema.extend({ ageYears: typedAge.pipe(tailoringSchema.shape.ageYears) });

export const asTyped = ({ ageYears, level, goal }: Tailoring) => ({
  ageYears: String(ageYears),
  level,
  goal,
});

/** Follows `saved` when it changes, as by sync, without discarding what is being typed. */
export const useTailoringForm = (saved?: Tailoring) =>
  useForm<z.input<typeof schema>, unknown, Tailoring>({
    resolver: zodResolver(schema),
    defaultValues: { ageYears: '', level: 'beginner', goal: 'general' },
    values: saved && asTyped(saved),
    resetOptions: { keepDirtyValues: true },
  });

export type TailoringForm = ReturnType<typeof useTailoringForm>;
