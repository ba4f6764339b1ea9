import type { DeviceTime } from './clock';
import { elapsed } from './elapsed';

export const deviceTime: DeviceTime = {
  elapsed,
  nowMs: () => Date.now(),
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
