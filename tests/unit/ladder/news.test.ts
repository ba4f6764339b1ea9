import { paymentsOf, sumOf } from '@/components/ladder/payments';
import { completionSentence } from '@/components/ladder/wording';
import { NO_NEWS } from '@/lib/rules/ladder/news';
import { historyBefore } from '@/tests/support/history';
import {
  completeMission,
  createPhone,
  DAY_MS,
  onboardedPhone,
  sessionProgress,
} from '@/tests/support/training-rig';

const MONDAY = '2027-01-04T12:00:00Z';

async function finishChallenge(phone, tier = 0) {
  const { id, exerciseId, goal } = (await phone.today()).challenges[tier];
  await phone.training.joinChallenge(id);
  return phone.training.saveProgress(sessionProgress(exerciseId, goal, { forMission: false }));
}

test('a completion that was not shown outlasts midnight, and is shown once', async () => {
  const phone = await onboardedPhone('2027-01-04T23:59:00Z');
  await completeMission(phone.training);
  phone.pass(120_000);

  const today = await phone.today();
  const { completion, badgeIds } = today.news;
  expect([completion.mission.date, completion.reward.amount, badgeIds]).toEqual([
    '2027-01-04',
    44,
    ['missions-1'],
  ]);
  expect(completionSentence(completion.mission, today, true)).toBe(
    "That was Monday's. A new day has begun since.",
  );
  expect((await phone.training.markShown(today.news)).news).toEqual(NO_NEWS);
});

test('a history that arrives by sync is no news', async () => {
  const today = await createPhone(MONDAY).training.openAccount(
    'member',
    historyBefore('2027-01-04', 'CCCCCCC'),
  );
  expect(today.news).toEqual(NO_NEWS);
});

test('a badge earned by the joker is news', async () => {
  const phone = createPhone(MONDAY);
  await phone.training.openAccount('member', historyBefore('2027-01-04', 'CC'));
  expect((await phone.training.spendJoker()).news).toEqual({ ...NO_NEWS, badgeIds: ['streak-3'] });
});

test('a challenge and its badge earned in an extra session are news, and what came since is kept', async () => {
  const phone = await onboardedPhone(MONDAY, { isPro: true });
  const { news, challenges } = await finishChallenge(phone);
  expect(news).toMatchObject({
    challenges: [{ id: challenges[0].id }],
    badgeIds: expect.arrayContaining(['challenge-1']),
  });

  await finishChallenge(phone, 1);
  expect((await phone.training.markShown(news)).news.challenges.map(({ id }) => id)).toEqual([
    challenges[1].id,
  ]);
});

test('Mission complete counts a challenge finished with the mission', async () => {
  const phone = await onboardedPhone(MONDAY, { isPro: true });
  await finishChallenge(phone);
  const today = await completeMission(phone.training);
  expect(sumOf(paymentsOf(today.news.completion, today.news, today))).toBe(today.reward.amount + 20);
});

test('Mission complete leaves out a challenge that paid at midnight', async () => {
  const phone = await onboardedPhone(MONDAY, { isPro: true });
  await phone.training.spendJoker();
  await phone.training.markShown((await finishChallenge(phone)).news);
  phone.pass(DAY_MS);
  expect((await phone.today()).progress.totalXp).toBe(20);

  const today = await completeMission(phone.training);
  expect(paymentsOf(today.news.completion, today.news, today)).toEqual([today.reward]);
});

test("the month's fourth challenge, finished on a joker day on 31 March, earns its badge that day", async () => {
  const phone = await onboardedPhone('2027-03-24T12:00:00Z', { isPro: true });
  for (const tier of [0, 1, 2]) await finishChallenge(phone, tier);
  phone.passTo('2027-03-31T12:00:00Z');
  await phone.training.spendJoker();

  const { badges, news } = await finishChallenge(phone);
  expect(badges).toContainEqual(
    expect.objectContaining({ badgeId: 'challenge-month', awardedOn: '2027-03-31' }),
  );
  expect(news.badgeIds).toContain('challenge-month');
});

test('a first challenge finished on a joker day earns its badge that day, and its XP the next', async () => {
  const phone = await onboardedPhone(MONDAY, { isPro: true });
  await phone.training.spendJoker();
  const { news, progress } = await finishChallenge(phone);
  expect([news.badgeIds.includes('challenge-1'), progress.totalXp]).toEqual([true, 0]);
});
