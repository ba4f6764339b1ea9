import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestContext } from 'node:test';

import { needsChromium } from './chromium';
import { CLIPS, WITHOUT_CLIPS } from './real-clips';

/** Options for a test on real video, which is not part of the project and is used where it is present. */
export const needsClips = {
  skip:
    needsChromium.skip ||
    WITHOUT_CLIPS ||
    (spawnSync('ffmpeg', ['-version']).status !== 0 && 'ffmpeg was not found'),
};

/** Puts a real clip, through an ffmpeg filter, in a camera's file. Chromium reads it when the camera next starts. */
export function loadClip(file: string, name: string, filter = 'null'): void {
  rmSync(file, { force: true });
  const input = path.join(CLIPS, `${name}.mp4`);
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    input,
    '-vf',
    `fps=15,${filter}`,
    '-pix_fmt',
    'yuv420p',
    file,
  ]);
}

/** A real clip as a file for `openApp({ camera })`. It is deleted after the test. */
export function clipCamera(t: TestContext, name: string, filter?: string): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'camera-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'clip.y4m');
  loadClip(file, name, filter);
  return file;
}
