import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { auth } from '@/lib/services/auth';
import { subscription } from '@/lib/services/billing';
import { watchPro } from '@/lib/services/billing/pro-watch';
import { clock } from '@/lib/services/clock';
import { watchDay } from '@/lib/services/clock/day-watch';
import { reportError } from '@/lib/services/crash';
import { shield } from '@/lib/services/shield';
import { keepInSync } from '@/lib/services/sync';
import type { SyncState } from '@/lib/services/sync/scheduler';
import { training } from '@/lib/services/training';
import { NOBODY, useAuth } from '@/stores/auth';
import { ApiError } from '@/types/api';

import { useProChecks } from './use-billing';
import { useErrorReports } from './use-error-reports';
import { useReminderSchedule } from './use-reminder';
import { mirrorTraining, useTodayQuery } from './use-today';

/** Starts everything that runs for as long as the app does. */
export function useStartup(): void {
  useEffect(() => startServices(), []);
  useRestoredSignIn();
  useSync();
  useErrorReports();
  useProChecks();
  useReminderSchedule();
}

/** Returns the way to stop them. */
function startServices(): () => void {
  const stopMirroring = mirrorTraining();
  const dayWatch = watchDay(training, clock);

  function onAppStateChange(state: AppStateStatus) {
    // By itself, the query client notices a return to the foreground only in a browser.
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      dayWatch.refresh();
      void shield.reconcile();
    }
    if (state !== 'inactive') useAuth.getState().scheduler?.now();
  }

  const listener = AppState.addEventListener('change', onAppStateChange);
  const stops = [
    stopMirroring,
    dayWatch.stop,
    shield.watch(),
    watchPro(subscription, clock, training),
    auth.subscribe((state) => useAuth.setState({ ...NOBODY, ...state })),
    () => listener.remove(),
  ];
  return () => stops.forEach((stop) => stop());
}

function useRestoredSignIn(): void {
  const isDatabaseOpen = useTodayQuery().data !== undefined;
  useEffect(() => {
    if (isDatabaseOpen) auth.restore().catch(() => useAuth.setState({ status: 'signed_out' }));
  }, [isDatabaseOpen]);
}

/** A sync is also what asks for the time, so that nothing is settled ahead of a pull. */
function useSync(): void {
  const userId = useAuth((state) => state.userId);
  const isKnown = useAuth((state) => state.status !== 'loading');
  useEffect(() => {
    if (!isKnown) return;
    const scheduler = keepInSync(auth.sync, showSync);
    useAuth.setState({ scheduler });
    return scheduler.stop;
  }, [isKnown, userId]);

  // Reps are saved several times a second, and counting makes no request.
  const isCounting = usePathname() === '/workout';
  useEffect(() => useAuth.getState().scheduler?.hold(isCounting), [isCounting, isKnown, userId]);
}

function showSync(sync: SyncState): void {
  useAuth.setState({ sync });
  if (sync.phase === 'failed' && !(sync.error instanceof ApiError)) reportError(sync.error);
}
