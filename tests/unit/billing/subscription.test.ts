import fc from 'fast-check';

import { StoreFailure } from '@/lib/services/billing/billing';
import { createLocalBilling } from '@/lib/services/billing/local-billing';
import { createSubscription } from '@/lib/services/billing/subscription';
import { createFlags, createScriptedBilling } from '@/tests/support/billing';
import { createPhone } from '@/tests/support/training-rig';

const DAY = 86_400_000;

function setUp({ storeAheadMs = 0 } = {}) {
  const phone = createPhone('2026-03-02T09:00:00Z');
  const clock = { read: async () => phone.now };
  const flags = createFlags();
  const store = createScriptedBilling(() => phone.now.trustedMs + storeAheadMs);
  const launch = () => createSubscription({ billing: store.billing, flags, clock });
  const subscription = launch();
  const isPro = (of = subscription) => of.isProAt(phone.now.trustedMs);
  return { ...store, phone, clock, flags, subscription, launch, isPro };
}

afterEach(() => jest.useRealTimers());

test('a purchase gives Pro at once and after a restart, without asking the store again', async () => {
  const { subscription, launch, isPro, calls } = setUp();
  expect(await isPro()).toBe(false);
  expect(await subscription.buy()).toBe('purchased');
  expect([await isPro(), await isPro(launch())]).toEqual([true, true]);
  expect(calls).toEqual(['buy']);
});

test('a cancelled buy changes nothing, and a failed one says so', async () => {
  const { subscription, script, isPro, flags } = setUp();
  script.buy = 'cancel';
  expect(await subscription.buy()).toBe('cancelled');
  script.buy = 'fail';
  await expect(subscription.buy()).rejects.toThrow("The purchase didn't go through");
  expect(await isPro()).toBe(false);
  expect(flags.values.size).toBe(0);
});

test('with the store unreachable, Pro lasts seven days to the millisecond, and returns with the store', async () => {
  const { subscription, script, phone, isPro } = setUp();
  await subscription.buy();
  script.reach = 'fail';
  phone.pass(7 * DAY - 1);
  await expect(subscription.check()).rejects.toBeInstanceOf(StoreFailure);
  expect(await isPro()).toBe(true);
  phone.pass(1);
  expect(await isPro()).toBe(false);
  script.reach = 'answer';
  await subscription.check();
  expect(await isPro()).toBe(true);
});

test.each([
  ['a year ahead', 365 * DAY, 7 * DAY],
  ['two days old', -2 * DAY, 5 * DAY],
])("a store's answer dated %s never stretches the trust", async (_, storeAheadMs, lastsMs) => {
  const { subscription, script, phone, isPro } = setUp({ storeAheadMs });
  script.owned = true;
  await subscription.check();
  phone.pass(lastsMs - 1);
  expect(await isPro()).toBe(true);
  phone.pass(1);
  expect(await isPro()).toBe(false);
});

test('a silent store is given up on after eight seconds, and holds nothing else up', async () => {
  jest.useFakeTimers();
  const { subscription, script, isPro } = setUp();
  await subscription.buy();
  script.reach = 'hang';
  const outcomes = Promise.allSettled([subscription.check(), subscription.getOffer()]);
  expect(await isPro()).toBe(true);
  await jest.advanceTimersByTimeAsync(8000);
  expect(await outcomes).toEqual(Array(2).fill({ status: 'rejected', reason: expect.any(StoreFailure) }));
  expect(await isPro()).toBe(true);
});

test.each([
  ['check', 'status'],
  ['restore', 'restore'],
])('a slow %s does not undo a purchase made in the meantime', async (action, call) => {
  const { subscription, billing, isPro, launch } = setUp();
  const before = await billing.status();
  let answer;
  billing[call] = () => new Promise((resolve) => (answer = resolve));
  const slow = subscription[action]();
  await subscription.buy();
  answer(before);
  await slow;
  expect([await isPro(), await isPro(launch())]).toEqual([true, true]);
});

test('a purchase that Restore finds stands, though a check in the meantime knew of none', async () => {
  const { subscription, billing, script, isPro } = setUp();
  let answer;
  billing.restore = () => new Promise((resolve) => (answer = resolve));
  const restore = subscription.restore();
  await subscription.check();
  script.owned = true;
  answer(await billing.status());
  expect([await restore, await isPro()]).toEqual([true, true]);
});

test('unreadable flags mean no Pro rather than no mission', async () => {
  const { flags, launch, isPro, subscription } = setUp();
  await subscription.buy();
  flags.getItem = async () => 'not a number';
  expect(await isPro(launch())).toBe(false);
  flags.getItem = () => Promise.reject(new Error('disk I/O error'));
  expect(await isPro(launch())).toBe(false);
});

test('Pro is exactly: the last answer said so, less than seven days ago', async () => {
  const step = fc.record({
    action: fc.constantFrom('check', 'buy', 'restore'),
    buy: fc.constantFrom('succeed', 'cancel', 'fail'),
    reach: fc.constantFrom('answer', 'fail'),
    owned: fc.boolean(),
    waitMs: fc.integer({ min: 0, max: 9 * DAY }),
  });
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    const { launch, script, phone, isPro } = setUp();
    let last = { isPro: false, atMs: 0 };
    for (const { action, waitMs, ...behaviour } of steps) {
      Object.assign(script, behaviour);
      await launch()
        [action]()
        .catch(() => undefined);
      if (script.reach === 'answer' && (action !== 'buy' || script.buy === 'succeed')) {
        last = { isPro: script.owned, atMs: phone.now.trustedMs };
      }
      phone.pass(waitMs);
      expect(await isPro(launch())).toBe(last.isPro && phone.now.trustedMs - last.atMs < 7 * DAY);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });
});

test('the local store holds its purchase in a flag, and offers no price to pay', async () => {
  const { flags, clock, phone } = setUp();
  const local = () => createLocalBilling(flags, clock);
  expect((await local().restore()).isPro).toBe(false);
  await local().buy();
  phone.pass(30 * DAY);
  expect(await local().status()).toEqual({ isPro: true, checkedAt: '2026-04-01T09:00:00.000Z' });
  expect(await local().getOffer()).toMatchObject({ price: 'No charge', period: null });
});
