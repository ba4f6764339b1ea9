import type { ShieldAction } from 'react-native-device-activity';

import type { ScreenTime } from './library';

const LOOK = {
  title: 'Locked until you move',
  iconSystemName: 'figure.strengthtraining.functional',
  // Left unset, the library writes the label in the text's colour, which is black on the system's blue.
  primaryButtonLabelColor: { red: 255, green: 255, blue: 255 },
  primaryButtonBackgroundColor: { red: 124, green: 58, blue: 237 },
};

const SEND_NOTIFICATION: ShieldAction['actions'] = [
  {
    type: 'sendNotification',
    payload: {
      identifier: 'shield',
      title: "Today's mission",
      body: 'Tap to start and unlock your apps.',
      // @ts-expect-error A Focus holds back any lower level. The library's Shared.swift takes it, though its types omit it.
      interruptionLevel: 'timeSensitive',
    },
  },
];

/**
 * Sets what iOS shows over a blocked app. A shield cannot open an app, but a tap on its notification can,
 * so it offers a way in only when notifications are allowed.
 */
export function wordShield(screenTime: ScreenTime, canNotify: boolean): void {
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
