import { spawnSync } from 'node:child_process';

import { inputArguments } from './frames';

/** What ffmpeg says when a file holds less than its container promises. */
const CUT_SHORT = /ended prematurely|partial file|Packet corrupt/;

/** Reads through a video without decoding it. A bare stream, which states no length, always seems whole. */
export function endsEarly(file: string): boolean {
  const copy = ['-map', '0:V:0', '-c', 'copy', '-f', 'null', '-'];
  const { stderr } = spawnSync('ffmpeg', ['-nostdin', '-v', 'warning', ...inputArguments(file), ...copy], {
    encoding: 'utf8',
  });
  return CUT_SHORT.test(stderr);
}
