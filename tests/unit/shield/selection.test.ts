import { describeSelection } from '@/lib/services/shield/selection';
import { DAY, worlds } from '@/tests/support/services-rig';

const newWorld = worlds();
const NOON = '2026-03-04T12:00:00Z';
const names = (count: number) => Array.from({ length: count }, (_, index) => `App ${index}`);

test('counts are worded without the kinds that are absent', () => {
  expect(describeSelection({ apps: 2, categories: 1, websites: 0 })).toBe('2 apps, 1 category');
});

test.each([{ apps: ['Feed'] }, {}])('while locked the selection cannot become %j', async (picks) => {
  const phone = await newWorld(NOON).newPhone().setUp();
  await expect(phone.select(picks)).rejects.toThrow('locked');
  expect(phone.blocks()).toBe(true);
});

test('the second of two taps on Save is no edit of a locked list', async () => {
  const phone = await newWorld(NOON).newPhone().setUp(undefined, {}, {});
  await Promise.all([phone.select({ apps: ['Clips'] }), phone.select({ apps: ['Clips'] })]);
  expect(phone.blocks()).toBe(true);
});

test('a picker opened before midnight cannot save after it', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  await phone.complete();
  phone.world.passTo('2026-03-05T00:00:01Z');
  await expect(phone.select({ apps: ['Feed'] })).rejects.toThrow('locked');
  expect(phone.blocks()).toBe(true);
});

test('an edit while unlocked takes hold at midnight, and strands nothing', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  await phone.complete();
  await phone.select({ apps: ['Feed', 'Puzzles'] });
  expect(phone.blocks('Puzzles')).toBe(false);
  phone.kill();
  phone.world.pass(DAY);
  await phone.use();
  expect(['Clips', 'Feed', 'Puzzles'].map((app) => phone.blocks(app))).toEqual([false, true, true]);
});

test('the list can be emptied while unlocked, and filled again while locked', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  await phone.complete();
  await phone.select({});
  phone.world.pass(DAY);
  await phone.open();
  expect(phone.status()).toMatchObject({ permission: 'granted', selection: null, voided: false });
  await phone.select({ apps: ['Clips'] });
  expect(phone.blocks()).toBe(true);
});

test.each(['apps', 'categories', 'websites'])(
  '51 %s are refused with the reason, and the old selection stays',
  async (kind) => {
    const phone = await newWorld(NOON).newPhone().setUp();
    await phone.complete();
    await expect(phone.select({ [kind]: names(51) })).rejects.toThrow(
      `at most 50 ${kind}, and you picked 51`,
    );
    phone.world.pass(DAY);
    await phone.use();
    expect(phone.blocks()).toBe(true);
  },
);

test('a refused prompt leaves blocking off', async () => {
  const phone = newWorld(NOON).newPhone();
  phone.allows = false;
  await phone.open();
  expect(phone.status().permission).toBe('unasked');
  await expect(phone.app.shield.requestPermission()).rejects.toThrow('not given');
  expect(phone.status()).toMatchObject({ permission: 'denied', blocking: false });
});

describe('turning Screen Time off', () => {
  test.each(['stale', 'relaunched'])(
    'is noticed by a %s app, and granting again restores the shield',
    async (app) => {
      const phone = await newWorld(NOON)
        .newPhone()
        .setUp(undefined, {}, { apps: names(50) });
      if (app === 'relaunched') phone.kill();
      phone.ios.revoke();
      await phone.open();
      expect(phone.status()).toMatchObject({ permission: 'revoked', selection: null, blocking: false });

      await phone.app.shield.requestPermission();
      expect(phone.status()).toMatchObject({ permission: 'granted', voided: true, blocking: false });
      await expect(phone.select({})).rejects.toThrow('locked');
      await phone.select({ apps: names(50) });
      expect(phone.blocks('App 49')).toBe(true);
      await expect(phone.select({ apps: ['Feed'] })).rejects.toThrow('locked');
    },
  );

  test('leaves the mission running', async () => {
    const phone = await newWorld(NOON).newPhone().setUp();
    phone.ios.revoke();
    await phone.open();
    expect((await phone.complete()).mission.status).toBe('completed');
  });

  test('and on again behind the app is noticed too', async () => {
    const phone = await newWorld(NOON).newPhone().setUp();
    phone.kill();
    phone.ios.revoke();
    phone.system.authorization = 2;
    await phone.open();
    expect(phone.status()).toMatchObject({ permission: 'granted', selection: null, voided: true });
  });

  test.each(['at once', 'before the picker', 'after the picker', 'after a kill'])(
    'and on after an offline restart keeps an earned day, when iOS starts the schedules %s',
    async (when) => {
      const phone = await newWorld(NOON).newPhone().setUp();
      await phone.complete();
      phone.restartOffline();
      await phone.open();
      phone.ios.revoke();
      await phone.open();
      if (when === 'at once') phone.beforeCall = phone.ios.deliverCallbacks;
      await phone.app.shield.requestPermission();
      if (when === 'after a kill') phone.kill();
      if (when !== 'after the picker') await phone.open();
      await phone.select({ apps: ['Clips'] });
      expect(await phone.open()).toMatchObject({ unlocked: true, mission: { date: '2026-03-04' } });

      phone.kill();
      for (const [instant, blocks] of [
        ['03-04T23:59', false],
        ['03-05T00:00', true],
      ]) {
        phone.world.passTo(`2026-${instant}:00Z`);
        await phone.use();
        expect(phone.blocks()).toBe(blocks);
      }
    },
  );

  test('is not concluded from a status that is slow to arrive', async () => {
    const phone = await newWorld(NOON).newPhone().setUp();
    phone.kill();
    phone.faults.pollAuthorizationStatus = async () => 0;
    await phone.open();
    expect(phone.blocks()).toBe(true);
    phone.faults = {};
    phone.ios.announce();
    await phone.settle();
    expect(phone.status()).toMatchObject({ permission: 'granted', blocking: true, voided: false });
  });
});

test('a selection as the first release stores it still blocks', async () => {
  const phone = newWorld(NOON).newPhone();
  phone.system.authorization = 2;
  phone.system.defaults.selections.blocked = phone.ios.pick({ apps: ['Clips'] }).familyActivitySelection!;
  phone.system.defaults.values.selectionNotes =
    '{"apps":1,"categories":0,"websites":0,"scheduled":false,"voided":false}';
  await phone.open();
  expect(phone.blocks()).toBe(true);
  expect(phone.status().selection).toMatchObject({ apps: 1 });
});
