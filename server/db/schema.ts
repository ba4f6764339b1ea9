import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import type { AccountRecord } from '@/types/records';

const counter = (name: string) => bigint(name, { mode: 'number' }).notNull();
const expiresAt = () => timestamp('expires_at', { withTimezone: true }).notNull();
const userReference = () => uuid('user_id').references(() => users.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** The sequence number of the account's newest write. */
  sequence: counter('sequence').default(0),
  recordCount: integer('record_count').notNull().default(0),
  /** Of the account's newest write. */
  receipt: uuid(),
});

export const records = pgTable(
  'records',
  {
    userId: userReference().notNull(),
    /** `KIND/KEY`. */
    key: text().notNull(),
    sequence: counter('sequence'),
    record: jsonb().$type<AccountRecord>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index('records_by_sequence').on(table.userId, table.sequence),
  ],
);

/** One for each write to an account. Phones hold the newest that they know, and so notice a restore. */
export const receipts = pgTable(
  'receipts',
  {
    userId: userReference().notNull(),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const deletedAccounts = pgTable('deleted_accounts', {
  idDigest: text('id_digest').primaryKey(),
});

export const signIns = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference().notNull(),
    /** Of the newest tokens that the phone is known to have received. */
    generation: integer().notNull().default(0),
    expiresAt: expiresAt(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: text().primaryKey(),
    userId: userReference().notNull(),
    publicKey: text('public_key').notNull(),
    counter: counter('counter'),
  },
  (table) => [index('passkeys_by_user').on(table.userId)],
);

/** Passkey challenges not yet answered. One for signing in has no user. */
export const challenges = pgTable('challenges', {
  digest: text().primaryKey(),
  userId: userReference(),
  expiresAt: expiresAt(),
});

export const codes = pgTable('codes', {
  addressDigest: text('address_digest').primaryKey(),
  codeDigest: text('code_digest').notNull(),
  tries: integer().notNull(),
  expiresAt: expiresAt(),
});

export const rateLimits = pgTable(
  'rate_limits',
  {
    subjectDigest: text('subject_digest').notNull(),
    rule: text().notNull(),
    count: integer().notNull(),
    expiresAt: expiresAt(),
  },
  (table) => [primaryKey({ columns: [table.subjectDigest, table.rule] })],
);

/** What the server makes for itself when a setting is absent. */
export const generated = pgTable('generated', {
  name: text().primaryKey(),
  value: text().notNull(),
});
