import * as Notifications from 'expo-notifications';

import type { NotificationPermission, Notifier } from './notifier';

/** Scheduling under the same identifier replaces the reminder, so there is never more than one. */
const REMINDER_ID = 'daily-reminder';

function permissionOf({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android can hold the permission while the app's notifications are switched off, and asking then shows nothing.
  return canAskAgain && !granted ? 'askable' : 'refused';
}

const permission = async () => permissionOf(await Notifications.getPermissionsAsync());

/** Android shows its permission question only once a channel exists. On iOS this does nothing. */
const createChannel = () =>
  Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const localNotifier: Notifier = {
  permission,
  async requestPermission() {
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async scheduleDaily(time) {
    if ((await permission()) !== 'granted') return;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      // A daily schedule cannot skip a day that is already done, so the words must suit both.
      content: { title: 'Time to move', body: "Take a look at today's mission.", sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
      },
    });
  },
  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};
