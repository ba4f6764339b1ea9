import fc from 'fast-check';

import { DAY, HOUR, MINUTE, worlds } from '@/tests/support/services-rig';

const newWorld = worlds();
const NOON = '2026-03-04T12:00:00Z';

async function confirmedClock(options = {}) {
  const world = newWorld(NOON);
  const phone = world.newPhone(options);
  const { clock } = phone.launch();
  await clock.confirm();
  await phone.settle();
  return { world, phone, clock };
}

test('a new install takes no time from the device, and knows none until the server answers', async () => {
  const world = newWorld(NOON);
  const phone = world.newPhone();
  phone.device.skewMs = 400 * DAY;
  const { clock } = phone.launch();
  expect(await clock.read()).toMatchObject({ trustedMs: 0, confirmed: false });
  await clock.confirm();
  expect(await clock.read()).toMatchObject({ trustedMs: world.trueMs, confirmed: true });
});

test.each([3 * DAY, -3 * DAY])(
  'moving the date by %d ms changes only the device time, also after a kill where there is a boot id',
  async (skewMs) => {
    const { world, phone } = await confirmedClock({ hasBootId: true });
    phone.device.skewMs = skewMs;
    world.pass(9 * HOUR);
    expect(await phone.launch().clock.read()).toMatchObject({
      trustedMs: world.trueMs,
      confirmed: true,
      deviceMs: world.trueMs + skewMs,
      boot: 0,
    });
  },
);

test.each([
  [4 * MINUTE, true],
  [6 * MINUTE, false],
  [-6 * MINUTE, false],
])(
  'without a boot id, a clock that strays by %d ms between launches leaves confirmed %s',
  async (skewMs, confirmed) => {
    const { world, phone, clock } = await confirmedClock();
    phone.device.skewMs = skewMs;
    expect(await phone.launch().clock.read()).toMatchObject({ trustedMs: world.trueMs, confirmed });
    expect((await clock.read()).confirmed).toBe(true);
  },
);

test('while unconfirmed, the latest device time is carried forward through rewinds and kills', async () => {
  const { world, phone } = await confirmedClock();
  phone.reboot(8 * HOUR);
  await phone.launch().clock.read();
  phone.device.skewMs = -DAY;
  world.pass(HOUR);
  const { clock } = phone.launch();
  expect(await clock.read()).toMatchObject({ assumedMs: world.trueMs, trustedMs: world.trueMs - 8 * HOUR });
});

test('a zone that Intl rejects gives way to the offset', async () => {
  const { clock } = await confirmedClock({ timeZone: 'Mars/Olympus_Mons' });
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(420).mockReturnValueOnce(-120);
  expect([(await clock.read()).timeZone, (await clock.read()).timeZone]).toEqual(['Etc/GMT+7', 'Etc/GMT-2']);
});

test('an unreachable server leaves the last trusted time in use, and tells no listener', async () => {
  const { world, phone, clock } = await confirmedClock();
  const listener = jest.fn();
  clock.onConfirmed(listener);
  phone.link = 'offline';
  world.pass(HOUR);
  await expect(clock.confirm()).rejects.toThrow("can't be reached");
  expect(await clock.read()).toMatchObject({ trustedMs: world.trueMs, confirmed: true });
  expect(listener).not.toHaveBeenCalled();
  phone.link = 'online';
  await clock.confirm();
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['59 minutes behind', -59 * MINUTE, 0, true],
  ['61 minutes behind', -61 * MINUTE, 0, false],
  ['a day behind, as the device is', -DAY, -DAY, true],
  ['two days behind, where the device is one', -2 * DAY, -DAY, false],
  ['right, where the device is a day ahead', 0, DAY, true],
  ['a century ahead', 36_500 * DAY, 0, false],
])('an answer that is %s', async (_, aheadMs, skewMs, isBelieved) => {
  const { world, phone } = await confirmedClock();
  world.serverAheadMs = aheadMs;
  phone.device.skewMs = skewMs;
  phone.reboot();
  await phone.open();
  expect(await phone.app.clock.read()).toMatchObject({
    confirmed: isBelieved,
    trustedMs: world.trueMs + (isBelieved ? aheadMs : 0),
  });
});

test('a server 30 days behind on an earned day neither keeps the apps open nor costs the streak', async () => {
  const world = newWorld(NOON);
  const phone = await world.newPhone().setUp();
  await phone.train();
  world.serverAheadMs = -30 * DAY;
  expect(await phone.open()).toMatchObject({ unlocked: true, deadlineDeviceMs: world.trueMs + 12 * HOUR });
  world.pass(DAY);
  expect([(await phone.open()).mission.date, phone.blocks()]).toEqual(['2026-03-05', true]);
  await phone.train();
  world.serverAheadMs = 0;
  expect((await phone.open()).progress.currentStreak).toBe(2);
});

test.each([true, false])('a reboot leaves a lower bound until confirmed (boot id: %s)', async (hasBootId) => {
  const { world, phone } = await confirmedClock({ hasBootId });
  phone.reboot(8 * HOUR);
  world.pass(MINUTE);
  await phone.launch().clock.read();
  const { clock } = phone.launch();
  expect(await clock.read()).toMatchObject({
    trustedMs: world.trueMs - 8 * HOUR,
    confirmed: false,
    boot: 1,
  });
  await clock.confirm();
  expect(await clock.read()).toMatchObject({ trustedMs: world.trueMs, confirmed: true, boot: 1 });
});

test('a boot id shows a reboot that a longer uptime would hide', async () => {
  const { world, phone } = await confirmedClock({ hasBootId: true });
  phone.reboot();
  world.pass(5 * DAY);
  expect(await phone.launch().clock.read()).toMatchObject({
    trustedMs: world.trueMs,
    confirmed: false,
    boot: 1,
  });
});

test('an answer that waited while the app was suspended is asked for again', async () => {
  const { world, phone, clock } = await confirmedClock();
  phone.network.through = (_, send) => {
    world.serverAheadMs = phone.network.log.length === 2 ? -HOUR / 2 : 0;
    world.pass(-world.serverAheadMs);
    return send();
  };
  await clock.confirm();
  expect((await clock.read()).trustedMs).toBe(world.trueMs);
});

test('ten readings a second write once a second', async () => {
  const { world, phone, clock } = await confirmedClock();
  const write = jest.spyOn(phone.device.sql, 'runAsync');
  for (let reading = 0; reading < 50; reading++) {
    world.pass(100);
    await clock.read();
  }
  expect(write).toHaveBeenCalledTimes(5);
});

test('trusted time never passes the true time, and neither it nor uptime falls', async () => {
  const step = fc.record({
    kind: fc.constantFrom('pass', 'blink', 'kill', 'reboot', 'skew', 'confirm'),
    ms: fc.integer({ min: 0, max: 2 * DAY }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(step, { maxLength: 40, size: 'max' }),
      async (hasBootId, steps) => {
        let { world, phone, clock } = await confirmedClock({ hasBootId });
        let before = await clock.read();
        for (const { kind, ms } of steps) {
          if (kind === 'pass') world.pass(ms);
          if (kind === 'blink') world.pass(ms % 1000);
          if (kind === 'skew') phone.device.skewMs = ms - DAY;
          if (kind === 'confirm') await clock.confirm();
          if (kind === 'reboot') {
            phone.reboot(ms);
            world.pass(ms % HOUR);
          }
          if (kind === 'kill' || kind === 'reboot') clock = phone.launch().clock;

          const now = await clock.read();
          expect(now.trustedMs).toBeLessThanOrEqual(world.trueMs);
          expect(now.trustedMs).toBeGreaterThanOrEqual(before.trustedMs);
          expect(now.uptimeMs).toBeGreaterThanOrEqual(before.uptimeMs);
          if (kind === 'confirm' || (hasBootId && now.confirmed)) expect(now.trustedMs).toBe(world.trueMs);
          before = now;
        }
      },
    ),
    { seed: 5, numRuns: 200 },
  );
});
