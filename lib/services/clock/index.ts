import type { Clock } from './clock';

export const clock: Clock = {
  read: async () => ({
    trustedMs: Date.now(),
    exact: true,
    deviceMs: Date.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    uptimeMs: performance.now(),
    boot: 0,
  }),
  confirm: async () => undefined,
  onConfirmed: () => () => undefined,
};
