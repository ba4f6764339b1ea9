import { create } from 'zustand';

import type { SessionReport } from '@/lib/services/workout/session-tracker';
import type { IsoDate } from '@/types/records';

/** What the camera saw of the workout that completed a mission. It lasts until the app is closed. */
export const useMissionReports = create<{ date: IsoDate | null; reports: SessionReport[] }>(() => ({
  date: null,
  reports: [],
}));
