import type { AccountRecord, Bodies, IsoDate, Mission, RecordKind, WorkoutSession } from '@/types/records';

import { daysBetween, isMonday, mondayOf, shiftDate } from './dates';
import { mergeRecord, recordDate, recordKey } from './merge';
import { addDay, firstMorning, nextMorning, type Stats } from './stats';

export interface Change {
  record: AccountRecord;
  /** `remote` records came from the server and need not be sent back. */
  origin: 'local' | 'remote';
}

const slotOf = (kind: RecordKind, key: string): string => `${kind}/${key}`;

/**
 * A working copy, in memory, of the recent part of an account: stats that stand for the past, and
 * the records after it. The rules read and write this; whoever loaded it saves its changes.
 */
export class AccountHistory {
  private readonly records = new Map<string, AccountRecord>();
  private readonly byDate = new Map<IsoDate | null, Map<string, AccountRecord>>();
  private readonly changed = new Map<string, Change>();
  /** The stats through each date from `firstDate` on, as far as one has been asked for. */
  private readonly evenings: Stats[] = [];
  private firstDate: IsoDate | null;
  private lastMissionDate: IsoDate = '';

  constructor(
    private readonly past: Stats | null = null,
    records: Iterable<AccountRecord> = [],
  ) {
    this.firstDate = past && shiftDate(past.date, 1);
    for (const record of records) this.place(record);
  }

  /** The newest mission, which is today's once the days have been turned. Null before onboarding. */
  get mission(): Mission | null {
    return (this.firstDate && this.get('mission', this.lastMissionDate)) || null;
  }

  get<K extends RecordKind>(kind: K, key: string): Bodies[K] | undefined {
    return this.records.get(slotOf(kind, key))?.body as Bodies[K] | undefined;
  }

  /** The records of a kind on one date, or with `null` those that have no date. */
  on<K extends RecordKind>(date: IsoDate | null, kind: K): Bodies[K][] {
    const records = [...(this.byDate.get(date)?.values() ?? [])];
    return records.filter((record) => record.kind === kind).map((record) => record.body as Bodies[K]);
  }

  /** The sessions that one go at an exercise has been saved as. */
  sessionsOf(progressId: string): WorkoutSession[] {
    return [...this.records.values()].flatMap(({ kind, body }) =>
      kind === 'session' && body.id.startsWith(`${progressId}.`) ? [body] : [],
    );
  }

  put(record: AccountRecord, origin: Change['origin'] = 'local'): void {
    this.changed.set(this.place(record), { record, origin });
  }

  merge(record: AccountRecord, origin: Change['origin']): void {
    const held = this.records.get(slotOf(record.kind, recordKey(record)));
    if (mergeRecord(held, record) !== held) this.put(record, origin);
  }

  /** The stats as `date` began. */
  morning(date: IsoDate): Stats {
    const edit = this.get('profile', date);
    if (date !== this.firstDate) return nextMorning(this.through(shiftDate(date, -1)), edit);
    if (this.past) return nextMorning(this.past, edit);
    if (!edit) throw new Error('An account begins with its profile.');
    return firstMorning(edit);
  }

  /** The stats with everything recorded on `date`. */
  through(date: IsoDate): Stats {
    const index = this.firstDate ? daysBetween(this.firstDate, date) : -1;
    while (this.firstDate && this.evenings.length <= index) {
      const morning = this.morning(shiftDate(this.firstDate, this.evenings.length));
      this.evenings.push(
        addDay(morning, {
          mission: this.get('mission', morning.date),
          skipped: this.get('skip', morning.date) !== undefined,
          sessions: this.on(morning.date, 'session'),
          ledger: this.on(morning.date, 'ledger'),
          challengesFinished: this.challengesFinishedOn(morning.date),
        }),
      );
    }
    const stats = this.evenings[index];
    if (!stats) throw new Error(`${date} is before the loaded history.`);
    return stats;
  }

  get changes(): Change[] {
    return [...this.changed.values()];
  }

  /** The stats through each Sunday that is over. Any of them can be a later history's past. */
  get closedWeeks(): Stats[] {
    const today = this.mission?.date;
    if (!today) return [];
    this.through(today);
    return this.evenings.filter(({ date }) => date < today && isMonday(shiftDate(date, 1)));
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
    const replaced = this.records.get(slot);
    if (replaced) this.touch(recordDate(replaced)).delete(slot);
    this.records.set(slot, record);
    this.touch(recordDate(record)).set(slot, record);

    if (record.kind === 'mission' && record.body.date > this.lastMissionDate) {
      this.lastMissionDate = record.body.date;
    } else if (record.kind === 'profile' && !this.past) {
      const { appliesFrom } = record.body;
      if (!this.firstDate || appliesFrom < this.firstDate) this.firstDate = appliesFrom;
    }
    return slot;
  }

  /** A date's records, about to change: stats from that date on are dropped. */
  private touch(date: IsoDate | null): Map<string, AccountRecord> {
    while (date && (this.evenings.at(-1)?.date ?? '') >= date) this.evenings.pop();
    const records = this.byDate.get(date) ?? new Map<string, AccountRecord>();
    this.byDate.set(date, records);
    return records;
  }
}
