import { DAY, worlds, type Phone } from '@/tests/support/services-rig';
import { PROGRAM_SETTINGS, stored } from '@/tests/support/training-rig';

const newWorld = worlds();
const NOON = '2027-01-06T12:00:00Z';
const ME = 'me@example.com';

test('sign-in succeeds when only /time fails, and the sync asks to be tried again', async () => {
  const phone = newWorld(NOON).newPhone();
  phone.link = 'no_time';
  await phone.signIn(ME);
  expect(phone.authState?.status).toBe('signed_in');
  await expect(phone.app.auth.sync()).rejects.toThrow("not confirmed today's date");
});

test('after a sign-in that failed past its code, that code works again and no other does', async () => {
  const { backend, newPhone } = newWorld(NOON);
  const phone = newPhone();
  phone.network.dropReplyTo('GET /profile');
  await expect(phone.signIn(ME)).rejects.toMatchObject({ code: 'unavailable' });

  const signIn = (code: string) => phone.app.auth.signInWithCode({ email: ME, code });
  await expect(signIn('000000')).rejects.toMatchObject({ code: 'wrong_code' });
  await signIn(backend.codeFor(ME));
  expect(phone.authState?.status).toBe('signed_in');
});

describe('when an address comes back under a new id, and the server knows of no deletion', () => {
  async function asked({ daysLater }) {
    const world = newWorld(NOON);
    const phone = await world.newPhone().setUp(ME);
    const { totalXp } = (await phone.train()).progress;
    world.backend.lose(ME);
    world.pass(daysLater * DAY);
    await phone.open();
    await phone.signIn(ME);
    return { phone, totalXp };
  }
  const onServer = async ({ world }: Phone) => (await world.backend.signIn(ME)).records();

  test('nothing is sent or erased before the member chooses, also after giving up or a kill', async () => {
    const { phone, totalXp } = await asked({ daysLater: 1 });
    expect(phone.authState).toEqual({ status: 'signed_out', oldHistoryOf: ME });
    await phone.app.auth.chooseOldHistory(null);
    expect(phone.authState).toEqual({ status: 'signed_out' });
    phone.kill();
    expect((await phone.signIn(ME)).progress.totalXp).toBe(totalXp);
    expect([phone.authState, await onServer(phone)]).toEqual([
      { status: 'signed_out', oldHistoryOf: ME },
      [],
    ]);
  });

  test('keeping it sends the whole history, also on a second try', async () => {
    const { phone, totalXp } = await asked({ daysLater: 1 });
    phone.network.dropReplyTo('GET /profile');
    await expect(phone.app.auth.chooseOldHistory('keep')).rejects.toThrow("can't be reached");
    await phone.app.auth.chooseOldHistory('keep');
    await phone.sync();
    expect((await phone.world.newPhone().signIn(ME)).progress.totalXp).toBe(totalXp);
  });

  test.each([
    ['locked apps locked', 1, true],
    ['an earned day open', 0, false],
  ])('erasing it sends none, and leaves %s', async (_, daysLater, blocks) => {
    const { phone } = await asked({ daysLater });
    await phone.app.auth.chooseOldHistory('erase');
    expect([await phone.sync(), stored(phone.device, 'ledger'), await onServer(phone)]).toEqual([
      null,
      [],
      [],
    ]);
    expect((await phone.app.training.begin(PROGRAM_SETTINGS))?.progress.totalXp).toBe(0);
    expect([phone.blocks(), phone.status().selection?.apps]).toEqual([blocks, 2]);
  });
});
