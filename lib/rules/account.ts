import type { ExerciseId } from '@/types/exercise';
import {
  isInThisCentury,
  type AccountRecord,
  type Mission,
  type ProgramSettings,
  type Target,
  type UserProfile,
  type WorkoutSession,
} from '@/types/records';

import type { AccountHistory } from './account-history';
import { challengeFor, challengesOfWeek } from './challenges';
import { datesOfWeek, mondayOf, toInstant } from './dates';
import { missionOf, remakeDay, resumeDay, sendSkips, turnDays, type Day } from './day';
import { isOpen, recordJoker, recordMission, revise, settleRewards, withWork, type Context } from './mission';
import { newestProfile, recordProgramEdit, recordReminder, type ProfileEdit } from './profile';
import { difficultyAtLevel } from './program';
import {
  assumedStreak,
  nextProvisionalDay,
  settleProvisional,
  stampOf,
  type ProvisionalDay,
} from './provisional';
import { mergeIntoDay, mergeRecords } from './pull';
import { RANKS, starsOf } from './ranks';
import type { Stats } from './stats';
import { lastWorkedMission, undoWrongTime } from './wrong-time';
import { localDate } from './zones';

/** An action that the rules do not allow. The message is for the member. */
export class Refusal extends Error {}

export const UNCONFIRMED = 'Connect to the internet once, so that the date can be confirmed.';

/** One go at one exercise. Its figures are running totals, so saving it again adds nothing. */
export interface SessionProgress {
  id: string;
  exerciseId: ExerciseId;
  /** False in an extra session. */
  forMission: boolean;
  count: number;
  durationSec: number;
  avgConfidence: number;
}

/** `waiting`: a new week's joker, held back until the server confirms the date. */
export type JokerState = 'available' | 'spent' | 'waiting';

/** The part of an account that stays on this phone. */
export interface LocalDays {
  /** Null until the account has a profile. */
  day: Day | null;
  /** Oldest first. */
  provisional: ProvisionalDay[];
}

/** What a member can do, at one moment, to one account. */
export class Account {
  /** Whether the last rep of the mission was saved just now. */
  justCompleted = false;

  /** `local` is changed in place. */
  constructor(
    readonly history: AccountHistory,
    readonly local: LocalDays,
    readonly context: Context,
  ) {
    if (local.day) history.today = local.day.mission.date;
  }

  get onboarded(): boolean {
    return this.local.day !== null;
  }

  /** The mission on screen. */
  get mission(): Mission {
    return this.local.provisional.at(-1)?.mission ?? this.confirmedMission;
  }

  /** Through the last date known to be true. */
  get stats(): Stats {
    return this.history.through(this.confirmedMission.date);
  }

  /** The newest version, which may not apply until tomorrow. */
  get profile(): UserProfile {
    return this.local.provisional.reduce(
      (sum, { edit }) => ({ ...sum, ...edit }),
      newestProfile(this.history),
    );
  }

  get joker(): JokerState {
    const { history } = this;
    const spentOn = [
      ...datesOfWeek(mondayOf(history.today)).filter((date) => history.isJokerSpentOn(date)),
      ...this.provisionalMissions.filter(({ status }) => status === 'joker').map(({ date }) => date),
    ];
    if (spentOn.length === 0) return 'available';
    return spentOn.some((date) => date >= mondayOf(this.mission.date)) ? 'spent' : 'waiting';
  }

  /** The streak as the day on screen began. */
  get streakBefore(): number {
    const { history, confirmedMission } = this;
    return assumedStreak(history.morning(history.today).streak, confirmedMission, this.provisionalMissions);
  }

  /** What the provisional day after the one on screen is made from: Monday's adjustment waits for the server. */
  get provisionalStats(): Stats {
    const { stats, profile } = this;
    return {
      ...stats,
      profile,
      difficulty: difficultyAtLevel(stats.difficulty, stats.profile.level, profile.level),
    };
  }

  /** Brings the account up to the present. Every other action expects this to have run. */
  catchUp(): void {
    const { history, local, context } = this;
    const { now } = context;
    if (history.firstDate === null) return;
    if (now.confirmed) {
      let day = undoWrongTime(history, local.day, context);
      for (const waiting of local.provisional.splice(0))
        day = settleProvisional(history, day, waiting, context);
      local.day = turnDays(history, day, now.trustedMs, context);
      return;
    }
    local.day ??= resumeDay(history, lastWorkedMission(history, now), now.trustedMs, context);
    const current = local.provisional.at(-1) ?? { mission: this.confirmedMission };
    const next = nextProvisionalDay(current, () => this.provisionalStats, context);
    if (next) local.provisional.push(next);
  }

  /** Makes the first program and mission. They are dated by trusted time, never by the device's date. */
  begin(settings: ProgramSettings, profileId: string): void {
    if (this.onboarded) return;
    const { now, deviceId } = this.context;
    const createdAt = toInstant(now.trustedMs);
    if (!isInThisCentury(createdAt)) throw new Refusal(UNCONFIRMED);
    const identity = { id: profileId, createdAt, editedAt: createdAt, deviceId, timezone: now.timeZone };
    const appliesFrom = localDate(now.trustedMs, now.timeZone);
    this.history.put({
      kind: 'profile',
      body: { ...settings, ...identity, appliesFrom, reminderTime: null },
    });
    this.catchUp();
  }

  editProfile({ reminderTime, ...edit }: ProfileEdit): void {
    const { history, context } = this;
    if (reminderTime !== undefined) recordReminder(history, reminderTime, context);
    if (Object.keys(edit).length === 0) return;
    const waiting = this.waitingDay();
    if (waiting) waiting.edit = { ...waiting.edit, ...edit };
    else recordProgramEdit(history, edit, context.now.trustedMs, context);
  }

  /** Saves what is new since the last call. Work that runs past midnight gets a session on each date. */
  saveProgress(progress: SessionProgress): void {
    const { mission, history, local, context } = this;
    const { assumedMs } = context.now;
    const { exerciseId } = progress;
    const isPart = ({ id }: WorkoutSession) => id.startsWith(`${progress.id}.`);
    const confirmed = history.sessionsOf(progress.id);
    const saved = [...confirmed, ...local.provisional.flatMap(({ sessions }) => sessions.filter(isPart))];
    const count = saved.reduce((left, session) => left - session.count, progress.count);
    const durationSec = saved.reduce(
      (left, session) => left - session.durationSec,
      Math.round(progress.durationSec),
    );
    if (count < 0 || durationSec < 0 || count + durationSec === 0) return;

    const waiting = this.waitingDay();
    const earlier = waiting
      ? waiting.sessions.find(isPart)
      : confirmed.find(({ date }) => date === mission.date);
    const session = {
      id: `${progress.id}.${saved.length + 1}`,
      date: mission.date,
      exerciseId,
      missionId: progress.forMission ? mission.id : null,
      challengeId: challengeFor(history, mission.date, exerciseId, context.isPro),
      startedAt: toInstant(assumedMs - durationSec * 1000),
      ...earlier,
      count: (earlier?.count ?? 0) + count,
      durationSec: (earlier?.durationSec ?? 0) + durationSec,
      avgConfidence: Math.round(progress.avgConfidence * 100) / 100,
    };
    if (waiting) waiting.sessions = [...waiting.sessions.filter((other) => other !== earlier), session];
    else history.put({ kind: 'session', body: session });

    if (progress.forMission && isOpen(mission)) {
      this.saveMission(withWork(mission, { exerciseId, count, durationSec }, assumedMs));
      this.justCompleted = !isOpen(this.mission);
    }
    this.settle();
  }

  /** Moves an exercise to the end of the mission. Its progress stays. */
  skip(exerciseId: ExerciseId): void {
    const { mission } = this;
    if (!isOpen(mission)) return;
    const isLast = (target: Target) => Number(target.exerciseId === exerciseId);
    this.saveMission(
      revise(mission, { targets: [...mission.targets].sort((a, b) => isLast(a) - isLast(b)) }),
    );
  }

  spendJoker(): void {
    if (!isOpen(this.mission)) throw new Refusal('Today is already done.');
    if (this.joker === 'spent') throw new Refusal("This week's joker is already used.");
    if (this.joker === 'waiting') throw new Refusal(UNCONFIRMED);
    if (this.context.now.confirmed) recordJoker(this.history, this.mission.date);
    this.saveMission(revise(this.mission, { status: 'joker' }));
    this.settle();
  }

  joinChallenge(challengeId: string): void {
    const { history } = this;
    if (!this.context.isPro) throw new Refusal('Weekly challenges need Pro.');
    if (this.mission.date !== history.today) throw new Refusal(UNCONFIRMED);
    const challenge = challengesOfWeek(history, history.today).find(({ id }) => id === challengeId);
    if (!challenge) throw new Refusal('That challenge has ended.');
    const { joined, progress: _progress, paid: _paid, ...body } = challenge;
    if (!joined) history.put({ kind: 'challenge', body });
  }

  /** Notes that the ceremonies up to a rank have been shown. */
  celebrate(rankIndex: number): void {
    for (let index = 1; index <= Math.min(rankIndex, this.stats.promotions.length); index++) {
      this.history.merge({ kind: 'ceremony', body: { rankIndex: index } }, 'local');
    }
  }

  /** Notes that a Master's stars have been shown, up to this one. */
  celebrateStar(star: number): void {
    const stars = Math.min(star, starsOf(this.stats.totalXp));
    if (stars === 0) return;
    this.history.merge({ kind: 'ceremony', body: { rankIndex: RANKS.length - 1, stars } }, 'local');
  }

  /** The store has confirmed a subscription that the phone had stopped trusting, or never knew of. */
  restorePro(): void {
    const { history, local, context } = this;
    if (local.day && !local.day.isPro && context.isPro) local.day = remakeDay(history, local.day, context);
  }

  /** Merges records from the server, and settles what only the merged history shows. */
  mergeRemote(records: readonly AccountRecord[]): void {
    const { history, local, context } = this;
    if (local.day) local.day = mergeIntoDay(history, local.day, records, context);
    else mergeRecords(history, records);
    this.catchUp();
    if (this.onboarded && context.now.confirmed) settleRewards(history, history.today, context.now.trustedMs);
  }

  private get day(): Day {
    if (!this.local.day) throw new Refusal('Finish setting up first.');
    return this.local.day;
  }

  private get confirmedMission(): Mission {
    return missionOf(this.history, this.day);
  }

  private get provisionalMissions(): Mission[] {
    return this.local.provisional.map(({ mission }) => mission);
  }

  /** Where work waits while the time is unconfirmed, also on what looks like the confirmed date. */
  private waitingDay(): ProvisionalDay | undefined {
    const { provisional } = this.local;
    const { now } = this.context;
    if (!now.confirmed && provisional.length === 0) {
      provisional.push({ mission: this.confirmedMission, sessions: [], stamp: stampOf(now) });
    }
    return provisional.at(-1);
  }

  private saveMission(mission: Mission): void {
    const { now } = this.context;
    const waiting = this.waitingDay();
    if (waiting) Object.assign(waiting, { mission, stamp: stampOf(now) });
    else if (mission.status === 'pending') this.local.day = { ...this.day, mission };
    else recordMission(this.history, mission, now.trustedMs);
  }

  /** Follows any work. */
  private settle(): void {
    const { history, context } = this;
    if (!context.now.confirmed) return;
    this.local.day = sendSkips(history, this.day);
    settleRewards(history, history.today, context.now.trustedMs);
  }
}
