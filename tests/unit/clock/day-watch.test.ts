import { watchDay } from '@/lib/services/clock/day-watch';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const MIDNIGHT = Date.parse('2026-03-09T00:00:00Z');
const LOCKED = { openUntilDeviceMs: null };

beforeEach(() => void jest.useFakeTimers({ now: MIDNIGHT - HOUR }));
afterEach(() => void jest.useRealTimers());

/** The times, from now, of the refreshes within `forMs`, if every transaction gives the same answer. */
function refreshesOf(today, lock, forMs: number) {
  const startMs = Date.now();
  const times: number[] = [];
  let listener;
  const training = {
    subscribe: (next) => ((listener = next), () => undefined),
    async refresh() {
      times.push(Date.now() - startMs);
      listener(today, false, lock);
    },
  };
  const watch = watchDay(training, { onConfirmed: () => () => undefined });
  listener(today, false, lock);
  jest.advanceTimersByTime(forMs);
  watch.stop();
  return times;
}

test.each([0, HOUR / 4])('the day turns at its deadline when %d ms pass during a transaction', (passedMs) => {
  const readAtEleven = { remainingMs: HOUR, deadlineDeviceMs: MIDNIGHT };
  jest.advanceTimersByTime(passedMs);
  expect(refreshesOf(readAtEleven, LOCKED, HOUR - passedMs)).toEqual([HOUR - passedMs]);
});

test('apps left open for an account without a mission lock at their deadline', () => {
  expect(refreshesOf(null, { openUntilDeviceMs: MIDNIGHT }, HOUR)).toEqual([HOUR]);
});

test('a deadline 30 days away does not overflow the timer', () => {
  expect(refreshesOf({ deadlineDeviceMs: MIDNIGHT + 30 * DAY }, LOCKED, 2 * DAY)).toEqual([DAY, 2 * DAY]);
});

test('a deadline that stays in the past does not make it spin', () => {
  expect(refreshesOf({ deadlineDeviceMs: MIDNIGHT - DAY }, LOCKED, 2000)).toEqual([500, 1000, 1500, 2000]);
});
