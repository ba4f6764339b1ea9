/** `askable`: the system would still show its question. `refused`: only its Settings can allow it now. */
export type NotificationPermission = 'granted' | 'askable' | 'refused' | 'unsupported';

export interface Notifier {
  /** Replaces the daily reminder with one at `time`, "HH:mm". Does nothing without permission. */
  scheduleDaily(time: string): Promise<void>;
  cancel(): Promise<void>;
  requestPermission(): Promise<NotificationPermission>;
  /** Never asks the member. */
  permission(): Promise<NotificationPermission>;
}
