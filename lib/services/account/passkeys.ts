import { Platform } from 'react-native';
import * as Passkeys from 'react-native-passkeys';

import { Refusal } from '@/lib/rules/account';
import { API_URL } from '@/lib/services/api';

import type { Authenticator } from './account';

/** A passkey belongs to a domain: on a phone the API's, over HTTPS, and in the browser build `localhost`. */
export const passkeysAvailable = (): boolean =>
  (Platform.OS === 'web' ? location.hostname === 'localhost' : API_URL.startsWith('https://')) &&
  Passkeys.isSupported();

/** iOS, Android and browsers each word these their own way. */
const DISMISSED = /cancelled|NotAllowedError/i;
const ALREADY_HELD = /InvalidStateError/;

function explain(error: unknown): null {
  const text = String(error);
  if (DISMISSED.test(text)) return null;
  if (ALREADY_HELD.test(text)) throw new Refusal('This phone already has a passkey for your account.');
  throw new Error("A passkey couldn't be used on this phone. E-mail codes still work.", { cause: error });
}

export const authenticator: Authenticator = {
  create: (options) => Passkeys.create(options).catch(explain),
  get: (options) => Passkeys.get(options).catch(explain),
};
