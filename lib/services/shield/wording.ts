import type { ScreenTime } from './library';

/** Sets what iOS shows over a blocked app. */
export function wordShield(screenTime: ScreenTime): void {
  screenTime.updateShield(
    {
      title: 'Locked until you move',
      subtitle: "Open Workout Blocker and finish today's mission to unlock your apps until midnight.",
      iconSystemName: 'figure.strengthtraining.functional',
      primaryButtonLabel: 'Close',
    },
    {
      // A shield cannot open an app, but a tap on its notification can.
      primary: {
        behavior: 'close',
        actions: [
          {
            type: 'sendNotification',
            payload: {
              identifier: 'shield',
              title: "Today's mission",
              body: 'Tap to start and unlock your apps.',
            },
          },
        ],
      },
    },
  );
}
