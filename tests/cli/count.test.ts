import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { EXERCISE_IDS } from '@/types/exercise';

import { ffmpeg, npmRun, scratchFolder, twoSquats, WITHOUT_FFMPEG as skip } from '../support/videos';

const dir = scratchFolder();
const inDir = (name: string) => path.join(dir, name);
const count = (...args: string[]) => npmRun('count', args, dir);
const lines = (text: string) => text.split('\n').slice(0, -1);
const parsed = (text: string) => lines(text).map((line) => JSON.parse(line));

test('count --json gives every exercise for a file, under the name that was typed', { skip }, () => {
  const name = `-it's "odd": $(x) %d é.mp4`;
  twoSquats(inDir(name));
  const { stdout, stderr, status } = count('--json', '--', name);
  const zeros = Object.fromEntries(EXERCISE_IDS.map((id) => [id, 0]));
  assert.deepEqual(
    [parsed(stdout), stderr, status],
    [[{ file: name, counts: { ...zeros, squat: 2 } }], '', 0],
  );
});

test('a rotation tag, a variable frame rate and non-square pixels count like a plain video', { skip }, () => {
  const sideways = twoSquats(inDir('sideways.mp4'), '-vf', 'transpose=clock');
  const hasDisplayRotation = spawnSync('ffmpeg', ['-h', 'full']).stdout.includes('-display_rotation');
  const [before, after] = hasDisplayRotation
    ? [['-display_rotation', '90'], []]
    : [[], ['-metadata:s:v', 'rotate=90']];
  ffmpeg(...before, '-i', sideways, '-c', 'copy', ...after, inDir('tagged.mov'));
  twoSquats(inDir('uneven.mkv'), '-vf', "select='lt(t,2.5)+mod(n,2)'", '-vsync', 'vfr');
  twoSquats(inDir('squeezed.mp4'), '-vf', 'scale=iw/2:ih');

  const { stdout } = count(
    '--json',
    '--exercise=squat',
    'tagged.mov',
    'uneven.mkv',
    'squeezed.mp4',
    'sideways.mp4',
  );
  assert.deepEqual(
    parsed(stdout).map(({ counts }) => counts),
    [{ squat: 2 }, { squat: 2 }, { squat: 2 }, { squat: 0 }],
  );
});

test('each file that is no video gets one line, and the others are still counted', { skip }, () => {
  const good = twoSquats(inDir('good.mp4'));
  writeFileSync(inDir('notes.txt'), 'twenty squats\n'.repeat(500));
  writeFileSync(inDir('empty.mp4'), '');
  writeFileSync(inDir('cut.mp4'), readFileSync(good).subarray(0, 2000));
  writeFileSync(inDir('list.mp4'), "ffconcat version 1.0\nfile 'good.mp4'\n");
  ffmpeg('-i', good, '-frames:v', '1', inDir('photo.jpg'));
  ffmpeg('-f', 'lavfi', '-i', 'sine=d=1', inDir('sound.m4a'));
  mkdirSync(inDir('folder'));
  const unreadable = ['notes.txt', 'empty.mp4', 'cut.mp4', 'list.mp4', 'photo.jpg', 'sound.m4a'];

  const { stdout, stderr, status } = count(
    '--exercise',
    ' Squats ',
    '--fps',
    '10',
    'no\nsuch.mp4',
    'folder',
    ...unreadable,
    'good.mp4',
  );
  assert.deepEqual(lines(stderr), [
    'count: no such.mp4: no such file',
    'count: folder: not a file',
    ...unreadable.map((name) => `count: ${name}: not a video that ffmpeg can read`),
  ]);
  assert.match(stdout, /^good\.mp4\n {2}squat +2 reps\n$/);
  assert.equal(status, 1);
});

test('a file that ends early is counted as far as it goes, with a warning', { skip }, () => {
  const whole = twoSquats(inDir('whole.mp4'), '-movflags', '+faststart');
  const cut = ['cut-short.mp4', 'cut-short.mkv'];
  ffmpeg('-i', whole, '-c', 'copy', inDir('whole.mkv'));
  for (const name of cut) {
    const bytes = readFileSync(inDir(`whole${path.extname(name)}`));
    writeFileSync(inDir(name), bytes.subarray(0, bytes.length * 0.65));
  }

  const { stdout, stderr, status } = count('--json', '--exercise=squat', ...cut);
  assert.deepEqual(
    lines(stderr).map((line) => line.replace(/[23]\.\d s/, 'N s')),
    cut.map((name) => `count: ${name}: warning: the file ends early, so only N s were counted`),
  );
  assert.deepEqual([parsed(stdout).map(({ counts }) => counts.squat), status], [[1, 1], 0]);
});

test('bad options get one line that says what is allowed', () => {
  const cases: [string[], RegExp][] = [
    [['--exercise', 'burpee', 'a.mp4'], /unknown exercise "burpee"\. Choose from squat, pushup/],
    [
      ['--exercise', 'Jumping Jack', '--fps', 'fast', 'a.mp4'],
      /--fps takes a number from 2 to 60, not "fast"/,
    ],
    [['--exercise', 'PUSH-UP', '--fps=0', 'a.mp4'], /--fps takes a number/],
    [['--fps', '-5', 'a.mp4'], /--fps/],
    [['--speed', 'a.mp4'], /--speed/],
    [['--json'], /no file given\. Usage/],
  ];
  for (const [args, message] of cases) {
    const { stdout, stderr, status } = count(...args);
    assert.match(stderr, message);
    assert.deepEqual([stdout, lines(stderr).length, status], ['', 1, 1]);
  }
});

test('a missing ffmpeg gets one line', () => {
  const { stderr, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/count.ts', 'a.mp4', 'b.mp4'],
    {
      env: { ...process.env, PATH: dir },
      encoding: 'utf8',
    },
  );
  assert.deepEqual(
    [stderr, status],
    ['count: ffmpeg was not found. Install it and put it on the PATH.\n', 1],
  );
});
