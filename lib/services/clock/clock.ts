import type { ClockReading } from '@/types/time';

export interface Clock {
  /** Never waits for the network. */
  read(): Promise<ClockReading>;
  /**
   * Asks the server for the time, and takes its answer once `first` has succeeded or failed. Rejects if there is
   * no answer to believe; the last trusted time then stays in use.
   */
  confirm(first?: Promise<unknown>): Promise<void>;
  /** Calls back after each successful `confirm`. Returns the way to stop. */
  onConfirmed(listener: () => void): () => void;
}

export interface Elapsed {
  /** Whole milliseconds since the device started, sleep included. */
  elapsedMs: number;
  /** Differs from one boot to the next. iOS has none to give. */
  bootId?: string;
}

/** What the device itself says about time. */
export interface DeviceTime {
  elapsed(): Elapsed;
  nowMs(): number;
  timeZone(): string;
}

/** What iOS has seen of time while the app was closed. */
export interface SystemSignals {
  /** The latest device time at which it called a schedule back, or zero. */
  latestCallbackMs(): number;
  /** Whether it has put back a shield that the app had lifted. */
  hasRelocked(): boolean;
}
