import path from 'node:path';

import { z } from 'zod';

import { EXERCISE_IDS } from '@/types/exercise';

import { bareName, exerciseNamed } from '../names';
import { readJson } from './json';

/** People write `Wall sit`, `WALL_SIT` and `wall-sit` for the same thing. */
const word = z.string().transform(bareName);
const flag = z.union([z.boolean(), z.string().trim().pipe(z.stringbool())]);

const FIELDS = {
  file: z.string().trim().min(1),
  exercise: word
    .transform((name): string => exerciseNamed(name) ?? name)
    .pipe(z.enum([...EXERCISE_IDS, 'none'])),
  /** Reps, or seconds for a hold. */
  count: z.number().nonnegative(),
  view: word.default('side'),
  form: word.default('good'),
  fullBody: flag.default(true),
  setting: word.nullish(),
  /** A `none` clip that shows real exercise of another kind. */
  effort: flag.default(false),
  /** A `none` clip of someone sitting upright, which 17 points cannot tell from a wall sit. */
  seated: flag.default(false),
  /** The clip shows one picture throughout. */
  still: flag.optional(),
};

const fieldNamed = (key: string) => Object.keys(FIELDS).find((field) => bareName(field) === bareName(key));

const labelSchema = z
  .record(z.string(), z.unknown())
  .transform((label): unknown =>
    Object.fromEntries(Object.entries(label).map(([key, value]) => [fieldNamed(key) ?? key, value])),
  )
  .pipe(z.object(FIELDS));

export type Label = z.infer<typeof labelSchema> & { path: string };

export function readLabels(dir: string): Label[] {
  const still = bareName(path.basename(dir)) === 'stills';
  const labels = readJson(path.join(dir, 'labels.json'), z.array(labelSchema).min(1));
  return labels.map((label) => ({ still, ...label, path: path.join(dir, label.file) }));
}

/** Joints in three dimensions, rather than a video. */
export const isRecording = ({ file }: Label): boolean => /\.json$/i.test(file);

/** Good form, wholly in view, from an angle that the model can follow. Breaths in a video follow no cue. */
export function isScored({ exercise, form, fullBody, view }: Label): boolean {
  const isHeadOn = view === 'front' && (exercise === 'mountain_climber' || exercise === 'shadow_boxing');
  return exercise !== 'none' && exercise !== 'breathing' && form === 'good' && fullBody && !isHeadOn;
}
