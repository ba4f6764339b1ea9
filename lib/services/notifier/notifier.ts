import type { DayAhead } from './rings';

/** `askable`: the system would still show its question. `refused`: only its Settings can allow it now. */
export type NotificationPermission = 'granted' | 'askable' | 'refused' | 'unsupported';

export interface Notifier {
  /** Replaces the reminders with one at `time`, "HH:mm", on each day from `first`. Does nothing without permission. */
  scheduleDaily(time: string, first: DayAhead): Promise<void>;
  cancel(): Promise<void>;
  requestPermission(): Promise<NotificationPermission>;
  /** Never asks the member. */
  permission(): Promise<NotificationPermission>;
  /** Calls back once for each tap on a notification, also one that launched the app. Returns the way to stop. */
  onTap(listener: () => void): () => void;
}
