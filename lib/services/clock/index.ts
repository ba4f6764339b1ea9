import { database } from '@/lib/db';
import { api } from '@/lib/services/api';

import { deviceTime } from './device';
import { createClock } from './trusted-clock';

export const clock = createClock({ database, device: deviceTime, serverTime: () => api.time() });
