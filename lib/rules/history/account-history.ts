import type { AccountRecord, Bodies, IsoDate, Mission, RecordKind, WorkoutSession } from '@/types/records';

import { isStarted, mergeRecord, recordDate, recordKey } from '../merging/merge';
import { firstProfile, withEdits } from '../program/profile';
import { daysBetween, isMonday, mondayOf, shiftDate } from '../time/dates';
import { addDay, firstMorning, nextMorning, type DayRecords, type Stats } from './stats';

export interface Change {
  record: AccountRecord;
  /** Only `local` records are sent: `remote` ones came from the server, and `held` ones wait. */
  origin: 'local' | 'remote' | 'held';
}

const slotOf = (kind: RecordKind, key: string): string => `${kind}/${key}`;

const bodiesOf = <K extends RecordKind>(records: Iterable<AccountRecord>, kind: K): Bodies[K][] =>
  [...records].filter((record) => record.kind === kind).map((record) => record.body as Bodies[K]);

/**
 * A working copy, in memory, of the recent part of an account: stats that stand for the past, and
 * the records after it. The rules read and write this; whoever loaded it saves its changes.
 */
export class AccountHistory {
  /** The first date that can be asked about. Null before onboarding. */
  firstDate: IsoDate | null;
  readonly removed: [RecordKind, key: string][] = [];
  /** The dates whose records have changed. */
  readonly changedDates = new Set<IsoDate>();
  private readonly records = new Map<string, AccountRecord>();
  private readonly byDate = new Map<IsoDate | null, Map<string, AccountRecord>>();
  /** By the part before the last dot, which names the go at an exercise. */
  private readonly sessionIds = new Map<string, Set<string>>();
  private readonly changed = new Map<string, Change>();
  /** The stats through each date from `firstDate` on, as far as one has been asked for. */
  private readonly evenings: Stats[] = [];
  private currentDate: IsoDate = '';
  private lastDate: IsoDate = '';

  constructor(
    private readonly base: Stats | null = null,
    records: Iterable<AccountRecord> = [],
    /** Those of the records that the server does not have yet. */
    readonly unsent: readonly AccountRecord[] = [],
  ) {
    this.firstDate = base && shiftDate(base.date, 1);
    for (const record of records) this.place(record);
    this.changedDates.clear();
  }

  /** A copy for working out what would follow, if `records` were so and it were `today`. */
  assuming(records: readonly AccountRecord[], today: IsoDate): AccountHistory {
    const copy = new AccountHistory(this.base, this.records.values());
    for (const record of records) copy.merge(record, 'held');
    copy.today = today;
    return copy;
  }

  /** The last date known to be true. An earlier one that was neither earned nor skipped is missed. */
  get today(): IsoDate {
    return this.currentDate;
  }

  set today(date: IsoDate) {
    if (date === this.currentDate) return;
    this.forgetStatsFrom(date);
    this.currentDate = date;
  }

  get<K extends RecordKind>(kind: K, key: string): Bodies[K] | undefined {
    return this.records.get(slotOf(kind, key))?.body as Bodies[K] | undefined;
  }

  /** The sessions that one go at an exercise has been saved as. */
  sessionsOf(progressId: string): WorkoutSession[] {
    return [...(this.sessionIds.get(progressId) ?? [])].flatMap((id) => this.get('session', id) ?? []);
  }

  /** The records of a kind on one date, or with `null` those that have no date. */
  on<K extends RecordKind>(date: IsoDate | null, kind: K): Bodies[K][] {
    return bodiesOf(this.byDate.get(date)?.values() ?? [], kind);
  }

  after<K extends RecordKind>(date: IsoDate, kind: K): Bodies[K][] {
    if (this.lastDate <= date) return [];
    return [...this.byDate.keys()].flatMap((later) => (later && later > date ? this.on(later, kind) : []));
  }

  startedMission(date: IsoDate): Mission | undefined {
    const mission = this.get('mission', date);
    return mission && isStarted(mission) ? mission : undefined;
  }

  /** Oldest first. */
  startedMissions(after: IsoDate = ''): Mission[] {
    return this.after(after, 'mission')
      .filter(isStarted)
      .sort((a, b) => (a.date < b.date ? -1 : 1));
  }

  /** One that a wrong time put on a date that was then reopened does not count. */
  isJokerSpentOn(date: IsoDate): boolean {
    const mission = this.get('mission', date);
    return mission?.reopened ? mission.status === 'joker' : this.get('joker', date) !== undefined;
  }

  put(record: AccountRecord, origin: Change['origin'] = 'local'): void {
    this.changed.set(this.place(record), { record, origin });
  }

  merge(record: AccountRecord, origin: Change['origin']): void {
    const held = this.records.get(slotOf(record.kind, recordKey(record)));
    if (mergeRecord(held, record) !== held) this.put(record, origin);
  }

  /** Only for a record that was never sent. */
  remove(record: AccountRecord): void {
    const key = recordKey(record);
    const slot = slotOf(record.kind, key);
    for (const map of [this.records, this.changed, this.touch(recordDate(record))]) map.delete(slot);
    this.removed.push([record.kind, key]);
  }

  /** The stats as `date` began. */
  morning(date: IsoDate): Stats {
    const evening = date === this.firstDate ? this.base : this.through(shiftDate(date, -1));
    const profiles = this.on(date, 'profile');
    if (evening)
      return nextMorning(evening, withEdits(evening.profile, [...profiles, ...this.on(date, 'edit')]));
    if (!profiles[0]) throw new Error('An account begins with its profile.');
    return firstMorning(firstProfile(profiles[0]));
  }

  /** The stats with everything recorded on `date`. */
  through(date: IsoDate): Stats {
    const index = this.firstDate ? daysBetween(this.firstDate, date) : -1;
    while (this.firstDate && this.evenings.length <= index) {
      const morning = this.morning(shiftDate(this.firstDate, this.evenings.length));
      this.evenings.push(addDay(morning, this.recordsOf(morning.date)));
    }
    const stats = this.evenings[index];
    if (!stats) throw new Error(`${date} is before the loaded history.`);
    return stats;
  }

  get changes(): Change[] {
    return [...this.changed.values()];
  }

  /** The stats through each Sunday that is over. Any of them can be a later history's base. */
  get closedWeeks(): Stats[] {
    if (!this.today) return [];
    this.through(this.today);
    return this.evenings.filter(({ date }) => date < this.today && isMonday(shiftDate(date, 1)));
  }

  private recordsOf(date: IsoDate): DayRecords {
    const isToday = date === this.today;
    const mission = this.startedMission(date);
    const isEarned = mission && mission.status !== 'in_progress';
    // A phone in a zone further east can already have worked on a later date. Its reps and XP count at once.
    const worked = <K extends RecordKind>(kind: K) => [
      ...this.on(date, kind),
      ...(isToday ? this.after(date, kind) : []),
    ];
    return {
      mission: isEarned ? mission : { status: date < this.today ? 'missed' : 'pending', activeSec: 0 },
      skipped: date < this.today && this.get('skip', date) !== undefined,
      sessions: worked('session'),
      ledger: worked('ledger'),
      challengesFinished: this.challengesFinishedOn(date),
    };
  }

  /** One that only a later merge showed to be finished counts for the Sunday of its week. */
  private challengesFinishedOn(date: IsoDate): number {
    const isSunday = isMonday(shiftDate(date, 1));
    return this.on(mondayOf(date), 'challenge').filter(
      ({ completedOn }) => completedOn && (isSunday ? completedOn >= date : completedOn === date),
    ).length;
  }

  private place(record: AccountRecord): string {
    const slot = slotOf(record.kind, recordKey(record));
    const date = recordDate(record);
    const replaced = this.records.get(slot);
    if (replaced) this.touch(recordDate(replaced)).delete(slot);
    this.records.set(slot, record);
    this.touch(date).set(slot, record);

    if (date && date > this.lastDate) this.lastDate = date;
    if (record.kind === 'session') {
      const { id } = record.body;
      const progressId = id.slice(0, id.lastIndexOf('.'));
      this.sessionIds.set(progressId, (this.sessionIds.get(progressId) ?? new Set<string>()).add(id));
    }
    if (record.kind === 'profile' && !this.base) {
      const { appliesFrom } = record.body;
      if (!this.firstDate || appliesFrom < this.firstDate) this.firstDate = appliesFrom;
    }
    return slot;
  }

  /** A date's records, about to change. */
  private touch(date: IsoDate | null): Map<string, AccountRecord> {
    if (date) {
      this.forgetStatsFrom(date);
      this.changedDates.add(date);
    }
    const records = this.byDate.get(date) ?? new Map<string, AccountRecord>();
    this.byDate.set(date, records);
    return records;
  }

  /** Today's always go too, since they include later dates. */
  private forgetStatsFrom(date: IsoDate): void {
    const from = date < this.today ? date : this.today;
    while (this.evenings.length > 0 && (this.evenings.at(-1)?.date ?? '') >= from) this.evenings.pop();
  }
}
