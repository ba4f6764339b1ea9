import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

import { figureCamera } from './figure-camera';

export const WITHOUT_FFMPEG = spawnSync('ffmpeg', ['-version']).error ? 'ffmpeg is not installed' : false;

export const ffmpeg = (...args: string[]) => execFileSync('ffmpeg', ['-v', 'error', '-y', ...args]);

/** A folder that is removed when the test file ends. */
export function scratchFolder(): string {
  const dir = mkdtempSync(path.join(tmpdir(), 'videos-'));
  after(() => rmSync(dir, { recursive: true }));
  return dir;
}

/** Writes a video of the drawn figure squatting twice, with any further ffmpeg output options. */
export function twoSquats(file: string, ...options: string[]): string {
  ffmpeg(
    '-stream_loop',
    '1',
    '-i',
    figureCamera('squat'),
    '-c:v',
    'mpeg4',
    '-q:v',
    '2',
    ...options,
    `file:${file}`,
  );
  return file;
}

/** Runs one of the project's npm scripts as typed in the folder `cwd`. */
export const npmRun = (script: string, args: string[], cwd = process.cwd()) =>
  spawnSync('npm', ['--prefix', process.cwd(), 'run', '-s', script, '--', ...args], {
    cwd,
    encoding: 'utf8',
  });
