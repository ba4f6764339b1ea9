import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { EXERCISE_IDS } from '@/types/exercise';

const labelSchema = z.object({
  file: z.string().min(1),
  exercise: z.enum([...EXERCISE_IDS, 'none']),
  /** Reps, or seconds for a hold. */
  count: z.number().nonnegative(),
  view: z.string().default('side'),
  form: z.string().default('good'),
  fullBody: z.boolean().default(true),
  setting: z.string().optional(),
  /** A `none` clip that shows real exercise of another kind. */
  effort: z.boolean().default(false),
  /** A `none` clip of someone sitting, which 17 points cannot tell from a wall sit. */
  seated: z.boolean().default(false),
});

export type Label = z.infer<typeof labelSchema>;

export function readLabels(dir: string): Label[] {
  const file = path.join(dir, 'labels.json');
  if (!existsSync(file)) throw new Error(`${file}: no such file`);
  try {
    // Unlike `readFileSync`'s own decoding, this drops the byte-order mark that Windows editors add.
    const text = new TextDecoder().decode(readFileSync(file));
    return z.array(labelSchema).min(1).parse(JSON.parse(text));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    throw new Error(`${file}: ${issue ? `${issue.message} at [${issue.path.join('.')}]` : 'not JSON'}`);
  }
}

/** Good form, wholly in view, from an angle that the model can follow. Breaths in a video follow no cue. */
export function isScored({ exercise, form, fullBody, view }: Label): boolean {
  const isHeadOn = view === 'front' && (exercise === 'mountain_climber' || exercise === 'shadow_boxing');
  return exercise !== 'none' && exercise !== 'breathing' && form === 'good' && fullBody && !isHeadOn;
}
