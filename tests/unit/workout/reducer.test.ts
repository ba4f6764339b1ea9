import fc from 'fast-check';

import { initialState, reduceWorkout } from '@/lib/services/workout/reducer';
import type { WorkoutEvent } from '@/lib/services/workout/state';

function deepFreeze<Value>(value: Value): Value {
  if (value && typeof value === 'object') Object.values(Object.freeze(value)).forEach(deepFreeze);
  return value;
}

const IDS = ['squat', 'plank', 'pushup'] as const;
const missionOf = (done: number[], date = '2026-03-04', isSaved = true) => ({
  date,
  status: isSaved && done.every((one) => one === 2) ? 'completed' : 'in_progress',
  targets: IDS.map((exerciseId, index) => ({ exerciseId, target: 2, done: done[index] })),
});

const reading = fc.record({
  count: fc.nat(4),
  phase: fc.constantFrom('waiting', 'counting', 'away'),
  hint: fc.constantFrom(null, 'move_back', 'go_lower'),
  attempt: fc.constantFrom(
    null,
    { isCounted: false, hint: 'go_lower' },
    { isCounted: true, hint: 'chest_up' },
  ),
  outOfView: fc.constantFrom(null, 'feet'),
  isInStartPose: fc.boolean(),
  isInSet: fc.boolean(),
  longestSet: fc.nat(4),
  cueMs: fc.constantFrom(null, 0),
});

const event = fc.oneof(
  { weight: 4, arbitrary: reading.map((reading) => ({ type: 'frame', reading, width: 480, height: 640 })) },
  { weight: 4, arbitrary: fc.constantFrom(250, 2000).map((ms) => ({ type: 'timePassed', ms })) },
  fc
    .tuple(
      fc.array(fc.constantFrom(0, 2, 2), { minLength: 3, maxLength: 3 }),
      fc.constantFrom('2026-03-04', '2026-03-05'),
      fc.boolean(),
    )
    .map((parts) => ({ type: 'missionChanged', mission: missionOf(...parts) })),
  fc
    .constantFrom('cameraRestarted', 'paused', 'resumed', 'resumed', 'skipped', 'stopped')
    .map((type) => ({ type })),
) as fc.Arbitrary<WorkoutEvent>;

test('the reducer changes nothing that it is given, starts no timer, and completes only what is saved', () => {
  jest.useFakeTimers();
  fc.assert(
    fc.property(fc.array(event, { maxLength: 60, size: 'max' }), (events) => {
      let state = initialState({
        kind: 'mission',
        mission: missionOf([0, 0, 0]) as never,
        bests: { bests: {}, longestSets: {} },
      });
      let isSavedAsCompleted = false;
      for (const event of events) {
        if (event.type === 'missionChanged') isSavedAsCompleted ||= event.mission.status === 'completed';
        const next = reduceWorkout(deepFreeze(state), deepFreeze(event));
        expect(reduceWorkout(state, event)).toEqual(next);
        state = next;
        if (state.outcome === 'completed') expect(isSavedAsCompleted).toBe(true);
        if (state.stage === 'rest') expect([state.hint, state.help]).toEqual([null, null]);
        const { done } = state.targets.find(({ exerciseId }) => exerciseId === state.exerciseId)!;
        if (event.type === 'missionChanged') expect(Math.min(state.count, state.target!)).toBe(done);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
  expect(jest.getTimerCount()).toBe(0);
});
