import { announce } from '@/components/workout/coach/announcer';
import { lessonOf } from '@/components/workout/lesson/forms';
import { createVoice } from '@/lib/services/voice';
import { SET_GAP_MS } from '@/lib/services/workout/timing';

import { rig, settle } from './rig';
import { engine } from './speech-engine';

jest.mock('expo-speech', () => jest.requireActual('./speech-engine').engine);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const INTRODUCTION_MS = 16_000;
const ALL_BUT_ONE = { squat: 19, pushup: 10, jumping_jack: 32 };

async function listen(options?: Parameters<typeof rig>[0], withGentleForms = false, formId?: string) {
  const it = await rig(options);
  await engine.stop();
  engine.take();
  const signals: string[] = [];
  const senses = { voice: createVoice(() => false), signal: (tone: string) => void signals.push(tone) };
  const stop = announce(it.workout.store, senses, (id) => lessonOf(id, withGentleForms, formId));
  await settle();
  return {
    ...it,
    stop,
    signals,
    /** Counts at a pace, in milliseconds for each. */
    async count(times: number, eachMs = 1000) {
      for (let time = 0; time < times; time++) await (it.rep(), it.watch(eachMs));
    },
    /** Gets as far as counting, and forgets what was said. */
    async begin() {
      await it.watch(INTRODUCTION_MS);
      engine.take();
    },
  };
}

test('introduces each exercise, counts aloud, and announces the rest without a hint', async () => {
  const { count, watch, signals } = await listen({ done: { squat: 17 } });
  await watch(INTRODUCTION_MS);
  expect(engine.take()).toEqual([
    expect.stringMatching(/^Squats\. 3 to go\. Phone upright.* to a chair\.$/),
    'Go.',
  ]);
  await count(3);
  await watch(SET_GAP_MS.reps - 1000);
  await watch(14_500, { phase: 'waiting', hint: 'move_back', isInStartPose: false });
  expect(engine.take()).toEqual([
    '18',
    '19',
    '20',
    'Done.',
    'One more?',
    expect.stringMatching(/^Rest\. Next: Jumping jacks\. 32 reps\. Phone upright/),
  ]);
  expect(signals).toEqual(['tick', 'tick', 'done']);
});

test.each([
  [false, 'You can also do them from your knees, or face an upright phone in a small room.'],
  [true, 'in a small room, lean on a counter, or push against a wall.'],
])('offers the forms of a push-up, with the gentle ones: %s', async (withGentleForms, offer) => {
  const { watch } = await listen({ extra: 'pushup' }, withGentleForms);
  await watch(19_000);
  expect(engine.take()[0]).toContain(offer);
});

test('teaches the form that the member chose', async () => {
  const { watch } = await listen({ extra: 'pushup' }, false, 'wall_pushup');
  await watch(INTRODUCTION_MS);
  expect(engine.take()[0]).toMatch(/^Push-ups\. Phone upright.*from a wall.*press away\.$/);
});

test.each([
  ['shadow_boxing', 12],
  ['plank', 3],
] as const)('counts %s in fives', async (extra, ticks) => {
  const { begin, count, signals } = await listen({ extra });
  await begin();
  await count(12);
  expect(engine.take()).toEqual(['1', '5', '10']);
  expect(signals).toHaveLength(ticks);
});

test('a hold ends on "3, 2, 1"', async () => {
  const { begin, count, signals } = await listen({ first: { exerciseId: 'plank', target: 12 } });
  await begin();
  await count(12);
  expect(engine.take()).toEqual(['1', '5', '3', '2', '1', 'Done.']);
  expect(signals.slice(-4)).toEqual(['tick', 'tick', 'tick', 'done']);
});

test('the countdown skips nothing when seconds arrive two at a time', async () => {
  const { begin, watch } = await listen({ first: { exerciseId: 'plank', target: 12 } });
  await begin();
  await watch(1000, { count: 8 });
  engine.take();
  await watch(100, { count: 10 });
  await watch(1900, { count: 12 });
  expect(engine.take()).toEqual(['3', '2', '1', 'Done.']);
});

test('quick reps and their tip are said in whole words, and the count keeps up', async () => {
  const { begin, attempt, watch } = await listen({ extra: 'squat' });
  await begin();
  for (let rep = 1; rep <= 12; rep++) await (attempt({ hint: rep > 2 ? 'chest_up' : null }), watch(300));
  await watch(500);
  const heard = engine.take();
  expect(heard.filter((words) => !/^\d+$/.test(words))).toEqual(['Keep your chest up']);
  expect(heard.at(-1)).toBe('12');
});

test('in a mission, a best is passed only beyond the target', async () => {
  const { begin, count } = await listen({ first: { exerciseId: 'squat', target: 3 }, best: 2 });
  await begin();
  await count(4, 2500);
  expect(engine.take()).toEqual(['1', '2', '3', 'Done.', 'One more?', '4. New best!']);
});

test('says nothing in a rest between sets, and once that the member has stepped out', async () => {
  const { begin, count, watch } = await listen({ extra: 'pushup' });
  await begin();
  await count(1);
  await watch(60_000, { hint: 'start_pose', isInStartPose: false });
  expect(engine.take()).toEqual(['1']);
  await watch(60_000, { hint: 'step_in', phase: 'away' });
  expect(engine.take()).toEqual(['Step into view']);
});

test('drops "Lift your hips" once the plank counts', async () => {
  const { begin, count, watch } = await listen({ extra: 'plank' });
  await begin();
  await watch(3000, { hint: 'hips_up' });
  await count(3);
  expect(engine.take()).toEqual(['Lift your hips off the floor', '1']);
});

test.each([
  [2, ['1', '2', '3. New best!', '4']],
  [0, ['1', '2', '3', '4']],
])('says when a best of %i is passed', async (best, words) => {
  const { begin, count } = await listen({ extra: 'squat', best });
  await begin();
  await count(4, 2000);
  expect(engine.take()).toEqual(words);
});

test('repeats a lasting hint, then helps in particular, and then leaves the member in peace', async () => {
  const { begin, watch } = await listen();
  await begin();
  await watch(7000, { hint: 'move_back', outOfView: 'feet' });
  expect(engine.take()).toEqual(['Move back, full body not visible']);
  await watch(120_000);
  expect(engine.take()).toEqual([
    'Move back, full body not visible',
    'Move back, full body not visible',
    "I can't see your feet. Tilt the phone down.",
    'Try it side-on, or facing the phone. You can also squat to a chair.',
  ]);
});

test('does not say a hint that was followed while it waited its turn', async () => {
  const { watch } = await listen();
  await watch(2000, { hint: 'move_back' });
  await watch(INTRODUCTION_MS, { hint: null });
  expect(engine.take()).toEqual([expect.stringMatching(/^Squats/), 'Go.']);
});

test('gives a tip once in an exercise, after the count', async () => {
  const { begin, attempt, watch } = await listen();
  await begin();
  for (let rep = 0; rep < 3; rep++) await (attempt({ hint: 'chest_up' }), watch(9000));
  expect(engine.take()).toEqual(['1', 'Keep your chest up', '2', '3']);
});

test('paces the breath once the introduction is over', async () => {
  const { watch, signals } = await listen({ extra: 'breathing' });
  await watch(INTRODUCTION_MS, { cueMs: 0 });
  expect(engine.take()).toHaveLength(1);
  for (const cueMs of [4100, 10_100]) await watch(2500, { cueMs });
  expect(engine.take()).toEqual(['Breathe out. Let them drop.', 'Breathe in. Lift your shoulders.']);
  expect(signals).toEqual(['inhale', 'exhale', 'inhale']);
});

test('falls silent in a pause', async () => {
  const { see, workout } = await listen();
  see({ hint: 'go_lower' });
  workout.pause();
  await settle(60_000);
  expect(engine.take()).toEqual([expect.stringMatching(/^cut off: Squats/)]);
});

describe('losing the camera during a plank', () => {
  test('is said at once', async () => {
    const { begin, workout, signals } = await listen({ extra: 'plank' });
    await begin();
    workout.onFailure({ source: 'camera', cause: 'In use' });
    await settle(5000);
    expect(engine.take()).toEqual(['The camera stopped. Nothing is being counted.']);
    expect(signals).toEqual(['alert']);
  });

  test('is said within 3 s of a stall, and so is its return', async () => {
    const { begin, watch, signals } = await listen({ extra: 'plank' });
    await begin();
    await settle(3000);
    expect(signals).toEqual(['alert']);
    await watch(6000);
    expect(engine.take()).toEqual(['The camera has frozen. Nothing is being counted.', 'Go.']);
  });
});

describe('the midnight warning', () => {
  const WARNING = 'Mission ends at midnight, in 13 minutes.';

  test('is said in full as a workout opens, and the introduction follows', async () => {
    const { workout, watch } = await listen();
    workout.warnOfMidnight(13);
    await watch(19_000);
    expect(engine.take().slice(1, 3)).toEqual([WARNING, expect.stringMatching(/^Squats/)]);
  });

  test('is said in full on Resume, over the reps, and not again each minute', async () => {
    const { begin, workout, count } = await listen();
    await begin();
    workout.pause();
    workout.warnOfMidnight(13);
    workout.resume();
    await count(3, 2000);
    workout.warnOfMidnight(12);
    await count(1);
    expect(engine.take()).toEqual([WARNING, '2', '3', '4']);
  });
});

test('a day that turned during a pause is said on Resume', async () => {
  const { begin, workout, phone, watch } = await listen({ at: '2026-03-04T23:59:00Z' });
  await begin();
  workout.pause();
  phone.pass(120_000);
  await phone.today();
  workout.resume();
  await watch(6000);
  expect(engine.take()).toEqual(["It is past midnight. Reps now count toward today's mission.", 'Go.']);
});

describe('"Mission complete"', () => {
  test('waits until the last rep is saved', async () => {
    const { begin, disk, count, watch, signals } = await listen({ done: ALL_BUT_ONE });
    await begin();
    disk.failure = 'Error finalizing statement';
    await count(1, 20_000);
    expect(engine.take().at(-1)).toBe('Your reps are not saved yet. The app keeps trying, so leave it open.');
    expect(signals).not.toContain('done');
    disk.failure = null;
    await watch(5000);
    expect(engine.take()).toEqual(['Mission complete.']);
  });

  test('is not cut off as its screen opens', async () => {
    const { begin, count, workout, stop } = await listen({ done: ALL_BUT_ONE });
    await begin();
    await count(1, 200);
    workout.leave();
    stop();
    await settle(3000);
    expect(engine.take()).toEqual(['20', 'Mission complete.']);
  });
});
