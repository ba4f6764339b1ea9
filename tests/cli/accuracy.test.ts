import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { EXERCISES } from '@/lib/rules/exercises';
import { figuresFor, ownCount } from '@/scripts/accuracy/figures';
import { measure } from '@/scripts/accuracy/measure';
import { report } from '@/scripts/accuracy/report';
import { EXERCISE_IDS } from '@/types/exercise';

import { CLIPS, WITHOUT_CLIPS } from '../support/real-clips';
import { npmRun, scratchFolder, twoSquats, WITHOUT_FFMPEG } from '../support/videos';

/** Other processors round the model's sums differently, which may cost a rep or two. */
const MAX_MISCOUNT = 0.01;

const dir = scratchFolder();
const withLabels = (labels: unknown) => {
  writeFileSync(path.join(dir, 'labels.json'), typeof labels === 'string' ? labels : JSON.stringify(labels));
  return npmRun('accuracy', [dir]);
};

test('accuracy scores a folder by its labels, beside the baseline', { skip: WITHOUT_FFMPEG }, () => {
  const file = path.basename(twoSquats(path.join(dir, 'squats.mp4')));
  const { stdout } = withLabels([
    { file, exercise: 'squat', count: 2 },
    { file, exercise: 'squat', count: 6 },
    { file, exercise: 'squat', count: 9, form: 'shallow' },
    { file, exercise: 'none', count: 0 },
    { file, exercise: 'plank', count: 5 },
  ]);
  assert.match(stdout, /AIGym's rule/);
  assert.match(stdout, /^squat +50\.0% +1\/2 +2 +2 +\| +[\d.]+% +\d\/2 +\d+ +\d+$/m);
  assert.match(stdout, /^plank +100\.0% +0\/1 +0 +0 +\|$/m);
  assert.match(stdout, /^all +50\.0% +1\/3 +2 +2 +\|$/m);
  assert.match(stdout, /squats\.mp4: 2 for a label of 9 \(not scored\)/);
});

test('a folder that cannot be scored gets one line', { skip: WITHOUT_FFMPEG }, () => {
  const cases = [
    [npmRun('accuracy', [path.join(dir, 'nowhere')]), /labels\.json: no such file/],
    [npmRun('accuracy', ['--variant', 'foggy', dir]), /unknown variant "foggy"/],
    [withLabels('[{'), /labels\.json: not JSON/],
    [withLabels([{ file: 'a.mp4', exercise: 'burpee', count: 1 }]), /at \[0\.exercise\]/],
    [withLabels([{ file: 'a.mp4', exercise: 'squat', count: 1 }]), /a\.mp4: no such file/],
    [withLabels([{ file: 'labels.json', exercise: 'squat', count: 1 }]), /not a video/],
  ] as const;
  for (const [{ stderr, status }, message] of cases) {
    assert.match(stderr, message);
    assert.deepEqual([stderr.trim().split('\n').length, status], [1, 1]);
  }
});

test('the figures on real clips have not regressed', { skip: WITHOUT_CLIPS || WITHOUT_FFMPEG }, async () => {
  const measured = await measure(CLIPS, 'plain', availableParallelism());
  const { ours } = measured;
  const table = report('plain', measured);
  const all = figuresFor(EXERCISE_IDS, ours);

  assert.ok(all.miscount! <= MAX_MISCOUNT, table);
  assert.ok(all.withinOne >= all.scoredClips - 1, table);
  assert.deepEqual([all.falseCounts, all.crossCounts], [0, 0], table);
  for (const id of EXERCISE_IDS) {
    const { miscount, withinOne, scoredClips } = figuresFor([id], ours);
    assert.ok(EXERCISES[id].kind === 'hold' ? withinOne === scoredClips : (miscount ?? 0) <= 0.06, table);
  }
  assert.ok(
    ours.every((clip) => ownCount(clip) <= clip.count + 1),
    table,
  );
});
