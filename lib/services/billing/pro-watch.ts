import type { Clock } from '@/lib/services/clock/clock';
import type { Training } from '@/lib/services/training/training';

import type { Subscription } from './subscription';

/** Gives Pro back to a member who returns after their trust has run out. Returns the way to stop. */
export function watchPro(subscription: Subscription, clock: Clock, training: Training): () => void {
  // Neither failure needs handling: the last answer stays in use, and the hourly check comes again.
  const stops = [
    subscription.onRegained(() => void training.restorePro().catch(() => undefined)),
    // After a restart, the check at launch was dated by a lower bound, which can be over a week behind.
    clock.onConfirmed(() => void subscription.checkIfExpired().catch(() => undefined)),
  ];
  return () => stops.forEach((stop) => stop());
}
