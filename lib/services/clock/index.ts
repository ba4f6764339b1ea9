import { database } from '@/lib/db';
import { api } from '@/lib/services/api';
import { screenTime } from '@/lib/services/shield/screen-time';
import { signalsOf } from '@/lib/services/shield/signals';

import { deviceTime } from './device';
import { createClock } from './trusted-clock';

export const clock = createClock({
  database,
  device: deviceTime,
  signals: signalsOf(screenTime),
  serverTime: () => api.time(),
});
