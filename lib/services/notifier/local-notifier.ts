import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifier } from './notifier';
import { planRings, type Ring } from './rings';

const CHANNEL_ID = 'daily-reminder';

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
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

/** A calendar trigger without a zone follows the phone's, also while the app is closed. Android has none. */
const triggerOf = ({ atMs, wallTime }: Ring): Notifications.NotificationTriggerInput =>
  wallTime && Platform.OS === 'ios'
    ? { type: Notifications.SchedulableTriggerInputTypes.CALENDAR, ...wallTime }
    : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: atMs, channelId: CHANNEL_ID };

/** Replaces the notification that has the same id. */
const schedule = (ring: Ring) =>
  Notifications.scheduleNotificationAsync({
    identifier: ring.id,
    content: { title: ring.title, body: ring.body, sound: true },
    trigger: triggerOf(ring),
  });

/** Those that stay are never cancelled, so a kill midway leaves the member reminded. */
async function cancelAllBut(rings: Ring[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!rings.some(({ id }) => id === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

export const localNotifier: Notifier = {
  permission,
  async requestPermission() {
    // Even a request that shows nothing sends an Android app to the background.
    const held = await permission();
    if (held !== 'askable') return held;
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async scheduleDaily(time, first) {
    if ((await permission()) !== 'granted') return;
    const rings = planRings(time, first);
    await createChannel();
    await cancelAllBut(rings);
    await Promise.all(rings.map(schedule));
  },
  cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),
  onTap(listener) {
    const deliver = () => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    // The tap that launches the app comes before any listener.
    if (Notifications.getLastNotificationResponse()) deliver();
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    return () => subscription.remove();
  },
};
