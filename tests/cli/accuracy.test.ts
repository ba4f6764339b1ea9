import assert from 'node:assert/strict';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import {
  atHome,
  crossCounts,
  HOLD_IDS,
  miscount,
  mostFromStillness,
  mostIdle,
  MOVING_IDS,
  REP_IDS,
  restThatEarns,
  withinOne,
  type Share,
} from '@/scripts/accuracy/figures';
import { measure } from '@/scripts/accuracy/measure';
import { EARNS_FROM, report } from '@/scripts/accuracy/report';
import { EXERCISE_IDS } from '@/types/exercise';

import { CLIPS, WITHOUT_CLIPS } from '../support/real-clips';
import { npmRun, scratchFolder, twoSquats, WITHOUT_FFMPEG } from '../support/videos';

const dir = scratchFolder();
const withLabels = (labels: unknown) => {
  writeFileSync(path.join(dir, 'labels.json'), typeof labels === 'string' ? labels : JSON.stringify(labels));
  return npmRun('accuracy', [dir]);
};

test(
  'accuracy scores several folders by their labels, and says what refused each miss',
  { skip: WITHOUT_FFMPEG },
  () => {
    const file = path.basename(twoSquats(path.join(dir, 'squats.mp4')));
    const other = path.join(dir, 'more');
    mkdirSync(other);
    copyFileSync(path.join(dir, file), path.join(other, file));
    const labels = [
      { file, exercise: 'squat', count: 2 },
      { file, exercise: 'squat', count: 9, form: 'shallow' },
      { file, exercise: 'none', count: 0, effort: true },
      { file, exercise: 'plank', count: 3 },
    ];
    // As Notepad saves it, with a byte-order mark.
    writeFileSync(path.join(dir, 'labels.json'), `\uFEFF${JSON.stringify(labels)}`);
    writeFileSync(
      path.join(other, 'labels.json'),
      JSON.stringify([{ file, exercise: 'squat', count: 6, setting: 'home' }]),
    );

    const { stdout } = npmRun('accuracy', [dir, other]);
    assert.match(stdout, /^squat +50\.0% +1\/2 +0 +2 +\| +[\d.]+% +\d\/2 +0 +\d+$/m);
    assert.match(stdout, /^crunch +- +- +0 +0 +\|$/m);
    assert.match(stdout, /^Reps miscounted +50\.0% +4\/8\n +at home +66\.7% +4\/6$/m);
    assert.match(stdout, /^Rep clips within one +50\.0% +1\/2$/m);
    assert.match(stdout, /^Held seconds miscounted +100\.0% +3\/3$/m);
    assert.match(stdout, /^Cross counts +10\.0% +2\/20$/m);
    assert.match(stdout, /squats\.mp4: 2 for a label of 9 \(not scored\)/);
    assert.match(stdout, /squats\.mp4: 2 as squat \(not scored\)/);
    assert.match(
      stdout,
      /squats\.mp4: 0 for a label of 3\n +\d+ frames failed "the posture is plank, not \w+"/,
    );
  },
);

test('a folder that cannot be scored gets one line', { skip: WITHOUT_FFMPEG }, () => {
  writeFileSync(path.join(dir, 'notes.txt'), 'Two squats');
  const cases = [
    [npmRun('accuracy', [path.join(dir, 'nowhere')]), /labels\.json: no such file/],
    [npmRun('accuracy', ['--variant', 'foggy', dir]), /unknown variant "foggy"/],
    [withLabels('[{'), /labels\.json: not JSON/],
    [withLabels([{ file: 'a.mp4', exercise: 'burpee', count: 1 }]), /at \[0\.exercise\]/],
    [withLabels([{ file: 'a.mp4', exercise: 'squat', count: 1 }]), /a\.mp4: no such file/],
    [withLabels([{ file: 'notes.txt', exercise: 'squat', count: 1 }]), /not a video/],
    [withLabels([{ file: 'labels.json', exercise: 'squat', count: 1 }]), /labels\.json: .*expected array/],
  ] as const;
  for (const [{ stderr, status }, message] of cases) {
    assert.match(stderr, message);
    assert.deepEqual([stderr.trim().split('\n').length, status], [1, 1]);
  }
});

test(
  'accuracy measures generated bodies without any folder',
  { skip: !process.env.TEST_ALL && 'it runs in `npm run test:all`' },
  () => {
    const { stdout } = npmRun('accuracy', ['--generated']);
    assert.match(stdout, /^A stall of 2 s on the way back +0\.0% +0\/\d+$/m);
    assert.match(stdout, /^Rest and idle movement +[\d.]+% +\d+\/\d+$/m);
  },
);

test(
  'real clips, pictures and recordings meet the targets',
  { skip: WITHOUT_CLIPS || WITHOUT_FFMPEG },
  async () => {
    const folders = ['.', 'more', 'later', 'stills', '../motion'].map((name) => path.join(CLIPS, name));
    const measured = await measure(folders, 'plain', availableParallelism());
    const { ours, films } = measured;
    const [videos, pictures] = [ours.filter(({ still }) => !still), ours.filter(({ still }) => still)];
    const ratio = ({ part, whole }: Share) => part / whole;
    const punches = (isFacing: boolean) =>
      miscount(
        ['shadow_boxing'],
        films.filter(({ yawDeg }) => (yawDeg === 0) === isFacing),
      );
    const met = {
      reps: ratio(miscount(REP_IDS, videos)) <= 0.01,
      repsAtHome: ratio(miscount(REP_IDS, atHome(videos))) <= 0.015,
      climbers: ratio(miscount(['mountain_climber'], videos)) <= 0.04,
      withinOne: ratio(withinOne(REP_IDS, videos)) >= 0.97,
      heldInVideos: ratio(miscount(HOLD_IDS, videos)) <= 0.02,
      heldInPictures: ratio(miscount(HOLD_IDS, pictures)) <= 0.02,
      punchesFromTheSide: ratio(punches(false)) <= 0.08,
      punchesFacing: ratio(punches(true)) <= 0.25,
      restInPictures: ratio(restThatEarns(pictures, EARNS_FROM.clip)) <= 0.03,
      restInRecordings: ratio(restThatEarns(films, EARNS_FROM.film)) <= 0.03,
      stillness: mostFromStillness([...pictures, ...films]) === 0,
      idleReps: mostIdle(MOVING_IDS, videos) <= 1,
      idleSeconds: mostIdle(HOLD_IDS, videos) <= 2,
      cross: ratio(crossCounts(EXERCISE_IDS, videos)) <= 0.05,
    };
    const missed = Object.entries(met).flatMap(([name, isMet]) => (isMet ? [] : name));
    assert.deepEqual(missed, [], report('plain', measured));
  },
);
