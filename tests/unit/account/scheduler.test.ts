import { createScheduler, QUIET_MS, RETRY_MS } from '@/lib/services/sync/scheduler';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function setUp(attempt: () => Promise<void> = async () => {}) {
  const runsAtMs: number[] = [];
  const phases: string[] = [];
  const sync = () => {
    runsAtMs.push(Date.now());
    return attempt();
  };
  return { runsAtMs, phases, ...createScheduler(sync, ({ phase }) => phases.push(phase)) };
}

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const fail = () => Promise.reject(new Error('offline'));

test('writes close together go in one sync', async () => {
  const { soon, runsAtMs, phases } = setUp();
  for (let write = 0; write < 5; write++) {
    soon();
    await pass(100);
  }
  await pass(60_000);
  expect(runsAtMs).toEqual([400 + QUIET_MS]);
  expect(phases).toEqual(['waiting', 'syncing', 'synced']);
});

test('retries wait twice as long each time, up to five minutes, however many writes come', async () => {
  const { now, soon, runsAtMs } = setUp(fail);
  now();
  for (let second = 0; second < 1200; second++) {
    await pass(1000);
    soon();
  }
  const waitsSec = runsAtMs.slice(1).map((at, index) => (at - runsAtMs[index]) / 1000);
  expect(waitsSec).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a returning connection cuts the wait short, and success ends the retries', async () => {
  let online = false;
  const { now, runsAtMs, phases } = setUp(async () => (online ? undefined : fail()));
  now();
  await pass(100_000);
  expect(phases.at(-1)).toBe('failed');
  online = true;
  now();
  await pass(2 * RETRY_MS.longest);
  expect([runsAtMs.at(-1), phases.at(-1)]).toEqual([100_000, 'synced']);
});

test('a write during a sync gets another, after it', async () => {
  const { now, soon, runsAtMs, phases } = setUp(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  now();
  await pass(10);
  soon();
  await pass(60_000);
  expect(runsAtMs).toEqual([0, 5000 + QUIET_MS]);
  expect(phases).toEqual(['syncing', 'waiting', 'syncing', 'synced']);
});

test('nothing is sent during a workout, and everything when it ends', async () => {
  const { soon, hold, runsAtMs } = setUp();
  soon();
  hold(true);
  soon();
  await pass(600_000);
  hold(false);
  await pass(0);
  expect(runsAtMs).toEqual([600_000]);
});

test('a launch straight into a workout still syncs, once', async () => {
  const { now, soon, hold, runsAtMs } = setUp(fail);
  now();
  hold(true);
  soon();
  await pass(600_000);
  expect(runsAtMs).toEqual([0]);
});

test('once stopped, it neither retries nor reports', async () => {
  const { now, stop, runsAtMs, phases } = setUp(
    () => new Promise((_, reject) => setTimeout(reject, 500, new Error())),
  );
  now();
  await pass(10);
  stop();
  await pass(600_000);
  expect([runsAtMs, phases]).toEqual([[0], ['syncing']]);
});
