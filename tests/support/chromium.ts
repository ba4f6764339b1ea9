import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type Browser } from 'playwright-core';

/** The headless shell comes first. The full browser draws its own toolbar for each test, unseen. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const FOLDERS = (process.env.PATH ?? '').split(delimiter);

export const chromiumPath: string | undefined =
  process.env.CHROMIUM ??
  NAMES.flatMap((name) => FOLDERS.map((folder) => join(folder, name))).find(existsSync);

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
