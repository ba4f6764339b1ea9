import { localNotifier } from './local-notifier';
import { createReminder } from './reminder';

export const reminder = createReminder(localNotifier);
