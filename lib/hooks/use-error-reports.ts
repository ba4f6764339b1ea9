import { useEffect } from 'react';

import { Refusal } from '@/lib/rules/member';
import { StoreFailure } from '@/lib/services/billing/billing';
import { reportError, setCrashUser } from '@/lib/services/crash';
import { useAuth } from '@/stores/auth';
import { ApiError } from '@/types/api';

import { queryClient } from './queries';

/** These are part of normal use, and no fault of the app. */
const EXPECTED = [Refusal, StoreFailure, ApiError];

function reportUnexpected(error: unknown): void {
  if (!EXPECTED.some((kind) => error instanceof kind)) reportError(error);
}

/** Reports failed reads and saves, which screens catch and show, and so no global handler sees. */
export function useErrorReports(): void {
  const userId = useAuth((state) => state.userId);
  useEffect(() => setCrashUser(userId), [userId]);

  useEffect(() => {
    const stops = [queryClient.getQueryCache(), queryClient.getMutationCache()].map((cache) =>
      cache.subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'error') reportUnexpected(event.action.error);
      }),
    );
    return () => stops.forEach((stop) => stop());
  }, []);
}
