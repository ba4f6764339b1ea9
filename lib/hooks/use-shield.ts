import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { shield } from '@/lib/services/shield';

/** Null for the moment after launch in which iOS has not yet answered. */
export const useShieldStatus = () => useSyncExternalStore(shield.subscribe, shield.status);

/** Also the retry after a failure: with the permission in place it only reconciles. */
export const useRequestScreenTime = () => useMutation({ mutationFn: shield.requestPermission });
