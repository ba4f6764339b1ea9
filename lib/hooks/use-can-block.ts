import { useShieldStatus } from './use-shield';

/**
 * False on Android, from the first render on. There no text or icon may say that apps lock, unlock or
 * are blocked.
 */
export const useCanBlock = (): boolean => useShieldStatus()?.permission !== 'unavailable';
