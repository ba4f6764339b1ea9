import { DAY, HOUR, MINUTE, worlds, type Phone } from '@/tests/support/services-rig';

const newWorld = worlds();

async function unlockedAndKilled(at = '2026-03-04T12:00:00Z', timeZone = 'UTC') {
  const phone = await newWorld(at).newPhone({ timeZone }).setUp();
  await phone.complete();
  phone.kill();
  return phone;
}

async function blockedAt(phone: Phone, instant: string) {
  phone.world.passTo(instant);
  await phone.use();
  return phone.blocks();
}

function loseCallbacksAt(phone: Phone, instant: string) {
  phone.world.passTo(instant);
  phone.ios.queueCallbacks();
  phone.system.callbacks = [];
}

/** Those stored, and today's if it is untouched. */
async function missionsOf({ device, app }: Phone) {
  const { date, status } = (await app.training.refresh())!.mission;
  const stored = device.sql.raw
    .all("SELECT date || ' ' || (body ->> 'status') FROM records WHERE kind = 'mission' ORDER BY date")
    .flatMap(Object.values);
  return [...new Set([...stored, `${date} ${status}`])];
}

describe('with the app killed', () => {
  test('midnight locks, and the next launch finds a new mission', async () => {
    const phone = await unlockedAndKilled();
    expect(await blockedAt(phone, '2026-03-04T23:59:00Z')).toBe(false);
    expect(await blockedAt(phone, '2026-03-05T00:00:00Z')).toBe(true);
    await phone.open();
    expect(await missionsOf(phone)).toEqual(['2026-03-04 completed', '2026-03-05 pending']);
    expect(phone.blocks()).toBe(true);
  });

  test('a lost midnight callback is made up for at a quarter past', async () => {
    const phone = await unlockedAndKilled();
    loseCallbacksAt(phone, '2026-03-05T00:01:00Z');
    expect(await blockedAt(phone, '2026-03-05T00:14:00Z')).toBe(false);
    expect(await blockedAt(phone, '2026-03-05T00:15:00Z')).toBe(true);
  });

  test('when every callback is lost, the next launch locks', async () => {
    const phone = await unlockedAndKilled();
    loseCallbacksAt(phone, '2026-03-05T09:00:00Z');
    await phone.open();
    expect(phone.blocks()).toBe(true);
  });

  test('a repeated callback locks early, and opening the app unlocks', async () => {
    const phone = await unlockedAndKilled();
    phone.ios.runCallback({ activityName: 'day', callbackName: 'intervalDidStart' });
    expect(phone.blocks()).toBe(true);
    await phone.open();
    expect(phone.blocks()).toBe(false);
  });

  test('a rewind of a year still locks at the next midnight', async () => {
    const phone = await unlockedAndKilled();
    phone.device.skewMs = -365 * DAY;
    await phone.open();
    phone.kill();
    expect(await blockedAt(phone, '2026-03-04T23:00:00Z')).toBe(false);
    expect(await blockedAt(phone, '2026-03-05T00:00:00Z')).toBe(true);
  });

  test('a flight west locks within six hours of the deadline', async () => {
    const phone = await unlockedAndKilled();
    phone.device.timeZone = 'America/Los_Angeles';
    expect(await blockedAt(phone, '2026-03-04T23:00:00Z')).toBe(false);
    expect(await blockedAt(phone, '2026-03-05T02:00:00Z')).toBe(true);
  });

  test('the night daylight saving ends is one turnover', async () => {
    const phone = await unlockedAndKilled('2026-11-01T04:30:00Z', 'America/New_York');
    for (let hour = 0; hour < 24; hour++) {
      phone.world.pass(HOUR);
      await phone.use();
      expect(phone.blocks()).toBe(false);
    }
    expect(await blockedAt(phone, '2026-11-02T05:00:00Z')).toBe(true);
    await phone.open();
    expect(await missionsOf(phone)).toEqual(['2026-11-01 completed', '2026-11-02 pending']);
  });
});

test('a foreground after a night without callbacks locks', async () => {
  const phone = await unlockedAndKilled();
  await phone.open();
  loseCallbacksAt(phone, '2026-03-05T07:00:00Z');
  await phone.open();
  expect(phone.blocks()).toBe(true);
});

test('flying one zone west closes each date once', async () => {
  const phone = await unlockedAndKilled('2026-03-04T12:00:00Z', 'Europe/Paris');
  phone.world.passTo('2026-03-04T23:10:00Z');
  await phone.open();
  phone.device.timeZone = 'Europe/London';
  for (let step = 0; step < 4; step++) {
    phone.world.pass(30 * MINUTE);
    await phone.open();
  }
  expect(await missionsOf(phone)).toEqual(['2026-03-04 completed', '2026-03-05 pending']);
  expect(phone.blocks()).toBe(true);
});

test('a clock set ahead opens nothing and returns no joker', async () => {
  const phone = await newWorld('2026-03-03T12:00:00Z').newPhone().setUp();
  await phone.spendJoker();
  phone.world.pass(DAY);
  await phone.open();
  const unchanged = { mission: { date: '2026-03-04' }, joker: 'spent', provisional: false };
  phone.device.skewMs = 7 * DAY;
  phone.link = 'offline';
  expect(await phone.open()).toMatchObject(unchanged);

  phone.kill();
  phone.device.skewMs = 14 * DAY;
  expect(await phone.open()).toMatchObject({ unlocked: false, joker: 'waiting' });
  phone.link = 'online';
  expect(await phone.open()).toMatchObject(unchanged);
  expect(phone.blocks()).toBe(true);
});

describe('after an offline reboot', () => {
  test('an honest member unlocks at once and is paid on reconnecting', async () => {
    const phone = await unlockedAndKilled();
    phone.link = 'offline';
    phone.reboot(20 * HOUR);
    const morning = await phone.open();
    expect(morning).toMatchObject({ mission: { date: '2026-03-05' }, provisional: true });
    expect(phone.blocks()).toBe(true);
    await phone.complete();
    expect(phone.blocks()).toBe(false);

    phone.link = 'online';
    const { progress } = await phone.open();
    expect(progress.currentStreak).toBe(2);
    expect(progress.totalXp).toBeGreaterThan(morning.progress.totalXp);
    expect(phone.blocks()).toBe(false);
  });

  test('a moved clock gains no XP and no joker', async () => {
    const phone = await newWorld('2026-03-04T12:00:00Z').newPhone().setUp();
    await phone.spendJoker();
    phone.device.skewMs = 7 * DAY;
    phone.link = 'offline';
    phone.reboot();
    expect((await phone.open()).joker).toBe('waiting');
    expect(phone.blocks()).toBe(true);
    await phone.complete();

    phone.link = 'online';
    expect((await phone.open()).progress.totalXp).toBe(0);
    expect(await missionsOf(phone)).toEqual(['2026-03-04 joker']);
  });
});
