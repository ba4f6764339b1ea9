import { localNotifier } from './local-notifier';
import { createReminder } from './reminder';

export const reminder = createReminder(localNotifier);

export const canNotify = async (): Promise<boolean> => (await localNotifier.permission()) === 'granted';
