import { randomUUID } from 'expo-crypto';

import type { Elapsed } from './clock';

const bootId = randomUUID();
const loadedMs = performance.now();

/** A page cannot tell how long it was closed, so each load counts as a reboot. */
export const elapsed = (): Elapsed => ({ elapsedMs: Math.floor(performance.now() - loadedMs), bootId });
