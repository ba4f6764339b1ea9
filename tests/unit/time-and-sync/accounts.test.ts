import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAY, HOUR, worlds, type World } from '@/tests/support/services-rig';
import { openSqlite } from '@/tests/support/sqlite';
import { PROGRAM_SETTINGS, stored } from '@/tests/support/training-rig';

const newWorld = worlds();
const NOON = '2027-01-06T12:00:00Z';
const [ME, FRIEND] = ['me@example.com', 'friend@example.com'];

const kindsOnServer = async ({ backend }: World, email: string) =>
  (await (await backend.signIn(email)).records()).map(({ kind }) => kind);

/** Two members with a phone each. The friend has spent a joker yesterday and trained today. */
async function twoMembers() {
  const world = newWorld(NOON);
  const [mine, theirs] = [await world.newPhone().setUp(ME), await world.newPhone().setUp(FRIEND)];
  await theirs.spendJoker();
  world.pass(DAY);
  await theirs.train();
  await mine.open();
  return { world, mine, theirs };
}

describe('while apps are being blocked', () => {
  test('another address is refused before a code is sent, and with a code got elsewhere', async () => {
    const { world, mine } = await twoMembers();
    const lastCode = world.backend.codeFor(FRIEND);
    await expect(mine.signIn(FRIEND)).rejects.toThrow(`Only ${ME} can sign in`);
    expect(world.backend.codeFor(FRIEND)).toBe(lastCode);

    await world.backend.api.call('startCode', { email: FRIEND });
    const answer = { email: FRIEND, code: world.backend.codeFor(FRIEND) };
    await expect(mine.app.auth.signInWithCode(answer)).rejects.toThrow(`Only ${ME} can sign in`);
    expect(await mine.signIn(ME)).toMatchObject({ unlocked: false, mission: { status: 'pending' } });
    expect(mine.blocks()).toBe(true);
  });

  test("another account's passkey is refused", async () => {
    const { world, mine } = await twoMembers();
    await mine.train();
    await mine.signIn(FRIEND);
    await mine.app.auth.addPasskey();
    await mine.signIn(ME);
    world.pass(DAY);
    await mine.open();
    await mine.app.auth.signOut();
    await expect(mine.app.auth.signInWithPasskey()).rejects.toThrow(`Only ${ME} can sign in`);
    expect([mine.authState?.status, mine.blocks()]).toEqual(['signed_out', true]);
  });

  test('a throwaway account cannot get in to erase the list', async () => {
    const { mine } = await twoMembers();
    await expect(mine.signIn('throwaway@example.com')).rejects.toThrow('Only');
    await expect(mine.app.auth.deleteAccount()).rejects.toThrow('Sign in first');
    expect([mine.blocks(), mine.status().selection?.apps]).toEqual([true, 2]);
  });

  test('signed out, the joker still opens them, and is sent at the next sign-in', async () => {
    const { world, mine } = await twoMembers();
    await mine.app.auth.signOut();
    await mine.spendJoker();
    expect(mine.blocks()).toBe(false);
    await mine.signIn(ME);
    expect(await kindsOnServer(world, ME)).toContain('joker');
  });
});

test("on a friend's earned day anyone may sign in, and gets nothing of theirs but open apps until midnight", async () => {
  const { world, theirs } = await twoMembers();
  expect(await theirs.signIn(ME)).toMatchObject({
    unlocked: true,
    joker: 'available',
    mission: { status: 'pending' },
    progress: { totalXp: 0, currentStreak: 0 },
  });
  expect([theirs.blocks(), await kindsOnServer(world, ME)]).toEqual([false, ['profile']]);
  world.pass(12 * HOUR);
  await theirs.open();
  expect(theirs.blocks()).toBe(true);
  await expect(theirs.signIn(FRIEND)).rejects.toThrow(`Only ${ME}`);
});

test('apps left open by another account stay shut after a rewind', async () => {
  const { world, theirs } = await twoMembers();
  await theirs.signIn(ME);
  theirs.kill();
  world.pass(DAY);
  await theirs.use();
  theirs.device.skewMs = -DAY;
  theirs.restartOffline();
  await theirs.open();
  await theirs.open();
  expect(theirs.blocks()).toBe(true);
});

test('with nothing to block anyone may sign in, and their mission applies at once', async () => {
  const { theirs } = await twoMembers();
  await theirs.app.shield.select(null);
  expect((await theirs.signIn(ME)).unlocked).toBe(false);
  expect((await theirs.signIn(FRIEND)).unlocked).toBe(true);
});

test('nobody else can sign in on an earned day until the time is confirmed', async () => {
  const { theirs } = await twoMembers();
  theirs.reboot();
  theirs.link = 'no_time';
  await expect(theirs.signIn(ME)).rejects.toThrow("until today's date is confirmed");
  theirs.link = 'online';
  expect((await theirs.signIn(ME)).unlocked).toBe(true);
});

test('a mistyped address can be left during onboarding', async () => {
  const phone = newWorld(NOON).newPhone();
  await phone.signIn('me@example.org');
  await phone.app.shield.requestPermission();
  await phone.setUp(ME);
  expect([phone.authState, phone.blocks()]).toMatchObject([{ email: ME }, true]);
});

describe('the day after a new address stopped at the first step of onboarding', () => {
  async function halfMade() {
    const world = newWorld(NOON);
    const phone = await world.newPhone().setUp(ME);
    await phone.train();
    expect([await phone.signIn('new@example.com'), phone.blocks()]).toEqual([null, false]);
    world.pass(DAY);
    await phone.open();
    return phone;
  }

  test.each([{}, { apps: ['Feed'] }])('the list cannot become %j', async (picks) => {
    const phone = await halfMade();
    await expect(phone.select(picks)).rejects.toThrow('locked');
    expect(phone.blocks()).toBe(true);
  });

  test('no third address can sign in', async () => {
    const phone = await halfMade();
    await expect(phone.signIn(FRIEND)).rejects.toThrow(`Only ${ME} can sign in`);
    expect(phone.blocks()).toBe(true);
  });

  test('finishing onboarding gives a mission that opens the apps', async () => {
    const phone = await halfMade();
    await phone.app.training.begin(PROGRAM_SETTINGS);
    await phone.train();
    expect(phone.blocks()).toBe(false);
  });

  test.each([
    ['signing out', (phone) => phone.app.auth.signOut()],
    ['losing the sign-in', (phone) => (phone.world.backend.lose('new@example.com'), phone.sync())],
    ['losing the keychain', (phone) => ((phone.keychain = null), phone.kill())],
  ])("%s brings back the first account's mission, which opens them offline", async (_, leave) => {
    const phone = await halfMade();
    await leave(phone);
    phone.link = 'offline';
    expect([(await phone.open()).unlocked, phone.blocks()]).toEqual([false, true]);
    expect([(await phone.train()).progress.currentStreak, phone.blocks()]).toEqual([2, false]);
  });
});

describe('after a deletion', () => {
  async function deletedOnFirstPhone(whileStillThere = async (_second) => {}) {
    const world = newWorld(NOON);
    const first = await world.newPhone().setUp(ME);
    const second = await world.newPhone().setUp(ME);
    await whileStillThere(second);
    second.link = 'offline';
    await second.spendJoker();
    await first.app.auth.deleteAccount();
    world.pass(DAY);
    return { world, second };
  }

  test('a second phone erases everything and lifts its shield when the server tells it', async () => {
    const { second } = await deletedOnFirstPhone();
    expect(await second.goOnline()).toBeNull();
    expect([second.authState, second.blocks()]).toEqual([{ status: 'signed_out', reason: 'deleted' }, false]);
    expect(
      second.device.sql.raw.all('SELECT owner FROM records UNION SELECT owner FROM local_state'),
    ).toEqual([{ owner: '' }]);
  });

  test('a signed-out phone does so when the address comes back, and sends nothing to the new account', async () => {
    const { world, second } = await deletedOnFirstPhone((phone) => phone.app.auth.signOut());
    await second.goOnline();
    expect(second.blocks()).toBe(true);
    expect(await second.signIn(ME)).toBeNull();
    expect([second.blocks(), stored(second.device, 'joker')]).toEqual([false, []]);
    await second.app.training.begin(PROGRAM_SETTINGS);
    await second.sync();
    expect(await kindsOnServer(world, ME)).toEqual(['profile']);
  });

  test("a shared phone shows nobody's mission, and still holds the other account's unsent work", async () => {
    const phone = await newWorld(NOON).newPhone().setUp(FRIEND);
    const { progress } = await phone.complete();
    await phone.setUp(ME);
    await phone.app.auth.deleteAccount();
    expect([await phone.today(), await phone.app.auth.ownerAddress()]).toEqual([null, null]);
    expect((await phone.signIn(FRIEND)).progress).toEqual(progress);
  });

  test('nothing of the account is readable in the database file', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'phone-'));
    const file = join(folder, 'phone.db');
    const world = newWorld(NOON);
    const phone = await world.newPhone({ sql: openSqlite(file) }).setUp(ME);
    for (let day = 0; day < 10; day++, world.pass(DAY)) await phone.train();
    const traces = [ME, phone.authState!.userId, 'ageYears', 'squat', '2027-01'];
    const found = () => traces.filter((trace) => readFileSync(file).includes(trace));
    expect(found()).toEqual(traces);
    await phone.app.auth.deleteAccount();
    expect(found()).toEqual([]);
    rmSync(folder, { recursive: true });
  });
});
