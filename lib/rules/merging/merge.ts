import type { AccountRecord, Bodies, IsoDate, Mission, MissionStatus, RecordKind } from '@/types/records';

type Order = readonly (number | string)[];

interface KindRule<Body> {
  key(body: Body): string;
  /** The day that the record belongs to, or null for the few that belong to the account as a whole. */
  date(body: Body): IsoDate | null;
  /** Of two copies with one key, the one with the greater list wins, compared item by item. */
  order(body: Body): Order;
}

export const isStarted = ({ status }: Mission): boolean => STATUS_ORDER[status] > 0;

const STATUS_ORDER: Record<MissionStatus, number> = {
  pending: 0,
  missed: 0,
  in_progress: 1,
  joker: 2,
  completed: 3,
};

const earlier = (time: string | null): number => (time === null ? -Infinity : -Date.parse(time));

const latestEdit = ({ editedAt, deviceId }: Pick<Bodies['edit'], 'editedAt' | 'deviceId'>): Order => [
  Date.parse(editedAt),
  deviceId,
];

const KINDS: { [K in RecordKind]: KindRule<Bodies[K]> } = {
  profile: { key: (p) => p.appliesFrom, date: (p) => p.appliesFrom, order: latestEdit },
  edit: {
    key: (e) => [e.appliesFrom, ...Object.keys(e.change)].join(':'),
    date: (e) => e.appliesFrom,
    order: latestEdit,
  },
  reminder: { key: () => 'daily', date: () => null, order: latestEdit },
  mission: {
    key: (m) => m.date,
    date: (m) => m.date,
    order: (m) => [
      m.reopened ?? 0,
      STATUS_ORDER[m.status],
      m.xpEarned,
      m.targets.reduce((sum, target) => sum + target.done, 0),
      m.id,
      m.revision,
    ],
  },
  session: { key: (s) => s.id, date: (s) => s.date, order: (s) => [s.count, s.durationSec, earlier(s.date)] },
  ledger: { key: (e) => e.id, date: (e) => e.date, order: (e) => [e.amount, earlier(e.date)] },
  joker: { key: (j) => j.usedOn, date: (j) => j.usedOn, order: () => [] },
  skip: { key: (s) => s.date, date: (s) => s.date, order: () => [] },
  challenge: {
    key: (c) => c.id,
    date: (c) => c.weekStart,
    order: (c) => [earlier(c.completedAt), earlier(c.joinedOn), -c.goal],
  },
  badge: { key: (b) => b.badgeId, date: () => null, order: (b) => [earlier(b.awardedAt)] },
  ceremony: { key: (c) => String(c.rankIndex), date: () => null, order: (c) => [c.stars ?? 0] },
};

const ruleOf = (record: AccountRecord): KindRule<AccountRecord['body']> => KINDS[record.kind];

/** Unique within an account and a kind. */
export const recordKey = (record: AccountRecord): string => ruleOf(record).key(record.body);

export const recordDate = (record: AccountRecord): IsoDate | null => ruleOf(record).date(record.body);

/** The same text for equal values, whatever order a database gave their fields. */
const canonical = (value: unknown): string =>
  JSON.stringify(value, (_, field: unknown) =>
    field !== null && typeof field === 'object' && !Array.isArray(field)
      ? Object.fromEntries(Object.entries(field).sort(([a], [b]) => (a < b ? -1 : 1)))
      : field,
  );

/**
 * Merges two copies of one record, for the phone and the server alike. The order is total, so any
 * sequence of merges ends on the same copy. Returns `held` itself unless `incoming` replaces it.
 */
export function mergeRecord<R extends AccountRecord>(held: R | undefined, incoming: R): R {
  if (!held) return incoming;
  const theirs = ruleOf(incoming).order(incoming.body);
  for (const [index, ours] of ruleOf(held).order(held.body).entries()) {
    const other = theirs[index] ?? ours;
    if (other !== ours) return other > ours ? incoming : held;
  }
  return canonical(incoming.body) > canonical(held.body) ? incoming : held;
}
