import { addressState, readOwner } from '@/lib/db/accounts';
import type { Database } from '@/lib/db/database';
import { THIS_PHONE } from '@/lib/db/local-state';
import { Refusal } from '@/lib/rules/member';
import type { Flags } from '@/lib/services/billing/billing';
import type { Clock } from '@/lib/services/clock/clock';
import type { Shield } from '@/lib/services/shield/shield';
import type { Training } from '@/lib/services/training/training';
import { readableAddress } from '@/types/input';

export interface LockHolderDependencies {
  database: Database;
  flags: Flags;
  clock: Pick<Clock, 'confirm'>;
  training: Pick<Training, 'readLock'>;
  shield: Pick<Shield, 'hasApps'>;
}

/** A copy outside the database, so that the lock keeps its holder when that is set aside. */
const ADDRESS_KEY = 'lock.address';

/** The account whose missions this phone's apps follow, signed in or not. */
export function createLockHolder({ database, flags, clock, training, shield }: LockHolderDependencies) {
  /** The id is unknown after the data was set aside, and the address if database version 1 was left signed out. */
  async function read(): Promise<{ userId: string | null; email: string | null }> {
    const owner = await database.transact(readOwner);
    return owner === THIS_PHONE
      ? { userId: null, email: (await flags.getItem(ADDRESS_KEY)) || null }
      : { userId: owner, email: await database.transact((sql) => addressState.read(sql, owner)) };
  }

  const address = async () => (await read()).email;

  return {
    address,
    remember: async (): Promise<void> => flags.setItem(ADDRESS_KEY, (await address()) ?? ''),
    forget: (): Promise<void> => flags.setItem(ADDRESS_KEY, ''),

    /** Where there are apps to block, someone else may sign in only when the list could as well be emptied. */
    async refuseOthers({ email, userId }: { email: string; userId?: string }): Promise<void> {
      const holder = await read();
      const isOther = holder.email
        ? holder.email !== email
        : holder.userId && userId && holder.userId !== userId;
      if (!isOther || !shield.hasApps() || (await training.readLock()).editable) return;

      // The day may be earned, and only waiting for the server's time.
      await clock.confirm().catch(() => undefined);
      const { editable, openUntilMs } = await training.readLock();
      if (editable) return;
      const who = holder.email ? readableAddress(holder.email) : 'the account that locked your apps';
      const until = openUntilMs === null ? "today's mission is done" : "today's date is confirmed";
      throw new Refusal(`Only ${who} can sign in on this phone until ${until}.`);
    },
  };
}
