import { diagnose } from '@/components/workout/coach/coaching';
import { STALL_MS } from '@/lib/services/workout/timing';

import { rig, settle } from './rig';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const ON_THE_FLOOR = { phase: 'waiting', hint: 'move_back', isInStartPose: false } as const;
const IN_PLACE = { phase: 'counting', hint: null, isInStartPose: true } as const;

describe('the rest', () => {
  async function resting() {
    const it = await rig({ done: { squat: 19 } });
    it.rep();
    await settle(STALL_MS);
    return it;
  }

  test('lasts 15 s, shows the next exercise and gives no hints', async () => {
    const { watch, state, workout } = await resting();
    const seen = [state()];
    workout.store.subscribe((shown) => seen.push(shown));
    await watch(14_900, ON_THE_FLOOR);
    expect(
      seen.map(({ stage, exerciseId, hint, restSecLeft }) => [stage, exerciseId, hint, restSecLeft]),
    ).toEqual(Array.from({ length: 15 }, (_, second) => ['rest', 'jumping_jack', null, 15 - second]));
    await watch(200);
    expect(state()).toMatchObject({ stage: 'setup', hint: 'move_back' });
  });

  test('ends early once the start pose is held, and not for passing through it', async () => {
    const { watch, state } = await resting();
    await watch(5000, ON_THE_FLOOR);
    await watch(1000, IN_PLACE);
    await watch(2000, ON_THE_FLOOR);
    await watch(1000, IN_PLACE);
    expect(state().stage).toBe('rest');
    await watch(600);
    expect(state().stage).toBe('counting');
  });

  test('shows the next exercise for four seconds to someone who never left the start pose', async () => {
    const { watch, state } = await resting();
    await watch(3900, IN_PLACE);
    expect(state().stage).toBe('rest');
    await watch(200);
    expect(state().stage).toBe('counting');
  });

  test('refuses no rep, and is left out of the duration and the summary', async () => {
    const { watch, attempt, rep, state, sessions, workout } = await resting();
    await watch(10_000, ON_THE_FLOOR);
    attempt({ isCounted: false, hint: 'arms_higher' });
    rep();
    expect(workout.report().attempts).toMatchObject([{ isCounted: true }]);
    expect(state()).toMatchObject({ stage: 'counting', count: 1 });
    await settle();
    expect((await sessions()).at(-1)).toMatchObject({ exerciseId: 'jumping_jack', count: 1, durationSec: 0 });
  });

  test('stands still in a pause', async () => {
    const { watch, state, workout } = await resting();
    await watch(5000, ON_THE_FLOOR);
    workout.pause();
    await settle(60_000);
    expect(state()).toMatchObject({ stage: 'rest', restSecLeft: 10, failure: null });
  });
});

describe('help', () => {
  test('names what is out of view after 20 s without a count, and goes with the next count', async () => {
    const { watch, rep, state } = await rig();
    await watch(19_900, { ...ON_THE_FLOOR, outOfView: 'feet' });
    expect(state().help).toBeNull();
    await watch(200);
    expect(diagnose('squat', state().help!)).toEqual({
      problem: "I can't see your feet",
      remedy: 'Tilt the phone down',
    });
    rep();
    expect(state().help).toBeNull();
  });

  test('follows the problem as it changes, but not from frame to frame', async () => {
    const { watch, see, state } = await rig();
    await watch(20_100, { ...ON_THE_FLOOR, outOfView: 'feet' });
    see({ outOfView: 'head' });
    expect(state().help).toEqual({ hint: 'move_back', outOfView: 'feet' });
    await watch(5000);
    expect(state().help).toEqual({ hint: 'move_back', outOfView: 'head' });
    see({ hint: 'more_light', outOfView: null });
    expect(state().help).toEqual({ hint: 'more_light', outOfView: null });
  });

  test('clears as soon as its cause has, and does not come back with the next slip', async () => {
    const { watch, see, state } = await rig();
    await watch(20_100, ON_THE_FLOOR);
    see({ hint: null });
    expect(state().help).toBeNull();
    await watch(6000);
    await watch(3000, { hint: 'move_closer' });
    expect(state()).toMatchObject({ hint: 'move_closer', help: null });
  });

  test('comes after a count too, if the attempts keep failing', async () => {
    const { watch, attempt, rep, state } = await rig();
    rep();
    for (let tries = 0; tries < 7; tries++) {
      attempt({ isCounted: false, hint: 'go_lower' });
      await watch(3000, { hint: 'go_lower' });
    }
    expect(state().help).toMatchObject({ hint: 'go_lower' });
  });

  test('does not ask for a tilt where the body lies across the picture', () => {
    expect(diagnose('pushup', { hint: 'move_back', outOfView: 'feet' }).remedy).toBe('Move the phone back');
  });
});

describe('a camera that goes quiet', () => {
  test('shows as stalled within 3 s, recovers by itself, and fails after 15 s', async () => {
    const { see, state } = await rig({ extra: 'plank' });
    see({ hint: 'hips_up' });
    await settle(3000);
    expect(state()).toMatchObject({ camera: 'stalled', hint: null, failure: null });
    see();
    expect(state().camera).toBe('live');
    await settle(15_000);
    expect(state().failure).toEqual({ source: 'camera', cause: 'No picture arrived for 15 seconds.' });
  });

  test('has 45 s to start, also after a pause or a switch', async () => {
    const { see, state, workout } = await rig();
    for (const restart of [() => (workout.pause(), workout.resume()), workout.restartCamera]) {
      see();
      restart();
      await settle(44_000);
      expect(state()).toMatchObject({ camera: 'starting', failure: null });
    }
    await settle(1000);
    expect(state().failure).toMatchObject({ cause: 'No picture arrived for 45 seconds.' });
  });
});
