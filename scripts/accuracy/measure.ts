import path from 'node:path';

import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';
import type { Pose } from '@/types/pose';

import { countPoses } from '../replay';
import { countLikeAiGym } from './aigym';
import type { CountedClip } from './figures';
import { readLabels } from './labels';
import { loadTraces } from './traces';
import { VARIANTS, type Variant } from './variants';

export interface Measurement {
  ours: CountedClip[];
  baseline: CountedClip[];
}

/** Runs every labelled clip in `dir` as every exercise, through the app's counter and the baseline. */
export async function measure(dir: string, variant: Variant, jobs: number): Promise<Measurement> {
  const labels = readLabels(dir);
  const files = labels.map(({ file }) => path.join(dir, file));
  const traces = await loadTraces(files, VARIANTS[variant], jobs);
  const countedBy = (count: (id: ExerciseId, poses: Pose[]) => number) =>
    labels.map((label, i) => {
      const counts = Object.fromEntries(EXERCISE_IDS.map((id) => [id, count(id, traces[i]!)]));
      return { ...label, counts: counts as CountedClip['counts'] };
    });
  return { ours: countedBy(countPoses), baseline: countedBy(countLikeAiGym) };
}
