import { loadHistory, saveHistory } from '@/lib/db/account-history';
import { eraseOwner, readOwner, writeOwner } from '@/lib/db/accounts';
import type { Database, Sql } from '@/lib/db/database';
import { localState } from '@/lib/db/local-state';
import { Account, Refusal, type LocalDays, type SessionProgress } from '@/lib/rules/account';
import { isStillOpen, lockOf, type Lock } from '@/lib/rules/lock';
import { recordDate } from '@/lib/rules/merge';
import type { Context } from '@/lib/rules/mission';
import { addNews, NO_NEWS, withoutNews, type News } from '@/lib/rules/news';
import type { ProfileEdit } from '@/lib/rules/profile';
import { todayOf, type Today } from '@/lib/rules/today';
import { localDate } from '@/lib/rules/zones';
import type { Clock } from '@/lib/services/clock/clock';
import { createSerialQueue } from '@/lib/utils/serial-queue';
import type { ExerciseId } from '@/types/exercise';
import type { AccountRecord, IsoDate, ProgramSettings } from '@/types/records';

export interface TrainingDependencies {
  database: Database;
  clock: Pick<Clock, 'read'>;
  isProAt: (trustedMs: number) => Promise<boolean>;
  newId: () => string;
}

/** Told after each transaction. `today` is null before onboarding; `wrote` says that the outbox grew. */
export type TrainingListener = (today: Today | null, wrote: boolean, lock: Lock) => void;

const deviceIdState = localState<string>('device');
const daysState = localState<LocalDays>('days');
const newsState = localState<News>('news');
/** The end of a day that an account earned on this phone before another signed in. */
const leftOpenState = localState<number>('left-open-until');

interface Outcome {
  today: Today | null;
  wrote: boolean;
  lock: Lock;
}

interface Options {
  /** Dates that the action reads or changes, beyond the present. */
  dates?: IsoDate[];
  progressId?: string;
  /** Works the present out without saving it. */
  readOnly?: boolean;
}

function newsAfter(account: Account, held: News, today: Today): News {
  const written = account.history.changes.flatMap(({ record, origin }) =>
    origin === 'local' ? [record] : [],
  );
  return addNews(
    held,
    written,
    account.justCompleted ? { mission: today.mission, reward: today.reward } : null,
  );
}

/** Loads the account that the phone shows, lets `action` change it, and saves it. */
async function apply(
  sql: Sql,
  context: Context,
  action: (account: Account) => void,
  { dates = [], progressId, readOnly }: Options = {},
): Promise<Outcome> {
  const { now } = context;
  const owner = await readOwner(sql);
  const local = (await daysState.read(sql, owner)) ?? { day: null, provisional: [] };
  const localBefore = JSON.stringify(local);
  const dayDates = local.day ? [local.day.mission.date, ...local.day.heldSkips] : [];
  const from = [...dates, ...dayDates].reduce(
    (a, b) => (a < b ? a : b),
    localDate(now.trustedMs, now.timeZone),
  );
  const account = new Account(await loadHistory(sql, owner, from, progressId), local, context);
  action(account);

  const leftOpenUntilMs = await leftOpenState.read(sql);
  const isLeftOpen = leftOpenUntilMs !== null && isStillOpen(leftOpenUntilMs, now);
  const lock = lockOf(account.onboarded ? account.mission : null, isLeftOpen ? leftOpenUntilMs : null, now);
  const heldNews = (await newsState.read(sql, owner)) ?? NO_NEWS;
  const today = account.onboarded ? todayOf(account, lock, heldNews) : null;
  if (readOnly) return { today, wrote: false, lock };

  if (today) today.news = newsAfter(account, heldNews, today);
  if (today && today.news !== heldNews) await newsState.write(sql, today.news, owner);
  if (leftOpenUntilMs !== null && !isLeftOpen) await leftOpenState.write(sql, null);
  if (JSON.stringify(local) !== localBefore) await daysState.write(sql, local, owner);
  return { today, wrote: await saveHistory(sql, owner, account.history), lock };
}

const catchUp = (account: Account) => account.catchUp();

const applyPull = (sql: Sql, context: Context, records: readonly AccountRecord[]): Promise<Outcome> =>
  apply(sql, context, (account) => account.mergeRemote(records), {
    dates: records.flatMap((record) => recordDate(record) ?? []),
  });

/**
 * The one way in which the account's data changes. Each call is one transaction that catches up with
 * the clock, applies the rules and saves; listeners, the shield among them, hear of it only afterwards.
 */
export function createTraining({ database, clock, isProAt, newId }: TrainingDependencies) {
  const listeners = new Set<TrainingListener>();
  const enqueue = createSerialQueue();

  async function deviceIdOf(sql: Sql): Promise<string> {
    const known = await deviceIdState.read(sql);
    if (known) return known;
    const id = newId();
    await deviceIdState.write(sql, id);
    return id;
  }

  /** The clock is read in the queue too, so that time never runs backwards between two transactions. */
  function transact(task: (sql: Sql, context: Context) => Promise<Outcome>): Promise<Outcome> {
    return enqueue(async () => {
      const now = await clock.read();
      const isPro = await isProAt(now.trustedMs);
      const outcome = await database.transact(async (sql) =>
        task(sql, { now, isPro, deviceId: await deviceIdOf(sql) }),
      );
      for (const listener of listeners) listener(outcome.today, outcome.wrote, outcome.lock);
      return outcome;
    });
  }

  const change = async (task: Parameters<typeof transact>[0]) => (await transact(task)).today;

  const act = (action: (account: Account) => void, options?: Options) =>
    change((sql, context) =>
      apply(
        sql,
        context,
        (account) => {
          account.catchUp();
          action(account);
        },
        options,
      ),
    );

  /** The present follows from the history and the time, so it can be read when nothing can be saved. */
  const readPresent = () =>
    transact((sql, context) => apply(sql, context, catchUp)).catch(() =>
      transact((sql, context) => apply(sql, context, catchUp, { readOnly: true })),
    );

  return {
    /** Turns any midnights that have passed, and reads the present. */
    refresh: async () => (await readPresent()).today,
    readLock: async () => (await readPresent()).lock,
    begin: (settings: ProgramSettings) => act((account) => account.begin(settings, newId())),
    editProfile: (edit: ProfileEdit) => act((account) => account.editProfile(edit)),
    saveProgress: (progress: SessionProgress) =>
      act((account) => account.saveProgress(progress), { progressId: progress.id }),
    skip: (exerciseId: ExerciseId) => act((account) => account.skip(exerciseId)),
    spendJoker: () => act((account) => account.spendJoker()),
    joinChallenge: (challengeId: string) => act((account) => account.joinChallenge(challengeId)),
    celebrate: (rankIndex: number) => act((account) => account.celebrate(rankIndex)),
    celebrateStar: (star: number) => act((account) => account.celebrateStar(star)),
    restorePro: () => act((account) => account.restorePro()),

    markShown: (shown: News) =>
      change(async (sql, context) => {
        const owner = await readOwner(sql);
        await newsState.write(sql, withoutNews((await newsState.read(sql, owner)) ?? NO_NEWS, shown), owner);
        return apply(sql, context, catchUp);
      }),

    /**
     * Merges a whole pull at once: part of one would read as days missed. Records that arrive for an
     * account no longer shown are refused.
     */
    mergeRemote: (owner: string, records: readonly AccountRecord[]) =>
      change(async (sql, context) => {
        if ((await readOwner(sql)) !== owner) throw new Error('Another account is open on this phone.');
        return applyPull(sql, context, records);
      }),

    /**
     * Shows an account, merged with what the server holds for it. On a phone that has apps to block,
     * another account can take over only on an earned day, and they stay open until that ends.
     */
    openAccount: (owner: string, records: readonly AccountRecord[], { hasApps = false } = {}) =>
      change(async (sql, context) => {
        if ((await readOwner(sql)) !== owner) {
          const { lock } = await apply(sql, context, catchUp);
          if (hasApps && !lock.editable) {
            throw new Refusal(
              "Only the account that locked this phone's apps can sign in until today's mission is done.",
            );
          }
          await leftOpenState.write(sql, hasApps ? lock.openUntilMs : null);
          await writeOwner(sql, owner);
        }
        return applyPull(sql, context, records);
      }),

    /** Removes every trace of an account from this phone. */
    async eraseAccount(owner: string): Promise<void> {
      await change(async (sql, context) => {
        if ((await readOwner(sql)) === owner) await leftOpenState.write(sql, null);
        await eraseOwner(sql, owner);
        return apply(sql, context, catchUp);
      });
      await database.scrub();
    },

    subscribe(listener: TrainingListener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type Training = ReturnType<typeof createTraining>;
