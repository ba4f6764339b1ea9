import fc from 'fast-check';
import { parse } from 'papaparse';

import { createExports } from '@/lib/services/export/export';
import { historyBefore } from '@/tests/support/history';
import {
  completeMission,
  createPhone,
  PROGRAM_SETTINGS,
  sessionProgress,
} from '@/tests/support/training-rig';
import { SYNC_VERSION } from '@/types/api';
import { recordSchema } from '@/types/records';

const NOON = '2026-03-04T12:00:00Z';
const HEADER = '\uFEFFDate,Started (UTC),Exercise,Count,Unit,Longest set,Duration (seconds),Part of\r\n';

async function member(days: string) {
  const phone = createPhone(NOON, { isPro: true });
  await phone.training.openAccount('member', historyBefore('2026-03-04', days));
  const exportAs = createExports(phone.database);
  const csv = async () => exportAs.csv(await phone.today());
  return {
    phone,
    csv,
    rows: async () => parse<any>((await csv()).text, { header: true, skipEmptyLines: true }).data,
    json: async () => JSON.parse((await exportAs.json(await phone.today())).text),
  };
}

test('the CSV has a byte order mark, CRLF, plain dates and whole numbers, oldest first', async () => {
  const { phone, csv } = await member('');
  expect(await csv()).toEqual({ name: 'workouts-2026-03-04.csv', type: 'text/csv', text: HEADER });

  await phone.training.saveProgress(
    sessionProgress('plank', 45, { id: 'z', forMission: false, longestSet: 30 }),
  );
  phone.pass(3_600_000);
  await phone.training.saveProgress(sessionProgress('pushup', 1200, { id: '-1e5', forMission: false }));
  expect((await csv()).text).toBe(
    HEADER +
      '2026-03-04,2026-03-04 11:58:20,Plank,45,seconds,30,100,Extra session\r\n' +
      '2026-03-04,2026-03-04 12:58:20,Push-ups,1200,reps,,100,Extra session\r\n',
  );
});

test('the JSON is whole: its records give a new phone the same progress, and the CSV the same reps', async () => {
  const days = fc.string({ unit: fc.constantFrom('C', 'C', 'M'), maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(days, async (moves) => {
    const { phone, json, rows } = await member(moves);
    await phone.training.editProfile({ reminderTime: '07:30', ageYears: 41 });
    const { stats, badges, profile, progress } = await completeMission(phone.training);
    const file = await json();
    expect(file).toMatchObject({
      version: SYNC_VERSION,
      exportedOn: '2026-03-04',
      progress,
      unconfirmed: [],
    });

    const records = file.records.map((record) => recordSchema.parse(record));
    const restored = await createPhone(NOON, { isPro: true }).training.openAccount('member', records);
    expect(restored).toMatchObject({ stats, profile, progress, badges: expect.arrayContaining(badges) });

    const sessions = records.filter(({ kind }) => kind === 'session');
    expect((await rows()).map((row) => `${row.Date} ${row.Count} ${row['Part of']}`).sort()).toEqual(
      sessions.map(({ body }) => `${body.date} ${body.count} Mission`).sort(),
    );
  });
  await fc.assert(property, { seed: 25, numRuns: 10 });
});

test("work that waits for the server's time is in both files", async () => {
  const { phone, json, rows } = await member('');
  phone.now = { ...phone.now, confirmed: false, boot: 1 };
  await completeMission(phone.training);
  const { records, unconfirmed } = await json();
  expect(records.map(({ kind }) => kind)).not.toContain('session');
  expect(unconfirmed).toMatchObject([{ mission: { status: 'completed' }, sessions: [{}, {}, {}] }]);
  expect(await rows()).toHaveLength(3);
});

test("an address stays as it is, and nothing of the phone's other account is exported", async () => {
  const { phone, json, rows } = await member('CCC');
  const email = '=1+1"\\,ü}@example.com';
  await phone.training.openAccount('other', []);
  await phone.training.begin(PROGRAM_SETTINGS);
  await phone.sql.runAsync("INSERT INTO local_state VALUES ('other', 'address', ?)", [JSON.stringify(email)]);
  expect(await json()).toMatchObject({ email, records: [{ kind: 'profile' }] });
  expect(await rows()).toEqual([]);
});
