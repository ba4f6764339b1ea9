import { canNotify } from '@/lib/services/notifier';
import { training } from '@/lib/services/training';

import { screenTime } from './screen-time';
import { createShield } from './shield';

export const shield = createShield({ screenTime, training, canNotify });
