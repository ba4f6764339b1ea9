/** What the trusted clock knows at one moment. */
export interface ClockReading {
  /** The last server time plus the time elapsed since, in epoch milliseconds. */
  trustedMs: number;
  /** False from a reboot until the server answers: `trustedMs` is then only a lower bound. */
  exact: boolean;
  /** The device's own clock, which the member can set. */
  deviceMs: number;
  timeZone: string;
  /** Elapsed time, sleep included, summed over every boot seen. The server never corrects it, and it never falls. */
  uptimeMs: number;
  /** Rises by one with each reboot noticed. */
  boot: number;
}
