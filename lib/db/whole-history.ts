import type { AccountRecord } from '@/types/records';

import { daysState, type RecordRow } from './account-history';
import { addressState, readOwner } from './accounts';
import type { Sql } from './database';

/** All that the phone holds of the account that it shows, or only its records of one kind. */
export async function readWholeHistory(sql: Sql, only?: AccountRecord['kind']) {
  const owner = await readOwner(sql);
  const rows = await sql.getAllAsync<RecordRow>(
    `SELECT kind, body FROM records WHERE owner = ? ${only ? 'AND kind = ?' : ''} ORDER BY kind, date`,
    only ? [owner, only] : [owner],
  );
  const days = (await daysState.read(sql, owner))?.provisional ?? [];
  return {
    email: await addressState.read(sql, owner),
    rows,
    /** Work that waits for the server's time, and is no record yet. */
    unconfirmed: days.map(({ mission, sessions }) => ({ mission, sessions })),
  };
}
