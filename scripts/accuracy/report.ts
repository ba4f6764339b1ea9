import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

import { oneLine } from '../terminal';
import { AIGYM_EXERCISES } from './aigym';
import {
  atHome,
  crossCounts,
  HOLD_IDS,
  isIdle,
  isStray,
  miscount,
  mostIdle,
  ownCount,
  REP_IDS,
  withinOne,
  type CountedClip,
  type Share,
} from './figures';
import { isScored } from './labels';
import type { Measurement, Refusal } from './measure';

const HEADINGS = ['miscount', 'within one', 'idle', 'cross'];
const NAME_WIDTH = 18;
const MAX_RULES_NAMED = 3;

const percent = ({ part, whole }: Share) => (whole > 0 ? `${((100 * part) / whole).toFixed(1)}%` : '-');
const fraction = ({ part, whole }: Share) => (whole > 0 ? `${part}/${whole}` : '-');
const columns = (cells: (string | number)[]) =>
  cells.map((cell, i) => String(cell).padStart(HEADINGS[i]!.length + 2)).join('');

function table(title: string, { ours, baseline }: Measurement): string[] {
  const line = (name: string, left: string, right: string) => `${name.padEnd(NAME_WIDTH)}${left}  |${right}`;
  const cells = (ids: ExerciseId[], clips: CountedClip[]) =>
    columns([
      percent(miscount(ids, clips)),
      fraction(withinOne(ids, clips)),
      mostIdle(ids, clips),
      crossCounts(ids, clips).part,
    ]);
  return [
    line(title, '  This counter'.padEnd(columns(HEADINGS).length), "  AIGym's rule, same keypoints"),
    line('', columns(HEADINGS), columns(HEADINGS)),
    ...EXERCISE_IDS.map((id) =>
      line(id, cells([id], ours), AIGYM_EXERCISES.includes(id) ? cells([id], baseline) : ''),
    ),
  ];
}

function totals(clips: CountedClip[]): string[] {
  const line = (name: string, share: Share) =>
    `${name.padEnd(26)}${percent(share).padStart(6)}  ${fraction(share)}`;
  return [
    line('Reps miscounted', miscount(REP_IDS, clips)),
    line('  at home', miscount(REP_IDS, atHome(clips))),
    line('Rep clips within one', withinOne(REP_IDS, clips)),
    line('Held seconds miscounted', miscount(HOLD_IDS, clips)),
    line('  at home', miscount(HOLD_IDS, atHome(clips))),
    line('Cross counts', crossCounts(EXERCISE_IDS, clips)),
    `Most from one idle clip: ${mostIdle([...REP_IDS, 'breathing'], clips)} as reps, ${mostIdle(HOLD_IDS, clips)} s as a hold`,
  ];
}

function reasons(refusals: Refusal[]): string[] {
  if (refusals.length === 0)
    return ['no rule refused anything: the movement was not seen to go out and come back'];
  return refusals
    .slice(0, MAX_RULES_NAMED)
    .map(({ rule, of, times }) => `${times} ${of}${times === 1 ? '' : 's'} failed "${rule}"`);
}

function differences(clip: Measurement['ours'][number]): string[] {
  const note = (text: string, isInFigures: boolean) =>
    `  ${oneLine(clip.file)}: ${text}${isInFigures ? '' : ' (not scored)'}`;
  const own = ownCount(clip);
  return [
    ...(own === clip.count ? [] : [note(`${own} for a label of ${clip.count}`, isScored(clip))]),
    ...(own < clip.count ? reasons(clip.refusals).map((reason) => `    ${reason}`) : []),
    ...EXERCISE_IDS.filter((id) => isStray(clip, id) && clip.counts[id] > 0).map((id) =>
      note(`${clip.counts[id]} as ${id}`, clip.exercise !== 'none' || isIdle(clip, id)),
    ),
  ];
}

/** A table per exercise with the baseline beside it, the totals, and each clip that differs from its label. */
export function report(title: string, measurement: Measurement): string {
  const notes = measurement.ours.flatMap(differences);
  return [
    ...table(title, measurement),
    '',
    ...totals(measurement.ours),
    ...(notes.length > 0 ? ['', 'Clips that differ from their labels:', ...notes] : []),
  ].join('\n');
}
