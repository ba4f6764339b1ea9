import { DAY, worlds } from '@/tests/support/services-rig';
import { stored } from '@/tests/support/training-rig';

const newWorld = worlds();

async function twoPhones() {
  const world = newWorld('2027-01-04T12:00:00Z');
  return { world, a: await world.newPhone().setUp(), b: await world.newPhone().setUp() };
}

describe.each(['late_time', 'late_pull'] as const)('with a %s, the pull goes in first, so that', (link) => {
  test('an eleventh day is never paid as a first, nor as a comeback', async () => {
    const { world, a, b } = await twoPhones();
    for (let day = 0; day < 10; day++, world.pass(DAY)) await a.train();
    b.restartOffline();
    await b.train();
    const badgesShown = new Set<string>();
    b.app.training.subscribe((today) => today?.badges.forEach(({ badgeId }) => badgesShown.add(badgeId)));
    b.link = link;
    await b.open();
    expect(stored(b.device, 'ledger').at(-1).parts).toContainEqual({ source: 'streak', xp: 50 });
    expect(badgesShown).not.toContain('comeback');
  });

  test('a joker on a day that the other phone had earned is given back', async () => {
    const { a, b } = await twoPhones();
    await a.train();
    b.restartOffline();
    await b.open();
    await b.spendJoker();
    b.link = link;
    expect(await b.open()).toMatchObject({ joker: 'available', mission: { status: 'completed' } });
  });
});

test('a pulled completion opens the apps while the time is still on its way', async () => {
  const { a, b } = await twoPhones();
  await a.train();
  b.restartOffline();
  await b.open();
  b.link = 'online';
  let wasBlocked;
  b.network.through = async (request, send) => {
    if (request === 'GET /time') wasBlocked = await b.settle().then(() => b.blocks());
    return send();
  };
  await b.sync();
  expect(wasBlocked).toBe(false);
});

test('a pull that fails does not keep the time from settling what waited', async () => {
  const { b } = await twoPhones();
  b.restartOffline();
  const { reward } = await b.train();
  b.network.dropReplyTo('GET /profile');
  expect(await b.goOnline()).toMatchObject({ provisional: false, progress: { totalXp: reward.amount } });
});
