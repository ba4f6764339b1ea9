import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './sign-in';

const KEY = 'session';

// Readable when a sync finishes after the screen locks, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) =>
    text === null ? SecureStore.deleteItemAsync(KEY, OPTIONS) : SecureStore.setItemAsync(KEY, text, OPTIONS),
};
