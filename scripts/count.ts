import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { unitOf } from '@/lib/rules/program/exercises';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

import { exerciseNamed } from './names';
import { countPoses } from './replay';
import { complain, numberOption, oneLine, showProgress, typedPath } from './terminal';
import { endsEarly } from './video/ends-early';
import { trackVideos } from './video/pool';

const USAGE = 'Usage: npm run -s count -- [--json] [--exercise ID] [--fps N] FILE...';
const HELP = `${USAGE}

Counts the exercise in video files with the app's own model and counter.

  --exercise ID  ${EXERCISE_IDS.join(', ')} (default: all)
  --fps N        frames read per second of video, 2 to 60 (default: 15)
  --json         one line of JSON per file`;

/** Takes an id or a name, in any case and with any spacing. */
function exerciseOption(typed: string): ExerciseId {
  const id = exerciseNamed(typed);
  if (!id) throw new Error(`unknown exercise "${typed}". Choose from ${EXERCISE_IDS.join(', ')}`);
  return id;
}

function describe(file: string, counts: [ExerciseId, number][]): string {
  const lines = counts.map(
    ([id, count]) => `  ${id.padEnd(17)}${String(count).padStart(4)} ${unitOf(id, count)}`,
  );
  return [oneLine(file), ...lines].join('\n');
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      json: { type: 'boolean' },
      exercise: { type: 'string' },
      fps: { type: 'string', default: '15' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(HELP);
  const ids = values.exercise === undefined ? EXERCISE_IDS : [exerciseOption(values.exercise)];
  const sampling = { fps: numberOption('fps', values.fps, 2, 60) };
  if (files.length === 0) throw new Error(`no file given. ${USAGE}`);

  let done = 0;
  const outcomes = trackVideos(
    files.map((file) => ({ file: typedPath('count', file), sampling })),
    availableParallelism(),
    (seconds) => showProgress(`${done} of ${files.length} counted, ${Math.floor(seconds)} s of video read`),
  );
  for (const file of files) {
    const outcome = await outcomes.shift()!;
    done++;
    showProgress('');
    if ('error' in outcome) {
      complain(`count: ${file}: ${outcome.error}`);
      continue;
    }
    if (endsEarly(typedPath('count', file))) {
      const seconds = (outcome.poses.length / sampling.fps).toFixed(1);
      console.error(
        oneLine(`count: ${file}: warning: the file ends early, so only ${seconds} s were counted`),
      );
    }
    const counts = ids.map((id): [ExerciseId, number] => [id, countPoses(id, outcome.poses)]);
    console.log(
      values.json ? JSON.stringify({ file, counts: Object.fromEntries(counts) }) : describe(file, counts),
    );
  }
}

main().catch((error: Error) => complain(`count: ${error.message}`));
