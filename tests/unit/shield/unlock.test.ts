import { createShield } from '@/lib/services/shield/shield';
import { DAY, HOUR, worlds } from '@/tests/support/services-rig';
import { sessionProgress } from '@/tests/support/training-rig';

const newWorld = worlds();
const NOON = '2026-03-04T12:00:00Z';
const refuse = () => Promise.reject(new Error('Refused'));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('onboarding shields the picked apps at once, and the shield says how to unlock', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  expect(['Clips', 'Feed', 'Maps'].map((app) => phone.blocks(app))).toEqual([true, true, false]);
  expect(phone.ios.shield()?.look.subtitle).toMatch(/finish today's mission/i);
  expect(phone.status()).toMatchObject({ blocking: true, selection: { apps: 2 }, failure: null });
});

test('the last rep opens apps and categories until midnight', async () => {
  const phone = await newWorld(NOON)
    .newPhone()
    .setUp(undefined, {}, { apps: ['Clips'], categories: ['Games'] });
  const { mission } = await phone.open();
  for (const { exerciseId, target } of mission.targets)
    await phone.app.training.saveProgress(sessionProgress(exerciseId, target - 1));
  await phone.settle();
  expect([phone.blocks(), phone.blocks('Puzzles', 'Games')]).toEqual([true, true]);

  const today = await phone.complete();
  expect(today.mission.status).toBe('completed');
  expect(today.progress.totalXp).toBeGreaterThan(0);
  phone.kill();
  for (const time of ['12:01', '18:00', '23:59']) {
    phone.world.passTo(`2026-03-04T${time}:30Z`);
    await phone.use();
    expect([phone.blocks(), phone.blocks('Puzzles', 'Games')]).toEqual([false, false]);
  }
});

test('the joker opens the apps', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  await phone.spendJoker();
  expect(phone.blocks()).toBe(false);
  expect(phone.status().blocking).toBe(false);
});

test('reps that leave the lock as it is make no native call', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  const [{ exerciseId }] = (await phone.open()).mission.targets;
  phone.beforeCall = jest.fn();
  for (let rep = 0; rep < 5; rep++) await phone.app.training.saveProgress(sessionProgress(exerciseId, 1));
  await phone.settle();
  expect(phone.beforeCall).not.toHaveBeenCalled();
});

test('an unlock that iOS ignored is shown and retried', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  phone.faults.resetBlocks = () => undefined;
  await phone.complete();
  expect(phone.status()).toMatchObject({ blocking: true, failure: 'unblock' });
  phone.faults = {};
  await jest.advanceTimersByTimeAsync(5000);
  await phone.settle();
  expect(phone.blocks()).toBe(false);
  expect(phone.status().failure).toBeNull();
});

test('a block that iOS ignored is never shown as blocking', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  await phone.complete();
  phone.faults.blockSelection = () => undefined;
  phone.world.pass(DAY);
  phone.ios.queueCallbacks();
  phone.system.callbacks = [];
  await phone.open();
  expect(phone.blocks()).toBe(false);
  expect(phone.status()).toMatchObject({ blocking: false, failure: 'block' });
});

test('without the midnight schedule an earned unlock waits for a retry', async () => {
  const phone = newWorld(NOON).newPhone();
  phone.faults.startMonitoring = refuse;
  await phone.setUp();
  await phone.complete();
  expect(phone.blocks()).toBe(true);
  expect(phone.status()).toMatchObject({ permission: 'granted', failure: 'schedule' });
  phone.faults = {};
  await phone.app.shield.requestPermission();
  await phone.settle();
  expect(phone.blocks()).toBe(false);
});

test('a deadline that passes while schedules are being registered keeps the shield up', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  delete phone.system.schedules.check1;
  phone.faults.startMonitoring = async () => phone.world.passTo('2026-03-05T00:00:01Z');
  phone.beforeCall = jest.fn();
  await phone.complete();
  expect(phone.beforeCall).not.toHaveBeenCalledWith('resetBlocks');
  expect(phone.blocks()).toBe(true);
});

test('a database that cannot be read locks, until it can', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  await phone.complete();
  const broken = jest.spyOn(phone.device.sql, 'getFirstAsync').mockImplementation(refuse);
  await phone.app.shield.reconcile();
  expect(phone.blocks()).toBe(true);
  broken.mockRestore();
  await jest.advanceTimersByTimeAsync(5000);
  await phone.settle();
  expect(phone.blocks()).toBe(false);
});

test('erasing lifts the shield for good, even while locked', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  await phone.app.shield.erase();
  phone.world.pass(30 * HOUR);
  await phone.open();
  expect(phone.blocks()).toBe(false);
  expect(phone.system.schedules).toEqual({});
  expect(phone.status().selection).toBeNull();
});

test('off iOS nothing is called and the status says so', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  const shield = createShield({
    screenTime: { isAvailable: () => false } as never,
    training: phone.app.training,
  });
  shield.watch();
  await shield.reconcile();
  await shield.erase();
  expect(shield.store.getState().status).toMatchObject({ permission: 'unavailable', blocking: false });
});
