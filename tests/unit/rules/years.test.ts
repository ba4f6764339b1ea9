import fc from 'fast-check';

import { rankIndexOf } from '@/lib/rules/ladder/ranks';
import { mondayOf } from '@/lib/rules/time/dates';
import { runs } from '@/tests/support/runs';
import {
  sessionProgress,
  completeMission,
  HOUR_MS,
  onboardedPhone,
  stored,
} from '@/tests/support/training-rig';
import { LEVELS, recordSchema } from '@/types/records';

/** Daylight saving in both hemispheres, changes at midnight, odd offsets and both sides of the date line. */
const zone = fc.constantFrom(
  ...'UTC Europe/Berlin America/Havana America/Santiago Asia/Beirut Asia/Kathmandu Australia/Lord_Howe'.split(
    ' ',
  ),
  ...'America/Los_Angeles Pacific/Kiritimati Pacific/Pago_Pago Pacific/Auckland'.split(' '),
);

const step = fc.record({
  awayHours: fc.oneof(
    { weight: 12, arbitrary: fc.integer({ min: 1, max: 30 }) },
    { weight: 1, arbitrary: fc.integer({ min: 30, max: 900 }) },
  ),
  flyTo: fc.oneof({ weight: 9, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: zone }),
  action: fc.constantFrom('complete', 'complete', 'complete', 'some', 'joker', 'challenge', 'level', 'look'),
  /** The app dies at this statement of the action, which is then tried again. */
  killAt: fc.option(fc.nat(40), { freq: 2 }),
});

const life = fc.record({
  startMs: fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2040, 0) }),
  timeZone: zone,
  steps: fc.array(step, { minLength: 30, maxLength: 180, size: 'max' }),
});

async function act({ training, today }, action, index) {
  const { mission, challenges, joker, unlocked } = await today();
  const challenge = challenges[index % 3];
  if (action === 'joker' && joker === 'available' && !unlocked) await training.spendJoker();
  if (action === 'level') await training.editProfile({ level: LEVELS[index % 3] });
  if (action === 'some')
    await training.saveProgress(sessionProgress(mission.targets[0].exerciseId, 3, { id: `some${index}` }));
  if (action === 'challenge') {
    await training.joinChallenge(challenge.id);
    await training.saveProgress(
      sessionProgress(challenge.exerciseId, challenge.goal, { id: `extra${index}`, forMission: false }),
    );
  }
  if (action === 'complete' && !unlocked) await completeMission(training);
}

/** Makes the database fail at its nth write from now, as a kill would. Returns the way to undo that. */
function dieAt({ sql }, statement: number) {
  const { runAsync } = sql;
  sql.runAsync = (...args) => (statement-- === 0 ? Promise.reject(new Error('killed')) : runAsync(...args));
  return () => (sql.runAsync = runAsync);
}

async function live({ startMs, timeZone, steps }, { interrupted }) {
  const phone = await onboardedPhone(new Date(startMs).toISOString(), { timeZone, isPro: true });
  let rankIndex = 0;
  for (const [index, { awayHours, flyTo, action, killAt }] of steps.entries()) {
    phone.now.timeZone = flyTo ?? phone.now.timeZone;
    const stride = interrupted ? awayHours : 20;
    for (let left = awayHours; left > 0; left -= stride) {
      phone.pass(Math.min(left, stride) * HOUR_MS);
      if (!interrupted) await phone.today();
    }
    if (interrupted && killAt !== null) {
      const revive = dieAt(phone, killAt % 12);
      await act(phone, action, index).catch((error) => expect(error.message).toBe('killed'));
      revive();
    }
    await act(phone, action, index);

    const today = await phone.today();
    expect(today.progress.rankIndex).toBeGreaterThanOrEqual(rankIndex);
    expect(today.remainingMs > 0 && today.remainingMs <= 36 * HOUR_MS).toBe(true);
    rankIndex = today.progress.rankIndex;
  }
  return phone;
}

test('over random years, catching up through kills equals living each day, and the books balance', async () => {
  await fc.assert(
    fc.asyncProperty(life, async (plan) => {
      const phone = await live(plan, { interrupted: true });
      const steady = await live(plan, { interrupted: false });
      const today = await phone.today();
      const missions = stored(phone, 'mission');
      const ledger = stored(phone, 'ledger');

      expect(missions.filter(({ status }) => status === 'pending' || status === 'missed')).toEqual([]);
      expect(today.stats).toMatchObject({ ...(await steady.today()).stats, profile: expect.anything() });

      const jokerWeeks = missions
        .filter(({ status }) => status === 'joker')
        .map(({ date }) => mondayOf(date));
      expect(new Set(jokerWeeks).size).toBe(jokerWeeks.length);

      const total = ledger.reduce((sum, { amount }) => sum + amount, 0);
      expect(today.progress).toMatchObject({ totalXp: total, rankIndex: rankIndexOf(total) });
      expect(
        ledger.filter(({ cause }) => cause === 'mission').map(({ date, amount }) => [date, amount]),
      ).toEqual(
        missions.filter(({ status }) => status === 'completed').map(({ date, xpEarned }) => [date, xpEarned]),
      );

      const outline = (each) => stored(each, 'mission').map(({ id, revision, ...mission }) => mission);
      expect(outline(phone)).toEqual(outline(steady));
      for (const kind of ['ledger', 'badge', 'challenge', 'skip', 'joker'])
        expect(stored(phone, kind)).toEqual(stored(steady, kind));

      for (const { kind, body } of phone.sql.raw.all('SELECT kind, body FROM records') as never[]) {
        recordSchema.parse({ kind, body: JSON.parse(body) });
      }

      // The weekly stats are only a shortcut: the records alone give the same present.
      phone.sql.raw.exec('DELETE FROM weeks');
      expect(await phone.today()).toEqual(today);
    }),
    { seed: 2027, numRuns: runs({ quick: 4, all: 12 }), endOnFailure: true },
  );
}, 300_000);
