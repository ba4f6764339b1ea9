import type { ShieldAction } from 'react-native-device-activity';

import type { ScreenTime } from './library';

const LOOK = { title: 'Locked until you move', iconSystemName: 'figure.strengthtraining.functional' };

const SEND_NOTIFICATION: ShieldAction['actions'] = [
  {
    type: 'sendNotification',
    payload: { identifier: 'shield', title: "Today's mission", body: 'Tap to start and unlock your apps.' },
  },
];

/**
 * Sets what iOS shows over a blocked app. A shield cannot open an app, but a tap on its notification can,
 * so it offers a way in only when notifications are allowed.
 */
export function wordShield(screenTime: ScreenTime, canNotify = false): void {
  const words = canNotify
    ? {
        subtitle: "Finish today's mission to unlock your apps. Tap below, then tap the notification.",
        primaryButtonLabel: 'Go to my mission',
      }
    : {
        subtitle: "Open Workout Blocker and finish today's mission to unlock your apps until midnight.",
        primaryButtonLabel: 'Close',
      };
  screenTime.updateShield(
    { ...LOOK, ...words },
    { primary: { behavior: 'close', actions: canNotify ? SEND_NOTIFICATION : [] } },
  );
}
