import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { database } from '@/lib/db';
import { StorageFull } from '@/lib/db/database';
import { NewerDatabase } from '@/lib/db/migrations';
import { auth } from '@/lib/services/auth';

import { queryClient, queryKeys } from './queries';
import { useTodayQuery } from './use-today';

/** A browser lets one tab at a time hold the database's files. */
const HELD_BY_ANOTHER_TAB = /NoModificationAllowedError|Access Handle|Invalid VFS state/i;

/** `explained`: the data is whole, and the error's message says what to do. */
export function causeOfOpenFailure(error: Error): 'another_tab' | 'explained' | 'damaged' {
  if (HELD_BY_ANOTHER_TAB.test(error.message)) return 'another_tab';
  return error instanceof StorageFull || error instanceof NewerDatabase ? 'explained' : 'damaged';
}

/** Why the app cannot go on: its data did not open, or damage has been met since. */
export function useOpenFailure(): Error | null {
  const { data, error } = useTodayQuery();
  return useStore(database.damage, (damage) => damage.error) ?? (data === undefined ? error : null);
}

export function openAgain(): void {
  database.damage.setState({ error: null });
  void queryClient.refetchQueries({ queryKey: queryKeys.today });
}

export const useSetDataAside = () => useMutation({ mutationFn: auth.setDataAside });
