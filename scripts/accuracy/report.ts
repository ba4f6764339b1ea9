import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

import { oneLine } from '../terminal';
import { AIGYM_EXERCISES } from './aigym';
import { figuresFor, isStray, ownCount, type CountedClip, type Figures } from './figures';
import { isScored } from './labels';
import type { Measurement } from './measure';

const HEADINGS = ['miscount', 'within one', 'false', 'cross'];
const NAME_WIDTH = 18;
const columns = (cells: (string | number)[]) =>
  cells.map((cell, i) => String(cell).padStart(HEADINGS[i]!.length + 2)).join('');

const cellsOf = ({ miscount, withinOne, scoredClips, falseCounts, crossCounts }: Figures) => [
  miscount === null ? '-' : `${(miscount * 100).toFixed(1)}%`,
  scoredClips > 0 ? `${withinOne}/${scoredClips}` : '-',
  falseCounts,
  crossCounts,
];

function differences(clip: CountedClip): string[] {
  const own = `${ownCount(clip)} for a label of ${clip.count}${isScored(clip) ? '' : ' (not scored)'}`;
  const strays = EXERCISE_IDS.filter((id) => isStray(clip, id) && clip.counts[id] > 0);
  return [
    ...(ownCount(clip) === clip.count ? [] : [own]),
    ...strays.map((id) => `${clip.counts[id]} as ${id}`),
  ].map((text) => `  ${oneLine(clip.file)}: ${text}`);
}

/** A table per exercise with the baseline beside it, then each clip that differs from its label. */
export function report(title: string, { ours, baseline }: Measurement): string {
  const line = (name: string, left: string, right: string) => `${name.padEnd(NAME_WIDTH)}${left}  |${right}`;
  const row = (name: string, ids: readonly ExerciseId[]) => {
    const hasBaseline = ids.every((id) => AIGYM_EXERCISES.includes(id));
    const beside = hasBaseline ? columns(cellsOf(figuresFor(ids, baseline))) : '';
    return line(name, columns(cellsOf(figuresFor(ids, ours))), beside);
  };
  const notes = ours.flatMap(differences);
  return [
    line(title, '  This counter'.padEnd(columns(HEADINGS).length), "  AIGym's rule, same keypoints"),
    line('', columns(HEADINGS), columns(HEADINGS)),
    ...EXERCISE_IDS.map((id) => row(id, [id])),
    row("AIGym's three", AIGYM_EXERCISES),
    row('all', EXERCISE_IDS),
    ...(notes.length > 0 ? ['', 'Clips that differ from their labels:', ...notes] : []),
  ].join('\n');
}
