import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import type { Page } from 'playwright-core';

import { DEFAULT_DATE, openApp, type App } from '@/tests/support/app';
import { needsChromium } from '@/tests/support/chromium';
import { bodyAt, placement, SIDEWAYS, UPRIGHT, type Picture } from '@/tests/support/figure';
import { puppetCamera, type Puppet } from '@/tests/support/figure-camera';
import {
  bannerShows,
  countingStarts,
  countShows,
  firstMission,
  openMission,
  press,
  readCount,
  startWorkout,
} from '@/tests/support/workout';
import { installProbes, readProbes, setHidden } from '@/tests/support/workout-probes';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true }).waitFor();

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

describe('one workout, from Start to midnight', needsChromium, () => {
  let app: App;
  let page: Page;
  let member: Puppet;
  const requests: string[] = [];

  async function relaunch() {
    page = await app.relaunch();
    member = await puppetCamera(page);
  }

  async function squat() {
    const count = await readCount(page);
    await member.pose('squat');
    await member.perform('squat', 1);
    await countShows(page, `${count + 1} of 20 reps`);
  }

  before(async () => {
    app = await openApp({ history: firstMission() });
    await installProbes(app.context);
    app.context.on('request', (request) => requests.push(request.url()));
    await relaunch();
  });
  after(() => app?.close());

  test('shows why the model failed to load, and loads it on a retry', async () => {
    await page.route('**/*.tflite*', (route) => route.fulfill({ status: 503 }), { times: 1 });
    await startWorkout(page);
    await heading(page, 'Body tracking failed');
    await bannerShows(page, 'HTTP 503');
    await press(page, 'Try again');
    await bannerShows(page, 'Step into view');
  });

  test('demonstrates the exercise, and starts by itself in the start pose', async () => {
    const figure = page.getByRole('img', { name: 'Demonstration: Squats' });
    const drawn = await figure.innerHTML();
    await page.waitForFunction(([figure, drawn]) => figure.innerHTML !== drawn, [
      (await figure.elementHandle())!,
      drawn,
    ] as const);
    await page.getByText('Stand the phone upright').waitFor();
    await page.getByRole('img', { name: 'Framing guide' }).waitFor();
    await member.pose('squat');
    await countShows(page, '0 of 20 reps');
  });

  test('says why a shallow rep did not count', async () => {
    await member.perform('squat', 1, { depth: 1 / 3 });
    await bannerShows(page, 'Go lower');
    assert.equal(await readCount(page), 0);
  });

  test('speaks and taps each rep in a local voice, with the screen kept awake', async () => {
    await squat();
    await page.waitForFunction("probes.spoken.includes('local: 1')");
    const { spoken, taps, wakeLocks } = await readProbes(page);
    assert.ok(spoken.some((words) => words.startsWith('local: Squats. 20 reps.')));
    assert.deepEqual({ taps, wakeLocks }, { taps: 1, wakeLocks: 1 });
  });

  test('draws frames without rendering React', async () => {
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    // The last rep's save and sync may still be rendering, so this waits for a quiet run of frames.
    const commitsInRuns: number[] = [];
    while (commitsInRuns.length < 5 && commitsInRuns.at(-1) !== 0) {
      const { frames, commits } = await readProbes(page);
      assert.ok(commits > 0, 'the probe sees no commits');
      await page.waitForFunction(`probes.frames >= ${frames + 20}`);
      commitsInRuns.push((await readProbes(page)).commits - commits);
    }
    assert.equal(commitsInRuns.at(-1), 0);
  });

  test('leaving the app pauses, releases the camera and rests the model', async () => {
    await setHidden(page, true);
    await member.held(false);
    await setHidden(page, false);
    await heading(page, 'Paused');
    const { frames } = await readProbes(page);
    await member.perform('squat', 1, { periodMs: 1000 });
    assert.deepEqual(await readProbes(page).then((now) => [now.frames, now.wakeLocks]), [frames, 0]);
    await press(page, 'Resume');
    await member.held(true);
    assert.equal(await readCount(page), 1);
  });

  test('a camera failure shows its cause and loses no reps', async () => {
    await member.breakDown('Could not start video source');
    await bannerShows(page, 'The camera was disconnected.');
    await press(page, 'Try again');
    await bannerShows(page, 'Could not start video source');
    await member.breakDown(null);
    await press(page, 'Try again');
    await page.getByRole('img', { name: 'Skeleton' }).waitFor();
    await squat();
    assert.equal(await readCount(page), 2);
  });

  test('the skeleton lies on the body with either camera, upright or on its side', async () => {
    await press(page, 'Skip');
    await heading(page, 'Push-ups');
    for (const [picture, viewport] of [
      [SIDEWAYS, { width: 844, height: 390 }],
      [
        { width: 960, height: 540 },
        { width: 700, height: 700 },
      ],
      [UPRIGHT, { width: 390, height: 844 }],
    ] as const) {
      await page.setViewportSize(viewport);
      await member.turn(picture);
      await member.pose('pushup');
      for (const facing of ['back', 'front']) {
        await press(page, `Use the ${facing} camera`);
        await skeletonLiesOnBody(page, picture);
      }
    }
  });

  test('a killed app resumes with its reps, its skip and its mute', async () => {
    await page.getByRole('switch', { name: 'Mute' }).click();
    await relaunch();
    await startWorkout(page);
    await heading(page, 'Push-ups');
    await page.getByRole('switch', { name: 'Mute', checked: true }).waitFor();
    await press(page, 'Skip');
    await heading(page, 'Jumping jacks');
    await press(page, 'Skip');
    await page.getByText('18 reps to go').waitFor();
    await member.pose('squat');
    await countingStarts(page);
    await squat();
    assert.deepEqual((await readProbes(page)).spoken, []);
  });

  test('warns from 23:45, and feeds the new mission after midnight', async () => {
    const passTo = (time: string) => app.passTime(Date.parse(`${DEFAULT_DATE}T${time}Z`) - app.now());
    await passTo('23:40:00');
    assert.equal(await page.getByText('ends at midnight').count(), 0);
    await passTo('23:45:01');
    await page.getByText(/ends at midnight, in 1[45] minutes/).waitFor();
    await passTo('23:59:59');
    await page.getByText('It is past midnight').waitFor();
    await countShows(page, '0 of 20 reps');
    await squat();
  });

  test('asked nothing of any host but its own', () => {
    assert.deepEqual(
      requests.filter(
        (url) => !url.replace(/^blob:/, '').startsWith(app.backend.url) && !url.startsWith('data:'),
      ),
      [],
    );
  });
});

test('an extra session ends on a summary and leaves the mission as it was', needsChromium, async (t) => {
  const { page, backend } = await openMission(t);
  const member = await puppetCamera(page);
  const open = (exercise: string) => page.goto(`${backend.url}/workout?exercise=${exercise}`);

  await open('squat');
  await member.pose('squat');
  await countingStarts(page);
  await member.perform('squat', 2);
  await countShows(page, '2 reps');
  await press(page, 'Finish');
  await heading(page, 'Session complete');
  await member.held(false);
  await press(page, 'Done');
  assert.equal(await page.getByRole('progressbar', { name: 'Squats' }).getAttribute('aria-valuenow'), '0');

  await open('plank');
  await page.waitForURL('**/paywall');
  await open('constructor');
  await heading(page, "Today's mission");

  await open('breathing');
  await member.pose('breathing');
  await page.getByText('Lift your shoulders', { exact: true }).waitFor();
  await page.getByText('Breathe out', { exact: true }).waitFor();
});

test('without the camera there is a way to Settings and no way to count', needsChromium, async (t) => {
  const { page } = await openMission(t, { camera: null });
  await startWorkout(page);
  await heading(page, 'Camera access is off');
  assert.equal(await page.getByRole('textbox').count(), 0);
  const told = page.waitForEvent('dialog').then(async (dialog) => (await dialog.dismiss(), dialog.message()));
  await press(page, 'Open Settings');
  assert.match(await told, /permissions/);
  await press(page, 'Leave workout');
  await page.getByText('Locked', { exact: true }).waitFor();
});
