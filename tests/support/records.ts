import { keyOf } from '@/server/sync';
import type { AccountRecord } from '@/types/records';

/** A workout session's record. Of two with one id, the higher count wins. */
export const sessionRecord = (id: string, count = 10): AccountRecord => ({
  kind: 'session',
  body: {
    id,
    date: '2026-03-04',
    missionId: null,
    asPro: false,
    exerciseId: 'squat',
    startedAt: '2026-03-04T12:00:00.000Z',
    durationSec: 60,
    count,
    avgConfidence: 0.8,
  },
});

/** In an order that doesn't depend on how they arrived. */
export const sorted = (records: readonly AccountRecord[]) =>
  [...records].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
