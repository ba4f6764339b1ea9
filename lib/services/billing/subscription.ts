import { millisecondsInWeek } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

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
  const timesRegained = createStore(() => 0);
  let trustedUntilMs: number | undefined;
  let questions = 0;
  let lastAnswered = 0;

  async function readTrustedUntilMs(): Promise<number> {
    if (trustedUntilMs !== undefined) return trustedUntilMs;
    // Every save asks this first, so unreadable flags must not stop a mission.
    const stored = await flags.getItem(TRUSTED_UNTIL_KEY).catch(() => null);
    return (trustedUntilMs ??= Number(stored));
  }

  /**
   * Resolves to whether Pro was not trusted before, and is now. `checkedAt` can only shorten the trust:
   * a store that reads the device's clock could lie in the future.
   */
  async function remember(
    { isPro, checkedAt }: Pick<ProStatus, 'isPro'> & Partial<ProStatus>,
    question = ++questions,
  ) {
    const beforeMs = await readTrustedUntilMs();
    const { trustedMs } = await clock.read();
    // A slow answer must not undo a later one, or a purchase made while it was on its way.
    if (question < lastAnswered) return false;
    lastAnswered = question;
    const checkedMs = checkedAt ? Math.min(Date.parse(checkedAt), trustedMs) : trustedMs;
    const untilMs = (trustedUntilMs = isPro ? checkedMs + TRUST_MS : 0);
    await flags.setItem(TRUSTED_UNTIL_KEY, String(untilMs));
    return beforeMs <= trustedMs && trustedMs < untilMs;
  }

  async function rememberStatus(status: ProStatus, question: number): Promise<void> {
    if (await remember(status, question)) timesRegained.setState((times) => times + 1);
  }

  /** Asks the store again. If that fails, the last answer stays in use. */
  async function check(): Promise<void> {
    const question = ++questions;
    await rememberStatus(await inTime(billing.status()), question);
  }

  return {
    /** Whether Pro is trusted at a moment of trusted time. Never waits for the store. */
    isProAt: async (trustedMs: number): Promise<boolean> => trustedMs < (await readTrustedUntilMs()),

    getOffer: () => inTime(billing.getOffer()),

    check,

    /** Asks again if the store's last answer was Pro, and has grown too old to trust. */
    checkIfExpired: async (): Promise<void> => {
      const untilMs = await readTrustedUntilMs();
      if (untilMs > 0 && untilMs <= (await clock.read()).trustedMs) await check();
    },

    buy: async () => {
      const outcome = await billing.buy().catch(failWith(NOT_BOUGHT));
      if (outcome === 'purchased') await remember({ isPro: true });
      return outcome;
    },

    /** Resolves to whether the store knows of a purchase. */
    restore: async (): Promise<boolean> => {
      const question = ++questions;
      const status = await billing.restore().catch(failWith(UNREACHABLE));
      // Finding a purchase is like making one: no check that began meanwhile could know of it.
      await rememberStatus(status, status.isPro ? ++questions : question);
      return status.isPro;
    },

    /** Calls back when the store confirms a subscription that was not trusted. A purchase is not that. */
    onRegained: (listener: () => void): (() => void) => timesRegained.subscribe(listener),
  };
}

export type Subscription = ReturnType<typeof createSubscription>;
