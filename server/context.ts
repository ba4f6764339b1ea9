import { createHmac } from 'node:crypto';

import type { Store } from './db/open';
import type { Settings } from './settings';

/** All that the handlers reach outside themselves. */
export interface Context extends Pick<Store, 'db' | 'scrub'> {
  settings: Settings;
  secret: string;
  /** Epoch milliseconds. */
  now: () => number;
  sendCode: (email: string, code: string) => Promise<void>;
}

/** Keyed, since a plain hash of six digits or of an address is quickly reversed. */
export const digest = ({ secret }: Context, text: string): string =>
  createHmac('sha256', secret).update(`digest:${text}`).digest('base64url');

export const secondsAhead = ({ now }: Context, seconds: number): Date => new Date(now() + seconds * 1000);
