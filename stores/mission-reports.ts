import { create } from 'zustand';

import type { SessionReport } from '@/lib/services/workout/session-tracker';
import type { IsoDate } from '@/types/records';

/** What the camera has seen of the latest mission, however its workouts ended. It lasts until the app is closed. */
export const useMissionReports = create<{ date: IsoDate | null; reports: SessionReport[] }>(() => ({
  date: null,
  reports: [],
}));

export const keepReport = (date: IsoDate, report: SessionReport): void =>
  useMissionReports.setState((kept) => ({
    date,
    reports: [...kept.reports.filter(({ id }) => kept.date === date && id !== report.id), report],
  }));

export const forgetReports = (): void => useMissionReports.setState({ date: null, reports: [] });
