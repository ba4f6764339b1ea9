import type { ExerciseId } from '@/types/exercise';
import type {
  AccountRecord,
  IsoDate,
  Joker,
  Mission,
  ProgramSettings,
  UserProfile,
  WorkoutSession,
} from '@/types/records';

import { challengeFor, challengesOfWeek } from './challenges';
import { datesOfWeek, mondayOf, shiftDate, toInstant } from './dates';
import type { AccountHistory } from './account-history';
import {
  isOpen,
  missIfOpen,
  newMission,
  recordMission,
  revise,
  settleRewards,
  withWork,
  type Context,
} from './mission';
import { assumedStreak, assumedTime, followDevice, settleProvisional, type Provisional } from './provisional';
import { RANKS, starsOf } from './ranks';
import { laterProfile } from './stats';
import { turnDays } from './turnover';
import { localDate } from './zones';

/** An action that the rules do not allow. The message is for the member. */
export class Refusal extends Error {}

const UNCONFIRMED = 'Connect to the internet once, so that the date can be confirmed.';

/** One go at one exercise. Its figures are running totals, so logging it again adds nothing. */
export interface SessionProgress {
  id: string;
  exerciseId: ExerciseId;
  /** False in an extra session. */
  forMission: boolean;
  count: number;
  durationSec: number;
  avgConfidence: number;
}

export type ProfileEdit = Partial<
  Pick<UserProfile, 'ageYears' | 'level' | 'goal' | 'excludedExercises' | 'reminderTime'>
>;

/** What one account leaves to the next on the same phone, so that changing accounts is no shortcut. */
export interface Handover {
  mission: Mission;
  jokers: Joker[];
}

/** `waiting`: a new week's joker, held back until the server confirms the date. */
export type JokerState = 'available' | 'spent' | 'waiting';

/** What a member can do, at one moment, to one account. */
export class Account {
  /** Whether the last rep of the mission was saved just now. */
  justCompleted = false;

  constructor(
    readonly history: AccountHistory,
    public provisional: Provisional | null,
    readonly context: Context,
  ) {}

  get onboarded(): boolean {
    return this.history.mission !== null;
  }

  /** The last date known to be true. It lags the mission's only while that is provisional. */
  get confirmedDate(): IsoDate {
    return this.confirmedMission.date;
  }

  get mission(): Mission {
    return this.provisionalDay?.mission ?? this.confirmedMission;
  }

  get nowMs(): number {
    return assumedTime(this.provisional, this.context.now);
  }

  /** The newest version, which may not apply until tomorrow. */
  get profile(): UserProfile {
    const { profile } = this.history.through(this.confirmedDate);
    return this.history.on(shiftDate(this.confirmedDate, 1), 'profile').reduce(laterProfile, profile);
  }

  get joker(): JokerState {
    const spent = this.provisional?.days.filter(({ mission }) => mission.status === 'joker') ?? [];
    const spentOn = [
      ...this.jokersOfWeek.map(({ usedOn }) => usedOn),
      ...spent.map(({ mission }) => mission.date),
    ];
    if (spentOn.length === 0) return 'available';
    return spentOn.some((date) => date >= mondayOf(this.mission.date)) ? 'spent' : 'waiting';
  }

  /** The streak as the mission's day began. */
  get streakBefore(): number {
    const { history, provisional, confirmedMission } = this;
    if (!provisional) return history.morning(confirmedMission.date).streak;
    return assumedStreak(history.through(confirmedMission.date).streak, confirmedMission, provisional);
  }

  get handover(): Handover {
    return { mission: this.confirmedMission, jokers: this.jokersOfWeek };
  }

  /** Brings the account up to the present. Every other action expects this to have run. */
  catchUp(): void {
    const { history, context } = this;
    if (!this.onboarded) return;
    this.confirmProvisional();
    if (context.now.exact) turnDays(history, context.now.trustedMs, context);
    else this.provisional = followDevice(history, this.provisional, context);
  }

  /** Makes the first program and today's mission. */
  begin(settings: ProgramSettings, profileId: string): void {
    if (this.onboarded) return;
    const { history, context, nowMs } = this;
    const { timeZone } = context.now;
    const date = localDate(nowMs, timeZone);
    const createdAt = toInstant(nowMs);
    const identity = { id: profileId, createdAt, editedAt: createdAt, deviceId: context.deviceId };
    history.put({
      kind: 'profile',
      body: { ...settings, ...identity, appliesFrom: date, timezone: timeZone, reminderTime: null },
    });
    history.put({ kind: 'mission', body: newMission(history.morning(date), date, nowMs, context) });
  }

  editProfile(edit: ProfileEdit): void {
    const { profile } = this;
    const { now, deviceId } = this.context;
    // An edit always follows the one that it was made on, even in the same millisecond.
    const editedAt = toInstant(Math.max(now.trustedMs, Date.parse(profile.editedAt) + 1));
    const appliesFrom = shiftDate(this.confirmedDate, 1);
    this.history.put({
      kind: 'profile',
      body: { ...profile, ...edit, appliesFrom, editedAt, deviceId, timezone: now.timeZone },
    });
  }

  /** Saves what is new since the last call. Work that runs past midnight gets a session on each date. */
  saveProgress(progress: SessionProgress): void {
    const { mission, history, nowMs } = this;
    const { date } = mission;
    const { exerciseId } = progress;
    const waiting = this.provisional?.days.flatMap((day) => day.sessions) ?? [];
    const logged = [
      ...history.sessionsOf(progress.id),
      ...waiting.filter(({ id }) => id.startsWith(`${progress.id}.`)),
    ];
    const count = logged.reduce((left, session) => left - session.count, progress.count);
    const seconds = logged.reduce(
      (left, session) => left - session.durationSec,
      Math.round(progress.durationSec),
    );
    if (count < 0 || seconds < 0 || count + seconds === 0) return;

    const feedsMission = progress.forMission && isOpen(mission);
    const id = `${progress.id}.${date}`;
    const session = logged.find((earlier) => earlier.id === id) ?? {
      id,
      date,
      exerciseId,
      missionId: progress.forMission ? mission.id : null,
      challengeId: challengeFor(history, date, exerciseId, this.context.isPro),
      startedAt: toInstant(nowMs - seconds * 1000),
      count: 0,
      durationSec: 0,
    };
    this.saveSession({
      ...session,
      count: session.count + count,
      durationSec: session.durationSec + seconds,
      avgConfidence: Math.round(progress.avgConfidence * 100) / 100,
    });
    if (feedsMission) this.saveMission(withWork(mission, { [exerciseId]: count }, seconds, nowMs));
    this.justCompleted = feedsMission && !isOpen(this.mission);
    this.settle();
  }

  /** Moves an exercise to the end of the mission. Its progress stays. */
  skip(exerciseId: ExerciseId): void {
    const { mission } = this;
    if (!isOpen(mission)) return;
    const isLast = (target: Mission['targets'][number]) => Number(target.exerciseId === exerciseId);
    this.saveMission(
      revise(mission, { targets: [...mission.targets].sort((a, b) => isLast(a) - isLast(b)) }),
    );
  }

  spendJoker(): void {
    if (!isOpen(this.mission)) throw new Refusal('Today is already done.');
    if (this.joker === 'spent') throw new Refusal("This week's joker is already used.");
    if (this.joker === 'waiting') throw new Refusal(UNCONFIRMED);
    this.saveMission(revise(this.mission, { status: 'joker' }));
    this.settle();
  }

  joinChallenge(challengeId: string): void {
    if (!this.context.isPro) throw new Refusal('Weekly challenges need Pro.');
    if (this.provisional) throw new Refusal(UNCONFIRMED);
    const challenge = challengesOfWeek(this.history, this.confirmedDate).find(({ id }) => id === challengeId);
    if (!challenge) throw new Refusal('That challenge has ended.');
    const { joined, progress: _progress, paid: _paid, ...body } = challenge;
    if (!joined) this.history.put({ kind: 'challenge', body });
  }

  /** Notes that the ceremonies up to a rank have been shown. */
  celebrate(rankIndex: number): void {
    const reached = this.history.through(this.confirmedDate).promotions.length;
    for (let index = 1; index <= Math.min(rankIndex, reached); index++) {
      this.history.merge({ kind: 'ceremony', body: { rankIndex: index } }, 'local');
    }
  }

  /** Notes that a Master's stars have been shown, up to this one. */
  celebrateStar(star: number): void {
    const stars = Math.min(star, starsOf(this.history.through(this.confirmedDate).totalXp));
    if (stars > 0)
      this.history.merge({ kind: 'ceremony', body: { rankIndex: RANKS.length - 1, stars } }, 'local');
  }

  /** Merges records from the server, and settles what only the merged history shows. */
  mergeRemote(records: readonly AccountRecord[]): void {
    const { history } = this;
    this.confirmProvisional();
    const before = history.mission?.date;
    for (const record of records) history.merge(record, 'remote');
    if (!this.onboarded) return;
    // Two phones that onboarded apart can leave a mission open behind a newer one.
    const dates = records.flatMap((record) => (record.kind === 'mission' ? [record.body.date] : []));
    for (const date of before ? [before, ...dates] : dates) {
      const mission = history.get('mission', date);
      if (mission && date < this.confirmedDate) missIfOpen(history, mission);
    }
    this.settle();
    this.catchUp();
  }

  /** Takes over today's mission, without its XP, and this week's spent joker. */
  inherit({ mission, jokers }: Handover): void {
    const { history, confirmedMission } = this;
    for (const body of jokers) {
      if (body.weekStart === mondayOf(confirmedMission.date)) history.merge({ kind: 'joker', body }, 'local');
    }
    if (mission.date !== confirmedMission.date) return;
    const inherited: AccountRecord = { kind: 'mission', body: { ...mission, xpEarned: 0 } };
    if (confirmedMission.status === 'pending') history.put(inherited);
    else history.merge(inherited, 'local');
  }

  private get confirmedMission(): Mission {
    const { mission } = this.history;
    if (!mission) throw new Refusal('Finish setting up first.');
    return mission;
  }

  private get provisionalDay() {
    return this.provisional?.days.at(-1);
  }

  private get jokersOfWeek(): Joker[] {
    return datesOfWeek(mondayOf(this.confirmedDate)).flatMap((date) => this.history.on(date, 'joker'));
  }

  private confirmProvisional(): void {
    if (!this.provisional || !this.context.now.exact) return;
    settleProvisional(this.history, this.provisional, this.context);
    this.provisional = null;
  }

  private saveMission(mission: Mission): void {
    const day = this.provisionalDay;
    if (day) Object.assign(day, { mission, stamp: this.context.now });
    else recordMission(this.history, mission);
  }

  private saveSession(session: WorkoutSession): void {
    const day = this.provisionalDay;
    if (day) day.sessions = [...day.sessions.filter(({ id }) => id !== session.id), session];
    else this.history.put({ kind: 'session', body: session });
  }

  private settle(): void {
    settleRewards(this.history, this.confirmedDate, this.context.now.trustedMs);
  }
}
