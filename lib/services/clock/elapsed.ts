import { requireNativeModule } from 'expo';

import type { Elapsed } from './clock';

/** `performance.now()` stops while a phone sleeps, so this comes from modules/elapsed-time. */
export const elapsed = (): Elapsed => requireNativeModule<{ read(): Elapsed }>('ElapsedTime').read();
