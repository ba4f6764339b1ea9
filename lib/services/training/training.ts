import { createStore } from 'zustand/vanilla';

import { eraseOwner, readOwner, writeOwner } from '@/lib/db/accounts';
import type { Database, Sql } from '@/lib/db/database';
import { NO_NEWS, withoutNews, type News } from '@/lib/rules/ladder/news';
import type { Member, FirstSettings, SessionProgress } from '@/lib/rules/member';
import { recordDate } from '@/lib/rules/merging/merge';
import type { Lock } from '@/lib/rules/missions/lock';
import type { ProfileEdit } from '@/lib/rules/program/profile';
import { localDate } from '@/lib/rules/time/zones';
import type { Today } from '@/lib/rules/today';
import type { Clock } from '@/lib/services/clock/clock';
import { createSerialQueue } from '@/lib/utils/serial-queue';
import type { ExerciseId } from '@/types/exercise';
import type { AccountRecord } from '@/types/records';

import { apply, leftOpenState, newsState, type Outcome, type Surroundings } from './apply';

export interface TrainingDependencies {
  database: Database;
  clock: Pick<Clock, 'read'>;
  isProAt: (trustedMs: number) => Promise<boolean>;
  newId: () => string;
}

/** Told after each transaction. `today` is null before onboarding; `wrote` says that the outbox grew. */
export type TrainingListener = (today: Today | null, wrote: boolean, lock: Lock) => void;

const catchUp = (member: Member) => member.catchUp();

const applyPull = (sql: Sql, context: Surroundings, records: readonly AccountRecord[]): Promise<Outcome> =>
  apply(sql, context, (member) => member.mergeRemote(records), {
    dates: records.flatMap((record) => recordDate(record) ?? []),
  });

/**
 * The one way in which the account's data changes. Each call is one transaction that catches up with
 * the clock, applies the rules and saves; listeners, the shield among them, hear of it only afterwards.
 */
export function createTraining({ database, clock, isProAt, newId }: TrainingDependencies) {
  const latest = createStore<Outcome | null>(() => null);
  const enqueue = createSerialQueue();

  /** The clock is read in the queue too, so that time never runs backwards between two transactions. */
  function transact(task: (sql: Sql, context: Surroundings) => Promise<Outcome>): Promise<Outcome> {
    return enqueue(async () => {
      const now = await clock.read();
      const isPro = await isProAt(now.trustedMs);
      const outcome = await database.transact((sql) => task(sql, { now, isPro, newId }));
      latest.setState(outcome, true);
      return outcome;
    });
  }

  const change = async (task: Parameters<typeof transact>[0]) => (await transact(task)).today;

  const act = (action: (member: Member) => void) =>
    change((sql, context) =>
      apply(sql, context, (member) => {
        member.catchUp();
        action(member);
      }),
    );

  /** The wait in the queue adds to the work's age. */
  async function saveProgress(progress: SessionProgress): Promise<Today | null> {
    const asked = await clock.read();
    return change((sql, context) => {
      const { uptimeMs, trustedMs, timeZone } = context.now;
      const ageMs = (progress.ageMs ?? 0) + uptimeMs - asked.uptimeMs;
      const save = (member: Member) => {
        member.catchUp(ageMs);
        member.saveProgress({ ...progress, ageMs });
      };
      return apply(sql, context, save, {
        progressId: progress.id,
        dates: [localDate(trustedMs - ageMs, timeZone)],
      });
    });
  }

  /** The present follows from the history and the time, so it can be read when nothing can be saved. */
  const readPresent = () =>
    transact((sql, context) => apply(sql, context, catchUp)).catch(() =>
      transact((sql, context) => apply(sql, context, catchUp, { readOnly: true })),
    );

  return {
    /** Turns any midnights that have passed, and reads the present. */
    refresh: async () => (await readPresent()).today,
    readLock: async () => (await readPresent()).lock,
    begin: (settings: FirstSettings) => act((member) => member.begin(settings, newId())),
    editProfile: (edit: ProfileEdit) => act((member) => member.editProfile(edit)),
    saveProgress,
    skip: (exerciseId: ExerciseId) => act((member) => member.skip(exerciseId)),
    spendJoker: () => act((member) => member.spendJoker()),
    joinChallenge: (challengeId: string) => act((member) => member.joinChallenge(challengeId)),
    celebrate: (rankIndex: number) => act((member) => member.celebrate(rankIndex)),
    celebrateStar: (star: number) => act((member) => member.celebrateStar(star)),
    restorePro: () => act((member) => member.restorePro()),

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
     * Shows an account, merged with what the server holds for it. Apps that the account before it had
     * earned stay open until that day ends.
     */
    openAccount: (owner: string, records: readonly AccountRecord[], { hasApps = false } = {}) =>
      change(async (sql, context) => {
        if ((await readOwner(sql)) !== owner) {
          const { lock } = await apply(sql, context, catchUp);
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

    subscribe: (listener: TrainingListener): (() => void) =>
      latest.subscribe((outcome) => outcome && listener(outcome.today, outcome.wrote, outcome.lock)),
  };
}

export type Training = ReturnType<typeof createTraining>;
