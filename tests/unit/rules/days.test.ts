import {
  sessionProgress,
  completeMission,
  DAY_MS,
  HOUR_MS,
  onboardedPhone,
  stored,
} from '@/tests/support/training-rig';

const MONDAY = '2027-01-04T12:00:00Z';

describe('a mission', () => {
  test('locks on the first day, and pays and unlocks with its last rep', async () => {
    const { training, today } = await onboardedPhone(MONDAY);
    expect(await today()).toMatchObject({
      unlocked: false,
      mission: { status: 'pending' },
      reward: { amount: 44 },
    });
    await training.saveProgress(sessionProgress('squat', 20));
    await training.saveProgress(sessionProgress('pushup', 10));
    expect(await training.saveProgress(sessionProgress('jumping_jack', 31))).toMatchObject({
      unlocked: false,
      progress: { totalXp: 0 },
    });
    expect(await training.saveProgress(sessionProgress('jumping_jack', 1))).toMatchObject({
      unlocked: true,
      mission: { status: 'completed', xpEarned: 44 },
      progress: { totalXp: 44, currentStreak: 1 },
      badges: [{ badgeId: 'missions-1' }],
    });
  });

  test('a session logged again, or late, adds nothing', async () => {
    const { training, today } = await onboardedPhone(MONDAY);
    const squats = sessionProgress('squat', 5);
    for (const count of [5, 5, 7, 6, 7]) await training.saveProgress({ ...squats, count });
    const { mission, stats } = await today();
    expect([mission.targets[0].done, stats.totals.squat, mission.activeSec]).toEqual([7, 7, 100]);
  });

  test.each([3, 40])('a session saved again %d days later adds only what is new', async (days) => {
    const phone = await onboardedPhone(MONDAY);
    const sessions = [sessionProgress('squat', 9), sessionProgress('breathing', 9, { forMission: false })];
    for (const session of sessions) await phone.training.saveProgress(session);
    phone.pass(days * DAY_MS);
    await phone.today();
    for (const session of sessions) await phone.training.saveProgress({ ...session, count: 10 });
    const { stats } = await phone.today();
    expect([stats.totals.squat, stats.totals.breathing, stats.bests.squat?.count]).toEqual([10, 10, 10]);
    expect(stored(phone, 'session').map(({ count }) => count)).toEqual([9, 1, 9, 1]);
  });

  test('surplus reps and extra sessions feed the totals, never the mission or its XP', async () => {
    const { training } = await onboardedPhone(MONDAY);
    expect(
      (await training.saveProgress(sessionProgress('squat', 50, { forMission: false })))?.mission.status,
    ).toBe('pending');
    expect((await training.saveProgress(sessionProgress('squat', 35)))?.mission.targets[0].done).toBe(20);
    await completeMission(training);
    expect(await training.saveProgress(sessionProgress('squat', 20))).toMatchObject({
      progress: { totalXp: 44 },
      stats: { totals: { squat: 105 } },
    });
  });

  test('skipping moves an exercise to the end with its progress', async () => {
    const { training } = await onboardedPhone(MONDAY);
    await training.saveProgress(sessionProgress('squat', 4));
    const { targets } = (await training.skip('squat'))!.mission;
    expect(targets.map(({ exerciseId, done }) => [exerciseId, done])).toEqual([
      ['jumping_jack', 0],
      ['pushup', 0],
      ['squat', 4],
    ]);
  });

  test("reps after midnight feed the new day's mission, and yesterday is missed", async () => {
    const phone = await onboardedPhone('2027-01-04T23:59:00Z');
    const squats = sessionProgress('squat', 12, { durationSec: 30 });
    await phone.training.saveProgress(squats);
    phone.pass(90_000);
    const today = await phone.training.saveProgress({ ...squats, count: 19, durationSec: 60 });
    expect(today?.mission.targets.find(({ exerciseId }) => exerciseId === 'squat')?.done).toBe(7);
    expect(today?.stats.recent).toEqual(['missed']);
    expect(stored(phone, 'session').map(({ count, durationSec }) => [count, durationSec])).toEqual([
      [12, 30],
      [7, 30],
    ]);
  });
});

describe('the joker', () => {
  test('unlocks mid-mission for no XP, keeps the streak and the reps, and is final', async () => {
    const { training } = await onboardedPhone(MONDAY);
    await training.saveProgress(sessionProgress('squat', 8));
    expect(await training.spendJoker()).toMatchObject({
      unlocked: true,
      stats: { streak: 1, totals: { squat: 8 } },
    });
    expect(await completeMission(training)).toMatchObject({
      mission: { status: 'joker' },
      progress: { totalXp: 0 },
    });
  });

  test('is refused a second time in a week, and comes back on Monday without carrying over', async () => {
    const phone = await onboardedPhone(MONDAY);
    await phone.training.spendJoker();
    phone.passTo('2027-01-10T23:59:59Z');
    await expect(phone.training.spendJoker()).rejects.toThrow('already used');
    phone.passTo('2027-01-18T00:00:00Z');
    await phone.training.spendJoker();
    phone.pass(DAY_MS);
    expect((await phone.today()).joker).toBe('spent');
  });

  test('is refused, and kept, once the mission is complete', async () => {
    const { training, today } = await onboardedPhone(MONDAY);
    await completeMission(training);
    await expect(training.spendJoker()).rejects.toThrow('already done');
    expect((await today()).joker).toBe('available');
  });
});

describe('weeks', () => {
  test('a first, partial week is still divided by seven', async () => {
    const phone = await onboardedPhone('2027-01-08T12:00:00Z');
    for (let day = 0; day < 3; day++, phone.pass(DAY_MS)) await completeMission(phone.training);
    expect((await phone.today()).stats.monday.adjustment).toMatchObject({
      from: 4,
      to: 2,
      completed: 3,
      outOf: 7,
    });
  });

  test("Monday's review counts the days that the member had, and tomorrow's targets foresee it", async () => {
    const phone = await onboardedPhone('2027-01-10T12:00:00Z');
    const { tomorrow } = await completeMission(phone.training);
    phone.pass(DAY_MS);
    expect(await phone.today()).toMatchObject({
      mission: { targets: tomorrow },
      stats: { monday: { adjustment: { completed: 1, days: 1, outOf: 7 } } },
    });
  });

  test('after weeks away every midnight and Monday is replayed, and no joker is spent', async () => {
    const phone = await onboardedPhone(MONDAY, { level: 'advanced' });
    await completeMission(phone.training);
    phone.pass(22 * DAY_MS);
    expect(await phone.today()).toMatchObject({
      joker: 'available',
      mission: { difficulty: 6 },
      progress: { currentStreak: 0, bestStreak: 1 },
      stats: { lostStreak: { days: 1, missedOn: '2027-01-05', best: 1 } },
    });
    expect((await phone.today()).stats.recent).toEqual(['completed', ...Array(21).fill('missed')]);
    expect(stored(phone, 'mission')).toHaveLength(1);
  });

  test('a profile edit applies from the next day', async () => {
    const phone = await onboardedPhone(MONDAY);
    await phone.training.editProfile({ level: 'intermediate' });
    const edited = await phone.training.editProfile({ ageYears: 60 });
    expect(edited).toMatchObject({
      profile: { level: 'intermediate', ageYears: 60 },
      mission: { difficulty: 4 },
    });
    phone.pass(DAY_MS);
    const { mission } = await phone.today();
    expect([mission.difficulty, mission.targets[0]]).toEqual([
      8,
      { exerciseId: 'squat', target: 18, done: 0 },
    ]);
  });

  test('exercises left out in onboarding are not in the first mission, and Monday keeps those of its morning', async () => {
    const phone = await onboardedPhone(MONDAY, { excludedExercises: ['squat'] });
    const { mission } = await phone.today();
    expect(mission.targets.map(({ exerciseId }) => exerciseId)).toEqual([
      'jumping_jack',
      'breathing',
      'pushup',
    ]);
    await phone.training.editProfile({ excludedExercises: ['pushup'] });
    phone.pass(6 * DAY_MS);
    expect((await phone.today()).stats.monday.excludedExercises).toEqual(['squat']);
    phone.pass(DAY_MS);
    expect((await phone.today()).stats.monday.excludedExercises).toEqual(['pushup']);
  });

  test.each([
    ["outweighs Monday's rise", 7, [true], 4],
    ['can be taken back that day', 7, [true, false], 6],
    ['never raises difficulty', 1, [true], 2],
  ])('making it easier on Sunday %s', async (_, missions, edits, difficulty) => {
    const phone = await onboardedPhone(MONDAY);
    for (let day = 0; day < 7; day++) {
      phone.pass(day && DAY_MS);
      if (day < missions) await completeMission(phone.training);
    }
    for (const easier of edits) await phone.training.editProfile({ easier });
    phone.pass(DAY_MS);
    expect((await phone.today()).mission.difficulty).toBe(difficulty);
  });

  test("Pro changes tomorrow's mission, not today's", async () => {
    const phone = await onboardedPhone(MONDAY);
    const exercises = async () => (await phone.today()).mission.targets.map(({ exerciseId }) => exerciseId);
    phone.isPro = true;
    expect(await exercises()).toEqual(['squat', 'jumping_jack', 'pushup']);
    phone.pass(DAY_MS);
    expect(await exercises()).toContain('plank');
    phone.isPro = false;
    expect((await completeMission(phone.training)).unlocked).toBe(true);
    phone.pass(DAY_MS);
    expect(await exercises()).toEqual(['squat', 'jumping_jack', 'breathing']);
  });
});

describe('zones', () => {
  /** The lengths of the days after the present one. */
  async function hoursOfDays(phone, days: number) {
    const hours: number[] = [];
    while (hours.length < days) {
      phone.pass((await phone.today()).remainingMs);
      hours.push((await phone.today()).remainingMs / HOUR_MS);
    }
    return hours;
  }

  test.each([
    ['Europe/Berlin', '2027-03-27', [23, 24]],
    ['Europe/Berlin', '2027-10-30', [25, 24]],
    ['America/Havana', '2027-03-13', [23, 24]],
    ['America/Havana', '2027-11-06', [25, 24]],
    ['America/Santiago', '2027-04-02', [25, 24]],
    ['Australia/Lord_Howe', '2027-04-03', [24.5, 24]],
  ])('%s turns over once on the day after %s', async (timeZone, date, hours) => {
    const phone = await onboardedPhone(`${date}T11:00:00Z`, { timeZone });
    expect(await hoursOfDays(phone, 2)).toEqual(hours);
  });

  test("flying west keeps today's deadline and repeats no date", async () => {
    const phone = await onboardedPhone(MONDAY, { timeZone: 'Europe/London' });
    await completeMission(phone.training);
    phone.now.timeZone = 'America/New_York';
    phone.passTo('2027-01-05T00:00:00Z');
    expect(await phone.today()).toMatchObject({
      unlocked: false,
      mission: { date: '2027-01-05' },
      remainingMs: 29 * HOUR_MS,
      endsAtMidnight: false,
    });
  });

  test('no day lasts over 36 hours across the date line', async () => {
    const phone = await onboardedPhone(MONDAY, { timeZone: 'Pacific/Kiritimati' });
    phone.now.timeZone = 'Pacific/Honolulu';
    expect(await hoursOfDays(phone, 3)).toEqual([36, 36, 24]);
  });

  test('a date lost to travel keeps the streak and leaves the divisor, once in 30 days', async () => {
    const phone = await onboardedPhone('2027-01-04T20:00:00Z', { timeZone: 'America/Los_Angeles' });
    await completeMission(phone.training);
    phone.now.timeZone = 'Australia/Sydney';
    phone.passTo('2027-01-05T21:00:00Z');
    expect(await completeMission(phone.training)).toMatchObject({
      mission: { date: '2027-01-06' },
      stats: { streak: 2, week: { outOf: 6 } },
    });
    expect(stored(phone, 'mission')).toHaveLength(2);

    phone.now.timeZone = 'America/Los_Angeles';
    phone.passTo('2027-01-08T20:00:00Z');
    await completeMission(phone.training);
    phone.now.timeZone = 'Australia/Sydney';
    phone.passTo('2027-01-09T21:00:00Z');
    expect(await phone.today()).toMatchObject({ mission: { date: '2027-01-10' }, stats: { streak: 0 } });
  });
});
