import NetInfo from '@react-native-community/netinfo';

import { training } from '@/lib/services/training';

import { createScheduler, type Scheduler, type SyncState } from './scheduler';

// Left alone, NetInfo tests the connection by calling a host of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Syncs now, after each write, and when a connection returns. */
export function keepInSync(sync: () => Promise<void>, report: (state: SyncState) => void): Scheduler {
  const scheduler = createScheduler(sync, report);
  let offline = false;
  const stops = [
    training.subscribe((_, wrote) => wrote && scheduler.soon()),
    NetInfo.addEventListener(({ isConnected }) => {
      if (offline && isConnected) scheduler.now();
      offline = isConnected === false;
    }),
    () => scheduler.stop(),
  ];
  scheduler.now();
  return { ...scheduler, stop: () => stops.forEach((stop) => stop()) };
}
