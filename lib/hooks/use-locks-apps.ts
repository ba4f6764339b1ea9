import { useShieldStatus } from './use-shield';

/**
 * Whether this phone has apps to lock, without which no text or icon may speak of a lock. Until Screen Time
 * has answered it is taken to have, as most do.
 */
export function useLocksApps(): boolean {
  const status = useShieldStatus();
  return !status || Boolean(status.selection);
}
