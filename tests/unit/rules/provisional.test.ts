import {
  sessionProgress,
  completeMission,
  DAY_MS,
  HOUR_MS,
  onboardedPhone,
  stored,
} from '@/tests/support/phone';

/** A phone whose member has done the day's mission, with the true time kept beside its clock. */
async function afterMission(at = '2027-01-06T20:00:00Z') {
  const phone = await onboardedPhone(at);
  await completeMission(phone.training);
  let unseenMs = 0;
  return Object.assign(phone, {
    reboot(offMs = 0) {
      unseenMs += offMs;
      phone.now = {
        ...phone.now,
        exact: false,
        boot: phone.now.boot + 1,
        deviceMs: phone.now.deviceMs + offMs,
      };
    },
    reachServer() {
      phone.now = { ...phone.now, exact: true, trustedMs: phone.now.trustedMs + unseenMs };
      unseenMs = 0;
      return phone.today();
    },
  });
}

test('moving the clock without a reboot changes nothing', async () => {
  const phone = await afterMission();
  phone.now.deviceMs += 9 * DAY_MS;
  expect(await phone.today()).toMatchObject({
    unlocked: true,
    provisional: false,
    mission: { date: '2027-01-06' },
  });
});

test('an honest member, offline for days after a reboot, loses nothing', async () => {
  const phone = await afterMission();
  phone.reboot(12 * HOUR_MS);
  for (const date of ['2027-01-07', '2027-01-08']) {
    expect(await phone.today()).toMatchObject({ unlocked: false, provisional: true, mission: { date } });
    expect(await completeMission(phone.training)).toMatchObject({
      unlocked: true,
      progress: { totalXp: 44 },
    });
    phone.pass(16 * HOUR_MS);
    phone.reboot(8 * HOUR_MS);
  }
  await phone.training.saveProgress(sessionProgress('pushup', 3));
  const today = await phone.reachServer();
  expect(today).toMatchObject({
    provisional: false,
    mission: { date: '2027-01-09', status: 'in_progress' },
    progress: { currentStreak: 3 },
  });
  expect(stored(phone, 'ledger').map(({ amount }) => amount)).toEqual([44, 50, 54]);
  expect(today.stats.totals.pushup).toBe(23);
});

test('a clock moved ahead across a reboot gains no XP, streak or later unlock', async () => {
  const phone = await afterMission();
  phone.reboot();
  for (let day = 0; day < 3; day++) {
    phone.now.deviceMs += DAY_MS;
    await completeMission(phone.training);
  }
  phone.pass(DAY_MS);
  expect(await phone.reachServer()).toMatchObject({
    unlocked: false,
    mission: { date: '2027-01-07' },
    progress: { totalXp: 44, currentStreak: 1 },
  });
});

test('a mission done under a wrong date counts on the true one', async () => {
  const phone = await afterMission();
  phone.pass(DAY_MS);
  phone.reboot();
  phone.now.deviceMs += 30 * DAY_MS;
  await completeMission(phone.training);
  expect(await phone.reachServer()).toMatchObject({
    unlocked: true,
    mission: { date: '2027-01-07' },
    progress: { currentStreak: 2 },
  });
});

test('winding the clock back does not stretch a provisional unlock', async () => {
  const phone = await afterMission();
  phone.reboot(12 * HOUR_MS);
  await completeMission(phone.training);
  phone.now.deviceMs -= 9 * DAY_MS;
  phone.pass(16 * HOUR_MS);
  expect((await phone.today()).unlocked).toBe(false);
});

test("a new week's joker, any miss and Monday's adjustment wait for the server", async () => {
  const phone = await afterMission('2027-01-08T20:00:00Z');
  phone.reboot(12 * HOUR_MS);
  expect((await phone.training.spendJoker())?.unlocked).toBe(true);
  phone.pass(2 * DAY_MS);
  expect(await phone.today()).toMatchObject({
    joker: 'waiting',
    mission: { date: '2027-01-11', difficulty: 4 },
    progress: { currentStreak: 1 },
  });
  await expect(phone.training.spendJoker()).rejects.toThrow('date');
  expect(await phone.reachServer()).toMatchObject({
    joker: 'available',
    mission: { difficulty: 2 },
    progress: { currentStreak: 0, bestStreak: 2 },
  });
});

test('the XP shown as waiting is what the server then pays', async () => {
  const phone = await afterMission('2027-01-04T20:00:00Z');
  phone.reboot(12 * HOUR_MS);
  const shown = [44];
  for (const daysLater of [0, 1, 2]) {
    phone.pass(daysLater * DAY_MS);
    shown.push((await completeMission(phone.training)).reward.amount);
  }
  await phone.reachServer();
  expect(stored(phone, 'ledger').map(({ amount }) => amount)).toEqual(shown);
});
