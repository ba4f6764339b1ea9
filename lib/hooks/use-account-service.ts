import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { account } from '@/lib/services/account';
import { keepInSync } from '@/lib/services/sync';
import type { Scheduler } from '@/lib/services/sync/scheduler';
import { NOBODY, useSession } from '@/stores/session';

import { useTodayQuery } from './use-today';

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
    const started = keepInSync(account.sync, (sync) => useSession.setState({ sync }));
    scheduler.current = started;
    useSession.setState({ syncNow: started.now });
    return started.stop;
  }, [userId]);

  // Reps are saved several times a second, and counting makes no request.
  const counting = usePathname() === '/workout';
  useEffect(() => scheduler.current?.hold(counting), [counting, userId]);
}
