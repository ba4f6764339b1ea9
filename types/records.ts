import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { EXERCISE_IDS } from './exercise';

/** Everything an account holds is one of these records, on the phone, on the wire and on the server. */

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const GOALS = ['strength', 'endurance', 'mobility', 'general'] as const;
export const MISSION_STATUSES = ['pending', 'in_progress', 'completed', 'joker', 'missed'] as const;

/** A calendar date, YYYY-MM-DD. */
export type IsoDate = string;

/** A phone replays every day since an account began, so a date in year 1 would hang it. */
export const isInThisCentury = (text: string): boolean => text >= '2000' && text < '2100';
const CENTURY_RULE = 'Must lie in the years 2000 to 2099.';

const date = z.iso.date().refine(isInThisCentury, CENTURY_RULE);
/** Up to nine decimals. */
const instant = z.iso.datetime().max(30).refine(isInThisCentury, CENTURY_RULE);
const id = z.string().regex(/^[\w.:-]{1,100}$/);
const amount = z.int().min(0).max(1_000_000);
const exerciseId = z.enum(EXERCISE_IDS);
const timeZone = z.string().regex(/^[\w+:/-]{1,64}$/);

/** Its length is checked first, so that an endless list is refused without a look at its items. */
export const listOf = <Item extends z.ZodType>(item: Item, most: number, rule?: string) =>
  z.array(z.unknown()).max(most, rule).pipe(z.array(item));

const timeOfDay = z.iso.time({ precision: -1 }).nullable();

const AGE_RULE = 'Enter your age as a whole number from 13 to 99.';

/** What a program is tailored to. */
export const programSettingsSchema = z.object({
  ageYears: z.int(AGE_RULE).min(13, AGE_RULE).max(99, AGE_RULE),
  level: z.enum(LEVELS),
  goal: z.enum(GOALS),
});

const excludedExercises = listOf(exerciseId, EXERCISE_IDS.length);

/** The profile as onboarding made it. An account that has several reads each later one as an edit of every field. */
const profile = programSettingsSchema.extend({
  id,
  /** Left out of the program. Absent means none. */
  excludedExercises: excludedExercises.optional(),
  appliesFrom: date,
  createdAt: instant,
  timezone: timeZone,
  /** A reminder record, where there is one, takes its place. */
  reminderTime: timeOfDay,
  editedAt: instant,
  deviceId: id,
});

/** An edit of one field. Old ones stay, because difficulty is derived from the history. */
const edit = z.object({
  change: z
    .strictObject({
      ...programSettingsSchema.shape,
      excludedExercises,
      /** Takes difficulty back to the level's start, once. */
      easier: z.boolean(),
    })
    .partial()
    .refine((change) => Object.keys(change).length === 1, 'Must hold exactly one field.'),
  appliesFrom: date,
  editedAt: instant,
  deviceId: id,
});

const reminder = z.object({ time: timeOfDay, editedAt: instant, deviceId: id });

/** Only a mission that has been started is a record. */
const mission = z.object({
  id,
  date,
  programId: id,
  difficulty: z.int().min(1).max(20),
  status: z.enum(MISSION_STATUSES),
  /** In the order to do them. */
  targets: listOf(z.object({ exerciseId, target: amount.min(1), done: amount }), 3).check(z.minLength(3)),
  xpEarned: amount,
  completedAt: instant.nullable(),
  /** When the day ends: midnight in the zone where it began. */
  deadline: instant,
  timeZone,
  /** Unpaused workout time. */
  activeSec: amount,
  /** Rises with each write, so that a later copy of the same mission wins a merge. */
  revision: amount,
  /** When it was last worked on. Absent in one that the first release stored. */
  workedAt: instant.optional(),
  /** How often the date was made open again, because a wrong time had dated work on it. Absent means never. */
  reopened: amount.optional(),
});

/** In any zone, a day ends within two days of the start of its date in UTC. */
const datedMission = mission.refine(
  ({ date, deadline }) => Math.abs(Date.parse(deadline) - Date.parse(date)) <= 2 * millisecondsInDay,
  { path: ['deadline'], error: "Must lie within two days of the mission's date." },
);

const session = z.object({
  id,
  date,
  missionId: id.nullable(),
  /** Done while Pro, so it can count toward a challenge. */
  asPro: z.boolean().default(false),
  exerciseId,
  startedAt: instant,
  durationSec: amount,
  /** The part of the duration that came after the mission's target was met. */
  surplusSec: amount.optional(),
  count: amount,
  /** A session that runs past midnight has a record on each date. This is what the earlier ones hold. */
  countBefore: amount.optional(),
  /** The most counted without a break, in this record or those earlier ones. Absent if it was not measured. */
  longestSet: amount.optional(),
  avgConfidence: z.number().min(0).max(1),
});

const ledger = z.object({
  /** `mission:DATE` or `challenge:ID`, so that nothing pays twice. A reopened date adds `:COUNT`. */
  id,
  date,
  cause: z.enum(['mission', 'challenge']),
  amount,
  /** Adds up to `amount` exactly. */
  parts: listOf(z.object({ source: z.enum([...EXERCISE_IDS, 'streak']), xp: amount }), 4),
});

const joker = z.object({ weekStart: date, usedOn: date });

/** A date lost to travel. It has no mission. */
const skip = z.object({ date });

/** A joined challenge. Its progress is the sum of its exercise's Pro sessions, from `joinedOn` to Sunday. */
const challenge = z.object({
  /** `MONDAY:SIZE`. */
  id,
  weekStart: date,
  joinedOn: date,
  exerciseId,
  goal: amount.min(1),
  rewardXp: amount,
  completedAt: instant.nullable(),
  completedOn: date.nullable(),
});

const badge = z.object({ badgeId: id, awardedAt: instant, awardedOn: date });

/** A promotion whose ceremony has been shown. Master's also holds the highest star shown. */
const ceremony = z.object({ rankIndex: z.int().min(1).max(9), stars: amount.optional() });

const of = <K extends string, B extends z.ZodType>(kind: K, body: B) =>
  z.object({ kind: z.literal(kind), body });

export const recordSchema = z.discriminatedUnion('kind', [
  of('profile', profile),
  of('edit', edit),
  of('reminder', reminder),
  of('mission', datedMission),
  of('session', session),
  of('ledger', ledger),
  of('joker', joker),
  of('skip', skip),
  of('challenge', challenge),
  of('badge', badge),
  of('ceremony', ceremony),
]);

export type AccountRecord = z.infer<typeof recordSchema>;
export type RecordKind = AccountRecord['kind'];
export type Bodies = { [R in AccountRecord as R['kind']]: R['body'] };

export type ProgramSettings = z.infer<typeof programSettingsSchema>;
export type Level = ProgramSettings['level'];
export type Goal = ProgramSettings['goal'];
export type UserProfile = Bodies['profile'];
export type ProgramEdit = Bodies['edit']['change'];
export type Mission = Bodies['mission'];
export type MissionStatus = Mission['status'];
export type Target = Mission['targets'][number];
export type WorkoutSession = Bodies['session'];
export type LedgerEntry = Bodies['ledger'];
export type XpPart = LedgerEntry['parts'][number];
export type Joker = Bodies['joker'];
export type JoinedChallenge = Bodies['challenge'];
export type BadgeAward = Bodies['badge'];
