import * as bodies from '@/tests/support/bodies';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

import { countPoses } from '../replay';
import { figure } from './report';

const { fromAround, SETS, still } = bodies;
const ALL_ROUND = [0, 30, 60, 90, 135, 180];
const SET_IDS = Object.keys(SETS) as (keyof typeof SETS)[];

/** One movement from several places, and what it should count as each of `ids`. */
interface Trial {
  name: string;
  sights: bodies.Sight[];
  ids: readonly ExerciseId[];
  count: number;
}

const ofEachSet = (name: string, count: number, film: (id: keyof typeof SETS) => bodies.Sight[]): Trial[] =>
  SET_IDS.map((id) => ({ name, sights: film(id), ids: [id], count }));

const earningNothing = (motions: Record<string, bodies.Motion>): Trial[] =>
  Object.entries(motions).map(([name, motion]) => ({
    name,
    sights: fromAround(motion, ALL_ROUND),
    ids: EXERCISE_IDS,
    count: 0,
  }));

const held = (name: string, id: ExerciseId, pose: bodies.Posture, yaws: number[], count = 4): Trial => ({
  name,
  sights: fromAround(still(pose, 4200), yaws),
  ids: [id],
  count,
});

const waved = (timeMs: number) => ({ heightM: 1 + 0.9 * Math.sin(timeMs / 250) });

const TRIALS: Record<string, () => Trial[]> = {
  'Four fifths of the range': () => [
    ...ofEachSet('four fifths', 3, (id) => fromAround(SETS[id].of(3, 0.8), SETS[id].yaws)),
    held('four fifths', 'wall_sit', bodies.wallSit(0.8), [0, 45, 90]),
  ],
  'Untidy and easier forms': () =>
    bodies.AMATEURS.map(([name, id, motion, yaws]) => ({
      name,
      sights: fromAround(motion, yaws),
      ids: [id],
      count: 4,
    })),
  'A stall of 2 s on the way back': () =>
    ofEachSet('a stall', 1, (id) =>
      bodies.stalledReps(id).flatMap((rep, seed) => fromAround(rep, SETS[id].yaws, { seed })),
    ),
  'Floor exercise from behind': () => [
    held('on the forearms', 'plank', bodies.FOREARM_PLANK, [150, 180]),
    held('from the knees', 'plank', bodies.KNEE_PLANK_FEET_UP, [125, 150]),
    held('on the hands', 'plank', bodies.HIGH_PLANK, [150, 180]),
    {
      name: 'a set',
      sights: fromAround(SETS.mountain_climber.of(4), [135, 150]),
      ids: ['mountain_climber'],
      count: 4,
    },
  ],
  'A third of the range': () => [
    ...ofEachSet('a third', 0, (id) => fromAround(SETS[id].of(3, 1 / 3), SETS[id].yaws)),
    held('a third', 'wall_sit', bodies.wallSit(1 / 3), [0, 45, 90], 0),
  ],
  'Joints that flicker on a still body': () =>
    ofEachSet('flicker', 0, (id) =>
      [1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap((seed) =>
        [15, 30].map((fps) => ({
          view: `${fps} frames a second`,
          poses: bodies.flickering(SETS[id].of(1).at(0), seed, fps),
        })),
      ),
    ),
  'A phone waved at a still body': () =>
    ofEachSet('a waved phone', 0, (id) =>
      fromAround(still(SETS[id].of(1).at(0), 6000), [SETS[id].yaws[0]!, 90], { moving: waved }),
    ),
  'Rest and idle movement': () => earningNothing({ ...bodies.IDLE, slouching: bodies.SLOUCHING }),
  'Everyday bending and getting up': () => earningNothing(bodies.EVERYDAY),
  'Other exercise, which may count': () => earningNothing(bodies.OTHER_EXERCISE),
};

function judged({ name, sights, ids, count }: Trial) {
  const wrong = ids.map((id) => ({
    id,
    sights: sights.filter(({ poses }) => countPoses(id, poses) !== count),
  }));
  return {
    films: sights.length,
    wrongFilms: new Set(wrong.flatMap((each) => each.sights)).size,
    notes: wrong
      .filter((each) => each.sights.length > 0)
      .map(
        (each) =>
          `    ${name} as ${each.id}: ${each.sights.length} of ${sights.length}, such as ${each.sights[0]!.view}`,
      ),
  };
}

/** For each kind of trial on generated bodies, the share of films with a wrong count, and which they are. */
export function generatedReport(): string {
  const lines = Object.entries(TRIALS).flatMap(([title, trials]) => {
    const results = trials().map(judged);
    const total = (of: 'films' | 'wrongFilms') => results.reduce((sum, result) => sum + result[of], 0);
    return [
      ...figure(title, { part: total('wrongFilms'), whole: total('films') }),
      ...results.flatMap(({ notes }) => notes),
    ];
  });
  return ['Generated bodies: films with a wrong count', ...lines].join('\n');
}
