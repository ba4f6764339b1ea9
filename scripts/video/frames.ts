import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import path from 'node:path';

import { FRAME_BYTES, FRAME_SIDE_PX, type LetterboxedFrame } from '@/lib/pose';

export interface Sampling {
  fps: number;
  /** An ffmpeg filter for the upright picture, applied before it is scaled. */
  filter?: string;
}

export class MissingFfmpegError extends Error {
  constructor() {
    super('ffmpeg was not found. Install it and put it on the PATH.');
  }
}

/** Left to itself, ffmpeg also "plays" text files, and playlists that point at other files. */
const CONTAINERS =
  'mov,matroska,avi,mpegts,mpeg,flv,ogg,asf,mxf,dv,nut,ivf,gif,yuv4mpegpipe,mjpeg,jpeg_pipe,h264,hevc,m4v';

/** The arguments with which ffmpeg opens a file. */
export const inputArguments = (file: string): string[] => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS],
  ...['-i', `file:${path.resolve(file)}`],
];

function ffmpegArguments(file: string, { fps, filter = 'null' }: Sampling): string[] {
  const fit = (share: string) => `'max(1,round(${FRAME_SIDE_PX}*min(1,${share})))'`;
  const filters = `fps=${fps},${filter},scale=${fit('dar')}:${fit('1/dar')}:flags=bilinear`;
  return [
    ...['-nostdin', '-v', 'error', '-threads', '1', '-filter_threads', '1'],
    ...inputArguments(file),
    // PPM carries each picture's size, so rotation tags and non-square pixels need no second look.
    ...['-map', '0:V:0', '-vf', filters, '-pix_fmt', 'rgb24', '-threads', '1'],
    ...['-c:v', 'ppm', '-f', 'image2pipe', 'pipe:1'],
  ];
}

interface Picture {
  width: number;
  height: number;
  rgb: Buffer;
}

async function* splitPictures(stream: AsyncIterable<Buffer>): AsyncGenerator<Picture> {
  let chunks: Buffer[] = [];
  let bufferedBytes = 0;
  let neededBytes = 1;
  for await (const chunk of stream) {
    chunks.push(chunk);
    bufferedBytes += chunk.length;
    while (bufferedBytes >= neededBytes) {
      const data = Buffer.concat(chunks);
      const header = /^P6\n(\d+) (\d+)\n255\n/.exec(data.toString('latin1', 0, 20));
      if (!header) break;
      const [width, height] = [Number(header[1]), Number(header[2])];
      neededBytes = header[0].length + width * height * 3;
      if (bufferedBytes < neededBytes) break;
      yield { width, height, rgb: data.subarray(header[0].length, neededBytes) };
      chunks = [data.subarray(neededBytes)];
      bufferedBytes -= neededBytes;
    }
  }
}

function letterboxed({ width, height, rgb }: Picture, timeMs: number): LetterboxedFrame {
  const pixels = new Uint8Array(FRAME_BYTES);
  const [left, top] = [(FRAME_SIDE_PX - width) >> 1, (FRAME_SIDE_PX - height) >> 1];
  for (let row = 0; row < height; row++) {
    rgb.copy(pixels, ((top + row) * FRAME_SIDE_PX + left) * 3, row * width * 3, (row + 1) * width * 3);
  }
  return { pixels, width, height, timeMs };
}

/** Plays a video file as a camera would deliver it: upright, letterboxed, at a steady rate. */
export async function* readFrames(file: string, sampling: Sampling): AsyncGenerator<LetterboxedFrame> {
  const entry = statSync(file, { throwIfNoEntry: false });
  if (!entry) throw new Error('no such file');
  if (!entry.isFile()) throw new Error('not a file');

  const ffmpeg = spawn('ffmpeg', ffmpegArguments(file, sampling), { stdio: ['ignore', 'pipe', 'ignore'] });
  await once(ffmpeg, 'spawn').catch(() => Promise.reject(new MissingFfmpegError()));
  const closed = once(ffmpeg, 'close');
  try {
    let frames = 0;
    for await (const picture of splitPictures(ffmpeg.stdout)) {
      yield letterboxed(picture, (frames++ * 1000) / sampling.fps);
    }
    await closed;
    if (ffmpeg.exitCode !== 0 || frames < 2) throw new Error('not a video that ffmpeg can read');
  } finally {
    ffmpeg.kill();
  }
}
