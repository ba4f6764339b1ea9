import path from 'node:path';

import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';
import type { Pose } from '@/types/pose';

import { countPoses } from '../replay';
import { countLikeAiGym } from './aigym';
import type { CountedClip } from './figures';
import { isRecording, readLabels, type Label } from './labels';
import { countFilms, type CountedFilm } from './recordings';
import { loadTraces } from './traces';
import { VARIANTS, type Variant } from './variants';

/** How many attempts, or frames, one rule stopped. */
export interface Refusal {
  rule: string;
  of: 'attempt' | 'frame';
  times: number;
}

export interface Measurement {
  /** Each with what was refused of its own exercise, attempts first and the commonest first. */
  ours: (CountedClip & { refusals: Refusal[] })[];
  baseline: CountedClip[];
  films: CountedFilm[];
}

function refusalsIn({ exercise }: Label, poses: Pose[]): Refusal[] {
  if (exercise === 'none') return [];
  const refusals: Refusal[] = [];
  countPoses(exercise, poses, (rule, of) => {
    const known = refusals.find((refusal) => refusal.rule === rule && refusal.of === of);
    if (known) known.times++;
    else refusals.push({ rule, of, times: 1 });
  });
  return refusals.sort((a, b) => a.of.localeCompare(b.of) || b.times - a.times);
}

/** Runs every labelled clip in `dirs` as every exercise, through the app's counter and the baseline. */
export async function measure(dirs: string[], variant: Variant, jobs: number): Promise<Measurement> {
  const all = [...new Set(dirs.map((dir) => path.resolve(dir)))].flatMap(readLabels);
  const labels = all.filter((label) => !isRecording(label));
  const films = all.filter(isRecording).flatMap(countFilms);
  const traces = await loadTraces(
    labels.map((label) => label.path),
    VARIANTS[variant],
    jobs,
  );
  const countedBy = (count: (id: ExerciseId, poses: Pose[]) => number) =>
    labels.map((label, i) => {
      const counts = Object.fromEntries(EXERCISE_IDS.map((id) => [id, count(id, traces[i]!)]));
      return { ...label, counts: counts as CountedClip['counts'] };
    });
  return {
    ours: countedBy(countPoses).map((clip, i) => ({ ...clip, refusals: refusalsIn(clip, traces[i]!) })),
    baseline: countedBy(countLikeAiGym),
    films,
  };
}
