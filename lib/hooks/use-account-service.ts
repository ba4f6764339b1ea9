import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { account } from '@/lib/services/account';
import { reportError } from '@/lib/services/crash';
import { keepInSync } from '@/lib/services/sync';
import type { Scheduler, SyncState } from '@/lib/services/sync/scheduler';
import { NOBODY, useSession } from '@/stores/session';
import { ApiError } from '@/types/api';

import { useTodayQuery } from './use-today';

function showSync(sync: SyncState): void {
  useSession.setState({ sync });
  if (sync.phase !== 'failed') return;
  // A record that the server finds invalid is the app's own fault, and holds up the queue.
  if (!(sync.error instanceof ApiError) || sync.error.code === 'invalid') reportError(sync.error);
}

/** Restores the last sign-in, and syncs for as long as someone is signed in. */
export function useAccountService(): void {
  useEffect(() => account.subscribe((state) => useSession.setState({ ...NOBODY, ...state })), []);

  const databaseOpen = useTodayQuery().data !== undefined;
  useEffect(() => {
    if (databaseOpen) account.restore().catch(() => useSession.setState({ status: 'signed_out' }));
  }, [databaseOpen]);

  const userId = useSession((session) => session.userId);
  const scheduler = useRef<Scheduler>(null);
  useEffect(() => {
    if (userId === null) return;
    const started = keepInSync(account.sync, showSync);
    scheduler.current = started;
    useSession.setState({ syncNow: started.now });
    return started.stop;
  }, [userId]);

  // Reps are saved several times a second, and counting makes no request.
  const counting = usePathname() === '/workout';
  useEffect(() => scheduler.current?.hold(counting), [counting, userId]);
}
