import { notificationCentre as centre } from '@/tests/support/notification-centre';

import fc from 'fast-check';
import { Platform } from 'react-native';

import { localNotifier } from '@/lib/services/notifier/local-notifier';
import { createReminder } from '@/lib/services/notifier/reminder';
import { historyBefore } from '@/tests/support/history';
import { completeMission, createPhone, sessionProgress } from '@/tests/support/training-rig';

const HOUR_MS = 3_600_000;
const MOVE = 'Time to move';
const atStake = (days: number) => `Your ${days}-day streak is at stake`;

/** The real rules and reminder on a phone whose app runs only in `open`. */
async function member(startAt: string, { timeZone = 'UTC', days = 'CCC', time = '08:00' } = {}) {
  const phone = createPhone(startAt, { timeZone });
  jest.spyOn(Date, 'now').mockImplementation(() => phone.now.deviceMs);
  const reminder = createReminder(localNotifier, { nowMs: Date.now, timeZone: () => phone.now.timeZone });
  async function open(action?: (training: typeof phone.training) => unknown) {
    await action?.(phone.training);
    const today = await phone.today();
    await reminder.follow(() => today);
    return today;
  }
  await phone.training.openAccount('member', historyBefore(startAt.slice(0, 10), days, { timeZone }));
  await open((training) => training.editProfile({ reminderTime: time }));
  return {
    phone,
    open,
    flyTo: (zone: string) => void (phone.now = { ...phone.now, timeZone: zone }),
    /** Returns what rang. */
    waitUntil(instant: string | number) {
      const fromMs = phone.now.deviceMs;
      phone.passTo(new Date(instant).toISOString());
      return centre.deliver(fromMs, phone.now.deviceMs, phone.now.timeZone);
    },
  };
}

beforeEach(() => {
  Object.assign(centre, { permission: 'granted', switchedOff: false, pending: new Map() });
});
afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  test('an unfinished day gets its reminder and one warning, and the day after the miss no warning', async () => {
    const { open, waitUntil } = await member('2026-03-04T06:00Z');
    const { exerciseId } = (await open()).mission.targets[0];
    await open((training) => training.saveProgress(sessionProgress(exerciseId, 1)));
    expect(waitUntil('2026-03-06T00:00Z')).toEqual([
      `2026-03-04 08:00 ${MOVE}`,
      `2026-03-04 21:00 ${atStake(3)}`,
      `2026-03-05 08:00 ${MOVE}`,
    ]);
  });

  test.each([
    ['mission', completeMission],
    ['joker', (training) => training.spendJoker()],
  ])('a day earned by the %s is silent, and the next has the streak at stake', async (_, earn) => {
    const { open, waitUntil } = await member('2026-03-04T06:00Z');
    await open(earn);
    expect(waitUntil('2026-03-06T00:00Z')).toEqual([
      `2026-03-05 08:00 ${MOVE}`,
      `2026-03-05 21:00 ${atStake(4)}`,
    ]);
  });

  test('without a streak there is no warning', async () => {
    const { waitUntil } = await member('2026-03-04T06:00Z', { days: 'CCM' });
    expect(waitUntil('2026-03-05T00:00Z')).toEqual([`2026-03-04 08:00 ${MOVE}`]);
  });

  test('a reminder at 21:00 and the warning are one notification', async () => {
    const { waitUntil } = await member('2026-03-04T06:00Z', { time: '21:00' });
    expect(waitUntil('2026-03-06T00:00Z')).toEqual([
      `2026-03-04 21:00 ${atStake(3)}`,
      `2026-03-05 21:00 ${MOVE}`,
    ]);
  });

  test('a member who stays away is reminded for 60 days, and each visit refills them', async () => {
    const { open, waitUntil } = await member('2026-03-04T06:00Z');
    waitUntil('2026-04-01T06:00Z');
    await open();
    const rung = waitUntil('2026-07-01T00:00Z');
    expect([rung.length, rung[0], rung.at(-1)]).toEqual([
      60,
      `2026-04-01 08:00 ${MOVE}`,
      `2026-05-30 08:00 ${MOVE}`,
    ]);
  });

  test.each([
    ['America/New_York', '2026-03-06T23:00-05:00', '08:00', ['03-07 08:00', '03-08 08:00', '03-09 08:00']],
    ['America/New_York', '2026-03-06T23:00-05:00', '02:30', ['03-07 02:30', '03-08 03:30', '03-09 02:30']],
    ['America/New_York', '2026-10-30T23:00-04:00', '01:30', ['10-31 01:30', '11-01 01:30', '11-02 01:30']],
    ['America/Santiago', '2026-09-04T20:00-04:00', '00:00', ['09-05 00:00', '09-06 01:00', '09-07 00:00']],
    ['Australia/Lord_Howe', '2026-10-02T20:00+10:30', '07:00', ['10-03 07:00', '10-04 07:00', '10-05 07:00']],
  ])(
    'across daylight saving in %s from %s, %s rings once a day',
    async (timeZone, startAt, time, expected) => {
      for (const opensHourly of [false, true]) {
        const { open, waitUntil } = await member(startAt, { timeZone, time, days: 'CM' });
        const rung: string[] = [];
        for (let hour = 1; hour <= 72; hour++) {
          rung.push(...waitUntil(Date.parse(startAt) + hour * HOUR_MS));
          if (opensHourly && hour > 24 && hour < 32) await open();
        }
        expect(rung).toEqual(expected.map((when) => `2026-${when} ${MOVE}`));
      }
    },
  );

  test('after a flight west, the warning comes two hours before the day ends at 19:00', async () => {
    const { open, flyTo, waitUntil } = await member('2026-03-04T14:00Z');
    flyTo('America/New_York');
    await open();
    expect(waitUntil('2026-03-05T20:00Z')).toEqual([
      `2026-03-04 17:00 ${atStake(3)}`,
      `2026-03-05 08:00 ${MOVE}`,
    ]);
  });

  test('after a flight east, an earned day that lasts until 09:00 stays silent', async () => {
    const { open, flyTo, waitUntil } = await member('2026-03-04T06:00Z');
    await open(completeMission);
    waitUntil('2026-03-04T20:00Z');
    flyTo('Asia/Tokyo');
    await open();
    expect(waitUntil('2026-03-06T00:00Z')).toEqual([
      `2026-03-05 21:00 ${atStake(4)}`,
      `2026-03-06 08:00 ${MOVE}`,
    ]);
  });

  test('a date lost at the date line gets no warning, and the next does', async () => {
    const { open, flyTo, waitUntil } = await member('2026-03-04T07:00-08:00', {
      timeZone: 'America/Los_Angeles',
    });
    await open(completeMission);
    waitUntil('2026-03-05T14:00+09:00');
    flyTo('Asia/Tokyo');
    await open();
    expect(waitUntil('2026-03-06T23:00+09:00')).toEqual([
      `2026-03-06 08:00 ${MOVE}`,
      `2026-03-06 21:00 ${atStake(4)}`,
    ]);
    expect(await open()).toMatchObject({ mission: { date: '2026-03-06' }, progress: { currentStreak: 4 } });
  });

  test('a phone whose clock is ten minutes fast still rings when it shows 08:00 and 21:00', async () => {
    const { phone, open, waitUntil } = await member('2026-03-04T06:00Z');
    phone.now = { ...phone.now, deviceMs: phone.now.deviceMs + 600_000 };
    await open(completeMission);
    expect(waitUntil('2026-03-06T00:00Z')).toEqual([
      `2026-03-05 08:00 ${MOVE}`,
      `2026-03-05 21:00 ${atStake(4)}`,
    ]);
  });

  test.each([
    ['turning it off', (training) => training.editProfile({ reminderTime: null })],
    ['deleting the account', (training) => training.eraseAccount('member')],
  ])('%s cancels the reminders and the warning', async (_, action) => {
    const { open } = await member('2026-03-04T06:00Z');
    expect(centre.pending.size).toBe(61);
    await open(action);
    expect(centre.pending.size).toBe(0);
  });
});

test('an iPhone follows a new zone while the app stays closed', async () => {
  const { open, flyTo, waitUntil } = await member('2026-03-04T06:00Z');
  await open(completeMission);
  flyTo('America/New_York');
  expect(waitUntil('2026-03-06T20:00Z')).toEqual([
    `2026-03-05 08:00 ${MOVE}`,
    `2026-03-05 21:00 ${atStake(4)}`,
    `2026-03-06 08:00 ${MOVE}`,
  ]);
});

test("an earlier release's repeating reminder is removed", async () => {
  centre.add('daily-reminder', { title: MOVE }, { type: 'daily', hour: 8, minute: 0 });
  const { open, waitUntil } = await member('2026-03-04T06:00Z');
  await open(completeMission);
  expect(waitUntil('2026-03-05T00:00Z')).toEqual([]);
});

test('whenever a member trains, looks in or stays away, what rings is what was due before they trained', async () => {
  const hour = fc.integer({ min: 0, max: 23 });
  const days = fc.array(fc.record({ hour, does: fc.constantFrom('train', 'look', 'nothing') }), {
    maxLength: 6,
  });
  const property = fc.asyncProperty(hour, days, async (reminderHour, plan) => {
    const time = `${String(reminderHour).padStart(2, '0')}:15`;
    const { open, waitUntil } = await member('2026-03-10T23:50Z', { time, days: 'CM' });
    let streak = 0;
    for (const [index, { hour, does }] of plan.entries()) {
      const date = `2026-03-${11 + index}`;
      const rung = waitUntil(Date.parse(date) + (hour + 0.5) * HOUR_MS);
      if (does !== 'nothing') await open(does === 'train' ? completeMission : undefined);
      rung.push(...waitUntil(`${date}T23:59Z`));
      const isOpenAt = (at: number) => does !== 'train' || at <= hour;
      const due = [
        isOpenAt(reminderHour) && `${date} ${time} ${MOVE}`,
        isOpenAt(21) && streak > 0 && `${date} 21:00 ${atStake(streak)}`,
      ];
      expect(rung).toEqual(due.filter(Boolean).sort());
      streak = does === 'train' ? streak + 1 : 0;
    }
  });
  await fc.assert(property, { seed: 25, numRuns: 25 });
});

test.each([
  ['not asked yet', { permission: 'undetermined' }, 'askable'],
  ['refused', { permission: 'denied' }, 'refused'],
  ['held but switched off on Android', { switchedOff: true }, 'refused'],
])('nothing is scheduled while permission is %s', async (_, state, permission) => {
  Object.assign(centre, state);
  await member('2026-03-04T06:00Z');
  expect(await localNotifier.permission()).toBe(permission);
  expect(centre.pending.size).toBe(0);
});

test('each tap is heard once, also the one that launched the app', () => {
  const listener = jest.fn();
  centre.tap('shield');
  const stop = localNotifier.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  centre.tap('shield');
  stop();
  localNotifier.onTap(listener)();
  expect(listener).toHaveBeenCalledTimes(2);
});
