import { useEffect } from 'react';

import { watchDay } from '@/lib/services/training/day-watch';

import { useAccountService } from './use-account-service';
import { useDeviceServices } from './use-device-services';
import { useLockService } from './use-lock-service';
import { mirrorTraining } from './use-today';

/** Starts everything that runs for as long as the app does. */
export function useServices(): void {
  useEffect(() => mirrorTraining(), []);
  useEffect(() => watchDay(), []);
  useLockService();
  useAccountService();
  useDeviceServices();
}
