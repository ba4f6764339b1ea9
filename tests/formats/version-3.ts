/** What the migrations to version 3 must make of the records in an earlier sample, on the phone and the server alike. */
export function asVersion3(records) {
  return records.flatMap(({ kind, body: { challengeId, ...body } }) => {
    if (kind === 'mission' && ['pending', 'missed'].includes(body.status) && !body.reopened) return [];
    if (kind === 'session') body.asPro = challengeId !== null;
    if (kind === 'challenge') Object.assign(body, { id: '2027-01-04:small', joinedOn: '2027-01-04' });
    if (body.cause === 'challenge') {
      Object.assign(body, { id: 'challenge:2027-01-04:small', parts: [{ source: 'wall_sit', xp: 20 }] });
    }
    return { kind, body };
  });
}

/** Earlier servers stored such timestamps. */
export const withEndlessDecimals = (dump: string): string =>
  dump.replace(/^INSERT INTO \S*records.*/gm, (row) => row.replaceAll('.000Z', `.000${'7'.repeat(500)}Z`));
