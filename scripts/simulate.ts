import { parseArgs } from 'node:util';
import { z } from 'zod';

import { daysBetween, shiftDate } from '@/lib/rules/time/dates';
import type { AccountHistory } from '@/lib/rules/history/account-history';
import { isEarned } from '@/lib/rules/missions/mission';
import { rankOf, RANKS } from '@/lib/rules/ladder/ranks';
import { parseWholeNumber } from '@/types/input';
import { LEVELS, programSettingsSchema, type IsoDate, type Mission } from '@/types/records';

import { simulate } from './simulation';

const USAGE =
  'Usage: npm run -s simulate -- [--json] [--pro] --level L --age N --start YYYY-MM-DD --days CCJM...';
const MAX_DAYS = 36_600;

const text = z.string('is missing.').trim();

const optionsSchema = z.object({
  json: z.boolean().default(false),
  pro: z.boolean().default(false),
  level: text.toLowerCase().pipe(z.enum(LEVELS, `must be one of ${LEVELS.join(', ')}.`)),
  age: text
    .transform(parseWholeNumber)
    .refine(
      (age) => programSettingsSchema.shape.ageYears.safeParse(age).success,
      'must be a whole number from 13 to 99.',
    ),
  start: text.pipe(
    z.iso
      .date({ error: 'must be a real date, as YYYY-MM-DD.', abort: true })
      .refine((date) => date >= '2000' && date < '3000', 'must lie in the years 2000 to 2999.'),
  ),
  days: text
    .transform((days) => [...days.toUpperCase().replace(/[\s,]/g, '')])
    .pipe(
      z
        .array(
          z.enum(['C', 'J', 'M'], {
            error: ({ input }) => `takes C (complete), J (joker) and M (miss), not "${String(input)}".`,
          }),
        )
        .min(1, 'needs at least one letter.')
        .max(MAX_DAYS, `takes at most ${MAX_DAYS} letters.`),
    ),
});

function dayLine(history: AccountHistory, mission: Mission): string {
  const { date } = mission;
  const { difficulty, totalXp, streak } = history.through(date);
  return JSON.stringify({
    date,
    status: isEarned(mission) ? mission.status : 'missed',
    difficulty,
    targets: mission.targets.map(({ exerciseId, target }) => ({ exerciseId, target })),
    xpEarned: mission.xpEarned,
    totalXp,
    rank: rankOf(totalXp).name,
    streak,
  });
}

function rankLines(history: AccountHistory, lastDate: IsoDate): string[] {
  const { startedOn, promotions, totalXp } = history.through(lastDate);
  const dates = [startedOn, ...promotions.map(({ date }) => date)];
  return RANKS.map(({ name, xp }, index) => {
    const date = dates[index];
    const when = date
      ? `day ${daysBetween(startedOn, date) + 1} (${date})`
      : `not reached, ${xp - totalXp} XP to go`;
    return `${name.padEnd(10)} ${String(xp).padStart(5)} XP  ${when}`;
  });
}

function run(): string[] {
  const string = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      json: { type: 'boolean' },
      pro: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
      level: string,
      age: string,
      start: string,
      days: string,
    },
  });
  if (values.help) return [USAGE];
  const options = optionsSchema.safeParse(values);
  if (!options.success) {
    const [issue] = options.error.issues;
    throw new Error(`--${String(issue?.path[0])} ${issue?.message} ${USAGE}`);
  }

  const { json, pro, level, age, start, days } = options.data;
  const { history, missions } = simulate({
    level,
    ageYears: age,
    goal: 'general',
    start,
    moves: days,
    isPro: pro,
  });
  return json
    ? missions.slice(0, -1).map((mission) => dayLine(history, mission))
    : rankLines(history, shiftDate(start, days.length - 1));
}

try {
  console.log(run().join('\n'));
} catch (error) {
  console.error(`simulate: ${(error as Error).message.replaceAll('\n', ' ')}`);
  process.exitCode = 2;
}
