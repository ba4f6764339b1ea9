import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';

import { createCounter } from '@/lib/counting';
import { loadTraces } from '@/scripts/accuracy/traces';
import { createWorkout } from '@/stores/workout';
import { CLIPS, WITHOUT_CLIPS } from '@/tests/support/real-clips';
import type { ExerciseId } from '@/types/exercise';

/** Plays a real clip to an extra session. Gives its report, and each hint that it showed with the count beside it. */
async function play(exerciseId: ExerciseId, clip: string) {
  const [poses] = await loadTraces([path.join(CLIPS, `${clip}.mp4`)], { fps: 15 }, 1);
  const workout = createWorkout({
    plan: { kind: 'extra', exerciseId, bests: { bests: {}, longestSets: {} } },
    training: { saveProgress: async () => null, skip: async () => null, subscribe: () => () => {} },
    createCounter,
    newId: () => clip,
    elapsedMs: () => 0,
    reportError: assert.ifError,
  });
  const hints = new Set<string>();
  workout.store.subscribe(({ hint, count }) => hint && hints.add(`${hint} at ${count}`));
  poses.forEach(workout.onPose);
  return { ...workout.report(), hints: [...hints] };
}

describe('a workout on real video', { skip: WITHOUT_CLIPS }, () => {
  test('a breather on the knees is a rest between two sets, with no refusal and no hint', async () => {
    const { sets, attempts, hints } = await play('pushup', 'more/pushup-n01');
    assert.deepEqual({ sets, attempts: attempts.length, hints }, { sets: [5, 2], attempts: 7, hints: [] });
  });

  test('"Lift your hips" is shown to someone lying down, and goes once the plank counts', async () => {
    const { sets, hints } = await play('plank', 'more/plank-m03');
    assert.deepEqual({ sets: sets.length, hints }, { sets: 1, hints: ['hips_up at 0'] });
  });
});
