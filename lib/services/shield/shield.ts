import { createStore } from 'zustand/vanilla';

import { Refusal, UNCONFIRMED } from '@/lib/rules/member';
import type { Training } from '@/lib/services/training/training';
import { createSerialQueue } from '@/lib/utils/serial-queue';

import { AUTHORIZATION, type ScreenTime } from './library';
import { block, IDLE, reconcile, type OpenUntil, type ShieldStatus } from './reconcile';
import { registeredRelock } from './relock';
import { excessOf, readSelection, writeSelection, type Selection } from './selection';

export interface ShieldDependencies {
  screenTime: ScreenTime;
  training: Pick<Training, 'readLock' | 'subscribe'>;
  canNotify: () => Promise<boolean>;
}

interface ShieldState {
  /** Null until the first reconcile. */
  status: ShieldStatus | null;
  /** Whether the day lets a saved list change. */
  editable: boolean;
}

const LOCKED = "Your apps are locked, so the list cannot change. Finish today's mission first.";

const RETRY_MS = 5000;
/** The deadline is read anew from two clocks each time, so a smaller change of it means nothing. */
const DRIFT_MS = 5000;

const differ = (a: OpenUntil, b: OpenUntil): boolean =>
  a === null || b === null ? a !== b : Math.abs(a - b) > DRIFT_MS;

/** The system shield. Changes to it run one at a time, and each ends in `reconcile`. */
export function createShield({ screenTime, training, canNotify }: ShieldDependencies) {
  const available = screenTime.isAvailable();
  const store = createStore<ShieldState>(() => ({
    status: available ? null : { ...IDLE, permission: 'unavailable' },
    editable: false,
  }));
  const enqueue = createSerialQueue();
  let waiting: Promise<void> | null = null;
  let lastOpenUntil: OpenUntil = null;
  let couldNotReadLock = false;

  async function readOpenUntil(): Promise<OpenUntil> {
    try {
      return (await training.readLock()).openUntilDeviceMs;
    } catch {
      couldNotReadLock = true;
      return null;
    }
  }

  async function reconcileNow(): Promise<void> {
    couldNotReadLock = false;
    const status = await reconcile(screenTime, readOpenUntil, canNotify).catch((): ShieldStatus => ({
      ...(store.getState().status ?? { ...IDLE, permission: 'granted' }),
      blocking: false,
      failure: 'block',
    }));
    store.setState({ status });
  }

  function changeAndReconcile(change?: () => void | Promise<void>): Promise<void> {
    if (!available) return Promise.resolve();
    return enqueue(async () => {
      try {
        await change?.();
      } finally {
        await reconcileNow();
      }
    });
  }

  /** Calls made before a queued reconcile has started share that one. */
  const reconcileSoon = (): Promise<void> => (waiting ??= changeAndReconcile(() => void (waiting = null)));

  function forget(): void {
    screenTime.stopMonitoring();
    screenTime.resetBlocks();
    screenTime.userDefaultsClear();
  }

  return {
    store,

    reconcile: reconcileSoon,

    /** Whether there is a list of apps that iOS would block. */
    hasApps: (): boolean => available && readSelection(screenTime)?.voided === false,

    /** Follows the day and the system until the returned function is called. */
    watch(): () => void {
      if (!available) return () => undefined;
      let retry: ReturnType<typeof setTimeout> | undefined;
      const stopRetrying = store.subscribe(({ status }, before) => {
        if (status === before.status) return;
        clearTimeout(retry);
        if (couldNotReadLock || status?.failure) retry = setTimeout(() => void reconcileSoon(), RETRY_MS);
      });
      const subscriptions = [
        screenTime.onAuthorizationStatusChange(() => void reconcileSoon()),
        screenTime.onDeviceActivityMonitorEvent(() => void reconcileSoon()),
      ];
      // A workout commits several times a second, and none of those concerns the shield but the last.
      const unsubscribe = training.subscribe((_today, _wrote, { openUntilDeviceMs, editable }) => {
        store.setState({ editable });
        if (!differ(openUntilDeviceMs, lastOpenUntil)) return;
        lastOpenUntil = openUntilDeviceMs;
        void reconcileSoon();
      });
      void reconcileSoon();
      return () => {
        stopRetrying();
        clearTimeout(retry);
        unsubscribe();
        for (const subscription of subscriptions) subscription.remove();
      };
    },

    /** Shows the system's prompt, unless already approved. Rejects if the member or iOS refuses. */
    requestPermission: async (): Promise<void> => {
      const wasApproved = screenTime.getAuthorizationStatus() === AUTHORIZATION.approved;
      try {
        await screenTime.requestAuthorization('individual');
      } catch (cause) {
        await reconcileSoon();
        throw new Refusal('Screen Time access was not given.', { cause });
      }
      await changeAndReconcile(async () => {
        await screenTime.pollAuthorizationStatus();
        const stored = readSelection(screenTime);
        if (stored && !wasApproved) writeSelection(screenTime, { ...stored, voided: true });
      });
    },

    /** Replaces the selection; null empties it. The lock is checked now, not when the picker opened. */
    select: (selection: Selection | null): Promise<void> =>
      changeAndReconcile(async () => {
        const excess = selection && excessOf(selection);
        if (excess) throw new Refusal(excess);
        const { editable, openUntilMs } = await training.readLock();
        const locked = openUntilMs === null;
        const stored = readSelection(screenTime);
        // The second of two taps on Save asks for what the first has saved.
        if (stored?.voided === false && stored.token === selection?.token) return;
        if (!editable && stored && !(stored.voided && selection)) {
          throw new Refusal(locked ? LOCKED : UNCONFIRMED);
        }
        if (!selection) return forget();
        writeSelection(screenTime, {
          ...selection,
          scheduled: registeredRelock(screenTime).any,
          voided: false,
        });
        // Blocking only adds, and void tokens left in the list would count toward Apple's limit.
        screenTime.resetBlocks();
        if (locked) block(screenTime);
      }),

    /** Lifts the shield and forgets the selection and the schedules. For a deleted account. */
    erase: (): Promise<void> => changeAndReconcile(forget),
  };
}

export type Shield = ReturnType<typeof createShield>;
