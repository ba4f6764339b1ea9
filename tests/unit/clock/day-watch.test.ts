import { watchDay } from '@/lib/services/training/day-watch';

const HOUR = 3_600_000;
const MIDNIGHT = Date.parse('2026-03-09T00:00:00Z');

beforeEach(() => void jest.useFakeTimers({ now: MIDNIGHT - HOUR }));
afterEach(() => void jest.useRealTimers());

test.each([
  ['no time', 0, HOUR],
  ['part of the last hour', HOUR / 4, (3 * HOUR) / 4],
  ['midnight', 2 * HOUR, 0],
])('the day turns at its deadline when %s passes during a transaction', (_, passedMs, dueInMs) => {
  let tell;
  const refreshedAt = [];
  const training = {
    subscribe: (listener) => ((tell = listener), () => undefined),
    refresh: async () => void refreshedAt.push(Date.now()),
  };
  const watch = watchDay(training, { onConfirmed: () => () => undefined });

  const readAtEleven = { remainingMs: HOUR, deadlineDeviceMs: MIDNIGHT };
  jest.advanceTimersByTime(passedMs);
  const toldAt = Date.now();
  tell(readAtEleven);
  jest.runOnlyPendingTimers();

  expect(refreshedAt).toEqual([toldAt + dueInMs]);
  watch.stop();
});
