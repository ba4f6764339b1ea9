import { announce } from '@/components/workout/announcer';
import { TARGET_MET_MS } from '@/stores/workout';

import { rig, settle } from './rig';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function listen(options?: Parameters<typeof rig>[0]) {
  const it = await rig(options);
  const heard: string[] = [];
  const say = (text: string) => void heard.push(text);
  const voice = { busy: false, say, sayNext: say, isSpeaking: async () => voice.busy, hush: jest.fn() };
  const haptics = { rep: jest.fn(), success: jest.fn() };
  announce(it.workout.store, { voice, haptics });
  return { ...it, voice, haptics, take: () => heard.splice(0) };
}

test('introduces each exercise, counts aloud and taps on each rep', async () => {
  const { rep, take, haptics } = await listen({ done: { squat: 17 } });
  expect(take()).toEqual([expect.stringMatching(/^Squats\. 3 reps to go\. Stand the phone upright/)]);
  rep(3);
  await settle(TARGET_MET_MS);
  expect(take()).toEqual([
    '18',
    '19',
    '20. Done.',
    expect.stringMatching(/^Push-ups\. 10 reps\. .* on its side/),
  ]);
  expect([haptics.rep.mock.calls.length, haptics.success.mock.calls.length]).toEqual([2, 1]);
});

test.each([
  ['shadow_boxing', 12],
  ['plank', 3],
] as const)('counts %s in fives', async (extra, taps) => {
  const { rep, take, haptics } = await listen({ extra });
  take();
  rep(12);
  expect(take()).toEqual(['1', '5', '10']);
  expect(haptics.rep).toHaveBeenCalledTimes(taps);
});

test('says a lasting hint three times, eight seconds apart', async () => {
  const { see, take } = await listen();
  take();
  see({ hint: 'step_in', phase: 'waiting' });
  await settle(7000);
  expect(take()).toEqual(['Step into view']);
  await settle(120_000);
  expect(take()).toHaveLength(2);
});

test('does not say a hint that was followed while it waited its turn', async () => {
  const { see, take, voice } = await listen();
  take();
  voice.busy = true;
  see({ hint: 'move_back' });
  await settle(2000);
  see({ hint: null });
  voice.busy = false;
  await settle(2000);
  expect(take()).toEqual([]);
});

test('paces the breath once the introduction is over', async () => {
  const { see, take } = await listen({ extra: 'breathing' });
  take();
  see({ cueMs: 0 });
  expect(take()).toEqual([]);
  await settle(1000);
  for (const cueMs of [3900, 4100, 9900, 10_100]) see({ cueMs });
  expect(take()).toEqual(['Breathe out. Let them drop.', 'Breathe in. Lift your shoulders.']);
});

test('falls silent in a pause', async () => {
  const { see, take, voice, workout } = await listen();
  take();
  see({ hint: 'go_lower' });
  workout.pause();
  await settle(20_000);
  expect(voice.hush).toHaveBeenCalled();
  expect(take()).toEqual([]);
});
