import { create } from 'zustand';

import type { Scheduler, SyncState } from '@/lib/services/sync/scheduler';

interface SessionState {
  status: 'loading' | 'signed_out' | 'signed_in';
  userId: string | null;
  email: string | null;
  /** Why the member is signed out, unless they asked to be. */
  reason?: 'expired' | 'deleted';
  sync: SyncState;
  /** Runs while someone is signed in. */
  scheduler?: Scheduler;
}

export const NOBODY = { userId: null, email: null, reason: undefined, sync: { phase: 'waiting' } } as const;

export const useSession = create<SessionState>(() => ({ status: 'loading', ...NOBODY }));
