import { create } from 'zustand';

import type { Scheduler, SyncState } from '@/lib/services/sync/scheduler';

interface AuthStore {
  status: 'loading' | 'signed_out' | 'signed_in';
  userId: string | null;
  email: string | null;
  /** Why the member is signed out, unless they asked to be. */
  reason?: 'expired' | 'deleted';
  /** The address whose sign-in waits for the member to keep or erase its old history. */
  oldHistoryOf?: string;
  sync: SyncState;
  /** Runs once it is known who is signed in. */
  scheduler?: Scheduler;
}

export const NOBODY = {
  userId: null,
  email: null,
  reason: undefined,
  oldHistoryOf: undefined,
  sync: { phase: 'waiting' },
} as const;

export const useAuth = create<AuthStore>(() => ({ status: 'loading', ...NOBODY }));
