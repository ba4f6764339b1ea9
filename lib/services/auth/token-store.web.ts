import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from './sign-in';

const KEY = 'session';

/** A browser has no keychain. */
export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (text) => (text === null ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, text)),
};
