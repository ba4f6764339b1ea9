import type { ExerciseId } from '@/types/exercise';
import {
  isInThisCentury,
  type AccountRecord,
  type IsoDate,
  type Mission,
  type ProgramSettings,
  type Target,
  type UserProfile,
} from '@/types/records';
import type { ClockReading } from '@/types/time';

import type { AccountHistory } from './history/account-history';
import type { Stats } from './history/stats';
import { challengesOfWeek } from './ladder/challenges';
import { RANKS, starsOf } from './ladder/ranks';
import { payWhatIsOwed } from './merging/back-pay';
import { isStarted } from './merging/merge';
import { mergeIntoDay, mergeRecords, withdrawFalseComeback } from './merging/pull';
import {
  isOpen,
  recordJoker,
  recordMission,
  revise,
  settleRewards,
  withStatus,
  withWork,
  type Context,
} from './missions/mission';
import { extendPart, newPart, unsavedWork, type SessionProgress } from './missions/session';
import { difficultyAfterEdit, editOf, editRecords, newestProfile, type ProfileEdit } from './program/profile';
import { datesOfWeek, mondayOf, toInstant } from './time/dates';
import { amendPast, missionOf, remakeDay, resumeDay, sendSkips, turnDays, type Day } from './time/day';
import {
  assumedHistory,
  nextProvisionalDay,
  provisionalDay,
  settleProvisional,
  withOthersWork,
  type ProvisionalDay,
} from './time/provisional';
import { readingBefore, stampOf } from './time/stamp';
import { lastWorkedMission, undoWrongTime } from './time/wrong-time';
import { localDate } from './time/zones';

export type { SessionProgress };

/** An action that the rules do not allow. The message is for the member. */
export class Refusal extends Error {}

export const UNCONFIRMED = 'Connect to the internet once, so that the date can be confirmed.';

/** What onboarding asks. */
export type FirstSettings = ProgramSettings & Pick<UserProfile, 'excludedExercises'>;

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
export class Member {
  /** A mission whose last rep was saved, or came from another phone, just now. */
  justCompleted: Mission | undefined;
  /** The first date that may be owed something. Undefined if any may. */
  private unsettledFrom: IsoDate | undefined;

  /** `local` is changed in place. */
  constructor(
    readonly history: AccountHistory,
    readonly local: LocalDays,
    readonly context: Context,
  ) {
    if (!local.day) return;
    history.today = local.day.mission.date;
    this.unsettledFrom = local.day.heldSkips[0] ?? history.today;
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

  /** Through the date on screen, as if all that waits for the server's time were true. */
  get assumedHistory(): AccountHistory {
    return assumedHistory(this.history, this.confirmedMission, this.local.provisional, this.context.deviceId);
  }

  get joker(): JokerState {
    const { history } = this;
    const monday = mondayOf(this.mission.date);
    const spentOn = [
      ...[mondayOf(history.today), monday]
        .flatMap(datesOfWeek)
        .filter((date) => history.isJokerSpentOn(date)),
      ...this.local.provisional.flatMap(({ mission }) => (mission.status === 'joker' ? mission.date : [])),
    ];
    if (spentOn.length === 0) return 'available';
    return spentOn.some((date) => date >= monday) ? 'spent' : 'waiting';
  }

  /**
   * Brings the account up to the present. Every other action expects this to have run. `ageMs` is that of
   * any work about to be saved, whose day must not be passed over.
   */
  catchUp(ageMs = 0): void {
    const { history, local, context } = this;
    const { now } = context;
    if (history.firstDate === null) return;
    if (now.confirmed) {
      const day = undoWrongTime(history, local.day, context);
      const settled = settleProvisional(history, day, local.provisional.splice(0), context);
      local.day = turnDays(history, settled, now.trustedMs, context);
    } else {
      local.day ??= resumeDay(history, lastWorkedMission(history, now), now.trustedMs, context);
      for (const at of [readingBefore(now, ageMs), now]) this.turnProvisionalDay(at);
    }
    this.settle();
  }

  /** Makes the first program and mission. They are dated by trusted time, never by the device's date. */
  begin(settings: FirstSettings, profileId: string): void {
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

  editProfile(values: ProfileEdit): void {
    const { history } = this;
    const { now, deviceId } = this.context;
    const edit = editOf(newestProfile(this.assumedHistory), values, now.trustedMs);
    const waiting = this.waitingDay();
    if (waiting) waiting.edits.push({ ...edit, stamp: stampOf(now) });
    else for (const record of editRecords(edit, history.today, deviceId)) history.put(record);
  }

  /** Saves what is new since the last call, on the date on which it was counted. */
  saveProgress(progress: SessionProgress): void {
    const { history, local, context } = this;
    const confirmed = history.sessionsOf(progress.id);
    const unconfirmed = local.provisional.flatMap(({ sessions }) => sessions);
    const saved = [...confirmed, ...unconfirmed.filter(({ id }) => id.startsWith(`${progress.id}.`))];
    const work = unsavedWork(progress, saved);
    if (!work) return;

    const then = readingBefore(context.now, progress.ageMs ?? 0);
    const waiting = this.waitingDay(then);
    const ended = this.day.ended.find((mission) => this.hasEndedSince(then, mission));
    const mission = waiting?.mission ?? missionOf(history, { mission: ended ?? this.day.mission });
    const part = saved.find(
      (other) => other.date === mission.date && (waiting?.sessions ?? confirmed).includes(other),
    );
    const filed = part ?? newPart(progress, saved.length + 1, mission);
    const session = extendPart(filed, work, progress, { ...context, now: then });

    if (ended) this.unsettledFrom = undefined;
    this.work(() => {
      if (waiting) waiting.sessions = [...waiting.sessions.filter((other) => other !== part), session];
      else history.put({ kind: 'session', body: session });
      if (!isOpen(mission)) return;
      if (waiting) waiting.stamp = stampOf(then);
      if (!progress.forMission) return;
      const worked = withStatus(withWork(mission, work), then.assumedMs);
      this.saveMission(worked, then);
      if (!isOpen(worked)) this.justCompleted = worked;
    });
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
    this.work(() => this.saveMission(revise(this.mission, { status: 'joker' })));
  }

  joinChallenge(challengeId: string): void {
    const { history } = this;
    if (!this.context.isPro) throw new Refusal('Weekly challenges need Pro.');
    if (this.mission.date !== history.today) throw new Refusal(UNCONFIRMED);
    const challenge = challengesOfWeek(history, history.today).find(({ id }) => id === challengeId);
    if (!challenge) throw new Refusal('That challenge has ended.');
    const { joined, progress: _progress, paid: _paid, ...body } = challenge;
    if (!joined) this.settle(() => history.put({ kind: 'challenge', body }));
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
    this.unsettledFrom = undefined;
    this.catchUp();
    withdrawFalseComeback(history, records);
  }

  private get day(): Day {
    if (!this.local.day) throw new Refusal('Finish setting up first.');
    return this.local.day;
  }

  private get confirmedMission(): Mission {
    return missionOf(this.history, this.day);
  }

  private turnProvisionalDay(now: ClockReading): void {
    const { provisional } = this.local;
    // Monday's adjustment waits for the server, so only an edit changes the difficulty.
    const stats = (): Stats => {
      const assumed = this.assumedHistory;
      const [from, profile] = [assumed.morning(assumed.today).profile, newestProfile(assumed)];
      return {
        ...this.stats,
        profile,
        difficulty: difficultyAfterEdit(this.mission.difficulty, from, profile),
      };
    };
    const next = nextProvisionalDay(provisional.at(-1) ?? { mission: this.mission }, stats, {
      ...this.context,
      now,
    });
    if (next) provisional.push(next);
  }

  private hasEndedSince(then: ClockReading, { deadline }: Mission): boolean {
    return then.assumedMs < Date.parse(deadline) && Date.parse(deadline) <= this.context.now.assumedMs;
  }

  /** Where what is done at a moment waits while the time is unconfirmed, also on what looks like the confirmed date. */
  private waitingDay(at = this.context.now): ProvisionalDay | undefined {
    if (at.confirmed) return undefined;
    const { confirmedMission } = this;
    const { provisional } = this.local;
    if (!provisional.some(({ mission }) => mission.date === confirmedMission.date)) {
      provisional.unshift(provisionalDay(confirmedMission, at));
    }
    return provisional.find(({ mission }) => this.hasEndedSince(at, mission)) ?? provisional.at(-1);
  }

  private saveMission(mission: Mission, at = this.context.now): void {
    const waiting = this.waitingDay(at);
    if (waiting) Object.assign(waiting, { mission, stamp: stampOf(at) });
    else if (isStarted(mission)) recordMission(this.history, mission, at.trustedMs);
    else if (mission.date === this.history.today) this.local.day = { ...this.day, mission };
  }

  /** The member's own work, which also sends the dates that they lost to travel. */
  private work(change: () => void): void {
    if (this.context.now.confirmed) this.local.day = sendSkips(this.history, this.day);
    this.settle(change);
  }

  /** Makes a change, and then brings everything into line that follows from the history. */
  private settle(change?: () => void): void {
    const { history, local, context } = this;
    const { now } = context;
    local.day = amendPast(history, this.day, context, () => {
      change?.();
      const from = this.unsettledFrom ?? history.firstDate ?? history.today;
      this.justCompleted = payWhatIsOwed(history, from, this.day.heldSkips) ?? this.justCompleted;
      return this.day;
    });
    for (const waiting of local.provisional)
      waiting.mission = withOthersWork(history, waiting, now.assumedMs);
    if (now.confirmed) settleRewards(history, history.today, now.trustedMs);
  }
}
