import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const chromiumPath: string | undefined =
  process.env.CHROMIUM ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);

/** Options for a `describe` that drives a browser: without Chromium it is left out by name, except in CI. */
export const needsChromium = {
  skip: !chromiumPath && !process.env.CI && 'Chromium was not found on PATH or in CHROMIUM',
};

/** `camera` is a .y4m or .mjpeg file, which Chromium plays in a loop. `null` refuses camera access. */
export function launchChromium(camera?: string | null): Promise<Browser> {
  if (!chromiumPath) throw new Error('Chromium was not found on PATH or in CHROMIUM.');
  return chromium.launch({
    executablePath: chromiumPath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      camera === null ? '--deny-permission-prompts' : '--use-fake-ui-for-media-stream',
      ...(camera ? [`--use-file-for-fake-video-capture=${camera}`] : []),
    ],
  });
}
