import { describePicture, rankPicture, starPicture } from '@/components/ladder/picture/pictures';
import { totalReps } from '@/lib/rules/history/stats';
import { formatNumber } from '@/lib/utils/format';
import { historyBefore } from '@/tests/support/history';
import { createPhone } from '@/tests/support/training-rig';

const TODAY = '2027-03-08';

async function statsAfter(missions: number) {
  const { training } = createPhone(`${TODAY}T08:00:00Z`);
  return (await training.openAccount('member', historyBefore(TODAY, 'C'.repeat(missions)))).stats;
}

const soFar = ({ totals, totalXp }) => `${formatNumber(totalReps(totals))} reps, ${formatNumber(totalXp)} XP`;

test("the member's own rank shows today, an earlier one its promotion, and a later one nothing", async () => {
  const stats = await statsAfter(14);
  expect([0, 1, 3].map((rankIndex) => describePicture(rankPicture(stats, rankIndex)))).toEqual([
    'Joined as Recruit: 22 Feb 2027 day one',
    `Promoted to Trainee: 4 days, ${stats.promotions[0].totalReps} reps, 200 XP`,
    `Rank 4 of 10 Private I: 15 days, ${soFar(stats)}`,
  ]);
  expect(rankPicture(stats, 4)).toBeNull();
});

test('a member who has yet to train shares no zeros', async () => {
  expect(rankPicture(await statsAfter(0), 0).figures).toEqual([{ value: '8 Mar 2027', name: 'day one' }]);
});

test("a star is drawn on a Master's insignia", async () => {
  const stats = await statsAfter(135);
  expect(starPicture(stats, 1)).toMatchObject({ rankIndex: 9, stars: 1 });
  expect(describePicture(starPicture(stats, 1))).toBe(`Master 1st star: 136 days, ${soFar(stats)}`);
});
