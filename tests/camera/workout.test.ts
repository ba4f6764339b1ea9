import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import type { Page } from 'playwright-core';

import { DEFAULT_DATE, openApp, type PhoneOptions } from '@/tests/support/app';
import { needsChromium } from '@/tests/support/chromium';
import { bodyAt, placement, SIDEWAYS, UPRIGHT, type Picture } from '@/tests/support/figure';
import { puppetCamera } from '@/tests/support/figure-camera';
import { headingShows, press } from '@/tests/support/page';
import {
  bannerShows,
  countingStarts,
  countShows,
  firstMission,
  openMission,
  readCount,
  doSquats,
  startWorkout,
} from '@/tests/support/workout';
import { PROBES, readProbes, setHidden } from '@/tests/support/workout-probes';

/** Home on the first mission, with the probes in place and the drawn figure for a camera. */
async function openWatched(t: TestContext, options?: PhoneOptions) {
  const app = await openMission(t, { ...options, initScript: PROBES });
  return { app, page: app.page, member: await puppetCamera(app.page) };
}

const says = (page: Page, words: string) =>
  page.waitForFunction((words) => (window as any).probes.spoken.includes(`local: ${words}`), words);

/** Waits until a tracked joint is drawn on the figure's shoulder and on its hip, as the video shows them. */
function skeletonLiesOnBody(page: Page, picture: Picture) {
  const { arms, legs } = bodyAt('pushup', 0);
  const { at, scale } = placement('pushup', picture);
  return page.waitForFunction(
    ({ joints, tolerance, width }) => {
      const video = document.querySelector('video')!;
      const box = video.getBoundingClientRect();
      const { objectFit, transform } = getComputedStyle(video);
      const zoom = Math[objectFit === 'cover' ? 'max' : 'min'](
        box.width / video.videoWidth,
        box.height / video.videoHeight,
      );
      const flip = new DOMMatrix(transform).a;
      const path = document.querySelector<SVGPathElement>('[aria-label^=Skeleton] path:last-child');
      const drawn = [...(path?.getAttribute('d') ?? '').matchAll(/M(-?\d+) (-?\d+)h/g)].map(([, x, y]) =>
        new DOMPoint(+x, +y).matrixTransform(path!.getScreenCTM()!),
      );
      return (
        video.videoWidth === width &&
        joints.every(([x, y]) => {
          const shownX = box.x + box.width / 2 + flip * zoom * (x - video.videoWidth / 2);
          const shownY = box.y + box.height / 2 + zoom * (y - video.videoHeight / 2);
          return drawn.some((dot) => Math.hypot(dot.x - shownX, dot.y - shownY) < tolerance * zoom);
        })
      );
    },
    // Within 5% of the body's height.
    { joints: [arms[1][0], legs[1][0]].map(at), tolerance: 5 * scale, width: picture.width },
  );
}

/** The picture has the whole screen. The count and the message are large, and clear of its middle. */
async function assertFullScreen(page: Page, screen: { width: number; height: number }) {
  assert.deepEqual(await page.locator('video').boundingBox(), { x: 0, y: 0, ...screen });
  for (const [role, minPx] of [
    ['status', 80],
    ['alert', 32],
  ] as const) {
    const text = page.getByRole(role).locator('[dir]').first();
    const { x, y, width, height } = (await text.boundingBox())!;
    assert.ok(
      x >= 0 && y >= 0 && x + width <= screen.width && y + height <= screen.height,
      `the ${role} is cut off`,
    );
    assert.ok(y + height < screen.height / 2 || y > screen.height * 0.7, `the ${role} is not at an edge`);
    const sizePx = await text.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
    assert.ok(sizePx >= minPx, `the ${role} is ${sizePx} px`);
  }
}

/** The counter reads this as 0.75 deep: midway between no attempt at all, under 0.5, and a rep. */
const SHALLOW = { depth: 0.42 };

test(
  'a workout teaches, counts, speaks and pauses, and asks nothing of other hosts',
  needsChromium,
  async (t) => {
    const { app, page, member } = await openWatched(t);
    const requests: string[] = [];
    app.context.on('request', (request) => requests.push(request.url()));
    await startWorkout(page);

    const figure = page.getByRole('img', { name: 'Demonstration: Squats' });
    await page.waitForFunction(([figure, drawn]) => figure.innerHTML !== drawn, [
      (await figure.elementHandle())!,
      await figure.innerHTML(),
    ] as const);
    await page.getByText('Phone upright').waitFor();
    await page.getByRole('radio', { name: 'To a chair' }).click();
    await page.getByRole('img', { name: 'Framing guide' }).waitFor();
    await member.pose('squat');
    await countShows(page, '0 of 20 reps');

    await Promise.all([bannerShows(page, 'Go lower'), member.perform('squat', 1, SHALLOW)]);
    assert.equal(await readCount(page), 0);

    await member.perform('squat', 1);
    await says(page, '1');
    const { spoken, tones, taps, wakeLocks } = await readProbes(page);
    assert.ok(spoken.some((words) => words.startsWith('local: Squats. 20 reps.')));
    assert.deepEqual({ tones, taps, wakeLocks }, { tones: [], taps: 1, wakeLocks: 1 });

    await page
      .getByText(/^Rest 0:\d\d19 to go$/)
      .last()
      .waitFor();
    assert.equal(await page.getByRole('alert').count(), 0);

    await setHidden(page, true);
    await member.held(false);
    await setHidden(page, false);
    await headingShows(page, 'Paused');
    await page.getByText('touch a steady chair, and stand up. Stop if it hurts.').waitFor();
    const { frames } = await readProbes(page);
    await member.perform('squat', 1, { periodMs: 1000 });
    assert.deepEqual(await readProbes(page).then((now) => [now.frames, now.wakeLocks]), [frames, 0]);

    await page.getByRole('radio', { name: 'Tick' }).click();
    await page.getByRole('checkbox', { name: 'Vibrate on each rep' }).click();
    await press(page, 'Resume');
    await page.getByRole('img', { name: 'Skeleton' }).waitFor();
    await page.evaluate('Object.assign(probes, { spoken: [], tones: [], taps: 0 })');
    await member.pose('squat');
    await member.perform('squat', 1);
    await countShows(page, '2 of 20 reps');
    await page.waitForFunction("probes.tones.includes('tick')");
    assert.deepEqual(await readProbes(page).then((now) => [now.spoken, now.taps]), [[], 0]);

    const isOwn = (url: string) =>
      url.replace(/^blob:/, '').startsWith(app.backend.url) || url.startsWith('data:');
    assert.deepEqual(
      requests.filter((url) => !isOwn(url)),
      [],
    );
  },
);

test(
  'each way of losing the camera is said, and has a way out on a small screen',
  needsChromium,
  async (t) => {
    const { page, member } = await openWatched(t, {
      width: 667,
      height: 375,
      history: firstMission({ squat: 3 }),
    });
    await page.route('**/*.tflite*', (route) => route.fulfill({ status: 503 }), { times: 1 });
    await startWorkout(page);
    await headingShows(page, 'Body tracking failed');
    await bannerShows(page, 'HTTP 503');
    await press(page, 'Try again');
    await bannerShows(page, 'Step into view');

    await member.freeze(true);
    await bannerShows(page, 'The camera has frozen');
    await says(page, 'The camera has frozen. Nothing is being counted.');
    await member.freeze(false);
    await bannerShows(page, 'Step into view');

    for (const wayOut of ['Try again', 'Switch cameras', 'Use the front camera']) {
      await member.breakDown('Could not start video source');
      await headingShows(page, 'The camera stopped');
      const { y, height } = (await page.getByRole('button', { name: wayOut }).boundingBox())!;
      assert.ok(y + height <= 375, `${wayOut} is cut off`);
      await member.breakDown(null);
      await press(page, wayOut);
      await page.getByRole('img', { name: 'Skeleton' }).waitFor();
    }
    await says(page, 'The camera stopped. Nothing is being counted.');
    await page.getByText('17 to go').waitFor();

    await page.evaluate(`
    navigator.permissions.query = async () => ({ state: 'denied' });
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    null`);
    await member.breakDown('Permission denied');
    await headingShows(page, 'Camera access is off');
    await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  },
);

test(
  'the picture fills the screen and the skeleton lies on the body, with either camera and any screen',
  needsChromium,
  async (t) => {
    const { page, member } = await openWatched(t, { history: firstMission({ squat: 20, jumping_jack: 32 }) });
    await startWorkout(page);
    await page.getByRole('radio', { name: 'Wall' }).waitFor();
    const screens = [
      [SIDEWAYS, { width: 844, height: 390 }],
      [
        { width: 960, height: 540 },
        { width: 700, height: 700 },
      ],
      [UPRIGHT, { width: 390, height: 844 }],
    ] as const;
    for (const [picture, viewport] of screens) {
      await page.setViewportSize(viewport);
      await member.turn(picture);
      await member.pose('pushup');
      for (const facing of ['back', 'front']) {
        await press(page, `Use the ${facing} camera`);
        await skeletonLiesOnBody(page, picture);
      }
    }

    await countingStarts(page);
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    const framesPass = async (frames: number) =>
      page.waitForFunction(`probes.frames >= ${(await readProbes(page)).frames + frames}`);
    await framesPass(2);
    const { commits } = await readProbes(page);
    assert.ok(commits > 0, 'the probe sees no commits');
    await framesPass(15);
    assert.equal((await readProbes(page)).commits, commits, 'frames render React');

    await member.leave();
    await bannerShows(page, 'Counting paused');
    for (const [width, height] of [
      [390, 844],
      [844, 390],
      [667, 375],
      [320, 568],
    ]) {
      await page.setViewportSize({ width, height });
      await page.locator(`[aria-label^=Skeleton][width="${width}"][height="${height}"]`).waitFor();
      await assertFullScreen(page, { width, height });
    }
  },
);

test(
  'a killed app resumes with its reps, its skip and an earlier mute, through midnight',
  needsChromium,
  async (t) => {
    const { app, page: first } = await openWatched(t, { history: firstMission({ squat: 2 }) });
    await startWorkout(first);
    await press(first, 'Skip');
    await headingShows(first, 'Jumping jacks');
    // The bars change places once the skip is saved.
    await first.getByRole('progressbar').last().and(first.getByLabel('Squats')).waitFor();
    // As the first release stored it.
    await first.evaluate(() =>
      localStorage.setItem('workout-preferences', '{"state":{"muted":true,"facing":"back"},"version":0}'),
    );

    const page = await app.relaunch();
    const member = await puppetCamera(page);
    await startWorkout(page);
    await headingShows(page, 'Jumping jacks');
    await page.getByRole('button', { name: 'Use the front camera' }).waitFor();
    await press(page, 'Skip');
    await headingShows(page, 'Push-ups');
    await press(page, 'Skip');
    await page.getByText('18 to go').waitFor();
    assert.deepEqual((await readProbes(page)).spoken, []);
    await page.getByRole('switch', { name: 'Mute', checked: true }).click();

    const passTo = (time: string) => app.passTime(Date.parse(`${DEFAULT_DATE}T${time}Z`) - app.now());
    await passTo('23:40:00');
    assert.equal(await page.getByText('ends at midnight').count(), 0);
    await passTo('23:45:01');
    await page.getByText(/ends at midnight, in 1[45] minutes/).waitFor();
    await page.waitForFunction("probes.spoken.some((words) => words.includes('ends at midnight'))");
    await member.pose('squat');
    await passTo('23:59:59');
    await page.getByText('It is past midnight').waitFor();
    await countShows(page, '0 of 20 reps');
    await member.perform('squat', 1);
    await countShows(page, '1 of 20 reps');
  },
);

test(
  'an extra session ends on a summary that leads back, and the next can pass its best',
  needsChromium,
  async (t) => {
    // On its side, Finish stands just where the summary's Done will.
    const { app, page, member } = await openWatched(t, { width: 667, height: 375 });

    await press(page, /^Extra session/);
    await press(page, 'Squats');
    await page.getByRole('radio', { name: 'To a chair' }).click();
    await member.pose('squat');
    // The first look at a figure that appears all at once can misread its start pose, which takes 1.5 s to mend.
    await countingStarts(page);
    await Promise.all([bannerShows(page, 'Go lower'), member.perform('squat', 1, SHALLOW)]);
    await member.perform('squat', 1);
    await countShows(page, '1 rep');
    await page.getByRole('button', { name: 'Finish' }).dblclick({ delay: 50 });
    await headingShows(page, 'Session complete');
    assert.equal(
      await page.getByRole('img', { name: /^Depth/ }).getAttribute('aria-label'),
      'Depth of each rep: 1 counted, 1 not counted',
    );
    await page.getByText('1 rep not counted. Go lower.').waitFor();
    await page.getByText(/^\d+\.\d seconds per rep$/).waitFor();
    await member.held(false);

    await press(page, 'Keep going');
    await member.held(true);
    await member.pose('squat');
    await member.perform('squat', 1);
    await countShows(page, '2 reps');
    await page.evaluate('history.back()');
    await page.getByText('1 + 1 reps in 2 sets').waitFor();
    await press(page, 'Done');
    await press(page, 'Back');
    assert.equal(await page.getByRole('progressbar', { name: 'Squats' }).getAttribute('aria-valuenow'), '0');

    await page.goto(`${app.backend.url}/workout?exercise=squat`);
    await page.getByRole('radio', { name: 'To a chair', checked: true }).waitFor();
    await doSquats(page, member, 2);
    await page.getByText('Best: 2').waitFor();
    await Promise.all([bannerShows(page, 'New best'), member.perform('squat', 1)]);
    await says(page, '3. New best!');
    await press(page, 'Finish');
    await page.getByRole('list', { name: 'New bests' }).getByText('Squats: 3 reps').waitFor();
    await page.getByText('Up from 2', { exact: true }).waitFor();
  },
);

test(
  'without an English voice the breath has tones, and its circle outlasts an absence',
  needsChromium,
  async (t) => {
    const { app, page, member } = await openWatched(t);
    await page.addInitScript(
      "speechSynthesis.getVoices = () => [{ voiceURI: 'Anna', lang: 'de-DE', localService: true }]",
    );
    await page.goto(`${app.backend.url}/workout?exercise=breathing`);
    await page.getByText('This phone has no English voice').waitFor();
    await member.pose('breathing');
    await page.getByRole('img', { name: 'Breathing circle' }).waitFor();
    await page.waitForFunction("probes.tones.includes('inhale') && probes.tones.includes('exhale')");
    await member.leave();
    await bannerShows(page, 'Counting paused');
    await page
      .getByRole('img', { name: 'Breathing circle' })
      .getByText(/^(In|Out)$/)
      .waitFor();
  },
);

test('onboarding offers three squats, which can be skipped', needsChromium, async (t) => {
  const { page, close } = await openApp();
  t.after(close);
  const member = await puppetCamera(page);
  await page.getByLabel('Age', { exact: true }).fill('30');
  await press(page, 'Continue');
  await press(page, 'Try three squats');
  await press(page, 'Skip');
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await press(page, 'Try three squats');
  await doSquats(page, member, 1);
  await countShows(page, '1 of 3 reps');
  await member.perform('squat', 2);
  await page.getByText('Three squats counted').waitFor();
  await member.held(false);
  await press(page, 'Continue');
  await page.getByText('Step 3 of 4').waitFor();
});
