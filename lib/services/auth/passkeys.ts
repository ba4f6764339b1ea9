import { Platform } from 'react-native';
import * as Passkeys from 'react-native-passkeys';

import { Refusal } from '@/lib/rules/member';
import { API_URL } from '@/lib/services/api';

import type { Authenticator } from './auth';

/** A passkey belongs to a domain: on a phone the API's, over HTTPS, and in the browser build `localhost`. */
export const passkeysAvailable = (): boolean =>
  (Platform.OS === 'web' ? location.hostname === 'localhost' : API_URL.startsWith('https://')) &&
  Passkeys.isSupported();

/** iOS, Android and browsers each word these their own way. */
const DISMISSED = /cancelled|NotAllowedError/i;

const ALREADY_HELD = 'This phone already has a passkey for your account.';

/** Failures that are no fault of the app, and so are not reported as crashes. */
const REFUSALS: [cause: RegExp, message: string][] = [
  [/InvalidStateError/, ALREADY_HELD],
  [
    /NoCredentials/,
    'This phone has no passkey for the app. Sign in with an e-mail code, then add one in Profile.',
  ],
  [/Biometrics must be enabled/, 'Passkeys need Face ID or Touch ID. E-mail codes still work.'],
  [/Interrupted/, 'The passkey request was interrupted. Try again.'],
  [
    /NotSupported|NotConfigured(?!Exception)|NoCreateOption/,
    'This phone is not set up to keep passkeys. E-mail codes still work.',
  ],
];

/** The library turns iOS's "matched an excluded credential" into this, and drops its code and its text. */
const UNKNOWN_ON_IOS = /An unknown exception occured/;

function explain(error: unknown): null {
  const text = String(error);
  if (DISMISSED.test(text)) return null;
  const refusal = REFUSALS.find(([cause]) => cause.test(text));
  if (refusal) throw new Refusal(refusal[1]);
  throw new Error("A passkey couldn't be used on this phone. E-mail codes still work.", { cause: error });
}

export const authenticator: Authenticator = {
  create: (options) =>
    Passkeys.create(options).catch((error) => {
      const isDuplicate = options.excludeCredentials.length > 0 && UNKNOWN_ON_IOS.test(String(error));
      if (isDuplicate) throw new Refusal(ALREADY_HELD);
      return explain(error);
    }),
  get: (options) => Passkeys.get(options).catch(explain),
};
