import fc from 'fast-check';

import { LEDGER_PAGE_SIZE } from '@/lib/db/past';
import { statusOn, weekOf } from '@/lib/rules/history/calendar';
import { mondayOf, shiftDate } from '@/lib/rules/time/dates';
import { createPast } from '@/lib/services/past/past';
import { historyBefore } from '@/tests/support/history';
import { sessionProgress, completeMission, createPhone } from '@/tests/support/training-rig';

const TODAY = '2027-03-11';
const NOTHING = { totals: [], entries: [] };

async function memberWith(days: string, more = []) {
  const records = [...historyBefore(TODAY, days), ...more];
  const phone = createPhone(`${TODAY}T12:00:00Z`);
  const today = await phone.training.openAccount('member', records);
  const ledger = records.filter(({ kind }) => kind === 'ledger').map(({ body }) => body);
  return { phone, today, ledger, past: createPast(phone.database) };
}

const challengeEntry = (date: string, exerciseId: string) => ({
  kind: 'ledger',
  body: { id: `challenge:${mondayOf(date)}:${exerciseId}`, date, cause: 'challenge', amount: 20, parts: [] },
});

async function wholeLedger(past) {
  const entries = [];
  for (let page = await past.ledgerPage(null); page.length > 0;) {
    expect(page.length).toBeLessThanOrEqual(LEDGER_PAGE_SIZE);
    entries.push(...page);
    page = await past.ledgerPage(page.at(-1));
  }
  return entries;
}

test('each point of the XP curve is the sum of the ledger through its date', async () => {
  const days = fc.string({ unit: fc.constantFrom(...'CCCJM'), maxLength: 400, size: 'max' });
  await fc.assert(
    fc.asyncProperty(days, async (moves) => {
      const { past, today, ledger } = await memberWith(moves);
      const curve = await past.xpCurve(today.stats);
      const dates = curve.map(({ date }) => date);

      expect(dates).toEqual([...new Set(dates)].sort());
      expect(dates.at(-1)).toBe(TODAY);
      expect(curve.length).toBeGreaterThanOrEqual(Math.min(moves.length + 2, 8));
      expect(curve.length).toBeLessThanOrEqual(44);
      for (const { date, totalXp } of curve) {
        expect(totalXp).toBe(ledger.reduce((sum, entry) => sum + (entry.date <= date ? entry.amount : 0), 0));
      }
    }),
    { seed: 4, numRuns: 12, examples: [[''], ['C'.repeat(42)], ['C'.repeat(43)]] },
  );
});

async function calendarOf({ past, today }, from: string, days: number) {
  const marks = await past.dayMarks({ from, to: shiftDate(from, days - 1) });
  return Array.from({ length: days }, (_, day) => statusOn(shiftDate(from, day), marks, today) ?? null);
}

test('the calendar marks each day from sign-up to today, and no other', async () => {
  expect(await calendarOf(await memberWith('CJM'), '2027-03-07', 6)).toEqual([
    null,
    'completed',
    'joker',
    'missed',
    'pending',
    null,
  ]);
});

test('a date lost to travel is blank, unless another phone did its mission', async () => {
  const skips = ['2027-03-09', '2027-03-10'].map((date) => ({ kind: 'skip', body: { date } }));
  expect(await calendarOf(await memberWith('CMC', skips), '2027-03-08', 3)).toEqual([
    'completed',
    null,
    'completed',
  ]);
});

test('a day holds what was done and paid on it', async () => {
  const { past, ledger } = await memberWith('CCJ');
  const { totals, entries } = await past.activity({ from: '2027-03-09', to: '2027-03-09' });
  expect(entries).toEqual(ledger.filter(({ date }) => date === '2027-03-09'));
  expect(totals.map(({ exerciseId }) => exerciseId).sort()).toEqual(
    entries[0].parts
      .slice(0, 3)
      .map(({ source }) => source)
      .sort(),
  );
  expect(await past.activity({ from: '2027-03-10', to: '2027-03-10' })).toEqual(NOTHING);
});

test("a week's totals take in missions and extra sessions of that week alone", async () => {
  const { past, phone } = await memberWith('CCCCMMM');
  expect(await past.activity(weekOf(TODAY))).toEqual(NOTHING);

  const { mission } = await completeMission(phone.training);
  const [first, ...others] = mission.targets;
  await phone.training.saveProgress(sessionProgress(first.exerciseId, 500, { forMission: false }));

  const { totals } = await past.activity(weekOf(TODAY));
  expect(totals[0]).toEqual({ exerciseId: first.exerciseId, count: first.target + 500 });
  expect(totals.slice(1)).toEqual(
    expect.arrayContaining(others.map(({ exerciseId, target }) => ({ exerciseId, count: target }))),
  );
  expect(totals).toHaveLength(3);
});

test('the pages of the ledger hold every entry once, newest first, also when one ends within a date', async () => {
  const lastOfFirstPage = '2027-02-09';
  const more = ['squat', 'plank'].map((exerciseId) => challengeEntry(lastOfFirstPage, exerciseId));
  const { past, today, ledger } = await memberWith('C'.repeat(70), more);
  expect((await past.ledgerPage(null)).at(-1).date).toBe(lastOfFirstPage);

  const entries = await wholeLedger(past);
  const dates = entries.map(({ date }) => date);
  expect(entries.map(({ id }) => id).sort()).toEqual(ledger.map(({ id }) => id).sort());
  expect(dates).toEqual([...dates].sort().reverse());
  expect(entries.reduce((sum, { amount }) => sum + amount, 0)).toBe(today.progress.totalXp);
});

test("another account on the phone sees none of the first one's past", async () => {
  const { past, phone } = await memberWith('C'.repeat(60));
  const { stats } = await phone.training.openAccount('other', historyBefore(TODAY, 'M'.repeat(60)));

  expect(await past.ledgerPage(null)).toEqual([]);
  expect(await past.activity(weekOf('2027-03-01'))).toEqual(NOTHING);
  expect(await past.dayMarks({ from: '2027-02-01', to: TODAY })).toEqual({});
  expect((await past.xpCurve(stats)).filter(({ totalXp }) => totalXp > 0)).toEqual([]);
});

test('every read finds its rows by a date or a key, and never walks a whole history', async () => {
  const { past, phone, today } = await memberWith('C'.repeat(60));
  const reads = jest.spyOn(phone.sql, 'getAllAsync');
  await past.xpCurve(today.stats);
  await past.xpCurve({ ...today.stats, startedOn: '2027-03-01' });
  await past.dayMarks(weekOf(TODAY));
  await past.activity(weekOf(TODAY));
  await past.ledgerPage(null);

  const plans = reads.mock.calls.map(([sql, params]) =>
    phone.sql.raw.all(`EXPLAIN QUERY PLAN ${sql}`, params).map(({ detail }) => detail),
  );
  expect(plans).toHaveLength(6);
  for (const step of plans.flat().filter((detail) => /^(SCAN|SEARCH) (?!json_each)/.test(detail))) {
    expect(step).toMatch(/^SEARCH .* AND (date|sunday|key)[<>=]/);
  }
  expect(plans.at(-1)).not.toContain('USE TEMP B-TREE FOR ORDER BY');
});
