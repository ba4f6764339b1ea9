import { describeSelection } from '@/lib/services/shield/selection';
import { DAY } from '@/tests/support/device';
import { lockedPhones } from '@/tests/support/iphone';

const newPhone = lockedPhones();
const NOON = '2026-03-04T12:00:00Z';
const names = (count: number) => Array.from({ length: count }, (_, index) => `App ${index}`);

test('counts are worded without the kinds that are absent', () => {
  expect(describeSelection({ apps: 2, categories: 1, websites: 0 })).toBe('2 apps, 1 category');
});

test.each([{ apps: ['Feed'] }, {}])('while locked the selection cannot become %j', async (picks) => {
  const phone = await newPhone(NOON).onboard();
  await expect(phone.select(picks)).rejects.toThrow('locked');
  expect(phone.blocks()).toBe(true);
});

test('a picker opened before midnight cannot save after it', async () => {
  const phone = await newPhone(NOON).onboard();
  await phone.complete();
  phone.device.passTo('2026-03-05T00:00:01Z');
  await expect(phone.select({ apps: ['Feed'] })).rejects.toThrow('locked');
  expect(phone.blocks()).toBe(true);
});

test('an edit while unlocked takes hold at midnight, and strands nothing', async () => {
  const phone = await newPhone(NOON).onboard();
  await phone.complete();
  await phone.select({ apps: ['Feed', 'Puzzles'] });
  expect(phone.blocks('Puzzles')).toBe(false);
  phone.kill();
  phone.device.pass(DAY);
  await phone.use();
  expect(['Clips', 'Feed', 'Puzzles'].map((app) => phone.blocks(app))).toEqual([false, true, true]);
});

test('the list can be emptied while unlocked, and filled again while locked', async () => {
  const phone = await newPhone(NOON).onboard();
  await phone.complete();
  await phone.select({});
  phone.device.pass(DAY);
  await phone.open();
  expect(phone.status()).toMatchObject({ permission: 'granted', selection: null, voided: false });
  await phone.select({ apps: ['Clips'] });
  expect(phone.blocks()).toBe(true);
});

test.each(['apps', 'categories', 'websites'])(
  '51 %s are refused with the reason, and the old selection stays',
  async (kind) => {
    const phone = await newPhone(NOON).onboard();
    await phone.complete();
    await expect(phone.select({ [kind]: names(51) })).rejects.toThrow(
      `at most 50 ${kind}, and you picked 51`,
    );
    phone.device.pass(DAY);
    await phone.use();
    expect(phone.blocks()).toBe(true);
  },
);

test('a refused prompt leaves blocking off', async () => {
  const phone = newPhone(NOON);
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
      const phone = await newPhone(NOON).onboard({ apps: names(50) });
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
    const phone = await newPhone(NOON).onboard();
    phone.ios.revoke();
    await phone.open();
    expect((await phone.complete()).mission.status).toBe('completed');
  });

  test('and on again behind the app is noticed too', async () => {
    const phone = await newPhone(NOON).onboard();
    phone.kill();
    phone.ios.revoke();
    phone.system.authorization = 2;
    await phone.open();
    expect(phone.status()).toMatchObject({ permission: 'granted', selection: null, voided: true });
  });

  test('is not concluded from a status that is slow to arrive', async () => {
    const phone = await newPhone(NOON).onboard();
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
  const phone = newPhone(NOON);
  phone.system.authorization = 2;
  phone.system.defaults.selections.blocked = phone.ios.pick({ apps: ['Clips'] }).familyActivitySelection!;
  phone.system.defaults.values.selectionNotes =
    '{"apps":1,"categories":0,"websites":0,"scheduled":false,"voided":false}';
  await phone.open();
  expect(phone.blocks()).toBe(true);
  expect(phone.status().selection).toMatchObject({ apps: 1 });
});
