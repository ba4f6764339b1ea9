import { deviceTime } from '@/lib/services/clock/device';

import { localNotifier } from './local-notifier';
import { createReminder } from './reminder';

export const notifier = localNotifier;

export const reminder = createReminder(notifier, deviceTime);

export const canNotify = async (): Promise<boolean> => (await notifier.permission()) === 'granted';
