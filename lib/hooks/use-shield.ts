import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { shield } from '@/lib/services/shield';

/** Null for the moment after launch in which iOS has not yet answered. */
export const useShieldStatus = () => useStore(shield.store, ({ status }) => status);

/** Whether there is a list of apps that may not be edited now. */
export const useIsListFrozen = () =>
  useStore(shield.store, ({ status, editable }) => Boolean(status?.selection) && !editable);

/** Also the retry after a failure: with the permission in place it only reconciles. */
export const useRequestScreenTime = () => useMutation({ mutationFn: shield.requestPermission });
