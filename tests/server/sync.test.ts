import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { toRecord } from '@/lib/db/account-history';
import { SYNC_VERSION } from '@/types/api';

import { newAddress, startBackend } from '../support/backend';
import { historyBefore } from '../support/history';
import { sessionProgress, completeMission, PROGRAM_SETTINGS } from '../support/training-rig';
import { sessionRecord, sorted } from '../support/records';
import { dumpOf } from '../support/sqlite';
import { createWorld, DAY, type Phone } from '../support/services-rig';

const MONDAY = '2026-03-02T12:00:00Z';

const stored = (phone: Phone) =>
  sorted(phone.device.sql.raw.all('SELECT kind, body FROM records').map(toRecord));

/** Badges are in the order of their arrival. News, and the id of an untouched mission, are each phone's own. */
const shown = async (phone: Phone) => {
  const { news, mission, ...today } = await phone.today();
  return { ...today, mission: { ...mission, id: '' }, badges: new Set(today.badges) };
};

/** A phone that has signed in, onboarded and synced. */
async function member(realBackend?) {
  const { backend, newPhone } = createWorld(MONDAY, realBackend);
  const email = newAddress();
  const phone = await newPhone().setUp(email);
  const onServer = async () => sorted(await (await backend.signIn(email)).records());
  return { backend, email, phone, userId: phone.authState!.userId, onServer };
}

const MOVES = {
  C: (phone) => completeMission(phone.app.training),
  J: (phone) => phone.app.training.spendJoker().catch(() => undefined),
  P: async (phone) =>
    phone.app.training.saveProgress(sessionProgress((await phone.today()).mission.targets[0].exerciseId, 3)),
  E: (phone) => phone.app.training.editProfile({ ageYears: 45 }),
  S: (phone) => phone.app.auth.sync(),
  '-': (phone) => phone.today(),
};

/** Two phones of one member each make a move a day, then sync. */
async function playApart(days: string[][], backend?) {
  const { phone: one, email, onServer } = await member(backend);
  const two = one.world.newPhone();
  await two.signIn(email);
  for (const moves of days) {
    for (const [index, phone] of [one, two].entries()) await MOVES[moves[index]](phone);
    one.world.pass(DAY);
  }
  const apart = [await one.today(), await two.today()];
  for (const phone of [one, two, one, two]) await phone.app.auth.sync();
  assert.deepEqual(stored(one), stored(two));
  assert.deepEqual(stored(one), await onServer());
  assert.deepEqual(await shown(one), await shown(two));
  return { apart, together: await one.today() };
}

describe('two phones', () => {
  test('used offline for a week, they converge on the real server', async (t) => {
    const backend = await startBackend();
    t.after(backend.close);
    const { apart, together } = await playApart(
      ['C-', '-C', 'CC', 'J-', 'PC', '-J', 'CP'].map((day) => [...day]),
      backend,
    );
    assert.deepEqual(
      apart.map(({ progress }) => progress.currentStreak),
      [1, 0],
    );
    assert.equal(together.progress.currentStreak, 7);
    assert.ok(apart.every(({ progress }) => progress.totalXp < together.progress.totalXp));
  });

  test('whatever each does, they converge and neither loses XP or a badge that was earned', async () => {
    const move = fc.constantFrom(...Object.keys(MOVES));
    const property = fc.asyncProperty(
      fc.array(fc.tuple(move, move), { minLength: 7, maxLength: 16 }),
      async (days) => {
        const { apart, together } = await playApart(days);
        // Days that one phone took for missed may have been done on the other.
        const isEarned = (badgeId: string) => badgeId !== 'comeback' || together.stats.comebacks > 0;
        const kept = together.badges.map(({ badgeId }) => badgeId);
        for (const { progress, badges } of apart) {
          assert.ok(together.progress.totalXp >= progress.totalXp);
          assert.deepEqual(
            badges.filter(({ badgeId }) => isEarned(badgeId) && !kept.includes(badgeId)),
            [],
          );
        }
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 40 });
  });

  test("a write that lands between one phone's pull and its push is not skipped", async () => {
    const { email, phone: one } = await member();
    const two = one.world.newPhone();
    await two.signIn(email);
    await one.app.training.editProfile({ ageYears: 45 });
    await two.app.training.spendJoker();
    one.network.through = async (request, send) => {
      if (request === 'PUT /profile') await two.app.auth.sync();
      return send();
    };
    await one.app.auth.sync();
    await one.app.auth.sync();
    assert.equal((await one.today()).mission.status, 'joker');
  });
});

describe('a reinstall', () => {
  test('restores rank, XP, streak, badges, history and the spent joker', async (t) => {
    const backend = await startBackend();
    t.after(backend.close);
    const { phone, email } = await member(backend);
    for (const move of 'CCCCC-CCJC') {
      await MOVES[move](phone);
      phone.world.pass(DAY);
    }
    const before = await shown(phone);
    await phone.app.auth.sync();

    const reinstalled = Object.assign(phone.world.newPhone(), { keychain: phone.keychain });
    await reinstalled.open();
    assert.deepEqual([reinstalled.authState, reinstalled.keychain], [{ status: 'signed_out' }, null]);
    await reinstalled.signIn(email);
    assert.deepEqual(await shown(reinstalled), before);
    assert.deepEqual(stored(reinstalled), stored(phone));
    assert.deepEqual(
      [before.progress.rankIndex > 0, before.progress.currentStreak, before.joker],
      [true, 4, 'spent'],
    );
    assert.ok(before.badges.size > 1);
  });

  test('shows nothing of a history until every page has come, and needs no second code', async () => {
    const { backend, newPhone } = createWorld(MONDAY);
    const { email, put } = await backend.signIn();
    await put(historyBefore('2026-03-02', 'C'.repeat(250)));
    const phone = newPhone();
    let pages = 0;
    phone.network.through = (request, send) =>
      request === 'GET /profile' && ++pages === 2 ? Promise.reject(new TypeError('offline')) : send();
    await assert.rejects(phone.signIn(email), { code: 'unavailable' });
    assert.deepEqual([phone.authState, stored(phone)], [{ status: 'signed_out' }, []]);

    await phone.app.auth.signInWithCode({ email, code: backend.codeFor(email) });
    assert.equal((await phone.today()).progress.currentStreak, 250);
  });
});

describe('the queue', () => {
  test('survives a restart, and a failure never signs out', async () => {
    const { phone, userId, onServer } = await member();
    await completeMission(phone.app.training);
    phone.link = 'offline';
    await assert.rejects(phone.app.auth.sync(), { code: 'unavailable' });
    phone.link = 'online';
    phone.network.through = async () => new Response('Bad gateway', { status: 502 });
    await assert.rejects(phone.app.auth.sync(), { code: 'unavailable' });

    phone.network.mend();
    phone.network.log.length = 0;
    await phone.launch().auth.restore();
    assert.deepEqual([phone.authState!.status, phone.network.log], ['signed_in', []]);
    await phone.app.auth.sync();
    assert.deepEqual(await onServer(), stored(phone));
    assert.deepEqual(await phone.unsent(userId), []);
  });

  test('a dropped reply loses and doubles nothing', async () => {
    const { phone, userId, onServer } = await member();
    const { progress } = await completeMission(phone.app.training);
    const written = stored(phone);
    phone.network.dropReplyTo('PUT /profile');
    await assert.rejects(phone.app.auth.sync());
    assert.notDeepEqual(await phone.unsent(userId), []);
    await phone.app.auth.sync();
    assert.deepEqual([await onServer(), stored(phone), await phone.unsent(userId)], [written, written, []]);
    assert.deepEqual((await phone.today()).progress, progress);
  });

  test('keeps a write made while an earlier one is on its way', async () => {
    const { phone, onServer } = await member();
    await MOVES.P(phone);
    phone.network.through = async (request, send) => {
      if (request === 'PUT /profile') await completeMission(phone.app.training);
      return send();
    };
    await phone.app.auth.sync();
    phone.network.mend();
    await phone.app.auth.sync();
    assert.deepEqual(await onServer(), stored(phone));
  });

  test('goes on past a record that the server refuses, which is kept and tried again at the next launch', async () => {
    const { phone, userId, onServer } = await member();
    await phone.app.training.saveProgress(sessionProgress('squat', 2_000_000, { forMission: false }));
    await completeMission(phone.app.training);
    await phone.app.auth.sync();
    await phone.app.auth.sync();
    const valid = stored(phone).filter(({ body }) => body.count !== 2_000_000);
    assert.deepEqual([await onServer(), await phone.unsent(userId)], [valid, []]);
    assert.deepEqual([phone.refused.length, stored(phone).length], [1, valid.length + 1]);

    await phone.launch().auth.restore();
    await phone.app.auth.sync();
    assert.match(phone.refused[1].message, /records\.0\.body\.count/);
  });

  test("is sent at launch without reading through the account's whole history", async (t) => {
    const { phone } = await member();
    await completeMission(phone.app.training);
    await phone.launch().auth.restore();
    const { sql } = phone.device;
    const spies = ['runAsync', 'getAllAsync', 'getFirstAsync'].map((name) => t.mock.method(sql, name));
    await phone.app.auth.sync();
    const steps = spies
      .flatMap(({ mock }) => mock.calls)
      .flatMap(({ arguments: [query, params] }) => sql.raw.all(`EXPLAIN QUERY PLAN ${query}`, params))
      .map(({ detail }) => String(detail))
      .filter((step) => /^(SCAN|SEARCH) records/.test(step));
    assert.ok(steps.length > 0);
    for (const step of steps) assert.match(step, /\(owner=\? AND /);
  });

  test('a long one goes in one sync, and is not pulled back', async () => {
    const { phone, onServer } = await member();
    for (let day = 0; day < 60; day++) {
      await completeMission(phone.app.training);
      phone.world.pass(DAY);
    }
    await phone.app.auth.sync();
    assert.deepEqual(await onServer(), stored(phone));

    const pulled: unknown[] = [];
    phone.network.through = async (_, send) => {
      const response = await send();
      pulled.push(...((await response.clone().json()).records ?? []));
      return response;
    };
    await phone.app.auth.sync();
    assert.deepEqual(pulled, []);
  });
});

describe('a pull', () => {
  const pulling = (phone: Phone, records: unknown[]) =>
    (phone.network.through = async (request, send) =>
      request === 'GET /profile'
        ? Response.json({ version: SYNC_VERSION, records, cursor: 99, more: false, restored: false })
        : send());
  const session = sessionRecord('pulled');

  for (const [name, unknown] of Object.entries({
    kind: { kind: 'medal', body: {} },
    exercise: { ...session, body: { ...session.body, exerciseId: 'burpee' } },
  })) {
    test(`with an unknown ${name} asks for an update, and changes nothing`, async () => {
      const { phone } = await member();
      const before = dumpOf(phone.device.sql);
      pulling(phone, [session, unknown]);
      await assert.rejects(phone.app.auth.sync(), /Update the app/);
      assert.deepEqual(dumpOf(phone.device.sql), before);
    });
  }

  test('leaves out a record with an absurd date, which an earlier server may hold', async () => {
    const { phone } = await member();
    const [profile] = stored(phone);
    pulling(phone, [{ ...profile, body: { ...profile.body, appliesFrom: '0001-01-01' } }, session]);
    await phone.app.auth.sync();
    assert.deepEqual(stored(phone), [profile, session]);
  });
});

describe('a sign-in', () => {
  const authRequests = (phone: Phone) =>
    phone.network.log.splice(0).filter((line) => line.includes('/auth/'));

  test('is refreshed once when calls meet a 401 together', async () => {
    const { phone } = await member();
    authRequests(phone);
    phone.world.pass(DAY);
    await Promise.all([phone.app.auth.sync(), phone.app.auth.sync()]);
    assert.deepEqual(authRequests(phone), ['POST /auth/refresh']);
  });

  test('outlives a lost refresh reply and a restart', async () => {
    const { phone } = await member();
    phone.world.pass(DAY);
    phone.network.dropReplyTo('POST /auth/refresh');
    await assert.rejects(phone.app.auth.sync(), { code: 'unavailable' });
    await phone.app.auth.sync();
    phone.world.pass(DAY);
    await phone.launch().auth.restore();
    await phone.app.auth.sync();
    assert.equal(phone.authState!.status, 'signed_in');
  });

  test('ends after one refused refresh, keeping the data, the queue and the shield', async () => {
    const { phone, email, onServer } = await member();
    const { progress } = await completeMission(phone.app.training);
    authRequests(phone);
    phone.world.pass(181 * DAY);
    await assert.rejects(phone.app.auth.sync(), { code: 'unauthorized' });
    assert.deepEqual(authRequests(phone), ['POST /auth/refresh']);
    assert.deepEqual(phone.authState, { status: 'signed_out', reason: 'expired' });
    assert.deepEqual(
      [(await phone.open()).progress.totalXp, phone.blocks(), phone.keychain],
      [progress.totalXp, true, null],
    );

    await phone.signIn(email);
    await phone.app.auth.sync();
    assert.deepEqual(await onServer(), stored(phone));
  });

  test('can be ended offline, and a refresh under way does not bring it back', async () => {
    const { phone } = await member();
    phone.world.pass(DAY);
    phone.network.through = async (request, send) => {
      if (request === 'POST /auth/signout') throw new TypeError('offline');
      if (request === 'POST /auth/refresh') await phone.app.auth.signOut();
      return send();
    };
    await phone.app.auth.sync();
    assert.deepEqual([phone.authState!.status, phone.keychain], ['signed_out', null]);
  });

  test("of another account sees none of the first one's history, and sends none of its queue", async () => {
    const { backend, phone, userId } = await member();
    await completeMission(phone.app.training);
    phone.world.pass(DAY);
    await phone.app.training.spendJoker();
    const queued = await phone.unsent(userId);
    await phone.app.auth.signOut();

    const other = await backend.signIn();
    await phone.signIn(other.email);
    const { progress, joker, mission } = (await phone.app.training.begin(PROGRAM_SETTINGS))!;
    await phone.app.auth.sync();
    assert.deepEqual([progress.totalXp, joker, mission.status], [0, 'available', 'pending']);
    assert.deepEqual((await other.records()).map(({ kind }) => kind).sort(), ['profile']);
    assert.deepEqual(await phone.unsent(userId), queued);
  });
});

describe('deleting the account', () => {
  async function assertWiped(phone: Phone, userId: string) {
    assert.deepEqual([stored(phone), phone.status().selection, phone.keychain], [[], null, null]);
    assert.ok(!JSON.stringify(phone.device.sql.raw.all('SELECT * FROM local_state')).includes(userId));
    assert.equal(phone.authState!.status, 'signed_out');
  }

  test('waits for the server, then wipes the phone and lifts the shield', async () => {
    const { phone, userId, onServer } = await member();
    phone.link = 'offline';
    await assert.rejects(phone.app.auth.deleteAccount(), { code: 'unavailable' });
    phone.link = 'online';
    await phone.app.auth.sync();
    assert.deepEqual([phone.authState!.status, phone.blocks(), stored(phone).length], ['signed_in', true, 1]);

    await completeMission(phone.app.training);
    await Promise.allSettled([phone.app.auth.sync(), phone.app.auth.deleteAccount()]);
    await assertWiped(phone, userId);
    assert.deepEqual(await onServer(), []);
  });

  for (const next of ['deleteAccount', 'sync'] as const) {
    test(`whose reply was lost is finished by the next ${next}, after a restart`, async () => {
      const { phone, userId } = await member();
      phone.network.dropReplyTo('DELETE /account');
      await assert.rejects(phone.app.auth.deleteAccount());
      await phone.launch().auth.restore();
      await phone.app.auth[next]().catch(() => undefined);
      await assertWiped(phone, userId);
    });
  }

  test('wipes a second phone at its next sync', async () => {
    const { email, phone, userId } = await member();
    const second = await phone.world.newPhone().setUp(email);
    await phone.app.auth.deleteAccount();
    await assert.rejects(second.app.auth.sync());
    await assertWiped(second, userId);
  });
});
