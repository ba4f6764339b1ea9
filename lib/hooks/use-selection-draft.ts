import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { shield } from '@/lib/services/shield';
import { excessOf, type Selection } from '@/lib/services/shield/selection';

import { useIsListFrozen, useShieldStatus } from './use-shield';

/**
 * What the picker returned, until it is saved. iOS reports Cancel and Done alike, so nothing
 * that comes from the picker takes effect by itself.
 */
export function useSelectionDraft() {
  const saved = useShieldStatus()?.selection ?? null;
  const [draft, setDraft] = useState<Selection | null>();
  const frozen = useIsListFrozen();
  const selection = draft === undefined || frozen ? saved : draft;
  const changed = selection?.token !== saved?.token;
  const save = useMutation({
    mutationFn: async () => (changed ? shield.select(selection) : undefined),
    onSuccess: () => setDraft(undefined),
  });
  const pick = (next: Selection | null | undefined) => {
    save.reset();
    setDraft(next);
  };
  return {
    selection,
    changed,
    /** Why the draft cannot be saved. */
    excess: selection ? excessOf(selection) : undefined,
    pick,
    discard: () => pick(undefined),
    save,
  };
}

export type SelectionDraft = ReturnType<typeof useSelectionDraft>;
