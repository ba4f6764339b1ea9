import { EXERCISES } from '@/lib/rules/exercises';
import { useMissionReports } from '@/stores/mission-reports';
import type { IsoDate } from '@/types/records';

import { RepReview } from './RepReview';

/** A card for each exercise of the workout that completed this date's mission, if the app has stayed open since. */
export function MissionReps({ date }: { date: IsoDate }) {
  const last = useMissionReports();
  if (last.date !== date) return null;
  // An exercise that was skipped and taken up again has two reports.
  return [...new Set(last.reports.map(({ exerciseId }) => exerciseId))].map((id) => (
    <RepReview
      key={id}
      title={EXERCISES[id].name}
      exerciseId={id}
      attempts={last.reports.flatMap(({ exerciseId, attempts }) => (exerciseId === id ? attempts : []))}
    />
  ));
}
