import { EXERCISES } from '@/lib/rules/program/exercises';
import { useMissionReports } from '@/stores/mission-reports';
import type { IsoDate } from '@/types/records';

import { RepReview } from './RepReview';

/** A card for each exercise of this date's mission, as far as it was done since the app was opened. */
export function MissionReps({ date }: { date: IsoDate }) {
  const last = useMissionReports();
  if (last.date !== date) return null;
  return [...new Set(last.reports.map(({ exerciseId }) => exerciseId))].map((id) => {
    // An exercise that was left and taken up again has several reports.
    const reports = last.reports.filter(({ exerciseId }) => exerciseId === id);
    return (
      <RepReview
        key={id}
        title={EXERCISES[id].name}
        exerciseId={id}
        attempts={reports.flatMap(({ attempts }) => attempts)}
        sets={reports.flatMap(({ sets }) => sets)}
      />
    );
  });
}
