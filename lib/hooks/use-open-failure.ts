import { useMutation } from '@tanstack/react-query';

import { database } from '@/lib/db';
import { StorageFull } from '@/lib/db/database';
import { NewerDatabase } from '@/lib/db/migrations';

/** A browser lets one tab at a time hold the database's files. */
const HELD_BY_ANOTHER_TAB = /NoModificationAllowedError|Access Handle|Invalid VFS state/i;

/** `explained`: the data is whole, and the error's message says what to do. */
export function causeOfOpenFailure(error: Error): 'another_tab' | 'explained' | 'damaged' {
  if (HELD_BY_ANOTHER_TAB.test(error.message)) return 'another_tab';
  return error instanceof StorageFull || error instanceof NewerDatabase ? 'explained' : 'damaged';
}

export const useSetDataAside = () => useMutation({ mutationFn: () => database.setAside() });
