import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { MOVEMENTS } from '@/components/workout/figure/movements';
import type { ExerciseId } from '@/types/exercise';

import { drawFigure, emptyRoom, paint, UPRIGHT, type Picture, type Stroke } from './figure';

const FILE_FPS = 15;

function toYuv420(rgb: Uint8Array, { width, height }: Picture): Uint8Array {
  const area = width * height;
  const planes = new Uint8Array(area * 1.5);
  for (let at = 0; at < area; at++) {
    const [red, green, blue] = [rgb[at * 3], rgb[at * 3 + 1], rgb[at * 3 + 2]];
    planes[at] = 16 + 0.257 * red + 0.504 * green + 0.098 * blue;
    const chroma = area + (Math.floor(at / width) >> 1) * (width / 2) + ((at % width) >> 1);
    planes[chroma] = 128 - 0.148 * red - 0.291 * green + 0.439 * blue;
    planes[chroma + area / 4] = 128 + 0.439 * red - 0.368 * green - 0.071 * blue;
  }
  return planes;
}

/** A file that Chromium plays as a camera, in a loop. */
export function cameraFile(scenes: Stroke[][], picture: Picture, fps: number): string {
  const header = `YUV4MPEG2 W${picture.width} H${picture.height} F${fps}:1 Ip A1:1 C420jpeg\n`;
  const hash = createHash('sha1')
    .update(header + JSON.stringify(scenes))
    .digest('hex')
    .slice(0, 8);
  const file = path.resolve(`.cache/camera/${hash}.y4m`);
  if (existsSync(file)) return file;

  const frames = scenes.flatMap((scene) => [
    Buffer.from('FRAME\n'),
    toYuv420(paint(scene, picture), picture),
  ]);
  mkdirSync(path.dirname(file), { recursive: true });
  // Test files run side by side, so the file appears whole or not at all.
  writeFileSync(`${file}.${process.pid}`, Buffer.concat([Buffer.from(header), ...frames]));
  renameSync(`${file}.${process.pid}`, file);
  return file;
}

/** A file for `openApp({ camera })`, in which the figure does one exercise slowly and for ever. */
export function figureCamera(
  exerciseId: ExerciseId = 'squat',
  picture: Picture = { width: 360, height: 480 },
): string {
  const moving = Math.round((MOVEMENTS[exerciseId].periodMs * FILE_FPS) / 1000);
  const resting = exerciseId === 'breathing' ? 0 : FILE_FPS / 3;
  const scenes = Array.from({ length: resting + moving }, (_, frame) =>
    drawFigure(exerciseId, Math.max(0, frame - resting) / moving, picture),
  );
  return cameraFile(scenes, picture, FILE_FPS);
}

/**
 * Runs in the page. The webcam becomes a canvas that shows queued scenes, one a tick, and then holds the last.
 * It stamps its frames by its own ticks, and waits whenever the app is two behind. The counter therefore sees
 * the same movement at the same pace, however busy the machine is.
 */
const PUPPET_CAMERA = `(picture, scene) => {
  const canvas = Object.assign(document.createElement('canvas'), picture);
  const context = canvas.getContext('2d');
  const puppet = (window.puppet = { canvas, scene, queue: [], tracks: [], refusal: null, isFrozen: false });
  const TICK_MS = 1000 / 30;
  let [ticks, seenAt] = [0, 0];
  const { requestVideoFrameCallback } = HTMLVideoElement.prototype;
  HTMLVideoElement.prototype.requestVideoFrameCallback = function (onFrame) {
    return requestVideoFrameCallback.call(this, (now, frame) => {
      seenAt = ticks;
      onFrame(now, { ...frame, captureTime: ticks * TICK_MS });
    });
  };
  const draw = (next) => {
    if (next) puppet.scene = next.scene;
    context.lineCap = 'round';
    for (const [x1, y1, x2, y2, width, color] of puppet.scene) {
      Object.assign(context, { lineWidth: width, strokeStyle: 'rgb(' + color + ')' });
      context.beginPath();
      context.moveTo(x1, y1);
      context.lineTo(x2 + 0.01, y2);
      context.stroke();
    }
    next?.onDrawn?.();
  };
  // A worker's timer is out of reach of a test's fake clock.
  const ticker = new Worker(URL.createObjectURL(new Blob(['onmessage = (e) => setTimeout(postMessage, e.data, 0)'])));
  let dueMs = 0;
  ticker.onmessage = ({ timeStamp }) => {
    const isWatched = puppet.tracks.some((track) => track.readyState === 'live');
    if (puppet.isFrozen || !isWatched) seenAt = ticks;
    const isWaiting = ticks - seenAt >= 2;
    if (!isWaiting) ticks++;
    if (!puppet.isFrozen && (puppet.queue.length || isWatched)) draw(isWaiting ? null : puppet.queue.shift());
    dueMs = Math.max(dueMs + TICK_MS, timeStamp + 1);
    ticker.postMessage(dueMs - timeStamp);
  };
  ticker.postMessage(0);
  navigator.mediaDevices.getUserMedia = async () => {
    if (puppet.refusal) throw new DOMException(puppet.refusal, 'NotReadableError');
    const stream = canvas.captureStream();
    puppet.tracks.push(...stream.getTracks());
    return stream;
  };
}`;

const PUPPET_FPS = 30;
/** Brisk, since tests wait in real time. */
const REP_MS = 1600;

/** Replaces the page's webcam with a figure that does what the test says. It starts in an empty room. */
export async function puppetCamera(page: Page, startPicture: Picture = UPRIGHT) {
  let picture = startPicture;
  const install = `(${PUPPET_CAMERA})(${JSON.stringify(picture)}, ${JSON.stringify(emptyRoom(picture))})`;
  await page.addInitScript(install);
  await page.evaluate(install);

  /** Resolves once every scene has been shown. */
  const play = (scenes: Stroke[][], times = 1) =>
    page.evaluate(
      ([json, times]) =>
        new Promise<void>((resolve) => {
          const { queue } = (window as any).puppet;
          const scenes = JSON.parse(json);
          for (let time = 0; time < times; time++) for (const scene of scenes) queue.push({ scene });
          queue.at(-1).onDrawn = resolve;
        }),
      [JSON.stringify(scenes), times] as const,
    );

  return {
    play,
    /** Holds a pose, by default the start pose, for a second and then until told otherwise. */
    pose: (exerciseId: ExerciseId, share = 0) => play([drawFigure(exerciseId, share, picture)], PUPPET_FPS),

    /** Does whole movements. With a `depth` under 1, each turns back at about that share of its range. */
    perform(
      exerciseId: ExerciseId,
      times: number,
      { periodMs = exerciseId === 'breathing' ? MOVEMENTS.breathing.periodMs : REP_MS, depth = 1 } = {},
    ) {
      const length = Math.round((periodMs * PUPPET_FPS) / 1000);
      const shares = Array.from({ length: length + 1 }, (_, frame) => frame / length);
      const turned = (share: number) =>
        depth === 1 ? share : (Math.min(share, 1 - share) * Math.acos(1 - 2 * depth)) / Math.PI;
      return play(
        shares.map((share) => drawFigure(exerciseId, turned(share), picture)),
        times,
      );
    },

    leave: () => play([emptyRoom(picture)]),

    /** Changes the shape of the picture, as turning a phone does. */
    async turn(to: Picture) {
      picture = to;
      await page.evaluate((size) => void Object.assign((window as any).puppet.canvas, size), to);
    },

    /** Resolves once the app holds the camera, or has let go of it. */
    held: (isHeld: boolean) =>
      page.waitForFunction(
        (isHeld) => (window as any).puppet.tracks.some((track) => track.readyState === 'live') === isHeld,
        isHeld,
      ),

    /** Stops sending frames, without an error, until called with false. */
    freeze: (isFrozen: boolean) => page.evaluate(`puppet.isFrozen = ${isFrozen}`),

    /** Ends the stream, and refuses new ones with this message until called with null. */
    breakDown: (refusal: string | null) =>
      page.evaluate((refusal) => {
        const { puppet } = window as any;
        puppet.refusal = refusal;
        if (refusal) for (const track of puppet.tracks) track.dispatchEvent(new Event('ended'));
      }, refusal),
  };
}

export type Puppet = Awaited<ReturnType<typeof puppetCamera>>;
