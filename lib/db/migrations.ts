import type { Sql } from './database';
import { inTransaction } from './transaction';

/** Append only: the database's version is the number of these that have run. */
const MIGRATIONS = [
  `
  CREATE TABLE records (
    owner TEXT NOT NULL,
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    date TEXT,
    body TEXT NOT NULL,
    -- The change counter at the last local write, or 0 once the server has this copy.
    change INTEGER NOT NULL,
    PRIMARY KEY (owner, kind, key)
  );
  CREATE INDEX records_by_date ON records (owner, date);
  CREATE INDEX records_by_kind ON records (owner, kind, date);
  CREATE INDEX records_unsent ON records (owner, change) WHERE change > 0;

  -- The tally through each Sunday. Derived from records: emptying this table only makes the next launch slower.
  CREATE TABLE weeks (
    owner TEXT NOT NULL,
    sunday TEXT NOT NULL,
    total_xp INTEGER NOT NULL,
    tally TEXT NOT NULL,
    PRIMARY KEY (owner, sunday)
  );

  -- What never leaves this phone. The owner is '' for what belongs to the phone itself.
  CREATE TABLE local_state (
    owner TEXT NOT NULL,
    name TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (owner, name)
  );
  `,
  `
  -- Stats gained fields, so they are worked out again from the records.
  DELETE FROM weeks;
  ALTER TABLE weeks RENAME COLUMN tally TO stats;

  -- The clock carries the latest device time, which each account's provisional days used to.
  UPDATE local_state AS clock SET value = json_set(
    json_remove(value, '$.exact'),
    '$.confirmed', value -> 'exact',
    '$.deviceMs', value -> 'trustedMs',
    '$.callbackMs', 0,
    '$.latestMs', (
      SELECT COALESCE(MAX((value ->> 'assumedMs') - (value ->> 'uptimeMs')) + (clock.value ->> 'uptimeMs'), 0)
      FROM local_state WHERE name = 'provisional' AND NOT clock.value ->> 'exact')
  ) WHERE name = 'clock';

  -- The newest mission is the phone's day. Untouched and missed missions are no longer records.
  INSERT INTO local_state
  SELECT owner, 'days', json_object(
    'day', json_object(
      'mission', json(body),
      'opened', json_object('trustedMs', 0, 'uptimeMs', 0),
      'heldSkips', json_array()),
    'provisional', json(COALESCE(
      (SELECT value -> 'days' FROM local_state WHERE owner = newest.owner AND name = 'provisional'), '[]')))
  FROM (SELECT owner, body, MAX(date) FROM records WHERE kind = 'mission' GROUP BY owner) AS newest;
  DELETE FROM records WHERE kind = 'mission' AND body ->> 'status' IN ('pending', 'missed');

  UPDATE local_state SET name = 'sync-position', value = json_object('cursor', json(value))
  WHERE name = 'sync-cursor';
  DELETE FROM local_state WHERE name IN ('provisional', 'handover');
  `,
  `
  -- Stats gained fields, so they are worked out again from the records.
  DELETE FROM weeks;

  CREATE INDEX records_refused ON records (owner, change) WHERE change < 0;
  DELETE FROM local_state WHERE name = 'has-refused';

  -- A timestamp has at most nine decimals. Longer ones are cut to milliseconds.
  UPDATE records SET body = json_patch(body, (
    SELECT json_group_object(field.key, substr(field.value, 1, 23) || 'Z')
    FROM json_each(body) AS field
    WHERE (field.key GLOB '*At' OR field.key = 'deadline') AND length(field.value) > 30));

  -- A session no longer names a challenge. Those that did are the ones that count toward it.
  UPDATE records SET body = json_set(
    json_remove(body, '$.challengeId'), '$.asPro', json(IIF(body ->> 'challengeId' IS NULL, 'false', 'true'))
  ) WHERE kind = 'session';

  UPDATE records SET body = json_set(body, '$.joinedOn', body ->> 'weekStart') WHERE kind = 'challenge';
  UPDATE records
  SET body = json_set(body, '$.parts', json_array(json_object('source', substr(key, 22), 'xp', body -> 'amount')))
  WHERE kind = 'ledger' AND key GLOB 'challenge:????-??-??:*';

  -- A challenge and its payment are keyed by its size, in place of its exercise.
  WITH sizes (xp, size) AS (VALUES (20, 'small'), (30, 'medium'), (50, 'large'))
  UPDATE OR IGNORE records SET key = new_key, body = json_set(body, '$.id', new_key)
  FROM (
    SELECT records.rowid AS id, MIN(key), rtrim(key, 'abcdefghijklmnopqrstuvwxyz_') || size AS new_key
    FROM records JOIN sizes ON xp = COALESCE(body ->> 'rewardXp', body ->> 'amount')
    WHERE kind = 'challenge' AND key GLOB '????-??-??:*' OR kind = 'ledger' AND key GLOB 'challenge:????-??-??:*'
    GROUP BY owner, new_key) AS sized
  WHERE records.rowid = sized.id;

  -- Days keep more of the clock, and a provisional day has a list of edits, each with its own stamp.
  UPDATE local_state SET value = json_set(value,
    '$.day.ended', json_array(),
    '$.day.opened.deviceMs', value -> '$.day.opened.trustedMs',
    '$.provisional', json((
      SELECT json_group_array(json_set(json_remove(day, '$.edit'),
        '$.edits', json(IIF(day -> 'edit' IS NULL, '[]', json_array(
          json_object('change', day -> 'edit', 'atMs', (day ->> '$.stamp.trustedMs') + 1, 'stamp', day -> 'stamp')))),
        '$.sessions', json((
          SELECT json_group_array(json_set(json_remove(session.value, '$.challengeId'),
            '$.asPro', json(IIF(session.value ->> 'challengeId' IS NULL, 'false', 'true'))))
          FROM json_each(day, '$.sessions') AS session))))
      FROM (
        SELECT json_set(waiting.value, '$.stamp.assumedMs', waiting.value -> '$.stamp.deviceMs') AS day
        FROM json_each(local_state.value, '$.provisional') AS waiting)))
  ) WHERE name = 'days';
  `,
];

export const DATABASE_VERSION = MIGRATIONS.length;

export class NewerDatabase extends Error {
  constructor() {
    super(
      'Your data was saved by a newer version of the app. Update the app to open it; nothing was changed.',
    );
  }
}

export async function migrate(sql: Sql): Promise<void> {
  const version =
    (await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []))?.user_version ?? 0;
  if (version > DATABASE_VERSION) {
    throw new NewerDatabase();
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(sql, () => sql.execAsync(`${statements} PRAGMA user_version = ${index + 1};`));
  }
}
