/** What the trusted clock knows at one moment. */
export interface ClockReading {
  /** The last server time plus the time elapsed since, in epoch milliseconds. */
  trustedMs: number;
  /** False from a restart until the server answers: `trustedMs` is then only a lower bound. */
  confirmed: boolean;
  /**
   * The time that the lock goes by. It is `trustedMs` while that is confirmed. Otherwise it is the latest
   * device time seen since the last confirmation, carried forward by elapsed time, if that is later.
   */
  assumedMs: number;
  /** While unconfirmed: iOS has put back a shield that the app had lifted, so it has seen a midnight. */
  relocked: boolean;
  /** The device's own clock, which the member can set. */
  deviceMs: number;
  timeZone: string;
  /** Elapsed time, sleep included, summed over every boot seen. The server never corrects it, and it never falls. */
  uptimeMs: number;
  /** Rises by one with each restart noticed. */
  boot: number;
}
