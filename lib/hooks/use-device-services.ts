import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useProChecks } from './use-billing';
import { useErrorReports } from './use-error-reports';
import { useReminderSchedule } from './use-reminder';

export function useDeviceServices(): void {
  // By itself, the query client notices a return to the foreground only in a browser.
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => listener.remove();
  }, []);
  useErrorReports();
  useProChecks();
  useReminderSchedule();
}
