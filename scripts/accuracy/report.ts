import { EXERCISES } from '@/lib/rules/program/exercises';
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
  mostFromStillness,
  mostIdle,
  MOVING_IDS,
  ownCount,
  REP_IDS,
  restThatEarns,
  withinOne,
  type CountedClip,
  type Share,
} from './figures';
import { isScored } from './labels';
import type { Measurement, Refusal } from './measure';
import type { CountedFilm } from './recordings';

const HEADINGS = ['miscount', 'within one', 'idle', 'cross'];
const NAME_WIDTH = 18;
const FIGURE_WIDTH = 36;
const MAX_RULES_NAMED = 3;
/** Rest has earned once it reaches this many reps or seconds. A film is much longer than a clip. */
export const EARNS_FROM = { clip: 2, film: 3 };

const percent = ({ part, whole }: Share) => (whole > 0 ? `${((100 * part) / whole).toFixed(1)}%` : '-');
const fraction = ({ part, whole }: Share) => (whole > 0 ? `${part}/${whole}` : '-');
const columns = (cells: (string | number)[]) =>
  cells.map((cell, i) => String(cell).padStart(HEADINGS[i]!.length + 2)).join('');

function table(title: string, ours: CountedClip[], baseline: CountedClip[]): string[] {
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

/** One line, or none when nothing was measured. */
export const figure = (name: string, share: Share): string[] =>
  share.whole > 0 ? [`${name.padEnd(FIGURE_WIDTH)}${percent(share).padStart(6)}  ${fraction(share)}`] : [];

const videoFigures = (clips: CountedClip[]) => [
  ...figure('Reps miscounted', miscount(REP_IDS, clips)),
  ...figure('  at home', miscount(REP_IDS, atHome(clips))),
  ...figure('Rep clips within one', withinOne(REP_IDS, clips)),
  ...figure('Held seconds miscounted', miscount(HOLD_IDS, clips)),
  ...figure('  at home', miscount(HOLD_IDS, atHome(clips))),
  ...figure('Cross counts', crossCounts(EXERCISE_IDS, clips)),
  ...figure('Rest that earns', restThatEarns(clips, EARNS_FROM.clip)),
  `Most from one idle clip: ${mostIdle(MOVING_IDS, clips)} as reps, ${mostIdle(HOLD_IDS, clips)} s as a hold`,
];

const stillness = (clips: CountedClip[]) =>
  `Most reps from a body that does not move: ${mostFromStillness(clips)}`;

const pictureFigures = (title: string, clips: CountedClip[]) => [
  `Still pictures, ${title}`,
  ...figure('Held seconds miscounted', miscount(HOLD_IDS, clips)),
  ...figure('Rest that earns', restThatEarns(clips, EARNS_FROM.clip)),
  stillness(clips),
];

function filmFigures(films: CountedFilm[]): string[] {
  const punchesAt = (...yaws: number[]) =>
    miscount(
      ['shadow_boxing'],
      films.filter(({ yawDeg }) => yaws.includes(Math.abs(yawDeg))),
    );
  return [
    'Recorded movement',
    ...figure('Punches miscounted, from the side', punchesAt(60, 90)),
    ...figure('  at 90°', punchesAt(90)),
    ...figure('  at 60°', punchesAt(60)),
    ...figure('Punches miscounted, facing', punchesAt(0)),
    ...EXERCISE_IDS.filter((id) => id !== 'shadow_boxing').flatMap((id) =>
      figure(`${EXERCISES[id].name} miscounted`, miscount([id], films)),
    ),
    ...figure('Rest that earns', restThatEarns(films, EARNS_FROM.film)),
    stillness(films),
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

/** A line for each recording and exercise with a wrong count: at each angle, the counts from low to high. */
function filmDifferences(all: CountedFilm[]): string[] {
  return [...new Set(all.map(({ path }) => path))].flatMap((path) => {
    const films = all.filter((film) => film.path === path);
    const { file, exercise, count } = films[0]!;
    return (exercise === 'none' ? EXERCISE_IDS : [exercise]).flatMap((id) => {
      const wrongYaws = new Set(
        films.filter(({ counts }) => counts[id] !== count).map(({ yawDeg }) => yawDeg),
      );
      const views = [...wrongYaws].map(
        (yaw) =>
          `${yaw}° ${films.flatMap(({ yawDeg, counts }) => (yawDeg === yaw ? counts[id] : [])).join('/')}`,
      );
      return views.length > 0
        ? `  ${oneLine(file)} as ${id}, for a label of ${count}: ${views.join(', ')}`
        : [];
    });
  });
}

/** The figures for videos, with the baseline's, for pictures and for recordings, and what differs from its label. */
export function report(title: string, { ours, baseline, films }: Measurement): string {
  const isVideo = ({ still }: CountedClip) => !still;
  const [videos, pictures] = [ours.filter(isVideo), ours.filter(({ still }) => still)];
  const notes = [...ours.flatMap(differences), ...filmDifferences(films)];
  return [
    videos.length > 0 && [...table(title, videos, baseline.filter(isVideo)), '', ...videoFigures(videos)],
    pictures.length > 0 && pictureFigures(title, pictures),
    films.length > 0 && filmFigures(films),
    notes.length > 0 && ['Clips that differ from their labels:', ...notes],
  ]
    .flatMap((lines) => (lines ? lines.join('\n') : []))
    .join('\n\n');
}
