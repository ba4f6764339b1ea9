import { millisecondsInWeek } from 'date-fns/constants';

import type { Clock } from '@/lib/services/clock/clock';

import { StoreFailure, type Billing, type Flags, type ProStatus } from './billing';

const TRUST_MS = millisecondsInWeek;
const TIMEOUT_MS = 8000;
const TRUSTED_UNTIL_KEY = 'billing.trusted-until-ms';

const UNREACHABLE = "The store can't be reached. Check your connection and try again.";
const NOT_BOUGHT = "The purchase didn't go through. Try again in a moment.";

interface Dependencies {
  billing: Billing;
  flags: Flags;
  clock: Pick<Clock, 'read'>;
}

const failWith =
  (message: string) =>
  (cause: unknown): never => {
    throw new StoreFailure(message, { cause });
  };

/** Not for buying or restoring, where the store waits for the member. */
function inTime<T>(answer: Promise<T>): Promise<T> {
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store did not answer in time.')), TIMEOUT_MS);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  }).catch(failWith(UNREACHABLE));
}

/** Remembers what a store last said, so that Pro works offline and nothing else waits for the store. */
export function createSubscription({ billing, flags, clock }: Dependencies) {
  let trustedUntilMs: number | undefined;
  let answers = 0;

  /** `checkedAt` can only shorten the trust: a store that reads the device's clock could lie in the future. */
  async function remember({ isPro, checkedAt }: Pick<ProStatus, 'isPro'> & Partial<ProStatus>) {
    answers++;
    const { trustedMs } = await clock.read();
    const checkedMs = checkedAt ? Math.min(Date.parse(checkedAt), trustedMs) : trustedMs;
    trustedUntilMs = isPro ? checkedMs + TRUST_MS : 0;
    await flags.setItem(TRUSTED_UNTIL_KEY, String(trustedUntilMs));
  }

  return {
    /** Whether Pro is trusted at a moment of trusted time. Never waits for the store. */
    isProAt: async (trustedMs: number): Promise<boolean> => {
      if (trustedUntilMs === undefined) {
        // Every save asks this first, so unreadable flags must not stop a mission.
        const stored = await flags.getItem(TRUSTED_UNTIL_KEY).catch(() => null);
        trustedUntilMs ??= Number(stored);
      }
      return trustedMs < trustedUntilMs;
    },

    getOffer: () => inTime(billing.getOffer()),

    /** Asks the store again. If that fails, the last answer stays in use. */
    check: async (): Promise<void> => {
      const answersBefore = answers;
      const status = await inTime(billing.status());
      // A slow answer must not undo a purchase made while it was on its way.
      if (answers === answersBefore) await remember(status);
    },

    buy: async () => {
      const outcome = await billing.buy().catch(failWith(NOT_BOUGHT));
      if (outcome === 'purchased') await remember({ isPro: true });
      return outcome;
    },

    /** Resolves to whether the store knows of a purchase. */
    restore: async (): Promise<boolean> => {
      const status = await billing.restore().catch(failWith(UNREACHABLE));
      await remember(status);
      return status.isPro;
    },
  };
}
