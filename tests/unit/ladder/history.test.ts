import fc from 'fast-check';

import { LEDGER_PAGE_SIZE } from '@/lib/db/history';
import { mondayOf } from '@/lib/rules/dates';
import { createHistory } from '@/lib/services/history/history';
import { historyBefore } from '@/tests/support/history';
import { sessionProgress, completeMission, createPhone } from '@/tests/support/phone';

const TODAY = '2027-03-11';

async function memberWith(days: string, more = []) {
  const records = [...historyBefore(TODAY, days), ...more];
  const phone = createPhone(`${TODAY}T12:00:00Z`);
  const today = await phone.training.openAccount('member', records);
  const ledger = records.filter(({ kind }) => kind === 'ledger').map(({ body }) => body);
  return { phone, today, ledger, history: createHistory(phone.database) };
}

const challengeEntry = (date: string, exerciseId: string) => ({
  kind: 'ledger',
  body: { id: `challenge:${mondayOf(date)}:${exerciseId}`, date, cause: 'challenge', amount: 20, parts: [] },
});

async function wholeLedger(history) {
  const entries = [];
  for (let page = await history.ledgerPage(null); page.length > 0;) {
    expect(page.length).toBeLessThanOrEqual(LEDGER_PAGE_SIZE);
    entries.push(...page);
    page = await history.ledgerPage(page.at(-1));
  }
  return entries;
}

test('each point of the XP curve is the sum of the ledger through its date', async () => {
  const days = fc.string({ unit: fc.constantFrom(...'CCCJM'), maxLength: 400, size: 'max' });
  await fc.assert(
    fc.asyncProperty(days, async (moves) => {
      const { history, today, ledger } = await memberWith(moves);
      const curve = await history.xpCurve(today.stats);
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

test('a month holds each mission, and nothing before sign-up', async () => {
  const { history } = await memberWith('CJM');
  expect(await history.month('2027-03')).toEqual({
    '2027-03-08': 'completed',
    '2027-03-09': 'joker',
    '2027-03-10': 'missed',
    '2027-03-11': 'pending',
  });
  expect(await history.month('2027-02')).toEqual({});
});

test('a date lost to travel is blank, even if another phone missed it', async () => {
  const { history } = await memberWith('CMC', [{ kind: 'skip', body: { date: '2027-03-09' } }]);
  expect(Object.keys(await history.month('2027-03'))).toEqual(['2027-03-08', '2027-03-10', TODAY]);
});

test("a week's totals take in missions and extra sessions of that week alone", async () => {
  const { history, phone } = await memberWith('CCCCMMM');
  expect(await history.weekTotals('2027-03-08')).toEqual([]);

  const { mission } = await completeMission(phone.training);
  const [first, ...others] = mission.targets;
  await phone.training.saveProgress(sessionProgress(first.exerciseId, 500, { forMission: false }));

  const totals = await history.weekTotals('2027-03-08');
  expect(totals[0]).toEqual({ exerciseId: first.exerciseId, count: first.target + 500 });
  expect(totals.slice(1)).toEqual(
    expect.arrayContaining(others.map(({ exerciseId, target }) => ({ exerciseId, count: target }))),
  );
  expect(totals).toHaveLength(3);
});

test('the pages of the ledger hold every entry once, newest first, also when one ends within a date', async () => {
  const lastOfFirstPage = '2027-02-09';
  const more = ['squat', 'plank'].map((exerciseId) => challengeEntry(lastOfFirstPage, exerciseId));
  const { history, today, ledger } = await memberWith('C'.repeat(70), more);
  expect((await history.ledgerPage(null)).at(-1).date).toBe(lastOfFirstPage);

  const entries = await wholeLedger(history);
  const dates = entries.map(({ date }) => date);
  expect(entries.map(({ id }) => id).sort()).toEqual(ledger.map(({ id }) => id).sort());
  expect(dates).toEqual([...dates].sort().reverse());
  expect(entries.reduce((sum, { amount }) => sum + amount, 0)).toBe(today.progress.totalXp);
});

test("another account on the phone sees none of the first one's past", async () => {
  const { history, phone } = await memberWith('C'.repeat(60));
  const { stats } = await phone.training.openAccount('other', historyBefore(TODAY, 'M'.repeat(60)));

  expect(await history.ledgerPage(null)).toEqual([]);
  expect(await history.weekTotals('2027-03-01')).toEqual([]);
  expect(Object.values(await history.month('2027-02'))).toEqual(Array(28).fill('missed'));
  expect((await history.xpCurve(stats)).filter(({ totalXp }) => totalXp > 0)).toEqual([]);
});

test('every read finds its rows by a date or a key, and never walks a whole history', async () => {
  const { history, phone, today } = await memberWith('C'.repeat(60));
  const reads = jest.spyOn(phone.sql, 'getAllAsync');
  await history.xpCurve(today.stats);
  await history.xpCurve({ ...today.stats, startedOn: '2027-03-01' });
  await history.month('2027-03');
  await history.weekTotals('2027-03-08');
  await history.ledgerPage(null);

  const plans = reads.mock.calls.map(([sql, params]) =>
    phone.sql.raw.all(`EXPLAIN QUERY PLAN ${sql}`, params).map(({ detail }) => detail),
  );
  expect(plans).toHaveLength(5);
  for (const step of plans.flat().filter((detail) => /^(SCAN|SEARCH) (?!json_each)/.test(detail))) {
    expect(step).toMatch(/^SEARCH .* AND (date|sunday|key)[<>=]/);
  }
  expect(plans.at(-1)).not.toContain('USE TEMP B-TREE FOR ORDER BY');
});
