import { eraseOwner, readOwner, switchOwner } from '@/lib/db/accounts';
import type { Database, Sql } from '@/lib/db/database';
import { loadHistory, saveHistory, type Reach } from '@/lib/db/account-history';
import { localState } from '@/lib/db/local-state';
import { Account, type SessionProgress, type Handover, type ProfileEdit } from '@/lib/rules/account';
import { recordDate } from '@/lib/rules/merge';
import type { Context } from '@/lib/rules/mission';
import { addNews, NO_NEWS, withoutNews, type News } from '@/lib/rules/news';
import type { Provisional } from '@/lib/rules/provisional';
import { todayOf, type Today } from '@/lib/rules/today';
import type { Clock } from '@/lib/services/clock/clock';
import { createSerialQueue } from '@/lib/utils/serial-queue';
import type { ExerciseId } from '@/types/exercise';
import type { AccountRecord, ProgramSettings } from '@/types/records';

export interface TrainingDependencies {
  database: Database;
  clock: Pick<Clock, 'read'>;
  isProAt: (trustedMs: number) => Promise<boolean>;
  newId: () => string;
}

/** Told after each transaction. `today` is null before onboarding; `wrote` says that the outbox grew. */
export type TrainingListener = (today: Today | null, wrote: boolean) => void;

const deviceIdState = localState<string>('device');
const provisionalState = localState<Provisional>('provisional');
const newsState = localState<News>('news');
const handoverState = localState<Handover>('handover');

interface Outcome {
  today: Today | null;
  wrote: boolean;
}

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

  async function apply(
    sql: Sql,
    context: Context,
    action: (account: Account) => void,
    reach?: Reach,
  ): Promise<Outcome> {
    const owner = await readOwner(sql);
    const provisional = await provisionalState.read(sql, owner);
    const account = new Account(await loadHistory(sql, owner, reach), provisional, context);
    action(account);

    const handover = account.onboarded && (await handoverState.read(sql));
    if (handover) {
      account.inherit(handover);
      await handoverState.write(sql, null);
    }
    if (provisional ?? account.provisional) await provisionalState.write(sql, account.provisional, owner);
    const wrote = await saveHistory(sql, owner, account.history);
    if (!account.onboarded) return { today: null, wrote };

    const held = (await newsState.read(sql, owner)) ?? NO_NEWS;
    const today = todayOf(account, held);
    const written = account.history.changes.flatMap(({ record, origin }) =>
      origin === 'local' ? [record] : [],
    );
    const news = addNews(
      held,
      written,
      account.justCompleted ? { mission: today.mission, reward: today.reward } : null,
    );
    if (news !== held) await newsState.write(sql, news, owner);
    return { today: { ...today, news }, wrote };
  }

  /** The clock is read in turn too, so that time never runs backwards between two transactions. */
  function inTurn(task: (sql: Sql, context: Context) => Promise<Outcome>): Promise<Today | null> {
    return enqueue(async () => {
      const now = await clock.read();
      const isPro = await isProAt(now.trustedMs);
      const { today, wrote } = await database.transact(async (sql) =>
        task(sql, { now, isPro, deviceId: await deviceIdOf(sql) }),
      );
      for (const listener of listeners) listener(today, wrote);
      return today;
    });
  }

  const act = (action?: (account: Account) => void, reach?: Reach) =>
    inTurn((sql, context) =>
      apply(
        sql,
        context,
        (account) => {
          account.catchUp();
          action?.(account);
        },
        reach,
      ),
    );

  function mergeRemote(sql: Sql, context: Context, records: readonly AccountRecord[]): Promise<Outcome> {
    const [earliest] = records.flatMap((record) => recordDate(record) ?? []).sort();
    return apply(sql, context, (account) => account.mergeRemote(records), { reachBackTo: earliest });
  }

  return {
    /** Turns any midnights that have passed, and reads the present. */
    refresh: () => act(),
    begin: (settings: ProgramSettings) => act((account) => account.begin(settings, newId())),
    editProfile: (edit: ProfileEdit) => act((account) => account.editProfile(edit)),
    saveProgress: (progress: SessionProgress) =>
      act((account) => account.saveProgress(progress), { progressId: progress.id }),
    skip: (exerciseId: ExerciseId) => act((account) => account.skip(exerciseId)),
    spendJoker: () => act((account) => account.spendJoker()),
    joinChallenge: (challengeId: string) => act((account) => account.joinChallenge(challengeId)),
    celebrate: (rankIndex: number) => act((account) => account.celebrate(rankIndex)),
    celebrateStar: (star: number) => act((account) => account.celebrateStar(star)),
    markShown: (shown: News) =>
      inTurn(async (sql, context) => {
        const owner = await readOwner(sql);
        await newsState.write(sql, withoutNews((await newsState.read(sql, owner)) ?? NO_NEWS, shown), owner);
        return apply(sql, context, (account) => account.catchUp());
      }),

    /**
     * Merges a whole pull at once: part of one would read as days missed. Records that arrive for an
     * account no longer shown are refused.
     */
    mergeRemote: (owner: string, records: readonly AccountRecord[]) =>
      inTurn(async (sql, context) => {
        if ((await readOwner(sql)) !== owner) throw new Error('Another account is open on this phone.');
        return mergeRemote(sql, context, records);
      }),

    /** Shows an account, merged with what the server holds for it. */
    openAccount: (owner: string, records: readonly AccountRecord[]) =>
      inTurn(async (sql, context) => {
        if ((await readOwner(sql)) !== owner) {
          let handover: Handover | undefined;
          await apply(sql, context, (account) => {
            account.catchUp();
            if (account.onboarded) handover = account.handover;
          });
          if (handover) await handoverState.write(sql, handover);
          await switchOwner(sql, owner);
        }
        return mergeRemote(sql, context, records);
      }),

    /** Removes every trace of an account from this phone. */
    eraseAccount: (owner: string) =>
      inTurn(async (sql) => {
        await eraseOwner(sql, owner);
        await handoverState.write(sql, null);
        return { today: null, wrote: false };
      }),

    subscribe(listener: TrainingListener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type Training = ReturnType<typeof createTraining>;
