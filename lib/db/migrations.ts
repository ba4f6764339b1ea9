import type { Sql } from './database';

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
  `,
];

export const DATABASE_VERSION = MIGRATIONS.length;

export async function migrate(sql: Sql): Promise<void> {
  const version =
    (await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []))?.user_version ?? 0;
  if (version > DATABASE_VERSION) {
    throw new Error(
      'Your data was saved by a newer version of the app. Update the app to open it; nothing was changed.',
    );
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await sql.withTransactionAsync(() => sql.execAsync(`${statements} PRAGMA user_version = ${index + 1};`));
  }
}
