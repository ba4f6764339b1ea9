import { phoneCamera } from '@/tests/support/phone-camera';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { PoseCamera } from '@/components/camera/PoseCamera';
import { project, turn } from '@/components/camera/projection';
import { JOINT } from '@/lib/pose';
import { bodyAt, drawFigure, paint, placement, SIDEWAYS, UPRIGHT } from '@/tests/support/figure';
import { turned } from '@/tests/support/phone-camera/picture';
import { runtimes } from '@/tests/support/phone-camera/worklets';

/** A standing figure, with the arm on the right of the scene raised. Its joints are given in pixels. */
function oneArmRaised(size: typeof UPRIGHT) {
  const { arms, legs } = bodyAt('squat', 0);
  const { at } = placement('squat', size);
  const raise = (y: number) => 2 * at(arms[1][0])[1] - y;
  const strokes = drawFigure('squat', 0, size);
  // The four strokes of that arm are drawn last.
  for (const stroke of strokes.slice(-4)) [stroke[1], stroke[3]] = [raise(stroke[1]), raise(stroke[3])];
  const [handX, handY] = at(arms[1][2]);
  return {
    scene: { ...size, rgb: paint(strokes, size) },
    raisedHand: [handX, raise(handY)],
    loweredHand: at(arms[0][2]),
    ankles: legs.map((leg) => at(leg[2])),
  };
}

const FIGURES = [oneArmRaised(UPRIGHT), oneArmRaised(SIDEWAYS)];
const { scene } = FIGURES[0];
const PLATFORMS = ['ios', 'android'] as const;

async function mount(platform: 'ios' | 'android', props = {}, refuses: any = null) {
  const phone = phoneCamera(platform);
  phone.state.refuses = refuses;
  const client = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const listeners = { onPose: jest.fn(), onFailure: jest.fn(), onRotation: jest.fn() };
  const intervalMs = createStore(() => 0);
  const tree = (changes = {}) => (
    <QueryClientProvider client={client}>
      <PoseCamera
        facing="front"
        fit="cover"
        active
        intervalMs={intervalMs}
        {...listeners}
        {...props}
        {...changes}
      />
    </QueryClientProvider>
  );
  const { rerender, unmount } = render(tree());
  await waitFor(() => expect(phone.isFilming() || listeners.onFailure.mock.calls.length > 0).toBe(true));
  const settle = () => act(async () => undefined);
  return {
    phone,
    ...listeners,
    /** Renders each change in turn, with no time between them. */
    change(...changes: object[]) {
      for (const each of changes) rerender(tree(each));
      return settle();
    },
    unmount: () => (unmount(), settle()),
  };
}

// These come first, since the app remembers that its resizer has once worked.
describe('a GPU that refuses', () => {
  async function filmASecond(phone) {
    for (let frame = 1; frame <= 30; frame++) await phone.film(scene, frame * 33);
  }

  test.each(['the resizer', 'frames'])('%s on Android is reported as unsupported', async (refused) => {
    const { phone, onFailure } = await mount('android', {}, refused);
    await filmASecond(phone);
    expect(onFailure.mock.calls).toEqual([
      [{ source: 'unsupported', cause: expect.stringMatching(/Vulkan/) }],
    ]);
  });

  test('every frame on an iPhone is a failure to try again', async () => {
    const { phone, onFailure } = await mount('ios', {}, 'frames');
    await filmASecond(phone);
    expect(onFailure.mock.calls).toEqual([[{ source: 'camera', cause: expect.stringMatching(/Metal/) }]]);
  });

  test.each(['android', 'ios'] as const)('only the first frame on %s loses only that', async (platform) => {
    const { phone, onFailure, onPose } = await mount(platform, {}, 'frames');
    await phone.film(scene, 0);
    phone.state.refuses = null;
    await phone.film(scene, 33);
    expect([onFailure.mock.calls.length, onPose.mock.calls.length]).toEqual([0, 1]);
  });

  test('frames after others have worked is a failure to try again', async () => {
    const { phone, onFailure } = await mount('android');
    await phone.film(scene, 0);
    phone.state.refuses = 'frames';
    await filmASecond(phone);
    expect(onFailure.mock.calls).toEqual([[{ source: 'camera', cause: expect.stringMatching(/Vulkan/) }]]);
  });
});

const WAYS = PLATFORMS.flatMap((platform) =>
  (['front', 'back'] as const).flatMap((facing) =>
    (['locked', 'free'] as const).flatMap((rotation) =>
      [0, 90, 180, 270].map((degrees) => ({ platform, facing, rotation, degrees })),
    ),
  ),
);

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
/** A hand's length, in a scene whose figure is 350 to 460 pixels tall. */
const NEAR_PX = 30;

test.each(WAYS)(
  '$platform, $facing camera, turned $degrees°, rotation $rotation: upright for the model, and on the preview',
  async ({ platform, facing, rotation, degrees }) => {
    const { phone, onPose, onRotation, onFailure, change } = await mount(platform, { facing });
    // The phone is turned there by quarters while it films, so that the crop of the last shape is in the way.
    let timeMs = 0;
    for (let held = 0; held <= degrees; held += 90) {
      phone.hold(held, rotation);
      await phone.film(FIGURES[(held / 90) % 2].scene, (timeMs += 100));
    }
    const figure = FIGURES[(degrees / 90) % 2];
    await phone.film(figure.scene, timeMs + 100);
    expect(onFailure.mock.calls).toEqual([]);

    const [pose] = onPose.mock.lastCall;
    const pointOf = (joint: number) => pose.points.slice(joint * 3, joint * 3 + 2);
    const sorted = (joints: number[], axis: number) => joints.map(pointOf).sort((a, b) => a[axis] - b[axis]);
    const [raisedHand, loweredHand] = sorted([JOINT.leftWrist, JOINT.rightWrist], 1);
    const ankles = sorted([JOINT.leftAnkle, JOINT.rightAnkle], 0);
    if (facing === 'front') ankles.reverse();
    const found = [raisedHand, loweredHand, ...ankles];
    const truth = [figure.raisedHand, figure.loweredHand, ...figure.ankles];
    const { width, height } = figure.scene;
    const furthestOff = (places: number[][]) =>
      Math.max(
        ...places.map(([x, y], at) => Math.hypot(x * width - truth[at][0], y * height - truth[at][1])),
      );

    // The model saw the scene upright, as in a mirror through the front camera.
    const inPose = found.map(([x, y]) => [
      facing === 'front' ? 1 - x / pose.width : x / pose.width,
      y / pose.height,
    ]);
    expect(furthestOff(inPose)).toBeLessThan(NEAR_PX);

    // The overlay, turned as the camera says, is upright by gravity.
    const [overlayDegrees] = onRotation.mock.lastCall;
    const interfaceDegrees = phone.state.degrees.interface;
    expect((360 + degrees - interfaceDegrees + overlayDegrees) % 360).toBe(0);

    // Under each joint of the skeleton, the preview shows that joint.
    const screen = interfaceDegrees % 180 ? { width: 852, height: 393 } : { width: 393, height: 852 };
    const overlay = turn(screen, NO_INSETS, overlayDegrees).size;
    const { fit, left, top, scale } = project(pose, overlay, { width: 0.55, height: 0.96 });
    await change({ fit });
    const beneathOverlay = turned(phone.preview(screen), -overlayDegrees);
    const inPreview = found.map(([x, y]) =>
      beneathOverlay.shows([(left + x * scale) / overlay.width, (top + y * scale) / overlay.height]),
    );
    expect(furthestOff(inPreview)).toBeLessThan(NEAR_PX);
  },
);

describe.each(PLATFORMS)('on %s', (platform) => {
  test('captures at 640 × 480', async () => {
    const { phone } = await mount(platform);
    expect(phone.state.session!.wiring!.size).toEqual({ width: 640, height: 480 });
  });

  test('poses are timed in milliseconds, and the model rests for as long as it is told', async () => {
    const intervalMs = createStore(() => 0);
    const { phone, onPose } = await mount(platform, { intervalMs });
    await phone.film(scene, 1000);
    intervalMs.setState(330);
    for (const timeMs of [1100, 1200, 1400]) await phone.film(scene, timeMs);
    expect(onPose.mock.calls.map(([{ timeMs }]) => Math.round(timeMs))).toEqual([1000, 1400]);
  });

  test('a pause and an unmount each release the camera, the resizer and the frame callback', async () => {
    const { phone, onPose, change, unmount } = await mount(platform);
    await phone.film(scene, 0);
    await change({ active: false });
    expect([phone.state.session!.isRunning, phone.leftovers()]).toEqual([false, []]);

    await change({ active: true });
    await phone.film(scene, 100);
    expect(onPose).toHaveBeenCalledTimes(2);
    await unmount();
    expect([phone.state.session!.isRunning, phone.leftovers()]).toEqual([false, []]);
  });
});

test('a resizer that is ready only after the camera has stopped is released too', async () => {
  const { phone, change } = await mount('android');
  await change({ active: false }, { active: true }, { active: false });
  expect(phone.leftovers()).toEqual([]);
});

test("the session's errors are failures of the camera", async () => {
  const { phone, onFailure } = await mount('ios');
  phone.state.session!.errorListeners.forEach((listener) => listener(new Error('In use')));
  expect(onFailure.mock.calls).toEqual([[{ source: 'camera', cause: 'In use' }]]);
});

test('a model that cannot be loaded is reported, and the camera stays off', async () => {
  const { phone, onFailure } = await mount('ios', {}, 'the model');
  expect(onFailure.mock.calls).toEqual([[{ source: 'model', cause: expect.stringMatching(/TFLite/) }]]);
  expect(phone.state.session!.isRunning).toBe(false);
});

test.each([
  [0, 90],
  [90, 0],
  [90, 270],
])('an iPhone that leaves the app at %i° and returns at %i° has an upright readout', async (from, to) => {
  const { phone, onRotation } = await mount('ios');
  phone.hold(from, 'free');
  phone.returnTurned(to);
  expect(onRotation.mock.lastCall).toEqual([0]);
});

test('one camera after another uses the same worklet runtime, and starts upright', async () => {
  const first = await mount('ios');
  first.phone.hold(90, 'locked');
  await first.unmount();
  const { phone, onPose, onFailure } = await mount('ios');
  await phone.film(scene, 0);
  expect(onFailure.mock.calls).toEqual([]);
  expect(onPose.mock.lastCall[0]).toMatchObject({ width: 480, height: 640 });
  expect(runtimes).toHaveLength(1);
});

test('a workout opened over a paused one has a camera of its own', async () => {
  await (await mount('ios')).change({ active: false });
  const { phone, onPose, onFailure } = await mount('ios');
  await phone.film(scene, 0);
  expect([onFailure.mock.calls, onPose.mock.calls.length]).toEqual([[], 1]);
});
