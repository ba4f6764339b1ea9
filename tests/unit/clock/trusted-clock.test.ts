import fc from 'fast-check';

import { createDevice, DAY, HOUR, MINUTE } from '@/tests/support/device';

const NOON = '2026-03-04T12:00:00Z';

async function confirmedClock(options = {}) {
  const device = createDevice(NOON, options);
  const { clock } = device.start();
  await clock.confirm();
  return { device, clock };
}

test('a new install takes no time from the device, and knows none until the server answers', async () => {
  const device = createDevice(NOON);
  device.skewMs = 400 * DAY;
  const { clock } = device.start();
  expect(await clock.read()).toMatchObject({ trustedMs: 0, confirmed: false });
  await clock.confirm();
  expect(await clock.read()).toMatchObject({ trustedMs: device.trueMs, confirmed: true });
});

test.each([3 * DAY, -3 * DAY])(
  'moving the date by %d ms changes only the device time, also after a kill where there is a boot id',
  async (skewMs) => {
    const { device } = await confirmedClock({ hasBootId: true });
    Object.assign(device, { skewMs, online: false });
    device.pass(9 * HOUR);
    expect(await device.start().clock.read()).toMatchObject({
      trustedMs: device.trueMs,
      confirmed: true,
      deviceMs: device.trueMs + skewMs,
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
    const { device, clock } = await confirmedClock();
    device.skewMs = skewMs;
    expect(await device.start().clock.read()).toMatchObject({ trustedMs: device.trueMs, confirmed });
    expect((await clock.read()).confirmed).toBe(true);
  },
);

test('while unconfirmed, the latest device time is carried forward through rewinds and kills', async () => {
  const { device } = await confirmedClock();
  device.restart(8 * HOUR);
  await device.start().clock.read();
  device.skewMs = -DAY;
  device.pass(HOUR);
  const { clock } = device.start();
  expect(await clock.read()).toMatchObject({ assumedMs: device.trueMs, trustedMs: device.trueMs - 8 * HOUR });
});

test('a zone that Intl rejects gives way to the offset', async () => {
  const { clock } = await confirmedClock({ timeZone: 'Mars/Olympus_Mons' });
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(420).mockReturnValueOnce(-120);
  expect([(await clock.read()).timeZone, (await clock.read()).timeZone]).toEqual(['Etc/GMT+7', 'Etc/GMT-2']);
});

test('an unreachable server leaves the last trusted time in use, and tells no listener', async () => {
  const { device, clock } = await confirmedClock();
  const listener = jest.fn();
  clock.onConfirmed(listener);
  device.online = false;
  device.pass(HOUR);
  await expect(clock.confirm()).rejects.toThrow('Offline');
  expect(await clock.read()).toMatchObject({ trustedMs: device.trueMs, confirmed: true });
  expect(listener).not.toHaveBeenCalled();
  device.online = true;
  await clock.confirm();
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([true, false])('a reboot leaves a lower bound until confirmed (boot id: %s)', async (hasBootId) => {
  const { device } = await confirmedClock({ hasBootId });
  device.restart(8 * HOUR);
  device.pass(MINUTE);
  await device.start().clock.read();
  const { clock } = device.start();
  expect(await clock.read()).toMatchObject({
    trustedMs: device.trueMs - 8 * HOUR,
    confirmed: false,
    boot: 1,
  });
  await clock.confirm();
  expect(await clock.read()).toMatchObject({ trustedMs: device.trueMs, confirmed: true, boot: 1 });
});

test('a boot id shows a reboot that a longer uptime would hide', async () => {
  const { device } = await confirmedClock({ hasBootId: true });
  device.restart();
  device.pass(5 * DAY);
  expect(await device.start().clock.read()).toMatchObject({
    trustedMs: device.trueMs,
    confirmed: false,
    boot: 1,
  });
});

test('an answer that waited while the app was suspended is asked for again', async () => {
  const { device, clock } = await confirmedClock();
  jest.spyOn(device, 'serverTime').mockImplementationOnce(async () => {
    const answeredMs = device.trueMs;
    device.pass(14 * HOUR);
    return answeredMs;
  });
  await clock.confirm();
  expect((await clock.read()).trustedMs).toBe(device.trueMs);
});

test('ten readings a second write once a second', async () => {
  const { device, clock } = await confirmedClock();
  const write = jest.spyOn(device.sql, 'runAsync');
  for (let reading = 0; reading < 50; reading++) {
    device.pass(100);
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
        let { device, clock } = await confirmedClock({ hasBootId });
        let before = await clock.read();
        for (const { kind, ms } of steps) {
          if (kind === 'pass') device.pass(ms);
          if (kind === 'blink') device.pass(ms % 1000);
          if (kind === 'skew') device.skewMs = ms - DAY;
          if (kind === 'confirm') await clock.confirm();
          if (kind === 'reboot') {
            device.restart(ms);
            device.pass(ms % HOUR);
          }
          if (kind === 'kill' || kind === 'reboot') clock = device.start().clock;

          const now = await clock.read();
          expect(now.trustedMs).toBeLessThanOrEqual(device.trueMs);
          expect(now.trustedMs).toBeGreaterThanOrEqual(before.trustedMs);
          expect(now.uptimeMs).toBeGreaterThanOrEqual(before.uptimeMs);
          if (kind === 'confirm' || (hasBootId && now.confirmed)) expect(now.trustedMs).toBe(device.trueMs);
          before = now;
        }
      },
    ),
    { seed: 5, numRuns: 200 },
  );
});
